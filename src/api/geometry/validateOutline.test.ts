import { getRingEdges } from './outline';
import { getSignedArea } from './polygon';
import { validateOutline } from './validateOutline';

/** `text` lists the vertices in meters, such as `0,0 4,0 4,4`. */
function validateMeters(text) {
  const vertices = text.split(' ').map((pair, index) => {
    const [x, y] = pair.split(',').map((meters) => meters * 1000);
    return { x, y, edgeId: `e${index}`, isHouseEdge: false };
  });
  return validateOutline(vertices);
}

test.each([
  ['0,0 4,4 4,0 0,4', 'crosses_itself'],
  ['0,0 2,2 4,4 4,0 2,2 0,4', 'crosses_itself'],
  ['0,0 2,0 4,0', 'no_area'],
  ['0,0 4,0 6,0 4,0 4,4 0,4', 'overlapping_edges'],
  ['0,0 4,0 4,4 2,0 0,4', 'touches_itself'],
  ['0,0 4,0 2,2 4,4 0,4 2,2', 'touches_itself'],
  ['0,0 4,0 4,4 0,4 0,0 4,0 4,4 0,4', 'overlapping_edges'],
  ['0,0 60,0 30,0.001', 'too_narrow'],
  ['0,0 4,0', 'too_few_vertices'],
  ['0,0 4,0 4,0.29 0,4', 'edge_too_short'],
  ['0,0 60.01,0 30,4', 'edge_too_long'],
  ['0,0 50,0 100,0 100,50 50,50 0,50', 'area_too_large'],
])('refuses %s as %s', (text, expectedCode) => {
  expect(validateMeters(text).error.code).toBe(expectedCode);
});

test('refuses 65 vertices', () => {
  const circle = Array.from({ length: 65 }, (_, index) => {
    const angle = (index / 65) * 2 * Math.PI;
    return `${10 * Math.cos(angle)},${10 * Math.sin(angle)}`;
  });
  expect(validateMeters(circle.join(' ')).error.code).toBe('too_many_vertices');
});

test('names the two edges that cross', () => {
  expect(validateMeters('0,0 4,4 4,0 0,4').error.edgeIds).toEqual(['e0', 'e2']);
});

test('winds an outline so that its area is positive', () => {
  expect(getSignedArea(validateMeters('0,0 0,4 4,4 4,0').value)).toBe(16_000_000);
});

test('keeps each id on its edge when it reverses the winding', () => {
  const edges = getRingEdges(validateMeters('0,0 0,4 4,4 4,0').value);
  expect(edges.find(({ id }) => id === 'e1')).toMatchObject({
    start: { x: 4000, y: 4000 },
    end: { x: 0, y: 4000 },
  });
});

test('drops a last vertex that repeats the first', () => {
  expect(validateMeters('0,0 4,0 4,4 0,4 0,0').value).toHaveLength(4);
});
