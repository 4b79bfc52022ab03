import { buildTestScene } from '../../../../test/support/buildTestScene';
import { fitPreset } from '../camera/fitPreset';
import { getContextOpacities } from './contextOpacities';

/** `[minX, maxX, minZ, maxZ]` of the walls of each wing. */
function listWingBoundsMm(options) {
  const siding = buildTestScene(options).contextMesh.groups.find(
    ({ material }) => material === 'siding',
  );
  return siding.solids.map(({ boundsMm: { min, max } }) =>
    [min.x, max.x, min.z, max.z].map(Math.round),
  );
}

test('a deck with no house edge has no house', () => {
  const { groups } = buildTestScene({ presetId: 'gazebo_floor' }).contextMesh;
  expect(groups.map(({ layer }) => layer)).toEqual(['soil', 'ground']);
});

test('the house stands behind the house edge and continues past both ends', () => {
  expect(listWingBoundsMm({})).toEqual([[-900, 5777, -3600, 0]]);
});

test('the house stops at a corner that the deck wraps', () => {
  const outlineFt = [
    [0, 0],
    [20, 0],
    [20, -15],
    [30, -15],
    [30, 10],
    [0, 10],
  ];
  expect(listWingBoundsMm({ outlineFt, houseEdgeIndexes: [0, 1] })).toEqual([
    [-900, 6096, -3600, 0],
    [2496, 6096, -5472, 0],
  ]);
});

test('the house closes a corner that the deck sits in', () => {
  const outlineFt = [
    [0, 0],
    [20, 0],
    [20, 10],
    [0, 10],
  ];
  expect(listWingBoundsMm({ outlineFt, houseEdgeIndexes: [0, 1] })[0]).toEqual([
    -900, 9696, -3600, 0,
  ]);
});

describe('getContextOpacities', () => {
  const content = buildTestScene();
  const pose = fitPreset('isometric', content, { width: 400, height: 500 });

  test.each([
    ['from the yard, the house is solid', {}, { house: 1, roof: 1, ground: 1, soil: 0 }],
    ['from behind, the house is translucent', { azimuthDeg: 180 }, { house: 0.12, roof: 0 }],
    ['from above, the eaves are hidden', { elevationDeg: 90 }, { house: 1, roof: 0 }],
    ['from below, the ground is hidden', { elevationDeg: -20 }, { ground: 0, soil: 0 }],
    ['from a level view, the soil shows', { elevationDeg: 0 }, { ground: 0, soil: 1 }],
  ])('%s', (_, direction, expectedOpacities) => {
    expect(getContextOpacities(content.houseWalls, { ...pose, ...direction })).toMatchObject(
      expectedOpacities,
    );
  });
});
