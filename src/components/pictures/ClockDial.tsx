/** A clock face. */
import type { ReactElement, ReactNode } from 'react';

import { Canvas, Shape } from './Canvas';
import { disc, each, type Point, stroke, towards } from './paths';

/** As parts of the radius. The hour hand is short and thick, the minute hand long and thin. */
export const HANDS = {
  hour: { reach: 0.42, weight: 8, colour: 'ink' },
  minute: { reach: 0.66, weight: 4, colour: 'accent' },
} as const;

export const BOTH_HANDS = ['hour', 'minute'] as const;

export const RIM = 5;

interface DialProps {
  readonly size: number;
  /** Drawn under the face's marks. */
  readonly children?: ReactNode;
}

export function ClockDial({ size, children }: DialProps): ReactElement {
  const centre: Point = [size / 2, size / 2];
  const radius = size / 2 - RIM;
  const ticks = each(60, (at) =>
    stroke(towards(centre, radius, at * 6), towards(centre, radius - (at % 5 ? 2 : 6), at * 6))
  );
  const numerals = each(12, (at) => {
    const [x, y] = towards(centre, radius * 0.8, (at + 1) * 30);
    return { text: String(at + 1), x, y, points: Math.round(size / 13) };
  });
  return (
    <Canvas width={size} height={size} labels={numerals}>
      {children}
      <Shape d={disc(centre, radius)} weight={2.5} />
      <Shape d={ticks} />
    </Canvas>
  );
}
