import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, startApp } from '../support/renderApp';

test('a fresh install, offline, shows the disclaimer and then an empty list with no error', async () => {
  await renderApp({ isFirstLaunch: true, storeMode: 'offline' });
  expect(screen.getByText(/^Results are estimates, not certified/)).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();

  await pressControl('I understand');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the disclaimer is shown only once', async () => {
  const services = await renderApp({ isFirstLaunch: true });
  await pressControl('I understand');
  screen.unmount();

  await startApp(services);

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});
