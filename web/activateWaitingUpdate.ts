const ACTIVATION_TIMEOUT_MS = 3000;

/**
 * Activates a version that the service worker downloaded during an earlier
 * visit, and resolves to true if the page must reload to use it. It runs only
 * before the first render, so an update never interrupts an open form.
 */
export async function activateWaitingUpdate(): Promise<boolean> {
  // `serviceWorker` is undefined in some private browsing modes.
  const {serviceWorker} = navigator;
  const waitingWorker = (await serviceWorker?.getRegistration())?.waiting;
  if (!waitingWorker || !serviceWorker.controller) {
    return false;
  }
  return new Promise(resolve => {
    serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), ACTIVATION_TIMEOUT_MS);
    waitingWorker.postMessage({type: 'SKIP_WAITING'});
  });
}
