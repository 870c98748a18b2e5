/** Rounding to any place: the round number on each side, halfway, and the nearer one. */
import * as z from 'zod/mini';

import {
  choiceField,
  type FormInputs,
  type InputFormat,
  NUMBER_FIELD,
  parseField,
} from '@/services/forms';
import {
  compare,
  decimalText,
  exactText,
  figuresValue,
  floorTo,
  leadingPlace,
  LIMITS,
  lineBetween,
  minus,
  parseNumber,
  parseNumeral,
  parseRational,
  placesForDigits,
  placesOf,
  plus,
  type Rational,
  rational,
  StepRecorder,
  times,
  toPlace,
  unitOf,
  writtenPlaces,
  ZERO,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { defineQuestion, type Solution } from '../defineQuestion';
import { recordSentence, rewriteAsDecimal } from './rewriting';

/** Thousands to hundredths are always offered, so the chips seldom move while a number is typed. */
const USUAL_PLACES = { first: 3, last: -2 };
/** How far a decimal that never ends can be rounded. */
const ENDLESS_DIGITS = 4;

function placesOffered(format: InputFormat, form: FormInputs): number[] {
  const typed = parseField(NUMBER_FIELD, String(form.value ?? ''), format);
  const size = typed.ok ? figuresValue(parseNumeral(typed.value)) : ZERO;
  const decimals =
    placesOf(size) === Infinity
      ? Math.max(ENDLESS_DIGITS, placesForDigits(size, ENDLESS_DIGITS))
      : placesOf(size) - 1;
  // Doubled, so that 870 000 can be rounded up to a million.
  const first = Math.max(USUAL_PLACES.first, leadingPlace(plus(size, size)));
  const last = Math.min(USUAL_PLACES.last, -decimals);
  return Array.from({ length: first - last + 1 }, (_, at) => first - at);
}

export const round = defineQuestion({
  mode: 'round',
  topic: 'everyday',
  group: 'numbers',
  fields: {
    value: NUMBER_FIELD,
    place: choiceField('field.roundTo', {
      schema: z.int().check(z.gte(-LIMITS.place), z.lte(LIMITS.place)),
      choices: placesOffered,
      nameOf: (place) =>
        place < 0 ? phrase('ask.round.decimals', { place: { place }, count: -place }) : { place },
    }),
  },
  solve({ value: { text }, place }) {
    const number = parseNumber(text);
    // A percentage is rounded in its own figures: 12.6% to ones is 13%.
    const sign = number.percent ? '%' : '';
    const value = parseRational(text.replace('%', ''));
    const write = (end: Rational): string => decimalText(end, Math.max(0, -place)) + sign;

    const unit = unitOf(place);
    const floor = floorTo(value, place);
    const middle = plus(floor, times(unit, rational(1n, 2n)));
    const isHalfway = compare(value, middle) === 0;
    if (number.approximate && (isHalfway || -place > writtenPlaces(number.figures)))
      return { refusal: phrase('ask.round.tooFewDigits'), field: 'place' };

    const nearest = toPlace(value, place);
    const [low, high, result] = [floor, plus(floor, unit), nearest].map(write);
    const recorder = new StepRecorder();
    const solution = (note: Phrase, picture: Picture): Solution => ({
      result: exactText(nearest) + sign,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.round.asked', { value: text, place: { place } }),
        found: result,
        headlines: [result],
        notes: [note],
        pictures: [picture],
        value: { kind: number.percent ? 'percent' : 'number', number: result },
      },
    });

    const countIn = phrase('ask.round.rule.neighbours', { place: { place } });
    const decimal = rewriteAsDecimal(recorder, number, place - 1).plain;
    if (compare(value, floor) === 0) {
      recordSentence(recorder, countIn, phrase('ask.round.landsOn', { result }));
      return solution(
        phrase('ask.round.already'),
        lineBetween(write(minus(floor, unit)), text, high)
      );
    }

    const halfway = exactText(middle) + sign;
    const nearer = result === low ? 'low' : 'high';
    const verdict = (shown: string): Phrase =>
      isHalfway
        ? phrase(number.negative ? 'ask.round.halfwayDown' : 'ask.round.halfwayUp', {
            value: shown,
            result,
          })
        : phrase('ask.round.nearer', {
            value: shown,
            result,
            other: nearer === 'low' ? high : low,
          });
    recordSentence(recorder, countIn, phrase('picture.between', { low, value: decimal, high }));
    recordSentence(
      recorder,
      'ask.round.rule.halfway',
      phrase('ask.round.halfwayIs', { result: halfway })
    );
    recordSentence(recorder, 'ask.round.rule.side', verdict(decimal));
    return solution(verdict(text), { ...lineBetween(low, text, high), halfway, nearer });
  },
});
