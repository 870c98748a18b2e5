/** On a wide screen, the steps of the calculator's answer stand beside the keys. */
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Empty } from '@/components/common/Empty';
import { Column } from '@/components/common/Page';
import { useWording } from '@/i18n';
import { useSumlight } from '@/store';
import { TARGET } from '@/theme';

import { StepList } from './StepList';
import { CheckCard } from './SumCard';

export function StepsBeside(): ReactElement {
  const { t } = useWording();
  const answer = useSumlight(({ pad }) => pad.answer);
  return (
    <View style={[arrange.fill, { paddingTop: TARGET }]}>
      <Column>
        {answer?.steps.length ? (
          <StepList answer={answer} footer={<CheckCard answer={answer} />} />
        ) : (
          <Empty icon={ListOrdered} text={t(answer ? 'workings.noSteps' : 'workings.willShow')} />
        )}
      </Column>
    </View>
  );
}
