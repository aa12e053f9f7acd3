import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createRandom } from '../../scripts/grids/random.js';
import { trainScorer } from '../../scripts/grids/trainScorer.js';
import { mapArt } from '../../src/slicing/art/index.js';
import { fieldOf } from '../../src/slicing/sprites/find.js';
import { listReadings, readAxes } from '../../src/slicing/sprites/readings.js';
import { WEIGHTS as SPRITE_WEIGHTS } from '../../src/slicing/sprites/weights.js';
import { pairSignals } from '../../src/slicing/suggest/habitSignals.js';
import { findCandidates } from '../../src/slicing/suggest/ranking.js';
import { createWeigher, score } from '../../src/slicing/suggest/scorer.js';
import { WEIGHTS } from '../../src/slicing/suggest/weights.js';
import { wholeOf } from '../../src/utils/bounds.js';
import { creatures, drawSheet } from './drawnSheets.js';

test('the weights were fitted to the signals that are measured, in order, and all are numbers', async () => {
  const { picture } = drawSheet(creatures(6, 16, 16), 3);
  const candidates = (await findCandidates(picture, await mapArt(picture), () => {})).flat();
  const [{ signals, division }] = candidates;
  const names = signals.flatMap(Object.keys);

  expect(Object.keys(WEIGHTS.axis.own)).toEqual(names);
  expect(Object.keys(WEIGHTS.grid.own)).toEqual([...names, 'axisOdds']);
  expect(Object.keys(WEIGHTS.grid.pair)).toEqual(Object.keys(pairSignals(division, division)));
  const values = candidates.flatMap((candidate) => candidate.values.map(Number));
  expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
});

test('so were those that choose among the readings of the sprites', async () => {
  const [map, pace] = [await mapArt(drawSheet(creatures(6, 16, 16), 3).picture), () => {}];
  const field = await fieldOf(map, wholeOf(map), pace);
  const axes = await readAxes(field, [], pace);
  const readings = await listReadings(map, field, [], axes, SPRITE_WEIGHTS.rhythm, pace);
  const [ofRhythm, ofReading] = [axes[0].rhythms[0], readings[0]].map(({ signals }) =>
    signals.flatMap(Object.keys),
  );

  expect(Object.keys(SPRITE_WEIGHTS.rhythm.own)).toEqual(ofRhythm);
  expect(Object.keys(SPRITE_WEIGHTS.reading.own)).toEqual([
    ...ofReading,
    ...['Across', 'Down'].flatMap((way) => ofRhythm.map((name) => name + way)),
  ]);
  const values = readings.flatMap((reading) => reading.values.map(Number));
  expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
});

test('no repository or image is both fitted and left out', () => {
  const linesOf = (file) =>
    readFileSync(path.join(__dirname, '../../scripts/grids', file), 'utf8')
      .trimEnd()
      .split('\n');
  const rows = [
    ...linesOf('sheets.tsv').map((line) => line.split('\t')),
    ...linesOf('rough.jsonl').map((line) => Object.values(JSON.parse(line))),
  ];
  const sourcesIn = (sets) =>
    rows.filter(([set]) => sets.includes(set)).flatMap(([, repo, , blob]) => [repo, blob]);
  const fitted = new Set(sourcesIn(['reference', 'training', 'rough training']));
  const leftOut = sourcesIn(['declared', 'test', 'rough test']);

  expect(Math.min(fitted.size, leftOut.length)).toBeGreaterThan(100);
  expect(leftOut.filter((source) => fitted.has(source))).toEqual([]);
  // Two hand-packed sheets share a repository with some fitted exact grids.
  expect(sourcesIn(['rough']).filter((source) => fitted.has(source))).toEqual(
    Array(2).fill('sparklinlabs/superpowers-asset-packs'),
  );
});

test('a fit learns a signal that counts one way on one kind of sheet and the other way on another', () => {
  const random = createRandom(2);
  const contests = Array.from({ length: 600 }, (_, index) => ({
    tables: [
      Float32Array.of(index % 2),
      Float32Array.from([100, 140], (edge) => edge + random.between(0, 20)),
    ],
    rivals: Uint16Array.of(0, 0, 0, 1),
    answers: [index % 2],
    repeats: 1,
  }));

  const names = { sheet: ['isTiles'], cut: ['edge'] };
  const training = { views: 1, units: 8, epochs: 12, decay: 0, dropout: 0 };
  const weights = trainScorer(contests, names, training);
  const scoreOf = (isTiles, edge) =>
    score(weights, createWeigher(weights.sheet)([isTiles]), createWeigher(weights.cut)([edge]));

  expect(scoreOf(1, 150)).toBeGreaterThan(scoreOf(1, 110) + 1);
  expect(scoreOf(0, 150)).toBeLessThan(scoreOf(0, 110) - 1);
});
