/** How the display gives way on a small phone, so that the sum and its answer or message stay whole. */
import { LARGEST_TEXT_SCALE, TYPE } from '@/theme';

const ROOMY = {
  largestSum: TYPE.huge as number,
  largestAnswer: TYPE.huge as number,
  sumWords: true,
  answerWords: true,
  buttonWords: true,
  greeting: true,
  textScale: LARGEST_TEXT_SCALE as number,
  denseMessage: false,
};

export type DisplayLayout = Readonly<typeof ROOMY>;

/** Each layout is the one before it with one more thing given up. */
const givingUp = (...changes: readonly Partial<DisplayLayout>[]): DisplayLayout[] =>
  changes.reduce<DisplayLayout[]>(
    (layouts, change, at) => [...layouts, { ...layouts[at], ...change }],
    [ROOMY]
  );

export const DISPLAY_LAYOUTS = {
  typing: givingUp(
    { largestSum: TYPE.big, buttonWords: false },
    { textScale: 1.5 },
    { sumWords: false },
    { textScale: 1 },
    { largestSum: TYPE.lead },
    { greeting: false }
  ),
  answer: givingUp(
    { largestSum: TYPE.big, largestAnswer: TYPE.big },
    { sumWords: false },
    { buttonWords: false, textScale: 1.5 },
    { answerWords: false, buttonWords: true },
    { textScale: 1, largestSum: TYPE.title, buttonWords: false },
    { greeting: false },
    { largestSum: TYPE.lead, largestAnswer: TYPE.title }
  ),
  message: givingUp(
    { largestSum: TYPE.big, sumWords: false },
    { largestSum: TYPE.title, greeting: false },
    { denseMessage: true, textScale: 1.5 },
    { textScale: 1.25 },
    { textScale: 1, largestSum: TYPE.lead }
  ),
};
