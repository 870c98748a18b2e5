/** The questions that each family of methods is checked on: chosen examples, and a generator. */
import * as fc from 'fast-check';

import { explain } from '@/services/questions';

import * as adding from './adding';
import * as dividing from './dividing';
import * as fractions from './fractions';
import * as multiplying from './multiplying';

export const FAMILIES = { adding, multiplying, dividing, fractions };

export const generated = (family, count, seed = 2027) =>
  fc.sample(FAMILIES[family].questions, { seed, numRuns: count, unbiased: true });

/** A question is a sum in plain form, or whatever else `explain` takes. */
export const stepsOf = (question) =>
  explain(typeof question === 'string' ? { mode: 'sum', text: question } : question).steps ?? [];

export const stepsIn = (family, count) =>
  [...FAMILIES[family].examples, ...generated(family, count)].flatMap(stepsOf);
