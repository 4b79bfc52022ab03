import { createTestProject } from '../../../test/support/createTestProject';
import { buildDeckModel } from '../model/buildDeckModel';
import { buildDeckMesh } from './buildDeckMesh';
import { DECK_LAYERS } from './layers';
import { getLayerSolids } from './mesh';
import { pickSolid } from './pickSolid';

const model = buildDeckModel(createTestProject({ heightIn: 60, stairEdgeIndex: 2 }));
const mesh = buildDeckMesh(model);
const solids = getLayerSolids(mesh, DECK_LAYERS);
const { startMm } = model.members.find(
  ({ type, startMm }) => type === 'joist' && startMm.x > 1000 && startMm.x < 4000,
);
const ray = { originMm: { x: startMm.x, y: 5000, z: 1060 }, direction: { x: 0, y: -1, z: 0 } };

test('returns the nearest solid and the point on it', () => {
  const { solid, pointMm } = pickSolid(mesh, solids, ray);
  expect([solid.part.member.type, Math.round(pointMm.y)]).toEqual(['board', 1524]);
});

test('passes through hidden layers', () => {
  expect(pickSolid(mesh, getLayerSolids(mesh, ['framing']), ray).solid.part.member.type).toBe(
    'joist',
  );
});

test('misses the empty corner of a stringer’s bounding box', () => {
  const stringer = solids.find(({ part }) => part.member?.type === 'stringer');
  const { max } = stringer.boundsMm;
  const originMm = { x: -1000, y: max.y - 10, z: max.z - 10 };
  expect(pickSolid(mesh, [stringer], { originMm, direction: { x: 1, y: 0, z: 0 } })).toBeNull();
});
