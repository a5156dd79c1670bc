/** Waits for the page to load, so that precaching does not compete with the first screen. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
      console.warn('The service worker was not registered, so the app cannot reopen offline', error);
    });
  });
}
