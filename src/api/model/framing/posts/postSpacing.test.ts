import { parseLength } from '../../../units/parseLength';
import { choosePostDistancesMm, OVERHANGS_MM } from './postSpacing';

const INCH = 25.4;

function choosePostsIn(length, maxBay, request = {}) {
  return choosePostDistancesMm({
    lengthMm: parseLength(length, 'ft').value,
    maxBayMm: parseLength(maxBay, 'in').value,
    junctionsMm: [],
    postWidthMm: 5.5 * INCH,
    overhangsMm: OVERHANGS_MM,
    isClearOfHouse: () => true,
    ...request,
  }).map((distanceMm) => Math.round(distanceMm / INCH));
}

test('a beam of exactly two bays between junctions gets three posts', () => {
  expect(choosePostsIn(`12'`, '72"', { junctionsMm: [0, 144 * INCH] })).toEqual([0, 72, 144]);
});

test('a free end overhangs 12 in', () => {
  expect(choosePostsIn(`16'`, '93"')).toEqual([12, 96, 180]);
});

test('the overhangs grow to 18 in when that saves a post', () => {
  expect(choosePostsIn(`18'`, '92"')).toEqual([18, 108, 198]);
});

test('the overhangs shrink to stay within a quarter of a short bay', () => {
  expect(choosePostsIn(`4'`, '93"')).toEqual([6, 42]);
});
