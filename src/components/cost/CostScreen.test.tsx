import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { getStoredProjects } from '../../../test/support/createTestServices';
import { enterText, pressControl, renderEditor } from '../../../test/support/renderApp';
import { DEFAULT_PRICE_LIST } from '../../api/pricing/priceList';

const MARGIN = 'Margin (added to cost)';
const BOARD_PRICE = 'Price of 5/4x6 treated pine decking, 16 ft';

/** Returns a reader of the stored project. */
async function openCost(project = createTestProject(), seed = {}) {
  const services = await renderEditor(project, seed);
  await pressControl('Cost', 'tab');
  return () => getStoredProjects(services)[0];
}

async function enterBoardPrice(text) {
  await pressControl(/^Decking/);
  await enterText(BOARD_PRICE, text);
}

async function addExtraLine(label, amount) {
  await pressControl('Add a cost');
  await enterText('Description', label);
  await enterText('Amount', amount);
  await pressControl('Save');
}

test('a typed unit price reprices its line and its category', async () => {
  await openCost();
  await enterBoardPrice('10,50');
  expect(screen.getAllByText('$294.00')).toHaveLength(2);
});

test.each([
  ['-5', 'This cannot be negative.'],
  ['ten', 'Not understood. Write it like 12.50.'],
  ['100000.01', 'Out of range.'],
])('a price of %j is refused at its field', async (text, expectedCause) => {
  const getProject = await openCost();
  await enterBoardPrice(text);
  expect(
    screen.getByText(`${expectedCause} Enter $0.00 to $100,000.00. Still using $20.00.`),
  ).toBeOnTheScreen();
  expect(getProject().priceList).toEqual(DEFAULT_PRICE_LIST);
});

test.each(['-1', '200.1', ''])('a margin of %j is refused at its field', async (text) => {
  const getProject = await openCost();
  await enterText(MARGIN, text);
  expect(screen.getByText(/Enter 0% to 200%\. Still using 0%\./)).toBeOnTheScreen();
  expect(getProject().priceList.marginPercent).toBe(0);
});

test('a price of zero is flagged', async () => {
  await openCost();
  await enterBoardPrice('0');
  expect(screen.getByText(/decking, 16 ft has no price/)).toBeOnTheScreen();
});

test('a labor rate shown per m² and left as it is stays stored per ft²', async () => {
  const getProject = await openCost({ ...createTestProject(), units: 'metric' });
  await enterText('Labor per m²', '$193.75');
  expect(getProject().priceList.laborRate).toEqual({ cents: 1800, unit: 'sq_ft' });
});

test('an extra cost is stored with the project', async () => {
  const getProject = await openCost();
  await addExtraLine(' Permit ', '$1,250');
  expect(getProject().extraLines).toMatchObject([{ label: 'Permit', amountCents: 125_000 }]);
});

test.each([
  ['', '50', /cannot be empty/],
  ['Permit', '-50', /cannot be negative/],
])('an extra cost %j of %j is refused', async (label, amount, expectedMessage) => {
  const getProject = await openCost();
  await addExtraLine(label, amount);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getProject().extraLines).toEqual([]);
});

test('editing an extra cost replaces it', async () => {
  const getProject = await openCost();
  await addExtraLine('Permit', '50');
  await pressControl(/^Permit/);
  await enterText('Amount', '75');
  await pressControl('Save');
  expect(getProject().extraLines).toMatchObject([{ label: 'Permit', amountCents: 7500 }]);
});

test('an extra cost can be removed', async () => {
  const getProject = await openCost();
  await addExtraLine('Permit', '50');
  await pressControl('Remove Permit');
  expect(getProject().extraLines).toEqual([]);
});

test('a length that is switched off leaves the order', async () => {
  await openCost();
  await pressControl('Wood lengths in stock: 16 ft', 'checkbox');
  await pressControl(/^Decking/);
  expect(screen.getByText(/^5\/4x6/)).toHaveTextContent('5/4x6 treated pine decking, 18 ft');
});

test('the last stock length cannot be switched off', async () => {
  const getProject = await openCost();
  for (const lengthFt of [12, 16, 20])
    await pressControl(`Composite lengths in stock: ${lengthFt} ft`, 'checkbox');
  expect(screen.getByText('Keep at least one length.')).toBeOnTheScreen();
  expect(getProject().priceList.stockLengthsFt.composite).toEqual([20]);
});

test('the default prices can be copied into the project', async () => {
  const defaultPriceList = { ...DEFAULT_PRICE_LIST, currency: 'CAD', marginPercent: 25 };
  const getProject = await openCost(createTestProject(), { settings: { defaultPriceList } });
  await pressControl('Use my default prices');
  await pressControl('Replace');
  expect(getProject().priceList).toEqual(defaultPriceList);
});

test("the project's prices can be saved as the defaults", async () => {
  await openCost();
  await enterText(MARGIN, '30');
  await pressControl('Save as my default prices');
  await pressControl('Replace');
  for (const name of ['Back', 'Settings', 'Default prices']) await pressControl(name);
  expect(screen.getByLabelText(MARGIN)).toHaveDisplayValue('30%');
});
