/** Three rising bars and a sun, on a square of 100. The app icons are drawn from this too. */
export const LOGO = {
  colours: { square: '#1B389B', sun: '#FFE08A', bars: '#FFFFFF' },
  sun: { cx: 30, cy: 31, r: 12 },
  bars: [
    { x: 19, y: 60, width: 18, height: 22, rx: 4 },
    { x: 41, y: 46, width: 18, height: 36, rx: 4 },
    { x: 63, y: 28, width: 18, height: 54, rx: 4 },
  ],
} as const;
