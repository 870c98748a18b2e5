/** The five kinds of word problem, and the bars that stand for each. */
import { MOST_CUTS, ONE, type Rational, repeated, shareOf } from '@/services/numbers';
import type { Fill, PartWholeBars, Portion } from '@/types/pictures';

export type StoryNumber = 'first' | 'second' | 'whole';

interface Story {
  /** How the first and second number make the whole. To multiply, the first counts the groups. */
  readonly operator: 'add' | 'multiply';
  /** The number that is most often asked for. */
  readonly usuallyFinds: StoryNumber;
  readonly fills: Readonly<Record<StoryNumber, Fill>>;
}

const GROUP_FILLS = { whole: 'empty', first: 'first', second: 'first' } as const;

export const STORIES = {
  putTogether: {
    operator: 'add',
    usuallyFinds: 'whole',
    fills: { whole: 'empty', first: 'first', second: 'second' },
  },
  takeAway: {
    operator: 'add',
    usuallyFinds: 'second',
    fills: { whole: 'empty', first: 'gone', second: 'first' },
  },
  howManyMore: {
    operator: 'add',
    usuallyFinds: 'second',
    fills: { whole: 'first', first: 'second', second: 'empty' },
  },
  equalGroups: { operator: 'multiply', usuallyFinds: 'whole', fills: GROUP_FILLS },
  shareOut: { operator: 'multiply', usuallyFinds: 'second', fills: GROUP_FILLS },
} as const satisfies Record<string, Story>;

export type StoryMode = keyof typeof STORIES;

export const isStory = (mode: string): mode is StoryMode => mode in STORIES;

type Known = Readonly<Partial<Record<StoryNumber | 'leftOver', Rational>>>;
type Parts = Pick<PartWholeBars, 'parts' | 'places'>;

/** What is drawn until the numbers are known. */
const BLANK = { firstShare: 0.6, groups: 4 };

function twoParts({ fills }: Story, { first, whole }: Known): Parts {
  const share = first && whole ? shareOf(first, whole) : BLANK.firstShare;
  return {
    parts: [
      { share, fill: fills.first },
      { share: 1 - share, fill: fills.second },
    ],
    places: { first: share / 2, second: (1 + share) / 2 },
  };
}

export const LEFT_OVER_FILL = 'second';

function equalGroups({ fills: { second: fill } }: Story, { first, whole, leftOver }: Known): Parts {
  const groups = first ? shareOf(first, ONE) : BLANK.groups;
  const grouped = whole && leftOver ? 1 - shareOf(leftOver, whole) : 1;
  const [full, share] = [Math.floor(groups), groups && grouped / groups];
  const group: Portion = { share, fill };
  const rest: Portion = { share: 1 - full * share, fill: LEFT_OVER_FILL };
  const fullGroups =
    full > MOST_CUTS ? [{ share: (full - 1) * share, fill }, group] : repeated(group, full);
  return {
    parts: leftOver || groups > full ? [...fullGroups, rest] : fullGroups,
    places: full > 0 ? { second: (full - 0.5) * share } : {},
  };
}

export function barModelOf(mode: StoryMode, known: Known, unknown?: StoryNumber): PartWholeBars {
  const story: Story = STORIES[mode];
  return {
    ...(story.operator === 'add' ? twoParts : equalGroups)(story, known),
    wholeFill: story.fills.whole,
    wholeFirst: story.usuallyFinds !== 'whole',
    unknown,
  };
}

export const blankBarModel = (mode: StoryMode): PartWholeBars =>
  barModelOf(mode, {}, STORIES[mode].usuallyFinds);
