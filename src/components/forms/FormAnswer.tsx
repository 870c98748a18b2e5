/** A form's answer, which comes into view, and its steps. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScrollIntoView } from '@/components/common';
import { AnswerSummaryCard } from '@/components/workings/AnswerSummaryCard';
import { StandaloneStepCard } from '@/components/workings/StepCard';
import type { Explained } from '@/types/outcome';

export function FormAnswer({ answer }: { readonly answer: Explained }): ReactElement {
  const answerRef = useScrollIntoView(answer);
  return (
    <>
      {answer.summary && (
        <View ref={answerRef}>
          <AnswerSummaryCard answer={answer} summary={answer.summary} />
        </View>
      )}
      {answer.steps.map((step) => (
        <StandaloneStepCard key={step.index} step={step} answer={answer} />
      ))}
    </>
  );
}
