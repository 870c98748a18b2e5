import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { flexStyles } from './flexStyles';
import type { LabelledPressableProps } from './LabelledPressable';

export interface ChipProps extends LabelledPressableProps {
  /** Leave it out for a chip that acts rather than chooses. */
  readonly chosen?: boolean;
}

export function Chip({ chosen, style, children, ...rest }: ChipProps): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const colour = chosen ? 'onAccent' : 'accent';
  return (
    <Button
      kind="bare"
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.chip, boxColours(chosen ? 'accent' : 'accentSoft', 'chipEdge'), style]}
      {...rest}
    >
      {chosen && <Check size={16} strokeWidth={3} color={palette.onAccent} />}
      {children ?? (
        <AppText size="small" bold colour={colour} style={flexStyles.shrink}>
          {rest.label}
        </AppText>
      )}
    </Button>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: SPACE.hair,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
    borderRadius: RADII.dialog,
    // Blue shading is close to the chip's own colour.
    borderWidth: StyleSheet.hairlineWidth,
  },
});
