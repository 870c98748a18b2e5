import { useContext } from 'react';

import { MIN_TAP_SIZE } from '@/theme';

import { HeightLeftContext } from './useKeypadDock';
import { useWindowLayout } from './useLayout';

/** The most rows, each at least this high, that can be seen between a page's title and any keypad. */
export function useRowsInSight(leastHeight: number): number {
  const height = Math.min(useWindowLayout().height, useContext(HeightLeftContext));
  return Math.ceil((height - MIN_TAP_SIZE) / leastHeight);
}
