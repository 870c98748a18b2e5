/** A number taken apart: each digit in its own row, tied to its place, its worth and its word. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { NumberWords } from '@/components/common/InWords';
import { Print } from '@/components/common/Print';
import { Voiced } from '@/components/common/Voiced';
import { Canvas, type Label, labelHeight, Shape } from '@/components/pictures/Canvas';
import { stroke } from '@/components/pictures/paths';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import type { PlacedDigit } from '@/services/methods';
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
            <NumberWords>{spell(spoken)}</NumberWords>
          </View>
        </Voiced>
      ))}
    </View>
  );
}

/** German says the ones before the tens, so the lines from digits to words cross. */
export function Crossover({ number }: { readonly number: string }): ReactElement {
  const look = useLook();
  const { t, spell, say } = useWording();
  const width = Math.min(useRoom(), 300);
  const tensWord = say(`${number[0]}0`);
  // "Sieben", "und", "sechzig"; the teens have no "und".
  const words = [
    ...say(number)
      .slice(0, -tensWord.length)
      .split(/(?=und$)/),
    tensWord,
  ];
  const points = look.fitted(say(number), TYPE.lead, width - SPACE.wide);
  const widths = words.map((word) => look.widthOf(word, points) + SPACE.tight);
  const upTo = (count: number): number => widths.slice(0, count).reduce((a, b) => a + b, 0);
  const centres = widths.map((own, at) => (width - upTo(words.length)) / 2 + upTo(at) + own / 2);
  const row = labelHeight(look) * 2;
  const xs = {
    tens: width / 2 - 16,
    ones: width / 2 + 16,
    first: centres[0],
    second: centres[words.length - 1],
  };
  const labels: Label[] = [
    { text: number[0], x: xs.tens, y: row / 2, points: TYPE.big, tone: 'accent' },
    { text: number[1], x: xs.ones, y: row / 2, points: TYPE.big },
    ...words.map((text, at): Label => ({
      text,
      x: centres[at],
      y: row * 2.4,
      points,
      tone: text === tensWord ? 'accent' : 'ink',
    })),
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
