/** A virtualised list of step cards that keeps the current one, or its open move, in view. */
import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { pageStyles } from '@/components/common';
import { ScrollIntoViewContext } from '@/components/common/ScrollArea';
import { useWindowLayout } from '@/hooks/useLayout';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { afterPaint } from '@/services/device';
import type { AnswerForm, Explained, Step } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import { cardsInSight, VisibleHeightContext } from './room';
import { StandaloneStepCard, StepCard } from './StepCard';
import { useListScrolling } from './useListScrolling';

interface Props {
  readonly answer: Explained;
  readonly question?: SumQuestion;
  readonly form?: AnswerForm;
  readonly current?: number;
  /** Whether the current step's method is open. */
  readonly open?: boolean;
  /** Without it, each card opens its own method and has its own buttons. */
  readonly onToggle?: (index: number) => void;
  readonly header?: ReactElement | null;
  readonly footer?: ReactElement | null;
}

export const StepList = memo(function StepList({
  current,
  open = false,
  onToggle,
  header,
  footer,
  ...about
}: Props): ReactElement {
  const { steps } = about.answer;
  const list = useRef<FlatList<Step>>(null);
  const windowHeight = useWindowLayout().height;
  const animated = !usePrefersReducedMotion();
  const { height, startRef, scrollIntoView, listProps } = useListScrolling(
    list,
    header ?? about.form
  );

  const showCurrent = useCallback(() => {
    if (open) return;
    if (current) list.current?.scrollToIndex({ index: current, animated });
    else list.current?.scrollToOffset({ offset: 0, animated });
  }, [current, open, animated]);

  // A method that has just folded away must be laid out before the next card can be scrolled to.
  useEffect(() => afterPaint(() => afterPaint(showCurrent)), [showCurrent]);

  function renderStep({ item }: { readonly item: Step }): ReactElement {
    if (!onToggle) return <StandaloneStepCard step={item} {...about} />;
    const isCurrent = item.index === current;
    return (
      <StepCard
        step={item}
        current={isCurrent}
        open={isCurrent && open}
        onToggle={onToggle}
        {...about}
      />
    );
  }

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <VisibleHeightContext value={height}>
        <FlatList
          ref={list}
          data={steps}
          keyExtractor={({ index }) => String(index)}
          renderItem={renderStep}
          ListHeaderComponent={
            <View ref={startRef} collapsable={false}>
              {header}
            </View>
          }
          ListHeaderComponentStyle={!header && styles.noGap}
          ListFooterComponent={footer}
          contentContainerStyle={pageStyles.body}
          tabIndex={0}
          initialNumToRender={cardsInSight(steps, windowHeight)}
          maxToRenderPerBatch={3}
          windowSize={7}
          onScrollToIndexFailed={({ index, averageItemLength }) => {
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          }}
          {...listProps}
        />
      </VisibleHeightContext>
    </ScrollIntoViewContext>
  );
});

const styles = StyleSheet.create({ noGap: { marginBottom: -pageStyles.body.gap } });
