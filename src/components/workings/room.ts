/** The height that a move has to fit in, and keeping it in sight there. */
import { createContext, type RefObject, useContext, useMemo, useRef } from 'react';
import type { View } from 'react-native';

import { useScrollIntoView } from '@/components/common';
import { useWindowLayout } from '@/hooks/useLayout';
import { FONT_SIZES, useAppTheme } from '@/theme';
import type { Step } from '@/types/outcome';

/** The height of the scrolling area around a step; 0 where that has not been measured. */
export const VisibleHeightContext = createContext(0);

/** What a title and a row of buttons or tabs usually leave of the window. */
const USUAL_SHARE = 0.8;

export function useVisibleHeight(): number {
  const { height } = useWindowLayout();
  return useContext(VisibleHeightContext) || height * USUAL_SHARE;
}

/** The least height of window in which each of these fits above a move, at the normal text size. */
const HEIGHTS_NEEDED = { askedCard: 700, methodChips: 700, answerDetails: 760, answerForms: 840 };

/** The least height of scrolling area that holds a move and a button. */
const MOVE_WITH_BUTTON = 420;

const useTextScale = (): number => useAppTheme().scaleFont('body') / FONT_SIZES.body;

/** Height that the workings would have on a screen of their own, but not where they are. */
export const ReservedHeightContext = createContext(0);

export function useFitsAboveMove(what: keyof typeof HEIGHTS_NEEDED): boolean {
  const height = useWindowLayout().height - useContext(ReservedHeightContext);
  return height >= HEIGHTS_NEEDED[what] * useTextScale();
}

export function useButtonFitsWithMove(): boolean {
  return useVisibleHeight() >= MOVE_WITH_BUTTON * useTextScale();
}

/** One card of a sum this long fills a phone's screen. */
export const isLongSum = ({ before }: Step): boolean => before.length > 60;

/** The least heights of a title with an answer and a footer, and of the two kinds of card. */
const LEAST = { around: 230, card: 200, withBalance: 300 };

/** How many cards can be in sight before any scrolling. */
export function cardsInSight(steps: readonly Step[], windowHeight: number): number {
  let [count, left] = [0, windowHeight - LEAST.around];
  for (; left > 0 && count < steps.length; count++) {
    const step = steps[count];
    left -= isLongSum(step) ? left : LEAST[step.balance ? 'withBalance' : 'card'];
  }
  return Math.max(1, count);
}

/** Shows all of a move whenever `reason` changes. If that is too tall, its fact comes first. */
export function useMoveInView(
  reason: unknown
): Record<'wholeRef' | 'factRef', RefObject<View | null>> {
  const wholeRef = useRef<View>(null);
  const around = useMemo(() => [wholeRef], []);
  return { wholeRef, factRef: useScrollIntoView(reason, around) };
}
