import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, getStoredProjects } from '../../../test/support/createTestServices';
import { pressControl, renderApp, startApp, typeText } from '../../../test/support/renderApp';

const PROJECT = createTestProject();
const BACKUP_PROJECTS = ['First', 'Second'].map((name) => ({ ...PROJECT, id: name, name }));

async function openSettings(seed) {
  const services = await renderApp(seed);
  await pressControl('Settings');
  return services;
}

function getStoredSettings({ storage }) {
  return JSON.parse(storage.items.get('settings'));
}

/** Makes a backup through the screen, as on another phone. */
async function createBackupText() {
  const { share, files } = await openSettings({
    projects: BACKUP_PROJECTS,
    settings: { inkSaving: true },
  });
  await pressControl('Back up to a file');
  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  screen.unmount();
  return strFromU8(files.getFile(share.shareFile.mock.calls[0][0]).bytes);
}

async function pickFile(text, seed) {
  const services = await openSettings(seed);
  services.filePicker.pickFile.mockResolvedValue({
    sizeBytes: text.length,
    readText: async () => text,
  });
  await pressControl('Restore from a file');
  return services;
}

test('the language changes at once', async () => {
  await openSettings();
  await pressControl('Español', 'radio');
  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('business details are saved on going back', async () => {
  const services = await openSettings();
  await pressControl('Business details');
  await typeText('Company name', 'Smith & Sons');
  await pressControl('Back');
  expect(getStoredSettings(services).business.companyName).toBe('Smith & Sons');
});

test('restoring purchases says when there is none', async () => {
  await openSettings();
  await pressControl('Restore purchases');
  expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
});

test('unreadable settings are set aside, and the user is told', async () => {
  const services = createTestServices();
  services.storage.items.set('settings', '{"language');
  await startApp(services);
  expect(screen.getByText(/could not be read, so they were reset/)).toBeOnTheScreen();
  expect(services.storage.items.get('settings:unreadable')).toBe('{"language');
});

test.each([
  [
    'with Premium adds every project',
    { isPremium: true, projects: [PROJECT] },
    ['Restore all'],
    ['Test deck', 'First', 'Second'],
  ],
  ['without Premium adds one project to an empty list', {}, ['Restore this project'], ['First']],
  [
    'without Premium replaces the only project once confirmed',
    { projects: [PROJECT] },
    ['Restore this project', 'Replace'],
    ['First'],
  ],
])('a restore %s', async (_title, seed, buttonNames, expectedNames) => {
  const services = await pickFile(await createBackupText(), seed);
  for (const buttonName of buttonNames) await pressControl(buttonName);
  await screen.findByText(/^Restored/);
  expect(getStoredProjects(services).map(({ name }) => name)).toEqual(expectedNames);
  expect(getStoredSettings(services).inkSaving).toBe(true);
});

test('a truncated backup is refused with that cause', async () => {
  const services = await pickFile((await createBackupText()).slice(0, 500));
  expect(await screen.findByText(/^That backup is incomplete/)).toBeOnTheScreen();
  expect(getStoredProjects(services)).toEqual([]);
});
