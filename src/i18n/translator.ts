/** Puts phrases and their values into one language, in figures for the eye or words for the ear. */
import { createContext, useContext } from 'react';

import { exactText, unitOf } from '@/services/numbers';
import {
  LANGUAGES,
  type LinkName,
  piecesName,
  type Spoken,
  sumInWords,
  unhyphenated,
} from '@/services/words';
import type { NamedKey } from '@/types/keys';
import type { Currency, MoneySum } from '@/types/money';
import {
  type MessageKey,
  phrase,
  type Phrase,
  type PhraseValue,
  type ValuesFor,
} from '@/types/phrase';
import type { KeyLabel, Language, Settings } from '@/types/settings';

import { withAbout } from './about';
import { datePhrase } from './days';
import { wordInSum, wordOnKey } from './keyWords';
import { measureInWords, unitAfter } from './measures';
import { type Run, runsOf, template } from './messages';
import { amountSpeller, amountWriter } from './money';
import { DIGIT_GAP, type Marks, marksFor, NO_BREAK, writeSum } from './sumFormatting';
import { durationPhrase, timePhrase } from './times';

type TranslatorSettings = Pick<Settings, 'language' | 'decimalSeparator' | 'signs'> & {
  readonly uses24Hours: boolean;
  readonly keyLabels: readonly KeyLabel[];
  readonly today: string;
  getCurrency?(): Currency | undefined;
};

export interface Translator extends TranslatorSettings {
  readonly marks: Marks;
  /** For new questions. It is a function, so that the device is not asked at start-up. */
  getCurrency(): Currency | undefined;
  t<Key extends MessageKey>(key: Key, ...values: ValuesFor<Key>): string;
  runs(phrase: Phrase): Run[];
  /** With numbers in figures. */
  toFigures(value: PhraseValue): string;
  /** With numbers in words, for print. */
  toWords(value: PhraseValue): string;
  /** With numbers in words and a pause after each part, for speech and screen readers. */
  toSpeechText(...parts: readonly PhraseValue[]): string;
  /** As it would be typed, for a field. */
  toInputText(value: PhraseValue): string;
  /** The same with the true fraction slash, which cannot be taken for a division. */
  toClipboardText(answer: PhraseValue): string;
  sumWords(text: string): Spoken[];
  keyWord(key: NamedKey): string;
}

function placeName(language: Language, place: number): PhraseValue {
  const names = template(language, place < 0 ? 'place.parts' : 'place.wholes').split('/');
  const text = names[place < 0 ? -place - 1 : place];
  return text ? { text } : phrase('place.other', { unit: exactText(unitOf(place)) });
}

export function createTranslator(settings: TranslatorSettings): Translator {
  const { language, keyLabels, uses24Hours } = settings;
  const { before } = LANGUAGES[language];
  const marks = marksFor(settings);
  const links: Record<string, string> = {};
  // The display asks twice for each key: once for its words and once for its spoken name.
  let last = { text: '', spoken: [] as Spoken[] };
  const link = (name: LinkName): string => (links[name] ??= wordInSum(language, keyLabels, name));
  function sumWords(text: string): Spoken[] {
    if (text !== last.text) last = { text, spoken: sumInWords(text, language, link) };
    return last.spoken;
  }

  /** The pause keeps "one hundred, and five" apart from 105. */
  const withPauses = (spoken: readonly Spoken[]): string =>
    spoken.map(({ words, link }, at) => (at === 0 ? '' : link ? ', ' : ' ') + words).join('');

  const renderMoney = (sum: MoneySum, inWords: boolean): string =>
    inWords
      ? withPauses(sumInWords(sum.money, language, link, amountSpeller(sum, language)))
      : writeSum(sum.money, marks, amountWriter(sum, language));

  const runs = (value: Phrase): Run[] => withAbout(runsOf(language, value), language);

  function render(value: PhraseValue, inWords: boolean): string {
    const again = (inner: PhraseValue): string => render(inner, inWords);
    if (typeof value === 'string')
      return inWords ? withPauses(sumWords(value)) : writeSum(value, marks);
    if (typeof value === 'number') return again(String(value));
    if ('key' in value) {
      return (inWords ? runsOf(language, value) : runs(value))
        .map((run, at, all) => {
          if (typeof run === 'string') return run;
          const [text, rest] = [again(run.value), all[at + 1]];
          return inWords && before && typeof rest === 'string' ? before(text, rest) : text;
        })
        .join('');
    }
    if ('money' in value) return renderMoney(value, inWords);
    if ('text' in value) return value.text;
    if ('place' in value) return again(placeName(language, value.place));
    if ('minutes' in value)
      return again(durationPhrase(value.minutes, inWords ? language : undefined));
    if ('date' in value) return again(datePhrase(value, settings, inWords));
    if ('time' in value) return again(timePhrase(value, language, uses24Hours, inWords));
    if ('measure' in value)
      return inWords
        ? measureInWords(value, language)
        : again(value.measure) + unitAfter(value, language);
    if ('pieces' in value) {
      const unnamed = phrase('place.pieces', { piece: `1|${value.pieces}` });
      return piecesName(value.pieces, language, true) ?? again(unnamed);
    }
    const plus = inWords ? `, ${again('+')} ` : ` +${NO_BREAK}`;
    const then = `, ${template(language, 'common.then')} `;
    return value.list.map(again).join({ ',': ', ', '+': plus, then }[value.joiner]);
  }

  const toInputText = (value: PhraseValue): string =>
    render(value, false)
      .replace(new RegExp(`${DIGIT_GAP}|≈${NO_BREAK}`, 'g'), '')
      .replace(/\s/g, ' ')
      .replace('−', '-');

  return {
    ...settings,
    marks,
    getCurrency: settings.getCurrency ?? (() => undefined),
    sumWords,
    t: (key, ...values) => render(phrase(key, ...values), false),
    runs,
    toFigures: (value) => render(value, false),
    toWords: (value) => render(value, true),
    toSpeechText: (...parts) =>
      parts
        .map((part) => unhyphenated(render(part, true)))
        .reduce((said, next) => said + (/[.?!:]$/.test(said) ? ' ' : '. ') + next),
    toInputText,
    toClipboardText: (answer) => toInputText(answer).replace('/', '⁄'),
    keyWord: (key) => wordOnKey(language, keyLabels, key),
  };
}

export const I18nContext = createContext<Translator>(null as never);

export const useTranslator = (): Translator => useContext(I18nContext);
