/** A number line of minutes, and the labels that time's methods share. */
import { inTurn } from '@/services/numbers';
import { DAY, HOUR } from '@/services/time';
import type { Described, NumberLinePicture, PictureItem, PictureLabel } from '@/types/moves';
import type { Phrase, PhraseValue } from '@/types/phrase';

import { numberLine, say, shownIn, whole } from '../builders';

export type Unit = 'hours' | 'minutes';

export const MINUTES_IN = { hours: HOUR, minutes: 1 } as const;

const TICKS = [5, 15, HOUR];
const MOST_TICKS = 24;

interface TimelinePlan {
  readonly stops: readonly { readonly at: number; readonly label: PictureLabel }[];
  readonly jumps: readonly (PictureItem & {
    readonly from: number;
    readonly to: number;
    readonly size: PictureLabel;
  })[];
  readonly total?: PictureLabel;
}

/** "75 min", never "1 h 15 min". */
export const inUnit =
  (unit: Unit) =>
  (number: string | number): Phrase =>
    say(`time.short.${unit}`, { number });

export const wayOf = (from: number, to: number): 'add' | 'subtract' =>
  to > from ? 'add' : 'subtract';

export function jumpSaid(from: number, to: number): Phrase {
  const jump = from % HOUR !== 0 && to % HOUR === 0 ? 'jumpToHour' : 'jump';
  return say(`moves.time.${jump}.${wayOf(from, to)}`, { length: { minutes: Math.abs(to - from) } });
}

export const sizesAlong = (route: readonly number[]): number[] =>
  route.slice(1).map((stop, at) => Math.abs(stop - route[at]));

/** "2 h + 15 min" */
export const addedUp = (sizes: readonly number[]): PhraseValue => ({
  list: sizes.map((minutes) => ({ minutes })),
  joiner: '+',
});

export function timeline({ stops, jumps, total }: TimelinePlan): Described<NumberLinePicture> {
  const places = stops.map(({ at }) => at).sort((a, b) => a - b);
  const length = places[places.length - 1] - places[0];
  const ticks = places.every((at) => at % HOUR === 0) ? [HOUR] : TICKS;
  const tick = ticks.find((size) => length / size <= MOST_TICKS) ?? DAY;
  const line = numberLine({
    stops: stops.map(({ at, label }) => ({ at: whole(at), label })),
    jumps: jumps.map((jump) => ({ ...jump, from: whole(jump.from), to: whole(jump.to) })),
    total,
    tickEvery: whole(tick),
  });
  const shown = inTurn(shownIn(line.stops));
  const sizes = shownIn(jumps.map(({ size }) => size));
  const says =
    sizes.length === 0
      ? say('moves.time.says', { stops: shown })
      : say('moves.time.saysJumps', { stops: shown, jumps: inTurn(sizes) });
  return { ...line, says };
}
