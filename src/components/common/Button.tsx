import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable, type LabelledPressableProps } from './LabelledPressable';

export interface ButtonProps extends LabelledPressableProps {
  readonly kind?: 'filled' | 'outlined' | 'bare';
  readonly icon?: LucideIcon;
  readonly iconAfter?: boolean;
  /** Shows the icon alone; the label is still spoken. */
  readonly iconOnly?: boolean;
}

/** Children, if there are any, are drawn in place of the label. */
export function Button({
  kind = 'outlined',
  icon: Icon,
  iconAfter,
  iconOnly,
  style,
  children,
  ...tap
}: ButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const colour = kind === 'filled' ? 'onAccent' : 'accent';
  const box = kind !== 'bare' && [
    styles.boxed,
    {
      borderColor: palette.accent,
      backgroundColor: kind === 'filled' ? palette.accent : palette.card,
    },
  ];
  return (
    <LabelledPressable
      style={[styles.button, box, iconAfter && styles.reversed, tap.disabled && styles.off, style]}
      {...tap}
    >
      {Icon && <Icon size={iconOnly ? 24 : 20} color={palette[colour]} style={styles.icon} />}
      {children ??
        (!iconOnly && (
          <AppText bold colour={colour} style={[flexStyles.shrink, flexStyles.centred]}>
            {tap.label}
          </AppText>
        ))}
    </LabelledPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: RADII.key,
  },
  boxed: { borderWidth: 2, paddingHorizontal: 10, paddingVertical: SPACE.hair },
  reversed: { flexDirection: 'row-reverse' },
  icon: { flexShrink: 0 },
  off: { opacity: 0.4 },
});
