import {
  buildEditedModel,
  convertToInches,
  findCheck,
  getLengthsIn,
  getMembers,
  listSurfaceProblems,
  parseMm,
} from '../../../../test/support/surfaceQueries';
import { updateDecking } from '../../project/edits/deckingEdits';
import { setElevation, updateStructure } from '../../project/edits/sectionEdits';
import { addStair, updateStair } from '../../project/edits/stairEdits';
import type { Stair } from '../../project/projectSchema';

function buildStairModel(height: string, changes: Partial<Stair> = {}) {
  return buildEditedModel(
    { stairEdgeIndex: 2 },
    setElevation('section-1', parseMm(height)),
    updateStair('stair-1', changes),
  );
}

describe('risers', () => {
  test.each([
    [`3' 10 1/2"`, 6],
    [`3' 2 3/4"`, 5],
    [`6' 5 1/2"`, 10],
    [`8' 4 3/4"`, 13],
    ['7.75"', 1],
    ['62"', 8],
    ['62 1/16"', 9],
    ['80"', 11],
  ])('a rise of %s has %i', (rise, expectedCount) => {
    expect(buildStairModel(rise).stairs[0].riserCount).toBe(expectedCount);
  });

  test('nine risers of exactly 7 3/4 in pass', () => {
    const model = buildStairModel(`5' 9 3/4"`);
    expect([model.stairs[0].riserCount, findCheck(model, 'stair_riser')?.status]).toEqual([
      9,
      'pass',
    ]);
  });

  test.each([
    ['127"', 17],
    ['96"', 13],
  ])('the marks of a %s rise end exactly on it, at step %i', (rise, expectedCount) => {
    const { stepMarks } = buildStairModel(rise).stairs[0];
    expect([stepMarks.length, stepMarks.at(-1)?.riseMm]).toEqual([expectedCount, parseMm(rise)]);
  });

  test('a rise of 0 builds no stair and says so', () => {
    const model = buildStairModel('0');
    expect([model.stairs, listSurfaceProblems(model)]).toEqual([[], ['warn stair_rise.no_rise']]);
  });

  test('a single riser needs no lumber', () => {
    expect(buildStairModel('7"').members.filter(({ stairId }) => stairId)).toEqual([]);
  });
});

describe('a 60 in stair', () => {
  const model = buildStairModel('60"');
  const [stair] = model.stairs;

  test('has 8 risers of 7 1/2 in and 7 treads', () => {
    expect([stair.riserCount, convertToInches(stair.riserMm), stair.treadCount]).toEqual([
      8, 7.5, 7,
    ]);
  });

  test.each([
    ['run', stair.totalRunMm, 70],
    ['stringer length', stair.stringerLengthMm, 92.195],
    ['bottom rise', stair.stringer?.bottomRiseMm, 6.5],
    ['throat', stair.stringer?.throatMm, 5.25],
  ])('has the worked %s', (_name, lengthMm, expectedIn) => {
    expect(convertToInches(lengthMm ?? NaN)).toBe(expectedIn);
  });

  test('is cut from four stringers of 86 5/16 in', () => {
    expect(getLengthsIn(model, 'stringer')).toEqual([86.3, 86.3, 86.3, 86.3]);
  });

  test('hangs from a 2x10 header on two 12 in footings', () => {
    expect(getMembers(model, 'stair_header').map(({ size }) => size)).toEqual(['2x10']);
    expect(stair.footings.map(({ diameterMm }) => convertToInches(diameterMm))).toEqual([12, 12]);
  });

  test('ends on a pad 48 in square', () => {
    const [near, , far] = stair.landingPad?.outline ?? [];
    expect([near.x - far.x, far.y - near.y].map(convertToInches)).toEqual([48, 48]);
  });

  test('has a guard on both sides', () => {
    expect(stair.guards.map(({ side }) => side)).toEqual(['start', 'end']);
  });

  test('brings the guards to 12 posts and 96 balusters', () => {
    expect([getMembers(model, 'guard_post').length, getMembers(model, 'baluster').length]).toEqual([
      12, 96,
    ]);
  });
});

describe('pieces', () => {
  test.each([
    ['23"', 0],
    ['24"', 1],
  ])('a rise of %s has %i handrail', (rise, expectedCount) => {
    expect(getMembers(buildStairModel(rise), 'handrail')).toHaveLength(expectedCount);
  });

  test.each([
    ['62"', 2],
    ['63"', 4],
    ['120"', 6],
  ])('each 72 in of run adds a support: %s has %i footings', (rise, expectedCount) => {
    expect(buildStairModel(rise).stairs[0].footings).toHaveLength(expectedCount);
  });

  test.each([
    ['pt_pine', 4],
    ['composite', 5],
  ] as const)('48 in treads of %s take %i stringers', (boardMaterial, expectedCount) => {
    const model = buildEditedModel(
      { stairEdgeIndex: 2, boardMaterial },
      updateStair('stair-1', { widthMm: parseMm('48"') }),
    );
    expect(getMembers(model, 'stringer')).toHaveLength(expectedCount);
  });

  test.each([
    ['10"', [5.5, 5.5]],
    ['12"', [5.5, 5.5, 1.5]],
    ['11"', [5.5, 3, 3]],
  ])('a %s tread has boards of %j in, none a sliver', (tread, expectedWidthsIn) => {
    const model = buildEditedModel(
      { stairEdgeIndex: 2, heightIn: 14 },
      updateDecking('section-1', { gapMm: parseMm('1/4"') }),
      updateStair('stair-1', { treadMm: parseMm(tread) }),
    );
    const widthsIn = getMembers(model, 'tread')
      .filter(({ startMm }) => startMm.z < parseMm('7"'))
      .map(({ ripWidthMm, boardWidthMm }) => convertToInches(ripWidthMm ?? boardWidthMm ?? NaN));
    expect(widthsIn).toEqual(expectedWidthsIn);
  });
});

describe('checks', () => {
  test.each([
    ['a 4 m rise needs a landing', '4 m', {}, ['fail stair_flight_rise.beyond']],
    ['a 9 in tread is too shallow', '60"', { treadMm: parseMm('9"') }, ['fail stair_tread.beyond']],
    [
      'a 14 in tread weakens the stringer',
      '60"',
      { treadMm: parseMm('14"') },
      ['warn stair_throat.beyond'],
    ],
    ['35 in is too narrow', '60"', { widthMm: parseMm('35"') }, ['fail stair_width.beyond']],
    [
      'a corner post narrows a stair at the end of its edge',
      '60"',
      { offsetMm: 0 },
      ['fail stair_width.narrowed'],
    ],
    ['5 in from the corner leaves room for its post', '60"', { offsetMm: parseMm('5"') }, []],
    ['a deck with no guard takes a stair at its corner', '21"', { offsetMm: 0 }, []],
    ['a typed rise may equal the height', '60"', { totalRiseMm: parseMm(`5'`) }, []],
    [
      'a short typed rise needs higher ground',
      '60"',
      { totalRiseMm: parseMm('50"') },
      ['warn stair_rise.above_grade'],
    ],
    [
      'a long typed rise needs lower ground',
      '60"',
      { totalRiseMm: parseMm('70"') },
      ['warn stair_rise.below_grade'],
    ],
    [
      'a stair cannot end over 30 in above grade',
      '60"',
      { totalRiseMm: parseMm('24"') },
      ['fail stair_rise.above_grade'],
    ],
  ])('%s', (_title, height, changes, expectedProblems) => {
    expect(listSurfaceProblems(buildStairModel(height, changes))).toEqual(expectedProblems);
  });
});

test('a header post moves along the header to clear a pier of the deck', () => {
  const { stairs } = buildEditedModel(
    { stairEdgeIndex: 2, heightIn: 48, cantileverIn: 12 },
    updateStair('stair-1', { offsetMm: parseMm('94"') }),
  );
  expect(stairs[0].footings.map(({ centerMm }) => convertToInches(centerMm.x))).toEqual([
    88.25, 63.75,
  ]);
});

describe('the mid support of a wide flight under snow', () => {
  const model = buildEditedModel(
    { heightIn: 115 },
    updateStructure('section-1', { designLoad: { kind: 'snow', groundSnowLoadPsf: 70 } }),
    addStair('section-1', { edgeId: 'front', widthMm: parseMm('120') }),
  );
  const footings = model.stairs[0].footings.filter(({ centerMm }) => centerMm.y > parseMm('144'));

  test('has posts as close as the beam table requires', () => {
    expect(footings).toHaveLength(4);
  });

  test('has footings sized for their load', () => {
    expect(convertToInches(footings[0].diameterMm)).toBe(16);
  });
});
