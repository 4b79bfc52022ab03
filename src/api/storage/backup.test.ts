import { TEST_LOCALE } from '../../../test/support/appSeed';
import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices, TEST_TIME } from '../../../test/support/createTestServices';
import { createDefaultSettings } from '../settings/appSettings';
import { pickBackup } from './backupFiles';
import { parseBackup, serializeBackup } from './backupFormat';
import { selectProjectsToMerge } from './mergeProjects';
import { writeOutputFile } from './outputFiles';
import { readProjectList } from './projectList';

const PROJECT = { ...createTestProject(), name: 'Peña 45° <!-- & 🔨' };
const BACKUP = {
  createdAt: TEST_TIME,
  settings: createDefaultSettings(TEST_LOCALE),
  projects: [PROJECT],
};
const BACKUP_TEXT = serializeBackup(BACKUP);

describe('parseBackup', () => {
  test.each([
    ['as written', BACKUP_TEXT],
    ['with a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
    [
      'with tabs and CRLF',
      JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n'),
    ],
  ])('reads a backup %s', (_title, text) => {
    expect(parseBackup(text)).toEqual({ ok: true, value: BACKUP });
  });

  test.each([
    ['a file cut short', 'truncated', BACKUP_TEXT.slice(0, -1)],
    ['an empty file', 'not_backup', ''],
    ['other JSON', 'not_backup', '{"projects":[]}'],
    ['a newer backup', 'newer_version', serializeBackup({ ...BACKUP, schemaVersion: 2 })],
    [
      'a newer project',
      'newer_version',
      serializeBackup({ ...BACKUP, projects: [{ schemaVersion: 2 }] }),
    ],
    [
      'an invalid project',
      'corrupt',
      serializeBackup({ ...BACKUP, projects: [{ ...PROJECT, sections: [] }] }),
    ],
  ])('refuses %s as %s', (_title, expectedError, text) => {
    expect(parseBackup(text)).toEqual({ ok: false, error: expectedError });
  });
});

test.each([
  ['too_large', 65 * 1024 * 1024],
  ['no_space_to_restore', 2000],
])('pickBackup gives %s without reading a file of %p bytes', async (expectedError, sizeBytes) => {
  const services = createTestServices();
  const readText = jest.fn();
  services.files.setFreeBytes(1000);
  services.filePicker.pickFile.mockResolvedValue({ sizeBytes, readText });
  expect((await pickBackup(services)).error).toBe(expectedError);
  expect(readText).not.toHaveBeenCalled();
});

test('a write that fills the disk reports no space and leaves no partial file', async () => {
  const { files } = createTestServices();
  const { writeFile } = files;
  files.writeFile = async (fileName) => {
    await writeFile(fileName, 'part');
    files.setFreeBytes(0);
    throw new Error('Localized message');
  };
  expect((await writeOutputFile(files, 'deck.dxf', 'content')).error).toBe('no_space');
  expect(await files.listFileNames()).toEqual([]);
});

test.each([
  ['adds a project that is not stored', [], ['test-project']],
  ['skips an identical project', [PROJECT], []],
  [
    'skips a project that an earlier restore stored under a new id',
    [{ ...PROJECT, id: 'copy' }],
    [],
  ],
  ['keeps both versions of a changed project', [{ ...PROJECT, name: 'Changed' }], ['id-1']],
  ['never takes the id of an unreadable record', [{ id: PROJECT.id }], ['id-1']],
])('merging %s', async (_title, projects, expectedIds) => {
  const { storage, ids } = createTestServices({ projects });
  const backupProjects = parseBackup(BACKUP_TEXT).value.projects;
  const merged = selectProjectsToMerge(backupProjects, await readProjectList(storage), ids);
  expect(merged.map(({ id }) => id)).toEqual(expectedIds);
});
