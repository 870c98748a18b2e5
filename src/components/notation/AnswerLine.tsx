/** "= 14", large. Tapping it shows what the number means. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sideways } from '@/components/common/Sideways';
import { Tap } from '@/components/common/Tap';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { TYPE, useLook } from '@/theme';

import { glyphsOf } from './glyphs';
import { OPERATOR_GAP, sizeThatFits } from './measure';
import { Notation } from './Notation';

interface Props {
  /** `=14` or `?=2`, as shown. */
  readonly line: string;
  readonly largest?: number;
}

export function AnswerLine({ line, largest = TYPE.huge }: Props): ReactElement {
  const look = useLook();
  const { say } = useWording();
  const navigation = useNavigation();
  const glyphs = glyphsOf(line);
  const sizes = [TYPE.huge, TYPE.big, TYPE.title].map((size) => Math.min(size, largest));
  const fitting = sizeThatFits(glyphs, sizes, useRoom(), look);
  const points = fitting ?? look.sized(sizes[1]);
  const answer = (
    <Tap
      testID="answer-line"
      label={say(line, { key: 'meaning.open' })}
      onPress={() => navigation.navigate('Meaning', { number: line.split('=')[1] })}
      style={[
        styles.answer,
        fitting && line[0] === '=' ? { marginLeft: -points * OPERATOR_GAP } : null,
      ]}
    >
      <Notation glyphs={glyphs} points={points} tone="accent" found />
    </Tap>
  );
  return fitting ? answer : <Sideways key={line}>{answer}</Sideways>;
}

const styles = StyleSheet.create({
  answer: { marginRight: 'auto', justifyContent: 'center' },
});
