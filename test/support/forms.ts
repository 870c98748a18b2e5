/** How a person reaches each registered form and fills it in. A new form is covered by its fields. */
import * as fc from 'fast-check';

import { createTranslator } from '@/i18n';
import { localDate } from '@/services/device/localDate';
import { CLOSED, rowName } from '@/services/forms';
import { inputsOf, submitForm } from '@/services/questions';

import { questionsFor } from './questions';

export const translator = createTranslator({
  language: 'en',
  keyLabels: [],
  today: localDate(),
  decimalSeparator: 'point',
  signs: 'cross',
  uses24Hours: true,
  getCurrency: () => 'NZD',
});
const t = (key): string => translator.toFigures({ key } as never);
const startingWith = (key) => new RegExp(`^${t(key).replace(/[?.()]/g, '\\$&')}`);

/** The controls to press, from the calculator. */
export const wayTo = ({ mode, topic, group }) =>
  ({
    time: () => [t('tab.time'), startingWith(`time.${mode}.name`)],
    percent: () => [t('tab.percent'), /Choose another question/, startingWith(`ask.${mode}.title`)],
    tax: () => [t('tab.percent'), t('percent.topic.tax'), t(`ask.${mode}.way`)],
  })[topic]?.() ?? [
    t('everyday.title'),
    ...(group === 'whichSum' ? [startingWith('story.title')] : []),
    startingWith(`ask.${mode}.title`),
  ];

const boxOf = ({ label, section }) => (section ? `${t(section.title)}: ` : '') + t(label);

const choosing = (field, unit) => [
  { control: new RegExp(`${boxOf(field)}, unit`) },
  { control: new RegExp(`^${t(`unit.name.${unit}`)}( \\(|$)`) },
];

/** For each kind of field, the controls to press and the text to type in each box. */
const ENTRIES = {
  number: (field, text) => [{ box: boxOf(field), text }],
  time: ({ label }, { text }) => [{ box: t(label), text }],
  currency: () => [],
  tip: ({ label }, { unit, text }) => [
    { control: t(`ask.split.tipAs.${unit}`) },
    { box: t(label), text },
  ],
  date({ label }, date) {
    const pageOf = (day) => Math.floor(parseInt(day, 10) / 20);
    const pages = pageOf(date) - pageOf(translator.today);
    return [
      new RegExp(`^${t(label)}: `),
      /^Change the year/,
      ...Array(Math.abs(pages)).fill(pages < 0 ? 'Earlier years' : 'Later years'),
      date.slice(0, 4),
      translator.toFigures({ date, style: 'month', withYear: false }),
      new RegExp(`^${translator.toSpeechText({ date })}`),
    ].map((control) => ({ control }));
  },
  onOrBack: ({ label }, { text, direction }) => [
    { control: t(`date.count.${direction}`) },
    { box: t(label), text },
  ],
  measure: (field, { text, unit }) => [
    { box: boxOf(field), text },
    ...(unit ? choosing(field, unit) : []),
  ],
  unit: choosing,
  unitOf: () => [],
  switch: ({ label }, { on }) => (on ? [{ control: startingWith(label) }] : []),
  choice: ({ nameOf }, choice) => [{ control: translator.toFigures(nameOf(choice)) }],
  duration: ({ label, usuallyMinutes }, input) =>
    ['hours', 'minutes'].map((unit) => ({
      box: `${t(label)}: ${t(`time.${unit}`)}`,
      text: input[unit],
      needsTap: usuallyMinutes && unit === 'hours',
    })),
  name: ({ label }, text) => [{ box: t(label), text, isName: true }],
  optional({ inner, addLabel }, input) {
    if (input === CLOSED || input === null) return [];
    const add = addLabel ? [{ control: startingWith(addLabel) }] : [];
    return [...add, ...entriesFor(inner, input)];
  },
  group: ({ fields, isInUse }, input) =>
    Object.entries(fields).flatMap(([name, field]) =>
      isInUse(name, input, translator) ? entriesFor(field, input[name]) : []
    ),
  list: (list, rows) =>
    rows.flatMap((input, at) => {
      const name = translator.toFigures(rowName(list, at, at === 0 && list.blank.length === 1));
      const inRow = (box) =>
        [name, ...box.split(': ').filter((part) => part !== t(list.row.label))].join(': ');
      return [
        ...(at < list.blank.length ? [] : [{ control: t(list.addLabel) }]),
        ...entriesFor(list.row, input).map((entry) =>
          entry.box ? { ...entry, box: inRow(entry.box) } : entry
        ),
      ];
    }),
};

const entriesFor = (field, input) =>
  ENTRIES[field.kind](field, input).map((entry) => ({ keypad: field.keypad, ...entry }));

/** What to press and type so that a form's fields hold these inputs. */
export const entriesOf = ({ fields }, inputs) =>
  Object.entries(inputs).flatMap(([name, input]) => entriesFor(fields[name], input));

/** Of some questions that have an answer, the one that takes the most different keys to type. */
export function exampleFor(definition) {
  const examples = fc
    .sample(questionsFor(definition), { seed: 13, numRuns: 30 })
    .flatMap((sample: any) => {
      const inputs = inputsOf(sample, undefined, translator);
      const { question, answer } = submitForm(sample.mode, inputs, translator, { places: null });
      // Typed by hand, decimal hours are asked about.
      if (!answer || JSON.stringify(inputs).includes('knownDecimal')) return [];
      const entries = entriesOf(definition, inputs);
      // Nobody types a price as a fraction, so its keypad has no key for that.
      if (
        entries.some(({ keypad, text }) => /decimal|whole|pack/.test(keypad) && text?.includes('/'))
      )
        return [];
      // The currency is that of whichever device the test runs on.
      const { currency: _, ...typed } = question;
      return {
        question: typed,
        inCurrency: question,
        entries,
        keys: new Set(entries.flatMap(({ text = '' }) => [...text.replace(/\d/g, '')])).size,
      };
    });
  return examples.sort((a, b) => b.keys - a.keys)[0];
}
