import {
  createTestProject,
  type TestProjectOptions,
} from '../../../../test/support/createTestProject';
import { parsePoints } from '../../../../test/support/feet';
import {
  buildEditedModel,
  convertToInches,
  listSurfaceProblems,
  parseMm,
} from '../../../../test/support/surfaceQueries';
import { reverseRing, validateOutline } from '../../geometry/validateOutline';
import type { ProjectEdit } from '../../project/applyEdit';
import { setElevation, updateStructure } from '../../project/edits/sectionEdits';
import { addStair, removeStair, updateStair } from '../../project/edits/stairEdits';
import { createRing, type Corner } from '../../project/shapes/ring';
import { addPositionedStair, repositionStair } from './positionStair';

describe('edge references', () => {
  const [BACK, RIGHT, FRONT, LEFT]: Corner[] = [
    [0, 0, 'back'],
    [5000, 0, 'right'],
    [5000, 4000, 'front'],
    [0, 4000, 'left'],
  ];

  function buildWithOutline(vertices: ReturnType<typeof createRing>) {
    const result = validateOutline(vertices);
    if (!result.ok) throw new RangeError(`vertices are invalid: ${result.error.code}`);
    return buildEditedModel(
      { shapeType: 'freehand', heightIn: 21 },
      addStair('section-1', { edgeId: 'front', offsetMm: 3500, widthMm: 1000 }),
      ({ sections }) => {
        sections[0].outline = result.value;
      },
    );
  }

  const listStairProblems = (model: ReturnType<typeof buildWithOutline>) =>
    listSurfaceProblems(model).filter((problem) => problem.includes('stair_'));

  test.each([
    [
      'another corner is chamfered',
      createRing([BACK, [4000, 0, 'chamfer'], [5000, 1000, 'right'], FRONT, LEFT], ['back']),
    ],
    ['the winding is reversed', reverseRing(createRing([BACK, RIGHT, FRONT, LEFT], ['back']))],
  ])('a stair stays when %s', (_edit, vertices) => {
    expect(buildWithOutline(vertices).stairs[0].opening).toEqual({
      start: { x: 1500, y: 4000 },
      end: { x: 500, y: 4000 },
    });
  });

  test.each([
    ['edge_missing', createRing([BACK, RIGHT, [5000, 4000, 'diagonal']], ['back'])],
    ['house_edge', createRing([BACK, RIGHT, FRONT, LEFT], ['front'])],
    ['edge_too_short', createRing([BACK, RIGHT, [900, 4000, 'front'], LEFT], ['back'])],
  ])('a stair is flagged %s and not built', (expectedError, vertices) => {
    const model = buildWithOutline(vertices);
    expect([model.stairs, listStairProblems(model)]).toEqual([
      [],
      [`fail stair_position.${expectedError}`],
    ]);
  });

  test('a stair slides along an edge that shrinks, with a notice', () => {
    const model = buildWithOutline(
      createRing([BACK, [3000, 0, 'right'], [3000, 4000, 'front'], LEFT], ['back']),
    );
    expect([model.stairs[0].offsetMm, listStairProblems(model)]).toEqual([
      2000,
      ['warn stair_position.moved'],
    ]);
  });
});

describe('steps between levels', () => {
  test('rise from the lower level, with no footings or pad', () => {
    const [steps] = buildEditedModel({ shapeType: 'multi_level' }).stairs;
    expect(steps).toMatchObject({
      riserCount: 3,
      landingSectionId: 'section-2',
      footings: [],
      landingPad: null,
    });
    expect(convertToInches(steps.riserMm)).toBe(7);
  });

  test('get a guard on the side that is within 36 in of the drop to grade', () => {
    const model = buildEditedModel(
      { shapeType: 'multi_level' },
      updateStair('stair-1', { offsetMm: parseMm('60"') }),
    );
    expect(model.stairs[0].guards.map(({ side }) => side)).toEqual(['start']);
  });
});

describe('obstacles', () => {
  const MULTI_LEVEL = { shapeType: 'multi_level' } as const;

  test.each<[string, TestProjectOptions, ProjectEdit[], string]>([
    [
      'lands partly on a lower level',
      MULTI_LEVEL,
      [updateStair('stair-1', { offsetMm: parseMm('24"') })],
      'fail stair_landing.off_level',
    ],
    [
      'has a typed rise that misses the lower level',
      MULTI_LEVEL,
      [updateStair('stair-1', { totalRiseMm: parseMm('20"') })],
      'fail stair_rise.misses_level',
    ],
    [
      'faces a higher level',
      MULTI_LEVEL,
      [addStair('section-2', { edgeId: 'back' })],
      'fail stair_clearance.deck',
    ],
    [
      'stands on the guard of a lower level',
      { ...MULTI_LEVEL, heightIn: 69 },
      [
        setElevation('section-2', parseMm('48"')),
        updateStair('stair-1', { offsetMm: parseMm('144"') }),
      ],
      'fail stair_clearance.guard',
    ],
    [
      'overlaps another',
      { stairEdgeIndex: 2 },
      [addStair('section-1', { edgeId: 'front', offsetMm: parseMm('60"') })],
      'fail stair_clearance.stair',
    ],
    [
      'runs into the house',
      { shapeType: 'octagon', houseEdgeIndexes: [0], stairEdgeIndex: 1 },
      [],
      'fail stair_clearance.house',
    ],
    [
      'ends against the other arm of a U',
      { shapeType: 'u_shape', heightIn: 96 },
      [removeStair('stair-1'), addStair('section-1', { edgeId: 'left_arm_side' })],
      'fail stair_landing.blocked',
    ],
  ])('a stair fails when it %s', (_title, options, edits, expectedProblem) => {
    expect(listSurfaceProblems(buildEditedModel(options, ...edits))).toContain(expectedProblem);
  });

  test('a stair along the house wall has no guard on that side', () => {
    const model = buildEditedModel(
      { heightIn: 60 },
      addStair('section-1', { edgeId: 'right', offsetMm: 0 }),
    );
    expect([model.stairs[0].guards.map(({ side }) => side), listSurfaceProblems(model)]).toEqual([
      ['end'],
      [],
    ]);
  });
});

describe('automatic position', () => {
  test('a new stair is centered on a free edge', () => {
    const model = buildEditedModel(
      {},
      addPositionedStair(createTestProject(), 'section-1', 'front'),
    );
    expect(convertToInches(model.stairs[0].offsetMm)).toBe(78);
  });

  test.each<TestProjectOptions>([{ stairEdgeIndex: 2 }, { shapeType: 'multi_level' }])(
    'a new stair avoids the one already on its edge: %j',
    (options) => {
      const edit = addPositionedStair(createTestProject(options), 'section-1', 'front');
      expect(listSurfaceProblems(buildEditedModel(options, edit))).toEqual([]);
    },
  );

  test('a stair can be reattached to another edge', () => {
    const project = createTestProject({ stairEdgeIndex: 0 });
    const edit = repositionStair(project, project.stairs[0], {
      sectionId: 'section-1',
      edgeId: 'left',
    });
    const [stair] = buildEditedModel({ stairEdgeIndex: 0 }, edit).stairs;
    expect([stair.edgeId, convertToInches(stair.offsetMm)]).toEqual(['left', 54]);
  });
});

describe('a pier under a flush edge beam', () => {
  const LOW_DECK = { presetId: 'backyard', heightIn: 14 } as const;

  test('warns when it stands under the steps', () => {
    expect(listSurfaceProblems(buildEditedModel(LOW_DECK))).toEqual(['warn stair_clearance.pier']);
  });

  test('is avoided by a new stair', () => {
    const options = { heightIn: 14 };
    const edit = addPositionedStair(createTestProject(options), 'section-1', 'front');
    expect(convertToInches(buildEditedModel(options, edit).stairs[0].offsetMm)).toBe(48);
  });

  test('is no obstacle to a flight that passes high above it', () => {
    const model = buildEditedModel(
      { ...LOW_DECK, heightIn: 60 },
      updateStructure('section-1', { beamStyle: 'flush' }),
    );
    expect(listSurfaceProblems(model)).toEqual([]);
  });
});

test('a stair at a sharp tip fails when its guard cannot meet the deck’s', () => {
  const model = buildEditedModel(
    { outlineFt: parsePoints('0,0 6,0 3,14') },
    addStair('section-1', { edgeId: 'edge-3', offsetMm: 0, widthMm: parseMm('72') }),
  );
  expect(listSurfaceProblems(model)).toContain('fail guard_opening.at_stair');
});
