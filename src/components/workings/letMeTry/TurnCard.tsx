/** The step that the learner has reached. Later steps would give its result away, so it is alone. */
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Collapsible,
  flexStyles,
  InlineMessage,
  ReadButton,
} from '@/components/common';
import { Balance } from '@/components/pictures/Balance';
import type { LetMeTry } from '@/hooks/useLetMeTry';
import { useTranslator } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { isFinished, openTurn, stepTurn } from '@/services/methods/letMeTry';
import { SPACE, useAppTheme } from '@/theme';

import { FittedMove } from '../FittedMove';
import { MethodChips } from '../MethodChips';
import { useFitsAboveMove } from '../room';
import { StepBadge, StepChange } from '../StepChange';
import { StepQuestion } from './StepQuestion';

interface Props {
  readonly trying: LetMeTry;
}

function TurnHeading({ trying, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslator();
  // The same for every stage's words, so that the row wraps for all of them or for none.
  const flexBasis = useAppTheme().scaleFont('body') * 5;
  return (
    <View style={[flexStyles.gaplessRow, !useFitsAboveMove('askedCard') && styles.low]}>
      <View testID="turn-heading" style={[flexStyles.wrap, flexStyles.fill, styles.words]}>
        {children}
        <AppText bold style={[flexStyles.inWrap, { flexBasis }]}>
          {t(`letMeTry.stage.${trying.attempt.stage}`)}
        </AppText>
      </View>
      <ReadButton label={t('workings.read')} speechText={trying.speechText} style={styles.read} />
    </View>
  );
}

export function TurnCard({ trying }: Props): ReactElement {
  const { t } = useTranslator();
  const { attempt, shown } = trying;
  const { answer, step, methods, method, at, typed, hint } = attempt;
  const turn = openTurn(attempt);
  const going = !isFinished(attempt);
  const isWorkedStep = !method && !turn;
  const offersHelp = going && answer.steps.length > 1 && stepTurn(step, answer) !== undefined;
  const showAnswer = going && (
    <Button kind="bare" icon={Eye} label={t('letMeTry.showAnswer')} onPress={trying.showAnswer} />
  );
  return (
    <Card testID="step-card" outlined aria-current="step">
      <TurnHeading trying={trying}>
        {!isWorkedStep && answer.steps.length > 1 && <StepBadge step={step} />}
      </TurnHeading>
      {method && (
        <FittedMove
          inUse={going}
          trying
          method={method}
          at={at}
          typed={turn && typed}
          hint={hint}
          button={showAnswer}
        />
      )}
      {!method && turn && <StepQuestion attempt={attempt} turn={turn} />}
      {isWorkedStep && <StepChange step={step} answer={answer} form={shown?.form} />}
      {isWorkedStep && <Balance step={step} />}
      {isWorkedStep && hint && <InlineMessage message={hint} />}
      {offersHelp && offersMethod(step) && (
        <Collapsible
          label={t('workings.showMeHow')}
          icon={Lightbulb}
          open={method !== undefined}
          onToggle={trying.toggleMoves}
        />
      )}
      {!method && showAnswer}
      {going && method && <MethodChips methods={methods} method={method} choose={trying.choose} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  low: { minHeight: 36, marginTop: -SPACE.tight, marginBottom: -SPACE.snug },
  words: { rowGap: 0 },
  read: { marginVertical: -10, marginRight: -SPACE.snug },
});
