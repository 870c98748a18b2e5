export { methodsFor, offersMethod, sizeCheckFor } from './choosing';
export { type Meaning, meaningOf, type PlacedDigit } from './meaning';
export type { Method, MethodLine } from './method';
