/** Under the sum: its answer, or a message with its mends, or a way to paste. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { Button } from '@/components/common/Button';
import { InWords } from '@/components/common/InWords';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { MendButton } from '@/components/notation/MendButton';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useWording } from '@/i18n';
import { answerLine, shownAnswer, shownSum } from '@/services/questions';
import { fixedPlaces, useSumlight } from '@/store';
import { SPACE, useLook } from '@/theme';
import type { SumQuestion } from '@/types/question';

import { CopyButton } from './CopyButton';
import type { DisplayLayout } from './layouts';
import { PasteButton } from './PasteButton';

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
}

export const ResultLine = memo(function ResultLine({ actions, layout }: Props): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const answer = useSumlight(({ pad }) => pad.answer);
  const message = useSumlight(({ pad }) => pad.message);
  const places = useSumlight(fixedPlaces);
  const answered = useScrollIntoView(answer && layout);

  if (message) {
    return (
      <Advice testID="result-line" message={message.refusal} dense={layout.denseMessage}>
        {(message.mends as SumQuestion[]).map((mend) => (
          <MendButton
            key={mend.text}
            value={shownSum(mend)}
            valueOnly={layout.denseMessage && message.mends.length > 1}
            onPress={() => actions.mend(mend)}
          />
        ))}
      </Advice>
    );
  }
  if (!answer) {
    return (
      <View style={styles.paste}>
        <View testID="result-line" />
        {layout.buttonWords && <PasteButton onPress={actions.pasteFromClipboard} />}
      </View>
    );
  }
  const shown = shownAnswer(answer, places);
  return (
    <View
      ref={answered}
      testID="result-line"
      style={[styles.answered, { borderColor: palette.rule }]}
    >
      <View style={styles.line}>
        <AnswerLine line={answerLine(answer, places)} largest={layout.largestAnswer} />
        <CopyButton key={shown} number={shown} />
        <Button
          icon={ChevronRight}
          iconAfter
          iconOnly={!layout.buttonWords}
          label={t('calculator.steps')}
          onPress={actions.openWorkings}
        />
      </View>
      {layout.answerWords && <InWords value={shown} />}
    </View>
  );
});

const styles = StyleSheet.create({
  paste: { alignItems: 'flex-end' },
  answered: { borderTopWidth: 1, paddingTop: SPACE.hair },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
