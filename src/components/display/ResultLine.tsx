/** Under the sum: its answer, or a message with its mends, or a way to paste. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { InWords } from '@/components/common/InWords';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { MendButton } from '@/components/notation/MendButton';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { answerLine, shownAnswer, shownSum } from '@/services/questions';
import { fixedPlaces, useSumlight } from '@/store';
import { SPACE, TYPE, useLook } from '@/theme';
import type { SumQuestion } from '@/types/question';

import { CopyButton } from './CopyButton';

/** Copy, and Steps without its word. */
const BUTTONS_WIDTH = 84;

interface Props {
  readonly actions: CalculatorActions;
  readonly compact: boolean;
}

export const ResultLine = memo(function ResultLine({ actions, compact }: Props): ReactElement {
  const { t, write } = useWording();
  const { palette, widthOf, sized } = useLook();
  const room = useRoom();
  const answer = useSumlight(({ pad }) => pad.answer);
  const message = useSumlight(({ pad }) => pad.message);
  const places = useSumlight(fixedPlaces);

  if (message) {
    return (
      <Advice testID="result-line" message={message.refusal}>
        {(message.mends as SumQuestion[]).map((mend) => (
          <MendButton key={mend.text} value={shownSum(mend)} onPress={() => actions.mend(mend)} />
        ))}
      </Advice>
    );
  }
  if (!answer) {
    return (
      <View style={styles.paste}>
        <View testID="result-line" />
        <Button
          kind="bare"
          icon={ClipboardPaste}
          label={t('calculator.paste')}
          onPress={actions.pasteFromClipboard}
        />
      </View>
    );
  }
  const shown = shownAnswer(answer, places);
  const line = answerLine(answer, places);
  // To stay on one row, the answer first gets smaller, and then "Steps" gives up its word.
  const beside = room - BUTTONS_WIDTH - widthOf(t('calculator.steps'), sized(TYPE.body));
  const fits = (size: number): boolean => widthOf(write(line), sized(size)) <= beside;
  return (
    <View testID="result-line" style={[styles.answered, { borderColor: palette.rule }]}>
      <View style={styles.line}>
        <AnswerLine line={line} largest={compact || !fits(TYPE.huge) ? TYPE.big : TYPE.huge} />
        <View style={[arrange.row, styles.buttons]}>
          <CopyButton key={shown} number={shown} />
          <Button
            icon={ChevronRight}
            iconAfter
            iconOnly={!fits(TYPE.big)}
            label={t('calculator.steps')}
            onPress={actions.openWorkings}
          />
        </View>
      </View>
      <InWords value={shown} />
    </View>
  );
});

const styles = StyleSheet.create({
  paste: { alignItems: 'flex-end' },
  answered: { borderTopWidth: 1, paddingTop: SPACE.hair, paddingBottom: SPACE.hair },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  buttons: { marginLeft: 'auto', gap: 0 },
});
