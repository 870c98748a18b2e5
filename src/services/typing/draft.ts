/** The sum while it is being typed, and the edits that it allows. */
import {
  catchRefusal,
  GAP,
  hasTooManyDigits,
  liesWithin,
  LIMITS,
  previousAnswerToken,
  radicandsIn,
  refuse,
  type Token,
  tokenise,
} from '@/services/numbers';
import { faultInFigures } from '@/services/sums';
import { isDigit, KEY_FOR_SIGN } from '@/types/keys';
import { phrase } from '@/types/phrase';

export interface Draft {
  readonly text: string;
  readonly cursor: number;
  /** An earlier answer that is shown rounded, and so is edited only as a whole. */
  readonly carried?: string;
  /** The answer that was showing when this sum was started. `8 + 4 = ? + 5` is typed that way. */
  readonly otherSide?: Draft;
}

export const draftOf = (text: string, carried?: string): Draft => ({
  text,
  cursor: text.length,
  carried,
});

const previousAnswerIn = ({ text, carried }: Draft): Token | undefined =>
  carried ? previousAnswerToken(tokenise(text), carried) : undefined;

/** A number in `accepted` may be long: it was pasted whole, as a copied answer is. */
function checkLimits(next: Draft, textRange: Token | undefined, accepted: string): void {
  if (next.text.length - (next.carried?.length ?? 0) > LIMITS.sumLength) {
    refuse(phrase('sum.tooLong', { most: LIMITS.sumLength }));
  }
  const tokens = tokenise(next.text);
  const earlier = previousAnswerToken(tokens, next.carried);
  const radicands = radicandsIn(tokens);
  for (const inner of radicands) {
    if (radicands.filter((outer) => liesWithin(inner, outer)).length > LIMITS.rootDepth)
      refuse(phrase('sum.rootsTooDeep', { most: LIMITS.rootDepth }), textRange);
  }
  let depth = 0;
  for (const token of tokens) {
    depth = Math.max(0, depth + Number(token.text === '(') - Number(token.text === ')'));
    if (depth > LIMITS.bracketDepth) {
      refuse(phrase('sum.tooDeep', { most: LIMITS.bracketDepth }), textRange);
    }
    if (token.kind !== 'number' || token === earlier) continue;
    const fault = faultInFigures(token.text);
    if (fault) refuse(fault, textRange);
    if (hasTooManyDigits(token.text) && !accepted.includes(token.text.replace('%', ''))) {
      refuse(phrase('number.tooLong', { most: LIMITS.typedDigits }), textRange);
    }
  }
}

/** Whether the keys could have made this. It is for a draft that comes from storage. */
export function isTypable(draft: Draft): boolean {
  const { text, cursor, carried = '' } = draft;
  if (cursor > text.length || (carried && !previousAnswerIn(draft))) return false;
  const known = [...text.replace(carried, '')].every(
    (character) => isDigit(character) || character === GAP || character in KEY_FOR_SIGN
  );
  return known && !catchRefusal(() => checkLimits(draft, undefined, text));
}

/** The last character of a value, and the first. */
const VALUE_END = /[\d.|%?)]$/;
const VALUE_START = /^[-\d.|~?(r]/;

export const endsInValue = (text: string): boolean => VALUE_END.test(text);

/** Whether the end of one text and the start of another would be read as one number. */
const wouldJoin = (front: string, back: string): boolean =>
  tokenise(front.slice(-1) + back.slice(0, 1)).some(({ text }) => text.length === 2);

/** Drops each gap that no longer has a value on both sides, but for one at the offset `spared`. */
export function withoutSpareGaps(draft: Draft, spared: number = -1): Draft {
  if (!draft.text.includes(GAP)) return draft;
  let text = '';
  let { cursor } = draft;
  [...draft.text].forEach((character, at) => {
    const stays =
      character !== GAP ||
      ((at === spared || endsInValue(text)) && VALUE_START.test(draft.text.charAt(at + 1)));
    if (stays) text += character;
    else if (at < draft.cursor) cursor--;
  });
  return { ...draft, text, cursor };
}

/** Puts text at the cursor, in place of the `over` characters before it. A sign fills a gap there. */
export function inserted(draft: Draft, put: string, over: number = 0): Draft {
  const { text, cursor } = draft;
  const fillsBefore = text[cursor - over - 1] === GAP && /^[-+*/^=.|]/.test(put);
  const front = text.slice(0, cursor - over - Number(fillsBefore)) + put;
  const fillsAfter =
    text[cursor] === GAP && /[-+*/^=]$/.test(put) && endsInValue(front.slice(0, -1));
  const back = text.slice(cursor + Number(fillsAfter));
  // A gap just ahead of the cursor stays, so that a number can be typed again in front of it.
  const next = withoutSpareGaps(
    { ...draft, text: front + back, cursor: front.length },
    front.length
  );
  if (draft.carried && !previousAnswerIn(next))
    refuse('typing.carriedWhole', previousAnswerIn(draft));
  const atCursor = tokenise(text).find(({ start, end }) => start < cursor && cursor <= end);
  checkLimits(next, atCursor, `${text} ${put}`);
  return next;
}

/** Deletes what is before the cursor. A sign between two values leaves a gap. */
export function deleted(draft: Draft): Draft {
  const { text, cursor } = draft;
  if (cursor === 0) return draft;
  const earlier = previousAnswerIn(draft);
  if (earlier?.end === cursor)
    return inserted({ ...draft, carried: undefined }, '', earlier.text.length);
  const gone = text[cursor - 1];
  // A minus that follows a value takes away, and so is already the sign between the two.
  const subtracts = text[cursor] === '-' && endsInValue(gone);
  const inNumber = isDigit(gone) || gone === '.' || text.slice(0, cursor + 1).endsWith('|?|');
  const leavesGap = !inNumber && gone !== GAP && !subtracts;
  return inserted(draft, leavesGap ? GAP : '', 1);
}

/** Whether the cursor stands just after a gap that keeps two numbers from being one. */
export const isAfterPartingGap = ({ text, cursor }: Draft): boolean =>
  text[cursor - 1] === GAP && wouldJoin(text.slice(0, cursor - 1), text.slice(cursor));

export function withCursor(draft: Draft, wanted: number): Draft {
  const cursor = Math.max(0, Math.min(draft.text.length, wanted));
  const earlier = previousAnswerIn(draft);
  if (!earlier || cursor <= earlier.start || cursor >= earlier.end) return { ...draft, cursor };
  return { ...draft, cursor: cursor < draft.cursor ? earlier.start : earlier.end };
}

/** The operators before the cursor that a new one replaces: all, unless it is a negative sign. */
export function replacedBy({ text, cursor }: Draft, operator: string, simple: boolean): string {
  const kept = text.slice(0, cursor).replace(/[-+*/^]+$/, '');
  const pending = text.slice(kept.length, cursor);
  return operator === '-' && endsInValue(kept) && !simple ? pending.slice(1) : pending;
}

export const withOperator = (draft: Draft, operator: string, simple: boolean): Draft =>
  inserted(draft, operator, replacedBy(draft, operator, simple).length);

export function withCharacter(draft: Draft, character: string): Draft {
  const afterGap = draft.text[draft.cursor - 1] === GAP;
  // These belong to the number before a gap.
  const reachesBack = afterGap && '.|%'.includes(character);
  const front = draft.text.slice(0, draft.cursor - Number(reachesBack));
  if (character === '.' && !/[\d.]$/.test(front)) return inserted(draft, '0.');
  if (character === '|' && !/[\d?)]$/.test(front)) refuse('typing.topFirst');
  if (character === '%' && !/[\d.?]$/.test(front))
    refuse(phrase('sum.numberBefore', { sign: '%' }));
  const afterLoneZero = isDigit(character) && /(^|[^\d.])0$/.test(front);
  return inserted(draft, character, afterLoneZero ? 1 : 0);
}
