/** A number taken apart: each digit in its own row, tied to its place, its worth and its word. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Print } from '@/components/common/Print';
import { Voiced } from '@/components/common/Voiced';
import { Canvas, type Label, labelHeight, Shape } from '@/components/pictures/Canvas';
import { stroke } from '@/components/pictures/paths';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import type { Meaning, PlacedDigit } from '@/services/methods';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';

export function PlaceChart({ digits }: { readonly digits: readonly PlacedDigit[] }): ReactElement {
  const { palette } = useLook();
  const { write, spell, say } = useWording();
  return (
    <View testID="place-chart" style={arrange.stack}>
      {digits.map(({ place, digit, worth, spoken }) => (
        <Voiced
          key={place}
          words={say({ key: 'meaning.digit', values: { digit, place: { place }, worth: spoken } })}
          style={[arrange.row, place === -1 && [styles.point, { borderColor: palette.edge }]]}
        >
          <View
            style={[
              arrange.middle,
              styles.digit,
              { backgroundColor: palette.wash, borderColor: palette.accent },
            ]}
          >
            <Print size={TYPE.title} strong tone="accent">
              {digit}
            </Print>
          </View>
          <View style={arrange.fill}>
            <View style={[arrange.wrap, arrange.spread, styles.line]}>
              <Print strong style={arrange.shrink}>
                {write({ place })}
              </Print>
              <Print strong style={arrange.shrink}>
                {write(worth)}
              </Print>
            </View>
            <Print tone="quiet">{spell(spoken)}</Print>
          </View>
        </Voiced>
      ))}
    </View>
  );
}

/** German says the ones before the tens, so the lines from digits to words cross. */
export function Crossover({ tens, ones }: NonNullable<Meaning['lastPair']>): ReactElement {
  const look = useLook();
  const { t, spell, say } = useWording();
  const width = Math.min(useRoom(), 300);
  const number = tens.digit + ones.digit;
  const second = say(tens.worth);
  const first = say(number).slice(0, -second.length);
  const points = look.fitted(say(number), TYPE.lead, width - SPACE.loose);
  const [firstWidth, secondWidth] = [first, second].map((word) => look.widthOf(word, points));
  const row = labelHeight(look) * 2;
  const xs = {
    tens: width / 2 - 16,
    ones: width / 2 + 16,
    first: (width - secondWidth) / 2 - 3,
    second: (width + firstWidth) / 2 + 3,
  };
  const labels: Label[] = [
    { text: tens.digit, x: xs.tens, y: row / 2, points: TYPE.big, tone: 'accent' },
    { text: ones.digit, x: xs.ones, y: row / 2, points: TYPE.big },
    { text: first, x: xs.first, y: row * 2.4, points },
    { text: second, x: xs.second, y: row * 2.4, points, tone: 'accent' },
  ];
  return (
    <View style={arrange.stack}>
      <Print>{t('meaning.onesFirst')}</Print>
      <Voiced role="img" testID="picture-crossover" words={spell(number)} style={arrange.middle}>
        <Canvas width={width} height={row * 2.9} labels={labels}>
          <Shape d={stroke([xs.tens, row + 4], [xs.second, row * 2])} stroke="accent" weight={3} />
          <Shape d={stroke([xs.ones, row + 4], [xs.first, row * 2])} weight={3} />
        </Canvas>
      </Voiced>
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { minWidth: 44, minHeight: 44, borderWidth: 1, borderRadius: ROUND.small },
  line: { rowGap: 0 },
  point: { borderTopWidth: 2, paddingTop: SPACE.tight },
});
