import { buildTheme, paletteFor, TINTS } from '@/theme';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.keys(TINTS))('text reaches 7:1 and edges 3:1 on %s at every strength', (tint) => {
  for (let strength = 0; strength <= 100; strength++) {
    const palette = paletteFor(tint, strength);
    const least = (marks, grounds) =>
      Math.min(
        ...marks.flatMap((mark) =>
          grounds.map((ground) => contrast(palette[mark], palette[ground]))
        )
      );
    expect(
      least(
        ['ink', 'quiet', 'accent'],
        ['page', 'card', 'accentSoft', 'stepHighlight', 'messageBox', 'resultHighlight']
      )
    ).toBeGreaterThanOrEqual(7);
    expect(least(['onAccent', 'stepHighlight'], ['accent', 'ink'])).toBeGreaterThanOrEqual(7);
    expect(least(['edge'], ['page', 'card'])).toBeGreaterThanOrEqual(3);
  }
});

test('text size builds on the system size, to 200% in all', () => {
  const choices = { font: 'lexend', textSize: 'largest', shadeColor: 'none', shadeStrength: 0 };
  expect([1, 1.25, 3].map((system) => buildTheme(choices, system).scaleFont(16))).toEqual([
    24, 30, 32,
  ]);
});
