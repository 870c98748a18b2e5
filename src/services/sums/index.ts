export * from './answerExtras';
export { faultInFigures, gapFault } from './checkSum';
export * from './explainSum';
