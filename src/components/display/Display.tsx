/** Everything above the keys: the greeting, and the card with the sum and its answer. */
import { type ReactElement, useState } from 'react';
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
import { useStoreSelector } from '@/store';
import { SPACE } from '@/theme';

import { CursorButtons } from './CursorButtons';
import { Greeting } from './Greeting';
import { displayLayouts } from './layouts';
import { ResultLine } from './ResultLine';
import { TypedSum } from './TypedSum';

/** Any larger, and the greeting's row would take height from the sum. */
const GREETING_SCALE = 1.5;

/** How often the sum has got shorter. Only then can a roomier layout have come to fit. */
function useShortenings(length: number): number {
  const [last, setLast] = useState({ length, count: 0 });
  if (length !== last.length) setLast({ length, count: last.count + Number(length < last.length) });
  return last.count;
}

export function Display({ actions }: { readonly actions: CalculatorActions }): ReactElement {
  const { draft, answer, message, note } = useStoreSelector((state) => state.calculator);
  const notice = useStoreSelector((state) => state.notice);
  const cursorInside = !answer && draft.cursor < draft.text.length;
  const upright = cursorInside ? 'mending' : 'typing';
  const typing = useWindowLayout().shape === 'side' ? 'typingSideways' : upright;
  const [layout, fit] = useFirstThatFits(
    displayLayouts(message ? 'message' : answer ? 'answer' : typing, notice !== null, cursorInside),
    typing,
    cursorInside,
    note,
    message ?? answer ?? draft.text === '',
    useShortenings(draft.text.length),
    notice,
    useStoreSelector((state) => state.settings)
  );
  return (
    <>
      {layout.notice && <NoticeSnackbar />}
      <TextScaleLimit most={GREETING_SCALE}>{layout.greeting && <Greeting />}</TextScaleLimit>
      <Pane padding={SPACE.tight} style={[styles.pane, !layout.greeting && styles.topmost]}>
        <Card style={styles.card}>
          <TextScaleLimit most={layout.textScale}>
            <ScrollArea cued fit={fit} contentStyle={[styles.inset, styles.content]}>
              <TypedSum actions={actions} layout={layout} />
              <View style={flexStyles.fill} />
              <ResultLine actions={actions} layout={layout} />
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
