import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestProject } from '../../../test/support/createTestProject';
import { getStoredProjects } from '../../../test/support/createTestServices';
import {
  enterText,
  pressControl,
  renderEditor,
  setAppState,
  typeText,
} from '../../../test/support/renderApp';
import { buildEstimate } from '../../api/estimate/buildEstimate';

jest.mock('../../api/estimate/buildEstimate', () => ({
  buildEstimate: jest.fn(jest.requireActual('../../api/estimate/buildEstimate').buildEstimate),
}));

function getStoredShape(services) {
  return getStoredProjects(services)[0].shape;
}

describe('a length field', () => {
  test('shows the parsed value while the user types', async () => {
    await renderEditor();
    await typeText('Width', '12.5');
    expect(screen.getByText(`= 12'-6"`)).toBeOnTheScreen();
  });

  test('inserts a symbol key at the cursor', async () => {
    await renderEditor();
    await typeText('Width', '126');
    const nativeEvent = { selection: { start: 2, end: 2 } };
    fireEvent(screen.getByLabelText('Width'), 'selectionChange', { nativeEvent });
    await pressControl('feet');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue("12'6");
  });

  test.each([
    ['12-6', `Not understood. Write it like 12' 6 1/2".`],
    ['300', 'Out of range.'],
    ['', 'This needs a value.'],
  ])('refuses %p with its cause and the range, and keeps the value', async (text, cause) => {
    const services = await renderEditor();
    await enterText('Width', text);
    expect(screen.getByRole('alert')).toHaveTextContent(
      `${cause} Enter 0'-11 13/16" to 196'-10 3/16". Still using 16'-0".`,
    );
    expect(getStoredShape(services).widthMm).toBe(4876.8);
  });

  test('shows a refusal before the user can leave the tab', async () => {
    await renderEditor();
    await typeText('Width', '300');
    await pressControl('Cost', 'tab');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Out of range/);
    await pressControl('Cost', 'tab');
    expect(screen.getByRole('tab', { name: 'Cost' })).toBeSelected();
  });

  test('shows why the project refused an edit', async () => {
    await renderEditor(createTestProject({ presetId: 'terraced' }));
    const [firstWidthInput] = screen.getAllByLabelText('Width');
    await act(async () => fireEvent.changeText(firstWidthInput, '3'));
    await act(async () => fireEvent(firstWidthInput, 'blur'));
    expect(screen.getByText(/^Each level must touch the level before it/)).toBeOnTheScreen();
  });

  test.each([
    ['switching tab', () => pressControl('Cost', 'tab')],
    ['switching units', () => pressControl('Metric', 'radio')],
    ['going back', () => pressControl('Back')],
    ['backgrounding the app', () => setAppState('background')],
    ['unmounting', () => screen.unmountAsync()],
  ])('saves typed text on %s', async (_title, leaveField) => {
    const services = await renderEditor();
    await typeText('Width', '20');
    await leaveField();
    expect(getStoredShape(services).widthMm).toBe(6096);
  });
});

test('undo and redo step through the edits', async () => {
  await renderEditor();
  await enterText('Width', '18');
  await enterText('Width', '20');
  await pressControl('Undo');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue(`18'-0"`);
  await pressControl('Redo');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue(`20'-0"`);
});

test('a hidden tab receives an edit only when it is shown again', async () => {
  await renderEditor();
  await enterText('Width', '20');
  await pressControl('Cost', 'tab');
  await pressControl('Undo');
  expect(screen.getByLabelText('Width', { hidden: true })).toHaveDisplayValue(`20'-0"`);
  await pressControl('Plan', 'tab');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue(`16'-0"`);
});

test('the red banner names the first failing check', async () => {
  await renderEditor();
  await enterText('Depth', '20');
  expect(screen.getByRole('button', { name: /fail.*Joist span/ })).toBeOnTheScreen();
});

test('a failed save shows a banner until a retry stores the edit', async () => {
  const services = await renderEditor();
  services.storage.setRemainingWriteCount(0);
  await enterText('Width', '20');
  services.storage.setRemainingWriteCount(Infinity);
  await pressControl(/^Not saved/);
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  expect(getStoredShape(services).widthMm).toBe(6096);
});

test('an edit whose estimate fails shows no outdated total and leaves the plan editable', async () => {
  await renderEditor();
  jest.mocked(buildEstimate).mockRejectedValueOnce(new Error('Estimate failed'));
  await enterText('Width', '20');
  expect(screen.getByText('No total')).toBeOnTheScreen();
  expect(screen.getByLabelText('Width')).toBeOnTheScreen();
});

test('a free user can change the shape, after confirming', async () => {
  const services = await renderEditor();
  await pressControl('Change shape');
  await pressControl('Octagon', 'radio');
  expect(getStoredShape(services).type).toBe('rectangle');
  await pressControl('Replace');
  expect(getStoredShape(services).type).toBe('octagon');
});

test('a level can be added and removed', async () => {
  const services = await renderEditor(createTestProject({ shapeType: 'multi_level' }));
  await pressControl('Add level');
  expect(getStoredShape(services).attachedSections).toHaveLength(2);
  await pressControl('Remove level 3');
  await pressControl('Remove');
  expect(getStoredShape(services).attachedSections).toHaveLength(1);
});
