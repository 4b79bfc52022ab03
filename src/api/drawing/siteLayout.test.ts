import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { PRESET_IDS } from '../project/presets';
import { listJoistMarks } from './joistMarks';
import { listBaselines, measureOffsets } from './siteLayout';

test('a freestanding deck is measured from its longest edge', () => {
  const source = createDrawingSource({
    outlineFt: [
      [0, 0],
      [5, 0],
      [5, 10],
      [0, 10],
    ],
    houseEdgeIndexes: [],
  });

  expect(listBaselines(source)).toEqual([
    {
      start: { x: 1524, y: 0 },
      end: { x: 1524, y: 3048 },
      startMark: 'A',
      endMark: 'B',
      isLedger: false,
    },
  ]);
});

test('a point around a house corner is measured from the ledger that it faces', () => {
  const front = { start: { x: 0, y: 0 }, end: { x: 4000, y: 0 } };
  const side = { start: { x: 4000, y: 0 }, end: { x: 4000, y: -3000 } };

  expect(measureOffsets({ x: 4400, y: -300 }, [front, side])).toMatchObject({
    baseline: side,
    alongMm: 300,
    outMm: 400,
    fromStartMm: 500,
  });
});

test.each(PRESET_IDS)('%s has a tape mark for every kind of joist', (presetId) => {
  const source = createDrawingSource({ presetId });
  const joists = source.model.members.filter(({ type }) => type === 'joist');
  const partMarks = listJoistMarks(source).flatMap(({ marks }) =>
    marks.flatMap((mark) => mark.partMarks),
  );

  expect(new Set(partMarks)).toEqual(new Set(joists.map(({ mark }) => mark)));
});
