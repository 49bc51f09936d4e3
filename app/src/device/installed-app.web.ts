// Browsers offer service workers and lasting storage only over HTTPS and on localhost, and not in every private window.

/** A new version is fetched in the background, and is used from the next start. The page is never reloaded unasked. */
export function keepAppOnDevice(onNewVersion: () => void) {
  const { serviceWorker } = navigator;
  if (!serviceWorker || __DEV__) return;
  let isServedByWorker = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (isServedByWorker) onNewVersion();
    isServedByWorker = true;
  });
  // Without signal this fails, and the worker that is already there goes on.
  serviceWorker.register('/service-worker.js').catch(() => {});
}

export async function lookForNewVersion() {
  await (await navigator.serviceWorker?.getRegistration())?.update();
}

export const restartApp = () => location.reload();

/** Asks the browser not to clear unsent finds when it runs short of space. */
export const protectStorage = () => void navigator.storage?.persist();
