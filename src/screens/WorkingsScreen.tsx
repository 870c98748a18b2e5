/** Workings and Solve: any question's answer with its steps, one at a time. */
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Body,
  Card,
  flexStyles,
  InlineMessage,
  PushedPage,
  SideBySide,
} from '@/components/common';
import { AnswerSummaryCard } from '@/components/workings/AnswerSummaryCard';
import { StepBar } from '@/components/workings/StepBar';
import { stepSpeechText } from '@/components/workings/StepCard';
import { StepList } from '@/components/workings/StepList';
import { AskedSum, CheckCard, SumCard } from '@/components/workings/SumCard';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { type SpeechText, useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import {
  answerSentence,
  explainRounded,
  type Question,
  summarySentences,
} from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';

interface WalkProps {
  readonly question: Question;
  readonly answer: Explained;
  /** The answer and buttons stand beside the steps, not above and below them. */
  readonly split: boolean;
}

function Walkthrough({ question, answer, split }: WalkProps): ReactElement {
  const { t } = useTranslator();
  const speech = useSpeech();
  const places = useStoreSelector(fixedPlaces);
  const [afterEquals] = useSetting('afterEquals');
  const [current, setCurrent] = useState(0);
  const { steps, summary } = answer;
  const sum = question.mode === 'sum' ? question : undefined;
  const answerLast = afterEquals === 'stepsFirst' && steps.length > 0 && sum;
  const end = answerLast ? steps.length : steps.length - 1;

  function speechTextAt(at: number): SpeechText {
    if (steps[at]) return stepSpeechText(steps[at], answer);
    if (sum) return [answerSentence(sum, answer, places)];
    return summary ? summarySentences(summary) : [];
  }

  function moveTo(at: number): void {
    setCurrent(at);
    speech.announceAndSpeak(speechTextAt(at));
  }

  const answerCard = useMemo(
    () =>
      summary ? (
        <AnswerSummaryCard answer={answer} summary={summary} />
      ) : (
        sum && <SumCard question={sum} answer={answer} />
      ),
    [answer, summary, sum]
  );
  const footer = (
    <View style={flexStyles.stack}>
      {steps.length === 0 && <AppText colour="quiet">{t('workings.noSteps')}</AppText>}
      {answerLast && answerCard}
      <CheckCard {...answer} />
    </View>
  );
  const opening = answerLast ? (
    <Card>
      <AskedSum question={sum} />
    </Card>
  ) : (
    answerCard
  );
  const list = (
    <StepList
      answer={answer}
      steps={answerLast ? steps.slice(0, current + 1) : steps}
      current={current}
      header={split ? undefined : opening}
      footer={answerLast && current < end ? null : footer}
    />
  );
  const bar = (
    <StepBar speechText={speechTextAt(current)} current={current} last={end} onMove={moveTo} />
  );
  if (!split)
    return (
      <>
        {list}
        {bar}
      </>
    );
  return (
    <SideBySide right={list}>
      <Body>{opening}</Body>
      {bar}
    </SideBySide>
  );
}

export function WorkingsScreen({ route }: ScreenProps<'Workings' | 'Solve'>): ReactElement {
  const { t } = useTranslator();
  const { question } = route.params;
  const split = useWindowLayout().shape !== 'tall';
  const places = useStoreSelector(fixedPlaces);
  const outcome = useMemo(() => explainRounded(places, question), [places, question]);
  const title = t(route.name === 'Solve' ? 'workings.solve' : 'workings.title');
  return (
    <PushedPage broad={split} title={title}>
      {outcome.ok ? (
        <Walkthrough question={question} answer={outcome} split={split} />
      ) : (
        <Body>
          <InlineMessage message={outcome.refusal} />
        </Body>
      )}
    </PushedPage>
  );
}
