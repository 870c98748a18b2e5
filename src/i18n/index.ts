export { suggestedWords } from './keyWords';
export { type Run, template } from './messages';
export { createTranslator, I18nContext, type Translator, useTranslator } from './translator';
export { DIGIT_GAP, grouped, type Marks, NO_BREAK } from './sumFormatting';
export { translateGreeting } from './greeting';
