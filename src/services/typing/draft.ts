/** The sum while it is being typed, and the edits that it allows. */
import { LIMITS, previousAnswerToken, refuse, type Token, tokenise } from '@/services/numbers';
import { faultInFigures } from '@/services/sums';
import { isDigit } from '@/types/keys';
import { phrase } from '@/types/phrase';

export interface Draft {
  readonly text: string;
  readonly cursor: number;
  /** An earlier answer that is shown rounded, and so is edited only as a whole. */
  readonly carried?: string;
}

export const draftOf = (text: string, carried?: string): Draft => ({
  text,
  cursor: text.length,
  carried,
});

const previousAnswerIn = ({ text, carried }: Draft): Token | undefined =>
  carried ? previousAnswerToken(tokenise(text), carried) : undefined;

function checkLimits(next: Draft, textRange: Token | undefined): void {
  if (next.text.length - (next.carried?.length ?? 0) > LIMITS.sumLength) {
    refuse(phrase('sum.tooLong', { most: LIMITS.sumLength }));
  }
  const tokens = tokenise(next.text);
  const earlier = previousAnswerToken(tokens, next.carried);
  let depth = 0;
  for (const token of tokens) {
    depth = Math.max(0, depth + Number(token.text === '(') - Number(token.text === ')'));
    if (depth > LIMITS.bracketDepth) {
      refuse(phrase('sum.tooDeep', { most: LIMITS.bracketDepth }), textRange);
    }
    if (token.kind !== 'number' || token === earlier) continue;
    const fault = faultInFigures(token.text);
    if (fault) refuse(fault, textRange);
    if (token.text.replace(/\D/g, '').length > LIMITS.typedDigits) {
      refuse(phrase('number.tooLong', { most: LIMITS.typedDigits }), textRange);
    }
  }
}

/** Puts text at the cursor, in place of the `over` characters before it. */
export function inserted(draft: Draft, put: string, over: number = 0): Draft {
  const { text, cursor } = draft;
  const front = text.slice(0, cursor - over) + put;
  const next = { ...draft, text: front + text.slice(cursor), cursor: front.length };
  if (draft.carried && !previousAnswerIn(next))
    refuse('typing.carriedWhole', previousAnswerIn(draft));
  const atCursor = tokenise(text).find(({ start, end }) => start < cursor && cursor <= end);
  checkLimits(next, atCursor);
  return next;
}

export function deleted(draft: Draft): Draft {
  if (draft.cursor === 0) return draft;
  const earlier = previousAnswerIn(draft);
  if (earlier?.end !== draft.cursor) return inserted(draft, '', 1);
  return inserted({ ...draft, carried: undefined }, '', earlier.text.length);
}

export function withCursor(draft: Draft, wanted: number): Draft {
  const cursor = Math.max(0, Math.min(draft.text.length, wanted));
  const earlier = previousAnswerIn(draft);
  if (!earlier || cursor <= earlier.start || cursor >= earlier.end) return { ...draft, cursor };
  return { ...draft, cursor: cursor < draft.cursor ? earlier.start : earlier.end };
}

/** A second operator replaces the first, except for a minus that can be a sign. */
export function withOperator(draft: Draft, operator: string, simple: boolean): Draft {
  const front = draft.text.slice(0, draft.cursor);
  const kept = front.replace(/[-+*/^]+$/, '');
  const pending = front.length - kept.length;
  const followsValue = tokenise(kept).pop()?.endsValue;

  const isSign = operator === '-' && followsValue && pending > 0 && !simple;
  return inserted(draft, operator, isSign ? pending - 1 : pending);
}

export function withCharacter(draft: Draft, character: string): Draft {
  const front = draft.text.slice(0, draft.cursor);
  if (character === '.' && !/[\d.]$/.test(front)) return inserted(draft, '0.');
  if (character === '|' && !/[\d?)]$/.test(front)) refuse('typing.topFirst');
  if (character === '%' && !/[\d.?]$/.test(front))
    refuse(phrase('sum.numberBefore', { sign: '%' }));
  const afterLoneZero = isDigit(character) && /(^|[^\d.])0$/.test(front);
  return inserted(draft, character, afterLoneZero ? 1 : 0);
}
