/** A sum as it is written on paper. It wraps before operators, and one part may be marked. */
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ROUND, SPACE, useLook } from '@/theme';
import type { Span } from '@/types/working';

import type { Pen } from './Figures';
import { type Glyph, splitAround, termsOf } from './glyphs';
import { Term } from './Term';

/** The part being worked on is boxed; what it became is underlined. */
export type Marking = 'working' | 'became';

/** What a mark adds to the width of what it holds. */
export const MARK_WIDTH = 2 * (SPACE.tight + 2);

export function Marked({
  as,
  children,
}: {
  readonly as: Marking;
  readonly children: ReactNode;
}): ReactElement {
  const { palette } = useLook();
  const colours = { backgroundColor: palette[as], borderColor: palette[`${as}Edge`] };
  return (
    <View testID={`mark-${as}`} style={[styles.line, styles.mark, styles[as], colours]}>
      {children}
    </View>
  );
}

interface Props extends Pen {
  readonly glyphs: readonly Glyph[];
  readonly mark?: Span;
  readonly markAs?: Marking;
  readonly style?: StyleProp<ViewStyle>;
}

function cursorHolder(glyphs: readonly Glyph[], cursor: number): Glyph | undefined {
  const typed = glyphs.filter(({ kind }) => kind !== 'added');
  return (
    typed.find(({ start, end }) => start < cursor && cursor <= end) ??
    typed.find(({ start }) => start === cursor)
  );
}

export function Notation({
  glyphs,
  mark,
  markAs = 'working',
  style,
  cursor,
  ...pen
}: Props): ReactElement {
  const holding = cursor === undefined ? undefined : cursorHolder(glyphs, cursor);
  const [before, marked, after] = splitAround(glyphs, mark).map((part) =>
    termsOf(part).map((term, at) => {
      const holder = holding ? term.indexOf(holding) : -1;
      return (
        <Term
          key={at}
          glyphs={term}
          holder={holder}
          cursor={holder < 0 ? undefined : cursor}
          {...pen}
        />
      );
    })
  );
  return (
    <View style={[styles.line, style]}>
      {before}
      {marked.length > 0 && <Marked as={markAs}>{marked}</Marked>}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  mark: { paddingHorizontal: SPACE.tight, borderRadius: ROUND.key },
  working: { borderWidth: 2 },
  became: {
    borderBottomWidth: 3,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    paddingTop: 1,
  },
});
