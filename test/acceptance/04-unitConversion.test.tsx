import { screen } from '@testing-library/react-native';

import { getStoredProjects } from '../support/createTestServices';
import { enterText, pressControl, renderEditor } from '../support/renderApp';

async function enterMetricDepth() {
  const services = await renderEditor();
  await pressControl('Metric', 'radio');
  await enterText('Depth', '3.74 m');
  await pressControl('Imperial', 'radio');
  return services;
}

test(`3.74 m reads 12'-3 1/4" in imperial units`, async () => {
  await enterMetricDepth();
  expect(screen.getByLabelText('Depth')).toHaveDisplayValue(`12'-3 1/4"`);
});

test('leaving the rounded text as it is keeps the stored 3740 mm', async () => {
  const services = await enterMetricDepth();
  await enterText('Depth', `12'-3 1/4"`);
  expect(getStoredProjects(services)[0].shape.depthMm).toBe(3740);
});
