/** As the device, light or dark, each with a small picture of a page. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, flexStyles, LabelledRadioGroup } from '@/components/common';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { COLOUR_SCHEMES, RADII, type SchemeName, SPACE, useAppTheme } from '@/theme';
import { CHOICES, type Settings } from '@/types/settings';

import { PreviewChoice } from './PreviewChoices';

const HALF = 28;
const HEIGHT = 48;

/** The left and right halves of each picture. */
const HALVES: Readonly<Record<Settings['appearance'], readonly SchemeName[]>> = {
  device: ['light', 'dark'],
  light: ['light', 'light'],
  dark: ['dark', 'dark'],
};

function renderHalf(scheme: SchemeName, at: number): ReactElement {
  const { page, card, ink, accent } = COLOUR_SCHEMES[scheme].palette;
  return (
    <Svg key={at} width={HALF} height={HEIGHT} viewBox={`${at * HALF} 0 ${HALF} ${HEIGHT}`}>
      <Rect width={2 * HALF} height={HEIGHT} fill={page} />
      <Rect x={6} y={6} width={44} height={22} rx={4} fill={card} />
      <Rect x={11} y={11} width={32} height={4} rx={2} fill={ink} />
      <Rect x={11} y={19} width={24} height={4} rx={2} fill={ink} />
      <Rect x={6} y={32} width={44} height={10} rx={4} fill={accent} />
    </Svg>
  );
}

export function AppearanceChoice(): ReactElement {
  const { t } = useTranslator();
  const { palette, scaleFont } = useAppTheme();
  const [current, choose] = useSetting('appearance');
  return (
    <LabelledRadioGroup label={t('settings.appearance.title')} style={flexStyles.grid}>
      {CHOICES.appearance.map((appearance) => (
        <PreviewChoice
          key={appearance}
          label={t(`settings.appearance.${appearance}`)}
          chosen={appearance === current}
          onPress={() => choose(appearance)}
          style={[styles.choice, { flexBasis: scaleFont('small') * 6.5 }]}
        >
          <View style={[styles.picture, { borderColor: palette.edge }]}>
            {HALVES[appearance].map(renderHalf)}
          </View>
          <AppText size="small" style={flexStyles.centred}>
            {t(`settings.appearance.${appearance}`)}
          </AppText>
        </PreviewChoice>
      ))}
    </LabelledRadioGroup>
  );
}

const styles = StyleSheet.create({
  choice: { justifyContent: 'flex-start', gap: SPACE.hair },
  picture: {
    flexDirection: 'row',
    marginTop: SPACE.hair,
    borderWidth: 1,
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
});
