import { screen } from '@testing-library/react-native';

import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { pressControl, renderEditor } from '../../../test/support/renderApp';

async function openMaterials(project = createTestProject()) {
  await renderEditor(project);
  await pressControl('Materials', 'tab');
}

test('the cut list shows the mark, the length and the count of the joists', async () => {
  await openMaterials();
  for (const text of ['Joists', 'J1', `11'-9"`, '× 13'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a cutting diagram has a text summary', async () => {
  await openMaterials();
  await pressControl('Diagrams', 'radio');
  expect(screen.getByLabelText('A board of 16 ft cut into 1 × L1. No offcut.')).toBeOnTheScreen();
});

test('a special order is announced above the lists', async () => {
  const tallDeck = createTestProject({ heightIn: 120, stairEdgeIndex: 2 });
  await openMaterials(
    editTestProject(tallDeck, ({ priceList }) => {
      priceList.stockLengthsFt.wood = [12];
    }),
  );
  expect(screen.getByText(/longer than your yard’s longest stock/)).toBeOnTheScreen();
});
