import { createTestProject, editTestProject } from '../../../../test/support/createTestProject';
import { parsePoints } from '../../../../test/support/feet';
import { findButtJoints } from '../../../../test/support/surfaceInvariants';
import {
  buildEditedModel,
  convertToInches,
  findCheck,
  getLengthsIn,
  getMembers,
  parseMm,
} from '../../../../test/support/surfaceQueries';
import { updateDecking } from '../../project/edits/deckingEdits';
import { setShapeDimension } from '../../project/edits/shapeEdits';
import type { Decking } from '../../project/sectionSchema';
import { buildDeckModel } from '../buildDeckModel';
import { proposeBoardGapMm } from './lastRow';

const QUARTER_INCH_GAP = { gapMm: parseMm('1/4"') };

function buildRectangle(depth: string, width: string, decking: Partial<Decking> = {}) {
  return buildEditedModel(
    {},
    setShapeDimension({ key: 'depthMm', sectionIndex: 0 }, parseMm(depth)),
    setShapeDimension({ key: 'widthMm', sectionIndex: 0 }, parseMm(width)),
    updateDecking('section-1', decking),
  );
}

describe('rows', () => {
  test.each([
    [`23'`, '1/4"', 48, 5.5, 'pass'],
    ['28.75"', '1/4"', 5, 5.5, 'pass'],
    [`10'`, '1/8"', 22, 1.875, 'pass'],
    [`12'`, '1/4"', 26, 0.25, 'warn'],
  ])('%s deep with a %s gap has %i rows, the last %d in wide: %s', (depth, gap, ...expected) => {
    const model = buildRectangle(depth, `16'`, { gapMm: parseMm(gap) });
    const [{ rowCount, lastRowWidthMm }] = model.deckings;
    expect([
      rowCount,
      convertToInches(lastRowWidthMm),
      findCheck(model, 'decking_last_row')?.status,
    ]).toEqual(expected);
  });

  test('the default deck has 26 boards of 192 in', () => {
    expect(getLengthsIn(buildEditedModel({}), 'board')).toEqual(new Array(26).fill(192));
  });

  test('boards at 45° take 43 rows', () => {
    expect(buildEditedModel({ boardAngleDeg: 45 }).deckings[0].rowCount).toBe(43);
  });

  test('boards at 90° run out from the house', () => {
    expect(getLengthsIn(buildEditedModel({ boardAngleDeg: 90 }), 'board')).toEqual(
      new Array(35).fill(144),
    );
  });

  test('a narrow rip along an inner edge also warns', () => {
    const model = buildEditedModel(
      { shapeType: 'l_shape' },
      updateDecking('section-1', QUARTER_INCH_GAP),
    );
    expect(convertToInches(model.deckings[0].lastRowWidthMm)).toBe(0.25);
  });

  test('the proposed gap is the nearest that removes a narrow last row', () => {
    const project = editTestProject(
      createTestProject(),
      updateDecking('section-1', QUARTER_INCH_GAP),
    );
    const gapMm = proposeBoardGapMm(project.sections[0], buildDeckModel(project).frames[0]);
    expect(gapMm).toBeCloseTo(parseMm('3/16"'));
  });
});

describe('joints', () => {
  const model = buildRectangle(`12'`, `24'`);

  test('a 24 ft run is two pieces', () => {
    expect(getLengthsIn(model, 'board')).toEqual([
      ...new Array(26).fill(192),
      ...new Array(26).fill(96),
    ]);
  });

  test('neighboring rows are jointed on different joists', () => {
    const joints = findButtJoints(getMembers(model, 'board')).sort(
      (first, second) => first.y - second.y,
    );
    expect(joints.slice(0, 4).map(({ x }) => convertToInches(x))).toEqual([192, 96, 192, 96]);
  });

  test('no piece exceeds the longest length that the yard sells', () => {
    const shortStockModel = buildEditedModel({}, ({ priceList }) => {
      priceList.stockLengthsFt.wood = [8];
    });
    expect(Math.max(...getLengthsIn(shortStockModel, 'board'))).toBe(96);
  });
});

describe('border', () => {
  const model = buildRectangle(`12'`, `16'`, { hasBorder: true });

  test('follows the open edges, mitered at the corners', () => {
    const cuts = getMembers(model, 'border').map(({ lengthMm, cutAnglesDeg }) => [
      convertToInches(lengthMm),
      ...cutAnglesDeg.map(Math.round),
    ]);
    expect(cuts).toEqual([
      [192, 45, 45],
      [144, 0, 45],
      [144, 45, 0],
    ]);
  });

  test('shortens each row by two boards and two gaps', () => {
    expect(getLengthsIn(model, 'board')).toEqual(new Array(25).fill(180.75));
  });
});

test.each([
  ['face_screws', [{ kind: 'deck_screw', count: 676 }]],
  [
    'hidden_clips',
    [
      { kind: 'hidden_clip', count: 325 },
      { kind: 'starter_clip', count: 13 },
    ],
  ],
] as const)('the default deck with %s takes %j', (fastening, expectedFasteners) => {
  const { connections } = buildRectangle(`12'`, `16'`, { fastening });
  expect(connections.filter(({ kind }) => /screw|clip/.test(kind))).toEqual(expectedFasteners);
});

describe('decking_span', () => {
  test.each([
    ['composite', '5/4', 45, 16, 'fail'],
    ['composite', '5/4', 45, 12, 'pass'],
    ['pt_pine', '5/4', 0, 16, 'pass'],
    ['pt_pine', '5/4', 0, 24, 'fail'],
    ['pt_pine', '2x', 45, 24, 'pass'],
  ] as const)(
    '%s %s at %i° on joists at %i in: %s',
    (boardMaterial, boardThickness, boardAngleDeg, joistSpacingIn, expectedStatus) => {
      const model = buildEditedModel(
        { boardMaterial, boardAngleDeg, joistSpacingIn },
        updateDecking('section-1', { boardThickness }),
      );
      expect(findCheck(model, 'decking_span')?.status).toBe(expectedStatus);
    },
  );

  test('boards on only two joists have the single-span limit', () => {
    expect(findCheck(buildRectangle(`8'`, '16"'), 'decking_span')?.status).toBe('fail');
  });
});

test('boards that also bear on the rims of a two-joist triangle are not single-span', () => {
  const model = buildEditedModel({ outlineFt: parsePoints('0,0 4,0 2,2') });
  expect(findCheck(model, 'decking_span')?.status).toBe('pass');
});
