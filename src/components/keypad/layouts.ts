/** Which keys go where. The operators stand in a column, one row for each rank. */
import type { KeyName } from '@/types/keys';
import type { Settings } from '@/types/settings';

/** A key that is named twice in a row is twice as wide. */
type Rows = readonly (readonly KeyName[])[];

const MAGNITUDE: Rows = [
  ['point', 'fraction', 'open', 'close'],
  ['percent', 'unknown', 'power', 'power'],
  ['delete', 'delete', 'multiply', 'divide'],
  ['clear', 'undo', 'add', 'subtract'],
  ['equals'],
];

const SIMPLE_MAGNITUDE: Rows = [
  ['point', 'unknown', 'multiply', 'divide'],
  ['delete', 'delete', 'add', 'subtract'],
  ['clear', 'undo', 'equals', 'equals'],
];

const WIDE_DIGITS: Rows = [
  ['0', '1', '2', '3', '4'],
  ['5', '6', '7', '8', '9'],
];

const TRADITIONAL: Rows = [
  ['clear', 'clear', 'undo', 'delete', 'delete'],
  ['fraction', 'percent', 'unknown', 'open', 'close'],
  ['7', '8', '9', 'power', 'power'],
  ['4', '5', '6', 'multiply', 'divide'],
  ['1', '2', '3', 'add', 'subtract'],
  ['0', '0', 'point', 'equals', 'equals'],
];

const SIMPLE_TRADITIONAL: Rows = [
  ['clear', 'clear', 'undo', 'delete', 'delete'],
  ['7', '8', '9', 'unknown', 'unknown'],
  ...TRADITIONAL.slice(3),
];

export type KeypadChoices = Pick<Settings, 'layout' | 'digitKeys' | 'simpleKeypad'>;

/** Whether 0 to 9 stand in one row of their own above the other rows. */
export const hasDigitRow = ({ layout, digitKeys }: KeypadChoices): boolean =>
  layout === 'magnitude' && digitKeys !== 'wide';

export function keyRows(choices: KeypadChoices): Rows {
  if (choices.layout === 'traditional')
    return choices.simpleKeypad ? SIMPLE_TRADITIONAL : TRADITIONAL;
  const rows = choices.simpleKeypad ? SIMPLE_MAGNITUDE : MAGNITUDE;
  return hasDigitRow(choices) ? rows : [...WIDE_DIGITS, ...rows];
}
