/**
 * The notes and coins in everyday use, largest first. The US $2 note and $1 coin, both 50¢ coins and
 * the €500 note are too rare. Euros are not rounded, though some countries' shops round to 5c.
 * The drawn sizes and most colours are model-written from memory. The rest is from Unicode CLDR's
 * `cashRounding`, Simple English Wikipedia's "Swiss franc", and:
 *
 * NZD https://smoney.com.au/ufaq/denominations-5
 * AUD https://asitours.com/travel-tips/currency/ and https://satteltdiehuehner.com/tag/nzd/
 * USD https://web.archive.org/web/20220816003325/https://www.usa.gov/currency
 * CAD https://www.smoney.com.au/ufaq-category/cad/
 * GBP http://www.anglik.net/money.htm
 * EUR https://api.hnb.hr/en/currency/euro-banknotes/banknotes-denominations
 *     and http://www.euradvantage.org/characteristics.php
 */
import type { CashColour, Currency, Denomination } from '@/types/money';

const note = (value: number, millimetres: number, colour: CashColour): Denomination => ({
  kind: 'note',
  cents: value * 100,
  millimetres,
  colour,
});

const coin = (
  cents: number,
  millimetres: number,
  colour: CashColour,
  centre?: CashColour
): Denomination => ({ kind: 'coin', cents, millimetres, colour, centre });

export const DENOMINATIONS: Readonly<Record<Currency, readonly Denomination[]>> = {
  NZD: [
    note(100, 155, 'red'),
    note(50, 150, 'purple'),
    note(20, 145, 'green'),
    note(10, 140, 'blue'),
    note(5, 135, 'orange'),
    coin(200, 26.5, 'gold'),
    coin(100, 23, 'gold'),
    coin(50, 25, 'silver'),
    coin(20, 22, 'silver'),
    coin(10, 20.5, 'copper'),
  ],
  AUD: [
    note(100, 158, 'green'),
    note(50, 151, 'yellow'),
    note(20, 144, 'red'),
    note(10, 137, 'blue'),
    note(5, 130, 'pink'),
    coin(200, 20.5, 'gold'),
    coin(100, 25, 'gold'),
    coin(50, 31.5, 'silver'),
    coin(20, 28.5, 'silver'),
    coin(10, 23.5, 'silver'),
    coin(5, 19.5, 'silver'),
  ],
  USD: [
    ...[100, 50, 20, 10, 5, 1].map((value) => note(value, 156, 'green')),
    coin(25, 24, 'silver'),
    coin(10, 18, 'silver'),
    coin(5, 21, 'silver'),
    coin(1, 19, 'copper'),
  ],
  CAD: [
    note(100, 152, 'brown'),
    note(50, 152, 'red'),
    note(20, 152, 'green'),
    note(10, 152, 'purple'),
    note(5, 152, 'blue'),
    coin(200, 28, 'silver', 'gold'),
    coin(100, 26.5, 'gold'),
    coin(25, 24, 'silver'),
    coin(10, 18, 'silver'),
    coin(5, 21, 'silver'),
  ],
  GBP: [
    note(50, 146, 'red'),
    note(20, 139, 'purple'),
    note(10, 132, 'orange'),
    note(5, 125, 'teal'),
    coin(200, 28.5, 'gold', 'silver'),
    coin(100, 23.5, 'gold', 'silver'),
    coin(50, 27.5, 'silver'),
    coin(20, 21.5, 'silver'),
    coin(10, 24.5, 'silver'),
    coin(5, 18, 'silver'),
    coin(2, 26, 'copper'),
    coin(1, 20.5, 'copper'),
  ],
  EUR: [
    note(200, 153, 'yellow'),
    note(100, 147, 'green'),
    note(50, 140, 'orange'),
    note(20, 133, 'blue'),
    note(10, 127, 'red'),
    note(5, 120, 'grey'),
    coin(200, 26, 'silver', 'gold'),
    coin(100, 23, 'gold', 'silver'),
    coin(50, 24, 'gold'),
    coin(20, 22, 'gold'),
    coin(10, 20, 'gold'),
    coin(5, 21, 'copper'),
    coin(2, 19, 'copper'),
    coin(1, 16, 'copper'),
  ],
  CHF: [
    note(1000, 158, 'purple'),
    note(200, 151, 'brown'),
    note(100, 144, 'blue'),
    note(50, 137, 'green'),
    note(20, 130, 'red'),
    note(10, 123, 'yellow'),
    coin(500, 31.5, 'silver'),
    coin(200, 27.5, 'silver'),
    coin(100, 23, 'silver'),
    coin(50, 18, 'silver'),
    coin(20, 21, 'silver'),
    coin(10, 19, 'silver'),
    coin(5, 17, 'gold'),
  ],
};
