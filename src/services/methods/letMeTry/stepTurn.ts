/** The learner's turn at a whole step: its result, with no moves to help. */
import { asTerm, asWorking, isPlainNumber, OPERATE } from '@/services/numbers';
import type { Turn } from '@/types/moves';
import type { BasicOperator, Explained, Step } from '@/types/outcome';
import { phrase } from '@/types/phrase';

/** A turn at a move has a picture, and a turn at a step has none. */
export type AnyTurn = Omit<Turn, 'picture'> & Partial<Pick<Turn, 'picture'>>;

const isBasic = (operation: string): operation is BasicOperator => operation in OPERATE;

/** In −3², the marked part makes 9 and the sum makes −9. */
export const keepsMinus = ({ after, resultStart }: Step): boolean =>
  resultStart === 1 && after.startsWith('-') && isPlainNumber(after);

/** None for a step that only rearranges, or whose outcome is not a number. */
export function stepTurn(step: Step, explained: Explained): AnyTurn | undefined {
  const { steps, kind, result, inFractions = false } = explained;
  const { operation, before, after } = step;
  if (step.line || (!operation && step.index < steps.length - 1)) return undefined;
  if (!operation && kind === 'unknown')
    return { sentence: phrase('letMeTry.askMissing'), answer: result };

  if (keepsMinus(step)) {
    const fact = `${asWorking(before, inFractions)}=?`;
    return { sentence: phrase('moves.signs.askSigned'), fact, answer: after };
  }

  const answer = after.slice(step.resultStart, step.resultEnd).replace(/[()]/g, '');
  if (!isPlainNumber(answer)) return undefined;
  const sentence = phrase('letMeTry.askStep');
  if (!operation || operation === 'round') return { sentence, answer };

  const operands = step.operands.map((operand) => asWorking(operand, inFractions));
  // In 80 + 10%, the marked "10%" stands for 10% of 80.
  const part = step.ruleGivesResult
    ? operands.map(asTerm).join('*')
    : asWorking(before.slice(step.highlightStart, step.highlightEnd), inFractions);
  const calculation = isBasic(operation)
    ? { operator: operation, operands, result: '?' }
    : undefined;
  return { sentence, fact: `${part}=?`, answer, calculation };
}
