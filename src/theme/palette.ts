/** Colours by role, and how shading tints them. Each role means one thing. */
import type { Settings } from '@/types/settings';

type Tint = Settings['shadeColor'];

export type SchemeName = Exclude<Settings['appearance'], 'device'>;

const LIGHT = {
  isDark: false,
  palette: {
    page: '#F7F5EF',
    card: '#FFFFFF',
    scrim: '#1B2437B3',
    ink: '#1B2437',
    quiet: '#3B4456',
    hairline: '#D9DCE3',

    // Controls
    accent: '#1B389B',
    onAccent: '#FFFFFF',
    accentSoft: '#E3EAFB',
    edge: '#6F798B',
    chipEdge: '#6F8FE8',
    switchKnob: '#FFFFFF',
    selectionRing: '#8A5A00',

    // A snackbar, and what lies behind a swiped row
    inverse: '#1B2437',
    onInverse: '#FFFFFF',
    inverseAccent: '#FFE08A',

    // Messages
    messageBox: '#FFF3CF',
    messageIcon: '#8A5A00',
    checkedIcon: '#0B5D45',

    // The part of a sum that is being worked on, and what it became
    stepHighlight: '#FFE08A',
    stepHighlightEdge: '#8A5A00',
    resultHighlight: '#CDEFDF',
    resultHighlightEdge: '#0B5D45',

    // Pictures. An annotation is an arrow, or the stroke through an exchanged digit.
    firstAmount: '#6F8FE8',
    secondAmount: '#FFE08A',
    secondAmountEdge: '#8A5A00',
    annotation: '#8A5A00',
  },
  /** The page at each tint's full strength. */
  tints: {
    none: '#F7F5EF',
    yellow: '#FBEFB0',
    blue: '#CFE3FA',
    green: '#D2EDD3',
    pink: '#FAD9E4',
    peach: '#FCDDC4',
    grey: '#DFE1E5',
  },
  cardWhiteness: 0.5,
};

export type ColourRole = keyof typeof LIGHT.palette;

export interface ColourScheme {
  readonly isDark: boolean;
  readonly palette: Readonly<Record<ColourRole, string>>;
  readonly tints: Readonly<Record<Tint, string>>;
  /** The share of white in a card's tint, which keeps cards lighter than the page. */
  readonly cardWhiteness: number;
}

const DARK: ColourScheme = {
  isDark: true,
  palette: {
    page: '#11151F',
    card: '#1D2433',
    scrim: '#000000C7',
    ink: '#F1F3F8',
    quiet: '#CBD2E0',
    hairline: '#414A5E',

    accent: '#B4C6FF',
    onAccent: '#11151F',
    accentSoft: '#26335A',
    edge: '#8A94A8',
    chipEdge: '#6F8FE8',
    switchKnob: '#11151F',
    selectionRing: '#FFD166',

    inverse: '#DDE3F0',
    onInverse: '#11151F',
    inverseAccent: '#1B389B',

    messageBox: '#3D3318',
    messageIcon: '#FFD166',
    checkedIcon: '#7FE0B5',

    stepHighlight: '#4A3200',
    stepHighlightEdge: '#FFD166',
    resultHighlight: '#0A3E2E',
    resultHighlightEdge: '#7FE0B5',

    firstAmount: '#5B7BDB',
    secondAmount: '#6C4B05',
    secondAmountEdge: '#FFD166',
    annotation: '#D99A14',
  },
  tints: {
    none: '#11151F',
    yellow: '#252106',
    blue: '#081E40',
    green: '#082515',
    pink: '#331025',
    peach: '#341A09',
    grey: '#1E1F21',
  },
  cardWhiteness: 0.06,
};

export const COLOUR_SCHEMES: Readonly<Record<SchemeName, ColourScheme>> = {
  light: LIGHT,
  dark: DARK,
};

function mixed(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [start, end] = [from, to].map((colour) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(start + (end - start) * share)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function tinted(scheme: ColourScheme, tint: Tint, strength: number): ColourScheme {
  if (tint === 'none') return scheme;
  const { palette, tints, cardWhiteness } = scheme;
  const page = mixed(palette.page, tints[tint], strength / 100);
  const card = mixed(palette.card, mixed(tints[tint], '#FFFFFF', cardWhiteness), strength / 100);
  return { ...scheme, palette: { ...palette, page, card } };
}
