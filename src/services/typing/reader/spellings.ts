/** The signs and words that people write in a sum, by the plain form that they stand for. */
import type { Language } from '@/types/settings';

/**
 * Spellings are separated by commas. Beside plain form, `√` and `∛` are roots, `of` depends on what
 * stands before it, and words listed under '' only ask for the answer.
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
  '√': '√,sqrt',
  '∛': '∛,³√,cbrt',
};

/** All are read in every language, since a worksheet need not be in the app's. */
const WORDS: Readonly<Record<Language, Spellings>> = {
  en: {
    '+': 'plus,add,and',
    '-': 'minus,take away,subtract,negative',
    '*': 'times,multiplied by,groups of,lots of',
    '/': 'divided by,divide,shared by,over,out of',
    '^': 'to the power of,to the power',
    '^2': 'squared',
    '^3': 'cubed',
    '=': 'equals,is',
    '%': 'percent,per cent',
    '1|2*': 'half of',
    '√': 'square root of,the square root of',
    '∛': 'cube root of,the cube root of',
    of: 'of',
    '': "what is,what's,what’s,how much is,calculate,work out,solve,find,evaluate",
  },
  de: {
    '+': 'und',
    '-': 'weniger',
    '*': 'mal,multipliziert mit',
    '/': 'durch,geteilt durch,dividiert durch',
    '^': 'hoch',
    '^2': 'zum quadrat',
    '=': 'gleich,ist gleich,ist,sind,ergibt',
    '%': 'prozent',
    '1|2*': 'hälfte von,die hälfte von',
    '√': 'wurzel,wurzel aus,die wurzel aus',
    of: 'von',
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
    of: 'o te',
  },
};

export const MEANINGS: ReadonlyMap<string, string> = new Map(
  [SIGNS, ...Object.values(WORDS)]
    .flatMap((table) => Object.entries(table))
    .flatMap(([meaning, all]) => all.split(',').map((spelling) => [spelling, meaning] as const))
);
