/** Questions by their titles alone, two to a row where their words fit. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CircleIcon, flexStyles, LabelledPressable } from '@/components/common';
import { QUESTION_ICONS } from '@/components/forms/QuestionCards';
import { useTranslator } from '@/i18n';
import type { FormMode } from '@/services/questions';
import { RADII, SPACE, useAppTheme } from '@/theme';

const ICON_SIZE = 32;
const AROUND_TITLE = ICON_SIZE + 3 * SPACE.tight + 2;

interface Props {
  readonly modes: readonly FormMode[];
  readonly onChoose: (mode: FormMode) => void;
}

export function QuestionTiles({ modes, onChoose }: Props): ReactElement {
  const { t } = useTranslator();
  const { boxColours, scaleFont, estimateTextWidth } = useAppTheme();
  const titles = modes.map((mode) => t(`ask.${mode}.title`));
  const wordWidths = titles
    .flatMap((title) => title.split(' '))
    .map((word) => estimateTextWidth(word, scaleFont('small')));
  const cell = [styles.cell, { flexBasis: Math.max(...wordWidths) + AROUND_TITLE }];
  return (
    <View style={flexStyles.grid}>
      {modes.map((mode, at) => (
        <LabelledPressable
          key={mode}
          label={titles[at]}
          onPress={() => onChoose(mode)}
          style={[cell, styles.tile, boxColours('card', 'hairline')]}
        >
          <CircleIcon icon={QUESTION_ICONS[mode]} size={ICON_SIZE} />
          <AppText bold size="small" style={flexStyles.fill}>
            {titles[at]}
          </AppText>
        </LabelledPressable>
      ))}
      {/* Keeps an odd last tile as narrow as the others. */}
      {modes.length % 2 === 1 && <View style={cell} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { ...flexStyles.inWrap, minWidth: '40%' },
  tile: {
    ...flexStyles.row,
    minHeight: 60,
    padding: SPACE.tight,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
