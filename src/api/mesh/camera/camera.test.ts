import { buildTestScene } from '../../../../test/support/buildTestScene';
import { readVector } from '../mesh';
import { dotVectors, subtractVectors } from '../vector3';
import { interpolatePoses, orbitCamera, panCamera, refocusCamera, zoomCamera } from './cameraMoves';
import { getCameraAxes, getDepthRangeMm, getEyePosition, getHeightPerDistance } from './cameraPose';
import { fitPreset } from './fitPreset';
import { getPresetDirection } from './viewPresets';

const SIZE = { width: 400, height: 500 };
const ORIGIN = { x: 0, y: 0, z: 0 };
const POSE = {
  azimuthDeg: 0,
  elevationDeg: 0,
  fieldOfViewDeg: 30,
  targetMm: ORIGIN,
  viewHeightMm: 5000,
};

function projectPoint(pose, pointMm) {
  const { right, up, backward } = getCameraAxes(pose);
  const offsetMm = subtractVectors(pointMm, getEyePosition(pose));
  const depthMm = -dotVectors(offsetMm, backward);
  const scale = SIZE.height / (depthMm * getHeightPerDistance(pose));
  return {
    x: Math.round(SIZE.width / 2 + dotVectors(offsetMm, right) * scale),
    y: Math.round(SIZE.height / 2 - dotVectors(offsetMm, up) * scale),
    depthMm,
  };
}

describe.each(['isometric', 'top', 'front', 'side'])('the %s preset', (presetId) => {
  const content = buildTestScene({ presetId: 'backyard' });
  const { positionsMm, boundsMm } = content.deckMesh;
  const pose = fitPreset(presetId, content, SIZE);
  const points = Array.from({ length: positionsMm.length / 3 }, (_, index) =>
    projectPoint(pose, readVector(positionsMm, index)),
  );

  test('has every vertex in the view', () => {
    expect(points.filter(({ x, y }) => x < 0 || x > 400 || y < 0 || y > 500)).toEqual([]);
  });

  test('has every vertex between the near and far planes', () => {
    const { min, max } = getDepthRangeMm(pose, boundsMm);
    expect(points.filter(({ depthMm }) => depthMm < min || depthMm > max)).toEqual([]);
  });

  test('fills at least two thirds of the width', () => {
    const xs = points.map(({ x }) => x);
    expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(267);
  });
});

test('the top view is oriented like the plan, with x to the right and the yard below', () => {
  const pose = { ...POSE, ...getPresetDirection('top', buildTestScene()) };
  expect(projectPoint(pose, { x: 1000, y: 0, z: 2000 })).toMatchObject({ x: 300, y: 450 });
});

test.each([
  ['right', 1, 38],
  ['left', 3, -38],
])('the isometric view shows a stair on the %s', (_, stairEdgeIndex, expectedAzimuthDeg) => {
  expect(getPresetDirection('isometric', buildTestScene({ stairEdgeIndex })).azimuthDeg).toBe(
    expectedAzimuthDeg,
  );
});

test('the side view avoids a house wall on the right', () => {
  const outlineFt = [
    [0, 0],
    [16, 0],
    [16, 12],
    [0, 12],
  ];
  expect(
    getPresetDirection('side', buildTestScene({ outlineFt, houseEdgeIndexes: [0, 1] })).azimuthDeg,
  ).toBe(-90);
});

test.each([
  ['free', -40, 20],
  ['azimuth', -40, 0],
  ['elevation', 0, 20],
])('a %s orbit turns to %d° and tilts to %d°', (mode, azimuthDeg, elevationDeg) => {
  expect(orbitCamera(POSE, { x: 100, y: 50 }, mode)).toMatchObject({ azimuthDeg, elevationDeg });
});

test('an orbit stops straight above the deck', () => {
  expect(orbitCamera(POSE, { x: 0, y: 1000 }, 'free').elevationDeg).toBe(90);
});

test('a pan moves the deck with the fingers', () => {
  expect(projectPoint(panCamera(POSE, SIZE, { x: 30, y: -20 }), ORIGIN)).toMatchObject({
    x: 230,
    y: 230,
  });
});

test('a zoom keeps the pinched point under the fingers', () => {
  const pose = zoomCamera(POSE, SIZE, { scale: 2, focalPoint: { x: 300, y: 150 } }, 5000);
  expect(projectPoint(pose, { x: 1000, y: 1000, z: 0 })).toMatchObject({ x: 300, y: 150 });
});

test.each([
  [2, 2500],
  [1000, 300],
  [0.001, 60_000],
])('a zoom by %d shows a height of %d mm', (scale, expectedMm) => {
  expect(zoomCamera(POSE, SIZE, { scale, focalPoint: { x: 0, y: 0 } }, 5000).viewHeightMm).toBe(
    expectedMm,
  );
});

test('refocusing does not move the eye', () => {
  const pose = refocusCamera(POSE, { x: 500, y: 200, z: 3000 });
  expect(getEyePosition(pose).z).toBeCloseTo(getEyePosition(POSE).z);
});

test('an animation turns the shorter way around', () => {
  expect(interpolatePoses({ ...POSE, azimuthDeg: 700 }, POSE, 0.5).azimuthDeg).toBe(-10);
});
