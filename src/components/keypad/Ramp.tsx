/** 0 to 9 in one row. Each key carries its amount as paired dots, and may rise with it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Print } from '@/components/common/Print';
import { Tap } from '@/components/common/Tap';
import { useRoom } from '@/hooks/useRoom';
import { TARGET, TYPE, useLook } from '@/theme';
import { DIGITS, type KeyName } from '@/types/keys';

import { capStyles } from './Keycap';

interface Props {
  readonly height: number;
  readonly rising: boolean;
  readonly onKey: (key: KeyName) => void;
}

export function Ramp({ height, rising, onKey }: Props): ReactElement {
  const { palette, face, sized } = useLook();
  const keyWidth = useRoom() / DIGITS.length;
  const points = Math.min(sized(TYPE.title), Math.floor(height * 0.3));
  const lineHeight = Math.round(points * face.tightLeading);
  const pitch = Math.min(14, keyWidth / 3, (height - lineHeight - 10) / 5);
  const lowest = Math.max(TARGET, lineHeight + pitch);
  const colours = { backgroundColor: palette.card, borderColor: palette.edge };

  return (
    <View style={[styles.ramp, { height }]}>
      {DIGITS.map((digit, amount) => {
        const rows = Math.ceil(amount / 2);
        const dots = Array.from(
          { length: amount },
          (_, at) =>
            `M${((at % 2) + 0.5) * pitch} ${(rows - Math.floor(at / 2) - 0.5) * pitch}h0.01`
        );
        const capHeight = rising ? lowest + ((height - lowest) * amount) / 9 : height;
        return (
          <Tap
            key={digit}
            label={digit}
            testID={`key-${digit}`}
            onPress={() => onKey(digit)}
            style={styles.key}
          >
            <View style={[capStyles.cap, styles.cap, colours, { height: capHeight }]}>
              {amount > 0 && (
                <Svg width={2 * pitch} height={rows * pitch}>
                  <Path
                    d={dots.join('')}
                    stroke={palette.accent}
                    strokeWidth={pitch * 0.72}
                    strokeLinecap="round"
                  />
                </Svg>
              )}
              <Print strong tight points={points}>
                {digit}
              </Print>
            </View>
          </Tap>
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
