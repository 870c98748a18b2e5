/** Any question's answer with its steps, one at a time. */
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText, Body, Card, flexStyles, InlineMessage, SideBySide } from '@/components/common';
import { useSetting } from '@/hooks/useSetting';
import { useShownAnswer } from '@/hooks/useShownAnswer';
import { type SpeechText, useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import {
  answerSentence,
  explainRounded,
  type Question,
  summarySentences,
} from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';

import { AnswerSummaryCard } from './AnswerSummaryCard';
import { StepBar } from './StepBar';
import { stepSpeechText } from './StepCard';
import { StepList } from './StepList';
import { AskedSum, CheckCard, SumCard } from './SumCard';

interface Props {
  readonly question: Question;
  /** The answer and buttons stand beside the steps, not above and below them. */
  readonly split?: boolean;
  readonly onDone: () => void;
}

interface WalkProps extends Props {
  readonly answer: Explained;
}

function Walkthrough({ question, answer, split, onDone }: WalkProps): ReactElement {
  const { t } = useTranslator();
  const speech = useSpeech();
  const places = useStoreSelector(fixedPlaces);
  const shown = useShownAnswer(question, answer);
  const [afterEquals] = useSetting('afterEquals');
  const [current, setCurrent] = useState(0);
  const { steps, summary } = answer;
  const sum = shown?.question;
  const answerLast = afterEquals === 'stepsFirst' && steps.length > 0 && sum;
  const end = answerLast ? steps.length : steps.length - 1;

  function speechTextAt(at: number): SpeechText {
    if (steps[at]) return stepSpeechText(steps[at], answer, places, shown?.form);
    if (shown) return [answerSentence(shown.question, answer, shown)];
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
        shown && <SumCard shown={shown} />
      ),
    [answer, summary, shown]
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
      form={shown?.form}
      current={current}
      header={split ? undefined : opening}
      footer={answerLast && current < end ? null : footer}
    />
  );
  const bar = (
    <StepBar
      speechText={speechTextAt(current)}
      current={current}
      last={end}
      onMove={moveTo}
      onDone={onDone}
    />
  );
  return (
    <SideBySide
      only={split ? undefined : 'right'}
      right={
        <>
          {list}
          {!split && bar}
        </>
      }
    >
      {split && <Body>{opening}</Body>}
      {split && bar}
    </SideBySide>
  );
}

export function Workings({ question, ...rest }: Props): ReactElement {
  const places = useStoreSelector(fixedPlaces);
  const outcome = useMemo(() => explainRounded(places, question), [places, question]);
  if (outcome.ok) return <Walkthrough question={question} answer={outcome} {...rest} />;
  return (
    <Body>
      <InlineMessage message={outcome.refusal} />
    </Body>
  );
}
