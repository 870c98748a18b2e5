/** A part of a part: one fraction of a square's columns, and the other of its rows. */
import {
  exactText,
  highestCommonFactor,
  inTurn,
  LIMITS,
  placesOf,
  repeated,
  times,
  type WrittenNumber,
} from '@/services/numbers';
import type { CutWhole, Patch, SquareLine } from '@/types/moves';

import { fact, type MethodPlan, type MovePlan, planMethod, say, shownIn, whole } from '../builders';
import { asResult } from './labels';
import {
  asDecimal,
  askPieces,
  joinPieces,
  oneFraction,
  type Pieces,
  piecesOf,
  stage,
} from './pieces';

/** A fraction below one with few enough pieces to count, or a number of tenths. */
function sideOf(number: WrittenNumber, inTenths: boolean): Pieces | undefined {
  const { wholes, count, size } = piecesOf(number);
  if (wholes > 0n || count >= size || size > LIMITS.pieDenominator) return undefined;
  if (!inTenths) return oneFraction(count, size);
  return placesOf(number.value) === 1 ? oneFraction((count * 10n) / size, 10n) : undefined;
}

const shareIn = ({ count, size }: Pieces): number => Number(count) / Number(size);

/** The same small pieces, moved so that they fill bigger ones. */
export function gathered(
  down: Pieces,
  across: Pieces,
  { count, size }: Pieces
): Omit<CutWhole, 'state'> {
  const tall = highestCommonFactor((down.size * across.size) / size, down.size);
  const rows = Number(down.size / tall);
  const columns = Number(size) / rows;
  const patches = repeated(0, count).map((_, at): Patch => {
    const [column, row] = [Math.floor(at / rows), at % rows];
    return {
      state: 'plain',
      across: [column / columns, (column + 1) / columns],
      down: [row / rows, (row + 1) / rows],
      fill: 'second',
    };
  });
  return {
    columns,
    rows,
    patches,
    earlier: { columns: Number(across.size), rows: Number(down.size) },
  };
}

/** Neither number is zero. */
export function partOfAPart(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const inTenths = !a.fraction && !b.fraction;
  const [down, across] = [a, b].map((number) => sideOf(number, inTenths));
  if (!down || !across) return undefined;
  const product = oneFraction(down.count * across.count, down.size * across.size);

  const [shade, take] = [
    say('moves.fractions.square.columns', { share: a, amount: b }),
    say('moves.fractions.square.rows', { taken: down.count, parts: down.size }),
  ].map((sentence): MovePlan => ({ sentence }));
  const [countAll, countTaken] = (['size', 'count'] as const).map((part): MovePlan => ({
    sentence: say(`moves.fractions.square.${part}`),
    question: say(`moves.fractions.square.ask.${part}`),
    fact: fact(whole(down[part]), 'multiply', whole(across[part])),
  }));
  const outOf = say('moves.fractions.square.outOf', { taken: product.count, parts: product.size });
  const named = stage(`${a.plain}*${b.plain}`, product, outOf, askPieces(product.size));
  const common = highestCommonFactor(product.count, product.size);
  const joined = !inTenths && common > 1n ? joinPieces(product, common) : undefined;
  const ending = inTenths ? asDecimal(product, exactText(times(a.value, b.value))) : joined;

  const moves = [shade, take, countAll, countTaken, named.move, ending?.move];
  return planMethod('moves.fractions.name.partOfPart', moves, (now) => {
    const [width, height] = [across, down].map(shareIn);
    const rest = now.reached(countTaken) ? 'empty' : 'first';
    const cut: Omit<CutWhole, 'state'> = {
      columns: Number(across.size),
      rows: now.reached(take) ? Number(down.size) : 1,
      patches: [
        { state: 'plain', across: [0, width], down: [0, 1], fill: rest },
        { ...now.item(take), across: [0, width], down: [0, height], fill: 'second' },
      ],
    };
    const result = [now.found(named.move, named.write, ending?.move)];
    if (ending)
      result.push(now.found(ending.move, (found) => `${product.text}=${ending.write?.(found)}`));
    const lines: SquareLine[] = [
      { amount: [now.fact(countAll)] },
      { amount: [now.fact(countTaken)], fill: 'second' },
      { amount: result.map(asResult) },
    ];
    // Once the pieces are gathered, they no longer line up with the two fractions.
    const top = now.marked(now.label(b, undefined, joined?.move), shade);
    const side = now.marked(now.label(a, undefined, joined?.move), take);
    const spoken = shownIn([top, side, ...lines.flatMap(({ amount }) => amount)]);
    return {
      kind: 'unitSquare',
      square:
        joined && now.reached(joined.move)
          ? { ...now.item(joined.move), ...gathered(down, across, joined.amount) }
          : { ...now.marked(now.item(), countAll), ...cut },
      top: { share: width, label: top },
      side: { share: height, label: side },
      lines,
      says: say('moves.fractions.says.square', { amounts: inTurn(spoken) }),
    };
  });
}
