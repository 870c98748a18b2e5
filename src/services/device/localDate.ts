const MINUTE_MS = 60_000;

/** The date, `YYYY-MM-DD`, that the device's own calendar shows at a moment. */
export const localDate = (moment: Date = new Date()): string =>
  [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

export const msToNextMinute = (): number => MINUTE_MS - (Date.now() % MINUTE_MS);
