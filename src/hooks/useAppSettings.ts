/** Turns the settings and the device's own choices into the theme and the translator. */
import { isLoaded, loadAsync } from 'expo-font';
import { startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState, useColorScheme, useWindowDimensions } from 'react-native';

import { createTranslator, type Translator } from '@/i18n';
import {
  afterPaint,
  declareAppearance,
  declareLanguage,
  deviceUses24Hours,
} from '@/services/device';
import { deviceCurrency } from '@/services/device/currency';
import { useStoreApi, useStoreSelector } from '@/store';
import { type AppTheme, buildTheme, FONTS } from '@/theme';
import type { Currency } from '@/types/money';
import type { Settings } from '@/types/settings';

import { useSetting } from './useSetting';
import { useToday } from './useToday';

/** Null until the first font is ready. After that, the old font stays until the new one is. */
export function useThemeFromSettings(): AppTheme | null {
  const [wanted] = useSetting('font');
  const [textSize] = useSetting('textSize');
  const [shadeColor] = useSetting('shadeColor');
  const [shadeStrength] = useSetting('shadeStrength');
  const [appearance] = useSetting('appearance');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'device' ? deviceScheme : appearance;
  const { fontScale } = useWindowDimensions();
  const [font, setFont] = useState(() =>
    Object.keys(FONTS[wanted].files).every(isLoaded) ? wanted : null
  );

  useEffect(() => {
    let current = true;
    const show = (): void => (current ? setFont(wanted) : undefined);
    loadAsync(FONTS[wanted].files).then(show, show);
    return () => void (current = false);
  }, [wanted]);

  const theme = useMemo(
    () => font && buildTheme({ font, textSize, shadeColor, shadeStrength }, fontScale, scheme),
    [font, textSize, shadeColor, shadeStrength, fontScale, scheme]
  );

  const page = theme?.palette.page;
  useEffect(() => {
    if (page) declareAppearance(appearance, page);
  }, [appearance, page]);

  return theme;
}

/** The device is asked at most once, when money is first shown. */
function currencyGetter(setting: Settings['currency']): Translator['getCurrency'] {
  if (setting !== 'device') return () => (setting === 'none' ? undefined : setting);
  let asked: { currency?: Currency };
  return () => (asked ??= { currency: deviceCurrency() }).currency;
}

export function useTranslatorFromSettings(): Translator {
  const [language] = useSetting('language');
  const [decimalSeparator] = useSetting('decimalSeparator');
  const [signs] = useSetting('signs');
  const [clock] = useSetting('clock');
  const [currency] = useSetting('currency');
  const getCurrency = useMemo(() => currencyGetter(currency), [currency]);
  const keyLabels = useStoreSelector((state) => state.keyLabels);
  const today = useToday();
  const [device24Hours, setDevice24Hours] = useState(true);

  // The calculator shows no times, so the slow first asking waits until it is painted. Android
  // gives no signal when its setting changes, so it is asked again on coming to the front.
  useEffect(() => {
    const ask = (): void => startTransition(() => setDevice24Hours(deviceUses24Hours()));
    afterPaint(() => afterPaint(ask));
    const watching = AppState.addEventListener('change', ask);
    return () => watching.remove();
  }, []);
  useEffect(() => declareLanguage(language), [language]);

  const uses24Hours = clock === 'device' ? device24Hours : clock === 'h24';
  const translator = useMemo(
    () =>
      createTranslator({
        language,
        decimalSeparator,
        signs,
        uses24Hours,
        keyLabels,
        today,
        getCurrency,
      }),
    [language, decimalSeparator, signs, uses24Hours, keyLabels, today, getCurrency]
  );

  const { reformatFieldInputs } = useStoreApi().getState();
  const before = useRef(translator);
  useLayoutEffect(() => {
    reformatFieldInputs([before.current, translator]);
    before.current = translator;
  }, [reformatFieldInputs, translator]);

  return translator;
}
