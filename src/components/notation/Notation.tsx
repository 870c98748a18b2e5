/** A sum as it is written on paper. One part of it may be marked. */
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAvailableWidth } from '@/hooks/useLayout';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';

import type { CursorTargets } from './cursorTargets';
import { Caret, type NotationStyle } from './Figures';
import { type Glyph, splitAround, termsOf, withoutLongBars } from './glyphs';
import { rowWidth } from './measure';
import { RootBars } from './RootSign';
import { Term } from './Term';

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
      style={[styles.line, styles.mark, overlong && styles.wrapped, styles[as], colours]}
    >
      {children}
    </View>
  );
}

interface Props extends Omit<NotationStyle, 'targets' | 'breakAt'> {
  readonly glyphs: readonly Glyph[];
  /** Given while the sum can be edited. */
  readonly targets?: CursorTargets;
  readonly mark?: TextRange;
  readonly markAs?: Marking;
  readonly centred?: boolean;
  /** Where a line breaks at the cursor, it is drawn at the start of the second line. */
  readonly cursorLeads?: boolean;
  /** Given this, it fills its parent and wraps, and a term that is wider breaks inside. */
  readonly wrapAt?: number;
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

export function Notation(props: Props): ReactElement {
  const { glyphs, mark, markAs = 'working', centred, wrapAt, cursor, cursorLeads, targets } = props;
  const { points, colour, light, found, typed } = props;
  const style = { points, colour, light, found, typed };
  const theme = useAppTheme();
  const wraps = wrapAt !== undefined;
  const isOverlong = (part: readonly Glyph[], inMark: boolean): boolean =>
    wraps && rowWidth(part, points, theme) + (inMark ? MARK_WIDTH : 0) > wrapAt;
  const holding = cursor === undefined ? undefined : cursorHolder(glyphs, cursor, cursorLeads);
  const parts = splitAround(glyphs, mark);
  const termsByPart = parts.map(termsOf);
  const terms = termsByPart.flat();
  // Terms after the cursor count from the end, so they keep their keys when a term is put in.
  const edited = holding ? terms.findIndex((term) => term.includes(holding)) : terms.length;
  const keyOf = (at: number): number => (at <= edited ? at : at - terms.length);
  useLayoutEffect(() =>
    terms.forEach(([{ start }], at) => targets?.ofTerm(keyOf(at)).startAt(start))
  );

  const [before, marked, after] = termsByPart.map((part) => {
    const first = terms.indexOf(part[0]);
    return part.map((term, at) => {
      const key = keyOf(first + at);
      const holder = holding && key === edited ? term.indexOf(holding) : -1;
      const breaks = wraps && isOverlong(term, part === termsByPart[1]);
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
  const [firstMarked] = parts[1];
  const overlong = isOverlong(parts[1], true);
  const markedPart = firstMarked && (
    <Marked as={markAs} overlong={overlong}>
      {marked}
    </Marked>
  );
  return (
    <View style={[styles.line, wraps && styles.wrapped, centred && styles.centred]}>
      {cursor === 0 && !holding && <Caret points={points} />}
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

/** As wide as its parent. It wraps before operators, and shrinks before it would break a term. */
export function WrappedNotation(sum: Props): ReactElement {
  const theme = useAppTheme();
  const availableWidth = useAvailableWidth();
  const { wrapAt = availableWidth } = sum;
  const room = wrapAt - SPACE.hair - (sum.mark ? MARK_WIDTH : 0);
  const glyphs = withoutLongBars(
    sum.glyphs,
    (term) => rowWidth(term, Math.max(FONT_SIZES.small, sum.points * ROOT_SHRINK), theme) > room
  );
  const widest = Math.max(...termsOf(glyphs).map((term) => rowWidth(term, sum.points, theme)));
  const fitting = Math.max(FONT_SIZES.small, Math.floor((sum.points * room) / widest));
  return (
    <Notation {...sum} glyphs={glyphs} points={Math.min(sum.points, fitting)} wrapAt={wrapAt} />
  );
}

/** In a picture or a sentence: on one line if that fits, or else wrapped. */
export function NotationLabel({ wrapAt = Infinity, ...sum }: Props): ReactElement {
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
  mark: { maxWidth: '100%', paddingHorizontal: SPACE.tight, borderRadius: RADII.key },
  working: { borderWidth: 2 },
  became: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    paddingTop: 3,
  },
});
