/** Lets any depth of the engine give up with a message. `catchRefusal` turns that into an outcome. */
import type { Refusal, Refused } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

// Not an Error: a refusal is ordinary, and needs no stack trace.
class RefusalSignal {
  constructor(readonly refused: Refused) {}
}

interface Details extends Pick<Refusal, 'textRange'> {
  readonly mends?: readonly SumQuestion[];
}

export function refuse(message: Phrase, { mends = [], textRange }: Details = {}): never {
  throw new RefusalSignal({ ok: false, refusal: { ...message, textRange }, mends });
}

export function catchRefusal<Result>(work: () => Result): Result | Refused {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof RefusalSignal) return thrown.refused;
    throw thrown;
  }
}
