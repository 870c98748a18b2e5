/** One unbreakable run of a sum, with stacked fractions, raised exponents and the boxed "?". */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fractionParts } from '@/services/numbers';
import { ROUND, useLook } from '@/theme';

import { Caret, Figures, type Pen } from './Figures';
import type { Glyph } from './glyphs';
import { fractionPoints, levelPoints, OPERATOR_GAP, UNKNOWN_WIDTH } from './measure';

interface GlyphProps {
  readonly glyph: Glyph;
  readonly pen: Pen;
}

function Numeral({ glyph: { text, start }, pen }: GlyphProps): ReactElement {
  const { palette } = useLook();
  const fraction = fractionParts(text.replace('%', ''));
  if (!fraction) return <Figures text={text} start={start} pen={pen} />;
  const { whole, top, bottom } = fraction;
  const small = { ...pen, points: fractionPoints(pen.points) };
  const bottomStart = start + text.lastIndexOf('|') + 1;
  const percentStart = bottomStart + bottom.length;
  return (
    <>
      {whole !== '' && <Figures text={whole} start={start} pen={pen} />}
      <View style={styles.stack}>
        <View style={styles.term}>
          <Figures text={top} start={bottomStart - 1 - top.length} pen={small} />
        </View>
        <View style={[styles.bar, { backgroundColor: palette[pen.tone ?? 'ink'] }]} />
        <View style={styles.term}>
          <Figures text={bottom} start={bottomStart} pen={small} />
        </View>
      </View>
      {text.endsWith('%') && (
        <Figures
          text="%"
          start={percentStart}
          pen={pen.cursor === percentStart ? { ...pen, cursor: undefined } : pen}
        />
      )}
    </>
  );
}

function Drawn({ glyph, pen }: GlyphProps): ReactElement {
  const { palette } = useLook();
  const { text, kind, start, end } = glyph;
  const { points, cursor, onPlace } = pen;
  if (text === '^') return <Figures text="" start={end} pen={pen} />;
  if (kind === 'added')
    return (
      <Figures
        text={text}
        start={start}
        pen={{ ...pen, onPlace: undefined }}
        padding={text === '~' ? 3 : 0}
      />
    );
  if (kind === 'operator')
    return <Figures text={text} start={start} pen={pen} padding={points * OPERATOR_GAP} />;
  if ((text !== '?' || pen.found) && text.length === end - start)
    return <Numeral glyph={glyph} pen={pen} />;

  // The cursor stands beside a "?" or a rounded number, never inside.
  const beside = onPlace && ((offset: number): void => onPlace(offset === start ? start : end));
  const inner = { ...pen, cursor: undefined, onPlace: beside };
  return (
    <>
      {cursor === start && <Caret points={points} />}
      {text === '?' ? (
        <View
          style={[
            styles.unknown,
            { minWidth: points * UNKNOWN_WIDTH, borderColor: palette.accent },
          ]}
        >
          <Figures text="?" start={start} pen={{ ...inner, tone: 'accent', light: false }} />
        </View>
      ) : (
        <Numeral glyph={glyph} pen={inner} />
      )}
      {cursor === end && <Caret points={points} />}
    </>
  );
}

interface Props extends Pen {
  readonly glyphs: readonly Glyph[];
  /** The index of the glyph that holds the cursor, or −1. */
  readonly holder: number;
  /** It is longer than a line, so it takes whole lines and breaks where it must. */
  readonly overlong: boolean;
}

function TermOf({ glyphs, holder, overlong, ...pen }: Props): ReactElement {
  return (
    <View style={[styles.term, overlong && styles.overlong]}>
      {glyphs.map((glyph, at) => {
        const points = levelPoints(pen.points, glyph.level);
        const drawn = (
          <Drawn
            key={at}
            glyph={glyph}
            pen={{ ...pen, points, cursor: at === holder ? pen.cursor : undefined }}
          />
        );
        if (glyph.level === 0) return drawn;
        // A fraction goes wholly above the line, or it would read as a mixed number.
        const besideBase = glyph.text.includes('|') && glyphs[at - 1]?.level !== glyph.level;
        const paddingBottom =
          pen.points * (0.7 * Math.min(glyph.level, 4) + (besideBase ? 1.3 : 0));
        return (
          <View key={at} style={[styles.term, { paddingBottom }]}>
            {drawn}
          </View>
        );
      })}
    </View>
  );
}

const sameFields = <Fields extends object>(a: Fields, b: Fields): boolean =>
  (Object.keys(a) as (keyof Fields)[]).every((name) => name === 'glyphs' || a[name] === b[name]);

/** A key changes one term of a long sum, and only that one is drawn again. */
export const Term = memo(
  TermOf,
  (a, b) =>
    sameFields(a, b) &&
    a.glyphs.length === b.glyphs.length &&
    a.glyphs.every((glyph, at) => sameFields(glyph, b.glyphs[at]))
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
    borderRadius: ROUND.small,
  },
});
