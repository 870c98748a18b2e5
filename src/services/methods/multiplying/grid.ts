/** The grid: split both numbers by place, fill one box at a time, then add. */
import { exactText, ONE, placeParts, type Rational, times } from '@/services/numbers';
import type { GridSide } from '@/types/moves';

import {
  fact,
  isSame,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  totalFact,
} from '../builders';
import { productText, significand, withFound } from './shared';

const MOST_BOXES = 9;
const MOST_ADDENDS = 4;
/** Across a phone, counting one more for each box. */
const MOST_FIGURES = 25;

const longest = (values: readonly Rational[]): number =>
  Math.max(...values.map((value) => exactText(value).length));

function fillBox(a: Rational, b: Rational): MovePlan {
  const [first, second] = [a, b].map(significand);
  const easy = productText(first, second);
  const helps = easy !== productText(a, b) && !isSame(first, ONE) && !isSame(second, ONE);
  return {
    sentence: helps
      ? say('moves.multiplying.grid.boxWith', { easy })
      : say('moves.multiplying.grid.box'),
    question: helps
      ? say('moves.multiplying.grid.askBoxWith', { easy })
      : say('moves.multiplying.grid.askBox'),
    fact: fact(a, 'multiply', b),
  };
}

/** Applies where there is something to split, and the grid is small enough to take in. */
export function byGrid(a: Rational, b: Rational): MethodPlan | undefined {
  const turned = placeParts(a).length < placeParts(b).length;
  const [long, short] = turned ? [b, a] : [a, b];
  const [across, down] = [long, short].map(placeParts);
  const count = across.length * down.length;
  if (count < 2 || count > MOST_BOXES) return undefined;
  const products = down.map((row) => across.map((column) => times(row, column)));
  const figures = across.reduce(
    (sum, _, at) => sum + 1 + longest(products.map((row) => row[at])),
    longest(down) + longest([times(a, b)])
  );
  if (figures > MOST_FIGURES) return undefined;

  const start: MovePlan = {
    sentence:
      down.length > 1
        ? say('moves.multiplying.grid.splitBoth')
        : say('moves.multiplying.grid.split', { number: long }),
  };
  const boxes = down.map((row) =>
    across.map((column) => (turned ? fillBox(row, column) : fillBox(column, row)))
  );
  const byRow = count > MOST_ADDENDS && down.length > 1;
  const rowTotals = (byRow ? products : []).map((row): MovePlan => ({
    sentence: say('moves.multiplying.grid.addRow'),
    question: say('moves.multiplying.grid.askRow'),
    fact: totalFact(row),
  }));
  const total: MovePlan = {
    sentence: say(`moves.multiplying.grid.${byRow ? 'addRows' : 'addBoxes'}`),
    question: say('moves.multiplying.askAll'),
    fact: totalFact(byRow ? down.map((row) => times(row, long)) : products.flat()),
  };
  const working = [...boxes.flat(), ...rowTotals, total];

  return planMethod('moves.multiplying.name.grid', [start, ...working], (now) => {
    const side = (
      value: Rational,
      parts: Rational[],
      using: (at: number) => MovePlan[]
    ): GridSide => ({
      whole: parts.length > 1 ? now.label(value) : undefined,
      parts: parts.map((part, at) => now.marked(now.label(part), start, ...using(at))),
    });
    return {
      kind: 'productGrid',
      across: side(long, across, (at) => boxes.map((row) => row[at])),
      down: side(short, down, (at) => boxes[at]),
      boxes: boxes.map((row, at) =>
        row.map((box) => now.marked(now.found(box), rowTotals[at] ?? total))
      ),
      addends: byRow
        ? rowTotals.map((row) => now.marked(now.found(row), total))
        : products.flat().map((product) => now.label(product, total)),
      total: now.found(total),
      says: withFound(
        say('moves.multiplying.grid.says', { sum: productText(a, b) }),
        working.map((move) => now.found(move))
      ),
    };
  });
}
