/** Durations as hours and minutes: one, an optional break, or a list to add up. */
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  flexStyles,
  IconButton,
  InlineMessage,
  InWords,
  TextField,
  UndoSnackbar,
} from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import type { FormField } from '@/hooks/useQuestionForm';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { BLANK_DURATION, type DurationFieldSpec, suggestDuration, withRow } from '@/services/forms';
import { type DurationInput, isBlankDuration, parseDuration } from '@/services/time';
import { useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { LastAnswerChip } from './LastAnswerChip';

interface Props extends FormField<DurationFieldSpec> {
  readonly errorRef?: Ref<View>;
}

export function DurationField(field: Props): ReactElement {
  const { spec, input: rows, error, errorRef, onChange, onSubmit } = field;
  const translator = useTranslator();
  const { t, decimalSeparator } = translator;
  const flexBasis = 5 * useAppTheme().scaleFont('small');
  const isList = spec.mostRows > 1;
  const isFull = rows.length >= spec.mostRows;
  const undo = useUndo(([row, input]: [number, DurationInput]) =>
    onChange([...rows.slice(0, row), input, ...rows.slice(row)])
  );

  function remove(row: number): void {
    onChange(rows.filter((_, at) => at !== row));
    undo.offer([row, rows[row]], 'common.rowRemoved');
  }
  const errorRow = error && (error.row ?? rows.length - 1);
  const firstBlank = rows.findIndex(isBlankDuration);

  function renderRow(input: DurationInput, row: number): ReactElement {
    const title = isList ? `${t(spec.label)} ${row + 1}` : t(spec.label);
    const parsed = parseDuration(input, decimalSeparator, spec.takesDecimals);
    return (
      <View
        key={row}
        ref={row === errorRow ? errorRef : null}
        collapsable={false}
        style={flexStyles.closeStack}
      >
        <View style={flexStyles.row}>
          <AppText bold style={flexStyles.fill}>
            {title}
          </AppText>
          {rows.length > spec.blank.length && (
            <IconButton
              icon={X}
              label={t('common.remove', { name: { text: title } })}
              onPress={() => remove(row)}
            />
          )}
        </View>
        <View style={flexStyles.wrap}>
          {(['hours', 'minutes'] as const).map((unit) => (
            <View key={unit} style={[flexStyles.inWrap, { flexBasis }]}>
              <TextField
                figures
                label={t(`time.${unit}`)}
                aria-label={`${title}: ${t(`time.${unit}`)}`}
                value={input[unit]}
                onChangeText={(text) => onChange(withRow(rows, row, { ...input, [unit]: text }))}
                onEnter={onSubmit}
              />
            </View>
          ))}
        </View>
        {parsed.ok && <InWords value={{ minutes: parsed.value }} />}
        {spec.blank.length > 0 && row === firstBlank && (
          <LastAnswerChip
            suggest={(last) =>
              last.kind === 'duration' ? suggestDuration(rows, row, last.minutes, translator) : null
            }
            onChange={onChange}
          />
        )}
        {error && row === errorRow && <RefusalMessage error={error} onMend={onChange} />}
      </View>
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      {!isFull && <UndoSnackbar undo={undo} />}
      {!isFull && spec.addLabel && (
        <Button
          kind="bare"
          icon={Plus}
          label={t(spec.addLabel)}
          onPress={() => onChange([...rows, BLANK_DURATION])}
          style={flexStyles.ownWidth}
        />
      )}
      {isFull && isList && (
        <InlineMessage message={phrase('time.tooManyRows', { most: rows.length })} />
      )}
    </>
  );
}
