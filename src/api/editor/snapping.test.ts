import { snapPoint } from './snapping';

const NO_TARGETS = { points: [], edges: [], neighbors: [], alignmentPoints: [] };
const ORIGIN = { x: 0, y: 0 };
/** One point is 10 mm, and the metric increment is 100 mm. */
const SCALE = 0.1;

function snapToMillimeters(x, y, targets) {
  const { point } = snapPoint({ x, y }, { ...NO_TARGETS, ...targets }, SCALE, 'metric');
  return [point.x, point.y].map((value) => Number(value.toFixed(6)) + 0);
}

describe.each([0.005, 0.05, 0.5])('at %d points per millimeter', (scale) => {
  function listKinds(targets) {
    return [11.9, 12.1].map(
      (distancePt) =>
        snapPoint({ x: 0, y: distancePt / scale }, { ...NO_TARGETS, ...targets }, scale, 'metric')
          .kind,
    );
  }

  test('a point attracts within 12 pt', () => {
    expect(listKinds({ points: [ORIGIN] })).toEqual(['point', 'increment']);
  });

  test('an edge attracts within 12 pt', () => {
    expect(listKinds({ edges: [{ start: { x: -9000, y: 0 }, end: { x: 9000, y: 0 } }] })).toEqual([
      'edge',
      'increment',
    ]);
  });
});

test.each([
  [0, [2030, 60], [2000, 0]],
  [45, [2060, 1970], [2000, 2000]],
  [90, [-60, 2030], [0, 2000]],
])('the %d° guide gives a whole number of increments', (_, [x, y], expected) => {
  expect(snapToMillimeters(x, y, { neighbors: [ORIGIN] })).toEqual(expected);
});

test('increments count from the previous vertex', () => {
  expect(snapToMillimeters(1050, 2040, { neighbors: [{ x: 33, y: 17 }] })).toEqual([1033, 2017]);
});

test('a guide stops in line with an earlier vertex', () => {
  const targets = { neighbors: [{ x: 5000, y: 3000 }], alignmentPoints: [{ x: 1234, y: 0 }] };
  expect(snapToMillimeters(1200, 3030, targets)).toEqual([1234, 3000]);
});
