/** The sum in words. Lines break at operators, whose words are set apart from the numbers. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps, NumberWords } from '@/components/common';
import { useTranslator } from '@/i18n';
import { shownSum } from '@/services/questions';
import { questionOf } from '@/services/typing';
import type { Spoken } from '@/services/words';
import { useStoreSelector } from '@/store';

interface TermWords {
  link: string;
  number: string;
}

type Props = Pick<AppTextProps, 'size'>;

const SpeltTerm = memo(function SpeltTerm({ link, number, size }: TermWords & Props): ReactElement {
  return (
    <NumberWords size={size} style={styles.term}>
      {link !== '' && (
        <AppText size={size} bold colour="accent">
          {link}
        </AppText>
      )}
      {number}
    </NumberWords>
  );
});

/** Each number with the operator words that come before it. */
function groupIntoTerms(spoken: readonly Spoken[]): TermWords[] {
  const terms: TermWords[] = [];
  for (const { words, link } of spoken) {
    if (terms.at(-1)?.number !== '') terms.push({ link: '', number: '' });
    const last = terms[terms.length - 1];
    if (link) last.link += `${words} `;
    else last.number = words;
  }
  return terms;
}

export function SumWords({ size }: Props): ReactElement {
  const draft = useStoreSelector(({ calculator }) => calculator.draft);
  const terms = groupIntoTerms(useTranslator().sumWords(shownSum(questionOf(draft))));
  return (
    <View testID="sum-words" aria-hidden style={styles.words}>
      {terms.map((term, at) => (
        <SpeltTerm key={at} size={size} {...term} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  term: { maxWidth: '100%' },
});
