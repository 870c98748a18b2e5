/** What a number means: its digits by place, its amount, and where it lies on a line. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { NumberWords } from '@/components/common/InWords';
import { Body, PushedPage } from '@/components/common/Page';
import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { Crossover, PlaceChart } from '@/components/workings/PlaceChart';
import { useWording } from '@/i18n';
import { meaningOf } from '@/services/methods';
import { TYPE } from '@/theme';
import type { Routes } from '@/types/routes';

export function MeaningScreen({ route }: NativeStackScreenProps<Routes, 'Meaning'>): ReactElement {
  const { t, spell, language } = useWording();
  const { number } = route.params;
  const { digits, swapped, amount, line } = meaningOf(number);
  return (
    <PushedPage title={t('meaning.title')}>
      <Body>
        <Card style={arrange.row}>
          <View style={arrange.fill}>
            <Sentence value={number} size={TYPE.big} strong tone="accent" />
            <NumberWords>{spell(number)}</NumberWords>
            {number[0] === '-' && <Print>{t('meaning.negative')}</Print>}
          </View>
          <ReadButton label={t('form.readAnswer')} script={({ say }) => say(number)} />
        </Card>
        {digits.length > 0 && (
          <Card>
            <Heading level={2}>{t('meaning.digits')}</Heading>
            <PlaceChart digits={digits} />
            {language === 'de' && swapped && <Crossover number={swapped} />}
          </Card>
        )}
        {amount && (
          <Card>
            <Heading level={2}>{t('meaning.amount')}</Heading>
            <Illustration picture={amount} />
          </Card>
        )}
        <Card>
          <Heading level={2}>{t('meaning.line')}</Heading>
          <Illustration picture={line} />
        </Card>
      </Body>
    </PushedPage>
  );
}
