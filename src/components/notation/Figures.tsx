/** A run of characters in a sum. While the sum is being edited it can be tapped and hold the cursor. */
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles, useScrollIntoView } from '@/components/common';
import { DIGIT_GAP, grouped, useTranslator } from '@/i18n';
import { type ColourRole, useAppTheme } from '@/theme';

import type { TermTargets } from './cursorTargets';

export interface NotationStyle {
  readonly points: number;
  readonly colour?: ColourRole;
  readonly light?: boolean;
  /** The "?" has been found, so it loses its dashed box. */
  readonly found?: boolean;
  /** What the learner has put in the box of the "?", in plain form. */
  readonly typed?: string;
  /** The cursor's offset, if it falls in what is drawn here. */
  readonly cursor?: number;
  /** Given while the sum can be edited. */
  readonly targets?: TermTargets;
  /** The room on a line, for a term that needs more than that. */
  readonly breakAt?: number;
}

/** Up to three characters that stay on one line, with any gap that goes before them. */
const DIGIT_GROUP = new RegExp(`${DIGIT_GAP}?[^${DIGIT_GAP}]{1,3}`, 'g');

/** It is scrolled into sight whenever it moves. */
export function Caret({ points, cursor }: Pick<NotationStyle, 'points' | 'cursor'>): ReactElement {
  const colours = useAppTheme().boxColours('accent');
  const ref = useScrollIntoView(`${points} ${cursor}`);
  return (
    <View ref={ref} testID="cursor" style={[styles.caret, colours, { height: points * 1.2 }]} />
  );
}

interface Props extends NotationStyle {
  readonly text: string;
  /** The offset of its first character in its term. */
  readonly start: number;
  readonly padding?: number;
}

function renderRun({ text, start, padding, points, colour, light, targets }: Props): ReactElement {
  return (
    <AppText
      ref={targets?.refFor({ start, end: start + 1 })}
      points={points}
      colour={colour}
      bold={!light}
      style={padding ? { paddingHorizontal: padding } : styles.run}
    >
      {text}
    </AppText>
  );
}

/** Phones do not say where a character lies in a text, so each that can be tapped is its own text. */
const Character = memo(renderRun);

/** For a parent that is a row. */
export function Figures({ text, start, padding, ...style }: Props): ReactNode {
  const { points, colour, light, cursor, targets, breakAt } = style;
  const { marks } = useTranslator();
  const theme = useAppTheme();
  const shown = grouped(text).replace(/\D/g, (character) => marks[character] ?? character);
  const font = { points, colour, light, padding };
  const caretAt = (offset: number): ReactElement[] =>
    cursor === offset ? [<Caret key="caret" points={points} cursor={cursor} />] : [];

  if (text === '') {
    // An empty box stands where something has still to be typed.
    const box = { width: points * 0.7, height: points, borderColor: theme.palette.edge };
    return (
      <>
        {caretAt(start)}
        <View ref={targets?.refFor({ start, end: start })} style={[styles.blank, box]} />
      </>
    );
  }
  if (!targets) return renderRun({ text: shown, start, ...font });

  function renderCharacters(part: string, from: number): ReactElement[] {
    const drawn = from === 0 ? caretAt(start) : [];
    let offset = start + shown.slice(0, from).replaceAll(DIGIT_GAP, '').length;
    for (const character of part) {
      if (character === DIGIT_GAP) {
        drawn.push(<Character key={`gap${offset}`} text={character} start={offset} {...font} />);
        continue;
      }
      drawn.push(
        <Character key={offset} text={character} start={offset} targets={targets} {...font} />,
        ...caretAt(++offset)
      );
    }
    return drawn;
  }
  if (breakAt === undefined) return renderCharacters(shown, 0);

  const breaks = theme.estimateTextWidth(shown, points) > breakAt;
  return (
    <View style={[flexStyles.gaplessRow, breaks && [styles.broken, { width: breakAt }]]}>
      {[...shown.matchAll(DIGIT_GROUP)].map(({ 0: group, index }) => (
        <View key={index} style={flexStyles.gaplessRow}>
          {renderCharacters(group, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { maxWidth: '100%' },
  broken: { flexWrap: 'wrap' },
  caret: { width: 3, marginLeft: 1, borderRadius: 2 },
  blank: { margin: 3, borderWidth: 1.5, borderRadius: 3 },
});
