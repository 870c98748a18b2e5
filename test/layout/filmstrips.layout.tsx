/** Paints sheets with one row of moves for each step. `npm run filmstrips` says which. */
import { readdirSync, rmSync } from 'node:fs';

import { Platform, View } from 'react-native';

import { AppText } from '@/components/common';
import { PictureFrame } from '@/components/pictures/moves/PictureFrame';
import { MoveView } from '@/components/workings/MoveView';
import { methodsFor } from '@/services/methods';

import { savePicture } from './picture';
import { asTurns, faultsInStrip, framesIn, laidOut, lookOf } from './strips';
import { FAMILIES, generated, stepsOf } from '../support/families';
import { faultsInMoves } from '../support/moveCheck';

const SHEET_WIDTH = 2000;
const ROWS_ON_SHEET = 5;
const MARGIN = 6;

// Both phones paint the sample at the same time, so each needs its own folder.
const SAMPLE = { questions: ['52-27'], look: {}, out: `sample-${Platform.OS}` };

const request = JSON.parse(process.env.SUMLIGHT_FILMSTRIPS ?? 'null') ?? SAMPLE;
const look = lookOf(request.look);
const { width, height, theme, translator } = look;
const inRow = Math.floor(SHEET_WIDTH / (width + 3 * MARGIN));

function questionsFor(name) {
  if (!FAMILIES[name]) return [name];
  return request.random ? generated(name, request.random, request.seed) : FAMILIES[name].examples;
}

function stripsFor(step) {
  const methods = methodsFor(step, translator.language);
  const asked = step.line ?? step.before.slice(step.highlightStart, step.highlightEnd);
  report(methods.length > 0 ? faultsInMoves(step, methods) : [`${step.before}: no method`]);
  return methods.slice(0, request.all ? undefined : 1).map((method) => ({
    method,
    title: `${translator.toFigures(asked)}   ${translator.t(method.name)}`,
    shown: request.try ? asTurns(method.moves) : method.moves,
  }));
}

function inSheets(strips) {
  const sheets = [];
  let rows = Infinity;
  for (const strip of strips) {
    const own = Math.ceil(strip.shown.length / inRow);
    if (rows + own > ROWS_ON_SHEET) {
      sheets.push([]);
      rows = 0;
    }
    sheets.at(-1).push(strip);
    rows += own;
  }
  return sheets;
}

function Strip({ title, shown }) {
  const card = { padding: MARGIN, borderRadius: 12, backgroundColor: theme.palette.card };
  const row = { width: Math.min(inRow, shown.length) * (width + 3 * MARGIN), gap: MARGIN };
  return (
    <View style={{ padding: MARGIN, backgroundColor: theme.palette.accentSoft }}>
      <AppText points={20} bold>
        {title}
      </AppText>
      <View style={[row, { flexDirection: 'row', flexWrap: 'wrap' }]}>
        {shown.map((move, at) => (
          <View key={at} style={[card, { width: width + 2 * MARGIN }]}>
            {request.cover ? (
              <PictureFrame picture={move.picture} width={width} height={height} />
            ) : (
              <MoveView move={move} pictureHeight={height} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const report = (lines) => lines.forEach((line) => process.stdout.write(`${line}\n`));

test('filmstrips are painted', async () => {
  const folder = `build/filmstrips/${request.out ?? translator.language}`;
  rmSync(folder, { recursive: true, force: true });
  const steps = request.questions.flatMap(questionsFor).flatMap(stepsOf);
  const sheets = inSheets(steps.flatMap(stripsFor));
  for (const [number, strips] of sheets.entries()) {
    const sheet = laidOut(
      strips.map((strip, at) => <Strip key={at} {...strip} />),
      look
    );
    const frames = framesIn(sheet);
    for (const { title, shown } of strips) {
      const faults = faultsInStrip(shown, frames.splice(0, shown.length), request.try && []);
      report(faults.map((fault) => `${title}: ${fault}`));
    }
    const path = `${folder}/${number + 1}.png`;
    await savePicture(path, [sheet]);
    report([path]);
  }
  expect(readdirSync(folder)).toHaveLength(sheets.length);
});
