/** The keypad. Its size comes from the window alone, so keys never move while someone types. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledPressable } from '@/components/common/LabelledPressable';
import { Pane } from '@/components/common/Pane';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE, SPACE } from '@/theme';
import { isDigit, type KeyName } from '@/types/keys';

import { KeyFace } from './KeyFace';
import { hasDigitRow, keyRows } from './layouts';
import { Ramp } from './Ramp';

const TALLEST_KEY = 76;
/** The height of the row of digits, in ordinary rows. */
const RAMP_ROWS = 1.7;
const LOWEST_RAMP = 68;

interface Props {
  /** The height to aim for. Keys never go under the least target size to meet it. */
  readonly height: number;
  readonly onKey: (key: KeyName) => void;
}

export const Keypad = memo(function Keypad({ height, onKey }: Props): ReactElement {
  const { t, keyWord } = useTranslator();
  const [layout] = useSetting('layout');
  const [digitKeys] = useSetting('digitKeys');
  const [simpleKeypad] = useSetting('simpleKeypad');
  const choices = { layout, digitKeys, simpleKeypad };
  const rows = keyRows(choices);
  const rampRows = hasDigitRow(choices) ? RAMP_ROWS : 0;
  const rowHeight = Math.max(
    MIN_TAP_SIZE,
    Math.min(TALLEST_KEY, Math.floor(height / (rows.length + rampRows)))
  );
  const margin = rowHeight > 52 ? 3 : 2;

  function spokenName(key: KeyName): string {
    if (isDigit(key)) return key;
    const needsMore = key === 'open' || key === 'close' || key === 'unknown';
    return needsMore
      ? t(`calculator.keyName.${key}`, { word: { text: keyWord(key) } })
      : keyWord(key);
  }

  return (
    <Pane padding={SPACE.hair}>
      {rampRows > 0 && (
        <Ramp
          height={Math.max(
            LOWEST_RAMP,
            Math.min(rowHeight * rampRows, height - rowHeight * rows.length)
          )}
          rising={digitKeys === 'ramp'}
          onKey={onKey}
        />
      )}
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {[...new Set(row)].map((key) => {
            const share = row.filter((name) => name === key).length / row.length;
            return (
              <LabelledPressable
                key={key}
                label={spokenName(key)}
                testID={`key-${key}`}
                onPress={() => onKey(key)}
                style={{ width: `${share * 100}%` }}
              >
                <KeyFace name={key} share={share} height={rowHeight - 2 * margin} margin={margin} />
              </LabelledPressable>
            );
          })}
        </View>
      ))}
    </Pane>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
