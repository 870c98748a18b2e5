/** Adding up hours or minutes alone, and swapping minutes for hours. */
import { HOUR, hoursAndMinutes, totalMinutes } from '@/services/time';

import {
  fact,
  type MethodPlan,
  missingFirst,
  missingSecond,
  type MovePlan,
  planMethod,
  say,
  whole,
  withoutEmpty,
} from '../builders';
import { oneHour } from './durationJumps';
import { inUnit, MINUTES_IN, timeline, type Unit } from './timeline';
import { lotsBar, withFactAsNote } from '../dividing/labels';

/** More parts than this leave a timeline no room for its labels, so they fill a bar. */
const MOST_ON_LINE = 4;

export function byRunningTotal(durations: readonly number[], unit: Unit): MethodPlan {
  const written = inUnit(unit);
  const parts = durations.map((minutes) => minutes / MINUTES_IN[unit]);
  const totals = parts.map((_, at) => totalMinutes(parts.slice(0, at + 1)));
  const total = totals[parts.length - 1];
  const onLine = parts.length <= MOST_ON_LINE;

  const moves = parts.map((part, at): MovePlan => {
    const length = written(part);
    if (at === 0) return { sentence: say('moves.time.startWith', { length }) };
    const add = {
      sentence: say('moves.time.add', { length }),
      question: say(`moves.time.askTotal.${unit}`),
      fact: fact(whole(totals[at - 1]), 'add', whole(part)),
    };
    return onLine ? add : withFactAsNote(add);
  });
  const end: MovePlan = { sentence: say('moves.time.result.add', { length: written(total) }) };

  return planMethod('moves.time.name', [...moves, end], (now) => {
    const soFar = moves.map((move, at) => {
      const until = onLine ? undefined : (moves[at + 1] ?? end);
      return at === 0 ? now.label(written(parts[0]), move, until) : now.found(move, written, until);
    });
    const inAll = now.derived(unit === 'hours' ? { minutes: total * HOUR } : written(total), end);
    if (!onLine) {
      return lotsBar({
        whole: [inAll],
        cells: moves.map((move, at) => ({
          ...now.marked(now.item(), move),
          share: parts[at] / total,
          size: now.label(parts[at]),
        })),
        spans: soFar.map((label, at) => ({ share: totals[at] / total, label })),
      });
    }
    const route = [0, ...totals].map((count) => count * MINUTES_IN[unit]);
    return timeline({
      stops: [now.guide(0), ...soFar].map((label, at) => ({ at: route[at], label })),
      jumps: moves.map((move, at) => ({
        ...now.item(move),
        from: route[at],
        to: route[at + 1],
        size: now.label(written(parts[at]), move),
      })),
      total: inAll,
    });
  });
}

/** At least 60 minutes. */
export function byExchanging(minutes: number): MethodPlan {
  const [hours, left] = hoursAndMinutes(minutes);
  const used = hours * HOUR;
  const inMinutes = inUnit('minutes');

  const start: MovePlan = { sentence: say('moves.time.exchange.start'), note: oneHour() };
  const swap: MovePlan = {
    sentence: say('moves.time.exchange.swap', { used: inMinutes(used), length: { minutes: used } }),
    question: say('moves.time.askSize.hours'),
    fact: missingFirst(whole(hours), 'multiply', whole(HOUR)),
  };
  const rest = left > 0 && {
    sentence: say('moves.time.exchange.rest'),
    question: say('moves.time.askSize.minutes'),
    fact: missingSecond(whole(used), 'add', whole(left)),
  };
  const end: MovePlan = {
    sentence: say('moves.time.result.add', { length: { minutes } }),
  };

  return planMethod('moves.time.name', [start, swap, rest, end], (now) =>
    timeline({
      stops: withoutEmpty(
        { at: 0, label: now.guide(0) },
        rest && { at: used, label: now.label(inMinutes(used), swap) },
        { at: minutes, label: now.marked(now.label(inMinutes(minutes)), start) }
      ),
      jumps: withoutEmpty(
        { ...now.item(swap), from: 0, to: used, size: now.found(swap, inUnit('hours')) },
        rest && { ...now.item(rest), from: used, to: minutes, size: now.found(rest, inMinutes) }
      ),
      total: now.derived({ minutes }, end),
    })
  );
}
