import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { buildEstimate } from '../estimate/buildEstimate';
import { createTranslator } from '../i18n/translator';
import { buildDeckModel } from '../model/buildDeckModel';
import { describeSuggestion } from './describeSuggestion';
import { applySuggestion, findSuggestions } from './findSuggestions';
import { priceSuggestions } from './priceSuggestions';

const INCH = 25.4;
const OVERSPANNED_DECK = { joistSize: '2x6', shape: { depthMm: 240 * INCH } };
const t = createTranslator('en');

function createDeck({ shape, site, structure, decking, guard, stair, ...options }) {
  const project = editTestProject(createTestProject(options), (draft) => {
    Object.assign(draft.shape, shape);
    Object.assign(draft.site, site);
    Object.assign(draft.sections[0].structure, structure);
    Object.assign(draft.sections[0].decking, decking);
    Object.assign(draft.sections[0].guard, guard);
    if (stair) Object.assign(draft.stairs[0], stair);
  });
  return { project, model: buildDeckModel(project) };
}

function findDeckSuggestions(deck, code) {
  return findSuggestions(
    deck,
    deck.model.checks.find((check) => check.code === code && check.status !== 'pass'),
  );
}

function listFailingCodes({ model }) {
  return model.checks.filter(({ status }) => status === 'fail').map(({ code }) => code);
}

async function getTotalCents(project) {
  return (await buildEstimate(project, buildDeckModel(project))).cost.totalCents;
}

test.each([
  ['joist_span', ['Use 2x10 joists'], { shape: { depthMm: 168 * INCH } }],
  ['joist_span', ['Space joists 12" apart'], { cantileverIn: 0 }],
  ['joist_span', ['Use 2x8 joists', `Add beams, at most 11'-2 7/8" apart`], OVERSPANNED_DECK],
  ['joist_cantilever', ['Use the automatic cantilever'], { cantileverIn: 40 }],
  ['footing_size', ['Use the automatic footing size'], { footingDiameterIn: 12 }],
  ['post_height', ['Use 4x6 posts'], { heightIn: 156, structure: { postSize: '4x4' } }],
  [
    'flush_beam_depth',
    ['Use 2x12 beams'],
    { joistSize: '2x12', structure: { beamStyle: 'flush' } },
  ],
  ['ground_clearance', ['Use 2x8 beams'], { heightIn: 12 }],
  ['ledger_wall', ['Make the deck freestanding'], { site: { houseWallType: 'masonry_veneer' } }],
  ['decking_span', ['Space joists 12" apart'], { boardMaterial: 'composite', boardAngleDeg: 45 }],
  ['decking_last_row', ['Leave 3/16" between boards'], { decking: { gapMm: INCH / 4 } }],
  ['guard_required', ['Add the railing'], { guard: { modeByEdgeId: { front: 'off' } } }],
  ['guard_opening', ['Keep baluster gaps to 3 15/16"'], { guard: { maxBalusterGapMm: 5 * INCH } }],
  ['stair_tread', ['Use 10" treads'], { stairEdgeIndex: 2, stair: { treadMm: 9 * INCH } }],
  [
    'stair_width',
    ['Make the stair 36" wide'],
    { stairEdgeIndex: 2, stair: { widthMm: 30 * INCH } },
  ],
  [
    'stair_position',
    ['Move the stair to another edge'],
    { stairEdgeIndex: 2, stair: { edgeId: 'removed' } },
  ],
])('%s offers %j', async (code, expectedChanges, options) => {
  const deck = createDeck(options);
  const suggestions = await findDeckSuggestions(deck, code);
  expect(suggestions.map((suggestion) => describeSuggestion(deck, suggestion, t))).toContainEqual(
    expectedChanges,
  );
});

test('every suggestion for 2x6 joists over 20 ft leaves no failure', async () => {
  const suggestions = await findDeckSuggestions(createDeck(OVERSPANNED_DECK), 'joist_span');
  expect(suggestions.map(listFailingCodes)).toEqual([[], []]);
});

test('deeper joists on a flush beam come with the deeper beam that they need', async () => {
  const deck = createDeck({ shape: { depthMm: 180 * INCH }, structure: { beamStyle: 'flush' } });
  const [suggestion] = await findDeckSuggestions(deck, 'joist_span');
  expect(describeSuggestion(deck, suggestion, t)).toEqual(['Use 2x12 joists', 'Use 2x12 beams']);
});

test('a ledger is not offered on a wall that cannot carry one', async () => {
  const deck = createDeck({
    heightIn: 16,
    site: { houseWallType: 'masonry_veneer' },
    structure: { attachment: 'freestanding' },
  });
  expect(await findDeckSuggestions(deck, 'post_to_house')).toEqual([]);
});

describe('priced suggestions', () => {
  const deck = createDeck({ shape: { depthMm: 168 * INCH } });
  const getPricedSuggestions = async () =>
    priceSuggestions(deck, await findDeckSuggestions(deck, 'joist_span'));

  test('are listed cheapest first', async () => {
    const changesCents = (await getPricedSuggestions()).map(
      ({ priceChangeCents }) => priceChangeCents,
    );
    expect(changesCents.slice(1).map((cents, index) => cents > changesCents[index])).toEqual([
      true,
      true,
    ]);
  });

  test('state the amount by which applying them changes the total', async () => {
    const [suggestion] = await getPricedSuggestions();
    const appliedCents = await getTotalCents(
      editTestProject(deck.project, applySuggestion(suggestion)),
    );
    expect(suggestion.priceChangeCents).toBe(appliedCents - (await getTotalCents(deck.project)));
  });
});
