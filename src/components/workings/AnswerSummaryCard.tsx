/** The answer to a time, percent, tax or everyday question: a sentence first, then pictures. */
import { StackActions, useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountList } from '@/components/answer/AmountList';
import { DURATION_FORMS, type DurationForm, FormChips } from '@/components/answer/FormChips';
import { MeaningButton } from '@/components/answer/MeaningButton';
import {
  AccessibleGroup,
  AppText,
  BelowFold,
  Button,
  Card,
  flexStyles,
  InWords,
  LabelledPressable,
  ReadButton,
} from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useRowsInSight } from '@/hooks/useRowsInSight';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { inDecimalHours, shownInSum, summarySentences } from '@/services/questions';
import { insertAnswer } from '@/services/typing';
import { useStoreApi } from '@/store';
import { MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';
import { isMoney } from '@/types/money';
import type { AnswerSummary, Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import { isMeasure } from '@/types/units';

const NOTE_HEIGHT = 22;
const LINES_ABOVE_NOTES = 5;

interface HeadlinesProps extends Pick<AnswerSummary, 'headlines'> {
  /** The exact number that they give, if any. */
  readonly number?: string;
}

function Headlines({ headlines, number }: HeadlinesProps): ReactElement {
  const { toSpeechText } = useTranslator();
  const navigation = useNavigation();
  const size = headlines.length > 1 ? 'title' : 'headline';
  const isNumber = number !== undefined;
  const lines = headlines.map((line, at) => (
    <Sentence key={at} value={line} size={size} bold colour="accent" silent={isNumber} />
  ));
  if (!isNumber) return <View style={styles.headlines}>{lines}</View>;
  return (
    <LabelledPressable
      label={toSpeechText(...headlines, phrase('meaning.open'))}
      onPress={() => navigation.navigate('Meaning', { number })}
      style={styles.headlines}
    >
      {lines}
    </LabelledPressable>
  );
}

function Receipt({ rows }: { readonly rows: NonNullable<AnswerSummary['receipt']> }): ReactElement {
  const { toFigures, toSpeechText } = useTranslator();
  const { palette } = useAppTheme();
  return (
    <View>
      {rows.map(({ label, amount }, at) => (
        <AccessibleGroup
          key={label.key}
          label={toSpeechText(label, amount)}
          style={[
            flexStyles.wrap,
            styles.row,
            at === rows.length - 1 && [styles.total, { borderColor: palette.ink }],
          ]}
        >
          <AppText style={flexStyles.shrink}>{toFigures(label)}</AppText>
          <AppText bold style={styles.amount}>
            {toFigures(amount)}
          </AppText>
        </AccessibleGroup>
      ))}
    </View>
  );
}

interface Props {
  readonly answer: Explained;
  readonly summary: AnswerSummary;
}

export function AnswerSummaryCard({ answer, summary: usual }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { updateCalculator, openTab } = useStoreApi().getState();
  const speech = useSpeech();
  const [form, setForm] = useState<DurationForm>('hoursAndMinutes');
  const decimal = inDecimalHours(usual);
  const inForm = (wanted: DurationForm): AnswerSummary =>
    (wanted === 'decimalHours' && decimal) || usual;
  const summary = inForm(form);
  const { value, notes = [], pictures } = summary;
  const notesInSight = useRowsInSight(NOTE_HEIGHT) - LINES_ABOVE_NOTES;
  // 2 h 15 min is not one number until it is shown as 2.25 hours.
  const number = decimal && summary === usual ? undefined : value?.number;
  const found = summary.headlineNumber ?? summary.found;
  const isOneNumber = typeof found !== 'object' || isMoney(found) || isMeasure(found);

  function chooseForm(chosen: DurationForm): void {
    setForm(chosen);
    speech.announceAndSpeak(inForm(chosen).headlines);
  }

  function sendToCalculator(result: string): void {
    updateCalculator((calculator) => insertAnswer(calculator, { ...answer, result }));
    openTab('calculator');
    navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <Card testID="answer-card">
      <View>
        <Sentence value={summary.leadIn ?? summary.asked} />
        <View style={styles.top}>
          <Headlines headlines={summary.headlines} number={isOneNumber ? number : undefined} />
          <ReadButton label={t('form.readAnswer')} speechText={summarySentences(summary)} />
        </View>
        {(isOneNumber || value?.kind === 'duration') && <InWords value={found} />}
        <BelowFold inSight={notesInSight}>
          {notes.map((note, at) => (
            <Sentence key={at} value={note} />
          ))}
        </BelowFold>
      </View>
      {decimal && <FormChips forms={DURATION_FORMS} chosen={form} onChoose={chooseForm} />}
      {summary.amounts && <AmountList amounts={summary.amounts} />}
      {summary.receipt && <Receipt rows={summary.receipt} />}
      <BelowFold inSight={notes.length > notesInSight ? 0 : pictures.length}>
        {pictures.map((picture) => (
          <Illustration key={picture.kind} picture={picture} />
        ))}
      </BelowFold>
      {summary.footnotes?.map((note) => (
        <Sentence key={note.key} value={note} size="small" colour="quiet" />
      ))}
      {number && (
        <View style={[flexStyles.wrap, styles.actions]}>
          <MeaningButton kind="bare" number={number} />
          <Button
            kind="bare"
            icon={Calculator}
            label={t('form.toCalculator', { number: shownInSum(number, answer) })}
            onPress={() => sendToCalculator(number)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.snug },
  headlines: { flex: 1, minHeight: MIN_TAP_SIZE, justifyContent: 'center' },
  actions: { rowGap: 0, columnGap: SPACE.loose, marginVertical: -SPACE.hair },
  row: { paddingVertical: SPACE.hair, rowGap: 0 },
  total: { borderTopWidth: 2 },
  amount: { ...flexStyles.inWrap, textAlign: 'right' },
});
