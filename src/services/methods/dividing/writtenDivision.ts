/** Short and long division, beside a list of the divisor's facts. */
import {
  decimalText,
  digitAt,
  dividedBy,
  floorTo,
  inTurn,
  placesIn,
  unitOf,
  writtenPlaces,
} from '@/services/numbers';
import type { Described, DivisionPicture, DivisionStage, ListedFact } from '@/types/moves';

import {
  equation,
  fact,
  isWholeUpTo,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  shownIn,
  whole,
} from '../builders';
import {
  answerMove,
  type Division,
  fractionMoves,
  leftOverMove,
  sumOf,
  wholesAndLeft,
} from './ending';
import { onceAnswered, withFactAsNote } from './labels';
import { movesIn, stagesOf, type WorkedStage, workStages } from './stages';
import { LARGEST_TABLE } from './timesFact';

/** More columns than this leave no room for carried digits. */
const MOST_SHORT_COLUMNS = 8;
const LISTED_FACTS = { least: 5, most: 9 } as const;

interface Working {
  readonly division: Division;
  readonly short: boolean;
  /** The place of each column. */
  readonly places: readonly number[];
  readonly start: MovePlan;
  /** For an answer below 1: writes its first zeros. */
  readonly opening?: MovePlan;
  readonly stages: readonly WorkedStage[];
  readonly end: MovePlan;
}

function roundingMove({ a, b, answer }: Division): MovePlan {
  const places = writtenPlaces(answer.figures);
  const worked = floorTo(dividedBy(a, b), -places - 1);
  const way = digitAt(worked, -places - 1) < 5 ? 'down' : 'up';
  return withFactAsNote({
    sentence: say(`moves.dividing.written.round.${way}`),
    question: say('moves.dividing.written.askRound'),
    fact: equation(decimalText(worked, places + 1), answer.plain),
  });
}

function endingMoves(division: Division): MovePlan[] {
  const { b, form, answer, solved } = division;
  const [, left] = wholesAndLeft(division);
  if (form === 'rounded') return [roundingMove(division)];
  if (form === 'leftOver') return [leftOverMove(division)];
  if (form === 'fraction')
    return fractionMoves(division, say('moves.dividing.fraction.rest', { left, b }));
  const isPadded = answer.plain !== solved.result;
  return [
    answerMove(
      division,
      say(isPadded ? 'moves.dividing.twoPlaces' : 'moves.dividing.written.read')
    ),
  ];
}

/** A stage is in use from its first move until the next one's. */
const untilOf = ({ stages, end }: Working, at: number): MovePlan => stages[at + 1]?.fit ?? end;

function stageAt(now: Moment, working: Working, at: number): DivisionStage {
  const { division, short, places, opening, stages } = working;
  const [before, stage] = [stages[at - 1] as WorkedStage | undefined, stages[at]];
  const { place, amount, digit, left, fit, take } = stage;
  const until = untilOf(working, at);
  const leftLabel = take === fit ? onceAnswered(now, left, fit) : now.found(take);
  const isEnough = division.form === 'rounded' && at === stages.length - 1;
  const onlyZeros = stages.slice(at).every((later) => later.amount === 0n);
  const from = (!before && opening) || fit;
  const facts = short && digit > 0n ? [...new Set([fit, take])] : [];
  return {
    column: places.indexOf(place),
    amount: now.label(amount, from),
    band: now.item(from, onlyZeros ? from : until),
    broughtDown: before && onceAnswered(now, amount % 10n, onlyZeros ? fit : before.goOn),
    taken: digit > 0n ? now.label(amount - left, fit) : undefined,
    left: digit > 0n && !isEnough ? leftLabel : undefined,
    carried:
      short && before && before.left > 0n ? onceAnswered(now, before.left, before.take) : undefined,
    facts: facts.map((move) => now.fact(move, until)),
  };
}

/** It goes one fact past the largest in use, to show that no more fit. */
function listAt(now: Moment, working: Working, inUse: number): ListedFact[] {
  const { division, stages } = working;
  const needed = Math.max(LISTED_FACTS.least, ...stages.map(({ digit }) => Number(digit) + 1));
  const { digit, fit } = stages[inUse];
  return Array.from({ length: Math.min(LISTED_FACTS.most, needed) }, (_, at) => {
    const { plain, result } = fact(whole(at + 1), 'multiply', division.b);
    const isInUse = Number(digit) === at + 1;
    const isAsked = isInUse && now.reached(fit) && !now.answered(fit);
    return {
      state: isInUse && !isAsked ? now.item(fit, untilOf(working, inUse)).state : 'absent',
      fact: isAsked ? now.fact(fit) : now.guide(plain),
      times: { ...(isAsked ? now.found(fit) : now.guide(at + 1)), sign: '*' },
      product: now.guide(result),
    };
  });
}

function divisionAt(now: Moment, working: Working): Described<DivisionPicture> {
  const { division, short, places, start, opening = start, stages, end } = working;
  const { a, b, form } = division;
  const last = stages[stages.length - 1];
  const given = placesIn(a).length;
  const stageIn = (place: number): WorkedStage | undefined => stages[stages[0].place - place];
  const leadingTo = (place: number): MovePlan => stageIn(place + 1)?.goOn ?? opening;

  const dividend = places.map((place, at) =>
    at < given ? now.label(digitAt(a, place)) : onceAnswered(now, 0, leadingTo(place))
  );
  const quotient = places
    .filter((place) => place <= Math.max(0, stages[0].place) && place >= last.place)
    .map((place) => {
      const stage = stageIn(place);
      if (!stage) return now.label(0, opening);
      const digit = now.found(stage.fit);
      return stage === last && form === 'rounded' ? now.marked(digit, end) : digit;
    });
  const inUse = Math.max(0, stages.filter(({ fit }) => now.reached(fit)).length - 1);
  // A list too long for its frame moves on a move early, so that no turn brings its answer into view.
  const upcoming = stages.find(({ goOn }) => !now.answered(goOn)) ?? last;
  const digits = shownIn(quotient);
  const sum = sumOf(division);
  return {
    kind: 'division',
    short,
    divisor: now.marked(now.label(b), start),
    dividend,
    given,
    wholeColumns: places[0] + 1,
    quotient,
    point: { state: last.place < 0 && now.answered(leadingTo(-1)) ? 'plain' : 'absent' },
    remainder:
      form === 'leftOver'
        ? now.label(say('moves.dividing.written.remainder', { left: last.left }), end)
        : undefined,
    roundingLine: form === 'rounded' ? now.item(last.fit) : undefined,
    stages: stages.map((_, at) => stageAt(now, working, at)),
    list: listAt(now, working, inUse),
    inUse: { stage: inUse, fact: Math.max(0, Number(upcoming.digit) - 1) },
    says:
      digits.length === 0
        ? say('moves.dividing.written.says', { sum, b })
        : say('moves.dividing.written.saysDigits', { sum, digits: inTurn(digits) }),
  };
}

/** The divisor is a whole number above 1. */
export function byWrittenDivision(division: Division): MethodPlan {
  const { a, b } = division;
  const unworked = stagesOf(division);
  const [first, last] = [unworked[0], unworked[unworked.length - 1]];
  const places = placesIn(a, unitOf(last.place));
  const short = isWholeUpTo(b, LARGEST_TABLE) && places.length <= MOST_SHORT_COLUMNS;

  const start: MovePlan = { sentence: say('moves.dividing.written.start', { a, b }) };
  const values = { b, amount: first.amount, place: { place: first.place } };
  const opening =
    first.place < 0 ? { sentence: say('moves.dividing.written.belowOne', values) } : undefined;
  const stages = workStages(division, unworked, short);
  const ending = endingMoves(division);
  const working = { division, short, places, start, opening, stages, end: ending[0] };
  return planMethod(
    short ? 'moves.dividing.name.short' : 'moves.dividing.name.long',
    [start, opening, ...movesIn(stages), ...ending],
    (now) => divisionAt(now, working)
  );
}
