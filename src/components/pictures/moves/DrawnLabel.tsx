/** A label on a move's picture: real text, plain or marked as new, found or hidden. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { Notation } from '@/components/notation/Notation';
import { useTranslator } from '@/i18n';
import { type ColourRole, RADII, useAppTheme } from '@/theme';

import { Arriving } from './Arriving';
import { isMarked, MARK_COLOURS, type PlacedLabel } from './drawing';
import { LABEL_PADDING, labelRuns, labelSize } from './labelText';

const ALIGNMENTS = {
  left: { share: 0, justifyContent: 'flex-start' },
  centre: { share: 0.5, justifyContent: 'center' },
  right: { share: 1, justifyContent: 'flex-end' },
} as const;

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

export function DrawnLabel(label: PlacedLabel & { readonly points: number }): ReactElement {
  const { state, value = '', sizedAs, sign, at, align, points, columnWidth, slidesBy } = label;
  const theme = useAppTheme();
  const translator = useTranslator();
  const size = labelSize(label, points, theme, translator);
  const { share, justifyContent } = ALIGNMENTS[align ?? 'centre'];
  const inColumns = columnWidth && columnWidth * String(sizedAs).replace('.', '').length;
  // Widths are estimates, so the text has some room to spare.
  const width = inColumns ?? size.width + points;
  const place = [
    styles.place,
    { ...size, width, left: at[0] - share * width, top: at[1] - size.height / 2, justifyContent },
  ];
  const plainColour = label.colour ?? (label.guide ? 'quiet' : 'ink');
  const font = { points, colour: isMarked(state) ? MARKED_TEXT[state] : plainColour };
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
        labelRuns(value, sign, translator).map((run, key) =>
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
  if (!isMarked(state)) return <View style={place}>{content}</View>;
  return (
    <Arriving key={state} offset={slidesBy} scale={slidesBy ? 1 : 0.8} style={place}>
      {content}
    </Arriving>
  );
}

const styles = StyleSheet.create({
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
