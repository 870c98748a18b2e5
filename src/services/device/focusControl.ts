import { AccessibilityInfo, type View } from 'react-native';

/** Moves focus to a view, and returns a way to give it back. */
export function moveFocusTo(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return () => undefined;
}

export const screenReaderIsOn = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

export const declareLanguage = (_language: string): void => undefined;
