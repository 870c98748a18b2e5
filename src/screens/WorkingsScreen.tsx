/** Workings and Solve: any question's answer with its steps, one at a time. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { Body, PushedPage, SideBySide } from '@/components/common/Page';
import { Print } from '@/components/common/Print';
import { ReportCard } from '@/components/workings/ReportCard';
import { StepBar } from '@/components/workings/StepBar';
import { stepScript } from '@/components/workings/StepCard';
import { StepList } from '@/components/workings/StepList';
import { AskedSum, CheckCard, SumCard } from '@/components/workings/SumCard';
import { useStage } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { type Script, useVoice } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { answerSentence, explainTo, reportSentences } from '@/services/questions';
import { fixedPlaces, useSumlight } from '@/store';
import type { Question, SumQuestion } from '@/types/question';
import type { Routes } from '@/types/routes';
import type { Explained } from '@/types/working';

interface WalkProps {
  readonly question: Question;
  readonly answer: Explained;
  /** The answer and buttons stand beside the steps, not above and below them. */
  readonly split: boolean;
  readonly onDone: () => void;
}

function Walkthrough({ question, answer, split, onDone }: WalkProps): ReactElement {
  const { t } = useWording();
  const voice = useVoice();
  const places = useSumlight(fixedPlaces);
  const [afterEquals] = useSetting('afterEquals');
  const [current, setCurrent] = useState(0);
  const { steps, report } = answer;
  // Every question but a sum comes with a report.
  const sum = question as SumQuestion;
  const answerLast = afterEquals === 'stepsFirst' && !report && steps.length > 0;
  const end = answerLast ? steps.length : steps.length - 1;

  const answerScript: Script = ({ say }) =>
    report ? say(...reportSentences(report)) : say(answerSentence(sum, answer, places));
  const scriptAt = (at: number): Script =>
    steps[at] ? stepScript(steps[at], answer) : answerScript;

  function moveTo(at: number): void {
    setCurrent(at);
    voice.tell(scriptAt(at));
  }

  const answerCard = useMemo(
    () =>
      report ? (
        <ReportCard answer={answer} report={report} />
      ) : (
        <SumCard question={sum} answer={answer} />
      ),
    [answer, report, sum]
  );
  const footer = (
    <View style={arrange.stack}>
      {steps.length === 0 && <Print tone="quiet">{t('workings.noSteps')}</Print>}
      {answerLast && answerCard}
      <CheckCard answer={answer} />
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
    <StepBar
      script={scriptAt(current)}
      onPrevious={current > 0 ? () => moveTo(current - 1) : undefined}
      onNext={current < end ? () => moveTo(current + 1) : undefined}
      onDone={onDone}
    />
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

export function WorkingsScreen({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'Workings' | 'Solve'>): ReactElement {
  const { t } = useWording();
  const { question } = route.params;
  const split = useStage().shape !== 'tall';
  const places = useSumlight(fixedPlaces);
  const outcome = useMemo(() => explainTo(places, question), [places, question]);
  return (
    <PushedPage
      broad={split}
      title={t(route.name === 'Solve' ? 'workings.solve' : 'workings.title')}
    >
      {outcome.ok ? (
        <Walkthrough
          question={question}
          answer={outcome}
          split={split}
          onDone={navigation.goBack}
        />
      ) : (
        <Body>
          <Advice message={outcome.refusal} />
        </Body>
      )}
    </PushedPage>
  );
}
