/** Browsers offer service workers only on https and localhost. */
export function registerServiceWorker(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register('sw.js').catch(() => undefined);
  // The connection may have dropped before everything was saved for offline use.
  window.addEventListener('online', registerServiceWorker);
}
