// Drives the 3D tab in screen tests, where setUpScreenTests.ts replaces GLView and WebGLRenderer.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { WebGLRenderer, type PerspectiveCamera, type Scene } from 'three';

import { pressControl } from './renderApp';

export const VIEW_SIZE = { width: 400, height: 500 };
/** Longer than the camera's animation. */
const SETTLE_DURATION_MS = 600;

export function waitForFrame(): Promise<void> {
  return act(() => new Promise<void>((resolve) => requestAnimationFrame(() => resolve())));
}

export async function waitForCamera(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, SETTLE_DURATION_MS)));
  await waitForFrame();
  await waitForFrame();
}

export function layOutViewer(): void {
  fireEvent(screen.getByRole('img', { name: /3D/ }), 'layout', {
    nativeEvent: { layout: VIEW_SIZE },
  });
}

export async function createGlContext(): Promise<void> {
  const gl = { drawingBufferWidth: 800, drawingBufferHeight: 1000, endFrameEXP: jest.fn() };
  fireEvent(screen.UNSAFE_getByType('GLView'), 'contextCreate', gl);
  await waitForFrame();
}

export async function openViewer(): Promise<void> {
  await pressControl('3D', 'tab');
  layOutViewer();
  await createGlContext();
}

export function getRenderer(): { render: jest.Mock; dispose: jest.Mock } {
  return jest.mocked(WebGLRenderer).mock.results.at(-1).value;
}

export function getLastFrame(): { scene: Scene; camera: PerspectiveCamera; layers: string[] } {
  const [scene, camera] = getRenderer().render.mock.lastCall;
  const layers = scene.children
    .filter(({ isMesh, visible }) => isMesh && visible)
    .map(({ name }) => name);
  return { scene, camera, layers };
}

export async function toggleLayer(name: string): Promise<void> {
  await pressControl(name, 'switch');
  await waitForFrame();
}

export async function selectView(name: string): Promise<void> {
  await pressControl(name, 'radio');
  await waitForCamera();
}
