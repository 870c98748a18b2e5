/** A story's three boxes, each at its place on a bar picture that follows what is typed. */
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, AppText, flexStyles } from '@/components/common';
import { InOrder } from '@/components/forms/FieldGrid';
import { LastAnswerChip } from '@/components/forms/LastAnswerChip';
import { NumberBox } from '@/components/forms/NumberField';
import { WithMessage } from '@/components/forms/WithMessage';
import { BarModelPicture } from '@/components/pictures/BarModelPicture';
import { usePlaceLastUsed } from '@/hooks/useKeypadDock';
import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { type FieldOfForm, type FormField, useFormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { NumberFieldSpec, OptionalFieldSpec, Suggestion } from '@/services/forms';
import { type StoryMode, typedBarModel } from '@/services/questions';
import { SPACE } from '@/theme';
import type { AnswerValue } from '@/types/outcome';

/** Each of a story's fields is an optional number. */
function useNumberField(field: FieldOfForm): FormField<NumberFieldSpec> {
  const { spec, input, ...rest } = useFormField(field);
  return { ...rest, spec: (spec as OptionalFieldSpec).inner, input } as FormField<NumberFieldSpec>;
}

interface Props {
  readonly mode: StoryMode;
  readonly fields: readonly FieldOfForm[];
  readonly errorRef: Ref<View>;
}

export function StoryFields({ mode, fields: [a, b, c], errorRef }: Props): ReactElement {
  const translator = useTranslator();
  const width = useAvailableWidth();
  const fields = [useNumberField(a), useNumberField(b), useNumberField(c)];
  const inputs = Object.fromEntries(fields.map(({ name, input }) => [name, input]));
  const model = typedBarModel(mode, inputs, translator);
  const firstWrong = fields.find(({ error }) => error);
  const lastUsed = fields[usePlaceLastUsed(fields.length)];
  const empty = fields.filter(({ input }) => !input);
  const toFill = empty.includes(lastUsed) ? lastUsed : empty[0];
  const [, second, third] = fields.filter(({ input }) => input);

  function suggestOnce(last: AnswerValue): Suggestion<string> | null {
    const suggestion = toFill.spec.suggest(last, translator);
    return fields.some(({ input }) => input === suggestion?.input) ? null : suggestion;
  }

  function renderRow(row: typeof fields): ReactElement {
    const { error, onChange } = row.find((field) => field.error) ?? row[0];
    return (
      <View ref={firstWrong && row.includes(firstWrong) ? errorRef : null} collapsable={false}>
        <WithMessage error={error} onMend={onChange}>
          <View style={[flexStyles.columns, { gap: SPACE.tight }]}>
            {row.map((field) => (
              <View key={field.name} testID={`field-${field.name}`} style={flexStyles.fill}>
                <AvailableWidthContext value={width / row.length}>
                  <InOrder at={fields.indexOf(field)}>
                    <NumberBox {...field} placeholder="?" endsForm={!third && field === second} />
                  </InOrder>
                </AvailableWidthContext>
              </View>
            ))}
          </View>
        </WithMessage>
      </View>
    );
  }

  // No bars would be true of numbers that do not fit together.
  const isRefused = firstWrong && second;
  const above = model.wholeFirst ? 1 : 2;
  return (
    <>
      <AppText>{translator.t('story.fillTwo')}</AppText>
      <View style={isRefused && flexStyles.stack}>
        {renderRow(fields.slice(0, above))}
        {!isRefused && (
          <AccessibleGroup
            role="img"
            label={translator.t(`ask.${mode}.example`)}
            testID="story-bars"
          >
            <BarModelPicture {...model} tied />
          </AccessibleGroup>
        )}
        {renderRow(fields.slice(above))}
      </View>
      {empty.length > 1 && (
        <LastAnswerChip name={toFill.spec.label} suggest={suggestOnce} onChange={toFill.onChange} />
      )}
    </>
  );
}
