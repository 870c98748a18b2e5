/** A step's open method: one move, the other methods, and a turn for the learner. */
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BelowFold, Button, flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { OpenMethodContext } from '@/hooks/useOpenMethod';
import { useSpeech } from '@/hooks/useSpeech';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { type Method, roughEstimateFor } from '@/services/methods';
import { hasTurns, stepTurn } from '@/services/methods/letMeTry';
import { SPACE, useAppTheme } from '@/theme';
import type { Explained, Step } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import { AllMoves } from './AllMoves';
import { FittedMove } from './FittedMove';
import { MethodChips } from './MethodChips';
import { useFitsAboveMove } from './room';
import { StepBar } from './StepBar';

export interface StepOfAnswer {
  readonly step: Step;
  readonly answer: Explained;
  /** Given if the answer is a sum's. */
  readonly question?: SumQuestion;
}

interface MethodProps extends StepOfAnswer {
  readonly method: Method;
}

const TryButton = memo(function TryButton({ step, answer, question }: StepOfAnswer): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Button
      kind="bare"
      icon={Pencil}
      label={t('letMeTry.title')}
      onPress={() => navigation.navigate('LetMeTry', { answer, question, fromStep: step.index })}
    />
  );
});

const MethodNotes = memo(function MethodNotes({ method, step }: MethodProps): ReactElement {
  const { palette } = useAppTheme();
  const roughEstimate = roughEstimateFor(step);
  return (
    <>
      {roughEstimate && (
        <View style={flexStyles.row}>
          <Ruler size={20} color={palette.quiet} />
          <View style={flexStyles.fill}>
            <Sentence value={roughEstimate} size="small" colour="quiet" />
          </View>
        </View>
      )}
      <AllMoves method={method} />
    </>
  );
});

interface Props extends StepOfAnswer {
  /** It carries Previous, Read and Next, on a screen that has no footer. */
  readonly ownButtons?: boolean;
}

export function ShowMeHow({ ownButtons, ...about }: Props): ReactElement | null {
  const open = useContext(OpenMethodContext);
  const [firstMethods] = useState(open?.methods);
  const speech = useSpeech();
  const chipsAbove = useFitsAboveMove('methodChips');
  // An only step's method opens by itself, and must not talk over the answer.
  const openedByTap = about.answer.steps.length > 1;
  const introduce = useStableCallback(() => {
    if (open && openedByTap) speech.announceAndSpeak(open.stepping.speechText);
  });
  useEffect(introduce, [introduce]);

  if (!open) return null;
  const { method, at, touched, stepping } = open;
  const canTry = hasTurns(method) || stepTurn(about.step, about.answer) !== undefined;
  // Under a form, a tall answer in words or one that has just changed its form, scrolling to the
  // move would take the answer away.
  const leadsPage = !ownButtons && !about.answer.summary && open.methods === firstMethods;
  const chips = <MethodChips methods={open.methods} method={method} choose={open.choose} />;
  const notes = <MethodNotes method={method} {...about} />;
  return (
    <View testID="method" style={[flexStyles.stack, !chipsAbove && styles.closeUp]}>
      {chipsAbove && chips}
      <FittedMove
        method={method}
        at={at}
        inUse={leadsPage || openedByTap || touched}
        button={canTry && <TryButton {...about} />}
      >
        {ownButtons && <StepBar {...stepping} />}
      </FittedMove>
      {chipsAbove ? (
        notes
      ) : (
        <BelowFold>
          {chips}
          {notes}
        </BelowFold>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ closeUp: { marginTop: -SPACE.hair } });
