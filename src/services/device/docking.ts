/** What a panel that comes and goes with focus needs from the platform. */
import { BackHandler } from 'react-native';

/** Runs once no finger or mouse button is down. A phone moves focus only when the finger lifts. */
export const afterPress = (work: () => void): void => work();

/** Props for a view whose controls are pressed without taking focus, as a phone's always are. */
export const controlsLeaveFocus: object = {};

/** Gives Android's Back, or Escape, to this handler alone. Returns a way to stop. */
export function listenForDismiss(dismiss: () => void): () => void {
  const listening = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => listening.remove();
}
