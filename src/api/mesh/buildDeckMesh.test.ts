import fc from 'fast-check';

import { buildTestScene } from '../../../test/support/buildTestScene';
import { createTestProject } from '../../../test/support/createTestProject';
import { findMeshDefects, getSolidVolumeMm3 } from '../../../test/support/meshInvariants';
import { outlineArbitrary } from '../../../test/support/outlineArbitrary';
import { getSignedArea } from '../geometry/polygon';
import { buildDeckModel } from '../model/buildDeckModel';
import { PRESET_IDS } from '../project/presets';
import { getBoundingBox } from './box';
import { buildDeckMesh } from './buildDeckMesh';
import { DECK_LAYERS } from './layers';
import { getLayerSolids, readVector } from './mesh';
import { subtractVectors } from './vector3';

function findSceneDefects(options) {
  const { deckMesh, contextMesh } = buildTestScene(options);
  return [deckMesh, contextMesh].flatMap(findMeshDefects);
}

const model = buildDeckModel(createTestProject({ heightIn: 60, stairEdgeIndex: 2 }));
const mesh = buildDeckMesh(model);
const solids = getLayerSolids(mesh, DECK_LAYERS);

function findMemberSolid(type) {
  return solids.find(({ part }) => part?.member?.type === type);
}

describe('every solid is closed, with a positive volume and outward normals', () => {
  test.each(PRESET_IDS)('in the %s preset', (presetId) => {
    expect(findSceneDefects({ presetId })).toEqual([]);
  });

  test.each([0, 6, 157])('at a height of %d in', (heightIn) => {
    expect(findSceneDefects({ heightIn, stairEdgeIndex: 2 })).toEqual([]);
  });

  test('on generated outlines', () => {
    fc.assert(
      fc.property(outlineArbitrary, (options) => {
        expect(findSceneDefects(options)).toEqual([]);
      }),
      { seed: 8, numRuns: 10 },
    );
  });
});

test('the validator reports a solid that is inside out', () => {
  const positionsMm = mesh.positionsMm.map((value) => -value);
  expect(findMeshDefects({ ...mesh, positionsMm })).toContain('L1 has no positive volume');
});

test('the validator reports a missing triangle', () => {
  const offset = 3 * findMemberSolid('ledger').firstTriangle;
  const indexes = mesh.indexes.slice().fill(0, offset, offset + 3);
  expect(findMeshDefects({ ...mesh, indexes })).toContain('L1 is not closed');
});

test('each member is exactly one solid', () => {
  const ids = solids.flatMap(({ part }) => part?.member?.id ?? []);
  expect(ids.sort()).toEqual(model.members.map(({ id }) => id).sort());
});

test('the vertices of every solid, repeated parts included, span its own bounds', () => {
  const errorsMm = solids.flatMap(({ firstVertex, vertexCount, boundsMm }) => {
    const { min, max } = getBoundingBox(
      Array.from({ length: vertexCount }, (_, index) =>
        readVector(mesh.positionsMm, firstVertex + index),
      ),
    );
    return [subtractVectors(min, boundsMm.min), subtractVectors(max, boundsMm.max)];
  });
  expect(Math.max(...errorsMm.map(({ x, y, z }) => Math.hypot(x, y, z)))).toBeLessThan(0.01);
});

test('the plan maps to x and z, and height to y', () => {
  const { min, max } = findMemberSolid('ledger').boundsMm;
  expect([min.z, max.z, max.y].map(Math.round)).toEqual([0, 38, 1499]);
  expect(max.x).toBeGreaterThan(4800);
});

test('a stringer has the volume of its notched profile', () => {
  const expectedMm3 = Math.abs(getSignedArea(model.stairs[0].stringer.profile)) * 38.1;
  expect(getSolidVolumeMm3(mesh, findMemberSolid('stringer')) / expectedMm3).toBeCloseTo(1, 4);
});

test.each([
  ['stringer', 'framing'],
  ['tread', 'boards'],
  ['guard_post', 'guards'],
  ['post', 'posts'],
])('a %s is in the %s layer', (type, layer) => {
  expect(getLayerSolids(mesh, [layer])).toContain(findMemberSolid(type));
});

test('footings reach the 36 in frost depth', () => {
  expect(mesh.boundsMm.min.y).toBeCloseTo(-914.4);
});

test('the landing pad is in the footings layer', () => {
  expect(getLayerSolids(mesh, ['footings']).map(({ part }) => part.kind)).toContain('landing_pad');
});

test('a handrail has a steel bracket at least every 48 in, in the guards layer', () => {
  expect(
    mesh.groups.find(({ layer, material }) => layer === 'guards' && material === 'steel').solids,
  ).toHaveLength(3);
});
