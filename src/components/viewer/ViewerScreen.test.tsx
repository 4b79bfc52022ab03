import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Vector3, WebGLRenderer } from 'three';

import { createTestProject } from '../../../test/support/createTestProject';
import { enterText, pressControl, renderEditor } from '../../../test/support/renderApp';
import {
  createGlContext,
  getLastFrame,
  getRenderer,
  layOutViewer,
  openViewer,
  selectView,
  toggleLayer,
  VIEW_SIZE,
  waitForCamera,
} from '../../../test/support/viewerScene';

async function renderViewer(projectOptions = {}, seed = {}) {
  const services = await renderEditor(createTestProject(projectOptions), seed);
  await openViewer();
  return services;
}

/** Taps the outer face of the default deck's right-hand joist. */
async function tapSideJoist(numberOfTouches = 1) {
  const { camera } = getLastFrame();
  camera.updateMatrixWorld();
  const { x, y } = new Vector3(4876.8, 820, 1500).project(camera);
  const point = { x: ((1 + x) * VIEW_SIZE.width) / 2, y: ((1 - y) * VIEW_SIZE.height) / 2 };
  await act(async () => {
    getByGestureTestId('viewer-drag').handlers.onTouchesDown({ numberOfTouches });
    fireGestureHandler(getByGestureTestId('viewer-tap'), [point]);
  });
}

function countRedVertices() {
  const finish = getLastFrame().scene.getObjectByName('framing').geometry.getAttribute('finish');
  return Array.from({ length: finish.count }).filter(
    (_, index) => finish.getX(index) > 0.8 && finish.getY(index) < 0.2,
  ).length;
}

describe('layers', () => {
  test('the railings return after Understructure, and a layer that the user hid does not', async () => {
    await renderViewer();
    await toggleLayer('Posts');
    await selectView('Understructure');
    await selectView('Top plan');
    expect(getLastFrame().layers).toEqual([
      'framing',
      'boards',
      'guards',
      'footings',
      'ground',
      'house',
    ]);
  });

  test('the railings can be shown in Understructure', async () => {
    await renderViewer();
    await selectView('Understructure');
    await toggleLayer('Railings');
    expect(getLastFrame().layers).toContain('guards');
  });
});

describe('members', () => {
  test('a tap shows the part mark, cut length and size', async () => {
    await renderViewer();
    await tapSideJoist();
    expect(screen.getByText('J1')).toBeVisible();
    expect(screen.getByText(`Joist · 11'-9"`)).toBeVisible();
    expect(screen.getByText('2x8 treated southern pine')).toBeVisible();
  });

  test('a two-finger tap selects nothing', async () => {
    await renderViewer();
    await tapSideJoist(2);
    expect(screen.queryByText('J1')).toBeNull();
  });

  test('hiding the layer of the selected member hides its card', async () => {
    await renderViewer();
    await tapSideJoist();
    await toggleLayer('Framing');
    expect(screen.queryByText('J1')).toBeNull();
  });

  test('a failing member names the check', async () => {
    await renderViewer({ joistSize: '2x6' });
    await tapSideJoist();
    expect(screen.getByText('Fails: Joist span')).toBeVisible();
  });

  test.each([
    ['2x8', 0],
    ['2x6', 13],
  ])('with %s joists, %d members are red', async (joistSize, expectedCount) => {
    const verticesPerJoist = 24;
    await renderViewer({ joistSize });
    expect(countRedVertices() / verticesPerJoist).toBe(expectedCount);
  });
});

describe('camera toolbar', () => {
  test.each(['Zoom to fit', 'Lock axis: Off', 'Share a screenshot'])(
    '"%s" opens the paywall for a free user',
    async (label) => {
      await renderViewer();
      await pressControl(`${label}, needs Premium`);
      expect(await screen.findByRole('button', { name: /Restore/ })).toBeVisible();
    },
  );

  test('zoom to fit moves closer when fewer layers are shown', async () => {
    await renderViewer({}, { isPremium: true });
    await selectView('Side');
    const initialDistanceMm = getLastFrame().camera.position.x;
    for (const name of ['Framing', 'Deck boards', 'Railings']) await toggleLayer(name);
    await pressControl('Zoom to fit');
    await waitForCamera();
    expect(getLastFrame().camera.position.x).toBeLessThan(initialDistanceMm / 2);
  });

  test('a screenshot goes to the share sheet as a PNG file', async () => {
    const { share } = await renderViewer({}, { isPremium: true });
    await pressControl('Share a screenshot');
    expect(share.shareFile).toHaveBeenCalledWith('memory://Joistwright-3D.png', {
      mimeType: 'image/png',
      dialogTitle: 'Share a screenshot',
    });
  });

  test('a screenshot on a full disk shows the cause', async () => {
    const { files } = await renderViewer({}, { isPremium: true });
    files.setFreeBytes(0);
    await pressControl('Share a screenshot');
    expect(screen.getByText('Not enough space to save the file.')).toBeVisible();
  });
});

describe('GL context', () => {
  test('leaving the tab disposes of the renderer and the geometry', async () => {
    await renderViewer();
    const onDispose = jest.fn();
    getLastFrame().scene.getObjectByName('boards').geometry.addEventListener('dispose', onDispose);
    await pressControl('Plan', 'tab');
    expect(getRenderer().dispose).toHaveBeenCalledTimes(1);
    expect(onDispose).toHaveBeenCalledTimes(1);
  });

  test('an edit on another tab shows on return', async () => {
    await renderViewer({ joistSize: '2x6' });
    await pressControl('Plan', 'tab');
    await enterText('Width', '8');
    await pressControl('3D', 'tab');
    await createGlContext();
    const { geometry } = getLastFrame().scene.getObjectByName('boards');
    geometry.computeBoundingBox();
    expect(geometry.boundingBox.max.x).toBeCloseTo(2438, -2);
  });

  test('a context that three refuses shows a message and leaves the other tabs working', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(WebGLRenderer).mockImplementationOnce(() => {
      throw new Error('WebGL 1 is not supported');
    });
    await renderViewer();
    expect(screen.getByText('3D is not available')).toBeVisible();
    await pressControl('Plan', 'tab');
    expect(screen.getByLabelText('Width')).toBeVisible();
    consoleError.mockRestore();
  });

  test('a context that never arrives shows the message after 10 s', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await renderEditor();
    await pressControl('3D', 'tab');
    jest.useFakeTimers();
    layOutViewer();
    act(() => jest.advanceTimersByTime(10_000));
    jest.useRealTimers();
    expect(screen.getByText('3D is not available')).toBeVisible();
    consoleError.mockRestore();
  });
});
