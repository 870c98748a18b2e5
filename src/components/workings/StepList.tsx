/** A virtualised list of step cards that keeps the current one in view. */
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, type ScrollView } from 'react-native';

import { pageStyles } from '@/components/common';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { afterPaint } from '@/services/device';
import type { AnswerForm, Explained, Step } from '@/types/outcome';

import { StepCard } from './StepCard';

interface Props {
  readonly answer: Explained;
  readonly steps?: readonly Step[];
  readonly form?: AnswerForm;
  /** One past the last step means the footer. Without it, each card has its own read button. */
  readonly current?: number;
  readonly header?: ReactElement | null;
  readonly footer?: ReactElement | null;
}

/** One card of a sum this long fills a screen. */
const LONG_SUM = 60;

export function StepList({
  answer,
  steps = answer.steps,
  form,
  current,
  header,
  footer,
}: Props): ReactElement {
  const list = useRef<FlatList<Step>>(null);
  const animated = !usePrefersReducedMotion();
  const count = steps.length;

  const showCurrent = useCallback(() => {
    if (!current) list.current?.scrollToOffset({ offset: 0, animated });
    else if (current < count) list.current?.scrollToIndex({ index: current, animated });
    else (list.current?.getNativeScrollRef() as ScrollView | null)?.scrollToEnd({ animated });
  }, [current, count, animated]);

  // A card that has only just been revealed must be laid out before it can be scrolled to.
  useEffect(() => afterPaint(() => afterPaint(showCurrent)), [showCurrent]);

  return (
    <FlatList
      ref={list}
      data={steps}
      extraData={current}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => (
        <StepCard
          step={item}
          answer={answer}
          form={form}
          current={item.index === current}
          readable={current === undefined}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={pageStyles.body}
      tabIndex={0}
      initialNumToRender={steps[0]?.before.length > LONG_SUM ? 1 : 3}
      maxToRenderPerBatch={3}
      windowSize={7}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
    />
  );
}
