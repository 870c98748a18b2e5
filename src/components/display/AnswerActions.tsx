/** Copy, What it means and Steps, which stay together on one row. */
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeaningButton } from '@/components/answer/MeaningButton';
import { AppText, Button, flexStyles, IconButton } from '@/components/common';
import { useCopy } from '@/hooks/useCopy';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';

/** What the three take when they have no words. */
export const ICONS_WIDTH = 3 * (MIN_TAP_SIZE + SPACE.hair);

/** The largest size of each button's words; 0 leaves its icon alone. */
const ICONS = { meaning: 0, steps: 0 };
const LAYOUTS = [
  ...[Infinity, FONT_SIZES.body, FONT_SIZES.small].map((size) => ({ meaning: size, steps: size })),
  { meaning: FONT_SIZES.small, steps: 0 },
  ICONS,
];

interface Props {
  readonly shown: AnsweredSum;
  readonly iconOnly?: boolean;
  readonly onSteps: () => void;
}

function CopyButton({ text }: { readonly text: string }): ReactElement {
  const { t } = useTranslator();
  const { copied, copy } = useCopy(t('calculator.copied'));
  const label = t(copied ? 'calculator.copied' : 'calculator.copy');
  return <IconButton icon={copied ? Check : Copy} label={label} onPress={() => copy(text)} />;
}

export function AnswerActions({ shown, iconOnly, onSteps }: Props): ReactElement {
  const { t, toClipboardText } = useTranslator();
  const { scaleFont } = useAppTheme();
  const [{ meaning, steps }, { rowProps, childRef }] = useFirstOnOneLine(
    iconOnly ? [ICONS] : LAYOUTS,
    iconOnly
  );
  const text = toClipboardText(shown.value);

  const words = (label: string, largest: number): ReactElement | false =>
    largest > 0 && (
      <AppText bold colour="accent" points={Math.min(scaleFont('body'), largest)}>
        {label}
      </AppText>
    );

  return (
    <View style={[iconOnly ? flexStyles.columns : flexStyles.oneLine, styles.row]} {...rowProps}>
      <MeaningButton number={shown.exact} iconOnly={!meaning} style={!iconOnly && flexStyles.grow}>
        {words(t('answer.meaning'), meaning)}
      </MeaningButton>
      <Button
        ref={childRef}
        icon={ChevronRight}
        iconAfter
        iconOnly={!steps}
        label={t('calculator.steps')}
        onPress={onSteps}
        style={!iconOnly && flexStyles.grow}
      >
        {words(t('calculator.steps'), steps)}
      </Button>
      <CopyButton key={text} text={text} />
    </View>
  );
}

// Copy stands under the button that reads the sum.
const styles = StyleSheet.create({ row: { columnGap: 6, marginRight: -SPACE.tight } });
