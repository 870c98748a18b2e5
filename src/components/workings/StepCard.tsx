/** One numbered step of any question: its rule, its change and its "Show me how". */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AccessibleGroup,
  AppText,
  Card,
  Collapsible,
  flexStyles,
  ReadButton,
} from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { Balance } from '@/components/pictures/Balance';
import { Illustration } from '@/components/pictures/Illustration';
import { useTranslator } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { changeIn, ruleOf, stepInForm } from '@/services/questions';
import { stepPictures } from '@/services/sums';
import { fixedPlaces, useStoreSelector } from '@/store';
import { RADII, SPACE, useAppTheme } from '@/theme';
import type { AnswerForm, Explained, Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { BeforeAfter } from './BeforeAfter';
import { ShowMeHow } from './ShowMeHow';

const numbered = ({ index }: Step): Phrase => phrase('workings.step', { number: index + 1 });

const showsFractions = ({ inFractions = false }: Explained, form: AnswerForm): boolean =>
  inFractions || form === 'fraction';

export function stepSpeechText(
  step: Step,
  answer: Explained,
  places: number | null,
  form: AnswerForm = 'decimal'
): PhraseValue[] {
  const inFractions = showsFractions(answer, form);
  const change = changeIn(stepInForm(step, answer, form, places), inFractions);
  return [numbered(step), ruleOf(step, inFractions), ...change];
}

interface Props {
  readonly step: Step;
  readonly answer: Explained;
  /** The form that the answer is shown in. */
  readonly form?: AnswerForm;
  readonly current?: boolean;
  /** Gives the card its own read button, for screens that have no bar of buttons. */
  readonly readable?: boolean;
}

export const StepCard = memo(function StepCard({
  step,
  answer,
  form = 'decimal',
  current,
  readable,
}: Props): ReactElement {
  const { palette, scaleFont } = useAppTheme();
  const { t, toFigures, toSpeechText } = useTranslator();
  const inFractions = showsFractions(answer, form);
  const places = useStoreSelector(fixedPlaces);
  const shown = useMemo(() => stepInForm(step, answer, form, places), [step, answer, form, places]);
  const alone = answer.steps.length === 1;
  const speechText = stepSpeechText(step, answer, places, form);
  const pictures = step.balance ? (
    <Balance step={step} />
  ) : (
    stepPictures(step).map((picture, at) => <Illustration key={at} picture={picture} />)
  );
  const method = alone ? (
    <ShowMeHow key={form} step={shown} />
  ) : (
    <Collapsible label={t('workings.showMeHow')} icon={Lightbulb} whileCollapsed={pictures}>
      <ShowMeHow key={form} step={shown} />
    </Collapsible>
  );
  return (
    <Card testID="step-card" outlined={current} aria-current={current ? 'step' : undefined}>
      <AccessibleGroup label={toSpeechText(...speechText)} style={flexStyles.stack}>
        <View style={[flexStyles.wrap, readable && styles.besideButton]}>
          <View style={[styles.badge, { backgroundColor: palette.accent }]}>
            <AppText size="small" bold colour="onAccent">
              {toFigures(numbered(step))}
            </AppText>
          </View>
          <View style={[flexStyles.inWrap, { flexBasis: scaleFont('body') * 9 }]}>
            <Sentence value={ruleOf(step, inFractions)} bold silent />
          </View>
        </View>
        {shown.line ? (
          <Sentence value={shown.line} size="lead" marksResult silent />
        ) : (
          <BeforeAfter step={shown} inFractions={inFractions} oneRow={alone} />
        )}
      </AccessibleGroup>
      {readable && (
        <ReadButton
          label={t('workings.readStep', { number: step.index + 1 })}
          speechText={speechText}
          style={styles.read}
        />
      )}
      {offersMethod(step) ? method : pictures}
    </Card>
  );
});

const styles = StyleSheet.create({
  besideButton: { paddingRight: SPACE.wide + SPACE.hair },
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.hair, borderRadius: RADII.pill },
  read: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
