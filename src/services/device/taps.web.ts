import type * as Phone from './taps';

/** Keys and screen readers click zero times, but for TalkBack, whose button is still down. */
export const tapOf: typeof Phone.tapOf = (event) => {
  const click = event as MouseEvent | undefined;
  if (!click?.detail || click.buttons) return null;
  return { x: click.clientX, y: click.clientY, time: click.timeStamp };
};
