import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROUND, SPACE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Tap, type TapProps } from './Tap';

export interface ButtonProps extends TapProps {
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
  const { palette } = useLook();
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  const box = kind !== 'bare' && [
    styles.boxed,
    {
      borderColor: palette.accent,
      backgroundColor: kind === 'filled' ? palette.accent : palette.card,
    },
  ];
  return (
    <Tap
      style={[styles.button, box, iconAfter && styles.reversed, tap.disabled && styles.off, style]}
      {...tap}
    >
      {Icon && <Icon size={iconOnly ? 24 : 20} color={palette[tone]} style={styles.icon} />}
      {children ??
        (!iconOnly && (
          <Print strong tone={tone} style={[arrange.shrink, arrange.centred]}>
            {tap.label}
          </Print>
        ))}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: ROUND.key,
  },
  boxed: { borderWidth: 2, paddingHorizontal: 10, paddingVertical: SPACE.hair },
  reversed: { flexDirection: 'row-reverse' },
  icon: { flexShrink: 0 },
  off: { opacity: 0.4 },
});
