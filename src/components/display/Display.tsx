/** The card above the keys. It scrolls to keep what was just typed, or the answer, in view. */
import { memo, type ReactElement, type Ref, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Voiced } from '@/components/common/Voiced';
import { Caret } from '@/components/notation/Figures';
import { typedGlyphs } from '@/components/notation/glyphs';
import { sizeThatFits } from '@/components/notation/measure';
import { Notation } from '@/components/notation/Notation';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useHardwareKeys } from '@/hooks/useHardwareKeys';
import { useRoom } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { answerSentence, shownSum } from '@/services/questions';
import { questionOf } from '@/services/typing';
import { fixedPlaces, useSumlight, useSumlightStore } from '@/store';
import { ROUND, SPACE, TARGET, TYPE, useLook } from '@/theme';
import type { PhraseValue } from '@/types/phrase';

import { ResultLine } from './ResultLine';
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
  readonly compact: boolean;
}

interface SumProps extends Props {
  readonly lineRef: Ref<View>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

function TypedSum({ actions, compact, lineRef, onLayout }: SumProps): ReactElement {
  const look = useLook();
  const { t, say } = useWording();
  const room = useRoom() - TARGET;
  const [inWords] = useSetting('numbersInWords');
  const { draft, answer, message } = useSumlight((state) => state.pad);
  const place = useCallback((offset: number) => actions.moveCursor(() => offset), [actions]);

  const shown = shownSum(questionOf(draft));
  const glyphs = typedGlyphs(draft);
  const spoken = shown ? say(shown) : t('calculator.prompt');
  // Once there is an answer or a message, long words give way so that the digits stay in view.
  const crowded =
    (answer || message) && look.widthOf(spoken, look.sized(TYPE.body)) > room * (compact ? 1.2 : 3);
  const points =
    (shown.length < LONGEST_LINE &&
      sizeThatFits(glyphs, [TYPE.huge, TYPE.big].slice(compact ? 1 : 0), room, look)) ||
    look.sized(TYPE.title);
  return (
    <>
      <View style={styles.top} onLayout={onLayout}>
        <Voiced
          ref={lineRef}
          testID="sum-line"
          tabIndex={0}
          words={spoken}
          accessibilityActions={[
            { name: 'left', label: t('calculator.cursorLeft') },
            { name: 'right', label: t('calculator.cursorRight') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.moveCursor((cursor) => cursor + (nativeEvent.actionName === 'left' ? -1 : 1))
          }
          style={styles.sum}
        >
          {shown ? (
            <Notation
              glyphs={glyphs}
              points={points}
              mark={message?.refusal.place}
              cursor={answer ? undefined : draft.cursor}
              onPlace={place}
            />
          ) : (
            <Caret points={points} />
          )}
          <Print onPress={() => place(Infinity)} suppressHighlighting style={styles.beyond} />
        </Voiced>
        <ReadSum />
      </View>
      {shown ? (
        inWords && !crowded && <SumWords text={shown} />
      ) : (
        <Print tone="quiet">{t('calculator.prompt')}</Print>
      )}
    </>
  );
}

export function Display({ actions, compact }: Props): ReactElement {
  const store = useSumlightStore();
  const scroller = useRef<ScrollView>(null);
  const sumLine = useRef<View>(null);
  const heights = useRef({ view: 0, sum: 0 });
  useHardwareKeys(actions, sumLine);

  function follow(resultTop?: number): void {
    const { answer, message, draft } = store.getState().pad;
    const typingAtEnd = draft.cursor === draft.text.length;
    const sumEnd = Math.max(0, heights.current.sum + SPACE.wide - heights.current.view);
    const y = answer || message ? resultTop : typingAtEnd ? sumEnd : undefined;
    if (y !== undefined) scroller.current?.scrollTo({ y, animated: false });
  }

  function onSumLayout({ nativeEvent }: LayoutChangeEvent): void {
    heights.current.sum = nativeEvent.layout.height;
    follow();
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => (heights.current.view = nativeEvent.layout.height)}
      >
        <TypedSum actions={actions} compact={compact} lineRef={sumLine} onLayout={onSumLayout} />
        <View style={[arrange.fill, styles.gap]} />
        <View onLayout={({ nativeEvent }) => follow(nativeEvent.layout.y)}>
          <ResultLine actions={actions} compact={compact} />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: SPACE.base - 2, paddingVertical: SPACE.hair },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  sum: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACE.tight,
    paddingLeft: SPACE.tight,
    borderRadius: ROUND.key,
  },
  // A tap past the end of the sum puts the cursor at the end.
  beyond: { flex: 1, alignSelf: 'stretch' },
  read: { marginRight: -SPACE.tight },
  gap: { minHeight: SPACE.hair },
});
