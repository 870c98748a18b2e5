/** A number taken apart: each digit in its own row, tied to its place, its worth and its word. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, AppText, flexStyles, NumberWords } from '@/components/common';
import { Canvas, type Label, labelHeight, Shape } from '@/components/pictures/Canvas';
import { stroke } from '@/components/pictures/paths';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import type { PlacedDigit } from '@/services/methods';
import type { OnesFirst } from '@/services/words';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

export function PlaceChart({ digits }: { readonly digits: readonly PlacedDigit[] }): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const { toFigures, toWords, toSpeechText } = useTranslator();
  return (
    <View testID="place-chart" style={flexStyles.stack}>
      {digits.map(({ place, digit, worth, spoken }) => (
        <AccessibleGroup
          key={place}
          label={toSpeechText(phrase('meaning.digit', { digit, place: { place }, worth: spoken }))}
          style={[flexStyles.row, place === -1 && [styles.point, { borderColor: palette.edge }]]}
        >
          <View style={[flexStyles.middle, styles.digit, boxColours('accentSoft', 'accent')]}>
            <AppText size="title" bold colour="accent">
              {digit}
            </AppText>
          </View>
          <View style={flexStyles.fill}>
            <View style={[flexStyles.wrap, flexStyles.spread, styles.line]}>
              <AppText bold style={flexStyles.shrink}>
                {toFigures({ place })}
              </AppText>
              <AppText bold style={flexStyles.shrink}>
                {toFigures(worth)}
              </AppText>
            </View>
            <NumberWords>{toWords(spoken)}</NumberWords>
          </View>
        </AccessibleGroup>
      ))}
    </View>
  );
}

/** Where the ones are said before the tens, the lines from digits to words cross. */
export function Crossover({ number, words }: OnesFirst): ReactElement {
  const theme = useAppTheme();
  const { t, toWords } = useTranslator();
  const width = Math.min(useAvailableWidth(), 300);
  const points = theme.shrinkToFit(words.join(''), FONT_SIZES.lead, width - SPACE.wide);
  const widths = words.map((word) => theme.estimateTextWidth(word, points) + SPACE.tight);
  const upTo = (count: number): number => widths.slice(0, count).reduce((a, b) => a + b, 0);
  const centres = widths.map((own, at) => (width - upTo(words.length)) / 2 + upTo(at) + own / 2);
  const row = labelHeight(theme) * 2;
  const [tensX, onesX] = [width / 2 - 16, width / 2 + 16];
  const last = words.length - 1;
  const labels: Label[] = [
    { text: number[0], x: tensX, y: row / 2, points: FONT_SIZES.big, colour: 'accent' },
    { text: number[1], x: onesX, y: row / 2, points: FONT_SIZES.big },
    ...words.map((text, at): Label => ({
      text,
      x: centres[at],
      y: row * 2.4,
      points,
      colour: at === last ? 'accent' : 'ink',
    })),
  ];
  return (
    <View style={flexStyles.stack}>
      <AppText>{t('meaning.onesFirst')}</AppText>
      <AccessibleGroup
        role="img"
        testID="picture-crossover"
        label={toWords(number)}
        style={flexStyles.middle}
      >
        <Canvas width={width} height={row * 2.9} labels={labels}>
          <Shape
            d={stroke([tensX, row + 4], [centres[last], row * 2])}
            stroke="accent"
            weight={3}
          />
          <Shape d={stroke([onesX, row + 4], [centres[0], row * 2])} weight={3} />
        </Canvas>
      </AccessibleGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { minWidth: 44, minHeight: 44, borderWidth: 1, borderRadius: RADII.small },
  line: { rowGap: 0 },
  point: { borderTopWidth: 2, paddingTop: SPACE.tight },
});
