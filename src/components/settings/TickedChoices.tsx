/** Choices that are easier to see than to name: the key layout and the shading. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { TitledChoices } from '@/components/common/Chip';
import { Print } from '@/components/common/Print';
import { Tap, type TapProps } from '@/components/common/Tap';
import { Canvas, Shape } from '@/components/pictures/Canvas';
import { box, each } from '@/components/pictures/paths';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { ROUND, SPACE, TINTS, TYPE, useLook } from '@/theme';
import { CHOICES } from '@/types/settings';

function Ticked({
  chosen,
  style,
  children,
  ...tap
}: TapProps & { readonly chosen: boolean }): ReactElement {
  const { palette } = useLook();
  const colours = {
    backgroundColor: palette.card,
    borderColor: chosen ? palette.accent : palette.edge,
  };
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      style={[arrange.middle, styles.card, chosen && styles.chosen, colours, style]}
      {...tap}
    >
      {children}
      {chosen && (
        <View style={styles.tick}>
          <CircleCheck size={24} color={palette.onAccent} fill={palette.accent} />
        </View>
      )}
    </Tap>
  );
}

const SKETCHES = {
  magnitude: each(10, (at) => box(3 + at * 11, 40 - at * 4, 5, 12 + at * 4)),
  traditional: each(9, (at) => box(26 + (at % 3) * 22, 3 + Math.floor(at / 3) * 19, 15, 12)),
};

export function LayoutChoice(): ReactElement {
  const { t } = useWording();
  const { sized } = useLook();
  const [current, choose] = useSetting('layout');
  return (
    <TitledChoices label={t('settings.layout.title')} style={styles.cards}>
      {CHOICES.layout.map((layout) => {
        const tone = layout === current ? 'accent' : 'edge';
        const [name, detail] = [
          t(`settings.layout.${layout}`),
          t(`settings.layout.${layout}Detail`),
        ];
        return (
          <Ticked
            key={layout}
            label={`${name}, ${detail}`}
            chosen={layout === current}
            onPress={() => choose(layout)}
            style={{ flexBasis: sized(TYPE.body) * 7.5, paddingVertical: SPACE.snug }}
          >
            <Canvas width={110} height={60}>
              <Shape d={SKETCHES[layout]} fill={tone} stroke={tone} weight={4} />
            </Canvas>
            <Print strong>{name}</Print>
            <Print size={TYPE.small} tone="quiet" style={arrange.centred}>
              {detail}
            </Print>
          </Ticked>
        );
      })}
    </TitledChoices>
  );
}

export function TintChoice(): ReactElement {
  const { t } = useWording();
  const [current, choose] = useSetting('shadeColor');
  return (
    <TitledChoices label={t('settings.shadeColor.title')} style={styles.cards}>
      {CHOICES.shadeColor.map((tint) => (
        <Ticked
          key={tint}
          label={t(`settings.shadeColor.${tint}`)}
          chosen={tint === current}
          onPress={() => choose(tint)}
          style={[styles.tint, { backgroundColor: TINTS[tint] }]}
        >
          <Print size={TYPE.small}>{t(`settings.shadeColor.${tint}`)}</Print>
        </Ticked>
      ))}
    </TitledChoices>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACE.tight,
    borderWidth: 1,
    borderRadius: ROUND.key,
  },
  chosen: { padding: SPACE.tight - 2, borderWidth: 3 },
  tick: { position: 'absolute', top: -9, left: -9 },
  tint: { flexGrow: 0, minWidth: 72 },
});
