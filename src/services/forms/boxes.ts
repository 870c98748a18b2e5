/** The text boxes of a field, so that pasted text can be put into a field of any kind. */
import type { Box, FieldSpec } from './fieldSpec';

export const WHOLE_INPUT: Box<string> = { read: (input) => input, write: (_, text) => text };

type Texts = Readonly<Record<string, string>>;

/** Unless the field lists them, they are the texts of its blank input. */
export function boxesOf(field: FieldSpec): readonly Box[] {
  const { boxes, blank } = field;
  if (boxes) return boxes;
  if (field.textsOf(blank).length === 0) return [];
  if (blank === '') return [WHOLE_INPUT];
  return Object.entries(blank ?? {})
    .filter(([, text]) => text === '')
    .map(([name]): Box<Texts> => ({
      read: (input) => input[name],
      write: (input, text) => ({ ...input, [name]: text }),
    }));
}
