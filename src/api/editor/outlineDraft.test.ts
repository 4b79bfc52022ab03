import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { createPointFromFeet, formatRingFt, parsePoints } from '../../../test/support/feet';
import { getRingEdges } from '../geometry/outline';
import { buildDeckModel } from '../model/buildDeckModel';
import { addDraftPoint, EMPTY_DRAFT, getDraftStatus } from './outlineDraft';

function getStatus(tapsFt, project = createTestProject()) {
  const draft = parsePoints(tapsFt).map(createPointFromFeet).reduce(addDraftPoint, EMPTY_DRAFT);
  return getDraftStatus(project, 'section-1', draft);
}

function confirmDraft(tapsFt, project = createTestProject()) {
  return editTestProject(project, getStatus(tapsFt, project).edit);
}

function formatEdges(edges) {
  return edges.map(({ start, end }) => formatRingFt([start, end]));
}

test('a crossing is reported as soon as it is drawn, with both edges', () => {
  expect(formatEdges(getStatus('0,0 12,12 12,0 0,12').faultyEdges)).toEqual([
    '0,0 12,12',
    '12,0 0,12',
  ]);
});

test('a crossing of the closing edge is reported only once the outline is closed', () => {
  expect(
    ['0,0 12,0 0,12 12,12', '0,0 12,0 0,12 12,12 0,0'].map((taps) => getStatus(taps).kind),
  ).toEqual(['open', 'invalid']);
});

test('a double tap adds one vertex', () => {
  expect(formatRingFt(confirmDraft('0,0 9,0 9,0 9,9 0,0').sections[0].outline)).toBe('0,0 9,0 9,9');
});

test.each(['-2,0 20,0 20,9 -2,9 -2,0', '-2,0 -2,9 20,9 20,0 -2,0'])(
  'in %s, the edge on the wall is the house edge',
  (taps) => {
    const edges = getRingEdges(confirmDraft(taps).sections[0].outline);
    expect(formatEdges(edges.filter(({ isHouseEdge }) => isHouseEdge))).toEqual(['-2,0 20,0']);
  },
);

test('an outline away from the wall is freestanding', () => {
  expect(confirmDraft('0,5 9,5 9,14 0,5').sections[0].structure.attachment).toBe('freestanding');
});

test('a 24 x 20 ft L drawn over a rectangle fails no check', () => {
  const { checks } = buildDeckModel(confirmDraft('0,0 24,0 24,12 12,12 12,20 0,20 0,0'));
  expect(checks.filter(({ status }) => status === 'fail')).toEqual([]);
});

test('a stair of the old outline is flagged, never moved to a new edge', () => {
  const project = createTestProject({
    outlineFt: parsePoints('0,0 16,0 16,12 0,12'),
    stairEdgeIndex: 2,
  });
  const { checks } = buildDeckModel(confirmDraft('0,0 9,0 9,9 0,9 0,0', project));
  expect(checks.map(({ messageKey }) => messageKey)).toContain(
    'checks.stair_position.edge_missing',
  );
});

test('an outline over another level is refused', () => {
  const status = getStatus(
    '0,0 16,0 16,14 0,14 0,0',
    createTestProject({ shapeType: 'multi_level' }),
  );
  expect(status.error.code).toBe('sections_overlap');
});
