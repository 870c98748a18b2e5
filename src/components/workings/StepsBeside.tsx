/** On a wide screen, the steps of the calculator's answer stand beside the keys. */
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, EmptyState, flexStyles } from '@/components/common';
import { useTranslator } from '@/i18n';
import { useStoreSelector } from '@/store';
import { MIN_TAP_SIZE } from '@/theme';

import { StepList } from './StepList';
import { CheckCard } from './SumCard';

export function StepsBeside(): ReactElement {
  const { t } = useTranslator();
  const answer = useStoreSelector(({ calculator }) => calculator.answer);
  return (
    <View style={[flexStyles.fill, { paddingTop: MIN_TAP_SIZE }]}>
      <Column>
        {answer?.steps.length ? (
          <StepList answer={answer} footer={<CheckCard {...answer} />} />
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
