/** Lets any depth of the engine give up with a message. `orRefused` turns that into an outcome. */
import type { Question } from '@/types/question';
import type { Refusal, Refused } from '@/types/working';

// Not an Error: a refusal is ordinary, and needs no stack trace.
class Halt {
  constructor(readonly refused: Refused) {}
}

export function refuse(refusal: Refusal, mends: readonly Question[] = []): never {
  throw new Halt({ ok: false, refusal, mends });
}

export function orRefused<Result>(work: () => Result): Result | Refused {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof Halt) return thrown.refused;
    throw thrown;
  }
}
