/** Divisions that are one times fact: turned round, or counted in tens, hundreds or tenths. */
import {
  dividedBy,
  exactText,
  lastPlace,
  repeated,
  shareOf,
  times,
  unitOf,
} from '@/services/numbers';
import type { LotsBarPicture } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import {
  fact,
  isWholeUpTo,
  isZero,
  type MethodPlan,
  missingFirst,
  type MovePlan,
  planMethod,
  say,
  whole,
  withoutEmpty,
} from '../builders';
import { answerMove, type Division, leftOverMove, sumOf, wholesAndLeft } from './ending';
import { lotsBar, lotsOf, withFactAsNote } from './labels';

export const LARGEST_TABLE = 12;
/** The facts that others are counted on from. */
const KEY_FACTS = [10, 5, 2];
const MOST_UNITS_DRAWN = 60;
/** Thousandths to millions. */
const NAMED_PLACES = { least: -3, most: 6 } as const;

/** 56 ÷ 7 asks what times 7 makes 56. */
export function byTimesFact(division: Division): MethodPlan | undefined {
  const { a, b, form, asked } = division;
  const [wholes, left] = wholesAndLeft(division);
  const isExact = isZero(left);
  if (!isWholeUpTo(wholes, LARGEST_TABLE) || !(isExact || form === 'leftOver')) return undefined;
  const count = Number(wholes.numerator);
  const known = KEY_FACTS.find((lots) => lots <= count) ?? count;
  const used = times(wholes, b);

  const start: MovePlan = {
    sentence: say('moves.dividing.howMany', { a, b }),
    note: isExact ? missingFirst(wholes, 'multiply', b).asked : asked,
  };
  const easy =
    known < count &&
    withFactAsNote({
      sentence: say('moves.dividing.times.easy', { lots: known, b }),
      question: say('moves.dividing.askProduct', { lots: known, b }),
      fact: fact(whole(known), 'multiply', b),
    });
  const fill = withFactAsNote({
    sentence: say(isExact ? 'moves.dividing.times.fill' : 'moves.dividing.times.fillMost', {
      b,
      used,
    }),
    question: say('moves.dividing.times.askLots', { b, used }),
    fact: missingFirst(wholes, 'multiply', b),
  });
  const rest =
    !isExact &&
    withFactAsNote({
      sentence: say('moves.dividing.take', { used }),
      question: say('moves.dividing.askLeft', { used }),
      fact: fact(a, 'subtract', used),
    });
  const end = rest
    ? leftOverMove(division)
    : answerMove(division, say('moves.dividing.times.turn'));

  return planMethod('moves.dividing.name.times', [start, easy, fill, rest, end], (now) =>
    lotsBar({
      whole: [now.label(a)],
      left: rest ? now.found(rest) : undefined,
      cells: withoutEmpty<LotsBarPicture['cells'][number]>(
        ...repeated(shareOf(b, a), count).map((share, at) => {
          const from = at === 0 ? start : (at < known && easy) || fill;
          return { ...now.item(from), share, size: now.label(b, from) };
        }),
        rest && { ...now.marked(now.item(rest), end), share: shareOf(left, a), size: undefined }
      ),
      spans: withoutEmpty(
        { share: shareOf(b, a), label: now.label(lotsOf('1', b), start, easy || fill) },
        easy && {
          share: known * shareOf(b, a),
          label: now.label(lotsOf(String(known), b), easy, fill),
        },
        { share: shareOf(used, a), label: now.found(fill, (found) => lotsOf(found, b)) }
      ),
    })
  );
}

/** 120 ÷ 4 is 12 tens shared by 4. */
export function byPlaceName(division: Division): MethodPlan | undefined {
  const { a, b, form } = division;
  if (form !== 'exact' || !isWholeUpTo(b, LARGEST_TABLE)) return undefined;
  const place = lastPlace(dividedBy(a, b));
  const units = dividedBy(a, unitOf(place));
  const isNamed = place !== 0 && place >= NAMED_PLACES.least && place <= NAMED_PLACES.most;
  if (!isNamed || !isWholeUpTo(dividedBy(units, b), LARGEST_TABLE)) return undefined;
  const named = (number: string): Phrase =>
    number === '1'
      ? lotsOf(number, unitOf(place))
      : say('moves.dividing.place.named', { number, place: { place } });
  const each = exactText(dividedBy(units, b));

  const start: MovePlan = {
    sentence: say('moves.dividing.share.start', { a, b }),
    note: sumOf(division),
  };
  const rename: MovePlan = {
    sentence: say('moves.dividing.place.rename', { a, named: named(exactText(units)) }),
    question: say('moves.dividing.place.askRename', { a, place: { place } }),
    finds: exactText(units),
  };
  const share = withFactAsNote({
    sentence: say('moves.dividing.place.share', { named: named(each) }),
    question: say('moves.dividing.place.askShare', { place: { place } }),
    fact: fact(units, 'divide', b),
  });
  const end = answerMove(division, say('moves.dividing.place.write', { named: named(each) }));

  const asNumber = (number: string): Phrase =>
    say('moves.dividing.place.asNumber', { named: named(each), is: '=', number });
  const part = 1 / Number(b.numerator);
  return planMethod('moves.dividing.name.place', [start, rename, share, end], (now) =>
    lotsBar({
      whole: [now.marked(now.label(a, undefined, rename), start), now.found(rename, named)],
      cells: repeated({ ...now.item(share), share: part }, b.numerator),
      units: isWholeUpTo(units, MOST_UNITS_DRAWN)
        ? { ...now.item(rename), count: Number(units.numerator) }
        : undefined,
      spans: [now.found(share, named, end), now.found(end, asNumber)].map((label) => ({
        share: part,
        label,
      })),
    })
  );
}
