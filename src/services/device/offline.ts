/** A phone app is offline by nature. */
export const registerServiceWorker = (): void => undefined;
