/** The forms that fit an answer, and the one that is shown. */
import {
  absRational,
  asAnswer,
  asDecimal,
  asWorking,
  beforeRounding,
  compare,
  fractionText,
  isCount,
  isPlainNumber,
  isWhole,
  ONE,
  parseNumber,
  parseNumeral,
  parseRational,
  tenTo,
  tokenise,
  withMoreDigits,
  withSecondPlace,
  writeNumber,
} from '@/services/numbers';
import {
  ANSWER_FORMS,
  type AnswerForm,
  type ExactNumber,
  type Explained,
  type Step,
} from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import { DIVISION_FORMS, type DivisionForm } from '@/types/settings';

/** Past this, a fraction tells a reader less than its decimal does. */
const LARGEST_USEFUL_DENOMINATOR = 100n;
/** Past this, what is shared no longer fits in a sentence. */
const MOST_TO_SHARE = tenTo(12);

export interface FormChoice {
  /** The user's fixed decimal places; null means automatic. */
  readonly places: number | null;
  /** What was chosen for this very sum. */
  readonly chosen?: AnswerForm;
  readonly divisionForm?: DivisionForm;
}

export interface ShownAnswer {
  readonly form: AnswerForm;
  /** All that fit, with `form` among them. */
  readonly forms: readonly AnswerForm[];
  /** A number in plain form, or "3, with 2 left over". */
  readonly value: string | Phrase;
  readonly exact: ExactNumber;
}

/** The answer before any form is chosen. */
export const shownAnswer = (
  { result, inFractions = false, twoPlaces }: Explained,
  places: number | null
): string => withSecondPlace(asAnswer(result, inFractions, places), twoPlaces && places === null);

/** For a sum of whole numbers that ends by dividing two of them. */
function wholeDivision({
  kind,
  steps,
  result,
}: Explained): Record<'amount' | 'groups', bigint> | null {
  const last = steps.at(-1);
  if (kind !== 'arithmetic' || last?.operation !== 'divide' || last.after !== result) return null;
  const operands = last.operands.map(parseNumber);
  const typed = tokenise(steps[0].before).flatMap(({ numeral }) => numeral ?? []);
  if (parseNumeral(result).negative || ![...operands, ...typed].every(isCount)) return null;
  const [amount, groups] = operands.map(({ value }) => value.numerator);
  return { amount, groups };
}

export function wholeAndLeftOver(answer: Explained): Record<'whole' | 'left', string> | null {
  const division = wholeDivision(answer);
  if (!division) return null;
  const { amount, groups } = division;
  if (amount < groups || amount % groups === 0n || amount >= MOST_TO_SHARE) return null;
  return { whole: String(amount / groups), left: String(amount % groups) };
}

function withLeftOver(answer: Explained): Phrase | null {
  const values = wholeAndLeftOver(answer);
  return values && phrase('answer.leftOver', values);
}

function unrounded({ result }: Explained, percent: boolean): string {
  const number = parseNumber(result);
  return number.percent === percent ? result : writeNumber({ ...number, percent }, false).plain;
}

/** The answer in each form, or null where that would be false or of no use. */
function inEachForm(
  answer: Explained,
  places: number | null
): Record<AnswerForm, string | Phrase | null> & { decimal: string } {
  const { value, approximate, percent } = parseNumber(answer.result);
  const result = unrounded(answer, false);
  const decimal = shownAnswer({ ...answer, result, inFractions: false }, places);
  const hasParts = !isWhole(value);
  const readable = answer.inFractions || value.denominator <= LARGEST_USEFUL_DENOMINATOR;
  const longer = parseNumber(withMoreDigits(result));
  const isShare = !isWhole(longer.value) && compare(absRational(value), ONE) < 0;
  const asShare = isShare ? asDecimal(unrounded(answer, true), places) : null;
  return {
    decimal,
    fraction: hasParts && readable && !approximate ? fractionText(value) : null,
    leftOver: withLeftOver(answer),
    percent: percent ? shownAnswer(answer, places) : asShare,
    moreDigits: compare(longer.value, parseRational(decimal)) === 0 ? null : longer.plain,
  };
}

export function answerInForm(
  answer: Explained,
  { places, chosen, divisionForm }: FormChoice
): ShownAnswer {
  const written = inEachForm(answer, places);
  const wanted: (AnswerForm | undefined)[] = [
    chosen,
    wholeDivision(answer) ? divisionForm : undefined,
    parseNumeral(answer.result).percent ? 'percent' : undefined,
    answer.inFractions && places === null ? 'fraction' : undefined,
  ];
  const form = wanted.find((each) => each && written[each]) ?? 'decimal';
  const value = written[form] ?? written.decimal;
  // As one number, "3, with 2 left over" is most like 3⅖.
  const number = form === 'leftOver' ? written.fraction : value;
  const isExact = typeof number === 'string' && !parseNumeral(number).approximate;
  return {
    form,
    forms: ANSWER_FORMS.filter((each) => written[each]),
    value,
    exact: {
      plain: isExact ? number : unrounded(answer, form === 'percent'),
      seenAsWritten: isExact,
    },
  };
}

/** The form, if choosing it for this answer chooses it for every division of whole numbers. */
export const asDivisionForm = (answer: Explained, form: AnswerForm): DivisionForm | undefined =>
  wholeDivision(answer) ? DIVISION_FORMS.find((each) => each === form) : undefined;

function stepResult(
  result: string,
  { twoPlaces }: Explained,
  form: AnswerForm,
  places: number | null
): string {
  if (form === 'fraction') return asAnswer(result, true, null);
  if (form === 'moreDigits') return withMoreDigits(result);
  const decimal = parseNumeral(result).fraction ? asDecimal(result) : asWorking(result, false);
  // Beside an answer fixed at ≈ 20.9, a step that ended in ≈ 20.95 would look wrongly rounded.
  const roundsAgain = places !== null && decimal !== result && parseNumeral(decimal).approximate;
  return roundsAgain ? beforeRounding(result, places) : withSecondPlace(decimal, twoPlaces);
}

/** The last step ends in the answer's own form, so that the two never look like different numbers. */
export function stepInForm(
  given: Step,
  answer: Explained,
  form: AnswerForm,
  places: number | null = null
): Step {
  if (given.form) return given;
  const inFractions = answer.inFractions || form === 'fraction';
  const step: Step =
    given.operation === 'divide' ? { ...given, form: inFractions ? 'fraction' : 'decimal' } : given;
  if (step.line || step.index < answer.steps.length - 1) return step;
  const leftOver = form === 'leftOver' && withLeftOver(answer);
  if (leftOver) {
    const sum = step.operands.join('/');
    return { ...step, form, line: phrase('answer.shared', { sum, result: leftOver }) };
  }
  const { after, resultStart, resultEnd } = step;
  const worked = after.slice(resultStart, resultEnd);
  if (!isPlainNumber(worked) || (answer.inFractions && !parseNumeral(worked).approximate))
    return step;
  const result = stepResult(worked, answer, form, places);
  return {
    ...step,
    after: after.slice(0, resultStart) + result + after.slice(resultEnd),
    resultEnd: resultStart + result.length,
  };
}
