import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import {
  convertToFeet,
  createPointFromFeet,
  formatRingFt,
  parsePoints,
} from '../../../test/support/feet';
import { listSectionEdges } from '../drawing/sectionEdges';
import { addPoints, movePoint } from '../geometry/point';
import { getSignedDistance } from '../geometry/segment';
import { PRESET_IDS } from '../project/presets';
import { MM_PER_FOOT } from '../units/conversion';
import { dragEdge, listEdgeHandles } from './edgeDrag';
import { getEdgeLengthInput } from './edgeLength';

const HALF_FOOT_MM = MM_PER_FOOT / 2;

function dragByFeet(options, edgeId, translationFt) {
  const project = createTestProject(options);
  const handle = listEdgeHandles(project).find(({ edge }) => edge.id === edgeId);
  return dragEdge(project, handle, createPointFromFeet(translationFt), HALF_FOOT_MM, null);
}

function typeLength(project, edgeId, lengthFt) {
  const edge = listSectionEdges(project.sections).find(({ id }) => id === edgeId);
  return editTestProject(
    project,
    getEdgeLengthInput(project, edge).createEdit(lengthFt * MM_PER_FOOT),
  );
}

test('each open edge of an L changes its own dimension', () => {
  const handles = listEdgeHandles(createTestProject({ shapeType: 'l_shape' }));
  expect(
    Object.fromEntries(handles.map(({ edge, link }) => [edge.id, link.dimension.key])),
  ).toEqual({
    right: 'widthMm',
    front: 'depthMm',
    leg_side: 'legWidthMm',
    leg_front: 'legDepthMm',
    left: 'widthMm',
  });
});

test('a drag rounds the dimension to the increment', () => {
  expect(convertToFeet(dragByFeet({}, 'left', [-1.4, 3]).valueMm)).toBe(17.5);
});

test.each([
  [-50, 1],
  [500, 196.5],
])('a drag of %d ft stops at the limit of %d ft', (distanceFt, expectedFt) => {
  expect(convertToFeet(dragByFeet({}, 'front', [0, distanceFt]).valueMm)).toBe(expectedFt);
});

test('a freehand edge stops before it passes the opposite one', () => {
  const { sections } = dragByFeet({ shapeType: 'freehand' }, 'right', [-40, 0]);
  expect(formatRingFt(sections[0].outline)).toBe('0,0 1,0 1,12 0,12');
});

test('a dragged freehand edge keeps the 45° of its neighbor', () => {
  const { sections } = dragByFeet(
    { outlineFt: parsePoints('0,0 16,0 16,8 12,12 0,12') },
    'edge-4',
    [0, 2],
  );
  expect(formatRingFt(sections[0].outline)).toBe('0,0 16,0 16,8 10,14 0,14');
});

test('a typed freehand length keeps every angle and the house wall', () => {
  const project = createTestProject({ outlineFt: parsePoints('0,0 16,0 16,8 12,12 0,12') });
  expect(formatRingFt(typeLength(project, 'edge-5', 15).sections[0].outline)).toBe(
    '0,0 16,0 16,11 12,15 0,15',
  );
});

test("typing an L's long side keeps the depth that was typed for its short side", () => {
  const project = typeLength(
    typeLength(createTestProject({ shapeType: 'l_shape' }), 'right', 10),
    'left',
    22,
  );
  expect(formatRingFt(project.sections[0].outline)).toBe('0,0 24,0 24,10 12,10 12,22 0,22');
});

describe.each(PRESET_IDS)('%s', (presetId) => {
  const project = createTestProject({ presetId });

  test('every handle follows the finger', () => {
    for (const handle of listEdgeHandles(project)) {
      const translation = movePoint({ x: 0, y: 0 }, handle.edge.inwardNormal, 50);
      const { sections, shift } = dragEdge(project, handle, translation, 0.01, null);
      const { start } = listSectionEdges(sections)[handle.edgeIndex];
      expect(getSignedDistance(addPoints(start, shift), handle.edge)).toBeCloseTo(50, 1);
    }
  });

  test('every edge takes the length that is typed for it', () => {
    for (const [index, edge] of listSectionEdges(project.sections).entries()) {
      const { sections } = editTestProject(
        project,
        getEdgeLengthInput(project, edge).createEdit(edge.lengthMm + 100),
      );
      expect(listSectionEdges(sections)[index].lengthMm - edge.lengthMm).toBeCloseTo(100);
    }
  });
});
