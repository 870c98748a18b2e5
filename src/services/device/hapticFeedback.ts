import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const lightTap = Platform.select({
  // This kind needs no permission.
  android: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap),
  ios: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
});

/** Marks a key or a snap. A phone that cannot do it rejects, and nothing is lost. */
export const playHaptic = (): void => void lightTap?.().catch(() => undefined);
