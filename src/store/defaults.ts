/** What a fresh install starts with. */
import { deviceLanguage } from '@/services/device';
import { LANGUAGES } from '@/services/words';
import type { Language, Settings } from '@/types/settings';

import type { SavedData } from './savedData';

export const defaultSettings = (language: Language = deviceLanguage()): Settings => ({
  id: 1,
  greeting: '',
  language,
  font: 'lexend',
  textSize: 'normal',
  shadeColor: 'none',
  shadeStrength: 60,
  readAloud: false,
  speechRate: 1,
  layout: 'magnitude',
  digitKeys: 'ramp',
  simpleKeypad: false,
  wordsOnKeys: true,
  numbersInWords: true,
  vibration: true,
  signs: 'cross',
  decimalMode: 'auto',
  decimalPlaces: 2,
  decimalSeparator: LANGUAGES[language].decimalSeparator,
  separatorChosen: false,
  clock: 'device',
  afterEquals: 'workings',
  toldNoVoice: [],
  onboarded: false,
});

export const DEFAULT_LISTS: Omit<SavedData, 'settings'> = {
  keyLabels: [],
  taxPresets: ['10', '15', '20'].map((ratePercent, at) => ({
    id: at + 1,
    name: '',
    ratePercent,
    sortOrder: at,
  })),
  percentPresets: ['5', '10', '20', '25', '50'].map((value, at) => ({
    id: at + 1,
    value,
    sortOrder: at,
  })),
  history: [],
};
