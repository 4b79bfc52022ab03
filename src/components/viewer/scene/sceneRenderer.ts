import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

import type { SceneContent } from '../../../api/mesh/buildSceneContent';
import type { CameraStore } from '../../../api/mesh/camera/cameraStore';
import { createDeckScene, type SceneAppearance } from './deckScene';
import { installFinalizationRegistry } from './finalizationRegistry';

export interface SceneRenderer {
  setAppearance: (appearance: SceneAppearance) => void;
  requestFrame: () => void;
  /** Draws a frame now without presenting it, for a snapshot of the context that it returns. */
  drawFrame: () => ExpoWebGLRenderingContext;
  dispose: () => void;
}

/** What three reads of a canvas. Given none, it would ask the DOM for one. */
function createCanvasStub(): HTMLCanvasElement {
  const ignoreListener = (): void => undefined;
  const stub: Partial<HTMLCanvasElement> = {
    width: 0,
    height: 0,
    addEventListener: ignoreListener,
    removeEventListener: ignoreListener,
  };
  return stub as HTMLCanvasElement;
}

/** Draws one frame after each change and none otherwise. Throws if `gl` is not a WebGL 2 context. */
export function createSceneRenderer(
  gl: ExpoWebGLRenderingContext,
  content: SceneContent,
  cameraStore: CameraStore,
  initialAppearance: SceneAppearance,
): SceneRenderer {
  installFinalizationRegistry();
  const renderer = new WebGLRenderer({ canvas: createCanvasStub(), context: gl });
  renderer.setSize(gl.drawingBufferWidth, gl.drawingBufferHeight, false);
  renderer.shadowMap.enabled = true;
  const deckScene = createDeckScene(content);
  let appearance = initialAppearance;
  let frameId: number | null = null;

  function drawFrame(): ExpoWebGLRenderingContext {
    const aspectRatio = gl.drawingBufferWidth / gl.drawingBufferHeight;
    deckScene.prepareFrame(appearance, cameraStore.getState().pose, aspectRatio);
    renderer.render(deckScene.scene, deckScene.camera);
    return gl;
  }

  function requestFrame(): void {
    frameId ??= requestAnimationFrame(() => {
      frameId = null;
      drawFrame();
      gl.endFrameEXP();
    });
  }

  // Compiles the shaders now, so that a failure reaches the caller and not an animation frame.
  drawFrame();
  const unsubscribe = cameraStore.subscribe(requestFrame);
  requestFrame();
  return {
    requestFrame,
    drawFrame,
    setAppearance: (newAppearance) => {
      appearance = newAppearance;
      requestFrame();
    },
    dispose: () => {
      unsubscribe();
      if (frameId !== null) cancelAnimationFrame(frameId);
      deckScene.dispose();
      renderer.dispose();
    },
  };
}
