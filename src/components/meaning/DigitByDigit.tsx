/** A number in small groups, each of which can be heard by itself. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  flexStyles,
  LabelledPressable,
  NumberWords,
  useScrollIntoView,
} from '@/components/common';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { spokenGroupsOf } from '@/services/methods';
import { useAppTheme } from '@/theme';

export function DigitByDigit({ number }: { readonly number: string }): ReactElement {
  const { t, marks, toWords, toSpeechText } = useTranslator();
  const { palette, scaleFont } = useAppTheme();
  const { speakNow } = useSpeech();
  const ref = useScrollIntoView(true);
  const groups = spokenGroupsOf(number);
  const signs: typeof marks = { ...marks, '|': '/' };
  return (
    <View ref={ref} testID="digit-groups" style={flexStyles.closeStack}>
      <Button
        icon={Volume2}
        label={t('meaning.hearDigits')}
        onPress={() => speakNow(groups.map(({ said }) => said))}
      />
      {groups.map(({ written, said }, at) => (
        <LabelledPressable
          key={at}
          label={toSpeechText(said)}
          onPress={() => speakNow([said])}
          style={flexStyles.row}
        >
          <View style={[flexStyles.fill, flexStyles.wrap]}>
            <AppText size="title" bold style={{ minWidth: 2.2 * scaleFont('title') }}>
              {signs[written] ?? written}
            </AppText>
            <NumberWords style={flexStyles.inWrap}>{toWords(said)}</NumberWords>
          </View>
          <Volume2 size={20} color={palette.accent} />
        </LabelledPressable>
      ))}
    </View>
  );
}
