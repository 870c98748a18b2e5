/** A step's sum before and after, with the part that is worked on and what it becomes. */
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BelowFold, flexStyles } from '@/components/common';
import { withCurrencySigns } from '@/components/notation/currencyGlyphs';
import { type Glyph, isStacked, splitAround, workingGlyphs } from '@/components/notation/glyphs';
import { heightUnderRoots, rowWidth, sizeThatFits } from '@/components/notation/measure';
import { MARK_WIDTH, Marked, Notation, WrappedNotation } from '@/components/notation/Notation';
import { RootBars } from '@/components/notation/RootSign';
import { renderInRow } from '@/components/notation/Term';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';
import type { Step } from '@/types/outcome';

import { isLongSum } from './room';

const SIZES = [FONT_SIZES.headline, FONT_SIZES.title, FONT_SIZES.lead];
const ROW_SIZES = [FONT_SIZES.title, FONT_SIZES.lead, 18];
const FUNNEL = 20;
const FUNNEL_OVERLAP = 2;
const ARROW = 20;

/** Before the mark, inside it and after it. */
type Thirds = readonly (readonly Glyph[])[];

/** Columns would pull an exponent away from its number. */
const partsPower = ([before, marked, after]: Thirds): boolean =>
  (before.at(-1)?.level ?? 0) < marked[0]?.level || after[0]?.level > (marked.at(-1)?.level ?? 0);

interface FunnelProps {
  readonly above: Thirds;
  readonly below: Thirds;
  readonly points: number;
}

/** Three columns, so that what does not change stays exactly under itself. */
function Funnelled({ above, below, points }: FunnelProps): ReactElement {
  const theme = useAppTheme();
  const heightOf = (line: Thirds): number => {
    const glyphs = line.flat();
    const lines = glyphs.some(isStacked) ? 1.6 : 1;
    const levels = glyphs.map((glyph) => glyph.level && glyph.level + (isStacked(glyph) ? 3 : 0));
    const raised = Math.min(4, Math.max(...levels));
    const height = points * (theme.fontSpec.leading * lines + raised * 0.45);
    return Math.max(height, heightUnderRoots(glyphs, points, theme)) + 8;
  };
  const [top, bottom] = [above, below].map((line) => rowWidth(line[1], points, theme) + MARK_WIDTH);
  const [from, to] = [top, bottom].map((width) => (42 * width) / Math.max(top, bottom));
  const funnel = `M${-from} 0H${from}L${to} 10H${-to}z`;

  function cell(line: Thirds, column: number): ReactElement {
    const drawn = line[column].map((glyph, at) => renderInRow(glyph, { points }, at));
    return (
      <View style={[styles.cell, CELLS[column], { minHeight: heightOf(line) }]}>
        {column === 1 ? <Marked as={line === above ? 'working' : 'became'}>{drawn}</Marked> : drawn}
        {column === 1 && <RootBars glyph={line[1][0]} points={points} />}
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      {CELLS.map(
        (_, column) =>
          above[column].length + below[column].length > 0 && (
            <View key={column} style={column !== 1 && styles.besideFunnel}>
              {cell(above, column)}
              {column === 1 && (
                <View style={styles.funnel}>
                  <Svg
                    style={StyleSheet.absoluteFill}
                    width="100%"
                    height="100%"
                    viewBox="-50 0 100 10"
                    preserveAspectRatio="none"
                  >
                    <Path d={funnel} fill={theme.palette.stepHighlight} opacity={0.55} />
                  </Svg>
                </View>
              )}
              {cell(below, column)}
            </View>
          )
      )}
    </View>
  );
}

interface Props {
  readonly step: Step;
  readonly inFractions: boolean;
  /** Puts the two side by side, if they fit. */
  readonly oneRow: boolean;
}

export function BeforeAfter({ step, inFractions, oneRow }: Props): ReactElement {
  const theme = useAppTheme();
  const availableWidth = useAvailableWidth() - MARK_WIDTH;
  const part = { start: step.highlightStart, end: step.highlightEnd };
  const result = { start: step.resultStart, end: step.resultEnd };
  const { language } = useTranslator();
  const currency = step.inMoney?.currency;
  const before = withCurrencySigns(workingGlyphs(step.before, inFractions), step.inMoney, language);
  const after = withCurrencySigns(workingGlyphs(step.after, inFractions), { currency }, language);
  const above = splitAround(before, part);
  const below = splitAround(after, result);

  const { balance } = step;
  const besideArrow = availableWidth - MARK_WIDTH - ARROW - 2 * SPACE.hair;
  const inRow =
    oneRow && !balance && sizeThatFits([...before, ...after], ROW_SIZES, besideArrow, theme);
  if (inRow) {
    return (
      <View style={[flexStyles.gaplessRow, styles.oneRow]}>
        <Notation glyphs={before} points={inRow} mark={part} />
        <ArrowRight size={ARROW} color={theme.palette.annotation} />
        <Notation glyphs={after} points={inRow} mark={result} markAs="became" />
      </View>
    );
  }

  const widest = above.flatMap((glyphs, at) =>
    rowWidth(glyphs, FONT_SIZES.big, theme) > rowWidth(below[at], FONT_SIZES.big, theme)
      ? glyphs
      : below[at]
  );
  const fitting = sizeThatFits(balance ? before : widest, SIZES, availableWidth, theme);
  if (fitting && !balance && !partsPower(below))
    return <Funnelled above={above} below={below} points={fitting} />;

  const After = isLongSum(step) && step.index === 0 ? BelowFold : Fragment;
  const points = fitting ?? theme.scaleFont('lead');
  return (
    <View style={styles.stacked}>
      <WrappedNotation centred glyphs={before} points={points} mark={part} />
      <ArrowDown size={24} color={theme.palette.annotation} />
      <After>
        <WrappedNotation centred glyphs={after} points={points} mark={result} markAs="became" />
      </After>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center' },
  oneRow: { justifyContent: 'center', gap: SPACE.hair },
  cell: { ...flexStyles.gaplessRow, zIndex: 1 },
  before: { justifyContent: 'flex-end' },
  marked: { justifyContent: 'center' },
  funnel: { height: FUNNEL, marginVertical: -FUNNEL_OVERLAP },
  besideFunnel: { gap: FUNNEL - 2 * FUNNEL_OVERLAP },
  stacked: { alignItems: 'center', gap: SPACE.tight },
});

const CELLS = [styles.before, styles.marked, null];
