/** One unbreakable run of a sum, with stacked fractions, raised exponents and the boxed "?". */
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { GAP } from '@/services/numbers';
import { RADII, useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';

import { Caret, Figures, type NotationStyle } from './Figures';
import { cursorRange, type Glyph, glyphsOf, isSameTerm } from './glyphs';
import {
  fractionPoints,
  GAP_WIDTH,
  heightUnderRoots,
  levelPoints,
  liftOf,
  OPERATOR_GAP,
  ROOT_WIDTH,
  UNKNOWN_WIDTH,
} from './measure';
import { RootBars, RootSign } from './RootSign';

interface GlyphProps extends NotationStyle {
  readonly glyph: Glyph;
}

const UNEDITABLE = { cursor: undefined, targets: undefined };

interface UnitProps extends NotationStyle, TextRange, PropsWithChildren {
  readonly box: StyleProp<ViewStyle>;
}

/** Something that the cursor stands beside, never inside. */
function Unit({ start, end, box, children, points, cursor, targets }: UnitProps): ReactElement {
  return (
    <>
      {cursor === start && <Caret points={points} cursor={cursor} />}
      <View ref={targets?.refFor({ start, end })} style={box}>
        {children}
      </View>
      {cursor === end && <Caret points={points} cursor={cursor} />}
    </>
  );
}

interface PartProps extends NotationStyle {
  readonly text: string;
  readonly start: number;
}

/** Figures, or the boxed "?" that stands for them. */
function Part(part: PartProps): ReactElement {
  const { palette } = useAppTheme();
  if (part.text !== '?' || part.found) return <Figures {...part} />;
  const box = { minWidth: part.points * UNKNOWN_WIDTH, borderColor: palette.accent };
  return (
    <Unit {...part} end={part.start + 1} box={[styles.unknown, box]}>
      {part.typed ? (
        <View style={[styles.term, styles.typed]}>
          {glyphsOf(part.typed).map((glyph, at) => (
            <DrawnGlyph key={at} glyph={glyph} points={part.points} colour="accent" />
          ))}
        </View>
      ) : (
        <Figures {...part} {...UNEDITABLE} colour="accent" light={false} />
      )}
    </Unit>
  );
}

function NumberGlyph({ glyph: { text, start, numeral }, ...style }: GlyphProps): ReactElement {
  const { palette } = useAppTheme();
  const fraction = numeral?.fraction;
  if (!fraction) return <Part text={text} start={start} {...style} />;
  const { whole, numerator, denominator } = fraction;
  const small = { ...style, points: fractionPoints(style.points) };
  const percentStart = start + numeral.figures.length;
  const bottomStart = percentStart - denominator.length;
  const topStart = bottomStart - 1 - numerator.length;
  // The denominator already draws a cursor that stands just before the %.
  const cursor = style.cursor === percentStart ? undefined : style.cursor;
  return (
    <>
      {whole !== '' && <Part text={whole} start={start} {...style} />}
      <View
        ref={style.targets?.refFor({ start: topStart, end: percentStart, group: true })}
        style={[styles.stack, text.includes('?') && styles.spaced]}
      >
        <View style={styles.term}>
          <Part text={numerator} start={topStart} {...small} />
        </View>
        <View style={[styles.bar, { backgroundColor: palette[style.colour ?? 'ink'] }]} />
        <View style={styles.term}>
          <Part text={denominator} start={bottomStart} {...small} />
        </View>
      </View>
      {numeral.percent && <Figures text="%" start={percentStart} {...style} cursor={cursor} />}
    </>
  );
}

function DrawnGlyph({ glyph, ...style }: GlyphProps): ReactElement {
  const { boxColours } = useAppTheme();
  const { text, kind, start, end } = glyph;
  const { points } = style;
  const run = { ...style, text, start };
  if (text === '^') return <Figures text="" start={end} {...style} />;
  if (text === GAP) {
    const size = { width: points * GAP_WIDTH, marginHorizontal: points * OPERATOR_GAP };
    return <Unit {...run} end={end} box={[styles.gap, size, boxColours('accentSoft', 'accent')]} />;
  }
  if (kind === 'added') {
    return (
      <Unit {...style} {...cursorRange(glyph)} box={styles.term}>
        <Figures {...run} {...UNEDITABLE} padding={text === '~' ? 3 : 0} />
      </Unit>
    );
  }
  if (kind === 'operator') return <Figures {...run} padding={points * OPERATOR_GAP} />;
  if (text.length === end - start || !style.targets)
    return <NumberGlyph glyph={glyph} {...style} />;
  // A rounded number's digits are not those of the sum.
  return (
    <Unit {...run} end={end} box={styles.term}>
      <NumberGlyph glyph={glyph} {...style} {...UNEDITABLE} />
    </Unit>
  );
}

interface Props extends NotationStyle {
  readonly glyphs: readonly Glyph[];
  /** The index of the glyph that holds the cursor, or −1. */
  readonly holder: number;
}

/** At the size and height of its exponent. */
function renderRaised(glyph: Glyph, style: NotationStyle, key?: number): ReactElement {
  const { root, level, start, end } = glyph;
  const points = levelPoints(style.points, level);
  const drawn = root ? (
    <Unit key={key} {...style} points={points} start={start} end={end} box={styles.term}>
      <RootSign glyph={glyph} root={root} {...style} />
    </Unit>
  ) : (
    <DrawnGlyph key={key} glyph={glyph} {...style} points={points} />
  );
  if (level === 0) return drawn;
  return (
    <View
      key={key}
      ref={style.targets?.refFor({ ...cursorRange(glyph), group: true })}
      style={[styles.term, { paddingBottom: 2 * liftOf(glyph, style.points) }]}
    >
      {drawn}
    </View>
  );
}

function GlyphInRoot({ glyph, ...style }: GlyphProps): ReactElement {
  const minHeight = heightUnderRoots([glyph], style.points, useAppTheme());
  const signsWidth = (glyph.under?.length ?? 0) * ROOT_WIDTH * style.points;
  const breakAt = style.breakAt && style.breakAt - signsWidth;
  return (
    <View style={[styles.term, { minHeight }, breakAt !== undefined && styles.atTop]}>
      {renderRaised(glyph, { ...style, breakAt })}
      <RootBars glyph={glyph} {...style} />
    </View>
  );
}

function TermOf({ glyphs, holder, cursor = 0, ...style }: Props): ReactElement {
  const [{ start }] = glyphs;
  return (
    <View style={[styles.term, style.breakAt !== undefined && styles.overlong]}>
      {glyphs.map((inSum, at) => {
        const glyph = { ...inSum, start: inSum.start - start, end: inSum.end - start };
        const own = at === holder ? { ...style, cursor: cursor - start } : style;
        return glyph.under ? (
          <GlyphInRoot key={at} glyph={glyph} {...own} />
        ) : (
          renderRaised(glyph, own, at)
        );
      })}
    </View>
  );
}

/** A key changes one term of a long sum, and only that one is drawn again. */
export const Term = memo(TermOf, (a, b) =>
  (Object.keys(b) as (keyof Props)[]).every((name) =>
    name === 'glyphs' ? isSameTerm(a.glyphs, b.glyphs) : a[name] === b[name]
  )
);

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  overlong: { width: '100%', flexWrap: 'wrap' },
  stack: { alignItems: 'center', maxWidth: '100%', paddingHorizontal: 3 },
  atTop: { alignSelf: 'flex-start' },
  typed: { paddingHorizontal: 6 },
  spaced: { gap: 2 },
  gap: { aspectRatio: 1, borderWidth: 2, borderRadius: RADII.pill },
  bar: { alignSelf: 'stretch', height: 2, borderRadius: 1 },
  unknown: {
    alignItems: 'center',
    marginHorizontal: 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.small,
  },
});
