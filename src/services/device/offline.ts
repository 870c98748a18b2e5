/** A phone app is offline by nature. */
export const keepForOffline = (): void => undefined;
