/** The signs and words that people write in a sum, by the plain form that they stand for. */
import { spellNumber } from '@/services/words';
import { CHOICES, type Language } from '@/types/settings';

/**
 * Spellings are separated by commas. Beside plain form, `∛` is a cube root, `of` and `off` depend on
 * their neighbours, and words listed under '' only ask for the answer.
 */
type Spellings = Readonly<Record<string, string>>;

const SIGNS: Spellings = {
  '+': '+,➕',
  '-': '-,➖',
  '*': '*,×,✕,✖,⨯,·,⋅,∙,•,∗',
  '/': '/,÷,:,∶,∕,⁄,➗',
  '^': '^,**',
  '(': '(,[,{',
  ')': '),],}',
  '?': '?,□,☐,▢,⬜',
  '=': '=,≈',
  '%': '%',
  '|': '|,f',
  r: '√,sqrt',
  '∛': '∛,³√,cbrt',
};

/** All are read in every language, since a worksheet need not be in the app's. */
const WORDS: Readonly<Record<Language, Spellings>> = {
  en: {
    '+': 'plus,add,and',
    '-': 'minus,take away,subtract,negative,less',
    '*': 'times,multiplied by,groups of,lots of',
    '/': 'divided by,divide,shared by,over,out of',
    '^': 'to the power of,to the power',
    '^2': 'squared',
    '^3': 'cubed',
    '=': 'equals,is',
    '%': 'percent,per cent',
    '1|2': 'half,a half',
    '1|3': 'a third',
    '1|4': 'a quarter',
    r: 'root,root of,the root of,square root,square root of,the square root of',
    '∛': 'cube root,cube root of,the cube root of',
    of: 'of',
    off: 'off,off of,discount on',
    '': "what is,what's,what’s,how much is,calculate,work out,solve,find,evaluate",
  },
  de: {
    '+': 'und,zuzüglich',
    '-': 'weniger,abzüglich',
    '*': 'mal,multipliziert mit',
    '/': 'durch,geteilt durch,dividiert durch',
    '^': 'hoch',
    '^2': 'zum quadrat',
    '=': 'gleich,ist gleich,ist,sind,ergibt',
    '%': 'prozent',
    '1|2': 'hälfte,die hälfte',
    r: 'wurzel,wurzel von,quadratwurzel aus,wurzel aus,die wurzel aus',
    of: 'von',
    off: 'rabatt auf',
    '': 'was ist,was sind,was ergibt,wie viel ist,wie viel sind,wieviel ist,wieviel sind,berechne,rechne,löse',
  },
  mi: {
    '+': 'tāpiri,tapiri,tāpirihia,tāpirihia te',
    '-': 'tango,tangohia,tangohia te',
    '*': 'whakarea,whakarau,whakareatia,whakareatia ki te',
    '/': 'wehe,whakawehe,wehea,wehea ki te',
    '^': 'pū,ki te pū',
    '^2': 'pūrua',
    '^3': 'pūtoru',
    '%': 'ōrau',
    r: 'pūtakerua,pūtakerua o te,te pūtakerua o te',
    of: 'o te',
  },
};

const WHOLES_IN_WORDS = Array.from({ length: 100 }, (_, number) => String(number));
const FRACTIONS_IN_WORDS = '1|2 1|3 2|3 1|4 3|4 1|5 2|5 3|5 4|5 1|6 1|8 1|10'.split(' ');

/** Small numbers as the app itself spells them, with or without a hyphen. */
const numberWords = (language: Language): Spellings =>
  Object.fromEntries(
    [...WHOLES_IN_WORDS, ...FRACTIONS_IN_WORDS].map((plain) => {
      const words = spellNumber(plain, language).toLowerCase();
      return [plain, `${words},${words.replace('-', ' ')}`];
    })
  );

export const MEANINGS: ReadonlyMap<string, string> = new Map(
  [SIGNS, ...Object.values(WORDS), ...CHOICES.language.map(numberWords)]
    .flatMap((table) => Object.entries(table))
    .flatMap(([meaning, all]) => all.split(',').map((spelling) => [spelling, meaning] as const))
);
