import { screen } from '@testing-library/react-native';

import { createTestProject, editTestProject } from '../support/createTestProject';
import { enterText, pressControl, renderEditor } from '../support/renderApp';

const PROJECT_COSTING_1000 = editTestProject(createTestProject(), ({ priceList, extraLines }) => {
  for (const prices of [priceList.hardwareCents, priceList.centsPerFoot])
    for (const key of Object.keys(prices)) prices[key] = 0;
  priceList.laborRate.cents = 500;
  extraLines.push({ id: 'extra-1', label: 'Permit', amountCents: 4000 });
});

beforeEach(async () => {
  await renderEditor(PROJECT_COSTING_1000);
  await pressControl('Cost', 'tab');
  await enterText('Margin (added to cost)', '20');
});

test('a 20% margin on a subtotal of 1,000 gives a total of 1,200', () => {
  expect(screen.getByText('$1,000.00')).toBeOnTheScreen();
  expect(screen.getByRole('summary')).toHaveTextContent(/^Total\$1,200\.00/);
});

test('the header shows the same total', () => {
  expect(screen.getByLabelText('Running total: $1,200.00')).toBeOnTheScreen();
});

test('the project card shows the same total', async () => {
  await pressControl('Back');
  expect(screen.getByRole('button', { name: /\$1,200\.00/ })).toBeOnTheScreen();
});
