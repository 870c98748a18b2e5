/** Lets any depth of the engine give up with a message. `catchRefusal` turns that into an outcome. */
import type { Refused, TextRange } from '@/types/outcome';
import { asPhrase, type KeyOrPhrase, type Phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

// Not an Error: a refusal is ordinary, and needs no stack trace.
class RefusalSignal {
  constructor(readonly refused: Refused) {}
}

export function refused<Mend = never>(message: KeyOrPhrase, mends: Mend[] = []): Refused<Mend> {
  return { ok: false, refusal: asPhrase(message), mends };
}

/** `part` is the part of the sum that the message is about. */
export function refuse(
  message: KeyOrPhrase,
  part?: TextRange,
  mends: SumQuestion[] = [],
  detail?: Phrase
): never {
  const textRange = part && { start: part.start, end: part.end };
  throw new RefusalSignal({
    ok: false,
    refusal: { ...asPhrase(message), textRange },
    mends,
    detail,
  });
}

export function catchRefusal<Result>(work: () => Result): Result | Refused {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof RefusalSignal) return thrown.refused;
    throw thrown;
  }
}
