import { createTestProject } from '../support/createTestProject';
import { renderEditor } from '../support/renderApp';
import { getLastFrame, openViewer, selectView, toggleLayer } from '../support/viewerScene';

test('with the deck boards off, Understructure shows only framing, posts and footings, from below', async () => {
  await renderEditor(createTestProject({ presetId: 'backyard' }));
  await openViewer();
  expect(getLastFrame().layers).toEqual([
    'framing',
    'boards',
    'guards',
    'posts',
    'footings',
    'ground',
    'house',
    'roof',
  ]);

  await toggleLayer('Deck boards');
  await selectView('Understructure');

  const { layers, camera } = getLastFrame();
  expect(layers).toEqual(['framing', 'posts', 'footings']);
  expect(camera.position.y).toBeLessThan(-1000);
});
