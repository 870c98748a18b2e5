/** The calculator's keys, and the plain-form character that each one types. */

export const KEY_SIGNS = {
  add: '+',
  subtract: '-',
  multiply: '*',
  divide: '/',
  power: '^',
  root: 'r',
  equals: '=',
  open: '(',
  close: ')',
  unknown: '?',
  point: '.',
  fraction: '|',
  percent: '%',
} as const;

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

export type DigitKey = (typeof DIGITS)[number];
export type SignKey = keyof typeof KEY_SIGNS;
export type NamedKey = SignKey | 'delete' | 'clear' | 'undo';
export type KeyName = DigitKey | NamedKey;

export const isDigit = (text: string | undefined): text is DigitKey =>
  DIGITS.includes(text as DigitKey);

export const KEY_FOR_SIGN = Object.fromEntries(
  Object.entries(KEY_SIGNS).map(([key, sign]) => [sign, key])
) as Readonly<Record<string, SignKey | undefined>>;

/** The signs that each kind of box needs beside the digits. */
export const FIELD_SIGNS = {
  whole: [],
  decimal: ['point'],
  fraction: ['point', 'fraction'],
  signed: ['minus', 'point', 'fraction', 'percent'],
  measure: ['minus', 'point', 'fraction'],
  pack: ['point', 'multiply'],
  time: ['colon'],
} as const;

export type KeypadKind = keyof typeof FIELD_SIGNS;
export type FieldSign = (typeof FIELD_SIGNS)[KeypadKind][number];
export type FieldKey = DigitKey | FieldSign | 'delete';
