/** The keypad for one number or time: digits in the chosen layout, signs, delete and two actions. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { flexStyles, LabelledPressable, Pane } from '@/components/common';
import { disc } from '@/components/pictures/paths';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { playHaptic } from '@/services/device';
import { useStoreSelector } from '@/store';
import { SPACE } from '@/theme';
import { type FieldKey, isDigit, type KeyName, type KeypadKind } from '@/types/keys';
import { type KeyTaking, phrase } from '@/types/phrase';

import { digitLayout, type KeyOrAction } from './digitLayouts';
import { KeyFace, type KeyIcon } from './KeyFace';
import { Ramp } from './Ramp';

export interface KeypadAction {
  readonly word: KeyTaking;
  readonly icon: KeyIcon;
  readonly testID: string;
  readonly onPress: () => void;
}

interface Key extends Partial<KeypadAction> {
  /** The calculator's key that it is coloured, and by default worded and drawn, as. */
  readonly name: KeyName;
  readonly onPress: () => void;
}

const Colon: KeyIcon = ({ size, color }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path d={disc([12, 6], 2.8) + disc([12, 18], 2.8)} fill={color} />
  </Svg>
);

interface Props {
  readonly kind: KeypadKind;
  readonly onKey: (key: FieldKey) => void;
  readonly otherAction: KeypadAction;
  readonly mainAction: KeypadAction;
}

export function DigitKeypad({ kind, onKey, otherAction, mainAction }: Props): ReactElement {
  const { t, keyWord } = useTranslator();
  const { speakIfEnabled } = useSpeech();
  const settings = useStoreSelector((state) => state.settings);
  const { columns, rowHeight, rampHeight } = digitLayout(kind, settings, useWindowLayout());
  const margin = rowHeight > 52 ? 3 : 2;

  function keyFor(id: KeyOrAction): Key {
    if (id === 'mainAction') return { name: 'equals', ...mainAction };
    if (id === 'otherAction') return { name: 'delete', ...otherAction };
    const onPress = (): void => onKey(id);
    if (id === 'colon') return { name: 'point', word: 'keypad.colon', icon: Colon, onPress };
    if (id === 'minus') return { name: 'subtract', word: 'keypad.minus', onPress };
    return { name: id, onPress };
  }

  function press(id: KeyOrAction): void {
    const { name, word, onPress } = keyFor(id);
    if (settings.vibration) playHaptic();
    if (word) speakIfEnabled([phrase(word)]);
    else speakIfEnabled(isDigit(name) ? [name] : name);
    onPress();
  }

  function renderKey(id: KeyOrAction, share: number, height: number): ReactElement {
    const { name, word, icon, testID = `pad-${id}` } = keyFor(id);
    const ownWord = word && t(word);
    return (
      <LabelledPressable
        key={id}
        // A second "next" would skip a box.
        repeatable={id !== 'mainAction' && id !== 'otherAction'}
        label={isDigit(name) ? name : (ownWord ?? keyWord(name))}
        testID={testID}
        onPress={() => press(id)}
        style={{ width: `${share * 100}%` }}
      >
        <KeyFace
          name={name}
          ownWord={ownWord}
          icon={icon}
          share={share}
          height={height - 2 * margin}
          margin={margin}
          settings={settings}
        />
      </LabelledPressable>
    );
  }

  return (
    <Pane padding={SPACE.hair}>
      {rampHeight > 0 && (
        <Ramp
          height={rampHeight}
          rising={settings.digitKeys === 'ramp'}
          idPrefix="pad"
          onKey={press}
        />
      )}
      <View style={flexStyles.columns}>
        {columns.map(({ share, rows }, column) => (
          <Pane key={column} share={share}>
            {rows.map(({ keys, tall }, row) => (
              <View key={row} style={flexStyles.columns}>
                {[...new Set(keys)].map((id) =>
                  renderKey(
                    id,
                    keys.filter((other) => other === id).length / keys.length,
                    tall ? 2 * rowHeight : rowHeight
                  )
                )}
              </View>
            ))}
          </Pane>
        ))}
      </View>
    </Pane>
  );
}
