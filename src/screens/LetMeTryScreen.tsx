/** "Let me try" has a page of its own, which covers whatever was showing the answer. */
import type { ReactElement } from 'react';

import { PushedPage } from '@/components/common';
import { AskedCard, UnansweredSum } from '@/components/workings/letMeTry/AskedCard';
import { TurnCard } from '@/components/workings/letMeTry/TurnCard';
import { WithTurnKeypad } from '@/components/workings/letMeTry/WithTurnKeypad';
import { useFitsAboveMove } from '@/components/workings/room';
import { useWindowLayout } from '@/hooks/useLayout';
import { useLetMeTry } from '@/hooks/useLetMeTry';
import { useTranslator } from '@/i18n';
import { screenFor, type ScreenProps } from '@/routes';
import { isFinished } from '@/services/methods/letMeTry';

const LONGEST_TITLE = 20;

export function LetMeTryScreen({ route, navigation }: ScreenProps<'LetMeTry'>): ReactElement {
  const { t } = useTranslator();
  const { answer, question, fromStep } = route.params;
  const trying = useLetMeTry(route.params);
  const beside = useWindowLayout().shape === 'side';
  const answered = isFinished(trying.attempt);
  const cardFits = useFitsAboveMove('askedCard');
  const isShort = answer.steps.length === 1 && answer.steps[0].before.length <= LONGEST_TITLE;
  // On a short phone the move would push a card above it out of sight.
  const headedBySum = !cardFits && !answered && trying.shown !== null && isShort;
  const title = t(answer.kind === 'unknown' ? 'workings.solve' : 'workings.title');

  function openSteps(): void {
    if (question && fromStep === undefined)
      navigation.replace(screenFor(answer.kind), { question });
    else navigation.goBack();
  }

  return (
    <PushedPage
      broad={beside}
      title={headedBySum && trying.shown ? <UnansweredSum shown={trying.shown} /> : title}
    >
      <WithTurnKeypad
        trying={trying}
        beside={beside}
        onSteps={openSteps}
        onDone={navigation.goBack}
      >
        {!headedBySum && <AskedCard answer={answer} shown={trying.shown} answered={answered} />}
        <TurnCard trying={trying} />
      </WithTurnKeypad>
    </PushedPage>
  );
}
