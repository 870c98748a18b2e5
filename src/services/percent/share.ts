/** Finding a percentage of an amount, which most percent questions start with. */
import {
  amountIn,
  type AmountRules,
  exactText,
  isWhole,
  LIMITS,
  orRefused,
  type Ratio,
  type Worksheet,
} from '@/services/numbers';
import type { Refused } from '@/types/working';

export const PERCENT_RULES: AmountRules = { most: [LIMITS.percentRate, 'percent.rateTooHigh'] };
export const TAX_RULES: AmountRules = { most: [LIMITS.taxRate, 'percent.taxTooHigh'] };

/** Why a rate in plain form cannot be a preset; null if it can. */
export function faultInRate(plain: string, isTax: boolean): Refused<never> | null {
  const checked = orRefused(() => amountIn('rate', plain, isTax ? TAX_RULES : PERCENT_RULES));
  return 'refusal' in checked ? { ...checked, mends: [] } : null;
}

/** Percentages that one easy division finds. */
const EASY = [50n, 25n, 10n];

export function noteShare(sheet: Worksheet, rate: Ratio, whole: string): string {
  const percent = `${exactText(rate)}%`;
  const inReach = isWhole(rate) && rate.top > 0n && rate.top < 100n;
  const easy = inReach ? EASY.find((part) => rate.top % part === 0n) : undefined;
  if (!easy) {
    return sheet.work(
      { key: 'percent.findShare', values: { percent, whole } },
      percent,
      'multiply',
      whole
    );
  }
  const parts = String(100n / easy);
  const count = String(rate.top / easy);
  const values = { easy: `${easy}%`, parts, percent, lots: count };
  const one = sheet.work({ key: 'percent.findEasy', values }, whole, 'divide', parts);
  return count === '1'
    ? one
    : sheet.work({ key: 'percent.scaleUp', values }, one, 'multiply', count);
}
