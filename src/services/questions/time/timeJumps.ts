/** A stretch of time cut into easy jumps, and the pictures of it. */
import { inTurn, StepRecorder } from '@/services/numbers';
import { givenTimeText, handAngle, HOUR, timeText, TURN, wrapped } from '@/services/time';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

export interface TimeJump {
  readonly name: 'toHour' | 'hours' | 'minutes';
  readonly from: number;
  readonly to: number;
  readonly minutes: number;
}

/** To the hour, whole hours, then minutes. A jump that is empty or would overshoot is left out. */
export function timeJumpsOf(start: number, length: number, direction: 1 | -1): TimeJump[] {
  const gap = wrapped(-direction * start, HOUR);
  const toHour = gap <= length ? gap : 0;
  const minutes = (length - toHour) % HOUR;
  const sizes = { toHour, hours: length - toHour - minutes, minutes };
  const jumps: TimeJump[] = [];
  let from = start;
  for (const name of ['toHour', 'hours', 'minutes'] as const) {
    const to = from + direction * sizes[name];
    if (to !== from) jumps.push({ name, from, to, minutes: sizes[name] });
    from = to;
  }
  return jumps;
}

export const atTime = (minutes: number): PhraseValue => ({ time: timeText(minutes) });

export const atGivenTime = (minutes: number): PhraseValue => ({ time: givenTimeText(minutes) });

/** One hand only: the hour hand for a span of hours, the minute hand for less. */
export function clockOf(start: number, length: number, span?: Phrase): Picture {
  const hand = length < HOUR ? 'minute' : 'hour';
  const turns = Math.max(0, Math.ceil(length / TURN[hand]) - 1);
  const movement: Phrase =
    turns > 0
      ? phrase('picture.clockTurns', { turns: String(turns), count: turns })
      : phrase(`picture.clockHand.${hand}`);
  return {
    kind: 'clock',
    hand,
    from: handAngle(start, hand),
    sweep: ((length - turns * TURN[hand]) * 360) / TURN[hand],
    says: phrase('picture.clock', { length: { minutes: length } }),
    captions: span ? [span, movement] : [movement],
  };
}

/** A timeline through stops given in the order they are visited; none if time stands still. */
export function timelineOf(
  route: readonly number[],
  labelOf: (minutes: number) => PhraseValue
): Picture[] {
  if (route.length < 2) return [];
  const backwards = route[0] > route[1];
  const stops = backwards ? [...route].reverse() : route;
  const hops = stops.slice(1).map((stop, at) => ({
    size: { minutes: stop - stops[at] },
    share: (stop - stops[at]) / (stops[stops.length - 1] - stops[0]),
  }));
  const says = phrase('picture.jumps', { stops: inTurn(route.map(labelOf)) });
  return [{ kind: 'jumps', stops: stops.map(labelOf), hops, backwards, says }];
}

export function jumpPictures(start: number, jumps: readonly TimeJump[]): Picture[] {
  const route = [start, ...jumps.map((jump) => jump.to)];
  const from = Math.min(...route);
  const to = Math.max(...route);
  const span = phrase('picture.clockSpan', { from: atTime(from), to: atTime(to) });
  return [clockOf(from, to - from, span), ...timelineOf(route, atTime)];
}

/** One step for each jump. */
export function recordJumps(
  mode: 'elapsed' | 'countBack' | 'difference',
  jumps: readonly TimeJump[],
  lineFor: (jump: TimeJump) => Phrase
): StepRecorder {
  const recorder = new StepRecorder();
  const finds = mode === 'difference' ? 'size' : 'landing';
  for (const jump of jumps) {
    recorder.record(`time.${mode}.${jump.name}`, timeText(jump.from), timeText(jump.to), {
      pictogram: 'clock',
      operands: [String(jump.minutes)],
      line: lineFor(jump),
      time: { kind: 'jump', from: jump.from, to: jump.to, finds },
    });
  }
  return recorder;
}
