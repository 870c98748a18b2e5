/** A sum as it is written on paper. One part of it may be marked. */
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAvailableWidth } from '@/hooks/useLayout';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';

import type { CursorTargets } from './cursorTargets';
import { Caret, type NotationStyle } from './Figures';
import { type Glyph, splitAround, termsOf, withoutLongBars } from './glyphs';
import { rowWidth } from './measure';
import { RootBars } from './RootSign';
import { renderInRow, Term } from './Term';

/** The part being worked on is boxed; what it became is underlined. */
type Marking = 'working' | 'became';

const HIGHLIGHTS = { working: 'stepHighlight', became: 'resultHighlight' } as const;

/** What a mark adds to the width of what it holds. */
export const MARK_WIDTH = 2 * (SPACE.tight + 2);

/** How far a sum shrinks to keep a root on one line. */
const ROOT_SHRINK = 0.75;

interface MarkedProps extends PropsWithChildren {
  readonly as: Marking;
  readonly overlong?: boolean;
}

export function Marked({ as, overlong, children }: MarkedProps): ReactElement {
  const colours = useAppTheme().boxColours(HIGHLIGHTS[as], `${HIGHLIGHTS[as]}Edge`);
  return (
    <View
      testID={`mark-${as}`}
      style={[
        styles.line,
        styles.mark,
        overlong && [styles.wrapped, styles.flush],
        styles[as],
        colours,
      ]}
    >
      {children}
    </View>
  );
}

interface Props extends Omit<NotationStyle, 'cursor' | 'targets' | 'breakAt'> {
  readonly glyphs: readonly Glyph[];
  readonly mark?: TextRange;
  readonly markAs?: Marking;
  readonly box?: StyleProp<ViewStyle>;
}

interface WrappedProps extends Props {
  /** The room on a line. A term that is wider breaks inside. */
  readonly wrapAt?: number;
  /** Given while the sum can be edited. */
  readonly targets?: CursorTargets;
  readonly cursor?: number;
  /** Where a line breaks at the cursor, it is drawn at the start of the second line. */
  readonly cursorLeads?: boolean;
}

function cursorHolder(
  glyphs: readonly Glyph[],
  cursor: number,
  leading?: boolean
): Glyph | undefined {
  const typed = glyphs.filter(({ kind }) => kind !== 'added');
  // After a root sign, the cursor belongs under the bar.
  const before = typed.find(({ start, end, root }) => !root && start < cursor && cursor <= end);
  const after = typed.find(({ start, text }) => start === cursor && text !== '^');
  return leading ? (after ?? before) : (before ?? after);
}

interface LineProps extends NotationStyle, Pick<Props, 'markAs'> {
  /** Before the mark, inside it and after it. */
  readonly parts: readonly ReactElement[][];
  readonly firstMarked?: Glyph;
  /** What is marked needs more than one line. */
  readonly overlong?: boolean;
  readonly box?: StyleProp<ViewStyle>;
}

function renderLine(line: LineProps): ReactElement {
  const { parts, firstMarked, markAs = 'working', overlong, box, ...style } = line;
  const [before, marked, after] = parts;
  const markedPart = firstMarked && (
    <Marked as={markAs} overlong={overlong}>
      {marked}
    </Marked>
  );
  return (
    <View style={[styles.line, box]}>
      {before}
      {firstMarked?.under && !overlong ? (
        <View style={styles.line}>
          {markedPart}
          <RootBars glyph={firstMarked} {...style} />
        </View>
      ) : (
        markedPart
      )}
      {after}
    </View>
  );
}

/** On one line. */
export function Notation({ glyphs, mark, markAs, box, ...style }: Props): ReactElement {
  const split = splitAround(glyphs, mark);
  const parts = split.map((part) => part.map((glyph, at) => renderInRow(glyph, style, at)));
  return renderLine({ parts, firstMarked: split[1][0], markAs, box, ...style });
}

/** Each term has a view of its own, so that it stays on one line and is drawn again by itself. */
function NotationInTerms(props: WrappedProps & { readonly wrapAt: number }): ReactElement {
  const { glyphs, mark, markAs, box, wrapAt, cursor, cursorLeads, targets, ...style } = props;
  const { points } = style;
  const theme = useAppTheme();
  const isOverlong = (part: readonly Glyph[], inMark: boolean): boolean =>
    rowWidth(part, points, theme) + (inMark ? MARK_WIDTH : 0) > wrapAt;
  const holding = cursor === undefined ? undefined : cursorHolder(glyphs, cursor, cursorLeads);
  const split = splitAround(glyphs, mark);
  const termsByPart = split.map(termsOf);
  const terms = termsByPart.flat();
  // Terms after the cursor count from the end, so they keep their keys when a term is put in.
  const edited = holding ? terms.findIndex((term) => term.includes(holding)) : terms.length;
  const keyOf = (at: number): number => (at <= edited ? at : at - terms.length);
  useLayoutEffect(() =>
    terms.forEach(([{ start }], at) => targets?.ofTerm(keyOf(at)).startAt(start))
  );

  const parts = termsByPart.map((part) => {
    const first = terms.indexOf(part[0]);
    return part.map((term, at) => {
      const key = keyOf(first + at);
      const holder = holding && key === edited ? term.indexOf(holding) : -1;
      const breaks = isOverlong(term, part === termsByPart[1]);
      return (
        <Term
          key={key}
          glyphs={term}
          holder={holder}
          breakAt={breaks ? wrapAt - MARK_WIDTH - SPACE.tight : undefined}
          cursor={holder < 0 ? undefined : cursor}
          targets={targets?.ofTerm(key)}
          {...style}
        />
      );
    });
  });
  if (cursor === 0 && !holding) parts[0].unshift(<Caret key="caret" points={points} />);
  const overlong = isOverlong(split[1], true);
  return renderLine({ parts, firstMarked: split[1][0], markAs, overlong, box, ...style });
}

/** As wide as its parent. It wraps before operators, and shrinks before it would break a term. */
export function WrappedNotation({
  centred,
  ...sum
}: WrappedProps & { readonly centred?: boolean }): ReactElement {
  const theme = useAppTheme();
  const availableWidth = useAvailableWidth();
  const { wrapAt = availableWidth } = sum;
  const room = wrapAt - SPACE.hair - (sum.mark ? MARK_WIDTH : 0);
  const box = [styles.wrapped, centred && styles.centred];
  if (!sum.targets && rowWidth(sum.glyphs, sum.points, theme) <= room)
    return <Notation {...sum} box={box} />;
  const glyphs = withoutLongBars(
    sum.glyphs,
    (term) => rowWidth(term, Math.max(FONT_SIZES.small, sum.points * ROOT_SHRINK), theme) > room
  );
  const widest = Math.max(...termsOf(glyphs).map((term) => rowWidth(term, sum.points, theme)));
  const fitting = Math.max(FONT_SIZES.small, Math.floor((sum.points * room) / widest));
  const points = Math.min(sum.points, fitting);
  return <NotationInTerms {...sum} glyphs={glyphs} points={points} wrapAt={wrapAt} box={box} />;
}

/** In a picture or a sentence: on one line if that fits, or else wrapped. */
export function NotationLabel({
  wrapAt,
  ...sum
}: Props & { readonly wrapAt: number }): ReactElement {
  if (rowWidth(sum.glyphs, sum.points, useAppTheme()) <= wrapAt) return <Notation {...sum} />;
  return (
    <View style={{ width: wrapAt, maxWidth: '100%' }}>
      <WrappedNotation {...sum} wrapAt={wrapAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  wrapped: { width: '100%', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  mark: {
    maxWidth: '100%',
    marginHorizontal: 2,
    paddingHorizontal: SPACE.tight - 2,
    borderRadius: RADII.key,
  },
  flush: { marginHorizontal: 0 },
  working: { borderWidth: 2 },
  became: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    paddingTop: 3,
  },
});
