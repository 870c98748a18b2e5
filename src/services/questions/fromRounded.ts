import { asApproximate } from '@/services/forms';
import { isMoney } from '@/types/money';
import type { AnswerSummary } from '@/types/outcome';
import { phrase, type PhraseValue } from '@/types/phrase';
import { isMeasure } from '@/types/units';

function numberIn(shown?: PhraseValue): unknown {
  if (isMeasure(shown)) return shown.measure;
  return isMoney(shown) ? shown.money : shown;
}

/** What comes from a rounded number says so, and is passed on as not exact. */
export function fromRounded({ found, value, notes = [], ...rest }: AnswerSummary): AnswerSummary {
  const answers = [found, rest.headlineNumber, value?.number].map(numberIn);
  function marked<Shown extends PhraseValue>(shown: Shown): Shown;
  function marked(shown: PhraseValue): PhraseValue {
    if (typeof shown === 'string') return answers.includes(shown) ? asApproximate(shown) : shown;
    if (isMoney(shown)) return { ...shown, money: marked(shown.money) };
    if (isMeasure(shown)) return { ...shown, measure: marked(shown.measure) };
    if (typeof shown === 'number' || !('key' in shown)) return shown;
    const values = Object.entries(shown.values ?? {}).map(([name, part]) => [name, marked(part)]);
    return { ...shown, values: Object.fromEntries(values) };
  }
  return {
    ...rest,
    headlines: rest.headlines.map(marked),
    headlineNumber: rest.headlineNumber && marked(rest.headlineNumber),
    found: marked(found),
    notes: [phrase('form.fromRounded'), ...notes],
    value: value?.number ? { ...value, number: asApproximate(value.number) } : value,
  };
}
