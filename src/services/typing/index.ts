export type { Draft } from './draft';
export * from './calculatorState';
export * from './textInput';
