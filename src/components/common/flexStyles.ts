/** The few arrangements that every screen uses. */
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
// Only for a row whose width comes from its parent: see docs/architecture.md.
const GRID = { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight } as const;

export const flexStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACE.tight },
  closeStack: { gap: SPACE.hair },
  columns: { flexDirection: 'row' },
  gaplessRow: ROW,
  row: { ...ROW, gap: SPACE.tight },
  grid: GRID,
  wrap: { ...GRID, ...ROW },
  centredWrap: { ...GRID, ...ROW, width: '100%', justifyContent: 'center' },
  // For useFirstOnOneLine: every child is as tall as its line.
  oneLine: { flexDirection: 'row', flexWrap: 'wrap' },
  // Shares a wrapping row. With flexShrink, Yoga would drop its flexBasis and never wrap it.
  // At exactly 100%, a rounding error can put a lone child over its limit, so that it never grows.
  inWrap: { flexGrow: 1, maxWidth: '100.001%' },
  fullWidth: { width: '100%' },
  ownWidth: { alignSelf: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
