/** A sum in columns while it is worked: its digits, its blocks, and the picture after each move. */
import { listOf, placesIn, repeated, writtenAt, writtenPlaces } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type {
  ColumnSumPicture,
  Described,
  PictureLabel,
  SumCounter,
  SumDigit,
} from '@/types/moves';
import type { Phrase, PhraseValue } from '@/types/phrase';

import { columnHead, type Moment, type MovePlan, say, shownIn, withoutEmpty } from '../builders';
import { resultOf, type Sum, sumText, unitsPhrase } from './sum';

/** More columns than this leave no room for blocks. */
const MOST_WITH_BLOCKS = 5;

export interface Digit {
  readonly value: number;
  /** The move that finds it, or that only writes it. */
  readonly foundIn?: MovePlan;
  readonly writtenIn?: MovePlan;
  crossedIn?: MovePlan;
  until?: MovePlan;
}

export interface Column {
  readonly place: number;
  readonly top?: Digit;
  readonly bottom?: Digit;
  readonly small: Digit[];
  toCarry?: Digit;
  answer?: Digit;
  /** The two rows of blocks. */
  upper: readonly SumCounter[];
  lower: readonly SumCounter[];
}

interface Focus {
  readonly column?: Column;
  readonly uses?: readonly Digit[];
  readonly exchange?: { readonly from: Column; readonly to: Column };
}

interface Stage extends Focus {
  readonly move: MovePlan;
  readonly blocks: readonly (readonly (readonly SumCounter[])[])[];
}

const BLANK: PictureLabel = { state: 'absent', sizedAs: '0' };

const settled = (row: readonly SumCounter[]): SumCounter[] =>
  row.flatMap(({ amount, gone }) => (gone ? [] : { amount, state: 'plain' }));

function columnsFor(sum: Sum): Column[] {
  const { a, operator, b, textOf } = sum;
  const [first] = placesIn(a, b, resultOf(sum));
  const decimals = Math.max(...[a, b].map(textOf).map(writtenPlaces));
  return Array.from({ length: first + 1 + decimals }, (_, at): Column => {
    const place = first - at;
    // Empty decimal places are filled with 0, so that the points visibly line up.
    const [top, bottom] = [a, b]
      .map((value) => writtenAt(value, place))
      .map((digit) => (digit || place < 0 ? { value: Number(digit) } : undefined));
    const added = operator === 'add' ? bottom : undefined;
    return {
      place,
      top,
      bottom,
      small: [],
      upper: repeated({ amount: 'first', state: 'plain' }, top?.value ?? 0),
      lower: repeated({ amount: 'second', state: 'plain' }, added?.value ?? 0),
    };
  });
}

function describe(sum: Sum, { columns, answer }: ColumnSumPicture): Phrase {
  const inUnits = (labelsAt: (at: number) => readonly PictureLabel[]): PhraseValue[] =>
    columns.flatMap(({ place }, at) =>
      shownIn(labelsAt(at))
        .slice(-1)
        .map((count) => unitsPhrase(count, place))
    );
  const small = inUnits((at) => columns[at].small);
  const found = inUnits((at) => [columns[at].toCarry, answer[at]]);
  const parts = withoutEmpty<PhraseValue>(
    sumText(sum),
    small.length > 0 &&
      say(`moves.adding.columns.saysSmall.${sum.operator}`, { amounts: listOf(small) }),
    found.length > 0 && say('moves.adding.columns.saysAnswer', { amounts: listOf(found) })
  );
  return say('moves.adding.columns.says', { parts: listOf(parts) });
}

export class ColumnWorking {
  /** From left to right. */
  readonly columns: readonly Column[];
  private readonly stages: Stage[] = [];

  constructor(readonly sum: Sum) {
    this.columns = columnsFor(sum);
  }

  get moves(): MovePlan[] {
    return this.stages.map(({ move }) => move);
  }

  leftOf(column: Column): Column {
    return this.columns[this.columns.indexOf(column) - 1];
  }

  /** Keeps the blocks as they now stand for this move, then clears away those that have gone. */
  record(move: MovePlan, focus: Focus = {}): void {
    const blocks = this.columns.map(({ upper, lower }) => [upper, lower]);
    this.stages.push({ ...focus, move, blocks });
    for (const column of this.columns) {
      column.upper = settled(column.upper);
      column.lower = settled(column.lower);
    }
  }

  /** Each row keeps room for the most blocks that it ever holds. */
  private blocksAt(stage: Stage, at: number, isCurrent: boolean): SumCounter[][] {
    return stage.blocks[at].map((blocks, row) => {
      if (this.columns.length > MOST_WITH_BLOCKS) return [];
      const most = Math.max(...this.stages.map((other) => other.blocks[at][row].length));
      const shown = isCurrent ? blocks : settled(blocks);
      const room = repeated<SumCounter>({ amount: 'first', state: 'absent' }, most - shown.length);
      return [...shown, ...room];
    });
  }

  picture(now: Moment): Described<ColumnSumPicture> {
    const { columns, stages, sum } = this;
    const stage = stages[Math.max(0, this.moves.filter(now.reached).length - 1)];
    const isCurrent = now.item(stage.move).state === 'new';
    const { column: worked, uses, exchange }: Focus = isCurrent ? stage : {};

    function label(digit?: Digit): SumDigit {
      if (!digit) return { ...BLANK, crossed: 'absent' };
      const { value, foundIn, writtenIn, crossedIn, until } = digit;
      const shown = foundIn
        ? now.found(foundIn, undefined, until)
        : now.label(String(value), writtenIn, until);
      return {
        ...(uses?.includes(digit) ? now.marked(shown, stage.move) : shown),
        crossed: crossedIn ? now.item(crossedIn).state : 'absent',
      };
    }

    const picture: ColumnSumPicture = {
      kind: 'columnSum',
      sign: KEY_SIGNS[sum.operator],
      columns: columns.map((column, at) => {
        const { place } = column;
        return {
          place,
          head: now.guide(columnHead(place)),
          band: { state: column === worked ? 'new' : 'absent' },
          blocks: this.blocksAt(stage, at, isCurrent),
          small: column.small.map(label),
          toCarry: label(column.toCarry),
        };
      }),
      top: columns.map(({ top }) => label(top)),
      bottom: columns.map(({ bottom }) => label(bottom)),
      answer: columns.map(({ answer }) => label(answer)),
      equals: now.derived('=', stages[stages.length - 1].move),
      exchange: exchange && {
        from: columns.indexOf(exchange.from),
        to: columns.indexOf(exchange.to),
      },
    };
    return { ...picture, says: describe(sum, picture) };
  }
}
