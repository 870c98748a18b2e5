/** Notes and coins are known by their colours, so they keep them in the dark and under any tint. */
import type { CashColour } from '@/types/money';

export const CASH_INK = '#1B2437';

export const CASH_COLOURS: Readonly<Record<CashColour, string>> = {
  copper: '#EDBD9C',
  silver: '#DCDFE5',
  gold: '#F7D774',
  grey: '#CBD3CF',
  red: '#F5B3AC',
  orange: '#FBCFA4',
  yellow: '#F7E9A0',
  green: '#BFE0BC',
  teal: '#B0E0DC',
  blue: '#B7D3F5',
  purple: '#D5C0EE',
  pink: '#F3C4E0',
  brown: '#DCC3A0',
};
