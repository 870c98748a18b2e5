/** What a user can choose. Each list of choices starts with its default. */
import { CURRENCY_CODES } from './money';

export const CHOICES = {
  language: ['en', 'mi', 'de'],
  font: ['lexend', 'system', 'dyslexic'],
  textSize: ['normal', 'large', 'largest'],
  appearance: ['device', 'light', 'dark'],
  shadeColor: ['none', 'yellow', 'blue', 'green', 'pink', 'peach', 'grey'],
  layout: ['magnitude', 'traditional'],
  digitKeys: ['ramp', 'level', 'wide'],
  signs: ['cross', 'dot'],
  decimalMode: ['auto', 'fixed'],
  decimalSeparator: ['point', 'comma'],
  currency: ['device', ...CURRENCY_CODES, 'none'],
  clock: ['device', 'h12', 'h24'],
  afterEquals: ['workings', 'stay', 'letMeTry'],
} as const;

export type Choices = { readonly [Name in keyof typeof CHOICES]: (typeof CHOICES)[Name][number] };
export type Language = Choices['language'];
export type Separator = Choices['decimalSeparator'];

export const DECIMAL_MARKS: Readonly<Record<Separator, string>> = { point: '.', comma: ',' };

export const DIVISION_FORMS = ['decimal', 'fraction', 'leftOver'] as const;

export type DivisionForm = (typeof DIVISION_FORMS)[number];

/** The name of the method last chosen, by operation. */
export type ChosenMethods = Readonly<Record<string, string | undefined>>;

export interface Settings extends Choices {
  readonly id: number;
  readonly greeting: string;
  readonly shadeStrength: number;
  readonly readAloud: boolean;
  readonly speechRate: number;
  readonly decimalPlaces: number;
  /** The user picked the separator, so it no longer follows the language. */
  readonly separatorChosen: boolean;
  readonly simpleKeypad: boolean;
  readonly wordsOnKeys: boolean;
  readonly numbersInWords: boolean;
  readonly vibration: boolean;
  /** The languages whose missing voice the user has been told about. */
  readonly toldNoVoice: readonly Language[];
  /** The form last chosen for a division of whole numbers. */
  readonly divisionForm: DivisionForm;
  readonly chosenMethods: ChosenMethods;
  /** Entries were deleted, so an empty history is no sign of a new user. */
  readonly hadHistory: boolean;
  readonly onboarded: boolean;
}

/** The keys whose word the user can choose. */
export const WORDED_KEYS = [
  'add',
  'subtract',
  'multiply',
  'divide',
  'power',
  'equals',
  'open',
  'close',
  'unknown',
] as const;

export type WordedKey = (typeof WORDED_KEYS)[number];

export interface KeyLabel {
  readonly key: WordedKey;
  readonly label: string;
  readonly language: Language;
}

/** Rates are decimals in plain form, so that no float touches them. */
export interface TaxPreset {
  readonly id: number;
  readonly name: string;
  readonly ratePercent: string;
  readonly sortOrder: number;
}

export interface PercentPreset {
  readonly id: number;
  readonly value: string;
  readonly sortOrder: number;
}

export const LONGEST_TEXT = { greeting: 40, name: 30, keyWord: 12, presetName: 20 } as const;

export const RANGES = {
  shadeStrength: { least: 0, most: 100, by: 10 },
  speechRate: { least: 0.5, most: 1.5, by: 0.25 },
  decimalPlaces: { least: 0, most: 4, by: 1 },
} as const;
