/** A run of characters in a sum. While the sum is being edited it can be tapped and hold the cursor. */
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles, useScrollIntoView } from '@/components/common';
import { DIGIT_GAP, grouped, useTranslator } from '@/i18n';
import { type ColourRole, useAppTheme } from '@/theme';

import type { CursorTargets } from './cursorTargets';

export interface NotationStyle {
  readonly points: number;
  readonly colour?: ColourRole;
  readonly light?: boolean;
  /** The "?" has been found, so it loses its dashed box. */
  readonly found?: boolean;
  /** What the learner has put in the box of the "?", in plain form. */
  readonly typed?: string;
  /** The cursor's offset in the sum, if it falls in what is drawn here. */
  readonly cursor?: number;
  /** Given while the sum can be edited. */
  readonly targets?: CursorTargets;
  /** The room on a line, for a term that needs more than that. */
  readonly breakAt?: number;
}

/** Up to three characters that stay on one line, with any gap that goes before them. */
const DIGIT_GROUP = new RegExp(`${DIGIT_GAP}?[^${DIGIT_GAP}]{1,3}`, 'g');

export function Caret({ points }: { readonly points: number }): ReactElement {
  const colours = useAppTheme().boxColours('accent');
  const ref = useScrollIntoView(points);
  return (
    <View ref={ref} testID="cursor" style={[styles.caret, colours, { height: points * 1.2 }]} />
  );
}

interface Props extends NotationStyle {
  readonly text: string;
  /** The offset of its first character in the sum. */
  readonly start: number;
  readonly padding?: number;
}

export function Figures({ text, start, padding = 0, ...style }: Props): ReactElement {
  const { points, colour, light, cursor, targets, breakAt = Infinity } = style;
  const { marks } = useTranslator();
  const theme = useAppTheme();
  const shown = grouped(text).replace(/\D/g, (character) => marks[character] ?? character);
  const font = {
    points,
    colour,
    bold: !light,
    style: padding ? { paddingHorizontal: padding } : styles.run,
  };
  const caretAt = (offset: number): ReactNode => cursor === offset && <Caret points={points} />;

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
  if (!targets) return <AppText {...font}>{shown}</AppText>;

  // Phones do not say where a character lies in a text, so each is a text of its own.
  const groups = shown.match(DIGIT_GROUP) ?? [];
  const drawn = groups.map((group, index) => {
    const from = start + groups.slice(0, index).join('').split(DIGIT_GAP).join('').length;
    return (
      <View key={index} style={flexStyles.gaplessRow}>
        {index === 0 && caretAt(start)}
        {group[0] === DIGIT_GAP && <AppText {...font}>{DIGIT_GAP}</AppText>}
        {[...group.replace(DIGIT_GAP, '')].map((character, at) => (
          <Fragment key={at}>
            <AppText ref={targets.refFor({ start: from + at, end: from + at + 1 })} {...font}>
              {character}
            </AppText>
            {caretAt(from + at + 1)}
          </Fragment>
        ))}
      </View>
    );
  });
  if (drawn.length === 1) return drawn[0];
  const breaks = theme.estimateTextWidth(shown, points) > breakAt;
  return (
    <View style={[flexStyles.gaplessRow, breaks && [styles.broken, { width: breakAt }]]}>
      {drawn}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { maxWidth: '100%' },
  broken: { flexWrap: 'wrap' },
  caret: { width: 3, marginLeft: 1, borderRadius: 2 },
  blank: { margin: 3, borderWidth: 1.5, borderRadius: 3 },
});
