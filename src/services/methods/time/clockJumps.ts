/** One jump along the clock: within an hour, or by whole hours. */
import { DAY, dialHour, HALF_DAY, HOUR, timeText, wrapped } from '@/services/time';
import type { ClockJump } from '@/types/outcome';
import type { PhraseValue } from '@/types/phrase';

import {
  fact,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  planMethod,
  say,
  totalFact,
  whole,
} from '../builders';
import { addedUp, inUnit, jumpSaid, sizesAlong, timeline, wayOf } from './timeline';
import { onceAnswered, withFactAsNote } from '../dividing/labels';

const clock = (minutes: number): PhraseValue => ({ time: timeText(minutes) });

const startOf = ({ from, to, finds }: ClockJump, findsSize: boolean): MovePlan => ({
  sentence:
    finds === 'size'
      ? say('moves.time.countFrom', { from: clock(from), to: clock(to) })
      : say('moves.time.startAt', { time: clock(from) }),
  note: findsSize ? undefined : { minutes: Math.abs(to - from) },
});

const spanSaid = ({ from, to }: ClockJump): MovePlan => ({
  sentence: say('moves.time.takes', {
    from: clock(from),
    to: clock(to),
    length: { minutes: to - from },
  }),
});

/** The whole of the hour is drawn, so that its 60 minutes can be seen. */
export function withinHour(work: ClockJump): MethodPlan {
  const { from, to } = work;
  const hour = Math.floor(Math.min(from, to) / HOUR) * HOUR;
  const [past, lands, size, way] = [from - hour, to - hour, Math.abs(to - from), wayOf(from, to)];
  const knowsEnd = work.finds === 'size';
  const findsSize = knowsEnd || lands % HOUR === 0;
  const length = { minutes: size };

  const start = startOf(work, findsSize);
  const said = {
    sentence: [past, lands].includes(HOUR)
      ? say(`moves.time.jumpWithSixty.${way}`, { length })
      : jumpSaid(from, to),
    question: findsSize
      ? say(lands % HOUR === 0 ? 'moves.time.askToHour' : 'moves.time.askSize.minutes')
      : say('moves.time.askMinutesPast'),
  };
  // With 0 at either end there is no sum to do.
  const hasFact = past > 0 && lands > 0;
  const jump: MovePlan = hasFact
    ? withFactAsNote({
        ...said,
        fact: (findsSize ? missingSecond : fact)(whole(past), way, whole(size)),
      })
    : { ...said, finds: String(size) };
  const reach: MovePlan = { sentence: say('moves.time.reach', { time: clock(to) }) };
  const end = hasFact && (knowsEnd ? spanSaid(work) : reach);

  return planMethod('moves.time.name', [start, jump, end], (now) => {
    const landing = findsSize ? onceAnswered(now, clock(to), jump) : now.derived(clock(to), jump);
    const reached = end ? now.marked(landing, end) : landing;
    const sized = findsSize ? now.found(jump, inUnit('minutes')) : now.label(length, jump);
    const others = [hour, hour + HOUR].filter((at) => at !== from && at !== to);
    return timeline({
      stops: [
        { at: from, label: now.marked(now.label(clock(from)), start) },
        { at: to, label: knowsEnd ? now.label(clock(to)) : reached },
        ...others.map((at) => ({ at, label: now.guide(clock(at)) })),
      ],
      jumps: [
        { ...now.item(jump), from, to, size: knowsEnd && end ? now.marked(sized, end) : sized },
      ],
    });
  });
}

/** Whole days first, then a rest at each noon and midnight, where the hours start again. */
function restsBetween(from: number, to: number): number[] {
  const direction = Math.sign(to - from);
  const afterDays = from + Math.trunc((to - from) / DAY) * DAY;
  const route = [from, afterDays];
  const first = afterDays + direction * wrapped(-direction * afterDays, HALF_DAY);
  for (let at = first; direction * (to - at) > 0; at += direction * HALF_DAY) route.push(at);
  return [...new Set([...route, to])];
}

function hourJump(from: number, to: number, finds: ClockJump['finds']): MovePlan {
  const [length, way] = [{ minutes: Math.abs(to - from) }, wayOf(from, to)];
  const sentence =
    length.minutes % DAY === 0
      ? say('moves.time.wholeDays', { length })
      : say(`moves.time.jumpTo.${way}`, { length, time: clock(to) });
  if (finds === 'size')
    return {
      sentence,
      question: say('moves.time.askSize.hours'),
      finds: String(length.minutes / HOUR),
    };
  // The hand points to the same number whether times are written with 12 hours or 24.
  const hand = dialHour(wrapped(to, DAY) / HOUR);
  return { sentence, question: say('moves.time.askHourHand'), finds: String(hand) };
}

export function byWholeHours(work: ClockJump): MethodPlan {
  const { from, to, finds } = work;
  const route = restsBetween(from, to);
  const sizes = sizesAlong(route);
  const [findsSize, several] = [finds === 'size', sizes.length > 1];

  const start = startOf(work, findsSize);
  const split = several &&
    !findsSize && {
      sentence: say('moves.time.split', { length: { minutes: Math.abs(to - from) } }),
      note: addedUp(sizes),
    };
  const jumps = sizes.map((_, at) => hourJump(route[at], route[at + 1], finds));
  const total = several &&
    findsSize && {
      sentence: say('moves.time.addHours'),
      question: say('moves.time.askTotal.hours'),
      fact: totalFact(sizes.map((size) => whole(size / HOUR))),
    };
  const end = spanSaid(work);

  return planMethod('moves.time.name', [start, split, ...jumps, total, total && end], (now) =>
    timeline({
      stops: route.map((at, index) => {
        if (index === 0) return { at, label: now.marked(now.label(clock(at)), start) };
        const jump = jumps[index - 1];

        return { at, label: findsSize ? now.label(clock(at)) : now.derived(clock(at), jump) };
      }),
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: findsSize
          ? now.found(jump, inUnit('hours'))
          : now.label({ minutes: sizes[at] }, jump),
      })),
      total: total ? now.marked(now.found(total, inUnit('hours')), end) : undefined,
    })
  );
}
