import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, getStoredProjects } from '../../../test/support/createTestServices';
import {
  pressControl,
  renderApp,
  SCHEDULER_FUNCTIONS,
  startApp,
} from '../../../test/support/renderApp';

const PROJECT = createTestProject();

async function buyPlan(storeMode) {
  const services = await renderApp({ projects: [PROJECT] });
  await pressControl('New project, needs Premium');
  services.subscription.setMode(storeMode);
  if (storeMode === 'slow') jest.useFakeTimers({ doNotFake: SCHEDULER_FUNCTIONS });
  await pressControl('Buy');
  return services;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['normal', 'Premium is active'],
  ['refused', 'The store declined the purchase.'],
  ['cancelled', 'Purchase canceled.'],
  ['pending', /^Your purchase is pending/],
  ['offline', 'Connect to the internet to subscribe.'],
  ['unavailable', /^The store is not available/],
])(
  'a purchase in store mode %s shows its outcome and changes no project',
  async (mode, message) => {
    const services = await buyPlan(mode);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(JSON.stringify(getStoredProjects(services))).toBe(JSON.stringify([PROJECT]));
  },
);

test('a pending purchase unlocks Premium when it completes', async () => {
  const services = await buyPlan('pending');
  await act(() => services.subscription.setPremium(true));
  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});

test('Buy is disabled until a slow store times out at 15 s', async () => {
  await buyPlan('slow');
  await act(() => jest.advanceTimersByTimeAsync(14_900));
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

test('a purchase that completes at 40 s still unlocks Premium', async () => {
  await buyPlan('slow');
  await act(() => jest.advanceTimersByTimeAsync(40_000));
  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});

describe('with only a privacy policy URL', () => {
  beforeEach(async () => {
    const legalUrls = { privacyPolicy: 'https://example.com/privacy' };
    await startApp({ ...createTestServices({ projects: [PROJECT] }), legalUrls });
    await pressControl('New project, needs Premium');
  });

  test('its link opens the URL', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await pressControl('Privacy policy');
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/privacy');
  });

  test('a link that cannot be opened shows its URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles the URL'));
    await pressControl('Privacy policy');
    expect(screen.getByText(/Visit https:\/\/example.com\/privacy/)).toBeOnTheScreen();
  });

  test('there is no link to the terms of use', () => {
    expect(screen.queryByText('Terms of use')).toBeNull();
  });
});
