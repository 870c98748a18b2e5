/** A ScrollView that can show where there is more, and bring one of its views into sight. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Fit } from '@/hooks/useFirstThatFits';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useAppTheme } from '@/theme';

const CUE_HEIGHT = 16;

type ViewRef = RefObject<View | null>;

/** Shows each view in turn, so the last one wins. Returns a way to stop keeping them in sight. */
export const ScrollIntoViewContext = createContext<
  (views: readonly ViewRef[]) => (() => void) | void
>(() => undefined);

/**
 * A ref for a view that is scrolled into sight whenever `reason` changes to something truthy, with
 * as much of `around` as fits, the last of those first.
 */
export function useScrollIntoView(reason: unknown, around?: readonly ViewRef[]): ViewRef {
  const target = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useEffect(
    () => (reason ? scrollIntoView([...(around ?? []), target]) : undefined),
    [reason, around, scrollIntoView]
  );
  return target;
}

const ScrollListenersContext = createContext(new Set<() => void>());

/** Calls the listener whenever the area around it scrolls. */
export function useOnScroll(listener: () => void): void {
  const listeners = useContext(ScrollListenersContext);
  const latest = useStableCallback(listener);
  useEffect(() => {
    listeners.add(latest);
    return () => void listeners.delete(latest);
  }, [listeners, latest]);
}

function Cue({ edge }: { readonly edge: 'top' | 'bottom' }): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const Chevron = edge === 'top' ? ChevronUp : ChevronDown;
  return (
    <View testID="scroll-cue" style={[styles.cue, { [edge]: 0 }, boxColours('accentSoft')]}>
      <Chevron size={CUE_HEIGHT} strokeWidth={3} color={palette.accent} />
    </View>
  );
}

interface Props extends PropsWithChildren {
  /** Marks each edge that has more behind it. A page needs no mark; a box inside one does. */
  readonly cued?: boolean;
  readonly focusable?: boolean;
  readonly fit?: Fit;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollArea({ cued, focusable, fit, contentStyle, children }: Props): ReactElement {
  const animated = !usePrefersReducedMotion() && !cued;
  const scroller = useRef<ScrollView>(null);
  const frameRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  useImperativeHandle(fit?.frameRef, () => frameRef.current!, []);
  useImperativeHandle(fit?.contentRef, () => contentRef.current!, []);
  const sizes = useRef({ frame: 0, content: 0, offset: 0 });
  const lastTarget = useRef<readonly ViewRef[]>(null);
  // A box asks at every key. It is not measured again until something has scrolled or changed size.
  const inSight = useRef<{ views: readonly ViewRef[]; askedAgain?: boolean }>(null);
  const [listeners] = useState(() => new Set<() => void>());
  const [moreAbove, setMoreAbove] = useState(false);
  const [moreBelow, setMoreBelow] = useState(false);

  const scrollIntoView = useCallback(
    (views: readonly ViewRef[]) => {
      function show([view, ...rest]: readonly ViewRef[], from?: number): void {
        if (!contentRef.current) return;
        view.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const { frame, offset } = sizes.current;
          if (frame === 0) return;
          // As little as it takes. Of a view too tall to fit, the top is shown.
          const least = Math.max(from ?? offset, top + height + CUE_HEIGHT - frame);
          const y = Math.max(0, Math.min(top - CUE_HEIGHT, least));
          if (rest.length > 0) return show(rest, y);
          inSight.current = y === offset && !cued ? { views } : null;
          scroller.current?.scrollTo({ y, animated });
        });
      }
      lastTarget.current = views;
      if (inSight.current && shallow(inSight.current.views, views))
        inSight.current.askedAgain = true;
      // A cued area looks again when its content grows, so it need not measure while all fits.
      else if (!cued || sizes.current.content > sizes.current.frame) show(views);
      return () => {
        if (lastTarget.current === views) lastTarget.current = null;
      };
    },
    [animated, cued]
  );

  function update(changes: Partial<typeof sizes.current>): void {
    const { frame, content, offset } = Object.assign(sizes.current, changes);
    if ('offset' in changes) listeners.forEach((listener) => listener());
    else fit?.checkFit();
    // The keyboard has come or gone, or a key has added a line.
    const moved = changes.frame || ((cued || inSight.current?.askedAgain) && changes.content);
    inSight.current = null;
    if (moved && lastTarget.current) scrollIntoView(lastTarget.current);
    if (!cued || frame === 0) return;
    setMoreAbove(offset > 1 && content > frame + 1);
    setMoreBelow(offset + frame < content - 1);
  }

  return (
    <View
      ref={frameRef}
      onLayout={({ nativeEvent }) => update({ frame: nativeEvent.layout.height })}
      style={styles.frame}
    >
      <ScrollView
        ref={scroller}
        tabIndex={focusable ? 0 : undefined}
        alwaysBounceVertical={!cued}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => update({ offset: nativeEvent.contentOffset.y })}
        onScrollBeginDrag={() => (lastTarget.current = null)}
        contentContainerStyle={styles.content}
      >
        <View
          ref={contentRef}
          onLayout={({ nativeEvent }) => update({ content: nativeEvent.layout.height })}
          style={[styles.content, contentStyle]}
        >
          <ScrollIntoViewContext value={scrollIntoView}>
            <ScrollListenersContext value={listeners}>{children}</ScrollListenersContext>
          </ScrollIntoViewContext>
        </View>
      </ScrollView>
      {moreAbove && <Cue edge="top" />}
      {moreBelow && <Cue edge="bottom" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  cue: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});
