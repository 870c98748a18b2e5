/** The one reader of a sum, whether it is typed on a keyboard or pasted. */
import {
  decimalMarksIn,
  hasTooManyDigits,
  likelyReadings,
  LIMITS,
  normaliseTyping,
  readFigures,
  refused,
} from '@/services/numbers';
import type { Refused } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

import { dateIn } from './dates';
import { withAnd, withOf, withOff } from './linkingWords';
import { isNumberedList, tokeniseLine, withGaps, withPunctuation, wordsAreNames } from './lists';
import {
  withCents,
  withCubeRoots,
  withLetters,
  withoutFraming,
  withoutLastEquals,
  withRaisedDots,
} from './neighbours';
import { withFractions } from './slashes';
import {
  ambiguityOf,
  plainOf,
  plainTokens,
  type TextTokens,
  tokeniseText,
  withoutHalfTypedEnd,
} from './textTokens';
import { timeIn, type TimeQuestion, timeQuestionsIn } from './timeSums';

/** Spaces, words and currency marks make text longer than its plain form. */
const LONGEST_TEXT = 5 * LIMITS.sumLength;
const LONGEST_QUOTE = 24;
const MOST_OFFERS = 4;
/** `9:00` is not offered as a division by 0. */
const ON_THE_HOUR = /:00\b/;

export interface SumContext {
  readonly separator: Separator;
  readonly uses24Hours: boolean;
  /** What is already in the sum on either side, in plain form. */
  readonly before: string;
  readonly after: string;
  /** While typing, whatever the next key may settle is not yet a problem. */
  readonly stage: 'typing' | 'finished' | 'beforeEquals';
  readonly pasted: boolean;
}

export interface ParsedSum {
  /** In plain form. If there is a problem, it is only for showing, and must not be worked out. */
  readonly plain: string;
  /** Its mends are readings of the text in plain form, or questions for the Time tab. */
  readonly problem?: Refused<string | TimeQuestion>;
}

const TOO_LONG: ParsedSum = {
  plain: '',
  problem: refused(phrase('sum.tooLong', { most: LIMITS.sumLength })),
};

const quoted = (text: string): { text: string } => ({
  text: text.length > LONGEST_QUOTE ? `${[...text].slice(0, LONGEST_QUOTE).join('')}…` : text,
});

function withNumbers(tokens: TextTokens, { separator, stage, pasted }: SumContext): TextTokens {
  const amounts = tokens.flatMap(({ amount }) => amount ?? []);
  const marks = decimalMarksIn(amounts);
  const last = tokens.at(tokens.at(-1)?.kind === 'punctuation' ? -2 : -1);
  // A copied answer may be longer than any number that can be typed.
  const mayBeLong = pasted && amounts.length === 1 && hasTooManyDigits(amounts[0].typed);

  return tokens.map((token) => {
    if (!token.amount) return token;
    const { readings, question } = likelyReadings(token.amount, separator, marks);
    const halfTyped = stage === 'typing' && token === last;
    const [plain = token.typed.replace(/\D/g, '')] = readings;
    if (hasTooManyDigits(plain) && !mayBeLong) {
      const fault = phrase('number.tooLong', { most: LIMITS.typedDigits });
      return { ...token, plain: plain.slice(0, LIMITS.typedDigits), fault };
    }
    if (readings.length === 0) {
      const figures = token.typed.replace(/^[^\d.,]+/, '');
      const mayGrow =
        halfTyped && ['0', '00'].some((more) => readFigures(figures + more).length > 0);
      const fault = phrase('typing.notANumber', { typed: quoted(token.typed) });
      return { ...token, plain, fault: mayGrow ? undefined : fault };
    }
    if (readings.length === 1 || halfTyped) return { ...token, plain };
    return { ...token, plain, ambiguity: ambiguityOf('number', question, [token], readings) };
  });
}

const typedOnly = (tokens: TextTokens): TextTokens => tokens.filter(({ typed }) => typed !== '');

/** Each way to read the whole text. */
function readingsOf(tokens: TextTokens): string[] {
  const first = tokens.find(({ ambiguity }) => ambiguity)?.ambiguity;
  if (!first) return [plainOf(tokens)];
  return first.readings.flatMap((_, way) =>
    readingsOf(
      tokens.map(({ ambiguity, ...token }) =>
        ambiguity?.kind === first.kind
          ? { ...token, plain: ambiguity.readings[way] ?? ambiguity.readings[0] }
          : { ...token, ambiguity }
      )
    )
  );
}

/** The text's tokens between those of the sum around it, with all that cannot be read marked. */
function tokensIn(text: string, context: SumContext): TextTokens {
  const { before, after, stage } = context;
  const own = withNumbers(before === '' ? tokeniseLine(text) : tokeniseText(text), context);
  const all = [...plainTokens(before), ...own, ...plainTokens(after, '', /\s?$/.exec(text)?.[0])];
  return withPunctuation(withLetters(withoutFraming(all), stage === 'beforeEquals'));
}

function parseArithmetic(text: string, context: SumContext): ParsedSum {
  const finished = context.stage !== 'typing';
  const all = tokensIn(finished ? text : withoutHalfTypedEnd(text), context);
  const rules = [
    withFractions,
    withAnd,
    withOf,
    withCents,
    (tokens: TextTokens): TextTokens => withOff(tokens, finished),
    (tokens: TextTokens): TextTokens => withCubeRoots(tokens, finished),
    withRaisedDots,
    withGaps,
    withoutLastEquals,
    typedOnly,
  ];
  const known: TextTokens = all.filter(({ kind }) => kind !== 'strange');
  if (typedOnly(known).length > LIMITS.sumLength) return TOO_LONG;
  const tokens = rules.reduce((read, rule) => rule(read), known);
  const plain = plainOf(tokens);
  const offers = (): string[] => [...new Set(readingsOf(tokens))].slice(0, MOST_OFFERS);

  const fault = tokens.find((token) => token.fault)?.fault;
  const strange = new Set(all.filter(({ kind }) => kind === 'strange').map(({ typed }) => typed));
  if (strange.size > 0) {
    const message = phrase('sum.strange', { sign: quoted([...strange].join(' ')) });
    return { plain, problem: refused(message, !fault && wordsAreNames(all) ? offers() : []) };
  }
  if (fault) return { plain, problem: refused(fault) };
  if (context.pasted && plain === '') return { plain, problem: refused('typing.nothingToPaste') };
  // Until the sum is finished, `2x-3` may become an equation and `1 1` a mixed number.
  const asked = tokens.find(({ ambiguity }) =>
    finished ? ambiguity : ambiguity?.kind === 'number'
  );
  return { plain, problem: asked?.ambiguity && refused(asked.ambiguity.question, offers()) };
}

/** Why text that can be worked out may not be meant as that sum. */
function doubtAbout(text: string): Phrase | undefined {
  const [date, time] = [dateIn(text), timeIn(text)];
  if (date) return phrase('typing.looksLikeDate', { typed: quoted(date) });
  if (time) return phrase('typing.looksLikeTime', { typed: quoted(time) });
  return new Set(text.match(/[$€£¥₹]/g)).size > 1 ? phrase('typing.mixedMoney') : undefined;
}

export function parseTypedSum(typed: string, context: SumContext): ParsedSum {
  if (typed.length > LONGEST_TEXT) return TOO_LONG;
  // The spaces keep a pasted number apart from one beside the cursor.
  const text = normaliseTyping(context.pasted ? ` ${typed} ` : typed);
  if (isNumberedList(text)) return { plain: '', problem: refused('typing.numberedList') };
  const parsed = parseArithmetic(text, context);
  const doubt = doubtAbout(text);
  if (!doubt) return parsed;
  if (context.stage === 'typing') return { plain: parsed.plain };
  const mends = [
    ...(timeIn(text) ? timeQuestionsIn(text, context.separator, context.uses24Hours) : []),
    ...(ON_THE_HOUR.test(text) ? [] : (parsed.problem?.mends ?? [parsed.plain])),
  ];
  return { ...parsed, problem: refused(doubt, mends) };
}
