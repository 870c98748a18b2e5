export { explain, explainRounded } from './explain';
export * from './answerPhrases';
