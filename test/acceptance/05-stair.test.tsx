import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderEditor } from '../support/renderApp';

beforeEach(async () => {
  await renderEditor();
  await pressControl('Structure', 'tab');
  await enterText('Height', '60 in');
  await pressControl('Stairs & Rails', 'tab');
  await pressControl('Add stair');
});

test('a stair from a 60 in deck has 8 risers of 7 1/2 in', () => {
  expect(screen.getByLabelText('Risers: 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Riser height: 7 1/2"')).toBeOnTheScreen();
});

test('its stringer length is the diagonal of a 60 in rise and a 70 in run', () => {
  expect(screen.getByLabelText(`Stringer length: 7'-8 3/16"`)).toBeOnTheScreen();
});

test('railings are flagged as required', () => {
  expect(screen.getByText(/^Railings required\. The drop is 5'-0"/)).toBeOnTheScreen();
});
