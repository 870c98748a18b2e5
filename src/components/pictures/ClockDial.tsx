/** A clock face, and the clock that shows a span of time. */
import type { ReactElement, ReactNode } from 'react';

import type { PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { arc, arrowhead, disc, each, type Point, stroke, towards, wedge } from './paths';

/** As parts of the radius. The hour hand is short and thick, the minute hand long and thin. */
export const HANDS = {
  hour: { reach: 0.42, weight: 8, colour: 'ink' },
  minute: { reach: 0.66, weight: 4, colour: 'accent' },
} as const;

const RIM = 5;
const SPAN_SIZE = 190;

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

/** One hand at the start, with an arrow to the end: two hands would read as some other time. */
export function SpanClock({ hand, from, sweep }: PictureOf<'clock'>): ReactElement {
  const centre: Point = [SPAN_SIZE / 2, SPAN_SIZE / 2];
  const radius = SPAN_SIZE / 2 - RIM;
  const { reach, weight, colour } = HANDS[hand];
  const orbit = radius * 0.52;
  const tip = arrowhead(towards(centre, orbit, from + sweep), from + sweep + 85);
  const pointer = stroke(centre, towards(centre, radius * reach, from));
  return (
    <ClockDial size={SPAN_SIZE}>
      {sweep > 0 && (
        <>
          <Shape d={wedge(centre, radius, from, sweep)} fill="secondAmount" weight={0} />
          <Shape d={arc(centre, radius, from, sweep)} stroke="secondAmountEdge" weight={8} />
          <Shape d={[arc(centre, orbit, from, sweep), tip]} stroke="annotation" weight={2.5} />
        </>
      )}
      <Shape d={[pointer, disc(centre, 2)]} stroke={colour} weight={weight} />
    </ClockDial>
  );
}
