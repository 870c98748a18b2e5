/** Previous, Read and Next. The first two give up their words when all three would not fit. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, flexStyles, ReadButton } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { SpeechText } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';

const SIDE_BUTTONS = [{ iconOnly: false, style: flexStyles.grow }, { iconOnly: true }];

interface Props {
  readonly speechText: SpeechText;
  readonly current: number;
  readonly last: number;
  readonly onMove: (to: number) => void;
  readonly onDone: () => void;
}

export function StepBar({ speechText, current, last, onMove, onDone }: Props): ReactElement {
  const { t } = useTranslator();
  const hasNext = current < last;
  const [side, { rowProps, childRef }] = useFirstOnOneLine(SIDE_BUTTONS);
  return (
    <View style={[flexStyles.oneLine, styles.bar]} {...rowProps}>
      <Button
        repeatable
        icon={ArrowLeft}
        label={t('workings.previous')}
        disabled={current === 0}
        onPress={() => onMove(current - 1)}
        {...side}
      />
      <ReadButton kind="outlined" label={t('workings.read')} speechText={speechText} {...side} />
      <Button
        ref={childRef}
        testID="step-next"
        repeatable={hasNext}
        kind="filled"
        icon={hasNext ? ArrowRight : Check}
        iconAfter
        label={t(hasNext ? 'workings.next' : 'common.done')}
        onPress={hasNext ? () => onMove(current + 1) : onDone}
        style={side.iconOnly ? flexStyles.fill : flexStyles.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.base, marginVertical: SPACE.tight, gap: SPACE.tight },
});
