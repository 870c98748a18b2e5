import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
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
  ...rest
}: ButtonProps): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const filled = kind === 'filled';
  const colour = filled ? 'onAccent' : 'accent';
  const box = kind !== 'bare' && [styles.boxed, boxColours(filled ? 'accent' : 'card', 'accent')];
  return (
    <LabelledPressable
      style={[styles.button, box, iconAfter && styles.reversed, rest.disabled && styles.off, style]}
      {...rest}
    >
      {Icon && <Icon size={iconOnly ? 24 : 20} color={palette[colour]} style={styles.icon} />}
      {children ??
        (!iconOnly && (
          <AppText
            bold
            colour={colour}
            style={[flexStyles.shrink, (box || !Icon) && flexStyles.centred]}
          >
            {rest.label}
          </AppText>
        ))}
    </LabelledPressable>
  );
}

export const IconButton = memo(function IconButton(props: ButtonProps): ReactElement {
  return <Button kind="bare" iconOnly {...props} />;
});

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
