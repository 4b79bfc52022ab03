import { strFromU8, unzipSync } from 'fflate';
import { createExportOptions, createExportSource } from '../../../test/support/createExportSource';
import { createTestProject } from '../../../test/support/createTestProject';
import { groupBy, sumBy } from '../collections';
import { crossVectors, dotVectors, normalizeVector, subtractVectors } from '../mesh/vector3';
import { buildExport } from './buildExport';

async function buildContent(kind, changes = {}) {
  const source = createExportSource({ ...createTestProject(), ...changes });
  return (await buildExport(source, createExportOptions(kind))).content;
}

async function readObjTriangles() {
  const [objBytes] = Object.values(unzipSync(await buildContent('obj')));
  const statements = groupBy(
    strFromU8(objBytes)
      .split('\n')
      .map((line) => line.split(' ')),
    ([keyword]) => keyword,
  );
  function getVector(keyword, index) {
    const [, x, y, z] = statements.get(keyword)[index - 1].map(Number);
    return { x, y, z };
  }
  return statements.get('f').map(([, ...corners]) =>
    corners.map((corner) => {
      const [index, normalIndex] = corner.split('//');
      return { index, position: getVector('v', index), normal: getVector('vn', normalIndex) };
    }),
  );
}

test.each([
  ['imperial', 1],
  ['metric', 4],
])('in %s, DXF declares $INSUNITS %d', async (units, expectedCode) => {
  expect(await buildContent('dxf', { units })).toContain(`$INSUNITS\n70\n${expectedCode}\n`);
});

test.each([
  ['imperial', 192],
  ['metric', 4876.8],
])('in %s, a 16 ft edge is %d DXF units', async (units, expectedLength) => {
  const dxf = (await buildContent('dxf', { units })).replaceAll('\n', ' ');

  expect(dxf).toContain(`13 0 23 0 33 0 14 ${expectedLength} 24 0 34 0 `);
});

test('an OBJ’s solids are closed: each edge is used once in each direction', async () => {
  const edges = (await readObjTriangles()).flatMap((corners) =>
    corners.map(({ index }, corner) => [index, corners[(corner + 1) % 3].index]),
  );

  expect(edges.map(([start, end]) => `${start} ${end}`).sort()).toEqual(
    edges.map(([start, end]) => `${end} ${start}`).sort(),
  );
});

test('an OBJ’s faces wind outward, so they enclose a positive volume', async () => {
  const volumeM3 = sumBy(
    await readObjTriangles(),
    ([first, second, third]) =>
      dotVectors(first.position, crossVectors(second.position, third.position)) / 6,
  );

  expect(volumeM3).toBeGreaterThan(1);
});

test('an OBJ’s normals agree with its winding', async () => {
  const cosines = (await readObjTriangles()).map(([first, ...others]) => {
    const sides = others.map(({ position }) => subtractVectors(position, first.position));
    return dotVectors(normalizeVector(crossVectors(...sides)), first.normal);
  });

  expect(Math.min(...cosines)).toBeGreaterThan(0.99);
});

test('the frame of a 16 ft by 12 ft deck is 4.8768 m by 3.6576 m in a DAE', async () => {
  const [, text] = (await buildContent('dae')).match(/id="framing-\w+-positions-array".*?>(.*?)</);
  const coordinatesM = text.split(' ').map(Number);
  const sizesM = [0, 2].map((axis) => {
    const valuesM = coordinatesM.filter((_, index) => index % 3 === axis);
    return Math.max(...valuesM) - Math.min(...valuesM);
  });

  expect(sizesM).toEqual([4.8768, 3.6576]);
});

test('the cut list CSV gives each length as text and as a number', async () => {
  expect(await buildContent('cutList')).toContain(
    `J1,Joist,2x8 treated southern pine,13,"11'-9""",141,,Test deck\r\n`,
  );
});

test('a name that is a formula stays text in a CSV', async () => {
  expect(await buildContent('purchaseList', { name: '=1+1\n2' })).toContain(`,"'=1+1 2"\r\n`);
});
