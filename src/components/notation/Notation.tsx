/** A sum as it is written on paper. One part of it may be marked. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';

import type { NotationStyle } from './Figures';
import { type Glyph, splitAround, termsOf } from './glyphs';
import { rowWidth } from './measure';
import { Term } from './Term';

/** The part being worked on is boxed; what it became is underlined. */
export type Marking = 'working' | 'became';

const HIGHLIGHTS = { working: 'stepHighlight', became: 'resultHighlight' } as const;

/** What a mark adds to the width of what it holds. */
export const MARK_WIDTH = 2 * (SPACE.tight + 2);

export function Marked({
  as,
  overlong,
  children,
}: {
  readonly as: Marking;
  readonly overlong?: boolean;
  readonly children: ReactNode;
}): ReactElement {
  const { palette } = useAppTheme();
  const role = HIGHLIGHTS[as];
  const colours = { backgroundColor: palette[role], borderColor: palette[`${role}Edge`] };
  return (
    <View
      testID={`mark-${as}`}
      style={[styles.line, styles.mark, overlong && styles.wrapped, styles[as], colours]}
    >
      {children}
    </View>
  );
}

interface Props extends NotationStyle {
  readonly glyphs: readonly Glyph[];
  readonly mark?: TextRange;
  readonly markAs?: Marking;
}

function cursorHolder(glyphs: readonly Glyph[], cursor: number): Glyph | undefined {
  const typed = glyphs.filter(({ kind }) => kind !== 'added');
  return (
    typed.find(({ start, end }) => start < cursor && cursor <= end) ??
    typed.find(({ start }) => start === cursor)
  );
}

/** The terms of a sum, for a row to lay out. Given a `availableWidth`, one that is wider breaks inside. */
function Terms({
  glyphs,
  mark,
  markAs = 'working',
  cursor,
  availableWidth,
  ...notationStyle
}: Props & { readonly availableWidth?: number }): ReactElement {
  const theme = useAppTheme();
  const isOverlong = (part: readonly Glyph[], inMark: boolean): boolean =>
    availableWidth !== undefined &&
    rowWidth(part, notationStyle.points, theme) + (inMark ? MARK_WIDTH : 0) > availableWidth;
  const holding = cursor === undefined ? undefined : cursorHolder(glyphs, cursor);
  const parts = splitAround(glyphs, mark);
  const [before, marked, after] = parts.map((part) =>
    termsOf(part).map((term, at) => {
      const holder = holding ? term.indexOf(holding) : -1;
      return (
        <Term
          key={at}
          glyphs={term}
          holder={holder}
          overlong={isOverlong(term, part === parts[1])}
          cursor={holder < 0 ? undefined : cursor}
          {...notationStyle}
        />
      );
    })
  );
  return (
    <>
      {before}
      {marked.length > 0 && (
        <Marked as={markAs} overlong={isOverlong(parts[1], true)}>
          {marked}
        </Marked>
      )}
      {after}
    </>
  );
}

/** On one line, as wide as it needs. */
export function Notation(sum: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Terms {...sum} />
    </View>
  );
}

/** As wide as its parent. It wraps before operators, and shrinks before it would break a term. */
export function WrappedNotation({
  centred,
  ...sum
}: Props & { readonly centred?: boolean }): ReactElement {
  const theme = useAppTheme();
  const availableWidth = useAvailableWidth();
  const widest = Math.max(...termsOf(sum.glyphs).map((term) => rowWidth(term, sum.points, theme)));
  const fitting = Math.floor(
    (sum.points * (availableWidth - SPACE.hair - (sum.mark ? MARK_WIDTH : 0))) / widest
  );
  const points = Math.min(sum.points, Math.max(FONT_SIZES.small, fitting));
  return (
    <View style={[styles.line, styles.wrapped, centred && styles.centred]}>
      <Terms {...sum} points={points} availableWidth={availableWidth} />
    </View>
  );
}

/** In a picture or a sentence: on one line if that fits `availableWidth`, or else wrapped to it. */
export function NotationLabel({
  availableWidth,
  ...sum
}: Props & { readonly availableWidth: number }): ReactElement {
  if (rowWidth(sum.glyphs, sum.points, useAppTheme()) <= availableWidth)
    return <Notation {...sum} />;
  return (
    <View style={{ width: availableWidth, maxWidth: '100%' }}>
      <AvailableWidthContext value={availableWidth}>
        <WrappedNotation {...sum} />
      </AvailableWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  wrapped: { width: '100%', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  mark: { maxWidth: '100%', paddingHorizontal: SPACE.tight, borderRadius: RADII.key },
  working: { borderWidth: 2 },
  became: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    paddingTop: 1,
  },
});
