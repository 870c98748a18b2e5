/** The keypad. Its size comes from the window alone, so keys never move while someone types. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LabelledPressable, Pane } from '@/components/common';
import { flexStyles } from '@/components/common/flexStyles';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';
import { isDigit, type KeyName } from '@/types/keys';

import { KeyFace } from './KeyFace';
import { keypadLayout } from './layouts';
import { Ramp } from './Ramp';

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
  const [wordsOnKeys] = useSetting('wordsOnKeys');
  const { rows, rowHeight, rampHeight } = keypadLayout(
    { layout, digitKeys, simpleKeypad },
    height,
    useWindowLayout().height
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
      {rampHeight && <Ramp height={rampHeight} rising={digitKeys === 'ramp'} onKey={onKey} />}
      {rows.map((row) => (
        <View key={row[0]} style={flexStyles.columns}>
          {[...new Set(row)].map((key) => {
            const share = row.filter((name) => name === key).length / row.length;
            return (
              <LabelledPressable
                key={key}
                repeatable
                label={spokenName(key)}
                testID={`key-${key}`}
                onPress={() => onKey(key)}
                style={{ width: `${share * 100}%` }}
              >
                <KeyFace
                  name={key}
                  share={share}
                  height={rowHeight - 2 * margin}
                  margin={margin}
                  settings={{ layout, wordsOnKeys }}
                />
              </LabelledPressable>
            );
          })}
        </View>
      ))}
    </Pane>
  );
});
