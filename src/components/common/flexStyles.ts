/** The few arrangements that every screen uses. */
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
const WRAP = { ...ROW, flexWrap: 'wrap', gap: SPACE.tight } as const;

export const flexStyles = StyleSheet.create({
  fill: { flex: 1 },
  ggaplessRow: ROW,
  row: { ...ROW, gap: SPACE.tight },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  // Only for a row whose width comes from its parent: see docs/architecture.md.
  wrap: WRAP,
  centredWrap: { ...WRAP, width: '100%', justifyContent: 'center' },
  // For useFirstOnOneLine: every child is as tall as its line.
  oneLine: { flexDirection: 'row', flexWrap: 'wrap' },
  // Shares a wrapping row. With flexShrink, Yoga would drop its flexBasis and never wrap it.
  inWrap: { flexGrow: 1, maxWidth: '100%' },
  fullWidth: { width: '100%' },
  spread: { justifyContent: 'space-between' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
