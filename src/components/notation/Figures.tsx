/** A run of characters in a sum. While the sum is being edited it can be tapped and hold the cursor. */
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Print } from '@/components/common/Print';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import { DIGIT_GAP, grouped, useWording } from '@/i18n';
import { type Palette, useLook } from '@/theme';

export interface Pen {
  readonly points: number;
  readonly tone?: keyof Palette;
  readonly light?: boolean;
  /** The "?" has been found, so it loses its dashed box. */
  readonly found?: boolean;
  /** The cursor's offset in the sum, if it falls in what this pen draws. */
  readonly cursor?: number;
  readonly onPlace?: (offset: number) => void;
}

export function Caret({ points }: { readonly points: number }): ReactElement {
  return (
    <View
      ref={useScrollIntoView(points)}
      testID="cursor"
      style={[styles.caret, { height: points * 1.2, backgroundColor: useLook().palette.accent }]}
    />
  );
}

/** Where something has still to be typed. */
function Blank({ points }: { readonly points: number }): ReactElement {
  return (
    <View
      style={[
        styles.blank,
        { width: points * 0.7, height: points, borderColor: useLook().palette.edge },
      ]}
    />
  );
}

interface Props {
  readonly text: string;
  /** The offset of its first character in the sum. */
  readonly start: number;
  readonly pen: Pen;
  readonly padding?: number;
}

export function Figures({ text, start, pen, padding = 0 }: Props): ReactElement {
  const { points, tone, light, cursor = -1, onPlace } = pen;
  const { marks } = useWording();
  const look = useLook();
  // One piece for each character, with any gap that goes before it.
  const pieces = (grouped(text).match(new RegExp(`${DIGIT_GAP}?.`, 'g')) ?? []).map(
    (piece) => marks[piece] ?? piece
  );

  function run(from: number, to: number): ReactElement | null {
    if (from === to) return null;
    const shown = pieces.slice(from, to).join('');
    function place({ nativeEvent }: GestureResponderEvent): void {
      // A browser's click has offsetX where a phone's touch has locationX.
      const x = nativeEvent.locationX ?? (nativeEvent as unknown as MouseEvent).offsetX;
      const share = Math.max(0, Math.min(1, (x - padding) / look.widthOf(shown, points)));
      onPlace?.(start + from + Math.round(share * (to - from)));
    }
    return (
      <Print
        points={points}
        tone={tone}
        strong={!light}
        onPress={onPlace && place}
        style={padding ? { paddingHorizontal: padding } : styles.run}
      >
        {shown}
      </Print>
    );
  }

  const split = cursor - start;
  const blank = text === '' && <Blank points={points} />;
  if (split < 0 || split > text.length) return blank || <>{run(0, text.length)}</>;
  return (
    <>
      {run(0, split)}
      <Caret points={points} />
      {blank || run(split, text.length)}
    </>
  );
}

const styles = StyleSheet.create({
  run: { maxWidth: '100%' },
  caret: { width: 3, marginHorizontal: -1.5, borderRadius: 2 },
  blank: { margin: 3, borderWidth: 1.5, borderRadius: 3 },
});
