/** A product with a mixed number, as a rectangle over whole squares: cut, count, and make wholes. */
import { compare, inTurn, isWhole, repeated, type WrittenNumber } from '@/services/numbers';
import type { CutWhole, Patch, SquareLine } from '@/types/moves';

import { fact, type MethodPlan, type MovePlan, planMethod, say, shownIn, whole } from '../builders';
import { asResult } from './labels';
import { gathered } from './partOfPart';
import {
  allPieces,
  askPieces,
  movesOf,
  named,
  oneFraction,
  type Pieces,
  piecesOf,
  simplified,
  stage,
} from './pieces';

/** Along one side. More could not be counted on a phone. */
const MOST_SQUARES = 5;
const MOST_PIECES = 20;

const lengthOf = (side: Pieces): number => Number(allPieces(side)) / Number(side.size);

const squaresAlong = (side: Pieces): number => Math.ceil(lengthOf(side));

const isCountable = (side: Pieces): boolean =>
  squaresAlong(side) <= MOST_SQUARES && squaresAlong(side) * Number(side.size) <= MOST_PIECES;

/** What one square holds, once the pieces fill the squares in turn. */
function inSquare({ wholes, count, size }: Pieces, square: number): Pieces {
  if (square < wholes) return oneFraction(1n, 1n);
  return oneFraction(square > wholes ? 0n : count, size);
}

/** Applies where neither number is whole, and at least one is more than one. */
export function asRectangle(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const [down, across] = [a, b].sort((x, y) => compare(x.value, y.value)).map(piecesOf);
  const [rows, columns] = [down, across].map(squaresAlong);
  if (isWhole(a.value) || isWhole(b.value) || columns < 2 || ![down, across].every(isCountable))
    return undefined;
  const product = oneFraction(allPieces(down) * allPieces(across), down.size * across.size);

  const start: MovePlan = { sentence: say('moves.fractions.rectangle.start') };
  const cut: MovePlan = {
    sentence: say('moves.fractions.rectangle.cut', named(product.size)),
    question: say('moves.fractions.rectangle.askCut'),
    fact: fact(whole(down.size), 'multiply', whole(across.size)),
  };
  const count: MovePlan = {
    sentence: say('moves.fractions.rectangle.count'),
    question: say('moves.fractions.rectangle.count'),
    fact: fact(whole(allPieces(down)), 'multiply', whole(allPieces(across))),
  };
  const write = say('moves.fractions.rectangle.write', {
    number: product.count,
    size: product.size,
  });
  const tidying = simplified(product);
  const stages = [
    stage(`${a.plain}*${b.plain}`, product, write, askPieces(product.size)),
    ...tidying,
  ];

  const moves = [start, cut, count, ...movesOf(stages)];
  return planMethod('moves.fractions.name.rectangle', moves, (now) => {
    const tidied = tidying.filter(({ move }) => now.reached(move)).at(-1);
    function squareAt(row: number, column: number): CutWhole {
      if (tidied) {
        const held = inSquare(tidied.amount, row * columns + column);
        if (held.count === 0n) return { state: 'absent', columns: 1, rows: 1, patches: [] };
        const { earlier, ...pieces } = gathered(down, across, held);
        return {
          ...now.item(tidied.move),
          ...pieces,
          ...(held.size < product.size && { earlier }),
        };
      }
      const shaded: Patch = {
        ...now.marked(now.item(), count),
        across: [0, Math.min(1, lengthOf(across) - column)],
        down: [0, Math.min(1, lengthOf(down) - row)],
        fill: now.reached(count) ? 'second' : 'first',
      };
      const cuts = (side: Pieces): number => (now.reached(cut) ? Number(side.size) : 1);
      return {
        ...now.marked(now.item(), cut),
        columns: cuts(across),
        rows: cuts(down),
        patches: [shaded],
      };
    }
    const result = stages.map(({ move, write }, at) =>
      at === 0 ? now.found(move, write, tidying[0]?.move) : now.fact(move, tidying[at]?.move)
    );
    const lines: SquareLine[] = [
      { amount: [now.fact(cut)] },
      { amount: [now.fact(count)], fill: 'second' },
      { amount: result.map(asResult) },
    ];
    const [top, side] = [across, down].map((edge) => ({
      share: lengthOf(edge) / squaresAlong(edge),
      label: now.marked(now.label(edge.text, undefined, tidying[0]?.move), start),
    }));
    const spoken = shownIn([top.label, side.label, ...lines.flatMap(({ amount }) => amount)]);
    return {
      kind: 'rectangle',
      squares: repeated(0, rows).map((_, row) =>
        repeated(0, columns).map((__, column) => squareAt(row, column))
      ),
      top,
      side,
      lines,
      says: say('moves.fractions.says.rectangle', { amounts: inTurn(spoken) }),
    };
  });
}
