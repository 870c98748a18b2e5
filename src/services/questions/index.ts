export * from './answerForms';
export * from './answerPhrases';
export { GROUPS, type QuestionField } from './defineQuestion';
export * from './explain';
// By name: `export *` would define every question as soon as the calculator imports this file.
export {
  definitionOf,
  fieldId,
  type FormMode,
  type FormQuestion,
  modesIn,
  modesOf,
  type Question,
  QUESTIONS,
  questionSchema,
} from './registry';
export { shortenNames } from './shortenNames';
export * from './submitForm';
export * from './summariseEntry';
export * from './stepSpeech';
export { blankBarModel, isStory, type StoryMode } from './stories/barModels';
export { typedBarModel } from './stories/typedBarModel';
