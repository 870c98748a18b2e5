export * from './answerForms';
export * from './answerPhrases';
export { GROUPS, type QuestionField } from './defineQuestion';
export * from './explain';
export * from './registry';
export * from './submitForm';
export * from './summariseEntry';
export * from './stepSpeech';
