import { screen } from '@testing-library/react-native';

import { applyFix, getCheckRow, pressOption } from '../support/formQueries';
import { enterText, pressControl, renderEditor } from '../support/renderApp';

const BANNER_NAME = /^\d+ checks? fails?[.:]/;

beforeEach(async () => {
  await renderEditor();
  await enterText('Depth', '20');
  await pressControl('Structure', 'tab');
  await pressOption('Joist size', '2x6');
});

test('2x6 joists over 20 ft fail the joist check', () => {
  expect(getCheckRow('Joist span')).toHaveTextContent(/Fail19'-7 3\/4"Max\. 9'-0"/);
});

test('the red banner names the joist check', () => {
  expect(screen.getByRole('button', { name: BANNER_NAME })).toHaveTextContent(/Joist span/);
});

test('the banner and then one fix leave no failure', async () => {
  await pressControl(BANNER_NAME);
  await applyFix(/^Apply: Use 2x8 joists\. Add beams/);
  expect(screen.queryByRole('button', { name: BANNER_NAME, hidden: true })).toBeNull();
});
