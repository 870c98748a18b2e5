/** A short name that the user gives to something. Show it as `{ text }`, so that it stays text. */
import * as z from 'zod/mini';

import { LIMITS, refuse, refused } from '@/services/numbers';
import { type KeyTaking, phrase } from '@/types/phrase';

import { WHOLE_INPUT } from './boxes';
import type { InnerField } from './fieldSpec';

export type NameFieldSpec = InnerField<string, string, string> & { readonly kind: 'name' };

const TOO_LONG = phrase('form.nameTooLong', { most: LIMITS.nameLength });

const isTooLong = (name: string): boolean => [...name].length > LIMITS.nameLength;

export const nameField = (label: KeyTaking): NameFieldSpec => ({
  kind: 'name',
  label,
  blank: '',
  schema: z.string(),
  inputSchema: z.string(),
  boxes: [{ ...WHOLE_INPUT, holdsName: true }],
  textsOf: (input) => [input],
  lengthError: (input) => (isTooLong(input) ? refused(TOO_LONG) : undefined),
  parse: (input) =>
    input.trim() === '' ? refused('form.noName') : { ok: true, value: input.trim() },
  toInput: (name) => name,
  check: (name) => (isTooLong(name) ? refuse(TOO_LONG) : name),
});
