import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, getStoredProjects } from '../../../test/support/createTestServices';
import {
  pressControl,
  renderApp,
  SCHEDULER_FUNCTIONS,
  setAppState,
  startApp,
  typeText,
  waitForEstimate,
} from '../../../test/support/renderApp';
import { App } from '../../App';

const PROJECT = createTestProject();

function getStoredNames(services) {
  return getStoredProjects(services).map(({ name }) => name);
}

async function chooseProjectAction(actionName) {
  const services = await renderApp({ projects: [PROJECT], isPremium: true });
  await pressControl('Options for Test deck');
  await pressControl(actionName);
  return services;
}

test('four taps lead from the first launch to a priced deck of the chosen shape', async () => {
  const services = await renderApp({ isFirstLaunch: true });
  await pressControl('I understand');
  await pressControl('New project');
  await pressControl('L shape', 'radio');
  await pressControl('Create project');
  await waitForEstimate();
  expect(getStoredProjects(services)).toMatchObject([
    { name: 'My deck', shape: { type: 'l_shape' } },
  ]);
});

test('a project is not created without a name', async () => {
  const services = await renderApp();
  await pressControl('Presets');
  await typeText('Project name', '  ');
  await pressControl('Create project');
  expect(screen.getByRole('alert')).toHaveTextContent('This cannot be empty.');
  expect(getStoredProjects(services)).toEqual([]);
});

test('a card shows the shape, area, cached total and date', async () => {
  const services = createTestServices({ projects: [PROJECT] });
  const cachedTotal = { updatedAt: PROJECT.updatedAt, totalCents: 123_400 };
  services.storage.items.set('total:test-project', JSON.stringify(cachedTotal));
  await startApp(services);
  expect(screen.getByRole('button', { name: 'Test deck' })).toHaveTextContent(
    /Rectangle · 192 ft²\$1,234\.00Edited Jan [12], 2027/,
  );
});

test('search hides the projects that do not match', async () => {
  await renderApp({ projects: [PROJECT, { ...PROJECT, id: 'other', name: 'Peña' }] });
  await typeText('Search projects', 'pena');
  expect(screen.getByText('Peña')).toBeOnTheScreen();
  expect(screen.queryByText('Test deck')).toBeNull();
});

test('Duplicate stores a copy', async () => {
  expect(getStoredNames(await chooseProjectAction('Duplicate'))).toEqual([
    'Test deck',
    'Test deck (copy)',
  ]);
});

test('Rename stores the trimmed name', async () => {
  const services = await chooseProjectAction('Rename');
  await typeText('Project name', ' Smith & Sons ');
  await pressControl('Save');
  expect(getStoredNames(services)).toEqual(['Smith & Sons']);
});

test.each([
  ['Delete', []],
  ['Cancel', ['Test deck']],
])('answering %s to the delete question leaves %j', async (answer, expectedNames) => {
  const services = await chooseProjectAction('Delete');
  await pressControl(answer);
  expect(getStoredNames(services)).toEqual(expectedNames);
});

test('an unreadable record is listed and does not use up the free project', async () => {
  await renderApp({ projects: [{ id: 'damaged' }] });
  expect(screen.getByText('Unreadable project')).toBeOnTheScreen();
  expect(screen.getByLabelText('New project')).toBeOnTheScreen();
});

test('returning to the foreground refreshes the entitlement', async () => {
  const services = await renderApp({ projects: [PROJECT] });
  await services.subscription.purchase('joistwright.premium.annual');
  await setAppState('active');
  expect(screen.getByLabelText('New project')).toBeOnTheScreen();
});

test('a failed read at start-up offers a retry, and never an empty list', async () => {
  const services = createTestServices({ projects: [PROJECT] });
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await startApp(services);
  await pressControl('Try again');
  expect(await screen.findByText('Test deck')).toBeOnTheScreen();
});

test('a card behind another screen does not recompute its total', async () => {
  const services = createTestServices({ projects: [PROJECT] });
  const setItem = jest.spyOn(services.storage, 'setItem');
  jest.useFakeTimers({ doNotFake: SCHEDULER_FUNCTIONS });
  render(<App services={services} />);
  await act(async () => undefined);
  fireEvent.press(screen.getByLabelText('Settings'));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  jest.useRealTimers();
  expect(setItem).not.toHaveBeenCalled();
});
