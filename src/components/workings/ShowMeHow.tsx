/** The methods for one step. They are worked out only when this is opened. */
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, flexStyles, RadioGroup, ReadButton } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { type Method, methodsFor, type Move, roughEstimateFor } from '@/services/methods';
import { SPACE, useAppTheme } from '@/theme';
import type { Step } from '@/types/outcome';
import type { PhraseValue } from '@/types/phrase';

import { MoveView } from './MoveView';

const spoken = ({ sentence, fact }: Move): PhraseValue[] => (fact ? [sentence, fact] : [sentence]);

function Moves({ moves }: Method): ReactElement {
  const { t } = useTranslator();
  const speech = useSpeech();
  const [count, setCount] = useState(1);

  function reveal(upTo: number): void {
    setCount(upTo);
    speech.announceAndSpeak(spoken(moves[upTo - 1]));
  }

  return (
    <>
      <MoveView move={moves[count - 1]} />
      <View style={[flexStyles.wrap, styles.buttons]}>
        {count < moves.length && (
          <>
            <Button
              icon={ArrowDown}
              label={t('workings.thenWhat')}
              onPress={() => reveal(count + 1)}
            />
            <Button
              kind="bare"
              label={t('workings.showAll')}
              onPress={() => reveal(moves.length)}
            />
          </>
        )}
        <ReadButton
          label={t('workings.readMethod')}
          speechText={spoken(moves[count - 1])}
          style={styles.read}
        />
      </View>
    </>
  );
}

export function ShowMeHow({ step }: { readonly step: Step }): ReactElement {
  const { t, language } = useTranslator();
  const { palette } = useAppTheme();
  const methods = useMemo(() => methodsFor(step, language), [step, language]);
  const roughEstimate = useMemo(() => roughEstimateFor(step), [step]);
  const [chosen, setChosen] = useState(0);
  return (
    <View testID="method" style={styles.panel}>
      {methods.length > 1 && (
        <RadioGroup label={t('workings.whichWay')}>
          {methods.map(({ name }, at) => (
            <Chip key={name} label={t(name)} chosen={at === chosen} onPress={() => setChosen(at)} />
          ))}
        </RadioGroup>
      )}
      {methods[chosen] && <Moves key={chosen} {...methods[chosen]} />}
      {roughEstimate && (
        <View style={flexStyles.row}>
          <Ruler size={20} color={palette.quiet} />
          <View style={flexStyles.fill}>
            <Sentence value={roughEstimate} size="small" colour="quiet" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10 },
  buttons: { columnGap: SPACE.base },
  read: { marginLeft: 'auto' },
});
