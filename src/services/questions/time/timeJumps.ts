/** A stretch of time cut into easy jumps, and the pictures of it. */
import { inTurn, StepRecorder } from '@/services/numbers';
import { givenTimeText, handAngle, handsAt, HOUR, timeText, TURN, wrapped } from '@/services/time';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { ClockArc, Hop, Picture, PictureOf } from '@/types/pictures';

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

/** The arc follows the hour hand for a span of hours, and the minute hand for less. */
export function clockOf(
  start: number,
  length: number,
  ends: ClockArc['ends'] = [{ minutes: 0 }, { minutes: length }]
): PictureOf<'clock'> {
  const hand = length < HOUR ? 'minute' : 'hour';
  const turns = Math.max(0, Math.ceil(length / TURN[hand]) - 1);
  const sweep = ((length - turns * TURN[hand]) * 360) / TURN[hand];
  const movement: Phrase =
    turns > 0
      ? phrase('picture.clockTurns', { turns: String(turns), count: turns })
      : phrase(`picture.clockHand.${hand}`);
  const says = phrase('picture.clock', { length: { minutes: length } });
  if (length === 0) return { kind: 'clock', says };
  const arc = { from: handAngle(start, hand), sweep, ends };
  return { kind: 'clock', arc, says, captions: [movement] };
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

function clockBetween(from: number, to: number): PictureOf<'clock'> {
  const label = (minutes: number): PhraseValue => ({ time: timeText(minutes), style: 'short' });
  return clockOf(from, to - from, [label(from), label(to)]);
}

/** For an answer that is a time: the clock's hands show where the last jump lands. */
export function jumpPictures(start: number, jumps: readonly TimeJump[]): Picture[] {
  const route = [start, ...jumps.map((jump) => jump.to)];
  const landing = route[jumps.length];
  const { captions = [], ...clock } = clockBetween(Math.min(...route), Math.max(...route));
  const shows = phrase('picture.handsShow', { time: atTime(landing) });
  return [
    ...timelineOf(route, atTime),
    { ...clock, hands: handsAt(landing), captions: [shows, ...captions] },
  ];
}

/** Nobody said when the break was, so it is drawn last, with no time at its start. */
function timelineWithBreak(start: number, span: number, rest: number): Picture {
  const hops: Hop[] = [
    { size: { minutes: span - rest }, share: 1 - rest / span },
    { size: { minutes: rest }, share: rest / span, skipped: true },
  ].filter(({ share }) => share > 0);
  const [from, to] = [atTime(start), atTime(start + span)];
  return {
    kind: 'jumps',
    stops: hops.length > 1 ? [from, { text: '' }, to] : [from, to],
    hops,
    backwards: false,
    says: phrase('picture.withBreak', { from, to, rest: { minutes: rest } }),
    captions: [phrase('picture.dashedBreak')],
  };
}

/** For an answer that is a duration. */
export function spanPictures(start: number, span: number, rest: number): Picture[] {
  const route = [start, ...timeJumpsOf(start, span, 1).map((jump) => jump.to)];
  const timeline = rest > 0 ? [timelineWithBreak(start, span, rest)] : timelineOf(route, atTime);
  return [...timeline, clockBetween(start, start + span)];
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
