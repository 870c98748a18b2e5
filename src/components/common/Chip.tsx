import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { arrowsMoveFocus } from '@/services/device';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { GroupLabelContext, Tap, type TapProps } from './Tap';

interface ChipProps extends TapProps {
  /** Leave it out for a chip that acts rather than chooses. */
  readonly chosen?: boolean;
}

export function Chip({ chosen, style, children, ...tap }: ChipProps): ReactElement {
  const { palette } = useLook();
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[
        styles.chip,
        { backgroundColor: chosen ? palette.accent : palette.wash, borderColor: palette.fill },
        style,
      ]}
      {...tap}
    >
      {chosen && <Check size={16} strokeWidth={3} color={palette.onAccent} />}
      {children ?? (
        <Print
          size={TYPE.small}
          strong
          tone={chosen ? 'onAccent' : 'accent'}
          style={arrange.shrink}
        >
          {tap.label}
        </Print>
      )}
    </Tap>
  );
}

interface GroupProps {
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function OneOf({ label, style = arrange.wrap, children }: GroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style} {...arrowsMoveFocus}>
      <GroupLabelContext value={label}>{children}</GroupLabelContext>
    </View>
  );
}

/** As `OneOf`, with its label shown above it. */
export function TitledChoices(group: GroupProps): ReactElement {
  return (
    <View style={arrange.stack}>
      <Print size={TYPE.small} strong>
        {group.label}
      </Print>
      <OneOf {...group} />
    </View>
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
    borderRadius: ROUND.dialog,
    // Blue shading is close to the chip's own colour.
    borderWidth: StyleSheet.hairlineWidth,
  },
});
