/** The one form. Each question describes its fields as data, and this lays them out. */
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Toggle } from '@/components/common/Toggle';
import { MendButton } from '@/components/notation/MendButton';
import { LengthSlot } from '@/components/time/LengthSlot';
import { TimeSlot } from '@/components/time/TimeSlot';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { FORMS, type Slot, type SlotKind } from '@/services/typing';
import { SPACE, TARGET, TYPE, useLook } from '@/theme';

import { NumberSlot } from './NumberSlot';
import { Shortcuts } from './Shortcuts';
import type { SlotProps } from './slots';

function SwitchSlot({ slot, form }: SlotProps): ReactElement {
  const { t } = useWording();
  return (
    <Toggle
      label={t(slot.label)}
      on={form.entryOf(slot) === true}
      onChange={(on) => form.enter({ [slot.label]: on })}
    />
  );
}

/** These take a row to themselves. */
const WIDE_SLOTS: Partial<Record<SlotKind, ComponentType<SlotProps>>> = {
  switch: SwitchSlot,
  length: LengthSlot,
  break: LengthSlot,
  lengths: LengthSlot,
};

function NarrowSlot({ slot, form }: SlotProps): ReactElement {
  const { typed } = useWording();
  const fault = form.faults[slot.name];
  const Input = slot.kind === 'time' ? TimeSlot : NumberSlot;
  return (
    <View style={arrange.stack} testID={`slot-${slot.name}`}>
      <Input slot={slot} form={form} />
      {fault && (
        <Advice message={fault.refusal}>
          {(fault.mends as string[]).map((reading) => (
            <MendButton
              key={reading}
              value={reading}
              onPress={() => form.enter({ [slot.label]: typed(reading) })}
            />
          ))}
        </Advice>
      )}
    </View>
  );
}

function Slots({ form }: { readonly form: QuestionForm }): ReactElement[] {
  const { t, write } = useWording();
  const { widthOf, sized } = useLook();
  const half = (useRoom() - SPACE.tight) / 2;

  /** A message needs the full width, so a field that has one stands alone. */
  function fitsHalf({ name, kind, label }: Slot): boolean {
    const content = widthOf(
      kind === 'time' ? write({ time: '10:00' }) : '0000.00',
      sized(TYPE.lead)
    );
    const box = content + SPACE.base + (kind === 'time' ? TARGET : 0);
    return !form.faults[name] && Math.max(box, widthOf(t(label), sized(TYPE.small))) <= half;
  }

  const rows: Slot[][] = [];
  for (const slot of FORMS[form.mode]) {
    const last = rows[rows.length - 1];
    if (last?.length === 1 && !WIDE_SLOTS[last[0].kind] && !WIDE_SLOTS[slot.kind]) last.push(slot);
    else rows.push([slot]);
  }

  return rows.map((row) => {
    const Wide = WIDE_SLOTS[row[0].kind];
    if (Wide) return <Wide key={row[0].label} slot={row[0]} form={form} />;
    const style = row.every(fitsHalf) ? styles.half : styles.full;
    return (
      <Fragment key={row[0].label}>
        <View style={styles.row}>
          {row.map((slot) => (
            <View key={slot.label} style={style}>
              <NarrowSlot slot={slot} form={form} />
            </View>
          ))}
        </View>
        {row.map((slot) => (
          <Shortcuts key={slot.label} slot={slot} form={form} />
        ))}
      </Fragment>
    );
  });
}

export function FormCard({
  form,
  children,
}: {
  readonly form: QuestionForm;
  readonly children?: ReactNode;
}): ReactElement {
  const { t } = useWording();
  return (
    <Card>
      {children}
      <Slots form={form} />
      <Button kind="filled" label={t('form.workItOut')} onPress={() => form.submit()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  half: { flex: 1 },
  full: { width: '100%' },
});
