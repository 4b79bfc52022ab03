// The fixtures are what version 1 wrote. Never regenerate them: every later version must open them.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { SHAPE_TYPES } from '../project/shapeSchema';
import { parseBackup } from './backupFormat';
import { readProjectList } from './projectList';
import { createProjectStore } from './projectStore';
import { createWriteQueue } from './writeQueue';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/version-1');
const PROJECT_FILE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
  name.startsWith('project-'),
);

function readFixture(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

test('the stored projects cover every shape', () => {
  const shapeTypes = PROJECT_FILE_NAMES.map(
    (fileName) => JSON.parse(readFixture(fileName)).shape.type,
  );
  expect(new Set(shapeTypes)).toEqual(new Set(SHAPE_TYPES));
});

test.each(PROJECT_FILE_NAMES)('%s opens with every stored field', async (fileName) => {
  const recordText = readFixture(fileName);
  const record = JSON.parse(recordText);
  const storage = createFakeStorage({ [`project:${record.id}`]: recordText });
  const store = createProjectStore(await readProjectList(storage), createWriteQueue(storage));

  expect(store.getState().readProject(record.id)).toMatchObject(record);
});

test('the backup restores with every stored field', () => {
  const backupText = readFixture('backup.json');
  const { settings, projects } = JSON.parse(backupText);

  expect(parseBackup(backupText).value).toMatchObject({ settings, projects });
});
