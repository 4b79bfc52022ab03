import { screen } from '@testing-library/react-native';

import { pressControl, renderEditor } from '../../../test/support/renderApp';

test('the tour is that of the current tab, in numbered steps', async () => {
  await renderEditor();
  await pressControl('Cost', 'tab');
  await pressControl('Help');
  await pressControl('Next');
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Set labor and margin')).toBeOnTheScreen();
});

test('Done on the last step closes the tour', async () => {
  await renderEditor();
  await pressControl('Materials', 'tab');
  for (const name of ['Help', 'Next', 'Next', 'Done']) await pressControl(name);
  expect(screen.queryByText('Tour: Materials')).toBeNull();
});

test('the tour follows the language', async () => {
  await renderEditor(undefined, { language: 'es' });
  await pressControl('Ayuda');
  expect(screen.getByText('Arrastre un lado')).toBeOnTheScreen();
});
