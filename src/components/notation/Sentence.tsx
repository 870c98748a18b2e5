/** A phrase in the user's language, with its numbers in bold and its fractions stacked. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, AppText, type AppTextProps, flexStyles } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { NO_BREAK, type Run, type Translator, useTranslator } from '@/i18n';
import { unitAfter } from '@/i18n/measures';
import { FONT_SIZES, useAppTheme } from '@/theme';
import type { PhraseValue } from '@/types/phrase';
import { isMeasure } from '@/types/units';

import { glyphsOf, needsNotation } from './glyphs';
import { Marked, NotationLabel } from './Notation';

interface Props extends Pick<AppTextProps, 'size' | 'bold' | 'colour'> {
  readonly value: PhraseValue;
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
const SUFFIX = /^\S+/;

/** A run's figures, if running text cannot show them. */
function figuresToDraw(run: Run): string | undefined {
  const figures = typeof run === 'object' && (isMeasure(run.value) ? run.value.measure : run.value);
  return typeof figures === 'string' && needsNotation(figures) ? figures : undefined;
}

/** Opens up an inner phrase, such as "⅓ cup and 1 tablespoon", that has a measure to draw. */
function withMeasuresOpened(run: Run, translator: Translator): Run[] {
  if (typeof run === 'string' || typeof run.value !== 'object' || !('key' in run.value))
    return [run];
  const inner = translator.runs(run.value).flatMap((part) => withMeasuresOpened(part, translator));
  const holdsOne = inner.some(
    (part) => typeof part === 'object' && isMeasure(part.value) && figuresToDraw(part)
  );
  return holdsOne ? inner : [run];
}

export function Sentence({
  value,
  size = 'body',
  bold,
  colour,
  centred,
  marksResult,
  silent,
}: Props): ReactElement {
  const translator = useTranslator();
  const theme = useAppTheme();
  const width = useAvailableWidth() * UNBROKEN_SHARE;
  const points = theme.growToFit(translator.toFigures(value), FONT_SIZES[size], width);
  const isPhrase = typeof value === 'object' && 'key' in value;
  const runs = isPhrase
    ? translator.runs(value).flatMap((run) => withMeasuresOpened(run, translator))
    : [{ name: '', value }];

  /** A sum that fits on a line of its own is not split over two. */
  function written(part: PhraseValue): string {
    const text = translator.toFigures(part);
    const unbroken = typeof part === 'string' && theme.estimateTextWidth(text, points) < width;
    return unbroken && !silent ? text.replace(/ /g, NO_BREAK) : text;
  }

  const renderText = (run: Run, key: number): ReactElement => (
    <AppText
      key={key}
      points={points}
      colour={colour}
      bold={bold || (isPhrase && typeof run === 'object')}
      style={flexStyles.shrink}
    >
      {typeof run === 'string' ? run : written(run.value)}
    </AppText>
  );

  /** Text cannot hold a stacked fraction, so such a sentence is laid out word by word. */
  function renderByWord(run: Run, at: number): ReactElement | ReactElement[] {
    if (typeof run === 'string') {
      const followsValue = typeof runs[at - 1] === 'object';
      const words = (followsValue ? run.replace(SUFFIX, '') : run).match(/[^ \n]+|\n/g) ?? [];
      return words.map((word, key) =>
        word === '\n' ? <View key={key} style={flexStyles.fullWidth} /> : renderText(word, key)
      );
    }
    const next = runs[at + 1];
    const stop = typeof next === 'string' ? SUFFIX.exec(next)?.[0] : undefined;
    const figures = figuresToDraw(run);
    const drawn = figures ? (
      <NotationLabel
        glyphs={glyphsOf(figures)}
        points={points}
        wrapAt={width}
        colour={colour}
        light={!bold && !isPhrase}
      />
    ) : (
      renderText(run, 0)
    );
    return (
      <View key={at} style={styles.value}>
        {marksResult && run.name === 'result' ? <Marked as="became">{drawn}</Marked> : drawn}
        {figures &&
          isMeasure(run.value) &&
          renderText({ ...run, value: { text: unitAfter(run.value, translator.language) } }, 2)}
        {stop && !(stop === '.' && next === stop) && renderText(stop, 1)}
      </View>
    );
  }

  const byWord = marksResult || runs.some(figuresToDraw);
  const style = [
    flexStyles.shrink,
    byWord && [styles.words, { columnGap: points * 0.3 }],
    centred && styles.centred,
  ];
  const content = byWord ? (
    runs.map(renderByWord)
  ) : (
    <AppText points={points} colour={colour} bold={bold} style={centred && flexStyles.centred}>
      {isPhrase && !bold
        ? runs.map((run, at) =>
            typeof run === 'string' && !run.includes(NO_BREAK) ? run : renderText(run, at)
          )
        : translator.toFigures(value)}
    </AppText>
  );
  if (silent) return <View style={style}>{content}</View>;
  return (
    <AccessibleGroup label={translator.toSpeechText(value)} style={style}>
      {content}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
