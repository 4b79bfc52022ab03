import { screen } from '@testing-library/react-native';

import { createTestProject } from '../support/createTestProject';
import { pressControl, renderApp } from '../support/renderApp';

async function pressPremiumControl(storeMode) {
  await renderApp({ projects: [createTestProject()], storeMode });
  await pressControl('Options for Test deck');
  await pressControl('Duplicate, needs Premium');
}

test('a Premium control opens the paywall for a free user', async () => {
  await pressPremiumControl('normal');
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$9\.99 \/ month/);
  expect(screen.getByRole('radio', { name: /Annual/ })).toHaveTextContent(
    /7 days free.*\$59\.99 \/ year/,
  );
});

test('offline, the paywall shows the connect message', async () => {
  await pressPremiumControl('offline');
  expect(screen.getByText('Connect to the internet to subscribe.')).toBeOnTheScreen();
});
