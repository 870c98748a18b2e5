/** Brings a part of a list's row into sight. A list by itself can scroll only to a whole row. */
import { type ContextType, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, ScrollViewProps, View } from 'react-native';

import type { ScrollIntoViewContext } from '@/components/common/ScrollArea';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { useStableCallback } from '@/hooks/useStableCallback';
import { afterPaint, type Edges, measureOnPage } from '@/services/device';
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

/** Scrolls as little as it takes, but never stops half way through the header. */
function offsetToShow(
  parts: readonly Edges[],
  header: Edges,
  from: number,
  height: number
): number {
  const showing = (wanted: number): number =>
    parts.reduce(
      (at, { top, bottom }) => Math.min(top - SPACE.hair, Math.max(at, bottom - height)),
      wanted
    );
  const now = header.top + from;
  const least = showing(now);
  const cutsHeader = least > now + SPACE.tight && least < header.bottom;
  return Math.max(0, (cutsHeader ? showing(header.bottom + SPACE.tight) : least) - header.top);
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
      if (!startRef.current || height === 0) return;
      const [start, ...parts] = await Promise.all(views.map((view) => measureOnPage(view)));
      const to = offsetToShow(parts, start, from, height);
      if (to !== offset.current) list.current?.scrollToOffset({ offset: to, animated });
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
  const showStart = useStableCallback(() => void showKept(0));
  useEffect(() => afterPaint(showStart), [header, showStart]);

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
