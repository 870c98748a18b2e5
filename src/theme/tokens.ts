/** Sizes and motion that never change with the settings. */

export const SPACE = { hair: 4, tight: 8, snug: 12, base: 16, loose: 24, wide: 32 } as const;
export const RADII = { small: 8, key: 12, card: 16, dialog: 24, pill: 999 } as const;
export const FONT_SIZES = {
  tiny: 12,
  small: 14,
  body: 16,
  lead: 20,
  title: 24,
  headline: 28,
  big: 32,
  huge: 40,
  giant: 64,
} as const;

export type FontSizeName = keyof typeof FONT_SIZES;

export const LARGEST_TEXT_SCALE = 2;

/** The least height and width of anything that can be tapped. */
export const MIN_TAP_SIZE = 48;
export const WIDEST_PAGE = 640;

export const MOTION = {
  pressScale: 0.95,
  snap: { damping: 22, stiffness: 260, mass: 0.7, overshootClamping: true },
  arrive: { damping: 20, stiffness: 150, mass: 0.9, overshootClamping: true },
} as const;
