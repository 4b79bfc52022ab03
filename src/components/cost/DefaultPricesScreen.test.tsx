import { screen } from '@testing-library/react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { enterText, pressControl, renderApp, startApp } from '../../../test/support/renderApp';

async function openJoistPrices() {
  for (const name of [
    'Settings',
    'Default prices',
    'Treated lumber and decking',
    '2x8 treated pine',
  ])
    await pressControl(name);
}

test('a rate per foot sets the price of each length', async () => {
  await renderApp();
  await openJoistPrices();
  await enterText('Price per foot', '2');
  expect(screen.getByLabelText('12 ft')).toHaveDisplayValue('$24.00');
  expect(screen.getByLabelText('20 ft')).toHaveDisplayValue('$46.00');
});

test('a default price survives a restart', async () => {
  const services = await renderApp();
  await openJoistPrices();
  await enterText('12 ft', '18.99');
  screen.unmount();
  await startApp(services);
  await openJoistPrices();
  expect(screen.getByLabelText('12 ft')).toHaveDisplayValue('$18.99');
});

test('a new default price leaves an existing quote as it is', async () => {
  await renderApp({ projects: [createTestProject()] });
  await openJoistPrices();
  await enterText('12 ft', '18.99');
  for (const name of ['Back', 'Back', /^Test deck/]) await pressControl(name);
  await pressControl('Cost', 'tab');
  await pressControl(/^Lumber/);
  expect(screen.getByLabelText('Price of 2x8 treated southern pine, 12 ft')).toHaveDisplayValue(
    '$20.40',
  );
});
