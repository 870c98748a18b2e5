import type { GestureResponderEvent } from 'react-native';

export interface Tap {
  readonly x: number;
  readonly y: number;
  /** When the finger lifted, in milliseconds. A busy app may hear of it much later. */
  readonly time: number;
}

/**
 * Where and when a press was made, or null for one by keyboard or screen reader. A dialog's window
 * and the app's both fill the screen, so their places agree.
 */
export function tapOf(event?: GestureResponderEvent): Tap | null {
  const touch = event?.nativeEvent;
  return touch?.pageY ? { x: touch.pageX, y: touch.pageY, time: touch.timestamp } : null;
}
