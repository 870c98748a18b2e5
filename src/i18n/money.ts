/** Money as it is written beside its sign, and as people say it. */
import { CENT_PLACES, type Numeral, parseNumeral } from '@/services/numbers';
import { CURRENCIES } from '@/services/numbers/currencies';
import { LANGUAGES, sizeInWords } from '@/services/words';
import type { Currency, Denomination, MoneyFormat } from '@/types/money';
import type { Language } from '@/types/settings';

import { template } from './messages';
import { NO_BREAK } from './sumFormatting';

/** What stands on each side of an amount's figures, with any space. */
export type CurrencySign = Readonly<Record<'before' | 'after', string>>;

export function currencySign(currency: Currency | undefined, language: Language): CurrencySign {
  if (!currency) return { before: '', after: '' };
  const { symbol } = CURRENCIES[currency];
  if (symbol === currency) return { before: symbol + NO_BREAK, after: '' };
  return LANGUAGES[language].money.symbolAfter
    ? { before: '', after: NO_BREAK + symbol }
    : { before: symbol, after: '' };
}

/** Gives each amount of a sum its sign. */
export function amountWriter(
  { currency, factorAt }: MoneyFormat,
  language: Language
): (figures: string, at: number) => string {
  const { before, after } = currencySign(currency, language);
  return (figures, at) => (at === factorAt ? figures : before + figures + after);
}

/** What is written on a note or coin: "$5", "20c". */
export function faceValue(
  { kind, cents }: Denomination,
  currency: Currency,
  language: Language
): string {
  const { symbol, onCoins } = CURRENCIES[currency];
  const isMinor = cents < 100;
  const number = String(isMinor ? cents : cents / 100);
  const unit = template(language, `money.onCoins.${isMinor ? onCoins : 'fr'}`);
  // Francs have no short sign, and "50 Rp." on one line would need a huge coin.
  if (symbol === currency) return number + (kind === 'coin' ? '\n' : NO_BREAK) + unit;
  return isMinor ? number + unit : amountWriter({ currency }, language)(number, 0);
}

/** No unit is named, but the cents are still one number: "seven point thirty". */
function withoutUnits(amount: Numeral, language: Language): string {
  const say = (figures: string): string => sizeInWords(parseNumeral(figures), language);
  const [whole, decimals = ''] = amount.figures.split('.');
  if (Number(decimals) === 0) return say(whole);
  if (decimals.length !== CENT_PLACES || decimals[0] === '0') return say(amount.figures);
  return `${say(whole)} ${LANGUAGES[language].point} ${say(decimals)}`;
}

function withUnits({ figures }: Numeral, currency: Currency, language: Language): string {
  const { counted, and, dropsCents } = LANGUAGES[language].money;
  const say = (number: string): string => sizeInWords(parseNumeral(number), language);
  function named(number: string, unit: 'major' | 'minor'): string {
    const name = template(language, `money.unit.${CURRENCIES[currency][unit]}`, Number(number));
    return `${number.includes('.') ? say(number) : counted(say(number))} ${name}`;
  }

  const [whole, decimals = ''] = figures.split('.');
  const wholeCents = decimals.slice(0, CENT_PLACES).padEnd(CENT_PLACES, '0');
  const partOfCent = decimals.slice(CENT_PLACES).replace(/0+$/, '');
  const cents = partOfCent ? `${wholeCents}.${partOfCent}` : wholeCents;
  if (Number(cents) === 0) return named(whole, 'major');
  if (Number(whole) === 0) return named(cents, 'minor');
  // "Five dollars five" could be taken for 5.50.
  const isClear = dropsCents && !partOfCent && wholeCents[0] !== '0';
  return `${named(whole, 'major')} ${isClear ? say(cents) : `${and} ${named(cents, 'minor')}`}`;
}

/** Says each amount of a sum, and leaves any other number to be said as usual. */
export const amountSpeller =
  ({ currency, factorAt }: MoneyFormat, language: Language) =>
  (amount: Numeral, at: number): string | undefined => {
    if (at === factorAt) return undefined;
    return currency ? withUnits(amount, currency, language) : withoutUnits(amount, language);
  };
