/** A sum copied from a worksheet, a message or a web page, turned into plain form. */
import { LIMITS, parseTypedNumber, refused, tidyTyping } from '@/services/numbers';
import type { ParseResult, Refusal } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

/** Spaces and currency marks make pasted text longer than its plain form. */
const LONGEST_PASTE = 5 * LIMITS.sumLength;

/**
 * `2 3/4`; or `3⁄4` with the true fraction slash; or digits with marks and gaps, as in `1 234,5`.
 * Its one group makes `split` give the numbers at odd indexes and the signs between them at even.
 */
const NUMBER =
  /(\d+ \d{1,2}\/\d+(?![\d.,])|(?:\d+ )?\d+⁄\d+|[.,]?\d+(?:(?: ?[.,] ?|['’ ])\d+)*[.,]?)/;

/** `3/4` with no spaces, where it is not part of a decimal, a power or a chain like `8/4/2`. */
const TIGHT_FRACTION = /(?<![\d.,/^])(\d{1,2})\/(\d+)(?![\d.,/])/g;

function withPlainSigns(pasted: string): string {
  const tidy = tidyTyping(pasted);
  // Beside a division sign of another kind, a tight slash makes a fraction: 3/4 ÷ 1/2.
  const text = (/[÷:]| \/ /.test(tidy) ? tidy.replace(TIGHT_FRACTION, '$1⁄$2') : tidy)
    // ¶ marks numbers that must not run together, so that `2²3` is refused and not read as 2^23.
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, (raised) => `^${raised.normalize('NFKC').replace('−', '-')}¶`)
    .replace(/¶(?! ?\d)/g, '')
    .replace(/\*\*/g, '^')
    .replace(/[×✕·⋅∙•∗]/g, '*')
    .replace(/[÷:∕]/g, '/')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/_+|[□☐]/g, '?')
    // A worksheet's `2 + 3 =` or `2 + 3 = ?` only asks for the answer.
    .replace(/^([^?=]*)= ?\??$/, '$1');
  // An x means times, unless it is an equation's only x and no number or bracket follows it.
  const xIsUnknown = /^[^x?]*x(?! ?[\d(])[^x?]*$/i.test(text) && text.includes('=');
  return text.replace(/(?<![a-z])x(?![a-z])/gi, xIsUnknown ? '?' : '*');
}

export function parseTypedSum(pasted: string, separator: Separator): ParseResult<string> {
  if (pasted.length > LONGEST_PASTE) {
    return refused(phrase('sum.tooLong', { most: LIMITS.sumLength }));
  }
  // Every ambiguous number is read one way in the first version, and the other way in the second.
  let versions = ['', ''];
  let ambiguity: Refusal | undefined;
  for (const [at, part] of withPlainSigns(pasted).split(NUMBER).entries()) {
    let readings: readonly string[] = [part.replace(/ /g, '')];
    if (at % 2 === 1) {
      const number = parseTypedNumber(part, separator);
      if (!number.ok && number.mends.length === 0) return number;
      if (!number.ok) ambiguity ??= number.refusal;
      readings = number.ok ? [number.value] : number.mends;
    } else if (part.includes('¶')) {
      return refused('typing.separateNumbers');
    } else {
      const strange = /[^-+*/^()?=% ]{1,12}/u.exec(part);
      if (strange) return refused(phrase('sum.strange', { sign: { text: strange[0] } }));
    }
    if (/\d$/.test(versions[0]) && /^\d/.test(readings[0]))
      return refused('typing.separateNumbers');
    versions = versions.map((text, version) => text + (readings[version] ?? readings[0]));
  }
  if (versions[0] === '') return refused('typing.nothingToPaste');
  return ambiguity ? refused(ambiguity, versions) : { ok: true, value: versions[0] };
}
