/** The one text component: it applies the chosen font, size and colours. */
import { Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { useAvailableWidth } from '@/hooks/useLayout';
import { DIGIT_GAP, NO_BREAK, useTranslator } from '@/i18n';
import { type ColourRole, FONT_SIZES, type FontSizeName, useAppTheme } from '@/theme';
import type { FontSpec } from '@/theme/fonts';

import { flexStyles } from './flexStyles';

export interface AppTextProps extends TextProps {
  /** It grows with the user's text size. */
  readonly size?: FontSizeName;
  /** An exact size, for text that has already been fitted. */
  readonly points?: number;
  readonly bold?: boolean;
  /** A lower line, for a label on a key. */
  readonly tight?: boolean;
  readonly colour?: ColourRole;
  readonly ref?: Ref<Text>;
}

/** Large text stops growing once a word takes this much of a line: icons may need the rest. */
const WORD_SHARES = { heading: 0.88, other: 0.72 };

/** In ems. Neither bundled font has a narrow space, and one has a very wide no-break space. */
const GAP_WIDTHS: Readonly<Record<string, number>> = { [DIGIT_GAP]: 0.24, [NO_BREAK]: 0.3 };

/** In a browser, a smaller span with the full line height would lift its line off the baseline. */
const GAP_STYLE = Platform.select({ web: { lineHeight: 1 } });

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

function inFont(text: string, points: number, { noBreak, divideSign }: FontSpec): ReactNode {
  if (!divideSign || !text.includes('÷')) return withGaps(text, points, noBreak);
  return text.split('÷').map((part, at) => (
    <Fragment key={at}>
      {at > 0 && <Text style={divideSign}>÷</Text>}
      {withGaps(part, points, noBreak)}
    </Fragment>
  ));
}

export function AppText({
  size = 'body',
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
  const text = typeof children === 'string' ? children : '';
  const shown = points ?? theme.growToFit(text, FONT_SIZES[size], width);
  return (
    <Text
      accessibilityLanguage={useTranslator().language}
      allowFontScaling={false}
      style={[theme.textStyleFor(shown, bold, colour, tight), style]}
      {...rest}
    >
      {text ? inFont(text, shown, theme.fontSpec) : children}
    </Text>
  );
}

export function Heading({
  level = 2,
  ...rest
}: AppTextProps & { readonly level?: 1 | 2 }): ReactElement {
  const size = level === 1 ? 'title' : 'lead';
  return (
    <AppText
      role="heading"
      aria-level={level}
      bold
      size={size}
      style={flexStyles.shrink}
      {...rest}
    />
  );
}

/** The name above a box or a group of choices. */
export function FieldLabel(props: AppTextProps): ReactElement {
  return <AppText size="small" bold {...props} />;
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText size="small" colour="quiet" {...props} />;
}
