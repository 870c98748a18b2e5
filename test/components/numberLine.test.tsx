import { render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { PictureFrame } from '@/components/pictures/moves/PictureFrame';
import { ReducedMotionContext } from '@/hooks/usePrefersReducedMotion';
import { I18nContext } from '@/i18n';
import { methodsFor } from '@/services/methods';
import { AppThemeContext, buildTheme } from '@/theme';

import { discsIn, pathsIn } from '../support/drawnShapes';
import { stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

jest.useFakeTimers();

const translator = translatorFor('en');
const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);
const [{ moves }] = methodsFor(stepsOf('52-27')[0]);

const framed = ({ picture }, reducedMotion = false) => (
  <AppThemeContext value={theme}>
    <I18nContext value={translator}>
      <ReducedMotionContext value={reducedMotion}>
        <PictureFrame picture={picture} width={296} height={200} />
      </ReducedMotionContext>
    </I18nContext>
  </AppThemeContext>
);

test('the stops of 52 − 27 are in their true places', () => {
  render(framed(moves.at(-1)));
  const dots = discsIn(pathsIn(screen.UNSAFE_root)).map(({ x }) => x);
  const values = dots.map((x) => 27 + (25 * (x - dots[0])) / (dots[3] - dots[0]));
  expect(values).toEqual([27, 30, 50, 52].map((value) => expect.closeTo(value)));
});

test('a screen reader hears "what" in place of the hidden jump', () => {
  render(framed(moves[2].turn));
  expect(screen.getByRole('img', { name: /The jumps: three, then what\.$/ })).toBeVisible();
});

test('a move has one motion, and nothing moves under reduced motion', () => {
  const spring = jest.spyOn(Animated, 'spring');
  render(framed(moves[1], true));
  expect(spring).not.toHaveBeenCalled();
  render(framed(moves[1]));
  screen.rerender(framed({ picture: { ...moves[1].picture } }));
  expect(spring).toHaveBeenCalledTimes(1);
  screen.rerender(framed(moves[2]));
  expect(spring).toHaveBeenCalledTimes(2);
});
