/** The questions that each family of methods is checked on: chosen examples, and a generator. */
import * as fc from 'fast-check';

import { explain, stepInForm } from '@/services/questions';

import * as adding from './adding';
import * as dividing from './dividing';
import * as fractions from './fractions';
import * as multiplying from './multiplying';
import * as time from './time';

export const FAMILIES = { adding, multiplying, dividing, fractions, time };

export const generated = (family, count, seed = 2027) =>
  fc.sample(FAMILIES[family].questions, { seed, numRuns: count, unbiased: true });

/** A question is a sum in plain form, `{ text, form }`, or whatever else `explain` takes. */
export function stepsOf(question) {
  const { form, ...asked } = typeof question === 'string' ? { text: question } : question;
  const answer = explain({ mode: 'sum', ...asked });
  return (answer.steps ?? []).map((step) => (form ? stepInForm(step, answer, form) : step));
}

export const stepsIn = (family, count) =>
  [...FAMILIES[family].examples, ...generated(family, count)].flatMap(stepsOf);
