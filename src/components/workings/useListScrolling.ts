/** Brings a part of a list's row into sight. A list by itself can scroll only to a whole row. */
import { type ContextType, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, ScrollViewProps, View } from 'react-native';

import type { ScrollIntoViewContext } from '@/components/common/ScrollArea';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { afterPaint, measureOnPage } from '@/services/device';
import { SPACE } from '@/theme';

type ViewRef = RefObject<View | null>;

interface ListScrolling {
  /** 0 until the list has been laid out. */
  readonly height: number;
  /** For a view at the very start of the list's content. */
  readonly startRef: ViewRef;
  readonly scrollIntoView: ContextType<typeof ScrollIntoViewContext>;
  readonly listProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
}

/** When `header` changes, as much of the list's start is shown as keeps the last views in sight. */
export function useListScrolling<Item>(
  list: RefObject<FlatList<Item> | null>,
  header: unknown
): ListScrolling {
  const animated = !usePrefersReducedMotion();
  const [height, setHeight] = useState(0);
  const startRef = useRef<View>(null);
  const offset = useRef(0);
  const kept = useRef<readonly ViewRef[]>([]);

  const showKept = useCallback(
    async (from: number) => {
      const views = [startRef, ...kept.current].flatMap(({ current }) => current ?? []);
      if (views.length < 2 || height === 0) return;
      const [start, ...parts] = await Promise.all(views.map((view) => measureOnPage(view)));
      const onPage = parts.reduce(
        (at, { top, bottom }) =>
          Math.min(top - SPACE.hair, Math.max(at, bottom + SPACE.hair - height)),
        start.top + from
      );
      list.current?.scrollToOffset({ offset: Math.max(0, onPage - start.top), animated });
    },
    [list, height, animated]
  );

  const scrollIntoView = useCallback(
    (views: readonly ViewRef[]) => {
      kept.current = views;
      afterPaint(() => showKept(offset.current));
      return () => {
        if (kept.current === views) kept.current = [];
      };
    },
    [showKept]
  );
  useEffect(() => afterPaint(() => showKept(0)), [header, showKept]);

  return {
    height,
    startRef,
    scrollIntoView,
    listProps: {
      onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
      scrollEventThrottle: 32,
    },
  };
}
