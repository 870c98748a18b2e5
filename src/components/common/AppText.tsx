/** The one text component: it applies the chosen font, size and colours. */
import type { ReactElement, ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { useAvailableWidth } from '@/hooks/useLayout';
import { DIGIT_GAP, NO_BREAK, useTranslator } from '@/i18n';
import { FONT_SIZES, type Palette, useAppTheme } from '@/theme';

export interface AppTextProps extends TextProps {
  /** One of TYPE. It grows with the user's text size. */
  readonly size?: number;
  /** An exact size, for text that has already been fitted. */
  readonly points?: number;
  readonly bold?: boolean;
  /** A lower line, for a label on a key. */
  readonly tight?: boolean;
  readonly colour?: keyof Palette;
}

/** Large text stops growing once a word takes this much of a line: icons may need the rest. */
const WORD_SHARES = { heading: 0.88, other: 0.72 };

/** In ems. Neither bundled font has a narrow space, and one has a very wide no-break space. */
const GAP_WIDTHS: Readonly<Record<string, number>> = { [DIGIT_GAP]: 0.24, [NO_BREAK]: 0.3 };

/** In a browser, a smaller span with the full line height would lift its line off the baseline. */
const GAP_STYLE = Platform.select({ web: { lineHeight: 1 } });

/** Text that can be pressed is otherwise a link to screen readers. Here it only places a cursor. */
const NOT_A_LINK: TextProps = { role: 'none', accessible: false, suppressHighlighting: true };

function withGaps(text: string, points: number, noBreakWidth: number): ReactNode {
  const parts = text.split(noBreakWidth > GAP_WIDTHS[NO_BREAK] ? /([\u202f\u00a0])/ : /(\u202f)/);
  if (parts.length === 1) return text;
  // A number too long for any line may wrap, but only between its groups.
  const gap = /(\u202f\d{3}){5}/.test(text) ? ' ' : NO_BREAK;
  return parts.map((part, at) =>
    at % 2 === 0 ? (
      part
    ) : (
      <Text key={at} style={[GAP_STYLE, { fontSize: (points * GAP_WIDTHS[part]) / noBreakWidth }]}>
        {gap}
      </Text>
    )
  );
}

export function AppText({
  size = FONT_SIZES.body,
  points,
  bold = false,
  tight = false,
  colour = 'ink',
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  const theme = useAppTheme();
  const width = useAvailableWidth() * WORD_SHARES[rest.role === 'heading' ? 'heading' : 'other'];
  const shown =
    points ?? theme.growToFit(typeof children === 'string' ? children : '', size, width);
  return (
    <Text
      accessibilityLanguage={useTranslator().language}
      allowFontScaling={false}
      style={[theme.textStyleFor(shown, bold, colour, tight), style]}
      {...(rest.onPress && NOT_A_LINK)}
      {...rest}
    >
      {typeof children === 'string' ? withGaps(children, shown, theme.fontSpec.noBreak) : children}
    </Text>
  );
}
