/** A field that may be left out. */
import * as z from 'zod/mini';

import type { KeyTaking } from '@/types/phrase';

import { boxesOf } from './boxes';
import { type InnerField, isBlank, lengthError, mapSaved } from './fieldSpec';

/** The input of a field that waits behind its button. */
export const CLOSED = false;

export interface OptionalFieldSpec<Saved = unknown, Value = unknown> extends InnerField<
  unknown,
  Saved | undefined,
  Value | undefined
> {
  readonly kind: 'optional';
  readonly inner: InnerField;
  readonly addLabel?: KeyTaking;
}

/** Blank gives `undefined`. With `addLabel`, the field is closed until that button is pressed. */
export function optionalField<Saved, Value>(
  inner: InnerField<unknown, Saved, Value>,
  addLabel?: KeyTaking
): OptionalFieldSpec<Saved, Value> {
  const { label, sharedId, dependsOn, holdsMoney } = inner;
  const blank = addLabel ? CLOSED : inner.blank;
  const opened = (input: unknown): unknown => (input === CLOSED ? inner.blank : input);
  return {
    kind: 'optional',
    inner,
    addLabel,
    label,
    sharedId,
    dependsOn,
    holdsMoney,
    blank,
    schema: z.optional(inner.schema),
    inputSchema: z.union([z.literal(CLOSED), inner.inputSchema]),
    boxes: boxesOf(inner).map((box) => ({
      ...box,
      read: (input) => box.read(opened(input)),
      write: (input, text) => box.write(opened(input), text),
    })),
    textsOf: (input) => inner.textsOf(opened(input)),
    lengthError: (input) => lengthError(inner, opened(input)),
    parse: (input, format, form) =>
      isBlank(inner, opened(input))
        ? { ok: true, value: undefined }
        : inner.parse(input, format, form),
    toInput: (saved, format) => (saved === undefined ? blank : inner.toInput(saved, format)),
    check: (saved) => (saved === undefined ? undefined : inner.check(saved)),
    mapInner: (saved, change) => (saved === undefined ? saved : mapSaved(inner, saved, change)),
  };
}
