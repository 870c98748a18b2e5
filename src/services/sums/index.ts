export * from './answerExtras';
export { faultInFigures } from './checkSum';
export * from './explainSum';
