import type * as Phone from './measureOnPage';

/** In a browser `measure` rounds and waits on a timer, by when the next key may have come. */
export const measureOnPage: typeof Phone.measureOnPage = async (view) => {
  const { x, y, width, height } = (view as unknown as HTMLElement).getBoundingClientRect();
  const [left, top] = [x + window.scrollX, y + window.scrollY];
  return { left, top, right: left + width, bottom: top + height };
};
