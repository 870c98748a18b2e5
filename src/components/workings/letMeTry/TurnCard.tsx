/** The step that the learner has reached. Later steps would give its result away, so it is alone. */
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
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
import type { LetMeTry } from '@/hooks/useLetMeTry';
import { useTranslator } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { isFinished, openTurn } from '@/services/methods/letMeTry';
import { SPACE } from '@/theme';

import { FittedMove } from '../FittedMove';
import { MethodChips } from '../MethodChips';
import { StepBadge, StepChange } from '../StepChange';
import { StepQuestion } from './StepQuestion';

export function TurnCard({ trying }: { readonly trying: LetMeTry }): ReactElement {
  const { t } = useTranslator();
  const { attempt, shown, speechText } = trying;
  const { answer, step, methods, method, at, stage, typed, hint } = attempt;
  const turn = openTurn(attempt);
  const going = !isFinished(attempt);
  const isWorkedStep = !method && !turn;
  const offersHelp = going && !isWorkedStep && answer.steps.length > 1 && !step.line;
  return (
    <Card testID="step-card" outlined aria-current="step">
      <View style={flexStyles.gaplessRow}>
        <View style={[flexStyles.wrap, flexStyles.fill]}>
          {!isWorkedStep && <StepBadge step={step} />}
          <AppText bold style={flexStyles.inWrap}>
            {t(`letMeTry.stage.${stage}`)}
          </AppText>
        </View>
        <ReadButton label={t('workings.read')} speechText={speechText} style={styles.read} />
      </View>
      {method && (
        <FittedMove inUse trying method={method} at={at} typed={turn && typed} hint={hint} />
      )}
      {!method && turn && <StepQuestion attempt={attempt} turn={turn} />}
      {isWorkedStep && <StepChange step={step} answer={answer} form={shown?.form} />}
      {isWorkedStep && hint && <InlineMessage message={hint} />}
      {going && method && <MethodChips methods={methods} method={method} choose={trying.choose} />}
      {offersHelp && offersMethod(step) && (
        <Collapsible
          label={t('workings.showMeHow')}
          icon={Lightbulb}
          open={method !== undefined}
          onToggle={trying.toggleMoves}
        />
      )}
      {going && (
        <Button
          kind="bare"
          icon={Eye}
          label={t('letMeTry.showAnswer')}
          onPress={trying.showAnswer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ read: { marginVertical: -10, marginRight: -SPACE.snug } });
