/** A form's answer, which comes into view, and its steps. */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BelowFold, Card, Collapsible, useScrollIntoView } from '@/components/common';
import { AnswerSummaryCard } from '@/components/workings/AnswerSummaryCard';
import { cardsInSight } from '@/components/workings/room';
import { StandaloneStepCard } from '@/components/workings/StepCard';
import { useWindowLayout } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';
import type { Explained } from '@/types/outcome';

interface Props {
  readonly answer: Explained;
  /** The steps wait behind "See the steps". */
  readonly foldsSteps?: boolean;
}

export function FormAnswer({ answer, foldsSteps }: Props): ReactElement {
  const { t } = useTranslator();
  const answerRef = useScrollIntoView(answer);
  const [opened, setOpened] = useState(false);
  const stepsRef = useScrollIntoView(opened);
  const { shape, height } = useWindowLayout();
  // Under a form, the page scrolls only as far as the answer.
  const inSight = opened || shape === 'wide' ? cardsInSight(answer.steps, height) : 1;
  return (
    <>
      {answer.summary && (
        <View ref={answerRef}>
          <AnswerSummaryCard answer={answer} summary={answer.summary} />
        </View>
      )}
      <View ref={stepsRef} collapsable={false} style={{ gap: SPACE.snug }}>
        {foldsSteps && answer.steps.length > 0 && (
          <Card>
            <Collapsible
              label={t('form.seeSteps')}
              icon={Lightbulb}
              open={opened}
              onToggle={() => setOpened(!opened)}
            />
          </Card>
        )}
        {(opened || !foldsSteps) && (
          <BelowFold inSight={inSight}>
            {answer.steps.map((step) => (
              <StandaloneStepCard key={step.index} step={step} answer={answer} />
            ))}
          </BelowFold>
        )}
      </View>
    </>
  );
}
