/** One unbreakable run of a sum, with stacked fractions, raised exponents and the boxed "?". */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useAppTheme } from '@/theme';

import { Caret, Figures, type NotationStyle } from './Figures';
import { type Glyph, isStacked } from './glyphs';
import { fractionPoints, levelPoints, OPERATOR_GAP, UNKNOWN_WIDTH } from './measure';

interface GlyphProps extends NotationStyle {
  readonly glyph: Glyph;
}

function NumberGlyph({ glyph: { text, start, numeral }, ...style }: GlyphProps): ReactElement {
  const { palette } = useAppTheme();
  const fraction = numeral?.fraction;
  if (!fraction) return <Figures text={text} start={start} {...style} />;
  const { whole, numerator, denominator } = fraction;
  const small = { ...style, points: fractionPoints(style.points) };
  const percentStart = start + numeral.figures.length;
  const bottomStart = percentStart - denominator.length;
  const topStart = bottomStart - 1 - numerator.length;
  // The denominator already draws a cursor that stands just before the %.
  const cursor = style.cursor === percentStart ? undefined : style.cursor;
  return (
    <>
      {whole !== '' && <Figures text={whole} start={start} {...style} />}
      <View style={styles.stack}>
        <View style={styles.term}>
          <Figures text={numerator} start={topStart} {...small} />
        </View>
        <View style={[styles.bar, { backgroundColor: palette[style.colour ?? 'ink'] }]} />
        <View style={styles.term}>
          <Figures text={denominator} start={bottomStart} {...small} />
        </View>
      </View>
      {numeral.percent && <Figures text="%" start={percentStart} {...style} cursor={cursor} />}
    </>
  );
}

function DrawnGlyph({ glyph, ...style }: GlyphProps): ReactElement {
  const { palette } = useAppTheme();
  const { text, kind, start, end } = glyph;
  const { points, cursor, onPlace } = style;
  const run = { ...style, text, start };
  if (text === '^') return <Figures text="" start={end} {...style} />;
  if (kind === 'added')
    return <Figures {...run} onPlace={undefined} padding={text === '~' ? 3 : 0} />;
  if (kind === 'operator') return <Figures {...run} padding={points * OPERATOR_GAP} />;
  if ((text !== '?' || style.found) && text.length === end - start)
    return <NumberGlyph glyph={glyph} {...style} />;

  // The cursor stands beside a "?" or a rounded number, never inside.
  const beside = onPlace && ((offset: number): void => onPlace(offset === start ? start : end));
  const inner = { ...style, cursor: undefined, onPlace: beside };
  const box = { minWidth: points * UNKNOWN_WIDTH, borderColor: palette.accent };
  return (
    <>
      {cursor === start && <Caret points={points} />}
      {text === '?' ? (
        <View style={[styles.unknown, box]}>
          <Figures text="?" start={start} {...inner} colour="accent" light={false} />
        </View>
      ) : (
        <NumberGlyph glyph={glyph} {...inner} />
      )}
      {cursor === end && <Caret points={points} />}
    </>
  );
}

interface Props extends NotationStyle {
  readonly glyphs: readonly Glyph[];
  /** The index of the glyph that holds the cursor, or −1. */
  readonly holder: number;
  /** It is longer than a line, so it takes whole lines and breaks where it must. */
  readonly overlong: boolean;
}

function TermOf({ glyphs, holder, overlong, ...style }: Props): ReactElement {
  return (
    <View style={[styles.term, overlong && styles.overlong]}>
      {glyphs.map((glyph, at) => {
        const points = levelPoints(style.points, glyph.level);
        const cursor = at === holder ? style.cursor : undefined;
        const drawn = (
          <DrawnGlyph key={at} glyph={glyph} {...style} points={points} cursor={cursor} />
        );
        if (glyph.level === 0) return drawn;
        // A fraction goes wholly above the line, or it would read as a mixed number.
        const besideBase = isStacked(glyph) && glyphs[at - 1]?.level !== glyph.level;
        const paddingBottom =
          style.points * (0.7 * Math.min(glyph.level, 4) + (besideBase ? 1.3 : 0));
        return (
          <View key={at} style={[styles.term, { paddingBottom }]}>
            {drawn}
          </View>
        );
      })}
    </View>
  );
}

const sameExcept = <Fields extends object>(skipped: keyof Fields, a: Fields, b: Fields): boolean =>
  (Object.keys(a) as (keyof Fields)[]).every((name) => name === skipped || a[name] === b[name]);

/** A key changes one term of a long sum, and only that one is drawn again. */
export const Term = memo(
  TermOf,
  (a, b) =>
    sameExcept('glyphs', a, b) &&
    a.glyphs.length === b.glyphs.length &&
    a.glyphs.every((glyph, at) => sameExcept('numeral', glyph, b.glyphs[at]))
);

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  overlong: { width: '100%', flexWrap: 'wrap' },
  stack: { alignItems: 'center', maxWidth: '100%', paddingHorizontal: 3 },
  bar: { alignSelf: 'stretch', height: 2, borderRadius: 1 },
  unknown: {
    alignItems: 'center',
    marginHorizontal: 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.small,
  },
});
