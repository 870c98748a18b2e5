/** The methods for one step. They are worked out only when this is opened. */
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ruler from 'lucide-react-native/icons/ruler';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, flexStyles, RadioGroup, ReadButton } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { type Method, methodsFor, roughEstimateFor } from '@/services/methods';
import { SPACE, useAppTheme } from '@/theme';
import type { Step } from '@/types/outcome';

/** This many lines can be taken in at once. The rest come one at a time. */
const FIRST_LINES = 3;

function Lines({ picture, lines }: Method): ReactElement {
  const { t } = useTranslator();
  const speech = useSpeech();
  const [count, setCount] = useState(FIRST_LINES);
  const shown = lines.slice(0, count);

  function reveal(upTo: number): void {
    setCount(upTo);
    speech.announceAndSpeak(lines.slice(count, upTo));
  }

  return (
    <>
      {picture && <Illustration picture={picture} />}
      {shown.map((line, at) => (
        <Fragment key={at}>
          <Sentence value={line} />
          {line.picture && <Illustration picture={line.picture} />}
        </Fragment>
      ))}
      <View style={[flexStyles.wrap, styles.buttons]}>
        {count < lines.length && (
          <>
            <Button
              icon={ArrowDown}
              label={t('workings.thenWhat')}
              onPress={() => reveal(count + 1)}
            />
            <Button
              kind="bare"
              label={t('workings.showAll')}
              onPress={() => reveal(lines.length)}
            />
          </>
        )}
        <ReadButton label={t('workings.readMethod')} speechText={shown} style={styles.read} />
      </View>
    </>
  );
}

export function ShowMeHow({ step }: { readonly step: Step }): ReactElement {
  const { t } = useTranslator();
  const { palette } = useAppTheme();
  const methods = useMemo(() => methodsFor(step), [step]);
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
      {methods[chosen] && <Lines key={chosen} {...methods[chosen]} />}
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
