/** 0 to 9 in one row. Each key carries its amount as paired dots, and may rise with it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, LabelledPressable } from '@/components/common';
import { MIN_TAP_SIZE, useAppTheme } from '@/theme';
import { type DigitKey, DIGITS } from '@/types/keys';

import { keyFaceStyles } from './KeyFace';
import { PairedDots } from './PairedDots';

interface Props {
  readonly height: number;
  readonly rising: boolean;
  readonly idPrefix?: string;
  readonly onKey: (key: DigitKey) => void;
}

export function Ramp({ height, rising, idPrefix = 'key', onKey }: Props): ReactElement {
  const { boxColours, fontSpec, scaleFont } = useAppTheme();
  const points = Math.min(scaleFont('title'), Math.floor(height * 0.3));
  const lineHeight = Math.round(points * fontSpec.tightLeading);
  const pitch = Math.min(14, (height - lineHeight - 10) / 5);
  const lowest = Math.max(MIN_TAP_SIZE, lineHeight + pitch);
  const colours = boxColours('card', 'edge');

  return (
    <View style={[styles.ramp, { height }]}>
      {DIGITS.map((digit, amount) => {
        const capHeight = rising ? lowest + ((height - lowest) * amount) / 9 : height;
        return (
          <LabelledPressable
            key={digit}
            repeatable
            label={digit}
            testID={`${idPrefix}-${digit}`}
            onPress={() => onKey(digit)}
            style={styles.key}
          >
            <View style={[keyFaceStyles.cap, styles.cap, colours, { height: capHeight }]}>
              <PairedDots amount={amount} pitch={pitch} width="75%" />
              <AppText bold tight points={points}>
                {digit}
              </AppText>
            </View>
          </LabelledPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ramp: { flexDirection: 'row', marginBottom: 3 },
  // The whole column is the target, so a narrow key has no dead space around it.
  key: { flex: 1, minWidth: 0, justifyContent: 'flex-end', paddingHorizontal: 1 },
  cap: { justifyContent: 'flex-end', paddingBottom: 4, borderRadius: 10 },
});
