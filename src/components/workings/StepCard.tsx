/** One numbered step of any question: its rule, its change and its "Show me how". */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { Fold } from '@/components/common/Fold';
import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Voiced } from '@/components/common/Voiced';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import type { Script } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { offersMethod } from '@/services/methods';
import { changeIn, closingDecimal, ruleOf } from '@/services/questions';
import { stepPictures } from '@/services/sums';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';
import type { Phrase } from '@/types/phrase';
import type { Explained, Step } from '@/types/working';

import { Change } from './Change';
import { ShowMeHow } from './ShowMeHow';

const numbered = ({ index }: Step): Phrase => ({
  key: 'workings.step',
  values: { number: String(index + 1) },
});

export const stepScript =
  (step: Step, { inFractions = false }: Explained): Script =>
  ({ say }) =>
    say(numbered(step), ruleOf(step, inFractions), ...changeIn(step, inFractions));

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
  const { palette, sized } = useLook();
  const wording = useWording();
  const { inFractions = false } = answer;
  const decimal = closingDecimal(step, answer);
  const script = stepScript(step, answer);
  const pictures = stepPictures(step).map((picture, at) => (
    <Illustration key={at} picture={picture} />
  ));
  return (
    <Card testID="step-card" outlined={current} aria-current={current ? 'step' : undefined}>
      <Voiced words={script(wording)} style={styles.body}>
        <View style={[arrange.wrap, readable && styles.besideButton]}>
          <View style={[styles.badge, { backgroundColor: palette.accent }]}>
            <Print size={TYPE.small} strong tone="onAccent">
              {wording.write(numbered(step))}
            </Print>
          </View>
          <View style={[arrange.inWrap, { flexBasis: sized(TYPE.body) * 9 }]}>
            <Sentence value={ruleOf(step, inFractions)} strong silent />
          </View>
        </View>
        {step.line ? (
          <Sentence value={step.line} size={TYPE.lead} marksResult silent />
        ) : (
          <Change step={step} inFractions={inFractions} />
        )}
        {decimal && <Sentence value={decimal} tone="quiet" silent />}
      </Voiced>
      {readable && (
        <ReadButton
          label={wording.t('workings.readStep', numbered(step).values)}
          script={script}
          style={styles.read}
        />
      )}
      {offersMethod(step) ? (
        <Fold
          label={wording.t('workings.showMeHow')}
          icon={Lightbulb}
          startsOpen={answer.steps.length === 1}
          whileShut={pictures}
        >
          <ShowMeHow step={step} />
        </Fold>
      ) : (
        pictures
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACE.tight },
  besideButton: { paddingRight: SPACE.wide + SPACE.hair },
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.hair, borderRadius: ROUND.pill },
  read: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
