/** The sum that is being typed, in figures and in words. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeaningButton } from '@/components/answer/MeaningButton';
import { AccessibleGroup, AppText, IconButton } from '@/components/common';
import { Caret } from '@/components/notation/Figures';
import { typedGlyphs } from '@/components/notation/glyphs';
import { sizeThatFits } from '@/components/notation/measure';
import { WrappedNotation } from '@/components/notation/Notation';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { shownSum } from '@/services/questions';
import { loneNumber, questionOf } from '@/services/typing';
import { useStoreSelector } from '@/store';
import { FONT_SIZES, MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';

import { EverydayButton } from './EverydayButton';
import type { DisplayLayout } from './layouts';
import { PasteButton } from './PasteButton';
import { SumWords } from './SumWords';
import { useCursorPlacing } from './useCursorPlacing';

/** No sum longer than this fits one line, so it is not measured. */
const LONGEST_LINE = 40;

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
}

export function TypedSum({ actions, layout }: Props): ReactElement {
  const theme = useAppTheme();
  const { t, toSpeechText } = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const calculator = useStoreSelector((state) => state.calculator);
  const { draft, answer, message } = calculator;
  const number = loneNumber(calculator);
  const buttonBeside = !layout.buttonWords && !answer;
  // Everyday outlasts the greeting's row, except where a sum needs all the room.
  const everyday = !layout.greeting && (layout.formChips || draft.text === '');
  const buttons = 1 + Number(buttonBeside) + Number(everyday);
  const availableWidth = useAvailableWidth() - MIN_TAP_SIZE * buttons;
  const { targets, leadingAt, touchProps } = useCursorPlacing(actions);
  const sumLine = useRef<View>(null);
  useHardwareKeys(actions, sumLine);

  const shown = shownSum(questionOf(draft));
  const glyphs = typedGlyphs(draft);
  const sizes = [FONT_SIZES.huge, FONT_SIZES.big].filter((size) => size <= layout.largestSum);
  const points =
    (shown.length < LONGEST_LINE && sizeThatFits(glyphs, sizes, availableWidth, theme)) ||
    theme.scaleFont(Math.min(FONT_SIZES.title, layout.largestSum));
  return (
    <>
      <View style={styles.top}>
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
              wrapAt={availableWidth}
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
        {everyday && <EverydayButton iconOnly />}
        {buttonBeside && number && (
          <MeaningButton kind="bare" iconOnly number={{ plain: number, seenAsWritten: true }} />
        )}
        {buttonBeside && !number && <PasteButton iconOnly onPress={actions.pasteFromClipboard} />}
        <IconButton
          icon={Volume2}
          label={t('calculator.read')}
          onPress={actions.readAloud}
          style={styles.read}
        />
      </View>
      {shown
        ? inWords && layout.sumWords && <SumWords text={shown} />
        : !message && layout.prompt && <AppText colour="quiet">{t('calculator.prompt')}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  sum: {
    flex: 1,
    minHeight: MIN_TAP_SIZE,
    justifyContent: 'center',
    marginLeft: -SPACE.tight,
    paddingLeft: SPACE.tight,
    borderRadius: RADII.key,
    userSelect: 'none',
  },
  read: { marginRight: -SPACE.tight },
});
