/** A list of tax or percent presets, with a dialog to add, change or delete one. */
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, flexStyles, IconButton, TextField } from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { presetName } from '@/components/forms/Shortcuts';
import { WithMessage } from '@/components/forms/WithMessage';
import { usePresets } from '@/hooks/useSetting';
import { useSpeech } from '@/hooks/useSpeech';
import type { Undo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { type FieldError, parseField, RATE_FIELDS } from '@/services/forms';
import { type DeletedPreset, type PresetDraft, type PresetList, useStoreApi } from '@/store';
import { LONGEST_TEXT } from '@/types/settings';

import { LimitedField } from './LimitedField';

interface EditorProps {
  readonly list: PresetList;
  readonly preset: PresetDraft;
  readonly onSave: (preset: PresetDraft) => void;
  readonly onClose: () => void;
}

function PresetEditor({ list, preset, onSave, onClose }: EditorProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const speech = useSpeech();
  const [name, setName] = useState(preset.name);
  const [rate, setRate] = useState(translator.toInputText(preset.rate));
  const [error, setError] = useState<FieldError<string>>();

  function changeRate(text: string): void {
    setRate(text);
    setError(undefined);
  }

  function save(): void {
    const parsed = parseField(RATE_FIELDS[list], rate, translator);
    if (parsed.ok) return onSave({ id: preset.id, name: name.trim(), rate: parsed.value });
    setError(parsed);
    speech.announceAndSpeak([parsed.refusal]);
  }

  return (
    <Dialog
      title={t(`settings.${list}.${preset.rate ? 'change' : 'add'}`)}
      onClose={onClose}
      confirm={{ label: t('common.save'), onPress: save }}
    >
      <WithMessage error={error} onMend={changeRate}>
        <TextField
          keypad={RATE_FIELDS[list].keypad}
          submitKey="save"
          label={t(RATE_FIELDS[list].label)}
          value={rate}
          after="%"
          onChangeText={changeRate}
          onEnter={save}
        />
      </WithMessage>
      {list === 'taxPresets' && (
        <LimitedField
          label={t('settings.presetName')}
          value={name}
          longest={LONGEST_TEXT.presetName}
          onChangeText={setName}
        />
      )}
    </Dialog>
  );
}

interface Props {
  readonly list: PresetList;
  readonly addRef: Ref<View>;
  readonly onDeleted: Undo<DeletedPreset>['offer'];
}

export function Presets({ list, addRef, onDeleted }: Props): ReactElement {
  const translator = useTranslator();
  const presets = usePresets(list);
  const { savePreset, deletePreset } = useStoreApi().getState();
  const [editing, setEditing] = useState<PresetDraft | null>(null);

  function save(preset: PresetDraft): void {
    savePreset(list, preset);
    setEditing(null);
  }

  return (
    <View>
      {presets.map((preset) => {
        const name = { text: presetName(preset, translator) };
        return (
          <View key={preset.id} style={flexStyles.row}>
            <AppText style={flexStyles.fill}>{name.text}</AppText>
            <IconButton
              icon={Pencil}
              label={translator.t('common.edit', { name })}
              onPress={() => setEditing(preset)}
            />
            <IconButton
              icon={Trash}
              label={translator.t('common.delete', { name })}
              onPress={() => onDeleted(deletePreset(list, preset.id), `settings.${list}.deleted`)}
            />
          </View>
        );
      })}
      <Button
        ref={addRef}
        icon={Plus}
        label={translator.t(`settings.${list}.add`)}
        onPress={() => setEditing({ name: '', rate: '' })}
      />
      {editing && (
        <PresetEditor list={list} preset={editing} onSave={save} onClose={() => setEditing(null)} />
      )}
    </View>
  );
}
