/** Chooses between layouts by measuring them, before any of them is painted. */
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';

export interface Fit {
  /** For the view that is the room, and the view that has to fit in it. */
  readonly frameRef: RefObject<View | null>;
  readonly contentRef: RefObject<View | null>;
  /** For their `onLayout`: either may change size with no render of ours. */
  readonly checkFit: () => void;
}

/**
 * `layouts` go from the roomiest to the tightest. A change in `shown` starts the search again.
 * Content that is being typed gives its length: a layout is tried again only once that is less than
 * when the layout was outgrown.
 */
export function useFirstThatFits<Layout>(
  layouts: readonly Layout[],
  shown: readonly unknown[],
  typedLength = (): number => 0
): [Layout, Fit] {
  const frameRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const inputs = [useAppTheme(), useTranslator(), useWindowDimensions(), ...shown];
  const [tried, setTried] = useState({ inputs, outgrownAt: [] as number[] });
  const outgrownAt = shallow(tried.inputs, inputs) ? tried.outgrownAt : [];
  const index = outgrownAt.length;
  if (index < tried.outgrownAt.length) setTried({ inputs, outgrownAt });

  function checkFit(): void {
    const [frame, content] = [frameRef.current, contentRef.current];
    const length = typedLength();
    const tighter = index < layouts.length - 1 && [...outgrownAt, length];
    const roomier = index > 0 && length < outgrownAt[index - 1] && outgrownAt.slice(0, -1);
    if (!frame || !content || !(tighter || roomier)) return;
    const next = content.offsetHeight > frame.offsetHeight ? tighter : roomier;
    if (next) setTried({ inputs, outgrownAt: next });
  }
  useLayoutEffect(checkFit);

  return [layouts[index], { frameRef, contentRef, checkFit }];
}

interface OneLine {
  /** For a row with `flexStyles.oneLine` and no padding above or below. */
  readonly rowProps: { readonly ref: RefObject<View | null>; readonly onLayout: () => void };
  /** For any child of the row. A row that is taller than its child has wrapped. */
  readonly childRef: RefObject<View | null>;
}

/** The first of the layouts in which a row does not wrap. */
export function useFirstOnOneLine<Layout>(
  layouts: readonly Layout[],
  ...shown: readonly unknown[]
): [Layout, OneLine] {
  const [layout, { frameRef, contentRef, checkFit }] = useFirstThatFits(layouts, shown);
  return [layout, { rowProps: { ref: contentRef, onLayout: checkFit }, childRef: frameRef }];
}
