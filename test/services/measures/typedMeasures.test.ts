import { measureSoFar, parseField, unitIn, withText, withUnit } from '@/services/forms';
import { unitsNamed } from '@/services/measures';
import { definitionOf, submitForm } from '@/services/questions';
import { UNITS } from '@/types/units';

import { translatorFor, TRANSLATORS, written } from '../../support/sums';

const english = translatorFor('en');
const { amount } = definitionOf('convert').fields;
const typed = (text, region = 'NZ', before = amount.blank) =>
  withText(amount, before, text, region);

test.each([
  ['1.2kg', '1.2 kg'],
  ['750 Gramm', '750 g'],
  ['750 g ℮', '750 g'],
  ['1,5 Ltr.', '1.5 L'],
  ['6 × 330 ml', '6 × 330 ml'],
  ['6x330ML', '6 × 330 ml'],
  ['1.5 l x 6', '6 × 1.5 L'],
  ['2 EL', '2 tablespoons'],
  ['2 Essloeffel', '2 tablespoons'],
  ['1½ cups', '1 1/2 cups'],
  ['12 fl. oz (US)', '12 US fluid ounces'],
  ['−18 °C', '−18 °C'],
  ['350℉', '350 °F'],
  [`5'7"`, '5 feet 7 inches'],
  ['5 ft 7.5', '5 feet 7.5 inches'],
  ['1 Stunde und 40 Minuten', '1 h 40 min'],
  ["1'250 m", '1 250 m'],
])('%s is read as %s', (text, read) => {
  expect(written(measureSoFar(amount, typed(text), english))).toBe(read);
});

test.each([
  ['750', 'Choose a unit'],
  ['2 Pfund', '“Pfund” is not one of the units'],
  ['20 ms', '“ms” is not one of the units'],
  ['5 m²', 'is not one of the units'],
  ['5 m2', 'one number with one unit'],
  ['1 h 30 s', 'one number with one unit'],
  ['1 h 30 min 5 s', 'one number with one unit'],
  ['5.5 ft 7 in', 'has to be whole'],
  ['0 x 330 ml', 'at least 1 pack'],
  ['2 × 3 × 4 g', "can't be read"],
  ['kg', 'Type a number'],
  ['9 '.repeat(50_000), 'too long'],
])('case %# gets a message', (text, message) => {
  expect(written(parseField(amount, typed(text), english).refusal)).toContain(message);
});

test('a mark that could mean thousands is asked about, and each answer keeps the unit', () => {
  const { mends } = parseField(amount, typed('1,250 kg'), english);
  expect(mends.map(({ input }) => input.text)).toEqual(['1250 kg', '1.250 kg']);
});

test.each([
  ['2 cups', 'NZ', 'cup'],
  ['2 cups', 'US', 'cupUS'],
  ['2 metric cups', 'US', 'cup'],
  ['2 tbsp', 'AU', 'tbspAU'],
  ['1 pint', 'GB', 'pintUK'],
  ['1 pint', 'US', 'pintUS'],
  ['350°', 'US', 'F'],
])('%s in %s is %s', (text, region, unit) => {
  expect(unitIn(amount, typed(text, region))).toBe(unit);
});

test('a chosen unit replaces a typed one, and deleting a typed one leaves its chip', () => {
  expect(withUnit(typed('6 x 330 ml'), 'g')).toMatchObject({ text: '6 × 330', unit: 'g' });
  expect(typed('750', 'NZ', typed('750 m', 'NZ', typed('750 ml'))).unit).toBe('ml');
});

test('inches count only while their box is shown', () => {
  const ask = (unit) =>
    submitForm('convert', { amount: { text: '5', rest: '7', unit }, to: 'cm' }, english, {});
  expect(['ft', 'm'].map((unit) => ask(unit).answer.result)).toEqual(['170.18', '500']);
});

test.each(TRANSLATORS)('each unit that is shown in $language can be typed', ({ t }) => {
  for (const unit of UNITS) {
    const names = [1, 2].map((count) => t(`unit.name.${unit}`, { count }));
    for (const words of [t(`unit.short.${unit}`), ...names])
      expect(unitsNamed(words)).toContain(unit);
  }
});

test.each([
  [
    '750 g',
    'seven hundred and fifty grams',
    'whitu rau rima tekau karamu',
    'siebenhundertfünfzig Gramm',
  ],
  ['1 l', 'one litre', 'kotahi rita', 'ein Liter'],
  ['1 cup', 'one cup', 'kotahi kapu', 'eine Tasse'],
  ['2 ft', 'two feet', 'e rua pūtu', 'zwei Fuß'],
  ['2.1 mi', 'two point one miles', 'rua ira tahi māero', 'zwei Komma eins Meilen'],
  ['1|2 h', 'half an hour', 'haurua hāora', 'eine halbe Stunde'],
  ['1|2 tsp', 'half a teaspoon', 'haurua kokoiti', 'ein halber Teelöffel'],
  ['1|2 kg', 'half a kilogram', 'haurua manokaramu', 'ein halbes Kilogramm'],
  ['3|4 cup', 'three quarters of a cup', 'toru hauwhā kapu', 'drei Viertel Tasse'],
  ['1|1|2 cup', 'one and a half cups', 'tahi me te haurua kapu', 'eineinhalb Tassen'],
  [
    '-~1 C',
    'about minus one degree Celsius',
    'tata ki te tōraro tahi putu tohurau',
    'ungefähr minus ein Grad Celsius',
  ],
])('%s is said rightly', (text, ...said) => {
  const [measure, unit] = text.split(' ');
  expect(TRANSLATORS.map(({ toSpeechText }) => toSpeechText({ measure, unit }))).toEqual(said);
});
