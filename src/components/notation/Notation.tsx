/** A sum as it is written on paper. One part of it may be marked. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomScope, useRoom } from '@/hooks/useRoom';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';
import type { Span } from '@/types/working';

import type { Pen } from './Figures';
import { type Glyph, splitAround, termsOf } from './glyphs';
import { rowWidth } from './measure';
import { Term } from './Term';

/** The part being worked on is boxed; what it became is underlined. */
export type Marking = 'working' | 'became';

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
  const { palette } = useLook();
  const colours = { backgroundColor: palette[as], borderColor: palette[`${as}Edge`] };
  return (
    <View
      testID={`mark-${as}`}
      style={[styles.line, styles.mark, overlong && styles.wrapped, styles[as], colours]}
    >
      {children}
    </View>
  );
}

interface Props extends Pen {
  readonly glyphs: readonly Glyph[];
  readonly mark?: Span;
  readonly markAs?: Marking;
}

function cursorHolder(glyphs: readonly Glyph[], cursor: number): Glyph | undefined {
  const typed = glyphs.filter(({ kind }) => kind !== 'added');
  return (
    typed.find(({ start, end }) => start < cursor && cursor <= end) ??
    typed.find(({ start }) => start === cursor)
  );
}

/** The terms of a sum, for a row to lay out. Given a `room`, one that is wider breaks inside. */
function Terms({
  glyphs,
  mark,
  markAs = 'working',
  cursor,
  room,
  ...pen
}: Props & { readonly room?: number }): ReactElement {
  const look = useLook();
  const isOverlong = (part: readonly Glyph[], inMark: boolean): boolean =>
    room !== undefined && rowWidth(part, pen.points, look) + (inMark ? MARK_WIDTH : 0) > room;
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
          {...pen}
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
  const look = useLook();
  const room = useRoom();
  const widest = Math.max(...termsOf(sum.glyphs).map((term) => rowWidth(term, sum.points, look)));
  const fitting = Math.floor(
    (sum.points * (room - SPACE.hair - (sum.mark ? MARK_WIDTH : 0))) / widest
  );
  const points = Math.min(sum.points, Math.max(TYPE.small, fitting));
  return (
    <View style={[styles.line, styles.wrapped, centred && styles.centred]}>
      <Terms {...sum} points={points} room={room} />
    </View>
  );
}

/** In a picture or a sentence: on one line if that fits `room`, or else wrapped to it. */
export function NotationLabel({ room, ...sum }: Props & { readonly room: number }): ReactElement {
  if (rowWidth(sum.glyphs, sum.points, useLook()) <= room) return <Notation {...sum} />;
  return (
    <View style={{ width: room, maxWidth: '100%' }}>
      <RoomScope value={room}>
        <WrappedNotation {...sum} />
      </RoomScope>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  wrapped: { width: '100%', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  mark: { paddingHorizontal: SPACE.tight, borderRadius: ROUND.key },
  working: { borderWidth: 2 },
  became: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    paddingTop: 1,
  },
});
