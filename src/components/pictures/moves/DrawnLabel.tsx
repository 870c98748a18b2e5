/** A label on a move's picture: real text, plain or marked as new, found or hidden. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { Notation } from '@/components/notation/Notation';
import { useTranslator } from '@/i18n';
import { type ColourRole, RADII, useAppTheme } from '@/theme';

import { Arriving } from './Arriving';
import { isMarked, isSameData, MARK_COLOURS, type PlacedLabel } from './drawing';
import { LABEL_PADDING, labelRuns, labelSize } from './labelText';

/** How much of a label lies to the left of its point. */
const SHARES = { left: 0, centre: 0.5, right: 1 };

const MARKED_TEXT = { new: 'ink', found: 'ink', hidden: 'accent' } as const;

interface DigitsProps {
  readonly figures: string;
  readonly columnWidth: number;
  readonly points: number;
  readonly colour?: ColourRole;
}

function DigitsInColumns({ figures, columnWidth, ...font }: DigitsProps): ReactElement[] {
  const { marks } = useTranslator();
  return [...figures].map((figure, at) => {
    const between = figure === '.' && [styles.point, { left: (at - 0.5) * columnWidth }];
    return (
      <AppText
        key={at}
        bold
        tight
        {...font}
        style={[flexStyles.centred, { width: columnWidth }, between]}
      >
        {marks[figure] ?? figure}
      </AppText>
    );
  });
}

function Label(label: PlacedLabel & { readonly points: number }): ReactElement {
  const { state, value = '', sizedAs, sign, at, points, columnWidth, slidesBy } = label;
  const align = label.align ?? 'centre';
  const theme = useAppTheme();
  const translator = useTranslator();
  const size = labelSize(label, points, theme, translator);
  const inColumns = columnWidth && columnWidth * String(sizedAs).replace('.', '').length;
  // Widths are estimates, so the text has some room to spare.
  const width = inColumns ?? size.width + points;
  const left = at[0] - SHARES[align] * width;
  const plainColour = label.colour ?? (label.guide ? 'quiet' : 'ink');
  const font = { points, colour: isMarked(state) ? MARKED_TEXT[state] : plainColour };
  const runs = columnWidth ? [] : labelRuns(value, sign, translator);

  // Most labels are plain text, which needs no view around it.
  if (state === 'plain' && runs.length === 1 && typeof runs[0] === 'string') {
    const top = at[1] - Math.round(points * theme.fontSpec.tightLeading) / 2;
    const style = [styles.bare, TEXT_ALIGNMENTS[align], { width, left, top }];
    return (
      <AppText testID="label-plain" bold tight {...font} style={style}>
        {runs[0]}
      </AppText>
    );
  }

  const box = { width, height: size.height, left, top: at[1] - size.height / 2 };
  const place = [styles.place, ROW_ALIGNMENTS[align], box];
  const padded = [styles.padded, state === 'hidden' && { minWidth: size.width }];
  const content = (
    <View testID={`label-${state}`} style={[styles.text, inColumns ? { width } : padded]}>
      {isMarked(state) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles[state],
            theme.boxColours(MARK_COLOURS[state].fill, MARK_COLOURS[state].stroke),
          ]}
        />
      )}
      {columnWidth ? (
        <DigitsInColumns figures={String(value)} columnWidth={columnWidth} {...font} />
      ) : (
        runs.map((run, key) =>
          typeof run === 'string' ? (
            <AppText key={key} bold tight {...font}>
              {run}
            </AppText>
          ) : (
            <Notation key={key} glyphs={run} found {...font} />
          )
        )
      )}
    </View>
  );
  if (!isMarked(state) || !slidesBy) return <View style={place}>{content}</View>;
  return (
    <Arriving key={state} offset={slidesBy} style={place}>
      {content}
    </Arriving>
  );
}

export const DrawnLabel = memo(Label, isSameData);

const TEXT_ALIGNMENTS = StyleSheet.create({
  left: { textAlign: 'left' },
  centre: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const ROW_ALIGNMENTS = StyleSheet.create({
  left: { justifyContent: 'flex-start' },
  centre: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
});

const styles = StyleSheet.create({
  bare: { position: 'absolute', paddingHorizontal: LABEL_PADDING.across },
  place: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: LABEL_PADDING.down,
  },
  padded: { paddingHorizontal: LABEL_PADDING.across },
  point: { position: 'absolute', top: LABEL_PADDING.down },
  new: { borderWidth: 1.5, borderRadius: RADII.small },
  found: {
    borderBottomWidth: 3,
    borderRadius: RADII.small,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  hidden: { borderWidth: 2, borderRadius: RADII.small, borderStyle: 'dashed' },
});
