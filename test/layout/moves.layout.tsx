/** Every family's pictures as they are really drawn, move by move and in the learner's turn. */
import { Platform, View } from 'react-native';

import { DrawnLabel } from '@/components/pictures/moves/DrawnLabel';
import { PictureFrame } from '@/components/pictures/moves/PictureFrame';
import { methodsFor } from '@/services/methods';
import {
  buildMethod,
  equation,
  finding,
  planMethod,
  say,
  writtenWorking,
} from '@/services/methods/builders';

import { allIn, textIn } from './boxes';
import { asTurns, faultsInStrip, framesIn, laidOut, lookOf } from './strips';
import { FAMILIES, stepsIn } from '../support/families';

const PHONE = lookOf({});
const OTHER_LOOKS = [
  { language: 'de', font: 'dyslexic', textScale: 2, width: 256 },
  { language: 'mi', textScale: 1.5, width: 576, height: 380 },
  { language: 'de' },
].map(lookOf);

/** Longer numbers may make a picture scroll. */
const isHomework = ({ operands }) => operands.every((text) => text.replace(/\D/g, '').length <= 4);

function framesOf(shown, look) {
  const { width, height } = look;
  const frames = shown.map(({ picture }, at) => (
    <PictureFrame key={at} picture={picture} width={width} height={height} />
  ));
  return framesIn(laidOut(<View style={{ width }}>{frames}</View>, look));
}

function faultsInMethod({ moves }, look, mustFit) {
  const frames = framesOf([...moves, ...asTurns(moves)], look);
  const turns = frames.splice(moves.length);
  const { width, height } = frames[0];
  const overflows = mustFit && (width > look.width || height > look.height);
  return new Set([
    ...faultsInStrip(moves, frames),
    ...faultsInStrip(asTurns(moves), turns, frames),
    ...(overflows ? [`needs ${width} × ${height}`] : []),
  ]);
}

/** A picture places its own parts, so the two platforms share the steps out between them. */
const ownSteps = (family) =>
  stepsIn(family, 8).filter((_, at) => at % 2 === Platform.select({ ios: 0, android: 1 }));

test.each(Object.keys(FAMILIES))('the pictures for %s are drawn whole', (family) => {
  const faults = ownSteps(family).flatMap((step, at) =>
    methodsFor(step).flatMap((method) =>
      [PHONE, OTHER_LOOKS[at % OTHER_LOOKS.length]].flatMap((look) =>
        [...faultsInMethod(method, look, look === PHONE && isHomework(step))].map(
          (fault) =>
            `${step.before} ${method.name} ${look.translator.language} ${look.width}: ${fault}`
        )
      )
    )
  );
  expect(faults.slice(0, 10)).toEqual([]);
});

test('labels may be fractions, roots and powers, with any part hidden', () => {
  const sentence = say('moves.signs.askSigned');
  const facts = [
    finding('9', (top) => `3|4=${top}|12`),
    equation('r49', '7'),
    equation('2^3', '8'),
  ];
  const moves = facts.map((fact) => ({ sentence, question: sentence, fact }));
  const plan = planMethod('moves.adding.name.countUp', [{ sentence }, ...moves], (now) =>
    writtenWorking(moves.map((move) => now.fact(move)))
  );
  for (const look of [PHONE, ...OTHER_LOOKS])
    expect([...faultsInMethod(buildMethod(plan), look, true)]).toEqual([]);
});

test('a number in columns has a digit in each, and its point between two', () => {
  const label = { state: 'new', value: '12.5', sizedAs: '00.0', at: [90, 20], align: 'right' };
  const drawn = laidOut(<DrawnLabel {...label} points={18} columnWidth={30} />, OTHER_LOOKS[2]);
  const centres = allIn(drawn)
    .filter(({ text }) => text)
    .map((box) => `${textIn(box)} at ${box.x + box.width / 2}`);
  expect(centres).toEqual(['1 at 15', '2 at 45', ', at 60', '5 at 75']);
});
