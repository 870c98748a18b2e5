/** The base of everything that can be tapped. It cannot be used without a spoken name. */
import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { Pressable, StyleSheet, type View, type ViewProps } from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTranslator } from '@/i18n';
import { onKeys } from '@/services/device';
import { MIN_TAP_SIZE, MOTION } from '@/theme';

export interface LabelledPressableProps extends ViewProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Both taps of a double tap count, as on a key or a stepper. Otherwise only the first does. */
  readonly repeatable?: boolean;
  readonly disabled?: boolean;
  readonly ref?: Ref<View>;
}

/** The label of the choices around a pressable. Phones do not read out a group's own label. */
export const GroupLabelContext = createContext<string | undefined>(undefined);

export function LabelledPressable({
  label,
  role = 'button',
  onPress,
  repeatable = false,
  style,
  ...rest
}: LabelledPressableProps): ReactElement {
  const counts = useDoubleTapGuard(repeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={useContext(GroupLabelContext)}
      accessibilityLanguage={useTranslator().language}
      onPress={(event) => counts(event) && onPress()}
      // Without this, VoiceOver presses by a touch that cannot be told from a finger's.
      onAccessibilityTap={rest.disabled ? undefined : () => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      // A browser presses only buttons with the space bar.
      {...(role !== 'button' && onKeys({ ' ': onPress }))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TAP_SIZE, minHeight: MIN_TAP_SIZE, userSelect: 'none' },
  pressed: { transform: [{ scale: MOTION.pressScale }], opacity: 0.8 },
});
