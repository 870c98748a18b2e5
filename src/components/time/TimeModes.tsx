/** The Time tab's modes, each with its name and the plain question that it answers. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, flexStyles, LabelledPressable, RadioGroup } from '@/components/common';
import { useTranslator } from '@/i18n';
import { type FormMode, modesOf } from '@/services/questions';
import { RADII, SPACE, useAppTheme } from '@/theme';

interface Props {
  readonly chosen: FormMode<'time'>;
  readonly onChoose: (mode: FormMode<'time'>) => void;
}

export function TimeModes({ chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslator();
  const { boxColours, scaleFont } = useAppTheme();
  const flexBasis = 10 * scaleFont('small');
  const modes = modesOf('time');

  function renderMode(mode: FormMode<'time'>): ReactElement {
    const [name, question] = [t(`time.${mode}.name`), t(`ask.${mode}.title`)];
    const colour = mode === chosen ? 'onAccent' : 'accent';
    const colours = boxColours(mode === chosen ? 'accent' : 'accentSoft', 'chipEdge');
    return (
      <LabelledPressable
        key={mode}
        role="radio"
        aria-checked={mode === chosen}
        label={`${name}: ${question}`}
        onPress={() => onChoose(mode)}
        style={[styles.mode, colours, { flexBasis }]}
      >
        <AppText size="tiny" colour={colour}>
          {name}
        </AppText>
        <AppText size="small" bold colour={colour}>
          {question}
        </AppText>
      </LabelledPressable>
    );
  }

  return (
    <RadioGroup label={t('form.kind')} style={flexStyles.grid}>
      {modes.map(renderMode)}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  mode: {
    ...flexStyles.inWrap,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.key,
  },
});
