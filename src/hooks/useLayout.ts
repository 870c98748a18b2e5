/** How much room there is. Widths are handed down, not measured, so nothing is drawn twice. */
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const AvailableWidthContext = createContext(0);

/** The width that the nearest container leaves for its children. */
export const useAvailableWidth = (): number => useContext(AvailableWidthContext);

export interface WindowLayout {
  /** `wide` has room for the workings beside the keys; `side` is a phone on its side. */
  readonly shape: 'tall' | 'wide' | 'side';
  readonly width: number;
  readonly height: number;
}

const LEAST_TALL = 520;
const LEAST_WIDE = 800;

export function useWindowLayout(): WindowLayout {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  if (height < LEAST_TALL && width > LEAST_TALL) return { shape: 'side', width, height };
  return { shape: width >= LEAST_WIDE ? 'wide' : 'tall', width, height };
}

export const useIsWide = (): boolean => useWindowLayout().shape === 'wide';
