import type * as Phone from './focusControl';

export const moveFocusTo: typeof Phone.moveFocusTo = (view) => {
  const before = document.activeElement as HTMLElement | null;
  const element = view as unknown as HTMLElement;
  if (element !== before) element.focus({ preventScroll: true });
  return () => before?.focus({ preventScroll: true });
};

/** A browser cannot tell. */
export const screenReaderIsOn: typeof Phone.screenReaderIsOn = async () => false;

export const declareLanguage: typeof Phone.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
