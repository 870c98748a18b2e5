/** Buttons that open a question about a number, with the number filled in. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Caption, flexStyles } from '@/components/common';
import { QUESTION_ICONS } from '@/components/forms/QuestionCards';
import { useTranslator } from '@/i18n';
import { NUMBER_FIELD } from '@/services/forms';
import type { FormMode } from '@/services/questions';
import { useStoreApi } from '@/store';

const MODES = ['round', 'compare'] as const;

export function NumberQuestions({ number }: { readonly number: string }): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const { startForm } = useStoreApi().getState();
  const input = NUMBER_FIELD.suggest({ kind: 'number', number }, translator)?.input;

  function open(mode: FormMode): void {
    startForm(mode, input);
    navigation.dispatch(StackActions.push('EverydayQuestion', { mode }));
  }

  if (!input) return <Caption>{translator.t('meaning.tooLong')}</Caption>;
  return (
    <View style={flexStyles.grid}>
      {MODES.map((mode) => (
        <Button
          key={mode}
          icon={QUESTION_ICONS[mode]}
          label={translator.t(`meaning.ask.${mode}`)}
          onPress={() => open(mode)}
          style={flexStyles.inWrap}
        />
      ))}
    </View>
  );
}
