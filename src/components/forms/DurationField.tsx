/** Durations as hours and minutes: one, an optional break, or a list to add up. */
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, memo, type ReactElement, type ReactNode, type Ref } from 'react';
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
import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { BLANK_DURATION, type DurationFieldSpec, suggestDuration, withRow } from '@/services/forms';
import { type DurationInput, isBlankDuration, parseDuration } from '@/services/time';
import { useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { LastAnswerChip } from './LastAnswerChip';
import { WithMessage } from './WithMessage';

interface Props extends FormField<DurationFieldSpec> {
  readonly errorRef?: Ref<View>;
}

interface RowProps extends Pick<Props, 'spec' | 'error' | 'errorRef' | 'onSubmit'> {
  readonly row: number;
  readonly input: DurationInput;
  readonly onChange: (row: number, input: DurationInput) => void;
  readonly onMend: Props['onChange'];
  readonly onRemove?: (row: number) => void;
}

const DurationRow = memo(function DurationRow(props: RowProps): ReactElement {
  const { spec, row, input, error, errorRef, onChange, onMend, onRemove, onSubmit } = props;
  const { t, decimalSeparator } = useTranslator();
  const title = spec.mostRows > 1 ? `${t(spec.label)} ${row + 1}` : t(spec.label);
  const parsed = parseDuration(input, decimalSeparator, spec.takesDecimals);
  return (
    <View ref={errorRef} collapsable={false}>
      <WithMessage error={error} onMend={onMend}>
        <View style={flexStyles.closeStack}>
          <View style={flexStyles.row}>
            <AppText bold style={flexStyles.fill}>
              {title}
            </AppText>
            {onRemove && (
              <IconButton
                icon={X}
                label={t('common.remove', { name: { text: title } })}
                onPress={() => onRemove(row)}
              />
            )}
          </View>
          <View style={flexStyles.wrap}>
            {(['hours', 'minutes'] as const).map((unit) => (
              <UnitCell key={unit}>
                <TextField
                  keypad={unit === 'hours' ? 'decimal' : 'whole'}
                  label={t(`time.${unit}`)}
                  aria-label={`${title}: ${t(`time.${unit}`)}`}
                  value={input[unit]}
                  onChangeText={(text) => onChange(row, { ...input, [unit]: text })}
                  onEnter={onSubmit}
                />
              </UnitCell>
            ))}
          </View>
          {parsed.ok && <InWords value={{ minutes: parsed.value }} />}
        </View>
      </WithMessage>
    </View>
  );
});

function UnitCell({ children }: { readonly children: ReactNode }): ReactElement {
  const flexBasis = 5 * useAppTheme().scaleFont('small');
  return <View style={[flexStyles.inWrap, { flexBasis }]}>{children}</View>;
}

export function DurationField(field: Props): ReactElement {
  const { spec, input: rows, error, errorRef, onChange } = field;
  const translator = useTranslator();
  const { t } = translator;
  const isList = spec.mostRows > 1;
  const isFull = rows.length >= spec.mostRows;
  const errorRow = error && (error.row ?? rows.length - 1);
  const firstBlank = rows.findIndex(isBlankDuration);
  const undo = useUndo(([row, input]: [number, DurationInput]) =>
    onChange([...rows.slice(0, row), input, ...rows.slice(row)])
  );

  const change = useStableCallback((row: number, input: DurationInput) =>
    onChange(withRow(rows, row, input))
  );
  const mend = useStableCallback(onChange);
  const submit = useStableCallback(field.onSubmit);
  const remove = useStableCallback((row: number) => {
    onChange(rows.filter((_, at) => at !== row));
    undo.offer([row, rows[row]], 'common.rowRemoved');
  });

  return (
    <>
      {rows.map((input, row) => (
        <Fragment key={row}>
          <DurationRow
            spec={spec}
            row={row}
            input={input}
            onChange={change}
            onMend={mend}
            onSubmit={submit}
            onRemove={rows.length > spec.blank.length ? remove : undefined}
            {...(row === errorRow && { error, errorRef })}
          />
          {spec.blank.length > 0 && row === firstBlank && (
            <LastAnswerChip
              suggest={(last) =>
                last.kind === 'duration'
                  ? suggestDuration(rows, row, last.minutes, translator)
                  : null
              }
              onChange={onChange}
            />
          )}
        </Fragment>
      ))}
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
