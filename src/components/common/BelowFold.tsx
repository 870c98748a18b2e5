import {
  Children,
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { afterPaint } from '@/services/device';

/** Few enough that a tap need not wait for them. */
const BATCH = 4;

interface Props extends PropsWithChildren {
  /** How many of the first children are needed at once. */
  readonly inSight?: number;
}

/** For what starts out of sight: it is rendered in batches, once the rest has been painted. */
export function BelowFold({ inSight = 0, children }: Props): ReactNode {
  // With new elements, each batch would render the earlier ones again.
  const items = useMemo(() => Children.toArray(children), [children]);
  const [count, setCount] = useState(inSight);
  if (count < inSight) setCount(inSight);

  // It ends ahead of the children, so that one more appears at once.
  const goesOn = count <= items.length;
  const isFirstBatch = count === inSight;
  useEffect(() => {
    if (!goesOn) return;
    const renderMore = (): void =>
      startTransition(() => setCount((now) => Math.max(now, count + BATCH)));
    if (isFirstBatch) afterPaint(renderMore);
    else renderMore();
  }, [goesOn, isFirstBatch, count]);

  return items.slice(0, count);
}
