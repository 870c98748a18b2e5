/** Browsers offer service workers only on https and localhost. */
export function registerServiceWorker(): void {
  if (!__DEV__) void navigator.serviceWorker?.register('sw.js');
}
