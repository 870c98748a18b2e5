/** A scrolling page with a form on top, and its answer and steps below. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Body } from '@/components/common/Page';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import { AnswerSummaryCard } from '@/components/workings/AnswerSummaryCard';
import { StepCard } from '@/components/workings/StepCard';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import type { Explained } from '@/types/outcome';

function FormAnswer({ answer }: { readonly answer: Explained }): ReactElement {
  return (
    <>
      <View ref={useScrollIntoView(answer)}>
        {answer.summary && <AnswerSummaryCard answer={answer} summary={answer.summary} />}
      </View>
      {answer.steps.map((step) => (
        <StepCard key={step.index} step={step} answer={answer} readable />
      ))}
    </>
  );
}

interface Props {
  readonly form: QuestionForm;
  readonly children: ReactNode;
}

export function FormBody({ form: { answer }, children }: Props): ReactElement {
  return (
    <Body>
      {children}
      {answer && <FormAnswer answer={answer} />}
    </Body>
  );
}
