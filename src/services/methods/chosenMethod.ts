/** The method that a learner last chose for each operation. */
import type { Method } from '@/types/moves';
import type { Step } from '@/types/outcome';
import type { ChosenMethods } from '@/types/settings';

/** A step on a clock or a balance has no operation. */
const kindOf = ({ operation, pictogram }: Step): string => operation ?? pictogram;

/** The chosen one if it suits the step's numbers, or else the best. */
export const methodToOpen = (
  step: Step,
  methods: readonly Method[],
  chosen: ChosenMethods
): Method | undefined => methods.find(({ name }) => name === chosen[kindOf(step)]) ?? methods[0];

export const withChosenMethod = (
  chosen: ChosenMethods,
  step: Step,
  { name }: Method
): ChosenMethods => ({ ...chosen, [kindOf(step)]: name });
