import { screen } from '@testing-library/react-native';

import { createTestProject } from '../support/createTestProject';
import { tapPlan } from '../support/planTouches';
import { pressControl, renderEditor } from '../support/renderApp';

beforeEach(async () => {
  await renderEditor(createTestProject({ shapeType: 'freehand' }), { isPremium: true });
  await pressControl('Draw outline');
});

test('a bow-tie disables Confirm and says that the outline crosses itself', async () => {
  await tapPlan([0, 0], [12, 12], [12, 0], [0, 12], [0, 0]);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText('Outline crosses itself.')).toBeOnTheScreen();
});

test('the same corners in order enable Confirm', async () => {
  await tapPlan([0, 0], [12, 0], [12, 12], [0, 12], [0, 0]);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});
