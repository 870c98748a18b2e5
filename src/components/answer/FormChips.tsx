/** The ways to write an answer. They close up to stay on one line, and wrap if that is not enough. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, flexStyles, RadioGroup } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { answerInForm } from '@/services/questions';
import { formChoice, useStoreApi } from '@/store';
import { SPACE } from '@/theme';
import type { AnswerForm } from '@/types/outcome';

export const DURATION_FORMS = ['hoursAndMinutes', 'decimalHours'] as const;

export type DurationForm = (typeof DURATION_FORMS)[number];

const LAYOUTS = ['roomy', 'narrow', 'wrapped'] as const;

const onTwoLines = (label: string): string => label.replace(/ (?=\S+$)/, '\n');

interface Props<Form> {
  readonly forms: readonly Form[];
  readonly chosen: Form;
  readonly onChoose: (form: Form) => void;
}

export function FormChips<Form extends AnswerForm | DurationForm>({
  forms,
  chosen,
  onChoose,
}: Props<Form>): ReactElement {
  const { t } = useTranslator();
  const [layout, { rowProps, childRef }] = useFirstOnOneLine(LAYOUTS, forms.join());
  const narrow = layout === 'narrow';
  const nameOf = (form: AnswerForm | DurationForm): string => t(`answer.form.${form}`);
  return (
    <View testID="answer-forms" {...rowProps}>
      <RadioGroup label={t('answer.forms')} style={[flexStyles.grid, narrow && styles.close]}>
        {forms.map((form, at) => (
          <Chip
            key={form}
            ref={at === 0 ? childRef : undefined}
            label={nameOf(form)}
            chosen={form === chosen}
            onPress={() => onChoose(form)}
            style={narrow && styles.narrow}
          >
            {narrow ? (
              <AppText
                size="small"
                bold
                colour={form === chosen ? 'onAccent' : 'accent'}
                style={flexStyles.centred}
              >
                {onTwoLines(nameOf(form))}
              </AppText>
            ) : undefined}
          </Chip>
        ))}
      </RadioGroup>
    </View>
  );
}

export function SumFormChips({ shown }: { readonly shown: AnsweredSum }): ReactElement | null {
  const store = useStoreApi();
  const speech = useSpeech();
  const { question, answer, forms, form } = shown;

  function choose(chosen: AnswerForm): void {
    store.getState().chooseAnswerForm(question, answer, chosen);
    speech.announceAndSpeak([answerInForm(answer, formChoice(store.getState(), question)).value]);
  }

  return forms.length > 1 ? <FormChips forms={forms} chosen={form} onChoose={choose} /> : null;
}

const styles = StyleSheet.create({
  close: { gap: SPACE.hair },
  narrow: { flexGrow: 1, gap: 2, paddingHorizontal: 6 },
});
