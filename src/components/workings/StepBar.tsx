/** Previous, Read and Next. The first two give up their words when all three would not fit. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, flexStyles } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { Stepping } from '@/hooks/useOpenMethod';
import { useSpeech } from '@/hooks/useSpeech';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';

const SIDE_BUTTONS = [{ iconOnly: false, style: flexStyles.grow }, { iconOnly: true }];

interface ButtonsProps {
  readonly hasPrevious: boolean;
  readonly hasNext: boolean;
  readonly isFooter: boolean;
  readonly onPress: (button: 'previous' | 'read' | 'next') => void;
}

const Buttons = memo(function Buttons({
  hasPrevious,
  hasNext,
  isFooter,
  onPress,
}: ButtonsProps): ReactElement {
  const { t } = useTranslator();
  const { estimateTextWidth, scaleFont } = useAppTheme();
  const [side, { rowProps, childRef }] = useFirstOnOneLine(SIDE_BUTTONS);
  const isDone = isFooter && !hasNext;
  const [next, done] = [t('workings.next'), t('common.done')];
  // As wide for one word as for the other, so that no button moves at the end.
  const widest = Math.max(
    ...[next, done].map((word) => estimateTextWidth(word, scaleFont('body')))
  );
  return (
    <View
      testID={isFooter ? 'step-footer' : undefined}
      style={[flexStyles.oneLine, flexStyles.stack, isFooter && styles.footer]}
      {...rowProps}
    >
      <Button
        repeatable
        icon={ArrowLeft}
        label={t('workings.previous')}
        disabled={!hasPrevious}
        onPress={() => onPress('previous')}
        {...side}
      />
      <Button icon={Volume2} label={t('workings.read')} onPress={() => onPress('read')} {...side} />
      <Button
        ref={childRef}
        testID="step-next"
        repeatable={hasNext}
        kind="filled"
        icon={isDone ? Check : ArrowRight}
        iconAfter
        label={isDone ? done : next}
        disabled={!hasNext && !isDone}
        onPress={() => onPress('next')}
        style={
          side.iconOnly
            ? flexStyles.fill
            : [flexStyles.grow, { flexBasis: widest + MIN_TAP_SIZE + 2 }]
        }
      />
    </View>
  );
});

interface Props extends Stepping {
  /** Makes it a page's footer, whose Next becomes Done at the end. */
  readonly onDone?: () => void;
}

/** The buttons are drawn again only at either end, and not for each move. */
export function StepBar({ speechText, onPrevious, onNext, onDone }: Props): ReactElement {
  const speech = useSpeech();
  const actions = {
    previous: onPrevious,
    read: () => speech.speakNow(speechText),
    next: onNext ?? onDone,
  };
  const press = useStableCallback((button: keyof typeof actions) => actions[button]?.());
  return (
    <Buttons
      hasPrevious={Boolean(onPrevious)}
      hasNext={Boolean(onNext)}
      isFooter={Boolean(onDone)}
      onPress={press}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.base, marginVertical: SPACE.tight },
});
