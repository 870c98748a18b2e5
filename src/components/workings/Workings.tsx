/** Any question's answer with its steps, one at a time. */
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import {
  AppText,
  BelowFold,
  Body,
  Card,
  flexStyles,
  InlineMessage,
  SideBySide,
} from '@/components/common';
import { OpenMethodContext } from '@/hooks/useOpenMethod';
import { useShownAnswer } from '@/hooks/useShownAnswer';
import { useWalkthrough } from '@/hooks/useWalkthrough';
import { useTranslator } from '@/i18n';
import { explainRounded, type Question } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';

import { AnswerSummaryCard } from './AnswerSummaryCard';
import { useFitsAboveMove } from './room';
import { StepBar } from './StepBar';
import { StepList } from './StepList';
import { AnswerDetails, CheckCard, SumCard } from './SumCard';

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
  const shown = useShownAnswer(question, answer);
  const { current, open, stepping, toggleMethod } = useWalkthrough(answer, shown);
  const { steps, summary } = answer;
  const fits = useFitsAboveMove(shown && shown.forms.length > 1 ? 'answerForms' : 'answerDetails');
  // On a short phone the answer's details go under an only step, so that answer and move are both seen.
  const brief = !split && !fits && steps.length === 1 && open !== null;

  const answerCard = useMemo(
    () =>
      summary ? (
        <AnswerSummaryCard answer={answer} summary={summary} />
      ) : (
        shown && <SumCard shown={shown} brief={brief} />
      ),
    [answer, summary, shown, brief]
  );
  const footer = useMemo(
    () => (
      <View style={flexStyles.stack}>
        {answer.steps.length === 0 && <AppText colour="quiet">{t('workings.noSteps')}</AppText>}
        {brief && shown && (
          <BelowFold>
            <Card>
              <AnswerDetails shown={shown} />
            </Card>
          </BelowFold>
        )}
        <CheckCard {...answer} />
      </View>
    ),
    [answer, brief, shown, t]
  );
  const list = (
    <OpenMethodContext value={open}>
      <StepList
        answer={answer}
        question={shown?.question}
        form={shown?.form}
        current={current}
        open={open !== null}
        onToggle={toggleMethod}
        header={split ? undefined : answerCard}
        footer={footer}
      />
    </OpenMethodContext>
  );
  const bar = <StepBar {...stepping} onDone={onDone} />;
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
      {split && <Body>{answerCard}</Body>}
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
