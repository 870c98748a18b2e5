/** A method's moves in one list, for a supporter to read or copy. */
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AccessibleGroup,
  Button,
  Caption,
  Collapsible,
  useScrollIntoView,
} from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useCopy } from '@/hooks/useCopy';
import { DIGIT_GAP, NO_BREAK, type Translator, useTranslator } from '@/i18n';
import { type Method, sentenceAndFact } from '@/services/methods';
import { unhyphenated } from '@/services/words';
import { SPACE } from '@/theme';
import { phrase } from '@/types/phrase';

function asText({ name, moves }: Method, { t, toFigures }: Translator): string {
  const lines = moves.map(
    (move, at) => `${at + 1}) ${sentenceAndFact(move).map(toFigures).join(' ')}`
  );
  return unhyphenated([t(name), ...lines].join('\n'))
    .replaceAll(DIGIT_GAP, '')
    .replaceAll(NO_BREAK, ' ');
}

function MoveList({ method }: { readonly method: Method }): ReactElement {
  const translator = useTranslator();
  const { t, toFigures, toSpeechText } = translator;
  const { copied, copy } = useCopy(t('workings.movesCopied'));
  return (
    <View ref={useScrollIntoView(true)} testID="all-moves" style={styles.list}>
      {method.moves.map((move, at, { length }) => {
        const place = phrase('workings.moveOf', { number: at + 1, total: length });
        return (
          <AccessibleGroup key={at} label={toSpeechText(place, ...sentenceAndFact(move))}>
            <Caption>{toFigures(place)}</Caption>
            <Sentence value={move.sentence} silent />
            {move.fact && <Sentence value={move.fact} bold silent />}
          </AccessibleGroup>
        );
      })}
      <Button
        icon={copied ? Check : Copy}
        label={t(copied ? 'workings.movesCopied' : 'workings.copyMoves')}
        onPress={() => copy(asText(method, translator))}
      />
    </View>
  );
}

export function AllMoves({ method }: { readonly method: Method }): ReactElement {
  return (
    <Collapsible
      key={method.name}
      label={useTranslator().t('workings.allMoves')}
      icon={ListOrdered}
    >
      <MoveList method={method} />
    </Collapsible>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.base } });
