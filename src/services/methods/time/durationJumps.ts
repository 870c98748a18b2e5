/** Adding to a duration or taking a break off it: hours first, then minutes, resting at a whole hour. */
import { HOUR, hoursAndMinutes } from '@/services/time';
import type { PhraseValue } from '@/types/phrase';

import { fact, type MethodPlan, type MovePlan, planMethod, say, whole } from '../builders';
import { addedUp, inUnit, jumpSaid, sizesAlong, timeline, type Unit, wayOf } from './timeline';

function routeFrom(start: number, changes: readonly number[]): number[] {
  const route = [start];
  for (const change of changes) {
    const to = route[route.length - 1] + change;
    const afterHours = to - (change % HOUR);
    const hour = Math.floor(Math.max(afterHours, to) / HOUR) * HOUR;
    route.push(afterHours, ...(hour > Math.min(afterHours, to) ? [hour] : []), to);
  }
  return [...new Set(route)];
}

/** The part of the landing that the learner is asked for. */
const unitFound = (from: number, to: number): Unit =>
  to >= HOUR && (to % HOUR === 0 || (to - from) % HOUR === 0) ? 'hours' : 'minutes';

const partOf = (duration: number, unit: Unit): number =>
  hoursAndMinutes(duration)[unit === 'hours' ? 0 : 1];

/** "7 h ? min" */
function withPartHidden(duration: number, unit: Unit): PhraseValue {
  if (duration < HOUR || duration % HOUR === 0) return inUnit(unit)('?');
  const [hours, minutes] = (['hours', 'minutes'] as const).map((each) =>
    inUnit(each)(partOf(duration, each) === partOf(duration, unit) ? '?' : partOf(duration, each))
  );
  return say('time.short.both', { hours, minutes });
}

function jumpMove(from: number, to: number): MovePlan {
  const [way, unit, length] = [
    wayOf(from, to),
    unitFound(from, to),
    { minutes: Math.abs(to - from) },
  ];
  const [before, size, after] = [from, length.minutes, to].map((each) => partOf(each, unit));
  const question = say(`moves.time.askLanding.${unit}`);
  if (way === 'subtract' && before < size) {
    const sentence = say('moves.time.jumpWithSixty.subtract', { length });
    return { sentence, question, fact: fact(whole(HOUR), way, whole(size)), note: oneHour() };
  }
  const said = { sentence: jumpSaid(from, to), question };
  if (before === 0 || size === 0) return { ...said, finds: String(after) };
  return { ...said, fact: fact(whole(before), way, whole(size)) };
}

export const oneHour = (): PhraseValue =>
  say('moves.time.oneHour', { hour: { minutes: HOUR }, minutes: inUnit('minutes')(HOUR), is: '=' });

/** The changes are all forwards or all back. */
export function byDurationJumps(first: number, changes: readonly number[]): MethodPlan {
  const route = routeFrom(first, changes);
  const sizes = sizesAlong(route);
  const last = route[sizes.length];
  const way = wayOf(first, last);

  const start: MovePlan = {
    sentence: say('moves.time.startWith', { length: { minutes: first } }),
    note: say(`moves.time.change.${way}`, { length: addedUp(changes.map(Math.abs)) }),
  };
  const split = sizes.length > changes.length && {
    sentence:
      changes.length > 1
        ? say('moves.time.splitAdded')
        : say('moves.time.split', { length: { minutes: Math.abs(last - first) } }),
    note: addedUp(sizes),
  };
  const jumps = sizes.map((_, at) => jumpMove(route[at], route[at + 1]));
  const length = { minutes: last };
  const end: MovePlan = { sentence: say(`moves.time.result.${way}`, { length }), note: length };

  return planMethod('moves.time.name', [start, split, ...jumps, end], (now) =>
    timeline({
      stops: route.map((minutes, at) => {
        if (at === 0) return { at: minutes, label: now.marked(now.label({ minutes }), start) };
        const asked = withPartHidden(minutes, unitFound(route[at - 1], minutes));
        const label = now.found(jumps[at - 1], (found) => (found === '?' ? asked : { minutes }));
        return { at: minutes, label: minutes === last ? now.marked(label, end) : label };
      }),
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...now.label({ minutes: sizes[at] }, jump), sign: way === 'add' ? '+' : '-' },
      })),
    })
  );
}
