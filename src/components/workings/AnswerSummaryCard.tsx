/** The answer to a time, percent, tax or everyday question: a sentence first, then pictures. */
import { StackActions, useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AccessibleGroup,
  AppText,
  Button,
  Card,
  flexStyles,
  InWords,
  LabelledPressable,
  ReadButton,
} from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useTranslator } from '@/i18n';
import { shownInSum, summarySentences } from '@/services/questions';
import { insertAnswer } from '@/services/typing';
import { useStoreApi } from '@/store';
import { MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';
import type { AnswerSummary, Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';

function Headlines({ headlines, found }: Pick<AnswerSummary, 'headlines' | 'found'>): ReactElement {
  const { toSpeechText } = useTranslator();
  const navigation = useNavigation();
  const size = headlines.length > 1 ? 'title' : 'headline';
  const isNumber = typeof found === 'string';
  const lines = headlines.map((line, at) => (
    <Sentence key={at} value={line} size={size} bold colour="accent" silent={isNumber} />
  ));
  if (!isNumber) return <View style={styles.headlines}>{lines}</View>;
  return (
    <LabelledPressable
      label={toSpeechText(...headlines, phrase('meaning.open'))}
      onPress={() => navigation.navigate('Meaning', { number: found })}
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

export function AnswerSummaryCard({ answer, summary }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { updateCalculator, openTab } = useStoreApi().getState();
  const { value } = summary;
  const found = summary.headlineNumber ?? summary.found;

  function sendToCalculator(result: string): void {
    updateCalculator((calculator) => insertAnswer(calculator, { ...answer, result }));
    openTab('calculator');
    navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <Card testID="answer-card">
      <View>
        <Sentence value={summary.asked} />
        <View style={styles.top}>
          <Headlines headlines={summary.headlines} found={found} />
          <ReadButton label={t('form.readAnswer')} speechText={summarySentences(summary)} />
        </View>
        {(typeof found !== 'object' || 'minutes' in found) && <InWords value={found} />}
        {summary.notes?.map((note) => (
          <Sentence key={note.key} value={note} />
        ))}
      </View>
      {summary.receipt && <Receipt rows={summary.receipt} />}
      {summary.pictures.map((picture) => (
        <Illustration key={picture.kind} picture={picture} />
      ))}
      {value && value.kind !== 'time' && (
        <Button
          icon={Calculator}
          label={t('form.toCalculator', { number: shownInSum(value.number, answer) })}
          onPress={() => sendToCalculator(value.number)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.snug },
  headlines: { flex: 1, minHeight: MIN_TAP_SIZE, justifyContent: 'center' },
  row: { paddingVertical: SPACE.hair, rowGap: 0 },
  total: { borderTopWidth: 2 },
  amount: { marginLeft: 'auto', flexShrink: 1 },
});
