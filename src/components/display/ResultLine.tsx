/** Under the sum: its answer, or a message with its mends, or a way to paste. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { flexStyles, InlineMessage, InWords, useScrollIntoView } from '@/components/common';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { MendButton, RefusalMessage } from '@/components/notation/RefusalMessage';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { shownAnswer, shownSum } from '@/services/questions';
import { otherSideOffer, shownMend } from '@/services/typing';
import { fixedPlaces, useStoreSelector } from '@/store';
import { SPACE, useAppTheme } from '@/theme';

import { AnswerActions } from './AnswerActions';
import type { DisplayLayout } from './layouts';
import { MessageInDialog } from './MessageInDialog';
import { PasteButton } from './PasteButton';

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
}

export const ResultLine = memo(function ResultLine({ actions, layout }: Props): ReactElement {
  const { palette } = useAppTheme();
  const answer = useStoreSelector(({ calculator }) => calculator.answer);
  const message = useStoreSelector(({ calculator }) => calculator.message);
  const note = useStoreSelector(({ calculator }) => calculator.note);
  const offer = useStoreSelector(useShallow(({ calculator }) => otherSideOffer(calculator.draft)));
  const places = useStoreSelector(fixedPlaces);
  const answered = useScrollIntoView(answer && layout);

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
  if (!answer) {
    return (
      <>
        <View testID="result-line" style={flexStyles.closeStack}>
          {noted}
          {offer && <MendButton shown={shownSum(offer)} onPress={() => actions.mend(offer)} />}
        </View>
        {layout.buttonWords && (
          <PasteButton onPress={actions.pasteFromClipboard} style={styles.paste} />
        )}
      </>
    );
  }
  const shown = shownAnswer(answer, places);
  return (
    <View
      ref={answered}
      testID="result-line"
      style={[styles.answered, { borderColor: palette.hairline }]}
    >
      {noted}
      <View style={styles.line}>
        <AnswerLine
          answer={answer}

          largest={layout.largestAnswer}
          dense={!layout.scrollerWords}
        />
        <AnswerActions
          number={shown}
          iconOnly={!layout.buttonWords}
          onSteps={actions.openWorkings}
        />
      </View>
      {layout.answerWords && <InWords value={shown} />}
    </View>
  );
});

const styles = StyleSheet.create({
  paste: { alignSelf: 'flex-end' },
  answered: { borderTopWidth: 1, paddingTop: SPACE.hair },
  line: { ...flexStyles.gaplessRow, flexWrap: 'wrap', justifyContent: 'flex-end' },
});
