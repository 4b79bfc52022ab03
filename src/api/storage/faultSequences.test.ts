import fc from 'fast-check';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createTestProject } from '../../../test/support/createTestProject';
import { editArbitrary } from '../../../test/support/editArbitrary';
import { DRAWING_VIEWS, drawView } from '../drawing/views';
import { createEditorStore } from '../editor/editorStore';
import { buildEstimate } from '../estimate/buildEstimate';
import { createTranslator } from '../i18n/translator';
import { buildDeckMesh } from '../mesh/buildDeckMesh';
import { PRESET_IDS } from '../project/presets';
import { readProjectList } from './projectList';
import { createProjectStore } from './projectStore';
import { serializeProject } from './records';
import { getProjectKey } from './storageKeys';
import { createWriteQueue } from './writeQueue';

const RUN_OPTIONS = {
  seed: 1000,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 8),
  endOnFailure: true,
};
const CLOCK = { getDate: () => new Date('2027-01-02T00:00:00.000Z') };

/** Starts the app on a copy of `items`, so that a stopped app's unfinished writes never land. */
async function startApp(items) {
  const storage = createFakeStorage(Object.fromEntries(items));
  const writeQueue = createWriteQueue(storage);
  const { readProject, saveProject } = createProjectStore(
    await readProjectList(storage),
    writeQueue,
  ).getState();
  const project = readProject('test-project');
  // The last version known to be saved, then each later one. A restart must find one of them.
  const unconfirmedVersions = [project];
  const editor = createEditorStore(project, CLOCK, (version) => {
    unconfirmedVersions.push(version);
    saveProject(version);
  });
  return { storage, writeQueue, editor, unconfirmedVersions };
}

async function waitForWrites({ writeQueue, unconfirmedVersions }) {
  await writeQueue.getState().flushWrites();
  if (!writeQueue.getState().hasFailed)
    unconfirmedVersions.splice(0, unconfirmedVersions.length - 1);
}

const stepArbitrary = fc.oneof(
  {
    weight: 10,
    arbitrary: editArbitrary.map((chooseEdit) => ({ editor }) => {
      const edit = chooseEdit(editor.getState().history.present);
      if (edit) editor.getState().editProject(edit);
    }),
  },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ({ editor }) => editor.getState().undo(),
      ({ editor }) => editor.getState().redo(),
      waitForWrites,
    ),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom(0, 1, 2, Infinity).map(
      (writeCount) =>
        ({ storage }) =>
          storage.setRemainingWriteCount(writeCount),
    ),
  },
);

/** Each launch is a list of steps, after which the app stops without warning. */
const sequenceArbitrary = fc.noBias(
  fc.record({
    presetId: fc.constantFrom(...PRESET_IDS),
    launches: fc.array(fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }), {
      minLength: 2,
      maxLength: 3,
    }),
  }),
);

/** Returns the editor's state at each stop, with the project that the next launch opened. */
async function runSequence({ presetId, launches }) {
  let app = await startApp([
    [getProjectKey('test-project'), serializeProject(createTestProject({ presetId }))],
  ]);
  const stops = [];
  for (const steps of launches) {
    for (const runStep of steps) await runStep(app);
    const { history, model } = app.editor.getState();
    const { unconfirmedVersions } = app;
    app = await startApp(app.storage.items);
    stops.push({
      project: history.present,
      model,
      unconfirmedVersions,
      reopenedProject: app.editor.getState().history.present,
    });
  }
  return stops;
}

function listNonFinitePaths(value, path = '') {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [path];
  if (typeof value !== 'object' || value === null) return [];
  if (ArrayBuffer.isView(value)) return value.every(Number.isFinite) ? [] : [path];
  return Object.entries(value).flatMap(([key, child]) =>
    listNonFinitePaths(child, `${path}.${key}`),
  );
}

test('a restart after failed or interrupted writes opens the last saved version, or a later one', () =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      for (const { unconfirmedVersions, reopenedProject } of await runSequence(sequence)) {
        expect(unconfirmedVersions.map(serializeProject)).toContain(
          serializeProject(reopenedProject),
        );
      }
    }),
    RUN_OPTIONS,
  ));

test('no sequence of edits gives a non-finite number in the model, estimate, mesh or drawings', () =>
  fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const { project, model } = (await runSequence(sequence)).at(-1);
      const estimate = await buildEstimate(project, model);
      const drawings = DRAWING_VIEWS.map((view) =>
        drawView(view, { project, model, t: createTranslator('en') }),
      );
      expect(listNonFinitePaths({ model, estimate, mesh: buildDeckMesh(model), drawings })).toEqual(
        [],
      );
    }),
    RUN_OPTIONS,
  ));
