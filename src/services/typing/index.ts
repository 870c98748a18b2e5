export type { Draft } from './draft';
export * from './calculatorState';
