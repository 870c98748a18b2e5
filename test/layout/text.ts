/** Breaks text into lines with the bundled fonts' own widths. */

const LEXEND = 'node_modules/@expo-google-fonts/lexend';
const FONT_FILES = {
  Lexend: `${LEXEND}/400Regular/Lexend_400Regular.ttf`,
  'Lexend-SemiBold': `${LEXEND}/600SemiBold/Lexend_600SemiBold.ttf`,
  OpenDyslexic: 'assets/fonts/OpenDyslexic-Regular.otf',
  'OpenDyslexic-Bold': 'assets/fonts/OpenDyslexic-Bold.otf',
};
const SOFT_HYPHEN = '\u00ad';

const fonts = {};
export const fontOf = ({ fontFamily }) =>
  (fonts[fontFamily] ??= fontkit.openSync(FONT_FILES[fontFamily]));

/** One glyph for each character, with its kerned width in points. */
function shape({ text, style }) {
  const font = fontOf(style);
  const { positions } = font.layout(text, { liga: false, ccmp: false });
  const scale = style.fontSize / font.unitsPerEm;
  return [...text].map((character, at) => ({
    character,
    style,
    scale,
    outline: /[\s\u00ad]/.test(character) ? null : font.glyphForCodePoint(character.codePointAt(0)),
    width: /[\n\u00ad]/.test(character) ? 0 : positions[at].xAdvance * scale,
  }));
}

const shaped = {};
const glyphsOf = ({ text, style }) =>
  (shaped[[style.fontFamily, style.fontSize, style.color, text]] ??= shape({ text, style }));

const widthOf = (glyphs) => glyphs.reduce((total, { width }) => total + width, 0);

function lineOf(glyphs, broken = false) {
  const last = glyphs.at(-1);
  const shown = glyphs.slice(0, glyphs.findLastIndex(({ character }) => character !== ' ') + 1);
  if (last?.character === SOFT_HYPHEN) shown.push(...glyphsOf({ text: '-', style: last.style }));
  const text = shown.map(({ character }) => character).join('');
  return { glyphs: shown, text, width: widthOf(shown), broken };
}

/** A line is `broken` if it had to end inside a word or a number. */
export function breakLines(text, width) {
  const { runs, hyphenates } = text;
  const whole = (text.whole ??= lineOf(runs.flatMap(glyphsOf)));
  if (whole.width <= width && !whole.text.includes('\n')) return [whole];
  const lines = [];
  let line = [];
  const endsWord = ({ character }, at) =>
    character === SOFT_HYPHEN
      ? hyphenates && lineOf(line.slice(0, at + 1)).width <= width
      : ' -'.includes(character);
  for (const glyph of whole.glyphs) {
    if (glyph.character === '\n') {
      lines.push(lineOf(line));
      line = [];
      continue;
    }
    const overflows = () => line.length > 0 && widthOf(line) + glyph.width > width + 0.01;
    while (glyph.character !== ' ' && glyph.width > 0 && overflows()) {
      const end = line.findLastIndex(endsWord) + 1;
      lines.push(lineOf(line.splice(0, end || line.length), end === 0));
    }
    line.push(glyph);
  }
  return [...lines, lineOf(line)];
}

/** How far below a line's top its baseline is. iOS does not centre a font in too low a line. */
export function baselineOf(style, platform) {
  const { ascent, descent, unitsPerEm } = fontOf(style);
  const [above, below] = [ascent, -descent].map((units) => (units * style.fontSize) / unitsPerEm);
  const spare = (style.lineHeight ?? above + below) - above - below;
  return above + (spare < 0 && platform === 'ios' ? spare : spare / 2);
}
