/** A whole step as a question: its rule, its marked part, and a box for what that part makes. */
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, flexStyles, TextScaleLimit } from '@/components/common';
import { workingGlyphs } from '@/components/notation/glyphs';
import { WrappedNotation } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { useTranslator } from '@/i18n';
import type { AnyTurn, Attempt } from '@/services/methods/letMeTry';
import { asWorking } from '@/services/numbers';
import { ruleOf } from '@/services/questions';
import { useAppTheme } from '@/theme';

import { MoveWords } from '../MoveWords';
import { useMoveInView, useVisibleHeight } from '../room';

/** What the question and a hint need, at the normal text size. */
const HEIGHT_NEEDED = 300;

interface Props {
  readonly attempt: Attempt;
  readonly turn: AnyTurn;
}

export function StepQuestion({ attempt, turn }: Props): ReactElement {
  const { step, typed, hint } = attempt;
  const { inFractions = false } = attempt.answer;
  const { toSpeechText } = useTranslator();
  const scale = useVisibleHeight() / HEIGHT_NEEDED;
  const points = useAppTheme().scaledUpTo(scale).scaleFont('title');
  const { wholeRef, factRef } = useMoveInView(
    useMemo(() => [step, hint, scale], [step, hint, scale])
  );
  return (
    <View ref={wholeRef} collapsable={false} style={flexStyles.stack}>
      <TextScaleLimit most={scale}>
        {!step.ruleGivesResult && <Sentence value={ruleOf(step, inFractions)} bold centred />}
        <AccessibleGroup label={toSpeechText(asWorking(step.before, inFractions))}>
          <WrappedNotation
            centred
            glyphs={workingGlyphs(step.before, inFractions)}
            points={points}
            mark={{ start: step.highlightStart, end: step.highlightEnd }}
          />
        </AccessibleGroup>
        <MoveWords move={turn} typed={typed} hint={hint} factRef={factRef} />
      </TextScaleLimit>
    </View>
  );
}
