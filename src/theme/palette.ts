/** Colours by role, and how shading tints them. Each role means one thing. */
import type { Settings } from '@/types/settings';

type Tint = Settings['shadeColor'];

const LIGHT = {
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
};

export type ColourRole = keyof typeof LIGHT.palette;

export interface ColourScheme {
  readonly palette: Readonly<Record<ColourRole, string>>;
  readonly tints: Readonly<Record<Tint, string>>;
}

export const COLOUR_SCHEMES = { light: LIGHT } satisfies Record<string, ColourScheme>;

/** Cards take less of the tint than the page, so that they still stand out from it. */
const CARD_SHARE = 0.5;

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
  const { palette, tints } = scheme;
  const page = mixed(palette.page, tints[tint], strength / 100);
  const card = mixed(palette.card, tints[tint], (CARD_SHARE * strength) / 100);
  return { palette: { ...palette, page, card }, tints };
}
