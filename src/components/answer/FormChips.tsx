/** The ways to write an answer. They close up to stay on one line, and wrap if that is not enough. */
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, flexStyles, RadioGroup } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { answerInForm } from '@/services/questions';
import { formChoice, useStoreApi } from '@/store';
import { SPACE, useAppTheme } from '@/theme';
import type { AnswerForm } from '@/types/outcome';
import { phrase } from '@/types/phrase';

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

interface SumProps {
  readonly shown: AnsweredSum;
}

function useChooseForm({ question, answer }: AnsweredSum): (form: AnswerForm) => void {
  const store = useStoreApi();
  const speech = useSpeech();
  return (form) => {
    store.getState().chooseAnswerForm(question, answer, form);
    speech.announceAndSpeak([answerInForm(answer, formChoice(store.getState(), question)).value]);
  };
}

export function SumFormChips({ shown }: SumProps): ReactElement | null {
  const choose = useChooseForm(shown);
  const { forms, form } = shown;
  return forms.length > 1 ? <FormChips forms={forms} chosen={form} onChoose={choose} /> : null;
}

/** Where there is room for only one chip, it offers each of the other forms in turn. */
export function NextFormChip({
  shown,
  iconOnly,
}: SumProps & { readonly iconOnly: boolean }): ReactElement {
  const { t } = useTranslator();
  const choose = useChooseForm(shown);
  const { forms, form } = shown;
  const next = forms[(forms.indexOf(form) + 1) % forms.length];
  return (
    <Chip
      label={t('answer.changeTo', { form: phrase(`answer.form.${next}`) })}
      onPress={() => choose(next)}
      style={styles.next}
    >
      <ArrowRightLeft size={16} color={useAppTheme().palette.accent} />
      {!iconOnly && (
        <AppText size="small" bold colour="accent">
          {t(`answer.form.${next}`)}
        </AppText>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  next: { paddingHorizontal: 10 },
  close: { gap: SPACE.hair },
  narrow: { flexGrow: 1, gap: 2, paddingHorizontal: 6 },
});
