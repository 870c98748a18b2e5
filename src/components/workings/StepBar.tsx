/** Previous, Read and Next. The first two give up their words when all three would not fit. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { flexStyles } from '@/components/common/flexStyles';
import { ReadButton } from '@/components/common/ReadButton';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { SpeechText } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';

const SIDE_BUTTONS = [{ iconOnly: false, style: flexStyles.grow }, { iconOnly: true }];

interface Props {
  readonly speechText: SpeechText;
  readonly onPrevious?: () => void;
  readonly onNext?: () => void;
  readonly onDone: () => void;
}

export function StepBar({ speechText, onPrevious, onNext, onDone }: Props): ReactElement {
  const { t } = useTranslator();
  const [side, { rowProps, childRef }] = useFirstOnOneLine(SIDE_BUTTONS);
  return (
    <View style={[flexStyles.oneLine, styles.bar]} {...rowProps}>
      <Button
        icon={ArrowLeft}
        label={t('workings.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
        {...side}
      />
      <ReadButton kind="outlined" label={t('workings.read')} speechText={speechText} {...side} />
      <Button
        ref={childRef}
        testID="step-next"
        kind="filled"
        icon={onNext ? ArrowRight : Check}
        iconAfter
        label={t(onNext ? 'workings.next' : 'common.done')}
        onPress={onNext ?? onDone}
        style={side.iconOnly ? flexStyles.fill : flexStyles.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.base, marginVertical: SPACE.tight, gap: SPACE.tight },
});
