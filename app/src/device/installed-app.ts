// A phone app is installed, kept and updated by its store.

export function keepAppOnDevice(_onNewVersion: () => void) {}

export async function lookForNewVersion() {}

export function restartApp() {}

export function protectStorage() {}
