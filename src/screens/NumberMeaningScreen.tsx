/** What a number means: its digits by place, its amount, and where it lies on a line. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Body,
  Card,
  flexStyles,
  Heading,
  NumberWords,
  PushedPage,
  ReadButton,
} from '@/components/common';
import { Crossover, PlaceChart } from '@/components/meaning/PlaceChart';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { meaningOf } from '@/services/methods';
import { onesFirstIn } from '@/services/words';

export function NumberMeaningScreen({ route }: ScreenProps<'Meaning'>): ReactElement {
  const { t, toWords, language } = useTranslator();
  const { number } = route.params;
  const { negative, digits, amount, line } = meaningOf(number);
  const onesFirst = onesFirstIn(number, language);
  return (
    <PushedPage title={t('meaning.title')}>
      <Body>
        <Card style={flexStyles.row}>
          <View style={flexStyles.fill}>
            <Sentence value={number} size="big" bold colour="accent" />
            <NumberWords>{toWords(number)}</NumberWords>
            {negative && <AppText>{t('meaning.negative')}</AppText>}
          </View>
          <ReadButton label={t('form.readAnswer')} speechText={[number]} />
        </Card>
        {digits.length > 0 && (
          <Card>
            <Heading>{t('meaning.digits')}</Heading>
            <PlaceChart digits={digits} />
            {onesFirst && <Crossover {...onesFirst} />}
          </Card>
        )}
        {amount && (
          <Card>
            <Heading>{t('meaning.amount')}</Heading>
            <Illustration picture={amount} />
          </Card>
        )}
        <Card>
          <Heading>{t('meaning.line')}</Heading>
          <Illustration picture={line} />
        </Card>
      </Body>
    </PushedPage>
  );
}
