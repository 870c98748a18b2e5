/** Multiplying by 0 or 1, where there is nothing to work out and only something to see. */
import { ONE, plus, type Rational, times, ZERO } from '@/services/numbers';

import {
  fact,
  isZero,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  writtenWorking,
} from '../builders';
import { bracket, equalRows, isInTables, productText, seeAsRows } from './shared';

export function withZero(a: Rational, b: Rational): MethodPlan {
  const name = 'moves.multiplying.name.zero';
  const other = plus(a, b);
  const nothing: MovePlan = {
    sentence: say('moves.multiplying.zero.nothing'),
    question: say('moves.multiplying.askAll'),
    fact: fact(a, 'multiply', b),
  };
  if (isZero(other) || !isInTables(other)) {
    const none = { sentence: say('moves.multiplying.zero.noRows', { size: other }) };
    return planMethod(name, [none, nothing], (now) =>
      writtenWorking([now.label(productText(a, b), none), now.found(nothing, (all) => `=${all}`)])
    );
  }
  const start = { sentence: say('moves.multiplying.zero.emptyRows'), note: productText(a, b) };
  return planMethod(name, [start, nothing], (now) =>
    equalRows(other, ZERO, {
      blocks: [{ ...now.item(), rows: Number(other.numerator) }],
      brackets: [bracket('left', now.label(other)), bracket('right', now.found(nothing))],
    })
  );
}

export function withOne(a: Rational, b: Rational): MethodPlan {
  const size = times(a, b);
  const start = seeAsRows(ONE, size);
  const same: MovePlan = {
    sentence: say('moves.multiplying.staysSame'),
    question: say('moves.multiplying.askAll'),
    fact: fact(a, 'multiply', b),
  };
  return planMethod('moves.multiplying.name.one', [start, same], (now) =>
    equalRows(ONE, size, {
      blocks: [{ ...now.item(), rows: 1 }],
      brackets: [
        bracket('top', now.label(size, start)),
        bracket('left', now.label(1, start)),
        bracket('right', now.found(same)),
      ],
    })
  );
}
