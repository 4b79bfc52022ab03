import { createTestProject } from '../../../test/support/createTestProject';
import { createTestServices } from '../../../test/support/createTestServices';
import { buildDeckModel } from '../model/buildDeckModel';
import { createEditorStore } from './editorStore';

function openEditor() {
  const saveProject = jest.fn();
  const store = createEditorStore(createTestProject(), createTestServices().clock, saveProject);
  const { editProject } = store.getState();
  return {
    ...store.getState(),
    store,
    saveProject,
    setName: (name) => editProject((draft) => (draft.name = name)),
    getName: () => store.getState().history.present.name,
  };
}

test('an edit is saved with the time of the edit', () => {
  const { setName, saveProject } = openEditor();
  setName('Renamed');
  expect(saveProject.mock.calls).toMatchObject([
    [{ name: 'Renamed', updatedAt: '2027-01-08T12:00:00.000Z' }],
  ]);
});

test.each([
  ['refused', ''],
  ['without effect', 'Test deck'],
])('an edit that is %s is neither saved nor undoable', (_title, name) => {
  const { setName, saveProject, store } = openEditor();
  setName(name);
  expect(saveProject).not.toHaveBeenCalled();
  expect(store.getState().history.past).toEqual([]);
});

test('an edit after undo discards the redo steps', () => {
  const { setName, getName, undo, redo } = openEditor();
  setName('First');
  undo();
  setName('Second');
  redo();
  expect(getName()).toBe('Second');
});

test('undo goes back at most 100 edits', () => {
  const { setName, getName, undo } = openEditor();
  for (let editNumber = 1; editNumber <= 105; editNumber++) setName(`Edit ${editNumber}`);
  for (let undoCount = 0; undoCount < 105; undoCount++) undo();
  expect(getName()).toBe('Edit 5');
});

test.each([
  ['name', false, (draft) => (draft.name = 'Renamed')],
  ['margin', false, (draft) => (draft.priceList.marginPercent = 20)],
  ['width', true, (draft) => (draft.shape.widthMm = 6000)],
  ['stock length', true, (draft) => (draft.priceList.stockLengthsFt.wood = [16])],
])('a %s edit rebuilds the model: %p', (_title, expected, edit) => {
  const { editProject, model, store } = openEditor();
  expect(editProject(edit).ok).toBe(true);
  expect(store.getState().model !== model).toBe(expected);
});

test('buildDeckModel reads only the fields whose change rebuilds the model', () => {
  const project = createTestProject({ presetId: 'backyard' });
  const { shape, sections, stairs, site, priceList } = project;
  const inputs = {
    shape,
    sections,
    stairs,
    site,
    priceList: { stockLengthsFt: priceList.stockLengthsFt },
  };
  const unlistedKeys = [];
  const get = (target, key) => (key in target ? target[key] : unlistedKeys.push(key));
  buildDeckModel(new Proxy(inputs, { get }));
  expect(unlistedKeys).toEqual([]);
});
