import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { FAMILIES, stepsIn } from '../support/families';
import { translatorFor } from '../support/sums';

const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);
const translator = translatorFor('en');
const heightOf = ({ picture }) => fitPicture(picture, PHONE_FRAME, theme, translator).drawnHeight;

test.each(Object.keys(FAMILIES))('a picture for %s is equally high in every move', (family) => {
  const uneven = stepsIn(family, 6).flatMap((step) =>
    methodsFor(step).flatMap(({ name, moves }) => {
      const heights = new Set([...moves, ...moves.flatMap(({ turn }) => turn ?? [])].map(heightOf));
      return heights.size > 1 ? `${step.before} ${name}: ${[...heights]}` : [];
    })
  );
  expect(uneven).toEqual([]);
});
