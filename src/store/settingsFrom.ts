/** Checks the saved settings. Every start needs them, so this does without loading zod. */
import { deviceLanguage } from '@/services/device';
import { LANGUAGES } from '@/services/words';
import { CHOICES, DIVISION_FORMS, LONGEST_TEXT, RANGES, type Settings } from '@/types/settings';

import { isRecord } from './unrecognised';

/** Gives what was saved if that is good, or else the default. */
type Check<Value> = (saved: unknown) => Value;

const oneOf =
  <Choice>(choices: readonly Choice[], initial = (): Choice => choices[0]): Check<Choice> =>
  (saved) =>
    choices.find((choice) => choice === saved) ?? initial();

const onOrOff =
  (initial: boolean): Check<boolean> =>
  (saved) =>
    typeof saved === 'boolean' ? saved : initial;

const inRange =
  (name: keyof typeof RANGES, initial: number, isKind = Number.isInteger): Check<number> =>
  (saved) => {
    const { least, most } = RANGES[name];
    const isGood = typeof saved === 'number' && isKind(saved) && saved >= least && saved <= most;
    return isGood ? saved : initial;
  };

const CHECKS = {
  ...Object.fromEntries(Object.entries(CHOICES).map(([name, all]) => [name, oneOf<string>(all)])),
  language: oneOf(CHOICES.language, () => deviceLanguage()),
  greeting: (saved) =>
    typeof saved === 'string' && [...saved].length <= LONGEST_TEXT.greeting ? saved : '',
  shadeStrength: inRange('shadeStrength', 60),
  speechRate: inRange('speechRate', 1, Number.isFinite),
  decimalPlaces: inRange('decimalPlaces', 2),
  readAloud: onOrOff(false),
  separatorChosen: onOrOff(false),
  simpleKeypad: onOrOff(false),
  wordsOnKeys: onOrOff(true),
  numbersInWords: onOrOff(true),
  vibration: onOrOff(true),
  toldNoVoice: (saved) =>
    Array.isArray(saved) && saved.every((code) => CHOICES.language.includes(code)) ? saved : [],
  divisionForm: oneOf(DIVISION_FORMS),
  chosenMethods: (saved) =>
    isRecord(saved) && Object.values(saved).every((name) => typeof name === 'string')
      ? (saved as Settings['chosenMethods'])
      : {},
  hadHistory: onOrOff(false),
  onboarded: onOrOff(false),
} satisfies {
  [Name in Exclude<keyof Settings, 'id' | keyof typeof CHOICES> | 'language']: Check<
    Settings[Name]
  >;
};

/** The good settings in `data`, with defaults for all the others. */
export function settingsFrom(data: unknown): Settings {
  const saved = isRecord(data) ? data : {};
  const checked = Object.entries(CHECKS).map(([name, check]) => [name, check(saved[name])]);
  const found: Omit<Settings, 'id'> = Object.fromEntries(checked);
  const usual = LANGUAGES[found.language].decimalSeparator;
  const decimalSeparator = oneOf(CHOICES.decimalSeparator, () => usual)(saved.decimalSeparator);
  return { id: 1, ...found, decimalSeparator };
}
