// A phone runs one copy of the app, so there is nobody to wait for or to tell.

export const exclusively = (_name: string, work: () => Promise<void>) => work();

export function tellOtherTabs(_topic: string) {}

export const listenToOtherTabs = (_topic: string, _onNews: () => void) => () => {};
