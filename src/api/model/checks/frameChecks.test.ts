import { createTestProject, editTestProject } from '../../../../test/support/createTestProject';
import { buildEditedModel } from '../../../../test/support/surfaceQueries';
import { createTranslator } from '../../i18n/translator';
import { parseLength } from '../../units/parseLength';
import { buildDeckModel } from '../buildDeckModel';
import { describeCheck } from './describeCheck';

const INCH = 25.4;
const CUSTOM_LOAD = { kind: 'custom', liveLoadPsf: 60, deadLoadPsf: 10 };

function buildModel({ depth, structure, site, ...options }) {
  return buildDeckModel(
    editTestProject(createTestProject(options), (draft) => {
      if (depth) draft.shape.depthMm = parseLength(depth, 'ft').value;
      Object.assign(draft.sections[0].structure, structure);
      Object.assign(draft.site, site);
    }),
  );
}

function findCheck(code, options) {
  return buildModel(options).checks.find((check) => check.code === code);
}

test('a joist span runs from the ledger face to the beam center', () => {
  expect(findCheck('joist_span', {}).comparison).toMatchObject({
    actualMm: expect.closeTo(118.5 * INCH),
    allowableMm: expect.closeTo(142 * INCH),
  });
});

test.each([
  ['joist_span', 'pass', 'at exactly 95% of the table', { depth: '148.4 in', cantileverIn: 12 }],
  ['joist_span', 'warn', 'at exactly the table value', { depth: `12' 11 1/2"`, cantileverIn: 12 }],
  [
    'joist_span',
    'fail',
    '1/16 in over the table value',
    { depth: `12' 11 9/16"`, cantileverIn: 12 },
  ],
  [
    'joist_span',
    'warn',
    'on the default rectangle with a typed cantilever of 0',
    { cantileverIn: 0 },
  ],
  [
    'joist_cantilever',
    'fail',
    'within a quarter of the back span but over the table',
    { depth: `15' 1 1/2"`, cantileverIn: 36 },
  ],
  [
    'joist_cantilever',
    'fail',
    'within the table but over a quarter of the back span',
    { depth: `4'`, cantileverIn: 11 },
  ],
  [
    'joist_cantilever',
    'fail',
    'when the typed cantilever is longer than the deck',
    { depth: `4'`, cantileverIn: 60 },
  ],
  ['beam_span', 'fail', 'when the joist span is outside its table', { depth: `30'` }],
  [
    'flush_beam_depth',
    'fail',
    'when the joists are deeper than the beam',
    { joistSize: '2x12', structure: { beamStyle: 'flush' } },
  ],
  [
    'post_height',
    'fail',
    'for 4x4 posts under a 13 ft deck',
    { heightIn: 156, structure: { postSize: '4x4' } },
  ],
  ['post_height', 'pass', 'for 6x6 posts under a 13 ft deck', { heightIn: 156 }],
  [
    'footing_size',
    'fail',
    'for 12 in footings under the default rectangle',
    { footingDiameterIn: 12 },
  ],
  ['ledger_size', 'pass', 'with 2x6 joists, whose ledger is still a 2x8', { joistSize: '2x6' }],
  ['ledger_wall', 'fail', 'on brick veneer', { site: { houseWallType: 'masonry_veneer' } }],
  ['ledger_fasteners', 'warn', 'in concrete', { site: { houseWallType: 'concrete' } }],
  ['ledger_fasteners', 'fail', 'when the joist span is outside its table', { depth: `20'` }],
  ['ground_clearance', 'warn', 'at a height of 0', { heightIn: 0 }],
  ['ground_clearance', 'warn', 'at 12 in with a 2x10 beam', { heightIn: 12 }],
  [
    'ground_clearance',
    'pass',
    'at 12 in with a 2x8 beam',
    { heightIn: 12, structure: { beamSize: '2x8' } },
  ],
  [
    'post_spacing',
    'warn',
    'on a 2 ft square',
    {
      outlineFt: [
        [0, 0],
        [2, 0],
        [2, 2],
        [0, 2],
      ],
    },
  ],
  [
    'post_to_house',
    'warn',
    'under a beam that runs along the wall',
    { cantileverIn: 0, structure: { attachment: 'freestanding' } },
  ],
  ['roof_load', 'warn', 'on a gazebo', { shapeType: 'gazebo' }],
  ['special_order', 'warn', 'for a 22 ft joist with no beam to joint it over', { depth: `22'` }],
])('%s is %s %s', (code, expectedStatus, _condition, options) => {
  expect(findCheck(code, options).status).toBe(expectedStatus);
});

test('a failing span names its members', () => {
  expect(findCheck('joist_span', { depth: `16'` }).memberIds).toHaveLength(13);
});

test.each([
  ['joist_span', false, 'under the standard load', {}],
  ['joist_span', true, 'under a custom load', { structure: { designLoad: CUSTOM_LOAD } }],
  ['beam_span', false, 'for a square edge beam', {}],
  ['beam_span', true, 'for an interior beam', { shapeType: 'l_shape' }],
  ['beam_span', true, 'for an angled beam', { shapeType: 'chamfer' }],
])('%s has isEstimate %s %s', (code, expectedIsEstimate, _condition, options) => {
  expect(findCheck(code, options).isEstimate).toBe(expectedIsEstimate);
});

test('a message formats lengths and loads in the given units', () => {
  const check = findCheck('footing_size', { footingDiameterIn: 12 });
  expect(describeCheck(check, createTranslator('en'), 'imperial').message).toBe(
    'A footing carries 2,469 lb and must be 19 1/4" across. At 12" the soil bears 1,178 lb.',
  );
});

test.each([
  ['4x4', 'fail'],
  ['4x6', undefined],
])('for a three-ply beam on %s posts, beam_bearing is %s', (postSize, expectedStatus) => {
  expect(findCheck('beam_bearing', { structure: { beamPlyCount: 3, postSize } })?.status).toBe(
    expectedStatus,
  );
});

test('posts of two levels that crowd their shared edge warn on both levels', () => {
  const { checks } = buildEditedModel({ presetId: 'terraced' }, ({ shape, sections }) => {
    shape.attachedSections[0].offsetMm = 0;
    for (const { structure } of sections) structure.beamStyle = 'flush';
  });
  expect(
    checks.filter(({ code }) => code === 'post_spacing').map(({ sectionId }) => sectionId),
  ).toEqual(['section-1', 'section-2']);
});
