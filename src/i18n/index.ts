export { dayName } from './days';
export { suggestedWords } from './keyWords';
export { type Run, template } from './messages';
export { useWording, type Wording, wordingFor, WordingScope } from './wording';
export { DIGIT_GAP, grouped, type Marks, NO_BREAK } from './writing';
