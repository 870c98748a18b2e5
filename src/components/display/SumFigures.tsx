/** The sum in figures, with its cursor. */
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { AccessibleGroup } from '@/components/common';
import { Caret } from '@/components/notation/Figures';
import { typedGlyphs } from '@/components/notation/glyphs';
import { sizeThatFits } from '@/components/notation/measure';
import { WrappedNotation } from '@/components/notation/Notation';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { useTranslator } from '@/i18n';
import { shownSum } from '@/services/questions';
import { questionOf } from '@/services/typing';
import { useStoreSelector } from '@/store';
import { FONT_SIZES, MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';

import { useCursorPlacing } from './useCursorPlacing';

/** No sum longer than this fits one line, so it is not measured. */
const LONGEST_LINE = 40;

interface Props {
  readonly actions: CalculatorActions;
  /** The largest type size that it may use. */
  readonly largest: number;
  readonly width: number;
  /** Called before each change is painted. */
  readonly onDrawn: () => void;
}

export function SumFigures({ actions, largest, width, onDrawn }: Props): ReactElement {
  const theme = useAppTheme();
  const { t, toSpeechText } = useTranslator();
  const { draft, answer, message } = useStoreSelector((state) => state.calculator);
  const { targets, leadingAt, touchProps } = useCursorPlacing(actions);
  const sumLine = useRef<View>(null);
  useHardwareKeys(actions, sumLine);
  useLayoutEffect(onDrawn);

  const shown = shownSum(questionOf(draft));
  const glyphs = typedGlyphs(draft);
  const sizes = [FONT_SIZES.giant, FONT_SIZES.huge, FONT_SIZES.big].filter(
    (size) => size <= largest
  );
  const points =
    (shown.length < LONGEST_LINE && sizeThatFits(glyphs, sizes, width, theme)) ||
    theme.scaleFont(Math.min(FONT_SIZES.title, largest));
  return (
    <AccessibleGroup
      ref={sumLine}
      testID="sum-line"
      tabIndex={0}
      label={shown ? toSpeechText(shown) : t('calculator.prompt')}
      accessibilityActions={[
        { name: 'left', label: t('calculator.cursorLeft') },
        { name: 'right', label: t('calculator.cursorRight') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.moveCursor((cursor) => cursor + (nativeEvent.actionName === 'left' ? -1 : 1))
      }
      style={styles.sum}
      {...touchProps}
    >
      {shown ? (
        <WrappedNotation
          wrapAt={width}
          glyphs={glyphs}
          points={points}
          mark={message?.refusal.textRange}
          cursor={answer ? undefined : draft.cursor}
          cursorLeads={draft.cursor === leadingAt}
          targets={targets}
        />
      ) : (
        <Caret points={points} />
      )}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  sum: {
    flex: 1,
    minHeight: MIN_TAP_SIZE,
    justifyContent: 'center',
    marginLeft: -SPACE.tight,
    paddingLeft: SPACE.tight,
    borderRadius: RADII.key,
    userSelect: 'none',
  },
});
