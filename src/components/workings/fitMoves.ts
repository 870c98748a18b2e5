/** One layout for all of a method's moves, so that nothing shifts from one to the next. */
import { glyphsOf, needsNotation } from '@/components/notation/glyphs';
import { rowHeight, rowWidth } from '@/components/notation/measure';
import { MARK_WIDTH } from '@/components/notation/Notation';
import type { Size } from '@/components/pictures/moves/drawing';
import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import type { Translator } from '@/i18n';
import { type AppTheme, type FontSizeName, LARGEST_TEXT_SCALE, MIN_TAP_SIZE, SPACE } from '@/theme';
import type { ShownMove } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

export interface WordSizes {
  readonly sentence: FontSizeName;
  readonly fact: FontSizeName;
  readonly textScale: number;
}

/** From the largest. */
export const WORD_SIZES: readonly WordSizes[] = [
  ...[LARGEST_TEXT_SCALE, 1.75, 1.5, 1.25, 1].map(
    (textScale) => ({ sentence: 'lead', fact: 'title', textScale }) as const
  ),
  { sentence: 'body', fact: 'lead', textScale: 1 },
];

export interface MoveLayout {
  /** The height that the picture may grow into, and how much of that it takes. */
  readonly pictureHeight: number;
  readonly filledHeight: number;
  /** Room for the longest sentence with its fact. */
  readonly wordsHeight: number;
  readonly sizes: WordSizes;
}

const LOWEST_PICTURE = 140;
/** Of the window's height, where there is room for a picture to grow. */
const PICTURE_SHARE = 0.34;
const MARK_HEIGHT = 6;

function sentenceHeight(
  sentence: Phrase,
  points: number,
  width: number,
  theme: AppTheme,
  translator: Translator
): number {
  let [lines, line] = [1, ''];
  for (const word of translator.toFigures(sentence).split(' ')) {
    const longer = line ? `${line} ${word}` : word;
    const wraps = line !== '' && theme.estimateTextWidth(longer, points) > width;
    [lines, line] = wraps ? [lines + 1, word] : [lines, longer];
  }
  const drawn = Object.values(sentence.values ?? {}).flatMap((value) =>
    typeof value === 'string' && needsNotation(value)
      ? rowHeight(glyphsOf(value), points, theme)
      : []
  );
  const plain = Math.round(points * theme.fontSpec.leading);
  return Array.from({ length: lines }, (_, at) => drawn[at] ?? plain).reduce((a, b) => a + b);
}

function factHeight(fact: string, points: number, width: number, theme: AppTheme): number {
  const glyphs = glyphsOf(fact);
  const lines = Math.ceil((rowWidth(glyphs, points, theme) + MARK_WIDTH) / width);
  return lines * rowHeight(glyphs, points, theme) + MARK_HEIGHT;
}

/** Large text gives way first, then the picture. */
export function fitMoves(
  moves: readonly ShownMove[],
  { width, height, windowHeight }: Size & { readonly windowHeight: number },
  theme: AppTheme,
  translator: Translator
): MoveLayout {
  function heightOfWords(sizes: WordSizes): number {
    const { scaleFont } = theme.scaledUpTo(sizes.textScale);
    const heights = moves.map((move) => {
      const fact = move.fact ?? ('answer' in move && '?');
      return (
        sentenceHeight(move.sentence, scaleFont(sizes.sentence), width, theme, translator) +
        (fact ? factHeight(fact, scaleFont(sizes.fact), width, theme) : 0)
      );
    });
    return Math.ceil(Math.max(...heights)) + SPACE.hair;
  }

  function heightLeftBy(pictureHeight: number): number {
    const drawn = fitPicture(moves[0].picture, { width, height: pictureHeight }, theme, translator);
    // A picture that is too wide has a button under it.
    return height - drawn.height - (drawn.width > width ? MIN_TAP_SIZE : 0);
  }

  function pictureIn(pictureHeight: number): Pick<MoveLayout, 'pictureHeight' | 'filledHeight'> {
    const frame = { width, height: pictureHeight };
    const { drawnHeight } = fitPicture(moves[0].picture, frame, theme, translator);
    const filledHeight = Math.min(pictureHeight, Math.ceil(drawnHeight) + SPACE.tight);
    return { pictureHeight, filledHeight };
  }

  const inProportion = (width * PHONE_FRAME.height) / PHONE_FRAME.width;
  const grown = Math.floor(Math.min(inProportion, windowHeight * PICTURE_SHARE));
  const full = Math.max(PHONE_FRAME.height, grown);
  const left = heightLeftBy(full);
  const sizes =
    WORD_SIZES.find((each) => heightOfWords(each) <= left) ?? WORD_SIZES[WORD_SIZES.length - 1];
  const wordsHeight = heightOfWords(sizes);
  if (wordsHeight <= left) return { ...pictureIn(full), wordsHeight, sizes };

  const pictureHeight = Math.min(full, Math.max(LOWEST_PICTURE, Math.floor(height - wordsHeight)));
  const spare = Math.max(0, heightLeftBy(pictureHeight));
  return { ...pictureIn(pictureHeight), wordsHeight: Math.min(wordsHeight, spare), sizes };
}
