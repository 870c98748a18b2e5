/** The top of a step's card: its number, its rule, and what it changes. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, AppText, flexStyles, ReadButton } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useTranslator } from '@/i18n';
import {
  ruleOf,
  showsFractions,
  stepInForm,
  stepNumber,
  stepSpeechText,
} from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import { RADII, SPACE, useAppTheme } from '@/theme';
import type { AnswerForm, Explained, Step } from '@/types/outcome';

import { BeforeAfter } from './BeforeAfter';

export function StepBadge({ step }: { readonly step: Step }): ReactElement {
  return (
    <View style={[styles.badge, useAppTheme().boxColours('accent')]}>
      <AppText size="small" bold colour="onAccent">
        {useTranslator().toFigures(stepNumber(step))}
      </AppText>
    </View>
  );
}

interface Props {
  readonly step: Step;
  readonly answer: Explained;
  /** The form that the answer is shown in. */
  readonly form?: AnswerForm;
  /** Gives it a read button, in the card's corner. */
  readonly readable?: boolean;
}

export const StepChange = memo(function StepChange({
  step,
  answer,
  form = 'decimal',
  readable,
}: Props): ReactElement {
  const { scaleFont } = useAppTheme();
  const { t, toSpeechText } = useTranslator();
  const inFractions = showsFractions(answer, form);
  const places = useStoreSelector(fixedPlaces);
  const shown = stepInForm(step, answer, form, places);
  const speechText = stepSpeechText(step, answer, places, form);
  return (
    <>
      <AccessibleGroup label={toSpeechText(...speechText)} style={flexStyles.stack}>
        <View style={[flexStyles.wrap, readable && styles.besideButton]}>
          <StepBadge step={step} />
          <View style={[flexStyles.inWrap, { flexBasis: scaleFont('body') * 9 }]}>
            <Sentence value={ruleOf(step, inFractions)} bold silent />
          </View>
        </View>
        {shown.line ? (
          <Sentence value={shown.line} size="lead" marksResult silent />
        ) : (
          <BeforeAfter step={shown} inFractions={inFractions} oneRow={answer.steps.length === 1} />
        )}
      </AccessibleGroup>
      {readable && (
        <ReadButton
          label={t('workings.readStep', { number: step.index + 1 })}
          speechText={speechText}
          style={styles.read}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  besideButton: { paddingRight: SPACE.wide + SPACE.hair },
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.hair, borderRadius: RADII.pill },
  read: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
