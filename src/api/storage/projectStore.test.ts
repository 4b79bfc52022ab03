import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, getStoredProjects } from '../../../test/support/createTestServices';
import { duplicateProject } from './duplicateProject';
import { readProjectList } from './projectList';
import { createProjectStore } from './projectStore';
import { searchProjects } from './searchProjects';
import { createWriteQueue } from './writeQueue';

const PROJECT = createTestProject();

async function openStore(storage) {
  const writeQueue = createWriteQueue(storage);
  const store = createProjectStore(await readProjectList(storage), writeQueue);
  return { ...store.getState(), store, flushWrites: writeQueue.getState().flushWrites };
}

test('a truncated record is listed as unreadable, stays unchanged and hides no other', async () => {
  const projects = Array.from({ length: 30 }, (_, index) => ({ ...PROJECT, id: `p${index}` }));
  const { storage } = createTestServices({ projects });
  const truncatedText = storage.items.get('project:p7').slice(0, -1);
  storage.items.set('project:p7', truncatedText);

  const { saveProject, flushWrites } = await openStore(storage);
  saveProject(PROJECT);
  await flushWrites();

  const { entries, unreadableEntries } = await readProjectList(storage);
  expect(entries).toHaveLength(30);
  expect(unreadableEntries).toEqual([{ id: 'p7', error: 'corrupt' }]);
  expect(storage.items.get('project:p7')).toBe(truncatedText);
});

test('a record from a newer version is listed as such', async () => {
  const { storage } = createTestServices({ projects: [{ ...PROJECT, schemaVersion: 2 }] });
  expect((await readProjectList(storage)).unreadableEntries[0].error).toBe('newer_version');
});

test('a record that is invalid outside its card becomes unreadable when it is read', async () => {
  const { storage } = createTestServices({ projects: [{ ...PROJECT, site: null }] });
  const { store, readProject } = await openStore(storage);
  expect(readProject(PROJECT.id)).toBeNull();
  expect(store.getState().unreadableEntries).toEqual([{ id: 'test-project', error: 'corrupt' }]);
});

test('two concurrent saves are both stored', async () => {
  const { storage } = createTestServices();
  const { saveProject, flushWrites } = await openStore(storage);
  saveProject({ ...PROJECT, id: 'first' });
  saveProject({ ...PROJECT, id: 'second' });
  await flushWrites();
  expect(getStoredProjects({ storage }).map(({ id }) => id)).toEqual(['first', 'second']);
});

test('a save made during a slow write is the one that remains', async () => {
  const { storage } = createTestServices();
  const { saveProject, flushWrites } = await openStore(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    saveProject({ ...PROJECT, name: 'Newer' });
    await new Promise((resolve) => setTimeout(resolve));
    storage.items.set(key, value);
  });
  saveProject({ ...PROJECT, name: 'Older' });
  await flushWrites();
  expect(getStoredProjects({ storage })[0].name).toBe('Newer');
});

test('a project with a NaN load is rejected', async () => {
  const { saveProject } = await openStore(createTestServices().storage);
  const project = JSON.parse(JSON.stringify(PROJECT));
  project.sections[0].structure.designLoad = { kind: 'custom', liveLoadPsf: NaN, deadLoadPsf: 10 };
  expect(() => saveProject(project)).toThrow('project test-project is invalid');
});

test.each([
  ['is kept for its version of the project', PROJECT.updatedAt, 123_400],
  ['is discarded when the project is newer', '2027-02-01T00:00:00.000Z', null],
])('a cached total %s', async (_title, updatedAt, expectedCents) => {
  const { storage } = createTestServices({ projects: [PROJECT] });
  const { saveTotal, saveProject, flushWrites } = await openStore(storage);
  saveTotal(PROJECT, 123_400);
  saveProject({ ...PROJECT, updatedAt });
  await flushWrites();
  expect((await readProjectList(storage)).entries[0].totalCents).toBe(expectedCents);
});

test('an import that runs out of space changes nothing', async () => {
  const { storage } = createTestServices({ projects: [PROJECT] });
  const { importProjects } = await openStore(storage);
  storage.setRemainingWriteCount(1);
  const projects = ['first', 'second'].map((id) => ({ ...PROJECT, id }));
  expect(await importProjects(projects, PROJECT.id)).toBe(false);
  expect([...storage.items.keys()]).toEqual(['settings', 'project:test-project']);
});

test('a duplicate of a 60-emoji name is shortened between emoji', () => {
  const project = { ...PROJECT, name: '🔨'.repeat(60) };
  const { name } = duplicateProject(project, ' (copy)', createTestServices());
  expect(name).toBe(`${'🔨'.repeat(53)} (copy)`);
});

test.each([
  ['ignores accents', 'NUNEZ', 'Terraza Núñez'],
  ['allows a typing error', 'jonson', 'Johnson back yard'],
  ['takes words in any order', 'yard johnson', 'Johnson back yard'],
  ['matches the client', 'smith', 'Pool'],
])('search %s', (_title, query, expectedName) => {
  const projects = [
    { name: 'Terraza Núñez', clientName: '' },
    { name: 'Johnson back yard', clientName: '' },
    { name: 'Pool', clientName: 'Smith & Sons' },
  ];
  expect(searchProjects(projects, query).map(({ name }) => name)).toEqual([expectedName]);
});
