/** Two columns in a broad page. Both stay mounted as the window turns, so they keep their state. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { SPACE } from '@/theme';

const SHARES = { left: 0.45, right: 0.55 };
const SIDES = ['left', 'right'] as const;

type Sides = Readonly<Record<'children' | 'right', ReactNode>>;

interface SideBySideProps extends Sides {
  /** Gives this side the whole page, and hides the other. */
  readonly only?: (typeof SIDES)[number];
}

/** Each side fills the page's height and scrolls by itself. */
export function SideBySide({ children, right, only }: SideBySideProps): ReactElement {
  const width = useAvailableWidth() + 2 * SPACE.base;
  const contents = { left: children, right };
  return (
    <View style={styles.page}>
      {SIDES.filter((side) => contents[side]).map((side) => {
        const flex = side === only ? 1 : SHARES[side];
        return (
          <View key={side} style={only && side !== only ? styles.hidden : { flex }}>
            <AvailableWidthContext value={Math.floor(width * flex) - 2 * SPACE.base}>
              {contents[side]}
            </AvailableWidthContext>
          </View>
        );
      })}
    </View>
  );
}

interface BesideOrBelowProps extends Sides {
  readonly beside: boolean;
}

/** Inside a `Body`, where both sides scroll together. */
export function BesideOrBelow({ children, right, beside }: BesideOrBelowProps): ReactElement {
  const width = useAvailableWidth();
  const contents = { left: children, right };
  return (
    <View style={beside ? styles.beside : styles.stack}>
      {SIDES.filter((side) => contents[side]).map((side) => (
        <View key={side} style={[styles.stack, beside && { flex: SHARES[side] }]}>
          <AvailableWidthContext
            value={beside ? Math.floor((width - SPACE.base) * SHARES[side]) : width}
          >
            {contents[side]}
          </AvailableWidthContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  beside: { flexDirection: 'row', gap: SPACE.base },
  stack: { gap: SPACE.snug },
});
