/** Everything above the keys: the greeting, and the card with the sum and its answer. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  flexStyles,
  NoticeSnackbar,
  Pane,
  ScrollArea,
  TextScaleLimit,
} from '@/components/common';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useFirstThatFits } from '@/hooks/useFirstThatFits';
import { useWindowLayout } from '@/hooks/useLayout';
import { useCalculatorAnswer } from '@/hooks/useShownAnswer';
import { loneNumber } from '@/services/typing';
import { hasNeverSaved, useStoreApi, useStoreSelector } from '@/store';
import { SPACE, WIDEST_PAGE } from '@/theme';

import { CursorButtons } from './CursorButtons';
import { Greeting } from './Greeting';
import { displayLayouts } from './layouts';
import { ResultLine } from './ResultLine';
import { TypedSum } from './TypedSum';

/** Any larger, and the greeting's row would take height from the sum. */
const GREETING_SCALE = 1.5;

/** It follows only what chooses its layout, so most keys redraw just the sum. */
export function Display({ actions }: { readonly actions: CalculatorActions }): ReactElement {
  const store = useStoreApi();
  const message = useStoreSelector(({ calculator }) => calculator.message);
  const isEmpty = useStoreSelector(({ calculator }) => calculator.draft.text === '');
  const isLoneNumber = useStoreSelector(({ calculator }) => loneNumber(calculator) !== null);
  const cursorInside = useStoreSelector(
    ({ calculator: { answer, draft } }) => !answer && draft.cursor < draft.text.length
  );
  const offersExamples = useStoreSelector((state) => isEmpty && hasNeverSaved(state));
  const notice = useStoreSelector((state) => state.notice);
  const shown = useCalculatorAnswer();
  const upright = cursorInside ? 'mending' : 'typing';
  const { shape, width, height } = useWindowLayout();
  const typing = shape === 'side' ? 'typingSideways' : upright;
  const unanswered = offersExamples ? 'examples' : typing;
  const answered = shown && (shown.forms.length > 1 ? 'answerWithForms' : 'answer');
  const [layout, fit] = useFirstThatFits(
    displayLayouts(message ? 'message' : (answered ?? unanswered), {
      notice: notice !== null,
      cursorButtons: cursorInside,
      onTablet: width >= WIDEST_PAGE && height > width,
    }),
    [
      unanswered,
      isLoneNumber,
      cursorInside,
      message ?? shown ?? isEmpty,
      notice,
      useStoreSelector(({ calculator }) => calculator.note),
      useStoreSelector(({ settings }) => settings),
    ],
    () => store.getState().calculator.draft.text.length
  );
  return (
    <>
      {layout.notice && <NoticeSnackbar />}
      <TextScaleLimit most={GREETING_SCALE}>{layout.greeting && <Greeting />}</TextScaleLimit>
      <Pane padding={SPACE.tight} style={[styles.pane, !layout.greeting && styles.topmost]}>
        <Card style={styles.card}>
          <TextScaleLimit most={layout.textScale}>
            <ScrollArea cued fit={fit} contentStyle={[styles.inset, styles.content]}>
              <TypedSum
                actions={actions}
                layout={layout}
                isLoneNumber={isLoneNumber}
                onDrawn={fit.checkFit}
              />
              <View style={flexStyles.fill} />
              <ResultLine
                actions={actions}
                layout={layout}
                isLoneNumber={isLoneNumber}
                shown={shown}
              />
            </ScrollArea>
            <View style={styles.inset}>
              {layout.cursorButtons && <CursorButtons actions={actions} />}
            </View>
          </TextScaleLimit>
        </Card>
      </Pane>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, minHeight: 60 },
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  topmost: { marginTop: SPACE.hair },
  inset: { paddingHorizontal: SPACE.base - 2 },
  content: { paddingVertical: SPACE.hair },
});
