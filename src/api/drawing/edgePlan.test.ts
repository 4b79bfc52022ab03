import { createDrawingSource } from '../../../test/support/createDrawingSource';
import { createTestProject } from '../../../test/support/createTestProject';
import { drawEdgePlan, isEdgeBelowSection, proposeStairEdge } from './edgePlan';
import { listSectionEdges } from './sectionEdges';

test('only open edges are numbered', () => {
  expect(drawEdgePlan(createDrawingSource()).labels.map(({ text }) => text)).toEqual([
    '2',
    '3',
    '4',
  ]);
});

test('the first stair is proposed on the front edge', () => {
  expect(proposeStairEdge(createTestProject()).id).toBe('front');
});

test('the next stair is proposed on an edge that has none', () => {
  expect(proposeStairEdge(createTestProject({ stairEdgeIndex: 2 })).id).toBe('right');
});

test('no stair is proposed when every edge is against the house', () => {
  expect(proposeStairEdge(createTestProject({ houseEdgeIndexes: [0, 1, 2, 3] }))).toBeUndefined();
});

test('of two edges that meet, only the lower one is below a section', () => {
  const project = createTestProject({ shapeType: 'multi_level' });
  expect(
    listSectionEdges(project.sections).filter((edge) => isEdgeBelowSection(edge, project)),
  ).toMatchObject([{ sectionId: 'section-2', id: 'back' }]);
});
