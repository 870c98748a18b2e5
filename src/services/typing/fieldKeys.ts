/** What the keypad's keys do to the text in a form's box. */
import type { FieldKey } from '@/types/keys';
import { DECIMAL_MARKS, type Separator } from '@/types/settings';

export interface FieldText {
  readonly text: string;
  readonly selection: { readonly start: number; readonly end: number };
}

/** The keypad has no letters, so "pm" or "nachm." goes in one piece. */
const LAST_WORDS_OR_CHARACTER = / ?[°a-zß-öø-ž][a-zß-öø-ž. ]*$|[^]$/iu;

/** As on the calculator, a second fraction key makes a mixed number: 2, 3 and 4 give `2 3/4`. */
const withFractionBar = (before: string): string =>
  `${before.replace(/^(\D*\d+)\/(\d+)$/, '$1 $2')}/`;

function edited(before: string, key: FieldKey, selected: boolean, separator: Separator): string {
  if (key === 'delete') return selected ? before : before.replace(LAST_WORDS_OR_CHARACTER, '');
  if (key === 'fraction') return withFractionBar(before);
  const marks: Partial<Record<FieldKey, string>> = {
    point: DECIMAL_MARKS[separator],
    minus: '-',
    multiply: '×',
    percent: '%',
    colon: ':',
  };
  return before + (marks[key] ?? key);
}

export function applyFieldKey(
  { text, selection }: FieldText,
  key: FieldKey,
  separator: Separator
): FieldText {
  const { start, end } = selection;
  const before = edited(text.slice(0, start), key, end > start, separator);
  return {
    text: before + text.slice(end),
    selection: { start: before.length, end: before.length },
  };
}
