/** Left, right and end, for a cursor that is inside the sum. */
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, flexStyles } from '@/components/common';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';

const MOVES = [
  { name: 'left', label: 'calculator.cursorLeft', icon: ChevronLeft, by: -1 },
  { name: 'right', label: 'calculator.cursorRight', icon: ChevronRight, by: 1 },
  { name: 'end', label: 'calculator.cursorEnd', icon: ChevronLast, by: Infinity },
] as const;

/** The largest size of the words. Last of all there are only arrows. */
const WORD_SIZES = [Infinity, FONT_SIZES.body, FONT_SIZES.small, null];

interface Props {
  readonly actions: CalculatorActions;
}

export const CursorButtons = memo(function CursorButtons({ actions }: Props): ReactElement {
  const { t } = useTranslator();
  const { scaleFont } = useAppTheme();
  const [largest, { rowProps, childRef }] = useFirstOnOneLine(WORD_SIZES);
  return (
    <View testID="cursor-buttons" style={[flexStyles.oneLine, styles.row]} {...rowProps}>
      {MOVES.map(({ name, label, icon, by }) => (
        <Button
          key={name}
          ref={by < 0 ? childRef : undefined}
          repeatable
          icon={icon}
          iconAfter={by > 0}
          iconOnly={!largest}
          label={t(label)}
          onPress={() => actions.moveCursor((cursor) => cursor + by)}
          style={flexStyles.inWrap}
        >
          {largest && (
            <AppText bold colour="accent" points={Math.min(scaleFont('body'), largest)}>
              {t(`calculator.cursorWord.${name}`)}
            </AppText>
          )}
        </Button>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { columnGap: SPACE.tight, marginVertical: SPACE.hair } });
