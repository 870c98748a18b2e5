/** A run of characters in a sum. While the sum is being edited it can be tapped and hold the cursor. */
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { AppText, useScrollIntoView } from '@/components/common';
import { DIGIT_GAP, grouped, useTranslator } from '@/i18n';
import { type ColourRole, useAppTheme } from '@/theme';

export interface NotationStyle {
  readonly points: number;
  readonly colour?: ColourRole;
  readonly light?: boolean;
  /** The "?" has been found, so it loses its dashed box. */
  readonly found?: boolean;
  /** The cursor's offset in the sum, if it falls in what is drawn here. */
  readonly cursor?: number;
  readonly onPlace?: (offset: number) => void;
}

export function Caret({ points }: { readonly points: number }): ReactElement {
  const colours = useAppTheme().boxColours('accent');
  const ref = useScrollIntoView(points);
  return (
    <View ref={ref} testID="cursor" style={[styles.caret, colours, { height: points * 1.2 }]} />
  );
}

interface Props extends NotationStyle {
  readonly text: string;
  /** The offset of its first character in the sum. */
  readonly start: number;
  readonly padding?: number;
}

export function Figures({ text, start, padding = 0, ...style }: Props): ReactElement {
  const { points, colour, light, cursor = -1, onPlace } = style;
  const { marks } = useTranslator();
  const theme = useAppTheme();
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
      const width = theme.estimateTextWidth(shown, points);
      const share = Math.max(0, Math.min(1, (x - padding) / width));
      onPlace?.(start + from + Math.round(share * (to - from)));
    }
    return (
      <AppText
        points={points}
        colour={colour}
        bold={!light}
        onPress={onPlace && place}
        style={padding ? { paddingHorizontal: padding } : styles.run}
      >
        {shown}
      </AppText>
    );
  }

  const split = cursor - start;
  // An empty box stands where something has still to be typed.
  const box = { width: points * 0.7, height: points, borderColor: theme.palette.edge };
  const blank = text === '' && <View style={[styles.blank, box]} />;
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
  caret: { width: 3, marginLeft: 1, borderRadius: 2 },
  blank: { margin: 3, borderWidth: 1.5, borderRadius: 3 },
});
