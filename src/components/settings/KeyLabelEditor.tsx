/** A word for each key. The keys themselves are the preview, and a tap picks the one to change. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, InlineMessage, LabelledPressable, LabelledRadioGroup } from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { KeyFace } from '@/components/keypad/KeyFace';
import { useSetting } from '@/hooks/useSetting';
import { suggestedWords, useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import { RADII, useAppTheme } from '@/theme';
import { KEY_SIGNS } from '@/types/keys';
import { phrase } from '@/types/phrase';
import { LONGEST_TEXT, WORDED_KEYS, type WordedKey } from '@/types/settings';

import { LimitedField } from './LimitedField';

interface OwnWordProps {
  readonly title: string;
  readonly start: string;
  readonly onSave: (word: string) => void;
  readonly onClose: () => void;
}

function OwnWord({ title, start, onSave, onClose }: OwnWordProps): ReactElement {
  const { t } = useTranslator();
  const [word, setWord] = useState(start);
  const [tried, setTried] = useState(false);

  function save(): void {
    setTried(true);
    if (word.trim() === '') return;
    onSave(word.trim());
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose} confirm={{ label: t('common.save'), onPress: save }}>
      <LimitedField
        label={t('settings.keyWords.ownWord')}
        value={word}
        longest={LONGEST_TEXT.keyWord}
        autoCapitalize="none"
        onChangeText={setWord}
        onEnter={save}
      />
      {tried && word.trim() === '' && <InlineMessage message={phrase('settings.keyWords.empty')} />}
    </Dialog>
  );
}

export function KeyLabelEditor(): ReactElement {
  const { t, keyWord, language } = useTranslator();
  const borderColor = useAppTheme().palette.selectionRing;
  const { setKeyLabel } = useStoreApi().getState();
  const [key, setKey] = useState<WordedKey>('add');
  const [writing, setWriting] = useState(false);
  const [layout] = useSetting('layout');
  const [wordsOnKeys] = useSetting('wordsOnKeys');
  const suggestions = suggestedWords(language, key);
  const word = keyWord(key);
  const title = t('settings.keyWords.wordFor', { sign: KEY_SIGNS[key] });

  return (
    <>
      <LabelledRadioGroup label={t('settings.keyWords.title')} style={styles.keys}>
        {WORDED_KEYS.map((name) => (
          <LabelledPressable
            key={name}
            role="radio"
            aria-checked={name === key}
            label={t('settings.keyWords.key', {
              sign: KEY_SIGNS[name],
              word: { text: keyWord(name) },
            })}
            onPress={() => setKey(name)}
            style={styles.key}
          >
            {name === key && (
              <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor }]} />
            )}
            <KeyFace
              name={name}
              share={1 / 3}
              margin={5}
              height={54}
              settings={{ layout, wordsOnKeys }}
            />
          </LabelledPressable>
        ))}
      </LabelledRadioGroup>
      <LabelledRadioGroup label={title}>
        {[...new Set([...suggestions, word])].map((choice) => (
          <Chip
            key={choice}
            label={choice}
            chosen={choice === word}
            onPress={() => setKeyLabel(key, choice)}
          />
        ))}
        <Chip label={t('settings.keyWords.own')} onPress={() => setWriting(true)} />
      </LabelledRadioGroup>
      {writing && (
        <OwnWord
          title={title}
          start={suggestions.includes(word) ? '' : word}
          onSave={(own) => setKeyLabel(key, own)}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%' },
  ring: { borderWidth: 3, borderRadius: RADII.card },
});
