/** One numbered step of any question: its rule, its change and its "Show me how". */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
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
import { Illustration } from '@/components/pictures/Illustration';
import { useTranslator } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { changeIn, closingDecimal, ruleOf } from '@/services/questions';
import { stepPictures } from '@/services/sums';
import { RADII, SPACE, useAppTheme } from '@/theme';
import type { Explained, Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { BeforeAfter } from './BeforeAfter';
import { ShowMeHow } from './ShowMeHow';

const numbered = ({ index }: Step): Phrase => phrase('workings.step', { number: index + 1 });

export function stepSpeechText(step: Step, { inFractions = false }: Explained): PhraseValue[] {
  return [numbered(step), ruleOf(step, inFractions), ...changeIn(step, inFractions)];
}

interface Props {
  readonly step: Step;
  readonly answer: Explained;
  readonly current?: boolean;
  /** Gives the card its own read button, for screens that have no bar of buttons. */
  readonly readable?: boolean;
}

export const StepCard = memo(function StepCard({
  step,
  answer,
  current,
  readable,
}: Props): ReactElement {
  const { palette, scaleFont } = useAppTheme();
  const { t, toFigures, toSpeechText } = useTranslator();
  const { inFractions = false } = answer;
  const decimal = closingDecimal(step, answer);
  const speechText = stepSpeechText(step, answer);
  const pictures = stepPictures(step).map((picture, at) => (
    <Illustration key={at} picture={picture} />
  ));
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
        {step.line ? (
          <Sentence value={step.line} size="lead" marksResult silent />
        ) : (
          <BeforeAfter step={step} inFractions={inFractions} />
        )}
        {decimal && <Sentence value={decimal} colour="quiet" silent />}
      </AccessibleGroup>
      {readable && (
        <ReadButton
          label={t('workings.readStep', { number: step.index + 1 })}
          speechText={speechText}
          style={styles.read}
        />
      )}
      {offersMethod(step) ? (
        <Collapsible
          label={t('workings.showMeHow')}
          icon={Lightbulb}
          startsOpen={answer.steps.length === 1}
          whileCollapsed={pictures}
        >
          <ShowMeHow step={step} />
        </Collapsible>
      ) : (
        pictures
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  besideButton: { paddingRight: SPACE.wide + SPACE.hair },
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.hair, borderRadius: RADII.pill },
  read: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
