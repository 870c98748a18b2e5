import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable, type LabelledPressableProps } from './LabelledPressable';

interface ChipProps extends LabelledPressableProps {
  /** Leave it out for a chip that acts rather than chooses. */
  readonly chosen?: boolean;
}

export function Chip({ chosen, style, children, ...tap }: ChipProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <LabelledPressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[
        styles.chip,
        {
          backgroundColor: chosen ? palette.accent : palette.accentSoft,
          borderColor: palette.chipEdge,
        },
        style,
      ]}
      {...tap}
    >
      {chosen && <Check size={16} strokeWidth={3} color={palette.onAccent} />}
      {children ?? (
        <AppText
          size={FONT_SIZES.small}
          bold
          colour={chosen ? 'onAccent' : 'accent'}
          style={flexStyles.shrink}
        >
          {tap.label}
        </AppText>
      )}
    </LabelledPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.hair,
    maxWidth: '100%',
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
    borderRadius: RADII.dialog,
    // Blue shading is close to the chip's own colour.
    borderWidth: StyleSheet.hairlineWidth,
  },
});
