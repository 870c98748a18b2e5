import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROUND, SPACE, TYPE, useLook } from '@/theme';

import { arrange } from './arrange';
import { OneOf } from './Chip';
import { Print } from './Print';
import { Tap } from './Tap';

interface Props<Value> {
  readonly label: string;
  readonly choices: readonly Value[];
  readonly chosen: Value;
  readonly nameOf: (value: Value) => string;
  readonly onChoose: (value: Value) => void;
}

/** A switch between a few views. It takes a second row when its words need one. */
export function Segments<Value extends string>({
  label,
  choices,
  chosen,
  nameOf,
  onChoose,
}: Props<Value>): ReactElement {
  const { palette } = useLook();
  return (
    <OneOf
      label={label}
      style={[styles.track, { backgroundColor: palette.wash, borderColor: palette.fill }]}
    >
      {choices.map((value) => (
        <Tap
          key={value}
          role="radio"
          aria-checked={value === chosen}
          label={nameOf(value)}
          onPress={() => onChoose(value)}
          style={[
            arrange.middle,
            styles.segment,
            value === chosen && { backgroundColor: palette.accent },
          ]}
        >
          <Print
            size={TYPE.small}
            strong
            tone={value === chosen ? 'onAccent' : 'accent'}
            style={arrange.centred}
          >
            {nameOf(value)}
          </Print>
        </Tap>
      ))}
    </OneOf>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: ROUND.key,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.tight,
    borderRadius: ROUND.key,
  },
});
