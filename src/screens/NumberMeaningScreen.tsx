/** What a number means: its digits by place, its amount, and where it lies on a line. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { flexStyles } from '@/components/common/flexStyles';
import { Heading } from '@/components/common/Heading';
import { NumberWords } from '@/components/common/InWords';
import { Body, PushedPage } from '@/components/common/Page';
import { ReadButton } from '@/components/common/ReadButton';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { Crossover, PlaceChart } from '@/components/workings/PlaceChart';
import { useTranslator } from '@/i18n';
import type { Routes } from '@/routes';
import { meaningOf } from '@/services/methods';
import { onesFirstIn } from '@/services/words';
import { FONT_SIZES } from '@/theme';

export function NumberMeaningScreen({
  route,
}: NativeStackScreenProps<Routes, 'Meaning'>): ReactElement {
  const { t, toWords, language } = useTranslator();
  const { number } = route.params;
  const { negative, digits, amount, line } = meaningOf(number);
  const onesFirst = onesFirstIn(number, language);
  return (
    <PushedPage title={t('meaning.title')}>
      <Body>
        <Card style={flexStyles.row}>
          <View style={flexStyles.fill}>
            <Sentence value={number} size={FONT_SIZES.big} bold colour="accent" />
            <NumberWords>{toWords(number)}</NumberWords>
            {negative && <AppText>{t('meaning.negative')}</AppText>}
          </View>
          <ReadButton
            label={t('form.readAnswer')}
            speechText={({ toSpeechText }) => toSpeechText(number)}
          />
        </Card>
        {digits.length > 0 && (
          <Card>
            <Heading level={2}>{t('meaning.digits')}</Heading>
            <PlaceChart digits={digits} />
            {onesFirst && <Crossover {...onesFirst} />}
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
