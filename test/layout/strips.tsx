/** Lays a method's moves out side by side with the real components, and finds what is wrong. */
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { AvailableWidthContext } from '@/hooks/useLayout';
import { ReducedMotionContext } from '@/hooks/usePrefersReducedMotion';
import { I18nContext } from '@/i18n';
import { AppThemeContext, buildTheme } from '@/theme';

import { allIn, textIn, windowsOf } from './boxes';
import { faultsIn, isOutside, overlap } from './faults';
import { layOut } from './yoga';
import { numbersInSum } from '../support/moveNumbers';
import { TRANSLATORS } from '../support/sums';

/** Each layer is a native view as large as the picture. */
const MOST_LAYERS = 8;

export const lookOf = ({ language = 'en', font = 'lexend', textScale = 1, dark, ...frame }) => ({
  width: 296,
  height: 200,
  ...frame,
  translator: TRANSLATORS.find((translator) => translator.language === language),
  theme: buildTheme(
    { font, textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
    textScale,
    dark ? 'dark' : 'light'
  ),
});

export function laidOut(element, { theme, translator, width }) {
  render(
    <AppThemeContext value={theme}>
      <I18nContext value={translator}>
        <ReducedMotionContext value>
          <AvailableWidthContext value={width}>
            <View>{element}</View>
          </AvailableWidthContext>
        </ReducedMotionContext>
      </I18nContext>
    </AppThemeContext>
  );
  return layOut(windowsOf(screen.UNSAFE_root, {})[0], 2, new WeakMap());
}

const withId = (box, pattern) => allIn(box).filter(({ props }) => pattern.test(props.testID));
const textsIn = (box) => allIn(box).filter(({ text }) => text);
const labelsIn = (frame) => withId(frame, /^label-/);
const layersIn = (frame) => allIn(frame).filter(({ drawing }) => drawing);

export const framesIn = (box) => withId(box, /^move-picture$/);

/** A narrow picture heads only the column in use, and "10s" gives no 10 away. */
const COLUMN_HEAD = /^10*(s|er)$/;

/** Whether a label shows the number, or a row of single digits does. */
function shows(frame, number, inRows) {
  const figures = (box) =>
    textIn(box)
      .replace(/(?<=\d)\s(?=\d)/g, '')
      .replaceAll(',', '.');
  const labels = labelsIn(frame).map((label) => textsIn(label).map(figures).join('|'));
  const alone = new RegExp(`(?<![\\d.])${number.replace(/[.|]/g, '\\$&')}(?!\\.?\\d)`);
  if (labels.some((label) => alone.test(label) && !COLUMN_HEAD.test(label))) return true;
  const digits = textsIn(frame)
    .filter((box) => /^\d$/.test(textIn(box)))
    .sort((a, b) => a.x - b.x);
  const rowAt = ({ y }) =>
    digits
      .filter((digit) => Math.abs(digit.y - y) < 1)
      .map(textIn)
      .join('');
  return inRows && digits.some((digit) => rowAt(digit).includes(number.replace('.', '')));
}

const placesIn = (frame) =>
  [frame, ...withId(frame, /^picture-/)].flatMap(({ x, y, width, height }) => [
    x - frame.x,
    y - frame.y,
    width,
    height,
  ]);

const pathsUnder = (node) => (node.type === 'RNSVGPath' ? node : node.children.flatMap(pathsUnder));
const pathsIn = (frame) => layersIn(frame).flatMap(({ drawing }) => pathsUnder(drawing));

const paintOf = (frame) =>
  JSON.stringify([
    labelsIn(frame).map((label) => [label.props.testID, textIn(label), label.x - frame.x]),
    pathsIn(frame).map(({ props }) => [props.d, props.fill, props.stroke]),
  ]);

function* frameFaults({ fact = '', answer }, frame, before) {
  yield* faultsIn(frame);
  const labels = labelsIn(frame);
  for (const label of labels) {
    // A label that is only text has a wider box than it needs.
    if ((label.lines ?? [label]).some((part) => isOutside(part, frame)))
      yield `${textIn(label)} is outside the frame`;
    if (label.props.testID === 'label-plain') continue;
    const others = labels.filter((other) => other !== label).flatMap(textsIn);
    for (const other of others.filter(({ lines }) => lines.some((line) => overlap(line, label))))
      yield `the mark on ${textIn(label)} covers ${textIn(other)}`;
  }
  if (pathsIn(frame).some(({ props }) => /NaN|Infinity|undefined/.test(props.d)))
    yield 'a broken shape';
  if (layersIn(frame).length > MOST_LAYERS) yield 'too many layers: list new shapes together';

  const given = numbersInSum(fact).filter((number) => !number.includes('?'));
  for (const number of given) if (!shows(frame, number, true)) yield `${number} is not drawn`;
  if (!before) return;
  const [now, earlier] = [frame, before].map(placesIn);
  if (now.some((size, at) => Math.abs(size - earlier[at]) > 1)) yield 'the picture shifts';
  if (paintOf(frame) === paintOf(before)) yield 'looks like the move before';
  if (answer === undefined) return;
  const [hidden] = numbersInSum(answer);
  if (!withId(frame, /^label-hidden$/).some((label) => textIn(label).includes('?')))
    yield 'draws no “?”';
  const known =
    shows(before, hidden) || fact.split(/[^\d.]/).includes(hidden) || given.includes(hidden);
  if (!known && shows(frame, hidden)) yield `draws the hidden ${hidden}`;
}

/** `shown` are moves or turns, `frames` their pictures, and `previous` the moves' own pictures. */
export const faultsInStrip = (shown, frames, previous = frames) =>
  shown.flatMap((move, at) =>
    [...frameFaults(move, frames[at], previous[at - 1])].map((fault) => `move ${at + 1}: ${fault}`)
  );

export const asTurns = (moves) => moves.map((move) => move.turn ?? move);
