/** Colours, and how shading tints them. */
import type { Settings } from '@/types/settings';

const LIGHT = {
  page: '#F7F5EF',
  card: '#FFFFFF',
  ink: '#1B2437',
  quiet: '#3B4456',
  accent: '#1B389B',
  onAccent: '#FFFFFF',
  accentSoft: '#E3EAFB',
  edge: '#6F798B',
  hairline: '#D9DCE3',
  firstAmount: '#6F8FE8',
  stepHighlight: '#FFE08A',
  stepHighlightEdge: '#8A5A00',
  messageBox: '#FFF3CF',
  resultHighlight: '#CDEFDF',
  resultHighlightEdge: '#0B5D45',
  scrim: '#1B2437B3',
};

export type Palette = Readonly<typeof LIGHT>;

export const TINTS: Readonly<Record<Settings['shadeColor'], string>> = {
  none: LIGHT.page,
  yellow: '#FBEFB0',
  blue: '#CFE3FA',
  green: '#D2EDD3',
  pink: '#FAD9E4',
  peach: '#FCDDC4',
  grey: '#DFE1E5',
};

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

export function paletteFor(tint: Settings['shadeColor'], strength: number): Palette {
  if (tint === 'none') return LIGHT;
  return {
    ...LIGHT,
    page: mixed(LIGHT.page, TINTS[tint], strength / 100),
    card: mixed(LIGHT.card, TINTS[tint], (CARD_SHARE * strength) / 100),
  };
}
