import { buildTheme } from '@/theme';
import { CASH_COLOURS, CASH_INK } from '@/theme/cashColours';
import { COLOUR_SCHEMES, tinted } from '@/theme/palette';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

/** The least contrast, the marks, and every ground that they are drawn on. */
const PAIRS = [
  [
    7,
    ['ink', 'quiet', 'accent'],
    ['page', 'card', 'accentSoft', 'messageBox', 'stepHighlight', 'resultHighlight'],
  ],
  // A clock's numerals and minute hand lie on its wedge.
  [7, ['ink'], ['secondAmount']],
  [3, ['accent'], ['secondAmount']],
  [7, ['onAccent'], ['accent']],
  [7, ['onInverse', 'inverseAccent'], ['inverse']],
  [3, ['edge', 'inverse'], ['page', 'card', 'accentSoft']],
  [3, ['switchKnob'], ['accent', 'edge']],
  [3, ['selectionRing', 'checkedIcon'], ['card']],
  [3, ['messageIcon'], ['messageBox']],
  [3, ['stepHighlightEdge'], ['card', 'stepHighlight']],
  [3, ['resultHighlightEdge'], ['card', 'resultHighlight']],
  [3, ['secondAmountEdge', 'annotation'], ['card', 'secondAmount', 'accentSoft']],
  [3, ['ink'], ['firstAmount']],
];

describe.each(Object.entries(COLOUR_SCHEMES))('the %s scheme', (_, scheme) => {
  test.each(Object.keys(scheme.tints))(
    'text reaches 7:1 and marks 3:1 on %s at every strength',
    (tint) => {
      for (let strength = 0; strength <= 100; strength++) {
        const { palette } = tinted(scheme, tint, strength);
        const faint = PAIRS.flatMap(([least, marks, grounds]) =>
          marks.flatMap((mark) =>
            grounds
              .filter((ground) => contrast(palette[mark], palette[ground]) < least)
              .map((ground) => `${mark} on ${ground} at ${strength}`)
          )
        );
        expect(faint).toEqual([]);
      }
    }
  );

  test.each(Object.keys(scheme.tints))('cards stay lighter than a %s page', (tint) => {
    for (let strength = 0; strength <= 100; strength++) {
      const { card, page } = tinted(scheme, tint, strength).palette;
      expect(luminance(card) / luminance(page)).toBeGreaterThan(1.06);
    }
  });

  test('only decoration goes without a contrast check', () => {
    const checked = PAIRS.flat(2);
    expect(Object.keys(scheme.palette).filter((role) => !checked.includes(role))).toEqual([
      'scrim',
      'hairline',
      'chipEdge',
    ]);
  });
});

test('the value on every note and coin reaches 7:1', () => {
  expect(Object.values(CASH_COLOURS).filter((fill) => contrast(fill, CASH_INK) < 7)).toEqual([]);
});

test('text size builds on the system size, to 200% in all', () => {
  const choices = { font: 'lexend', textSize: 'largest', shadeColor: 'none', shadeStrength: 0 };
  expect([1, 1.25, 3].map((system) => buildTheme(choices, system).scaleFont(16))).toEqual([
    24, 30, 32,
  ]);
});
