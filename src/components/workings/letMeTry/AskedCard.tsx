/** What the learner is working out, with "?" in the answer's place until it has been reached. */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { SPACE } from '@/theme';
import type { Explained } from '@/types/outcome';

import { AskedSum, SumCard } from '../SumCard';

interface Props {
  readonly answer: Explained;
  readonly shown: AnsweredSum | null;
  readonly answered: boolean;
}

export const AskedCard = memo(function AskedCard({ answer, shown, answered }: Props): ReactElement {
  if (shown && answered) return <SumCard shown={shown} brief />;
  const { summary, kind } = answer;
  const blank = kind === 'unknown' ? '' : '=?';
  return (
    <Card testID="answer-card" style={styles.card}>
      {shown && <AskedSum question={{ ...shown.question, text: shown.question.text + blank }} />}
      {summary && <Sentence value={summary.asked} />}
      {answered &&
        summary?.headlines.map((line, at) => (
          <Sentence key={at} value={line} size="lead" bold colour="accent" />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.tight, gap: SPACE.hair } });
