export { type Draft, isTypable } from './draft';
export * from './calculatorState';
export * from './textInput';
