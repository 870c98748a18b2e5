/** Everything above the keys: the greeting, and the card with the sum and its answer. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { flexStyles } from '@/components/common/flexStyles';
import { ScrollArea } from '@/components/common/ScrollArea';
import { NoticeSnackbar } from '@/components/common/Snackbar';
import { TextScaleLimit } from '@/components/common/TextScaleLimit';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useFirstThatFits } from '@/hooks/useFirstThatFits';
import { useStoreSelector } from '@/store';
import { SPACE } from '@/theme';

import { Greeting } from './Greeting';
import { DISPLAY_LAYOUTS } from './layouts';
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
  const { draft, answer, message } = useStoreSelector((state) => state.calculator);
  const notice = useStoreSelector((state) => state.notice);
  const [layout, fit] = useFirstThatFits(
    DISPLAY_LAYOUTS[message ? 'message' : answer ? 'answer' : 'typing'],
    message ?? answer ?? draft.text === '',
    useShortenings(draft.text.length),
    notice,
    useStoreSelector((state) => state.settings)
  );
  const greets = layout.greeting && !notice;
  return (
    <>
      <NoticeSnackbar />
      <TextScaleLimit most={GREETING_SCALE}>{greets && <Greeting />}</TextScaleLimit>
      <Card style={[styles.card, !greets && styles.topmost]}>
        <TextScaleLimit most={layout.textScale}>
          <ScrollArea cued fit={fit} contentStyle={styles.content}>
            <TypedSum actions={actions} layout={layout} />
            <View style={flexStyles.fill} />
            <ResultLine actions={actions} layout={layout} />
          </ScrollArea>
        </TextScaleLimit>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 60, marginHorizontal: SPACE.tight, padding: 0, overflow: 'hidden' },
  topmost: { marginTop: SPACE.hair },
  content: { paddingHorizontal: SPACE.base - 2, paddingVertical: SPACE.hair },
});
