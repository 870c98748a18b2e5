import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable } from './LabelledPressable';
import { RadioGroup } from './RadioGroup';

interface Props<Value> {
  readonly label: string;
  readonly choices: readonly Value[];
  readonly chosen: Value;
  readonly nameOf: (value: Value) => string;
  readonly onChoose: (value: Value) => void;
}

/** A switch between a few views. It takes a second row when its words need one. */
export function SegmentedControl<Value extends string>({
  label,
  choices,
  chosen,
  nameOf,
  onChoose,
}: Props<Value>): ReactElement {
  const { boxColours } = useAppTheme();
  return (
    <RadioGroup label={label} style={[styles.track, boxColours('accentSoft', 'chipEdge')]}>
      {choices.map((value) => (
        <LabelledPressable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          label={nameOf(value)}
          onPress={() => onChoose(value)}
          style={[flexStyles.middle, styles.segment, value === chosen && boxColours('accent')]}
        >
          <AppText
            size="small"
            bold
            colour={value === chosen ? 'onAccent' : 'accent'}
            style={flexStyles.centred}
          >
            {nameOf(value)}
          </AppText>
        </LabelledPressable>
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.key,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: { ...flexStyles.inWrap, paddingHorizontal: SPACE.tight, borderRadius: RADII.key },
});
