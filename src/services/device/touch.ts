import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick. On Android this kind needs no permission. */
export function tick(): void {
  if (Platform.OS === 'android')
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap);
  if (Platform.OS === 'ios') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
