/** How the display gives way on a small phone, so that the sum and its answer or message stay whole. */
import { FONT_SIZES, type FontSizeName, LARGEST_TEXT_SCALE } from '@/theme';

const ROOMY = {
  largestSum: FONT_SIZES.huge as number,
  largestAnswer: FONT_SIZES.huge as number,
  wordSize: 'body' as FontSizeName,
  sumWords: true,
  answerWords: true,
  buttonWords: true,
  scrollerWords: true,
  greeting: true,
  notice: false,
  textScale: LARGEST_TEXT_SCALE as number,
  denseMessage: false,
  /** A message's second sentence, or the note about a key. Either is spoken even if it is not shown. */
  reasons: true,
  /** Otherwise a dialog holds them, unless the message marks a place in the sum. */
  offers: true,
  cursorButtons: false,
  /** Where they do not fit, they are in Workings. */
  formChips: false,
  /** How many are offered. */
  examples: 0,
  /** The words that say how to start. */
  prompt: true,
};

export type DisplayLayout = Readonly<typeof ROOMY>;

type Change = Partial<DisplayLayout>;

/** Each layout is the one before it with one more thing given up. */
const startingWith = (first: Change, ...changes: readonly Change[]): DisplayLayout[] =>
  changes.reduce<DisplayLayout[]>(
    (layouts, change, at) => [...layouts, { ...layouts[at], ...change }],
    [{ ...ROOMY, ...first }]
  );

const givingUp = (...changes: readonly Change[]): DisplayLayout[] => startingWith({}, ...changes);

const ON_TABLET: Change = {
  largestSum: FONT_SIZES.giant,
  largestAnswer: FONT_SIZES.giant,
  wordSize: 'title',
};

const SMALLER_ANSWER: Change = {
  largestSum: FONT_SIZES.title,
  largestAnswer: FONT_SIZES.big,
  sumWords: false,
};

const ANSWER_WITHOUT_CHIPS = startingWith(
  SMALLER_ANSWER,
  { textScale: 1.5 },
  { answerWords: false },
  { textScale: 1 },
  { buttonWords: false },
  { greeting: false, buttonWords: true },
  { scrollerWords: false },
  { buttonWords: false },
  { largestSum: FONT_SIZES.lead, largestAnswer: FONT_SIZES.title },
  { largestSum: FONT_SIZES.body },
  { largestSum: FONT_SIZES.small },
  { reasons: false }
);

const DISPLAY_LAYOUTS = {
  examples: startingWith(
    { examples: 3, buttonWords: false },
    { largestSum: FONT_SIZES.big, textScale: 1.5 },
    { textScale: 1 },
    { prompt: false },
    { examples: 2 },
    { examples: 1 },
    { examples: 3, greeting: false },
    { examples: 1 }
  ),
  typing: givingUp(
    { largestSum: FONT_SIZES.big, buttonWords: false },
    { textScale: 1.5 },
    { sumWords: false },
    { textScale: 1 },
    { largestSum: FONT_SIZES.lead },
    { greeting: false }
  ),
  // The greeting goes before the figures shrink, as they are being aimed at.
  mending: givingUp(
    { buttonWords: false },
    { largestSum: FONT_SIZES.big, textScale: 1.5 },
    { sumWords: false },
    { greeting: false },
    { textScale: 1 },
    { largestSum: FONT_SIZES.lead }
  ),
  // The card is high and narrow, so Paste stays under the sum.
  typingSideways: givingUp(
    { largestSum: FONT_SIZES.big, textScale: 1.5 },
    { sumWords: false },
    { textScale: 1 },
    { largestSum: FONT_SIZES.lead },
    { greeting: false }
  ),
  answer: [ROOMY, ...ANSWER_WITHOUT_CHIPS],
  // The chips outlast the words, or choosing a longer form would take them away.
  answerWithForms: [
    ...startingWith(
      { formChips: true },
      SMALLER_ANSWER,
      { answerWords: false, textScale: 1.5 },
      { greeting: false },
      { largestAnswer: FONT_SIZES.title }
    ),
    ...ANSWER_WITHOUT_CHIPS,
  ],
  message: givingUp(
    { largestSum: FONT_SIZES.big, sumWords: false },
    { largestSum: FONT_SIZES.title, greeting: false },
    { denseMessage: true, textScale: 1.5 },
    { textScale: 1.25 },
    { textScale: 1, largestSum: FONT_SIZES.lead },
    { reasons: false },
    { offers: false }
  ),
};

/**
 * A notice takes the greeting's place. If nothing fits under it, it waits until there is room.
 * The cursor's buttons give way only to a message, which the next key puts away.
 */
export function displayLayouts(
  showing: keyof typeof DISPLAY_LAYOUTS,
  { notice, cursorButtons, onTablet }: Record<'notice' | 'cursorButtons' | 'onTablet', boolean>
): DisplayLayout[] {
  const usual = DISPLAY_LAYOUTS[showing];
  const plain = onTablet ? [{ ...usual[0], ...ON_TABLET }, ...usual] : usual;
  const layouts = cursorButtons ? plain.map((layout) => ({ ...layout, cursorButtons })) : plain;
  const whole = layouts.filter(({ reasons }) => reasons);
  return [
    ...(notice ? whole.map((layout) => ({ ...layout, notice, greeting: false })) : []),
    ...(cursorButtons && showing === 'message' ? [...whole, ...plain] : layouts),
  ];
}
