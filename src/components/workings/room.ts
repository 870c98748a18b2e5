/** The height that a move has to fit in, and keeping it in sight there. */
import { createContext, type RefObject, useContext, useMemo, useRef } from 'react';
import type { View } from 'react-native';

import { useScrollIntoView } from '@/components/common';
import { useWindowLayout } from '@/hooks/useLayout';
import { FONT_SIZES, useAppTheme } from '@/theme';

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

export function useFitsAboveMove(what: keyof typeof HEIGHTS_NEEDED): boolean {
  const scale = useAppTheme().scaleFont('body') / FONT_SIZES.body;
  return useWindowLayout().height >= HEIGHTS_NEEDED[what] * scale;
}

/** Shows all of a move whenever `reason` changes. If that is too tall, its fact comes first. */
export function useMoveInView(
  reason: unknown
): Record<'wholeRef' | 'factRef', RefObject<View | null>> {
  const wholeRef = useRef<View>(null);
  const around = useMemo(() => [wholeRef], []);
  return { wholeRef, factRef: useScrollIntoView(reason, around) };
}
