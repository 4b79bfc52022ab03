import fc from 'fast-check';

import referenceOutlines from '../../../../test/fixtures/outlines.json';
import { createTestProject } from '../../../../test/support/createTestProject';
import { FRAME_INVARIANTS } from '../../../../test/support/frameInvariants';
import { outlineArbitrary } from '../../../../test/support/outlineArbitrary';
import { buildFrame } from './buildFrame';

const SEED = 507;
const OUTLINE_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);
const SIXTY_METERS_FT = 60_000 / 304.8;

function buildSample(options) {
  const project = createTestProject(options);
  const [section] = project.sections;
  return { options, section, frame: buildFrame(section, project) };
}

function listFailingCodes(options) {
  return buildSample(options)
    .frame.checks.filter(({ status }) => status === 'fail')
    .map(({ code }) => code);
}

function mirrorOutline({ outlineFt, ...options }) {
  return { ...options, outlineFt: outlineFt.map(([x, y]) => [-x, y]) };
}

function reverseOutline({ outlineFt, houseEdgeIndexes, ...options }) {
  const count = outlineFt.length;
  return {
    ...options,
    outlineFt: [...outlineFt].reverse(),
    houseEdgeIndexes: houseEdgeIndexes.map((index) => (2 * count - 2 - index) % count),
  };
}

function startAtNextVertex({ outlineFt, houseEdgeIndexes, ...options }) {
  const count = outlineFt.length;
  return {
    ...options,
    outlineFt: [...outlineFt.slice(1), outlineFt[0]],
    houseEdgeIndexes: houseEdgeIndexes.map((index) => (index + count - 1) % count),
  };
}

const randomOutlines = fc.sample(outlineArbitrary, { seed: SEED, numRuns: OUTLINE_COUNT });

describe.each([
  ['the reference outlines', referenceOutlines],
  [
    'the reference outlines on flush beams',
    referenceOutlines.map((options) => ({ ...options, heightIn: 16 })),
  ],
  ['random outlines', randomOutlines],
  [
    'absurd decks',
    [
      { heightIn: 0 },
      {
        outlineFt: [
          [0, 0],
          [1, 0],
          [0, 1],
        ],
      },
      {
        outlineFt: [
          [0, 0],
          [1, 0],
          [0.5, 0.87],
        ],
        houseEdgeIndexes: [],
      },
      {
        outlineFt: [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 1],
        ],
        cantileverIn: 60,
      },
      {
        outlineFt: [
          [0, 0],
          [SIXTY_METERS_FT, 0],
          [SIXTY_METERS_FT, SIXTY_METERS_FT],
          [0, SIXTY_METERS_FT],
        ],
        maxJoistBayIn: null,
      },
    ],
  ],
])('on %s', (_name, optionsList) => {
  const samples = optionsList.map(buildSample);

  test.each(Object.entries(FRAME_INVARIANTS))('%s', (_invariant, findViolations) => {
    const results = samples.map(({ options, frame, section }) => ({
      options,
      violations: findViolations(frame, section),
    }));
    expect(results.filter(({ violations }) => violations.length > 0)).toEqual([]);
  });
});

test.each([
  ['as drawn', (options) => options],
  ['mirrored', mirrorOutline],
  ['with its winding reversed', reverseOutline],
  ['started at another vertex', startAtNextVertex],
])('an automatic frame has no failing check with its outline %s', (_name, transformOutline) => {
  const outlines = [...referenceOutlines, ...randomOutlines].map(transformOutline);
  expect(outlines.filter((options) => listFailingCodes(options).length > 0)).toEqual([]);
});
