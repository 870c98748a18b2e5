export * from './answerPhrases';
export type { QuestionField } from './defineQuestion';
export { explain, explainRounded, type Outcome } from './explain';
export {
  definitionOf,
  type FormMode,
  type FormQuestion,
  modesOf,
  type Question,
  QUESTIONS,
  questionSchema,
} from './registry';
export { type FormInputs, inputsOf, type Submission, submitForm } from './submitForm';
export { summariseEntry } from './summariseEntry';
