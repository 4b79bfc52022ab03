import { createTestProject, editTestProject } from '../../../../test/support/createTestProject';
import { formatRingFt, parsePoints } from '../../../../test/support/feet';
import { FRAME_INVARIANTS } from '../../../../test/support/frameInvariants';
import { findCollisions } from '../../../../test/support/surfaceCollisions';
import { buildEditedModel, convertToInches } from '../../../../test/support/surfaceQueries';
import { getBounds } from '../../geometry/polygon';
import { updateStructure } from '../../project/edits/sectionEdits';
import { buildFrame } from './buildFrame';

function buildTestFrame(options, edit = () => {}) {
  const project = editTestProject(createTestProject(options), edit);
  return buildFrame(project.sections[0], project);
}

function listUnsupportedJoists(options) {
  const project = createTestProject(options);
  const [section] = project.sections;
  return FRAME_INVARIANTS['every joist has two bearings'](buildFrame(section, project), section);
}

function createRectangleFt(widthFt, depthFt) {
  return [
    [0, 0],
    [widthFt, 0],
    [widthFt, depthFt],
    [0, depthFt],
  ];
}

function listMembers(frame, type) {
  return frame.members.filter((member) => member.type === type);
}

/** How many members of the type have each length in inches. */
function countLengths(frame, type) {
  const counts = {};
  for (const { lengthMm } of listMembers(frame, type)) {
    const lengthIn = convertToInches(lengthMm);
    counts[lengthIn] = (counts[lengthIn] ?? 0) + 1;
  }
  return counts;
}

describe('the default rectangle, 60 in high', () => {
  const frame = buildTestFrame({ heightIn: 60 });

  test.each([
    ['joist', { 141: 13 }],
    ['ledger', { 192: 1 }],
    ['rim', { 192: 1 }],
    ['beam', { 192: 2 }],
    ['post', { 39.5: 3 }],
    ['blocking', { 14.5: 20, 13.75: 4 }],
    ['brace', { 33.941: 2 }],
  ])('has %s lengths and counts of %j', (type, expectedCounts) => {
    expect(countLengths(frame, type)).toEqual(expectedCounts);
  });

  test('centers its joists on the 16 in marks between the side joists', () => {
    const centersIn = listMembers(frame, 'joist').map(({ startMm }) => convertToInches(startMm.x));
    expect(centersIn).toEqual([0.75, 16, 32, 48, 64, 80, 96, 112, 128, 144, 160, 176, 191.25]);
  });

  test('sets its posts 24 in back from the front, with 12 in beam overhangs', () => {
    const centersIn = frame.footings.map(({ centerMm }) =>
      [centerMm.x, centerMm.y].map(convertToInches),
    );
    expect(centersIn).toEqual([
      [12, 120],
      [96, 120],
      [180, 120],
    ]);
  });

  test('divides its 9,600 lb between the ledger and the footings by the lever rule', () => {
    const loadsLb = [frame.ledgerLoadLb, ...frame.footings.map(({ loadLb }) => loadLb)];
    expect(loadsLb.map(Math.round)).toEqual([3840, 1646, 2469, 1646]);
  });

  test('sizes every footing for the middle post', () => {
    expect(frame.footings.map(({ diameterMm }) => convertToInches(diameterMm))).toEqual([
      20, 20, 20,
    ]);
  });

  test.each([
    [{ kind: 'joist_hanger', style: 'face', count: 11 }],
    [{ kind: 'joist_hanger', style: 'concealed', count: 2 }],
    [{ kind: 'joist_tie', count: 13 }],
    [{ kind: 'ledger_fastener', count: 14 }],
    [{ kind: 'rim_corner', count: 2 }],
    [{ kind: 'post_cap', count: 3 }],
  ])('has the connection %j', (expectedConnection) => {
    expect(frame.connections).toContainEqual(expect.objectContaining(expectedConnection));
  });
});

describe('a frame without a ledger', () => {
  const makeFreestanding = ({ sections }) => (sections[0].structure.attachment = 'freestanding');

  test('stands on two beams and six posts', () => {
    const { layout } = buildTestFrame({}, makeFreestanding);
    expect(layout.beamLines.map(({ postCenters }) => postCenters.length)).toEqual([3, 3]);
  });

  test('braces each of its four end posts in both directions', () => {
    expect(listMembers(buildTestFrame({ heightIn: 60 }, makeFreestanding), 'brace')).toHaveLength(
      8,
    );
  });

  test('results from boards at 90°', () => {
    expect(buildTestFrame({ boardAngleDeg: 90 }).layout.ledger).toBeNull();
  });
});

test('boards at 90° turn the joists parallel to the house', () => {
  expect(countLengths(buildTestFrame({ boardAngleDeg: 90 }), 'joist')).toEqual({ 189: 10 });
});

describe('a low deck', () => {
  test('keeps its drop beam on raised piers when a post would be under 6 in', () => {
    const { footings } = buildTestFrame({ heightIn: 24 });
    expect(convertToInches(footings[0].pierTopMm)).toBe(5.5);
  });

  test('gets a flush beam when there is no room for a drop beam', () => {
    expect(buildTestFrame({ heightIn: 12 }).layout.beamStyle).toBe('flush');
  });

  test('centers its piers under a flush beam', () => {
    const { footings } = buildTestFrame({ heightIn: 14 });
    expect(footings.map(({ centerMm }) => convertToInches(centerMm.y))).toEqual([
      142.5, 142.5, 142.5,
    ]);
  });

  test.each([0, 12, 24])('has no posts at %i in', (heightIn) => {
    expect(listMembers(buildTestFrame({ heightIn }), 'post')).toEqual([]);
  });

  test('hangs its joists between the ledger and a flush beam that replaces the rim', () => {
    expect(countLengths(buildTestFrame({ heightIn: 12 }), 'joist')).toEqual({ 139.5: 13 });
  });
});

describe('members longer than the stock', () => {
  const limitStockTo16Ft = ({ priceList }) => (priceList.stockLengthsFt.wood = [8, 12, 16]);
  const wideOptions = { outlineFt: createRectangleFt(18, 14), houseEdgeIndexes: [] };

  test('are all jointed to fit it', () => {
    const { members } = buildTestFrame(wideOptions, limitStockTo16Ft);
    expect(members.filter(({ lengthMm }) => convertToInches(lengthMm) > 192)).toEqual([]);
  });

  test('splice the plies of a beam over different posts', () => {
    const frame = buildTestFrame({ outlineFt: createRectangleFt(24, 12) });
    const pieceEndsIn = listMembers(frame, 'beam').map(({ endMm }) => convertToInches(endMm.x));
    const postsIn = frame.footings.map(({ centerMm }) => convertToInches(centerMm.x));
    expect({ pieceEndsIn, postsIn }).toEqual({
      pieceEndsIn: [100, 288, 188, 288],
      postsIn: [12, 100, 188, 276],
    });
  });

  test('lap joists 6 in past an interior beam, and butt the two side joists over it', () => {
    const frame = buildTestFrame({ outlineFt: createRectangleFt(16, 22), cantileverIn: 22.5 });
    expect(countLengths(frame, 'joist')).toEqual({ 120: 2, 141: 2, 126: 11, 147: 11 });
  });
});

test('a joist that ends on a 45° rim is listed to its long point, with the angle', () => {
  const joist = listMembers(buildTestFrame({ shapeType: 'chamfer' }), 'joist')[1];
  // 112 in of outline at x = 16, less the ledger and 1.5 ÷ cos 45°, plus half the bevel.
  expect([convertToInches(joist.lengthMm), Math.round(joist.cutAnglesDeg[1])]).toEqual([
    109.129, 45,
  ]);
});

test('a deck around a house corner gets a ledger on each wall', () => {
  expect(countLengths(buildTestFrame({ shapeType: 'wrap_around' }), 'ledger')).toEqual({
    192: 1,
    144: 1,
  });
});

test('a symmetric flush frame needs as many left as right skewed hangers', () => {
  const { connections } = buildTestFrame({ shapeType: 'gazebo' });
  const counts = ['skewed_left', 'skewed_right'].map(
    (style) => connections.find((connection) => connection.style === style).count,
  );
  expect(counts).toEqual([6, 6]);
});

test('footings are numbered from the house outward, then left to right', () => {
  const { footings } = buildTestFrame({ presetId: 'dining_l' });
  expect(formatRingFt(footings.map(({ centerMm }) => centerMm))).toBe(
    '1,8.5 7,8.5 13,8.5 19,8.5 1.5,15 10.5,15',
  );
});

test('at a wrapped house corner, the joist at the end of the ledger hangs wholly on it', () => {
  const joists = listMembers(buildTestFrame({ shapeType: 'wrap_around' }), 'joist');
  const xsIn = joists
    .filter(({ startMm }) => startMm.y > 0)
    .map(({ startMm }) => convertToInches(startMm.x));
  expect(xsIn.filter((xIn) => Math.abs(xIn - 192) < 4)).toEqual([191.25]);
});

test('a knee brace starts at the face of an oblong post', () => {
  const frame = buildTestFrame({ heightIn: 60 }, updateStructure('section-1', { postSize: '4x6' }));
  expect(listMembers(frame, 'brace').map(({ startMm }) => convertToInches(startMm.x))).toEqual([
    13.75, 178.25,
  ]);
});

test('the outer ply of a steep beam is tapered to stay inside the outline', () => {
  const frame = buildTestFrame(
    { outlineFt: parsePoints('0,0 16,0 16,12 2,12 0,5') },
    updateStructure('section-1', { beamPlyCount: 3 }),
  );
  const corners = listMembers(frame, 'beam').flatMap(({ profile }) => profile.pointsMm);
  expect(convertToInches(getBounds(corners).minX)).toBe(0);
});

test('flush beams run to the tip of an acute corner', () => {
  const frame = buildTestFrame({ outlineFt: parsePoints('0,0 6,0 3,11'), heightIn: 16 });
  const corners = listMembers(frame, 'beam').flatMap(({ profile }) => profile.pointsMm);
  expect(convertToInches(getBounds(corners).maxY)).toBe(132);
});

test('a side joist reaches the end of a nearly parallel flush beam', () => {
  const outlineFt = parsePoints(
    '129,18 52,37 2,39 -60,50 -109,45 -82,-4 -50,-32 -29,-80 64,-53 121,-20',
  ).map(([xIn, yIn]) => [xIn / 12, yIn / 12]);
  expect(listUnsupportedJoists({ outlineFt, houseEdgeIndexes: [], heightIn: 16 })).toEqual([]);
});

test('a joist near a bend is cut to the flush beam that it reaches first', () => {
  const model = buildEditedModel(
    { presetId: 'gazebo_floor', boardAngleDeg: 90, joistSpacingIn: 12 },
    updateStructure('section-1', { beamPlyCount: 3 }),
  );
  expect(findCollisions(model.members, ({ type }) => type === 'joist')).toEqual([]);
});

test('a beam that ends just past an angled ledger still reaches its side joist', () => {
  const outlineFt = parsePoints(
    '0,4 4,0 13,0 15,-2 15,-12.667 18,-12.667 20,-10.667 20,16 15,16 15,11.167 11,7.167 2,7.167 0,5.167',
  );
  expect(listUnsupportedJoists({ outlineFt, houseEdgeIndexes: [0, 1, 2] })).toEqual([]);
});

test('a beam that crosses a joist’s line behind the ledger’s face is not one of its bearings', () => {
  const outlineFt = parsePoints(
    '0,2 2,0 9,0 9,-1.5 10,-2.5 19,-2.5 20,-1.5 20,0 21,0 22,-1 22,-10 23,-11 32.833,-11 ' +
      '32.833,5.75 22,5.75 22,8 24,8 20,12 20,14.75 16,18.75 9,18.75 9,16 5,12 0,12',
  );
  const houseEdgeIndexes = [2, 3, 4, 6, 7, 11, 12, 13, 14, 15, 16, 17, 18, 20];
  expect(listUnsupportedJoists({ outlineFt, houseEdgeIndexes })).toEqual([]);
});

test('a side joist runs past the rim of a 2 ft chamfer, to bear on the beam under it', () => {
  const [sideJoist] = listMembers(buildTestFrame({ presetId: 'clipped_corners' }), 'joist');
  // The beam is 3 in wide and centered at 120 in.
  expect(convertToInches(sideJoist.endMm.y)).toBe(120.75);
});
