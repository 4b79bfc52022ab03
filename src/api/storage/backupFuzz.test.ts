import fc from 'fast-check';

import { createTestProject } from '../../../test/support/createTestProject';
import { buildDeckModel } from '../model/buildDeckModel';
import { createDefaultSettings } from '../settings/appSettings';
import { parseBackup, serializeBackup } from './backupFormat';

const RUN_OPTIONS = { seed: 64, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 200) };
const CAUSES = ['not_backup', 'truncated', 'corrupt', 'newer_version'];
const BACKUP_TEXT = serializeBackup({
  createdAt: '2027-01-08T12:00:00.000Z',
  settings: createDefaultSettings({ languageCodes: ['en'], isMetric: false }),
  projects: [createTestProject({ shapeType: 'multi_level' })],
});

function listPaths(value, path = []) {
  const childPaths =
    typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))
      : [];
  return path.length > 0 ? [path, ...childPaths] : childPaths;
}

function replaceValue([path, newValue]) {
  const backup = JSON.parse(BACKUP_TEXT);
  path.slice(0, -1).reduce((parent, key) => parent[key], backup)[path.at(-1)] = newValue;
  return JSON.stringify(backup);
}

const splicedTextArbitrary = fc
  .tuple(
    fc.noBias(fc.nat(BACKUP_TEXT.length)),
    fc.nat(40),
    fc.string({ unit: 'binary', maxLength: 3 }),
  )
  .map(
    ([index, removedCount, text]) =>
      BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + removedCount),
  );

const paths = listPaths(JSON.parse(BACKUP_TEXT)).filter((path) => !path.includes('hardwareCents'));
const replacedValueArbitrary = fc
  .tuple(
    fc.noBias(fc.constantFrom(...paths)),
    fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.integer({ min: -10, max: 9000 }),
      fc.constant(undefined),
    ),
  )
  .map(replaceValue);

/** The cause of the refusal, or `usable` when every member of every restored project has a length. */
function getOutcome(text) {
  const result = parseBackup(text);
  if (!result.ok) return result.error;
  const members = result.value.projects.flatMap((project) => buildDeckModel(project).members);
  return members.every(({ lengthMm }) => lengthMm > 0) ? 'usable' : 'unusable';
}

test.each([
  ['damaged text', splicedTextArbitrary],
  ['a replaced value', replacedValueArbitrary],
])(
  'a backup with %s is refused with a cause or restores usable projects',
  (_damage, textArbitrary) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect([...CAUSES, 'usable']).toContain(getOutcome(text));
      }),
      RUN_OPTIONS,
    );
  },
);
