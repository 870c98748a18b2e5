/** Previous, Read and Next. The first two give up their words when all three would not fit. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { flexStyles } from '@/components/common/flexStyles';
import { ReadButton } from '@/components/common/ReadButton';
import { useAvailableWidth } from '@/hooks/useLayout';
import type { SpeechText } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';

/** Three icons with their padding, borders and gaps. */
const AROUND_WORDS = 166;

interface Props {
  readonly speechText: SpeechText;
  readonly onPrevious?: () => void;
  readonly onNext?: () => void;
  readonly onDone: () => void;
}

export function StepBar({ speechText, onPrevious, onNext, onDone }: Props): ReactElement {
  const { t } = useTranslator();
  const { estimateTextWidth, scaleFont } = useAppTheme();
  const words = t('workings.previous') + t('workings.read') + t('workings.next');
  const iconOnly =
    estimateTextWidth(words, scaleFont(FONT_SIZES.body)) + AROUND_WORDS > useAvailableWidth();
  const side = { iconOnly, style: !iconOnly && flexStyles.grow };
  return (
    <View style={[flexStyles.row, styles.bar]}>
      <Button
        icon={ArrowLeft}
        label={t('workings.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
        {...side}
      />
      <ReadButton kind="outlined" label={t('workings.read')} speechText={speechText} {...side} />
      <Button
        testID="step-next"
        kind="filled"
        icon={onNext ? ArrowRight : Check}
        iconAfter
        label={t(onNext ? 'workings.next' : 'common.done')}
        onPress={onNext ?? onDone}
        style={[flexStyles.grow, flexStyles.shrink]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.base, paddingVertical: SPACE.tight },
});
