/** The few arrangements that every screen uses. */
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

export const arrange = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.tight },
  spread: { justifyContent: 'space-between' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
