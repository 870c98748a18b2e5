export type { Draft } from './draft';
export * from './forms';
export * from './calculatorState';
