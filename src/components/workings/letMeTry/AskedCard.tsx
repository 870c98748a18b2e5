/** What the learner is working out, with "?" in the answer's place until it has been reached. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, useScrollIntoView } from '@/components/common';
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

export function UnansweredSum({ shown }: { readonly shown: AnsweredSum }): ReactElement {
  const { question, answer } = shown;
  const blank = answer.kind === 'unknown' ? '' : '=?';
  return <AskedSum question={{ ...question, text: question.text + blank }} />;
}

function QuestionCard({ answer, shown, answered }: Props): ReactElement {
  if (shown && answered) return <SumCard shown={shown} brief />;
  const { summary } = answer;
  return (
    <Card testID="answer-card" style={styles.card}>
      {shown && <UnansweredSum shown={shown} />}
      {summary && <Sentence value={summary.asked} />}
      {answered &&
        summary?.headlines.map((line, at) => (
          <Sentence key={at} value={line} size="lead" bold colour="accent" />
        ))}
    </Card>
  );
}

export const AskedCard = memo(function AskedCard(props: Props): ReactElement {
  return (
    <View ref={useScrollIntoView(props.answered)} collapsable={false}>
      <QuestionCard {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.tight, gap: SPACE.hair } });
