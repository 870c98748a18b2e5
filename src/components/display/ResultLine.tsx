/** Under the sum: its answer, or a message with its mends, or ways to start. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { SumFormChips } from '@/components/answer/FormChips';
import { flexStyles, InlineMessage, InWords, useScrollIntoView } from '@/components/common';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { MendButton, RefusalMessage } from '@/components/notation/RefusalMessage';
import type { CalculatorActions } from '@/hooks/useCalculator';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { shownSum } from '@/services/questions';
import { otherSideOffer, shownMend } from '@/services/typing';
import { useStoreSelector } from '@/store';
import { SPACE, useAppTheme } from '@/theme';

import { AnswerActions, ICONS_WIDTH } from './AnswerActions';
import { Examples } from './Examples';
import type { DisplayLayout } from './layouts';
import { LoneNumberButton } from './LoneNumberButton';
import { MessageInDialog } from './MessageInDialog';
import { PasteButton } from './PasteButton';

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
  readonly isLoneNumber: boolean;
  readonly shown: AnsweredSum | null;
}

export const ResultLine = memo(function ResultLine({
  actions,
  layout,
  isLoneNumber,
  shown,
}: Props): ReactElement {
  const { palette } = useAppTheme();
  const message = useStoreSelector(({ calculator }) => calculator.message);
  const note = useStoreSelector(({ calculator }) => calculator.note);
  const offer = useStoreSelector(useShallow(({ calculator }) => otherSideOffer(calculator.draft)));
  const answered = useScrollIntoView(shown && layout);

  if (message) {
    if (!layout.offers && message.mends.length > 0 && !message.refusal.textRange)
      return <MessageInDialog message={message} onMend={actions.mend} />;
    const mends = message.mends.map((input) => ({ input, shown: shownMend(input) }));
    return (
      <RefusalMessage
        testID="result-line"
        error={{ refusal: message.refusal, mends }}
        reason={layout.reasons ? message.detail : undefined}
        dense={layout.denseMessage}
        onMend={actions.mend}
      />
    );
  }
  const noted = note && layout.reasons && <InlineMessage dense message={note} />;
  if (!shown) {
    return (
      <>
        <View testID="result-line" style={flexStyles.closeStack}>
          {noted}
          {offer && <MendButton shown={shownSum(offer)} onPress={() => actions.mend(offer)} />}
        </View>
        {layout.buttonWords && (
          <View style={[flexStyles.wrap, styles.buttons]}>
            {isLoneNumber && <LoneNumberButton />}
            <PasteButton onPress={actions.pasteFromClipboard} style={styles.paste} />
          </View>
        )}
        {layout.examples > 0 && <Examples actions={actions} layout={layout} />}
      </>
    );
  }
  return (
    <View
      ref={answered}
      testID="result-line"
      style={[styles.answered, { borderColor: palette.hairline }]}
    >
      {noted}
      <View style={styles.line}>
        <AnswerLine
          shown={shown}
          largest={layout.largestAnswer}
          beside={layout.buttonWords ? 0 : ICONS_WIDTH}
          dense={!layout.scrollerWords}
        />
        {!layout.buttonWords && (
          <AnswerActions shown={shown} iconOnly onSteps={actions.openWorkings} />
        )}
      </View>
      {layout.answerWords && <InWords value={shown.value} size={layout.wordSize} />}
      {layout.buttonWords && (
        <View style={[styles.controls, layout.wordSize !== 'body' && styles.roomy]}>
          {layout.formChips && <SumFormChips shown={shown} />}
          <AnswerActions shown={shown} onSteps={actions.openWorkings} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { rowGap: 0 },
  paste: { marginLeft: 'auto' },
  controls: { gap: 6, paddingVertical: 2 },
  roomy: { paddingVertical: SPACE.tight },
  answered: { borderTopWidth: 1, paddingTop: SPACE.hair },
  line: { ...flexStyles.gaplessRow, flexWrap: 'wrap', justifyContent: 'flex-end' },
});
