/** Equal rows, worked out from doubles, fives and tens alone. */
import { type Rational, times } from '@/services/numbers';

import {
  fact,
  isSame,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  whole,
  withoutEmpty,
} from '../builders';
import { bracket, equalRows, isInTables, seeAsRows } from './shared';

type Brackets = ReturnType<typeof bracket>[];

const TEN = whole(10);

/** Counts of rows, the easiest first. Five bars cannot be counted in fives, as five rows of dots can. */
const EASIEST_AS_DOTS = [2, 11, 9, 3, 4, 5, 12, 6, 7, 8];
const EASIEST_AS_BARS = EASIEST_AS_DOTS.filter((rows) => rows !== 6 && rows !== 7);

const BLOCKS: Readonly<Record<number, readonly number[] | undefined>> = {
  2: [1, 1],
  3: [2, 1],
  4: [2, 2],
  6: [5, 1],
  7: [5, 2],
  8: [2, 2, 4],
  11: [10, 1],
  12: [10, 2],
};

const ask = (rows: number): Pick<MovePlan, 'question'> => ({
  question: say('moves.multiplying.rows.ask', { rows }),
});

function countBlock(before: number, rows: number, size: Rational): MovePlan {
  if (rows === 2) {
    const sentence = say(`moves.multiplying.rows.${before === 0 ? 'two' : 'twoLeft'}`, { size });
    return { sentence, ...ask(rows), fact: fact(size, 'add', size) };
  }
  const easy = rows === 5 ? 'five' : 'ten';
  const sentence = say(`moves.multiplying.rows.${isSame(size, TEN) ? 'inTens' : easy}`);
  return { sentence, ...ask(rows), fact: fact(whole(rows), 'multiply', size) };
}

function joinBlock(before: number, rows: number, size: Rational): MovePlan {
  const [same, other] =
    rows === 1 ? (['double', 'oneMore'] as const) : (['doubleAgain', 'together'] as const);
  return {
    sentence: say(`moves.multiplying.rows.${rows === before ? same : other}`),
    ...ask(before + rows),
    fact: fact(times(whole(before), size), 'add', times(whole(rows), size)),
  };
}

function builtUp(count: Rational, blocks: readonly number[], size: Rational): MethodPlan {
  const start = seeAsRows(count, size);
  const parts = blocks.map((rows, at) => {
    const before = blocks.slice(0, at).reduce((a, b) => a + b, 0);
    const isKnown = rows === 1 || rows === before;
    return {
      rows,
      counted: isKnown ? undefined : countBlock(before, rows, size),
      joined: at === 0 ? undefined : joinBlock(before, rows, size),
    };
  });
  const working = parts.flatMap(({ counted, joined }) => withoutEmpty(counted, joined));
  const [first, last] = [working[0], working[working.length - 1]];

  return planMethod('moves.multiplying.name.rows', [start, ...working], (now) => {
    const isReached = (move?: MovePlan): boolean => move !== undefined && now.reached(move);
    // The count of rows gives way to its parts, and comes back beside the answer.
    const allRows = now.label(count, undefined, now.reached(last) ? undefined : first);
    const ofParts = parts.flatMap(({ rows, counted, joined }, at) => {
      const next = withoutEmpty(parts[at + 1]?.joined);
      const own = counted
        ? now.marked(now.found(counted), ...(joined ? [joined] : next))
        : now.label(times(whole(rows), size), joined);
      return withoutEmpty(
        bracket('left', now.label(rows, first, last), [at]),
        bracket('right', own, [at], Math.max(0, at - 1)),
        joined && bracket('right', now.marked(now.found(joined), ...next), [0, at], at)
      );
    });
    return equalRows(count, size, {
      blocks: parts.map(({ rows, counted, joined }, at) => ({
        ...now.item(),
        rows,
        second: at > 0 && isReached(counted ?? joined) && !isReached(parts[at + 1]?.joined),
      })),
      brackets: [
        bracket('top', now.marked(now.label(size), start)),
        bracket('left', now.marked(allRows, start), [0, parts.length - 1]),
        ...ofParts,
      ],
    });
  });
}

/** Nine rows are one fewer than ten, and five are half. */
function fromTenRows(rows: number, size: Rational): MethodPlan {
  const halved = rows === 5;
  const operand = halved ? whole(2) : size;
  const start = seeAsRows(whole(rows), size);
  const ten: MovePlan = {
    sentence: say('moves.multiplying.rows.makeTen'),
    ...ask(10),
    fact: fact(TEN, 'multiply', size),
  };
  const back: MovePlan = {
    sentence: say(`moves.multiplying.rows.${halved ? 'half' : 'oneGoes'}`),
    ...ask(rows),
    fact: fact(times(TEN, size), halved ? 'divide' : 'subtract', operand),
  };
  const inHalves = (now: Moment): Brackets => [
    bracket('right', now.found(ten, undefined, back), [0, 1], 1),
    bracket('right', now.label(`${ten.fact?.result}/2`, back), [0, 1], 1),
    bracket(
      'right',
      now.label(times(whole(rows), size), back, now.answered(back) ? undefined : back),
      [1]
    ),
  ];
  const oneFewer = (now: Moment): Brackets => [
    bracket('right', now.marked(now.found(ten), back), [0, 1], 1),
    bracket('right', { ...now.label(size, back), sign: '-' }, [1]),
  ];
  return planMethod('moves.multiplying.name.rows', [start, ten, back], (now) => {
    const wanted = now.label(rows, undefined, now.reached(back) ? undefined : ten);
    return equalRows(whole(rows), size, {
      blocks: [
        { ...now.item(), rows },
        {
          ...now.item(ten),
          rows: 10 - rows,
          second: true,
          crossed: halved ? undefined : now.item(back),
        },
      ],
      brackets: [
        bracket('top', now.marked(now.label(size), start)),
        bracket('left', now.marked(wanted, start)),
        bracket('left', now.label(10, ten, back), [0, 1]),
        ...(halved ? inHalves(now) : oneFewer(now)),
        bracket('right', now.found(back)),
      ],
    });
  });
}

/** Applies where one of the numbers, which are not 0 or 1, is an easy count of rows. */
export function byRows(a: Rational, b: Rational): MethodPlan | undefined {
  const asDots = isInTables(a) && isInTables(b);
  const partner = (factor: Rational): Rational | undefined =>
    isSame(a, factor) ? b : isSame(b, factor) ? a : undefined;
  const tens = asDots && partner(TEN);
  if (tens) return builtUp(tens, [Number(tens.numerator)], TEN);
  for (const rows of asDots ? EASIEST_AS_DOTS : EASIEST_AS_BARS) {
    const [size, blocks] = [partner(whole(rows)), BLOCKS[rows]];
    if (size && size.numerator > size.denominator)
      return blocks ? builtUp(whole(rows), blocks, size) : fromTenRows(rows, size);
  }
  return undefined;
}
