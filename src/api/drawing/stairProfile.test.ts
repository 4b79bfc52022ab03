import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { getDimensionLengthMm } from './dimensions';
import { fitDrawing } from './fitDrawing';
import { drawStairProfile } from './stairProfile';

function drawProfile(heightIn, stairEdgeIndex = 2) {
  const source = createDrawingSource({ heightIn, stairEdgeIndex });
  return drawStairProfile(source, source.model.stairs[0]);
}

test('the riser, the tread, the rise and the run each measure what their text says', () => {
  const { dimensions } = drawProfile(60);
  expect(dimensions.map((dimension) => [dimension.text, getDimensionLengthMm(dimension)])).toEqual([
    ['7 1/2"', expect.closeTo(190.5)],
    ['10"', expect.closeTo(254)],
    ['60"', expect.closeTo(1524)],
    ['70"', expect.closeTo(1778)],
  ]);
});

test.each([1, 2, 3])('a stair on edge %d descends to the right from x = 0', (edgeIndex) => {
  expect(drawProfile(60, edgeIndex).bounds).toEqual({
    minX: expect.closeTo(-254),
    minY: expect.closeTo(-1524),
    maxX: expect.closeTo(2032),
    maxY: expect.closeTo(101.6),
  });
});

test('a single riser has only its rise', () => {
  expect(drawProfile(7).dimensions.map(({ text }) => text)).toEqual(['7"']);
});

test('a flight that fails a check is highlighted', () => {
  expect(drawProfile(155).layers.at(-1).role).toBe('failing');
});

test.each([14, 60, 151])('all four dimensions of a %d in flight fit a small phone', (heightIn) => {
  const { layout } = fitDrawing(drawProfile(heightIn), { width: 318, height: 230 }, 11);
  expect(layout.dimensions).toHaveLength(4);
});
