import fc from 'fast-check';

import {
  createTestProject,
  type TestProjectOptions,
} from '../../../../test/support/createTestProject';
import { parsePoints } from '../../../../test/support/feet';
import { outlineArbitrary } from '../../../../test/support/outlineArbitrary';
import { isSphereEnclosed } from '../../../../test/support/surfaceInvariants';
import {
  buildEditedModel,
  convertToInches,
  findCheck,
  getLengthsIn,
  getMembers,
  listSurfaceProblems,
  parseMm,
} from '../../../../test/support/surfaceQueries';
import { GUARD_SPHERE_MM } from '../../irc/guardLimits';
import { DEFAULT_GUARD } from '../../project/defaultSection';
import { setGuardMode, updateGuard } from '../../project/edits/guardEdits';
import { setElevation, updateStructure } from '../../project/edits/sectionEdits';
import { setShapeDimension } from '../../project/edits/shapeEdits';
import { formatShortLength } from '../../units/formatLength';
import { buildDeckModel } from '../buildDeckModel';
import type { DeckModel } from '../deckModel';
import { layOutBalusters } from './balusterLayout';
import { checkBalusterGap } from './guardChecks';

const getGuardedEdgeIds = (model: DeckModel) => model.guardRuns.map(({ edgeId }) => edgeId);

describe('where a guard goes', () => {
  test.each([
    ['30"', undefined],
    ['762.5 mm', 'pass'],
  ])('at a height of %s, guard_required is %s', (height, expectedStatus) => {
    const model = buildEditedModel({}, setElevation('section-1', parseMm(height)));
    expect(findCheck(model, 'guard_required')?.status).toBe(expectedStatus);
  });

  test('a house edge has none, even when it is switched on', () => {
    expect(
      getGuardedEdgeIds(buildEditedModel({}, setGuardMode('section-1', 'back', 'on'))),
    ).toEqual(['right', 'front', 'left']);
  });

  test('a low deck has one only where it is switched on', () => {
    expect(
      getGuardedEdgeIds(
        buildEditedModel({ heightIn: 24 }, setGuardMode('section-1', 'left', 'on')),
      ),
    ).toEqual(['left']);
  });

  test('switching off a required guard fails', () => {
    expect(
      listSurfaceProblems(buildEditedModel({}, setGuardMode('section-1', 'left', 'off'))),
    ).toEqual(['fail guard_required.missing']);
  });

  test.each([
    [`10'`, ['right', 'left']],
    ['36"', ['right', 'left']],
    ['35"', ['right', 'front', 'left']],
  ])('a level 30 in below and %s deep leaves guards on %j', (depth, expectedEdgeIds) => {
    const model = buildEditedModel(
      { shapeType: 'multi_level' },
      (draft) => {
        draft.stairs = [];
      },
      setElevation('section-1', parseMm(`3'`)),
      setElevation('section-2', parseMm('6"')),
      setShapeDimension({ key: 'widthMm', sectionIndex: 1 }, parseMm(`16'`)),
      setShapeDimension({ key: 'depthMm', sectionIndex: 1 }, parseMm(depth)),
    );
    expect(getGuardedEdgeIds(model)).toEqual(expectedEdgeIds);
  });

  test('an edge is guarded only as far as its drop exceeds 30 in', () => {
    const runs = buildEditedModel({ shapeType: 'multi_level' }).guardRuns.filter(
      ({ edgeId }) => edgeId === 'front',
    );
    expect(runs.map(({ start, end }) => [start.x, end.x].map(convertToInches))).toEqual([
      [192, 140],
    ]);
  });

  test('a level is guarded where one could fall through under a much higher level', () => {
    const model = buildEditedModel(
      { shapeType: 'multi_level', heightIn: 96 },
      setElevation('section-2', parseMm('48"')),
    );
    const runs = model.guardRuns.filter(
      ({ sectionId, edgeId }) => sectionId === 'section-2' && edgeId === 'back',
    );
    expect(runs.map(({ start, end }) => [start.x, end.x].map(convertToInches))).toEqual([
      [0, 42.5],
      [101.5, 144],
    ]);
  });

  test.each([
    [60, undefined],
    [62, 'warn'],
  ])(
    'the gap between a 48 in level and the rim of one %i in high is %s',
    (heightIn, expectedStatus) => {
      const model = buildEditedModel(
        { shapeType: 'multi_level', heightIn },
        setElevation('section-2', parseMm('48"')),
      );
      expect(findCheck(model, 'guard_level_gap')?.status).toBe(expectedStatus);
    },
  );

  test('a stair splits a run at its clear width', () => {
    const runs = buildEditedModel({ stairEdgeIndex: 2 }).guardRuns.filter(
      ({ edgeId }) => edgeId === 'front',
    );
    expect(runs.map(({ start, end }) => [start.x, end.x].map(convertToInches))).toEqual([
      [192, 114],
      [78, 0],
    ]);
  });

  test('the hole of a high pool deck is guarded', () => {
    const model = buildEditedModel({ shapeType: 'wrap_around', wrapVariant: 'pool', heightIn: 48 });
    expect(getGuardedEdgeIds(model).filter((edgeId) => edgeId.startsWith('pool_'))).toHaveLength(4);
  });
});

describe('balusters', () => {
  test.each([
    ['48"', 9, '3 7/16"'],
    ['92"', 17, '3 11/16"'],
  ])('a %s opening takes %i with a gap of %s', (opening, expectedCount, expectedGap) => {
    const bay = layOutBalusters(parseMm(opening), DEFAULT_GUARD.maxBalusterGapMm);
    expect([bay.balusterCount, formatShortLength(bay.gapMm, 'imperial')]).toEqual([
      expectedCount,
      expectedGap,
    ]);
  });

  test('a gap of exactly 4 in fails', () => {
    const bay = layOutBalusters(parseMm('48"'), parseMm('4"'));
    expect([bay.balusterCount, checkBalusterGap([bay], GUARD_SPHERE_MM, [])[0].status]).toEqual([
      8,
      'fail',
    ]);
  });

  test('a wide maximum gap is used and fails', () => {
    const model = buildEditedModel(
      {},
      updateGuard('section-1', { maxBalusterGapMm: parseMm('5"') }),
    );
    expect(listSurfaceProblems(model)).toEqual(['fail guard_opening.beyond']);
  });

  test('tape marks are cumulative from the first post', () => {
    expect(
      layOutBalusters(parseMm('16 1/2"'), parseMm('3"')).balusterMarksMm.map(convertToInches),
    ).toEqual([3, 7.5, 12]);
  });
});

describe('posts and caps', () => {
  test('runs share their corner posts', () => {
    const model = buildEditedModel({});
    expect(model.guardRuns.map(({ postCenters }) => postCenters.length)).toEqual([3, 4, 3]);
    expect(getMembers(model, 'guard_post')).toHaveLength(8);
  });

  test.each([
    [36, 42.75],
    [42, 48.75],
  ] as const)(
    'a %i in guard has %d in posts, from the bottom of the rim to the cap',
    (heightIn, expectedIn) => {
      expect(
        getLengthsIn(buildEditedModel({}, updateGuard('section-1', { heightIn })), 'guard_post')[0],
      ).toBe(expectedIn);
    },
  );

  test('caps are mitered at corners and square at the house', () => {
    const anglesDeg = getMembers(buildEditedModel({}), 'rail_cap').map(({ cutAnglesDeg }) =>
      cutAnglesDeg.map(Math.round),
    );
    expect(anglesDeg).toEqual([
      [45, 45],
      [0, 45],
      [45, 0],
    ]);
  });

  test.each([
    ['drop', 'warn'],
    ['flush', 'pass'],
  ] as const)(
    'with 2x6 joists and a %s 2x10 beam, the post support check is %s',
    (beamStyle, expectedStatus) => {
      const model = buildEditedModel(
        { heightIn: 28, joistSize: '2x6' },
        updateStructure('section-1', { beamStyle }),
        setGuardMode('section-1', 'front', 'on'),
      );
      expect(findCheck(model, 'guard_rim_depth')?.status).toBe(expectedStatus);
    },
  );
});

describe('a 4 in sphere cannot leave the deck', () => {
  function isEnclosed(options: TestProjectOptions) {
    const project = createTestProject(options);
    return isSphereEnclosed(project.sections[0], buildDeckModel(project));
  }

  test('beside a post that is turned to another edge', () => {
    expect(isEnclosed({ outlineFt: parsePoints('0,0 16,0 16,11 4,11 0,9') })).toBe(true);
  });

  test('where a run ends at an angled house wall', () => {
    expect(
      isEnclosed({
        outlineFt: parsePoints('0,0 13.25,0 13.25,5 8.25,10 0,10'),
        houseEdgeIndexes: [0, 1, 2],
      }),
    ).toBe(true);
  });

  test('on random outlines', () => {
    const outlines = fc.sample(outlineArbitrary, { seed: 312, numRuns: 30 });
    expect(outlines.filter((options) => !isEnclosed(options))).toEqual([]);
  });
});
