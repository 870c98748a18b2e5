/** Previous, Read and Next. The first two give up their words when all three would not fit. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { ReadButton } from '@/components/common/ReadButton';
import { useRoom } from '@/hooks/useRoom';
import type { Script } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { SPACE, TYPE, useLook } from '@/theme';

/** Three icons with their padding, borders and gaps. */
const AROUND_WORDS = 166;

interface Props {
  readonly script: Script;
  readonly onPrevious?: () => void;
  readonly onNext?: () => void;
  readonly onDone: () => void;
}

export function StepBar({ script, onPrevious, onNext, onDone }: Props): ReactElement {
  const { t } = useWording();
  const { widthOf, sized } = useLook();
  const words = t('workings.previous') + t('workings.read') + t('workings.next');
  const iconOnly = widthOf(words, sized(TYPE.body)) + AROUND_WORDS > useRoom();
  const side = { iconOnly, style: !iconOnly && arrange.grow };
  return (
    <View style={[arrange.row, styles.bar]}>
      <Button
        icon={ArrowLeft}
        label={t('workings.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
        {...side}
      />
      <ReadButton kind="outlined" label={t('workings.read')} script={script} {...side} />
      <Button
        testID="step-next"
        kind="filled"
        icon={onNext ? ArrowRight : Check}
        iconAfter
        label={t(onNext ? 'workings.next' : 'common.done')}
        onPress={onNext ?? onDone}
        style={[arrange.grow, arrange.shrink]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.base, paddingVertical: SPACE.tight },
});
