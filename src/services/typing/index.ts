export { type Draft, isTypable } from './draft';
export * from './calculatorState';
export * from './fieldKeys';
export * from './loneNumber';
export * from './textInput';
export { shownMend, type TimeQuestion } from './reader/timeSums';
