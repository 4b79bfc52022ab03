import { screen } from '@testing-library/react-native';

import { getStoredProjects } from '../support/createTestServices';
import { getCheckRow } from '../support/formQueries';
import { pressControl, renderApp } from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await renderApp();
  await pressControl('New project');
  await pressControl('Rectangle', 'radio');
  await pressControl(/^Create/);
});

test('a new rectangle is 12 by 16 ft, with 2x8 southern pine joists at 16 in', () => {
  expect(getStoredProjects(services)[0]).toMatchObject({
    shape: { depthMm: expect.closeTo(3657.6), widthMm: expect.closeTo(4876.8) },
    sections: [{ structure: { species: 'southern_pine', joistSize: '2x8', joistSpacingIn: 16 } }],
  });
});

test('its joist span passes', async () => {
  await pressControl('Structure', 'tab');
  expect(getCheckRow('Joist span')).toHaveTextContent(/Pass9'-10 1\/2"Max\. 11'-10"/);
});

test('a free user sees its cut list', async () => {
  await pressControl('Materials', 'tab');
  expect(screen.getByRole('heading', { name: 'Joists' })).toBeOnTheScreen();
});

test('a free user sees its cost', async () => {
  await pressControl('Cost', 'tab');
  expect(screen.getByRole('summary')).toHaveTextContent(/^Total\$\d,\d{3}\.\d\d/);
});
