import type { HostInstance } from 'react-native';

export type Edges = Readonly<Record<'left' | 'top' | 'right' | 'bottom', number>>;

/** Where a view is, in the same coordinates as a touch's `pageX` and `pageY`. */
export const measureOnPage = (view: HostInstance): Promise<Edges> =>
  new Promise((resolve) =>
    view.measure((_x, _y, width, height, left, top) =>
      resolve({ left, top, right: left + width, bottom: top + height })
    )
  );
