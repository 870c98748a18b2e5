export { methodsFor, offersMethod, roughEstimateFor } from './methodsFor';
export { type Meaning, meaningOf, type PlacedDigit } from './meaning';
export type { Method, MethodLine } from './method';
