/** A column that is pasted into one box of a list, from a note, a spreadsheet or a receipt. */
import { CURRENCY, LETTER, LIMITS, normaliseTyping, refused } from '@/services/numbers';
import { phrase } from '@/types/phrase';

import { boxesOf } from './boxes';
import {
  type Box,
  type FieldError,
  type InnerField,
  type InputFormat,
  parseField,
} from './fieldSpec';

/** A box holds one line, so this stands for a line break. No number can be read across it. */
const LINE_MARK = ' ¶ ';
const LINE_BREAK = /[\r\n\u2028\u2029¶]/;

const linesOf = (text: string): string[] => text.split(LINE_BREAK).filter((line) => line.trim());
const hasCells = (text: string): boolean => linesOf(text).length > 1 || text.trim().includes('\t');
const squeezed = (text: string): string => text.replace(/\s/g, '');

/** Whether a box has gained several characters at once, with a space among them. */
export function mayHaveLostLines(before: string, after: string): boolean {
  const shorter = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < shorter && before[start] === after[start]) start++;
  while (start + end < shorter && before.at(-end - 1) === after.at(-end - 1)) end++;
  return /\S\s|\s\S/.test(after.slice(start, after.length - end));
}

/** A box turns pasted line breaks into spaces. This puts them back, if `copied` is what came in. */
export function withLinesRestored(before: string, after: string, copied: string): string | null {
  if (!hasCells(copied) || !squeezed(after).includes(squeezed(copied))) return null;
  const kept = squeezed(after) === squeezed(copied) ? [] : [before];
  return [...kept, ...linesOf(copied)].join(LINE_MARK);
}

const AMOUNT = `[-+]?(?:${CURRENCY} ?)?-?\\d[\\d.,'’]*(?: ?(?:${CURRENCY}|%))?`;
/** A receipt may end a line with the letter of its tax rate. */
const NAME_AND_AMOUNT = new RegExp(
  `^([^]*(?:${LETTER}[.:)]?|%)(?: \\d+(?=\\n))?)\\s(${AMOUNT})(?:\\s[ab*])?$`,
  'i'
);
const HAS_CENTS = /\d[.,]\d\d(?!\d)/;
/** After this, a receipt lists what was paid, the change and the tax. */
const TOTAL = /\b((sub)?total|(zwischen|end)?summe|sum|gesamt\w*|tapeke|due|to pay|zu zahlen)\b/i;
const NOT_AN_ITEM =
  /\b(average|mean|discount|off|sav(e|ed|ings?)|refund|change|cash|eftpos|paid|balance|tax|gst|vat|\w*schnitt|mittelwert|rabatt|rückgeld|gegeben|mwst|toharite)\b/i;

/** The 4.50 of "Milk 2L 4.50". Null if the line could hold another amount, or is no item. */
function amountAfterName(line: string): string | null {
  if (line.length > LIMITS.sumLength) return null;
  const [, name, amount] = NAME_AND_AMOUNT.exec(normaliseTyping(line).trim()) ?? [];
  if (!name || HAS_CENTS.test(name) || NOT_AN_ITEM.test(name)) return null;
  const isForEach = /\d ?[x*]$/i.test(name) || new RegExp(CURRENCY, 'i').test(name);
  const standsOut = !/\d/.test(name) || HAS_CENTS.test(amount) || line.includes('\t');
  return standsOut && !isForEach ? amount : null;
}

export interface PastedRows {
  readonly rows: readonly unknown[];
  readonly leftOutNames: boolean;
}

/** A line that cannot be read stays whole in its row, where it gets a message. */
function inOneBox(
  row: InnerField,
  box: Box,
  lines: readonly string[],
  format: InputFormat
): string[] {
  const total = lines.findIndex((line) => TOTAL.test(line) && /\d/.test(line));
  return lines.map((line, at) => {
    const isItem = total < 0 || at < total;
    const isRead = parseField(row, box.write(row.blank, line), format).ok;
    return (isItem && !isRead && amountAfterName(line)) || line;
  });
}

/** Cells go into the boxes in turn, as in a spreadsheet. The last box takes any that are over. */
function withCells(input: unknown, boxes: readonly Box[], cells: readonly string[]): unknown {
  return boxes.reduce((filled, box, at) => {
    const own = cells.slice(at, at < boxes.length - 1 ? at + 1 : undefined);
    const text = own.flatMap((cell) => cell.trim() || []).join(' ; ');
    return text || at === 0 ? box.write(filled, text) : filled;
  }, input);
}

/** The rows that one becomes when a box of it holds several lines or cells. Otherwise null. */
export function pastedRows(
  row: InnerField,
  input: unknown,
  format: InputFormat
): PastedRows | null {
  const all = boxesOf(row);
  const first = all.findIndex((box) => hasCells(box.read(input)));
  if (first < 0) return null;
  const boxes = all.slice(first);
  let lines = linesOf(boxes[0].read(input));
  // A spreadsheet's row of numbers is a list too.
  if (all.length === 1 && lines.length === 1 && !amountAfterName(lines[0]))
    lines = lines[0].split('\t').filter((cell) => cell.trim());

  const kept = all.length === 1 ? inOneBox(row, boxes[0], lines, format) : lines;
  const blank = row.blankAfter?.(input) ?? row.blank;
  return {
    rows: kept.map((line, at) =>
      withCells(at === 0 ? input : blank, boxes, row.cellsOf?.(line, input) ?? line.split('\t'))
    ),
    leftOutNames: kept.some((line, at) => line !== lines[at]),
  };
}

/** Any such space but the one in a mixed number may have been a line break. */
const BETWEEN_NUMBERS = /(\d) +(?=[.,]?\d+(?!\d| ?[/⁄]))/g;

/** For where the clipboard could not be read: "100 200" is never taken for one number unasked. */
export function severalNumbersError(
  row: InnerField,
  input: unknown,
  format: InputFormat
): FieldError<unknown> | undefined {
  for (const box of boxesOf(row)) {
    const text = box.read(input);
    const joined = text.replace(BETWEEN_NUMBERS, '$1');
    if (box.holdsName || joined === text) continue;
    const apart = box.write(input, text.replace(BETWEEN_NUMBERS, `$1${LINE_MARK}`));
    const asOne = { shown: { text: joined }, input: box.write(input, joined) };
    return refused('list.severalNumbers', [
      { shown: phrase('list.rowForEach'), input: apart },
      ...(parseField(row, input, format).ok ? [asOne] : []),
    ]);
  }
  return undefined;
}
