import { createTestProject, editTestProject } from '../../../../test/support/createTestProject';
import { parsePoints } from '../../../../test/support/feet';
import { moveVertex, stretchEdge } from '../../geometry/reshapeRing';
import { reverseRing, validateOutline } from '../../geometry/validateOutline';
import { buildDeckModel } from '../../model/buildDeckModel';
import { MM_PER_FOOT, MM_PER_METER } from '../../units/conversion';
import { SHAPE_TYPES } from '../shapeSchema';
import { setGuardMode } from './guardEdits';
import {
  convertToFreehand,
  createEdgeIds,
  deleteVertex,
  insertVertex,
  setGeometry,
  setHouseEdge,
} from './outlineEdits';
import { updateStructure } from './sectionEdits';
import { updateStair } from './stairEdits';

const SECTION_ID = 'section-1';
const STAIR_POSITION = 'from 1500,4000 to 500,4000';

function applyEdits(project, ...edits) {
  return edits.reduce((edited, edit) => editTestProject(edited, edit), project);
}

/** A 5 x 4 m deck with a stair on its front edge and a railing switched on along its left edge. */
function createReferenceProject() {
  const outlineFt = parsePoints('0,0 5,0 5,4 0,4').map((point) =>
    point.map((meters) => (meters * MM_PER_METER) / MM_PER_FOOT),
  );
  return applyEdits(
    createTestProject({ outlineFt, heightIn: 24, stairEdgeIndex: 2 }),
    updateStair('stair-1', { offsetMm: 3500, widthMm: 1000 }),
    setGuardMode(SECTION_ID, 'edge-4', 'on'),
  );
}

function reshapeOutline(project, reshapeRing) {
  const outline = reshapeRing(project.sections[0].outline);
  return applyEdits(project, setGeometry(SECTION_ID, { outline, holes: [] }));
}

function describeSegment({ start, end }) {
  const formatPoint = ({ x, y }) => [x, y].map((value) => Math.round(value) + 0).join();
  return `from ${formatPoint(start)} to ${formatPoint(end)}`;
}

function getStairPosition(project) {
  return describeSegment(buildDeckModel(project).stairs[0].opening);
}

function listMessageKeys(project) {
  return buildDeckModel(project).checks.map(({ messageKey }) => messageKey);
}

test('chamfering another corner leaves the stair where it is', () => {
  const split = applyEdits(
    createReferenceProject(),
    insertVertex(SECTION_ID, 'edge-2', { x: 5000, y: 1000 }),
  );
  const chamfered = reshapeOutline(split, (ring) => moveVertex(ring, 1, { x: 4000, y: 0 }));
  expect(getStairPosition(chamfered)).toBe(STAIR_POSITION);
});

test('reversing the winding leaves the stair where it is', () => {
  const project = reshapeOutline(
    createReferenceProject(),
    (ring) => validateOutline(reverseRing(ring)).value,
  );
  expect(getStairPosition(project)).toBe(STAIR_POSITION);
});

test("deleting a corner of the stair's edge flags the stair", () => {
  const project = applyEdits(createReferenceProject(), deleteVertex(SECTION_ID, 'edge-4'));
  expect(listMessageKeys(project)).toContain('checks.stair_position.edge_missing');
});

test('an edge that shrinks to 3 m moves the stair to 2 m, with a notice', () => {
  const project = reshapeOutline(createReferenceProject(), (ring) => stretchEdge(ring, 2, 3000));
  expect(buildDeckModel(project).stairs[0].offsetMm).toBeCloseTo(2000);
  expect(listMessageKeys(project)).toContain('checks.stair_position.moved');
});

test('a vertex inserted before the stair on its edge leaves the stair where it is', () => {
  const project = applyEdits(
    createReferenceProject(),
    insertVertex(SECTION_ID, 'edge-3', { x: 3000, y: 4000 }),
  );
  expect(getStairPosition(project)).toBe(STAIR_POSITION);
});

test('deleting a vertex on a straight line leaves the stair where it is', () => {
  const project = applyEdits(
    createReferenceProject(),
    insertVertex(SECTION_ID, 'edge-3', { x: 2500, y: 4000 }),
    deleteVertex(SECTION_ID, 'edge-5'),
  );
  expect(getStairPosition(project)).toBe(STAIR_POSITION);
});

test('both halves of a split edge keep its railing', () => {
  const project = applyEdits(
    createReferenceProject(),
    insertVertex(SECTION_ID, 'edge-4', { x: 0, y: 2000 }),
  );
  expect(buildDeckModel(project).guardRuns.map(describeSegment)).toEqual([
    'from 0,4000 to 0,2000',
    'from 0,2000 to 0,0',
  ]);
});

test('a new edge skips the ids of removed edges that a stair or a railing refers to', () => {
  const project = applyEdits(createReferenceProject(), deleteVertex(SECTION_ID, 'edge-4'));
  expect(createEdgeIds(project, SECTION_ID, 2)).toEqual(['edge-6', 'edge-7']);
});

test('the first house edge attaches the deck with a ledger', () => {
  const project = applyEdits(
    createTestProject({ shapeType: 'octagon' }),
    setHouseEdge(SECTION_ID, 'back', true),
  );
  expect(project.sections[0].structure.attachment).toBe('ledger');
});

test('a second house edge leaves a freestanding deck freestanding', () => {
  const project = applyEdits(
    createTestProject(),
    updateStructure(SECTION_ID, { attachment: 'freestanding' }),
    setHouseEdge(SECTION_ID, 'left', true),
  );
  expect(project.sections[0].structure.attachment).toBe('freestanding');
});

test('a deck that loses its last house edge is freestanding', () => {
  const project = applyEdits(createTestProject(), setHouseEdge(SECTION_ID, 'back', false));
  expect(project.sections[0].structure.attachment).toBe('freestanding');
});

test.each(SHAPE_TYPES)('converting a %s to freehand changes no member', (shapeType) => {
  const project = createTestProject({ shapeType });
  expect(buildDeckModel(applyEdits(project, convertToFreehand)).members).toEqual(
    buildDeckModel(project).members,
  );
});
