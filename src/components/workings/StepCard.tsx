/** One numbered step of any question: its rule, its change and its "Show me how". */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement, useReducer } from 'react';

import { Card, Collapsible } from '@/components/common';
import { Balance } from '@/components/pictures/Balance';
import { Illustration } from '@/components/pictures/Illustration';
import { OpenMethodContext, useOpenMethod } from '@/hooks/useOpenMethod';
import { useTranslator } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { stepPictures } from '@/services/sums';
import type { AnswerForm } from '@/types/outcome';

import { ShowMeHow, type StepOfAnswer } from './ShowMeHow';
import { StepChange } from './StepChange';

interface StepProps extends StepOfAnswer {
  /** The form that the answer is shown in. */
  readonly form?: AnswerForm;
}

interface Props extends StepProps {
  readonly current?: boolean;
  readonly ownButtons?: boolean;
  /** Its method is the one in `OpenMethodContext`. */
  readonly open: boolean;
  readonly onToggle: (index: number) => void;
}

export const StepCard = memo(function StepCard({
  form,
  current,
  ownButtons,
  open,
  onToggle,
  ...about
}: Props): ReactElement {
  const { t } = useTranslator();
  const { step, answer } = about;
  const pictures = step.balance ? (
    <Balance step={step} />
  ) : (
    stepPictures(step).map((picture, at) => <Illustration key={at} picture={picture} />)
  );
  const moves = <ShowMeHow ownButtons={ownButtons} {...about} />;
  const method =
    answer.steps.length === 1 ? (
      moves
    ) : (
      <Collapsible
        label={t('workings.showMeHow')}
        icon={Lightbulb}
        whileCollapsed={pictures}
        open={open}
        onToggle={() => onToggle(step.index)}
      >
        {moves}
      </Collapsible>
    );
  return (
    <Card testID="step-card" outlined={current} aria-current={current ? 'step' : undefined}>
      <StepChange step={step} answer={answer} form={form} readable={ownButtons} />
      {offersMethod(step) ? method : pictures}
    </Card>
  );
});

/** For a screen with no footer: it reads itself aloud, and steps through its own moves. */
export function StandaloneStepCard(props: StepProps): ReactElement {
  const [open, toggle] = useReducer((was: boolean) => !was, false);
  const { step, answer, form } = props;
  const method = useOpenMethod(open || answer.steps.length === 1 ? step : undefined, answer, form);
  return (
    <OpenMethodContext value={method}>
      <StepCard ownButtons open={open} onToggle={toggle} {...props} />
    </OpenMethodContext>
  );
}
