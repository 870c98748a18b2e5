/** A phrase in the user's language, with its numbers in bold and its fractions stacked. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Print } from '@/components/common/Print';
import { Voiced } from '@/components/common/Voiced';
import { useRoom } from '@/hooks/useRoom';
import { NO_BREAK, type Run, useWording } from '@/i18n';
import { type Palette, TYPE, useLook } from '@/theme';
import type { PhraseValue } from '@/types/phrase';

import { glyphsOf } from './glyphs';
import { Marked, NotationLabel } from './Notation';

interface Props {
  readonly value: PhraseValue;
  readonly size?: number;
  readonly points?: number;
  readonly strong?: boolean;
  readonly tone?: keyof Palette;
  /** Fills its parent's width, with its lines in the middle. */
  readonly centred?: boolean;
  /** Marks the value named `result` as a step's outcome. */
  readonly marksResult?: boolean;
  /** It stands inside something that already has a spoken name. */
  readonly silent?: boolean;
}

/** Leaves room for an icon beside the sentence. */
const UNBROKEN_SHARE = 0.85;

/** What follows a value with no space, such as a comma or the "-mal" of "3-mal". */
const CLINGING = /^\S+/;

const needsDrawing = (run: Run): run is { name: string; value: string } =>
  typeof run === 'object' && typeof run.value === 'string' && /\||.\^/.test(run.value);

export function Sentence({
  value,
  size = TYPE.body,
  strong,
  tone,
  centred,
  marksResult,
  silent,
  ...rest
}: Props): ReactElement {
  const wording = useWording();
  const look = useLook();
  const room = useRoom();
  const points = rest.points ?? look.grown(wording.write(value), size, room * UNBROKEN_SHARE);
  const isPhrase = typeof value === 'object' && 'key' in value;
  const runs = isPhrase ? wording.runs(value) : [{ name: '', value }];

  /** A sum that fits on a line of its own is not split over two. */
  function written(part: PhraseValue): string {
    const text = wording.write(part);
    const unbroken = typeof part === 'string' && look.widthOf(text, points) < room * UNBROKEN_SHARE;
    return unbroken && !silent ? text.replace(/ /g, NO_BREAK) : text;
  }

  const print = (run: Run, key: number): ReactElement => (
    <Print
      key={key}
      points={points}
      tone={tone}
      strong={strong || (isPhrase && typeof run === 'object')}
      style={styles.part}
    >
      {typeof run === 'string' ? run : written(run.value)}
    </Print>
  );

  /** Text cannot hold a stacked fraction, so such a sentence is laid out word by word. */
  function laidOut(run: Run, at: number): ReactElement | ReactElement[] {
    if (typeof run === 'string') {
      const words = (at > 0 ? run.replace(CLINGING, '') : run).match(/[^ \n]+|\n/g) ?? [];
      return words.map((word, key) =>
        word === '\n' ? <View key={key} style={styles.newLine} /> : print(word, key)
      );
    }
    const next = runs[at + 1];
    const stop = typeof next === 'string' ? CLINGING.exec(next)?.[0] : undefined;
    const drawn = needsDrawing(run) ? (
      <NotationLabel
        glyphs={glyphsOf(run.value)}
        points={points}
        room={room * UNBROKEN_SHARE}
        tone={tone}
        light={!strong && !isPhrase}
      />
    ) : (
      print(run, 0)
    );
    return (
      <View key={at} style={styles.value}>
        {marksResult && run.name === 'result' ? <Marked as="became">{drawn}</Marked> : drawn}
        {stop && !(stop === '.' && next === stop) && print(stop, 1)}
      </View>
    );
  }

  const byWord = marksResult || runs.some(needsDrawing);
  const style = [
    styles.part,
    byWord && [styles.words, { columnGap: points * 0.3 }],
    centred && styles.centred,
  ];
  const content = byWord ? (
    runs.map(laidOut)
  ) : (
    <Print points={points} tone={tone} strong={strong} style={centred && arrange.centred}>
      {isPhrase && !strong
        ? runs.map((run, at) =>
            typeof run === 'string' && !run.includes(NO_BREAK) ? run : print(run, at)
          )
        : wording.write(value)}
    </Print>
  );
  if (silent) return <View style={style}>{content}</View>;
  return (
    <Voiced words={wording.say(value)} style={style}>
      {content}
    </Voiced>
  );
}

const styles = StyleSheet.create({
  newLine: { width: '100%' },
  part: { flexShrink: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
