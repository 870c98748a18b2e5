/** On a wide screen, the steps of the calculator's answer stand beside the keys. */
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, EmptyState, flexStyles } from '@/components/common';
import { useCalculatorAnswer } from '@/hooks/useShownAnswer';
import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE } from '@/theme';

import { StepList } from './StepList';
import { CheckCard } from './SumCard';

export function StepsBeside(): ReactElement {
  const { t } = useTranslator();
  const { answer, question, form } = useCalculatorAnswer() ?? {};
  return (
    <View style={[flexStyles.fill, { paddingTop: MIN_TAP_SIZE }]}>
      <Column>
        {answer?.steps.length ? (
          <StepList
            answer={answer}
            question={question}
            form={form}
            footer={<CheckCard {...answer} />}
          />
        ) : (
          <EmptyState
            icon={ListOrdered}
            text={t(answer ? 'workings.noSteps' : 'workings.willShow')}
          />
        )}
      </Column>
    </View>
  );
}
