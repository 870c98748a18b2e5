/** What a keypad dock and a form tell the fields inside them. */
import { createContext, type RefObject, useContext, useState } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { type FieldFocusStore, orderWithin } from '@/store/fieldFocus';

export const FieldFocusContext = createContext<FieldFocusStore>(null as never);

export const useFieldFocus = (): FieldFocusStore => useContext(FieldFocusContext);

/** The place in its form of the field that these boxes belong to. */
export const FieldOrderContext = createContext('');

interface BoxGroup {
  readonly views?: readonly RefObject<View | null>[];
  readonly messageId?: string;
}

/** Boxes that share one message, and come into view with it. */
export const BoxGroupContext = createContext<BoxGroup>({});

/** The window's height that the keypad leaves. No limit while it is hidden. */
export const HeightLeftContext = createContext(Infinity);

/** A title, a field and a long message with its mends need this height at the normal text size. */
const HEIGHT_NEEDED = 440;

/** The largest text scale at which those fit beside the keypad. Below 1, even normal text is tight. */
export const useScaleThatFitsKeypad = (): number => useContext(HeightLeftContext) / HEIGHT_NEEDED;

/** Whether the box in use belongs to the field around the caller. */
export function useIsFieldInUse(): boolean {
  const order = useContext(FieldOrderContext);
  return useStore(useFieldFocus(), ({ inUse }) => Boolean(inUse?.order.startsWith(order)));
}

/** The place of the box last in use among so many inside the caller, or −1. */
export function usePlaceLastUsed(count: number): number {
  const order = useContext(FieldOrderContext);
  const orders = Array.from({ length: count }, (_, at) => orderWithin(order, at));
  const place = useStore(useFieldFocus(), ({ inUse }) =>
    orders.findIndex((each) => inUse?.order.startsWith(each))
  );
  const [last, setLast] = useState(place);
  if (place >= 0 && place !== last) setLast(place);
  return last;
}
