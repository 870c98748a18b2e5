/** Notes and coins as plain shapes with their value, in their true order of size. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useTranslator } from '@/i18n';
import { faceValue } from '@/i18n/money';
import { type AppTheme, RADII, SPACE, useAppTheme } from '@/theme';
import { CASH_COLOURS, CASH_INK } from '@/theme/cashColours';
import type { Denomination, Pile } from '@/types/money';
import type { PictureOf } from '@/types/pictures';

import { widestLine } from './Canvas';
import { each } from './paths';

/** More of one kind than this are drawn once, with "× n". */
const MOST_DRAWN = 4;

/** `scale` is the least, in points for each millimetre, and `margin` is kept around the label. */
const SHAPES = {
  note: { text: 'lead', scale: 0.7, margin: 20 },
  coin: { text: 'small', scale: 2.2, margin: 10 },
} as const;
const NOTE_HEIGHT = 72;

type Labelled = Pile & { readonly text: string };

/** All of one kind grow together until every label fits, so that their sizes stay in order. */
function scaleFor(kind: Denomination['kind'], piles: readonly Labelled[], theme: AppTheme): number {
  const { scale, margin } = SHAPES[kind];
  const points = theme.scaleFont(SHAPES[kind].text);
  function needed({ text, millimetres }: Labelled): number {
    const secondLine = text.includes('\n') ? 2 * points : 0;
    return (Math.hypot(widestLine(text, points, theme), secondLine) + margin) / millimetres;
  }
  return Math.max(scale, ...piles.filter((pile) => pile.kind === kind).map(needed));
}

function Piece({ pile, scale }: { readonly pile: Labelled; readonly scale: number }): ReactElement {
  const { kind, millimetres, colour, centre, text } = pile;
  const points = useAppTheme().scaleFont(SHAPES[kind].text);
  const width = Math.ceil(millimetres * scale);
  const height = kind === 'coin' ? width : Math.ceil(Math.max(NOTE_HEIGHT * scale, 2 * points));
  return (
    <View
      testID={kind}
      style={[styles.piece, styles[kind], { width, height, backgroundColor: CASH_COLOURS[colour] }]}
    >
      {centre && <View style={[styles.centre, { backgroundColor: CASH_COLOURS[centre] }]} />}
      <AppText points={points} bold tight style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

export function Cash({ currency, groups }: PictureOf<'cash'>): ReactElement {
  const theme = useAppTheme();
  const translator = useTranslator();
  const labelled = groups.map(({ piles }) =>
    piles.map((pile) => ({ ...pile, text: faceValue(pile, currency, translator.language) }))
  );

  function renderPile(pile: Labelled): ReactElement | ReactElement[] {
    const scale = scaleFor(pile.kind, labelled.flat(), theme);
    if (pile.count <= MOST_DRAWN)
      return each(pile.count, (at) => (
        <Piece key={`${pile.cents} ${at}`} pile={pile} scale={scale} />
      ));
    return (
      <View key={pile.cents} style={[flexStyles.wrap, flexStyles.fullWidth]}>
        <Piece pile={pile} scale={scale} />
        <AppText size="title" bold>
          {translator.toFigures(`*${pile.count}`).trim()}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.groups}>
      {groups.map(({ label, isAlternative }, at) => (
        <View
          key={at}
          style={[
            flexStyles.stack,
            isAlternative && [styles.ruled, { borderColor: theme.palette.edge }],
          ]}
        >
          {label && <Sentence value={label} silent />}
          <View style={flexStyles.wrap}>{labelled[at].flatMap(renderPile)}</View>
        </View>
      ))}
    </View>
  );
}

const RIM = 5;

const styles = StyleSheet.create({
  groups: { width: '100%', gap: SPACE.base },
  ruled: { borderTopWidth: 1, paddingTop: SPACE.snug },
  piece: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: CASH_INK,
  },
  note: { borderRadius: SPACE.hair },
  coin: { borderRadius: RADII.pill },
  centre: {
    position: 'absolute',
    top: RIM,
    right: RIM,
    bottom: RIM,
    left: RIM,
    borderRadius: RADII.pill,
  },
  value: { color: CASH_INK, textAlign: 'center' },
});
