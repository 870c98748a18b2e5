/** The first launch: a name, a language and a layout, all of which can be skipped. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Emblem } from '@/components/common/Emblem';
import { Heading } from '@/components/common/Heading';
import { Body, Column } from '@/components/common/Page';
import { Print } from '@/components/common/Print';
import { NoticeStrip } from '@/components/common/Strip';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { LimitedField } from '@/components/settings/LimitedField';
import { LayoutChoice } from '@/components/settings/TickedChoices';
import { useWording } from '@/i18n';
import { useSumlight } from '@/store';
import { SPACE, TYPE, useLook } from '@/theme';
import { LONGEST_TEXT } from '@/types/settings';

export function WelcomeScreen(): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const choose = useSumlight((state) => state.choose);
  const [name, setName] = useState('');
  const greeting = name.trim() && `${t('calculator.hello')}, ${name.trim()}`;

  return (
    <Column>
      <NoticeStrip />
      <Body>
        <View style={[arrange.wrap, arrange.spread, styles.top]}>
          <Emblem size={64} />
          <Button
            kind="bare"
            testID="welcome-skip"
            label={t('welcome.skip')}
            onPress={() => choose({ onboarded: true })}
          />
        </View>
        <View>
          <Heading level={1} size={28}>
            {t('welcome.title')}
          </Heading>
          <Print tone="quiet">{t('welcome.tagline')}</Print>
        </View>
        <LimitedField
          label={t('welcome.name')}
          value={name}
          longest={LONGEST_TEXT.name}
          onChangeText={setName}
        />
        <LanguageChoice />
        <LayoutChoice />
        <View style={[arrange.row, styles.promise]}>
          <ShieldCheck size={20} color={palette.quiet} />
          <Print size={TYPE.small} tone="quiet" style={arrange.fill}>
            {t('welcome.privacy')}
          </Print>
        </View>
        <Button
          kind="filled"
          icon={ArrowRight}
          iconAfter
          label={t('welcome.start')}
          onPress={() => choose({ greeting, onboarded: true })}
        />
      </Body>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: SPACE.base },
  promise: { marginTop: 'auto' },
});
