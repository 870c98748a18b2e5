import { getLocales } from 'expo-localization';

import { type Currency, CURRENCY_CODES } from '@/types/money';

const REGIONS: Readonly<Record<Currency, string>> = {
  NZD: 'NZ CK NU TK',
  AUD: 'AU',
  USD: 'US PR',
  CAD: 'CA',
  GBP: 'GB',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK AD MC ME SM VA XK',
  CHF: 'CH LI',
};

/** Undefined for a currency that the app does not know. Browsers report only a region. */
export function deviceCurrency(): Currency | undefined {
  const locales = getLocales();
  // A German browser may list "de" and then "en-US", which says nothing about where it is.
  const own = locales.filter(({ languageCode }) => languageCode === locales[0].languageCode);
  const { currencyCode, regionCode } = own.find((locale) => locale.regionCode) ?? locales[0];
  return CURRENCY_CODES.find((code) =>
    currencyCode ? code === currencyCode : REGIONS[code].split(' ').includes(regionCode ?? '')
  );
}
