/** The calculator, worked from a keyboard and the clipboard. */
import { shownAnswer } from '@/services/questions';
import { applyPaste, applyPress, applyTyped, BLANK_CALCULATOR } from '@/services/typing';

const NAMED_KEYS = { '⌫': 'delete', '⏎': 'equals' };

export const typeText = (text, separator = 'point', start = BLANK_CALCULATOR) =>
  [...text].reduce(
    (state, key) =>
      NAMED_KEYS[key]
        ? applyPress(state, NAMED_KEYS[key], false)
        : applyTyped(state, key, separator),
    start
  );

export const pasteText = (text, separator = 'point', start = BLANK_CALCULATOR) =>
  applyPaste(start, text, separator);

/** Presses "=", and again if the first only typed its sign after a lone number. */
export function worked(state) {
  const next = applyPress(state, 'equals', false);
  return next.draft.text.endsWith('=') ? applyPress(next, 'equals', false) : next;
}

/** The answer as shown, or the message's key with its offers. */
export function outcomeOf(state) {
  const { message, answer } = worked(state);
  if (!message) return shownAnswer(answer, null);
  return [message.refusal.key, ...message.mends.map((mend) => mend.text ?? mend)];
}
