/** Focus and hardware keys. Phones send no key events, so only the web twin listens for them. */
import type { LinkingOptions } from '@react-navigation/native';
import { AccessibilityInfo, type View } from 'react-native';

export interface KeyboardListener {
  /** Returns whether it used the key. */
  onKey(key: string, onControl: boolean): boolean;
  onPaste?(text: string): void;
}

/** Moves focus to a view, and returns a way to give it back. */
export function moveFocusTo(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return () => undefined;
}

export const listenToKeyboard = (_listener: KeyboardListener): (() => void) | undefined =>
  undefined;

/** Props that run a handler for each named key while the view has focus. */
export const onKeys = (_handlers: Readonly<Record<string, () => void>>): object => ({});

/** Props that let arrow keys move focus through the choices in a group. */
export const arrowsMoveFocus: object = {};

export const screenReaderIsOn = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

export const declareLanguage = (_language: string): void => undefined;

/** Phones go back through the stack by themselves. */
export const backButtonLinking: LinkingOptions<ReactNavigation.RootParamList> | undefined =
  undefined;
