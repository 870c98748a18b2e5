/** Choices that are easier to see than to name: the key layout and the shading. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Caption,
  type ChipProps,
  flexStyles,
  LabelledPressable,
  LabelledRadioGroup,
} from '@/components/common';
import { Canvas, Shape } from '@/components/pictures/Canvas';
import { box, each } from '@/components/pictures/paths';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { RADII, SPACE, useAppTheme } from '@/theme';
import { CHOICES } from '@/types/settings';

export function PreviewChoice({ chosen, style, children, ...rest }: ChipProps): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const colours = boxColours('card', chosen ? 'accent' : 'edge');
  return (
    <LabelledPressable
      role="radio"
      aria-checked={chosen}
      style={[flexStyles.middle, styles.card, chosen && styles.chosen, colours, style]}
      {...rest}
    >
      {children}
      {chosen && (
        <View style={styles.tick}>
          <CircleCheck size={24} color={palette.onAccent} fill={palette.accent} />
        </View>
      )}
    </LabelledPressable>
  );
}

const SKETCHES = {
  magnitude: each(10, (at) => box(3 + at * 11, 40 - at * 4, 5, 12 + at * 4)),
  traditional: each(9, (at) => box(26 + (at % 3) * 22, 3 + Math.floor(at / 3) * 19, 15, 12)),
};

export function LayoutChoice(): ReactElement {
  const { t } = useTranslator();
  const { scaleFont } = useAppTheme();
  const [current, choose] = useSetting('layout');
  return (
    <LabelledRadioGroup label={t('settings.layout.title')} style={flexStyles.grid}>
      {CHOICES.layout.map((layout) => {
        const colour = layout === current ? 'accent' : 'edge';
        const name = t(`settings.layout.${layout}`);
        const detail = t(`settings.layout.${layout}Detail`);
        return (
          <PreviewChoice
            key={layout}
            label={`${name}, ${detail}`}
            chosen={layout === current}
            onPress={() => choose(layout)}
            style={{ flexBasis: scaleFont('body') * 7.5, paddingVertical: SPACE.snug }}
          >
            <Canvas width={110} height={60}>
              <Shape d={SKETCHES[layout]} fill={colour} stroke={colour} weight={4} />
            </Canvas>
            <AppText bold>{name}</AppText>
            <Caption style={flexStyles.centred}>{detail}</Caption>
          </PreviewChoice>
        );
      })}
    </LabelledRadioGroup>
  );
}

export function TintChoice(): ReactElement {
  const { t } = useTranslator();
  const { tints } = useAppTheme();
  const [current, choose] = useSetting('shadeColor');
  return (
    <LabelledRadioGroup label={t('settings.shadeColor.title')} style={flexStyles.grid}>
      {CHOICES.shadeColor.map((tint) => (
        <PreviewChoice
          key={tint}
          label={t(`settings.shadeColor.${tint}`)}
          chosen={tint === current}
          onPress={() => choose(tint)}
          style={[styles.tint, { backgroundColor: tints[tint] }]}
        >
          <AppText size="small">{t(`settings.shadeColor.${tint}`)}</AppText>
        </PreviewChoice>
      ))}
    </LabelledRadioGroup>
  );
}

const styles = StyleSheet.create({
  card: { ...flexStyles.inWrap, padding: SPACE.tight, borderWidth: 1, borderRadius: RADII.key },
  chosen: { padding: SPACE.tight - 2, borderWidth: 3 },
  tick: { position: 'absolute', top: -9, left: -9 },
  tint: { flexGrow: 0, minWidth: 72 },
});
