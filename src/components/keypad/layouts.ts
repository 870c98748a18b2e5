/** Which keys go where. The operators stand in a column, one row for each rank. */
import { MIN_TAP_SIZE, SPACE } from '@/theme';
import type { KeyName } from '@/types/keys';
import type { Settings } from '@/types/settings';

/** A key that is named twice in a row is twice as wide. */
type Rows = readonly (readonly KeyName[])[];

const MAGNITUDE: Rows = [
  ['point', 'fraction', 'open', 'close'],
  ['percent', 'unknown', 'root', 'power'],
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
  ['7', '8', '9', 'root', 'power'],
  ['4', '5', '6', 'multiply', 'divide'],
  ['1', '2', '3', 'add', 'subtract'],
  ['0', '0', 'point', 'equals', 'equals'],
];

const SIMPLE_TRADITIONAL: Rows = [
  ['clear', 'clear', 'undo', 'delete', 'delete'],
  ['7', '8', '9', 'unknown', 'unknown'],
  ...TRADITIONAL.slice(3),
];

const TALLEST_KEY = 76;
/** The height of the row of digits, in ordinary rows. */
const RAMP_ROWS = 1.7;
const LOWEST_RAMP = 68;

type KeypadChoices = Pick<Settings, 'layout' | 'digitKeys' | 'simpleKeypad'>;

interface KeypadLayout {
  readonly rows: Rows;
  readonly rowHeight: number;
  /** Only where 0 to 9 stand in one row of their own above the other rows. */
  readonly rampHeight?: number;
}

function keyRows({ layout, digitKeys, simpleKeypad }: KeypadChoices, mostRows: number): Rows {
  if (layout === 'traditional') return simpleKeypad ? SIMPLE_TRADITIONAL : TRADITIONAL;
  const rows = simpleKeypad ? SIMPLE_MAGNITUDE : MAGNITUDE;
  const all = digitKeys === 'wide' ? [...WIDE_DIGITS, ...rows] : rows;
  // On a small phone on its side, "=" joins the row above it.
  return all.length > mostRows ? [...all.slice(0, -2), all.slice(-2).flat()] : all;
}

export function keypadLayout(
  choices: KeypadChoices,
  height: number,
  windowHeight: number
): KeypadLayout {
  const rows = keyRows(choices, (windowHeight - SPACE.tight) / MIN_TAP_SIZE);
  const hasRamp = choices.layout === 'magnitude' && choices.digitKeys !== 'wide';
  const evenHeight = Math.floor(height / (rows.length + (hasRamp ? RAMP_ROWS : 0)));
  const rowHeight = Math.max(MIN_TAP_SIZE, Math.min(TALLEST_KEY, evenHeight));
  const spare = Math.min(rowHeight * RAMP_ROWS, height - rowHeight * rows.length);
  return { rows, rowHeight, rampHeight: hasRamp ? Math.max(LOWEST_RAMP, spare) : undefined };
}
