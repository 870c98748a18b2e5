/** How the display gives way on a small phone, so that the sum and its answer or message stay whole. */
import { FONT_SIZES, LARGEST_TEXT_SCALE } from '@/theme';

const ROOMY = {
  largestSum: FONT_SIZES.huge as number,
  largestAnswer: FONT_SIZES.huge as number,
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
    { largestSum: FONT_SIZES.big, buttonWords: false },
    { textScale: 1.5 },
    { sumWords: false },
    { textScale: 1 },
    { largestSum: FONT_SIZES.lead },
    { greeting: false }
  ),
  answer: givingUp(
    { largestSum: FONT_SIZES.big, largestAnswer: FONT_SIZES.big },
    { sumWords: false },
    { buttonWords: false, textScale: 1.5 },
    { answerWords: false, buttonWords: true },
    { textScale: 1, largestSum: FONT_SIZES.title, buttonWords: false },
    { greeting: false },
    { largestSum: FONT_SIZES.lead, largestAnswer: FONT_SIZES.title }
  ),
  message: givingUp(
    { largestSum: FONT_SIZES.big, sumWords: false },
    { largestSum: FONT_SIZES.title, greeting: false },
    { denseMessage: true, textScale: 1.5 },
    { textScale: 1.25 },
    { textScale: 1, largestSum: FONT_SIZES.lead }
  ),
};
