/** What a number means: its forms, its digits by place, its amount, and where it lies on a line. */
import Ear from 'lucide-react-native/icons/ear';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FormChips } from '@/components/answer/FormChips';
import {
  AppText,
  Body,
  Card,
  Collapsible,
  flexStyles,
  Heading,
  NumberWords,
  PushedPage,
  ReadButton,
} from '@/components/common';
import { DigitByDigit } from '@/components/meaning/DigitByDigit';
import { NumberQuestions } from '@/components/meaning/NumberQuestions';
import { Crossover, PlaceChart } from '@/components/meaning/PlaceChart';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { formsOf, meaningOf, type NumberForm } from '@/services/methods';
import { onesFirstIn } from '@/services/words';

export function NumberMeaningScreen({ route }: ScreenProps<'Meaning'>): ReactElement {
  const { t, toWords, language } = useTranslator();
  const speech = useSpeech();
  const forms = formsOf(route.params.number);
  const names = forms.map(({ name }) => name);
  const [chosen, setChosen] = useState(forms.findIndex(({ given }) => given));
  const { shown: number, exact } = forms[chosen];
  const { negative, digits, amount, line } = meaningOf(number);
  const onesFirst = onesFirstIn(number, language);

  function choose(name: NumberForm['name']): void {
    const at = names.indexOf(name);
    setChosen(at);
    speech.announceAndSpeak([forms[at].shown]);
  }

  return (
    <PushedPage title={t('meaning.title')}>
      <Body>
        <Card>
          <View style={flexStyles.row}>
            <View style={flexStyles.fill}>
              <Sentence value={number} size="big" bold colour="accent" />
              <NumberWords>{toWords(number)}</NumberWords>
              {negative && <AppText>{t('meaning.negative')}</AppText>}
            </View>
            <ReadButton label={t('form.readAnswer')} speechText={[number]} />
          </View>
          <FormChips forms={names} chosen={names[chosen]} onChoose={choose} />
          <Collapsible label={t('meaning.digitByDigit')} icon={Ear}>
            <DigitByDigit number={number} />
          </Collapsible>
        </Card>
        <NumberQuestions number={exact} />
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
