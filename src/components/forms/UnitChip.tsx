/** Shows a unit, and opens the list to choose it from. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Chip, flexStyles, LabelledRadioGroup } from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { useFieldFocus } from '@/hooks/useKeypadDock';
import { useTranslator } from '@/i18n';
import { deviceRegion } from '@/services/device';
import { inGroups, unitName } from '@/services/measures';
import { SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';
import type { Unit } from '@/types/units';

interface Props {
  /** The spoken name of the field that it belongs to. */
  readonly fieldName: string;
  readonly units: readonly Unit[];
  readonly chosen?: Unit;
  /** Shows "kilograms" in place of "kg". */
  readonly inFull?: boolean;
  readonly optional?: boolean;
  readonly onChoose: (unit: Unit | null) => void;
}

function UnitDialog(props: Props & { readonly onClose: () => void }): ReactElement {
  const { units, chosen, inFull, optional, onChoose, onClose } = props;
  const { t, toFigures } = useTranslator();

  function renderUnit(unit: Unit): ReactElement {
    const [short, name] = [t(`unit.short.${unit}`), toFigures(unitName(unit))];
    const colour = unit === chosen ? 'onAccent' : 'accent';
    return (
      <Chip
        key={unit}
        testID={`unit-${unit}`}
        label={inFull || short === name ? name : `${name} (${short})`}
        chosen={unit === chosen}
        onPress={() => onChoose(unit)}
      >
        <AppText bold colour={colour} style={flexStyles.shrink}>
          {inFull ? name : short}
        </AppText>
      </Chip>
    );
  }

  return (
    <Dialog title={t('unit.choose')} onClose={onClose}>
      {optional && chosen && (
        <Chip label={t('unit.none')} onPress={() => onChoose(null)} style={flexStyles.ownWidth} />
      )}
      {inGroups(units, deviceRegion()).map(([group, members]) => (
        <LabelledRadioGroup key={group} label={t(`unit.group.${group}`)}>
          {members.map(renderUnit)}
        </LabelledRadioGroup>
      ))}
    </Dialog>
  );
}

export function UnitChip(props: Props): ReactElement {
  const { fieldName, chosen, inFull, onChoose } = props;
  const { t, toFigures } = useTranslator();
  const { palette } = useAppTheme();
  const [open, setOpen] = useState(false);
  const { leaveField } = useFieldFocus().getState();
  const name = chosen ? unitName(chosen) : phrase('unit.choose');

  function show(): void {
    leaveField();
    setOpen(true);
  }

  function choose(unit: Unit | null): void {
    setOpen(false);
    onChoose(unit);
  }

  return (
    <>
      <Chip
        label={t('unit.of', { field: { text: fieldName }, unit: name })}
        onPress={show}
        style={[flexStyles.ownWidth, styles.chip]}
      >
        <AppText bold colour="accent" style={flexStyles.shrink}>
          {inFull ? toFigures(name) : t(chosen ? `unit.short.${chosen}` : 'unit.blank')}
        </AppText>
        <ChevronDown size={18} color={palette.accent} style={styles.chevron} />
      </Chip>
      {open && <UnitDialog {...props} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingRight: SPACE.tight, gap: 2 },
  chevron: { flexShrink: 0 },
});
