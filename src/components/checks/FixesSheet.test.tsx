import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { getStoredProjects } from '../../../test/support/createTestServices';
import { applyFix, findPricedFixes } from '../../../test/support/formQueries';
import { pressControl, renderEditor } from '../../../test/support/renderApp';
import { priceSuggestions } from '../../api/suggestions/priceSuggestions';

jest.mock('../../api/suggestions/priceSuggestions', () => ({
  priceSuggestions: jest.fn(
    jest.requireActual('../../api/suggestions/priceSuggestions').priceSuggestions,
  ),
}));

const OVERSPANNED_PROJECT = editTestProject(
  createTestProject({ joistSize: '2x6' }),
  ({ shape }) => {
    shape.depthMm = 6096;
  },
);
const BEAMS_FIX = `Apply: Add beams, at most 8'-6 5/8" apart.`;
const JOISTS_FIX = `Apply: Use 2x8 joists. Add beams, at most 11'-2 7/8" apart.`;

async function openFixes(project = OVERSPANNED_PROJECT, title = 'Joist span') {
  const services = await renderEditor(project);
  await pressControl('Structure', 'tab');
  await pressControl(`Show fixes for ${title}`);
  return () => getStoredProjects(services)[0];
}

function listFixLabels() {
  return screen
    .getAllByRole('button', { name: /^Apply: / })
    .map(({ props }) => props.accessibilityLabel);
}

/** Makes the last suggestion the cheapest. */
function priceInReverse(suggestions) {
  return [...suggestions]
    .reverse()
    .map((suggestion, index) => ({ ...suggestion, priceChangeCents: 200 * index - 100 }));
}

async function openFixesWithLatePrices() {
  let resolvePrices;
  jest.mocked(priceSuggestions).mockImplementationOnce(
    (_original, suggestions) =>
      new Promise((resolve) => {
        resolvePrices = () => resolve(priceInReverse(suggestions));
      }),
  );
  await openFixes();
  await screen.findAllByText('Pricing…', {}, { timeout: 30_000 });
  await act(async () => resolvePrices());
}

function readCents(text) {
  return Number(/\$([\d,.]+)$/.exec(text)[1].replace(/\D/g, ''));
}

test('fixes are listed cheapest first', async () => {
  jest
    .mocked(priceSuggestions)
    .mockImplementationOnce(async (_original, suggestions) => priceInReverse(suggestions));
  await openFixes();
  await findPricedFixes();
  expect(listFixLabels()).toEqual([`${JOISTS_FIX} −$1.00`, `${BEAMS_FIX} +$1.00`]);
});

test('prices that arrive late move no row', async () => {
  await openFixesWithLatePrices();
  expect(listFixLabels()).toEqual([`${BEAMS_FIX} +$1.00`, `${JOISTS_FIX} −$1.00`]);
});

test('a button sorts the rows by prices that arrived late', async () => {
  await openFixesWithLatePrices();
  await pressControl('Show cheapest first');
  expect(listFixLabels()).toEqual([`${JOISTS_FIX} −$1.00`, `${BEAMS_FIX} +$1.00`]);
});

test('a fix changes the total by its price', async () => {
  const getTotalCents = () =>
    readCents(screen.getByLabelText(/^Running total/, { hidden: true }).props['aria-label']);
  await openFixes();
  await findPricedFixes();
  const priceCents = readCents(listFixLabels().find((label) => label.startsWith(JOISTS_FIX)));
  const originalCents = getTotalCents();
  await applyFix(/^Apply: Use 2x8/);
  expect(getTotalCents() - originalCents).toBe(priceCents);
});

test('one undo reverts a fix that changed two fields', async () => {
  const getProject = await openFixes();
  await applyFix(/^Apply: Use 2x8/);
  await pressControl('Undo');
  expect(getProject().sections).toEqual(OVERSPANNED_PROJECT.sections);
});

test('undoing a fix does not reopen the sheet', async () => {
  await openFixes();
  await applyFix(/^Apply: Use 2x8/);
  await pressControl('Undo');
  expect(screen.queryByText('Ways to fix it')).toBeNull();
});

test('a fix is not applied when its press first commits another edit', async () => {
  const getProject = await openFixes();
  await findPricedFixes();
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Footing diameter', { hidden: true }), '40'),
  );
  await pressControl(/^Apply: Use 2x8/);
  await findPricedFixes();
  expect(getProject().sections[0].structure).toMatchObject({
    joistSize: '2x6',
    footingDiameterMm: 1016,
  });
});

test.each([
  [
    'House wall',
    {
      ...createTestProject(),
      site: { ...createTestProject().site, houseWallType: 'masonry_veneer' },
    },
    'Make the deck freestanding',
  ],
  [
    'Decking span',
    createTestProject({ boardMaterial: 'composite', boardAngleDeg: 45 }),
    'Space joists 12" apart',
  ],
  ['Joist span', createTestProject({ cantileverIn: 0 }), 'Use the automatic cantilever'],
])('a problem with %s offers its fix', async (title, project, fix) => {
  await openFixes(project, title);
  await findPricedFixes();
  expect(screen.getByText(fix)).toBeOnTheScreen();
});

test('a search that throws shows a message', async () => {
  jest.mocked(priceSuggestions).mockRejectedValueOnce(new Error('Pricing failed'));
  await openFixes();
  expect(
    await screen.findByText(/^The fixes could not be worked out/, {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

test('a warning that no input can clear has no fixes button', async () => {
  await renderEditor(createTestProject({ shapeType: 'gazebo' }));
  await pressControl('Structure', 'tab');
  expect(screen.getByRole('listitem', { name: 'Roof load' })).toBeOnTheScreen();
  expect(screen.queryByText('Show fixes')).toBeNull();
});
