/** A word for each key. The keys themselves are the preview, and a tap picks the one to change. */
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { Chip, TitledChoices } from '@/components/common/Chip';
import { Prompt } from '@/components/common/Prompt';
import { Tap } from '@/components/common/Tap';
import { Keycap } from '@/components/keypad/Keycap';
import { useRoom } from '@/hooks/useRoom';
import { suggestedWords, useWording } from '@/i18n';
import { useSumlight } from '@/store';
import { ROUND, useLook } from '@/theme';
import { KEY_SIGNS } from '@/types/keys';
import { LONGEST_TEXT, WORDED_KEYS, type WordedKey } from '@/types/settings';

import { LimitedField } from './LimitedField';

interface OwnWordProps {
  readonly title: string;
  readonly start: string;
  readonly onSave: (word: string) => void;
  readonly onClose: () => void;
}

function OwnWord({ title, start, onSave, onClose }: OwnWordProps): ReactElement {
  const { t } = useWording();
  const [word, setWord] = useState(start);
  const [tried, setTried] = useState(false);

  function save(): void {
    setTried(true);
    if (word.trim() === '') return;
    onSave(word.trim());
    onClose();
  }

  return (
    <Prompt title={title} onClose={onClose} confirm={{ label: t('common.save'), onPress: save }}>
      <LimitedField
        label={t('settings.keyWords.ownWord')}
        value={word}
        longest={LONGEST_TEXT.keyWord}
        autoCapitalize="none"
        onChangeText={setWord}
        onEnter={save}
      />
      {tried && word.trim() === '' && <Advice message={{ key: 'settings.keyWords.empty' }} />}
    </Prompt>
  );
}

export function KeyWords(): ReactElement {
  const { t, keyWord, language } = useWording();
  const { palette } = useLook();
  const keyWidth = useRoom() / 3 - 10;
  const chooseKeyWord = useSumlight((state) => state.chooseKeyWord);
  const [key, setKey] = useState<WordedKey>('add');
  const [writing, setWriting] = useState(false);
  const suggestions = suggestedWords(language, key);
  const word = keyWord(key);
  const title = t('settings.keyWords.wordFor', { sign: KEY_SIGNS[key] });

  return (
    <>
      <TitledChoices label={t('settings.keyWords.title')} style={styles.keys}>
        {WORDED_KEYS.map((name) => (
          <Tap
            key={name}
            role="radio"
            aria-checked={name === key}
            label={t('settings.keyWords.key', {
              sign: KEY_SIGNS[name],
              word: { text: keyWord(name) },
            })}
            onPress={() => setKey(name)}
            style={[styles.key, { borderColor: name === key ? palette.workingEdge : palette.card }]}
          >
            <Keycap name={name} width={keyWidth} height={54} />
          </Tap>
        ))}
      </TitledChoices>
      <TitledChoices label={title}>
        {[...new Set([...suggestions, word])].map((choice) => (
          <Chip
            key={choice}
            label={choice}
            chosen={choice === word}
            onPress={() => chooseKeyWord(key, choice)}
          />
        ))}
        <Chip label={t('settings.keyWords.own')} onPress={() => setWriting(true)} />
      </TitledChoices>
      {writing && (
        <OwnWord
          title={title}
          start={suggestions.includes(word) ? '' : word}
          onSave={(own) => chooseKeyWord(key, own)}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%', padding: 2, borderWidth: 3, borderRadius: ROUND.card },
});
