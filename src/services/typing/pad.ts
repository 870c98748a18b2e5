/** The calculator as a value: each key, paste or mend gives the next one. */
import {
  asDecimal,
  asTerm,
  isOperator,
  isPlainNumber,
  LIMITS,
  orRefused,
} from '@/services/numbers';
import { explain } from '@/services/questions';
import { isDigit, KEY_SIGNS, type KeyName } from '@/types/keys';
import type { MessageKey } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';
import type { Separator } from '@/types/settings';
import type { Explained, Refused } from '@/types/working';

import {
  deleted,
  type Draft,
  draftOf,
  inserted,
  withCharacter,
  withCursor,
  withOperator,
} from './draft';
import { readSum } from './pasting';

const UNDO_DEPTH = 500;

export interface Pad {
  readonly draft: Draft;
  readonly answer: Explained | null;
  readonly message: Refused | null;
  /** Oldest first. Answers are worked out again on undo, so that their steps are not kept. */
  readonly past: readonly { readonly draft: Draft; readonly answered: boolean }[];
}

export const BLANK_PAD: Pad = { draft: draftOf(''), answer: null, message: null, past: [] };

export const questionOf = ({ text, carried }: Draft): SumQuestion =>
  carried ? { mode: 'sum', text, carried } : { mode: 'sum', text };

/** Applies an edit, or keeps everything and says why not. */
function edited(pad: Pad, edit: () => Draft): Pad {
  const draft = orRefused(edit);
  if ('refusal' in draft) return { ...pad, message: draft };
  if (draft.text === pad.draft.text && !pad.answer) return { ...pad, draft, message: null };
  const past = [...pad.past.slice(1 - UNDO_DEPTH), { draft: pad.draft, answered: !!pad.answer }];
  return { draft, answer: null, message: null, past };
}

const hinted = (pad: Pad, key: MessageKey): Pad => ({
  ...pad,
  message: { ok: false, refusal: { key }, mends: [] },
});

function workedOut(pad: Pad): Pad {
  const outcome = explain(questionOf(pad.draft));
  return outcome.ok ? { ...pad, answer: outcome, message: null } : { ...pad, message: outcome };
}

function carriedOn({ result, inFractions }: Explained): Draft {
  const size = result.replace('-', '');
  const shownExactly = !(inFractions ? size : asDecimal(size)).includes('~');
  const typable = shownExactly && size.length <= LIMITS.typedDigits;
  return draftOf(asTerm(result), typable ? undefined : size);
}

function afterEquals(pad: Pad): Pad {
  if (pad.answer) return { ...pad, message: null };
  const { text, carried } = pad.draft;
  const lone = isPlainNumber(text);
  if (!text.includes('=') && (lone || /\?(.*[\d.)%])?$/.test(text))) {
    const next = edited(pad, () => inserted(draftOf(text, carried), '='));
    return next.message ? next : hinted(next, lone ? 'typing.otherSideOrEquals' : 'sum.otherSide');
  }
  const number = text.slice(0, -1);
  const loneTwice = text.endsWith('=') && isPlainNumber(number);
  return workedOut(loneTwice ? { ...pad, draft: draftOf(number, carried) } : pad);
}

function undone(pad: Pad): Pad {
  const last = pad.past[pad.past.length - 1];
  if (!last) return { ...pad, message: null };
  const restored = { ...BLANK_PAD, draft: last.draft, past: pad.past.slice(0, -1) };
  return last.answered ? workedOut(restored) : restored;
}

export function afterKey(pad: Pad, key: KeyName, simpleKeypad: boolean): Pad {
  const { draft, answer } = pad;
  switch (key) {
    case 'equals':
      return afterEquals(pad);
    case 'undo':
      return undone(pad);
    case 'clear':
      return edited(pad, () => BLANK_PAD.draft);
    case 'delete':
      return edited(pad, () => (answer ? withCursor(draft, Infinity) : deleted(draft)));
  }
  const character = isDigit(key) ? key : KEY_SIGNS[key];
  const carriesOn = isOperator(character) || key === 'percent' || key === 'fraction';
  const afterAnswer = answer && (carriesOn ? carriedOn(answer) : BLANK_PAD.draft);
  const start = afterAnswer ?? draft;
  return edited(pad, () =>
    isOperator(character)
      ? withOperator(start, character, simpleKeypad)
      : withCharacter(start, character)
  );
}

export const afterCursorMove = (pad: Pad, cursor: number): Pad => ({
  ...pad,
  draft: withCursor(pad.draft, cursor),
  answer: null,
});

export const afterMend = (pad: Pad, { text, carried }: SumQuestion): Pad =>
  edited(pad, () => draftOf(text, carried));

export function afterPaste(pad: Pad, pasted: string, separator: Separator): Pad {
  const put = (text: string): Pad =>
    edited(pad, () => inserted(pad.answer ? BLANK_PAD.draft : pad.draft, text));
  const reading = readSum(pasted, separator);
  if (reading.ok) return put(reading.value);
  const mends = reading.mends
    .map(put)
    .filter((next) => !next.message)
    .map((next) => questionOf(next.draft));
  return { ...pad, message: { ...reading, mends } };
}

/** A number from another screen joins a sum that is waiting for one, or else starts a new sum. */
export function afterReceiving(pad: Pad, answer: Explained): Pad {
  const sent = carriedOn(answer);
  const { text, carried } = pad.draft;
  const joins = !pad.answer && /[-+*/^(=]$/.test(text) && !(carried && sent.carried);
  const fits = text.length + sent.text.length <= LIMITS.sumLength;
  if (joins && fits) return edited(pad, () => draftOf(text + sent.text, carried ?? sent.carried));
  const next = edited(pad, () => sent);
  return pad.answer || text === '' ? next : hinted(next, 'typing.undoRestores');
}
