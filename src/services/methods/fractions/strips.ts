/** Fraction strips: a row for each amount, with a strip for each whole that it reaches into. */
import { inTurn, LIMITS, type Rational, repeated, roughSize } from '@/services/numbers';
import type { CutWhole, PictureLabel, Span, StripRow, StripsPicture } from '@/types/moves';
import type { KeyTaking, Phrase } from '@/types/phrase';
import type { Fill } from '@/types/pictures';

import { type MethodPlan, type Moment, type MovePlan, planMethod, say, shownIn } from '../builders';
import { asResult, beforeAndAfter, isCurrent, shownIf } from './labels';
import { allPieces, amountAfter, type Pieces, type Shading, type Stage } from './pieces';

const MOST_STRIPS = 24;
const MOST_PIECES = 40;
/** More strips than this stand side by side, and then share the room for pieces. */
const STRIPS_IN_COLUMN = 6;
const PIECES_IN_LINE = 48;

/** `given` are the sum's own numbers, and `rows` the most that each row comes to hold. */
export function fitsStrips(
  given: readonly Pieces[],
  size: bigint,
  rows: readonly Rational[]
): boolean {
  const strips = rows.reduce((sum, value) => sum + Math.max(1, Math.ceil(roughSize(value))), 0);
  return (
    given.every((amount) => amount.size <= LIMITS.pieDenominator) &&
    size <= MOST_PIECES &&
    strips <= MOST_STRIPS &&
    Math.ceil(strips / STRIPS_IN_COLUMN) * Number(size) <= PIECES_IN_LINE
  );
}

export interface RowPlan {
  readonly start: Pieces;
  readonly stages: readonly Stage[];
  readonly fill?: Fill;
  readonly sign?: PictureLabel['sign'];
  /** The stage whose groups are numbered. */
  readonly counted?: Stage;
  /** For a row that comes later, and for strips that are shorter than another row's. */
  readonly from?: MovePlan;
  readonly length?: number;
}

/** Equal groups in alternating fills. */
export const inGroups = (groups: bigint, each: bigint): Shading[] =>
  repeated(each, groups).map((count, at) => [count, at % 2 === 0 ? 'first' : 'second']);

/** How many pieces each strip has. A decimal has not been cut yet. */
function cutsOf({ wholes, count, size, text }: Pieces): number[] {
  const cut = repeated(text.includes('.') ? 1 : Number(size), (count + size - 1n) / size);
  return wholes + count === 0n ? [Number(size)] : [...repeated(1, wholes), ...cut];
}

/** Each part of the shading, in wholes along its row. */
function spansOf(shading: readonly Shading[], size: bigint): Span[] {
  let end = 0n;
  return shading.map(([count]) => {
    end += count;
    return [Number(end - count) / Number(size), Number(end) / Number(size)];
  });
}

export function stripsAt(
  now: Moment,
  { start, stages, fill = 'first', from: arrival }: RowPlan
): CutWhole[] {
  const reached = stages.filter(({ move }) => now.reached(move));
  const latest = reached.at(-1);
  const amount = amountAfter(start, reached);
  const isNew = latest !== undefined && isCurrent(now, latest.move);
  const cuts = cutsOf(latest?.cutAs ?? amount);
  const earlier =
    isNew && !latest.shading ? cutsOf(amountAfter(start, reached.slice(0, -1))) : cuts;
  const shading = latest?.shading?.() ?? [[allPieces(amount), fill]];
  const spans = spansOf(shading, amount.size);
  const lengths = [start, ...stages.map((each) => each.amount)].map((each) => cutsOf(each).length);

  return repeated(0, Math.max(...lengths)).map((_, strip): CutWhole => {
    const columns = cuts[strip];
    const own = now.item(arrival);
    if (!columns || own.state === 'absent')
      return { state: 'absent', columns: 1, rows: 1, patches: [] };
    const patches = spans.flatMap(([from, to], at): CutWhole['patches'] => {
      const across: Span = [Math.max(0, from - strip), Math.min(1, to - strip)];
      const [, shade] = shading[at];
      const state = isNew && shade !== fill && shade !== 'empty' ? 'new' : 'plain';
      return across[0] < across[1] ? [{ state, across, down: [0, 1], fill: shade }] : [];
    });
    const before = earlier[strip] ?? columns;
    if (before === columns) return { ...own, columns, rows: 1, patches };
    return { state: 'new', columns, rows: 1, patches, earlier: { columns: before, rows: 1 } };
  });
}

/** The longest part of a span that lies on one strip. */
function onOneStrip([from, to]: Span): Span {
  const edge = Math.min(to, Math.floor(from) + 1);
  const end = Math.min(to, edge + 1);
  return edge - from >= end - edge ? [from, edge] : [edge, end];
}

function countsOf(now: Moment, { move, shading, amount }: Stage): StripRow['counts'] {
  return spansOf(shading?.() ?? [], amount.size).map((span, at) => ({
    span: onOneStrip(span),
    label: shownIf(now.answered(move), now.label(at + 1)),
  }));
}

function describe({ rows, multiples }: StripsPicture): Phrase {
  const amounts = inTurn(rows.flatMap((row) => shownIn([...row.before, ...row.after]).slice(-1)));
  const [first = [], second] = multiples.map(([, ...numbers]) => shownIn(numbers));
  if (first.length === 0) return say('moves.fractions.says.strips', { amounts });
  const tables = { first: inTurn(first), second: inTurn(second) };
  return say('moves.fractions.says.stripsAndTables', { amounts, ...tables });
}

export function onStrips(
  name: KeyTaking,
  sum: string,
  moves: readonly MovePlan[],
  rows: readonly RowPlan[],
  timesTables: (now: Moment) => PictureLabel[][] = () => []
): MethodPlan {
  const last = moves[moves.length - 1];
  const ending = rows.flatMap(({ stages }) => stages).find(({ move }) => move === last);
  return planMethod(name, moves, (now) => {
    const multiples = timesTables(now);
    const heading = [
      shownIf(shownIn(multiples.flat()).length === 0, now.label(sum)),
      shownIf(now.reached(last), now.label('=')),
      asResult(now.found(last, ending?.write)),
    ];
    const picture: StripsPicture = {
      kind: 'strips',
      heading,
      multiples,
      rows: rows.map((row) => {
        const { from = moves[0], length = 1 } = row;
        const { before, after } = beforeAndAfter(now, from, row.start, row.stages);
        const isThere = now.item(row.from).state !== 'absent';
        return {
          before: before.map((label) => ({ ...shownIf(isThere, label), sign: row.sign })),
          after,
          length,
          strips: stripsAt(now, row),
          counts: row.counted ? countsOf(now, row.counted) : [],
        };
      }),
    };
    return { ...picture, says: describe(picture) };
  });
}
