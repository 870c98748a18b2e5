/** The sum that is being typed, in figures and in words. */
import { memo, type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Voiced } from '@/components/common/Voiced';
import { Caret } from '@/components/notation/Figures';
import { typedGlyphs } from '@/components/notation/glyphs';
import { sizeThatFits } from '@/components/notation/measure';
import { WrappedNotation } from '@/components/notation/Notation';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { RoomScope, useRoom } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { answerSentence, shownSum } from '@/services/questions';
import { questionOf } from '@/services/typing';
import { fixedPlaces, useSumlight, useSumlightStore } from '@/store';
import { ROUND, SPACE, TARGET, TYPE, useLook } from '@/theme';
import type { PhraseValue } from '@/types/phrase';

import type { DisplayLayout } from './layouts';
import { PasteButton } from './PasteButton';
import { SumWords } from './SumWords';

/** No sum longer than this fits one line, so it is not measured. */
const LONGEST_LINE = 40;

const ReadSum = memo(function ReadSum(): ReactElement {
  const store = useSumlightStore();
  function sentence(): PhraseValue {
    const state = store.getState();
    const { draft, answer } = state.pad;
    if (answer) return answerSentence(questionOf(draft), answer, fixedPlaces(state));
    return shownSum(questionOf(draft)) || { key: 'calculator.prompt' };
  }
  return (
    <ReadButton
      label={useWording().t('calculator.read')}
      script={({ say }) => say(sentence())}
      style={styles.read}
    />
  );
});

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
}

export function TypedSum({ actions, layout }: Props): ReactElement {
  const look = useLook();
  const { t, say } = useWording();
  const [inWords] = useSetting('numbersInWords');
  const { draft, answer, message } = useSumlight((state) => state.pad);
  const pasteBeside = !layout.buttonWords && !answer;
  const room = useRoom() - TARGET * (pasteBeside ? 2 : 1);
  const place = useCallback((offset: number) => actions.moveCursor(() => offset), [actions]);
  const sumLine = useRef<View>(null);
  useHardwareKeys(actions, sumLine);

  const shown = shownSum(questionOf(draft));
  const glyphs = typedGlyphs(draft);
  const sizes = [TYPE.huge, TYPE.big].filter((size) => size <= layout.largestSum);
  const points =
    (shown.length < LONGEST_LINE && sizeThatFits(glyphs, sizes, room, look)) ||
    look.sized(Math.min(TYPE.title, layout.largestSum));
  return (
    <>
      <View style={styles.top}>
        <Voiced
          ref={sumLine}
          testID="sum-line"
          tabIndex={0}
          words={shown ? say(shown) : t('calculator.prompt')}
          accessibilityActions={[
            { name: 'left', label: t('calculator.cursorLeft') },
            { name: 'right', label: t('calculator.cursorRight') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.moveCursor((cursor) => cursor + (nativeEvent.actionName === 'left' ? -1 : 1))
          }
          style={styles.sum}
        >
          <Print onPress={() => place(Infinity)} style={StyleSheet.absoluteFill} />
          {shown ? (
            <RoomScope value={room}>
              <WrappedNotation
                glyphs={glyphs}
                points={points}
                mark={message?.refusal.place}
                cursor={answer ? undefined : draft.cursor}
                onPlace={place}
              />
            </RoomScope>
          ) : (
            <Caret points={points} />
          )}
        </Voiced>
        {pasteBeside && <PasteButton iconOnly onPress={actions.pasteFromClipboard} />}
        <ReadSum />
      </View>
      {shown ? (
        inWords && layout.sumWords && <SumWords text={shown} />
      ) : (
        <Print tone="quiet">{t('calculator.prompt')}</Print>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  sum: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    marginLeft: -SPACE.tight,
    paddingLeft: SPACE.tight,
    borderRadius: ROUND.key,
  },
  read: { marginRight: -SPACE.tight },
});
