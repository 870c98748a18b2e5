/** A scrolling page with a form on top, and its answer and steps below. */
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { Body } from '@/components/common/Page';
import { ReportCard } from '@/components/workings/ReportCard';
import { StepCard } from '@/components/workings/StepCard';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import { useStage } from '@/hooks/useRoom';
import { useStillness } from '@/hooks/useStillness';
import { SPACE } from '@/theme';

const ANSWER_ROOM = 440;

interface Props {
  readonly form: QuestionForm;
  readonly children: ReactNode;
}

export function FormBody({ form: { answer }, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  // As much of the form stays in view as still leaves room for the answer.
  const above = Math.max(SPACE.tight, useStage().height - ANSWER_ROOM);
  const animated = !useStillness();
  return (
    <Body ref={scroller}>
      {children}
      {answer?.report && (
        <>
          <View
            onLayout={({ nativeEvent }) =>
              scroller.current?.scrollTo({ y: nativeEvent.layout.y - above, animated })
            }
          >
            <ReportCard answer={answer} report={answer.report} />
          </View>
          {answer.steps.map((step) => (
            <StepCard key={step.index} step={step} answer={answer} readable />
          ))}
        </>
      )}
    </Body>
  );
}
