/** One unbreakable run of a sum, with stacked fractions, raised exponents and the boxed "?". */
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { GAP } from '@/services/numbers';
import { RADII, useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';

import { Caret, Figures, type NotationStyle } from './Figures';
import { cursorRange, type Glyph, glyphsOf, isSameTerm, isStacked } from './glyphs';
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

function Unknown(part: PartProps): ReactElement {
  const { palette } = useAppTheme();
  const { points, typed } = part;
  const box = { minWidth: points * UNKNOWN_WIDTH, borderColor: palette.accent };
  return (
    <Unit {...part} end={part.start + 1} box={[styles.unknown, box]}>
      {typed ? (
        <View style={[styles.term, styles.typed]}>
          {glyphsOf(typed).map((glyph, at) => renderGlyph(glyph, { points, colour: 'accent' }, at))}
        </View>
      ) : (
        <Figures {...part} {...UNEDITABLE} colour="accent" light={false} />
      )}
    </Unit>
  );
}

/** Figures, or the boxed "?" that stands for them. */
function renderPart(text: string, start: number, style: NotationStyle, key?: number): ReactElement {
  const Part = text === '?' && !style.found ? Unknown : Figures;
  return <Part key={key} {...style} text={text} start={start} />;
}

function Fraction({ glyph: { text, start, numeral }, ...style }: GlyphProps): ReactElement | null {
  const { palette } = useAppTheme();
  if (!numeral?.fraction) return null;
  const { whole, numerator, denominator } = numeral.fraction;
  const small = { ...style, points: fractionPoints(style.points) };
  const percentStart = start + numeral.figures.length;
  const bottomStart = percentStart - denominator.length;
  const topStart = bottomStart - 1 - numerator.length;
  // The denominator already draws a cursor that stands just before the %.
  const cursor = style.cursor === percentStart ? undefined : style.cursor;
  return (
    <>
      {whole !== '' && renderPart(whole, start, style)}
      <View
        ref={style.targets?.refFor({ start: topStart, end: percentStart, group: true })}
        style={[styles.stack, text.includes('?') && styles.spaced]}
      >
        <View style={styles.term}>{renderPart(numerator, topStart, small)}</View>
        <View style={[styles.bar, { backgroundColor: palette[style.colour ?? 'ink'] }]} />
        <View style={styles.term}>{renderPart(denominator, bottomStart, small)}</View>
      </View>
      {numeral.percent && <Figures text="%" start={percentStart} {...style} cursor={cursor} />}
    </>
  );
}

/** The ring that waits for a sign. */
function Gap({ glyph: { start, end }, ...style }: GlyphProps): ReactElement {
  const colours = useAppTheme().boxColours('accentSoft', 'accent');
  const size = { width: style.points * GAP_WIDTH, marginHorizontal: style.points * OPERATOR_GAP };
  return <Unit {...style} start={start} end={end} box={[styles.gap, size, colours]} />;
}

function renderGlyph(glyph: Glyph, style: NotationStyle, key?: number): ReactElement {
  const { text, kind, start, end } = glyph;
  if (text === '^') return renderPart('', end, style, key);
  if (text === GAP) return <Gap key={key} glyph={glyph} {...style} />;
  if (kind === 'added') {
    return (
      <Unit key={key} {...style} {...cursorRange(glyph)} box={styles.term}>
        <Figures
          {...style}
          {...UNEDITABLE}
          text={text}
          start={start}
          padding={text === '~' ? 3 : 0}
        />
      </Unit>
    );
  }
  if (kind === 'operator') {
    const padding = style.points * OPERATOR_GAP;
    return <Figures key={key} {...style} text={text} start={start} padding={padding} />;
  }
  // A rounded number's digits are not those of the sum.
  if (style.targets && text.length !== end - start) {
    return (
      <Unit key={key} {...style} start={start} end={end} box={styles.term}>
        {renderGlyph(glyph, { ...style, ...UNEDITABLE })}
      </Unit>
    );
  }
  if (isStacked(glyph)) return <Fraction key={key} glyph={glyph} {...style} />;
  return renderPart(text, start, style, key);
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
    renderGlyph(glyph, { ...style, points }, key)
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

/** For a parent that is a row. */
export function renderInRow(glyph: Glyph, style: NotationStyle, key: number): ReactElement {
  if (glyph.under) return <GlyphInRoot key={key} glyph={glyph} {...style} />;
  return renderRaised(glyph, style, key);
}

function TermOf({ glyphs, holder, cursor = 0, ...style }: Props): ReactElement {
  const [{ start }] = glyphs;
  return (
    <View style={[styles.term, style.breakAt !== undefined && styles.overlong]}>
      {glyphs.map((inSum, at) => {
        const glyph = { ...inSum, start: inSum.start - start, end: inSum.end - start };
        return renderInRow(glyph, at === holder ? { ...style, cursor: cursor - start } : style, at);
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
