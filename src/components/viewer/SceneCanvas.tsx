import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useState, type ReactElement, type RefObject } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import type { SceneContent } from '../../api/mesh/buildSceneContent';
import type { CameraStore } from '../../api/mesh/camera/cameraStore';
import { LoadingState } from '../common/LoadingState';
import type { SceneAppearance } from './scene/deckScene';
import { createSceneRenderer, type SceneRenderer } from './scene/sceneRenderer';

interface SceneCanvasProps {
  content: SceneContent;
  cameraStore: CameraStore;
  appearance: SceneAppearance;
  /** Holds the renderer while there is one. */
  rendererRef: RefObject<SceneRenderer | null>;
}

/** expo-gl reports no error when it cannot create a context; it only never calls back. */
const CONTEXT_TIMEOUT_MS = 10_000;

/** Throws to the nearest error boundary when there is no usable GL context. */
export function SceneCanvas({
  content,
  cameraStore,
  appearance,
  rendererRef,
}: SceneCanvasProps): ReactElement {
  // Android replaces the context when it recreates the view's surface.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const getAppearance = useEffectEvent(() => appearance);

  useEffect(() => {
    if (!gl) {
      const timeoutId = setTimeout(() => setHasTimedOut(true), CONTEXT_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
    const renderer = createSceneRenderer(gl, content, cameraStore, getAppearance());
    rendererRef.current = renderer;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') renderer.requestFrame();
    });
    return () => {
      subscription.remove();
      rendererRef.current = null;
      renderer.dispose();
    };
  }, [gl, content, cameraStore, rendererRef]);

  useEffect(() => rendererRef.current?.setAppearance(appearance), [appearance, rendererRef]);

  if (hasTimedOut && !gl) throw new Error(`GLView created no context in ${CONTEXT_TIMEOUT_MS} ms`);
  return (
    <View style={StyleSheet.absoluteFill}>
      <GLView style={StyleSheet.absoluteFill} onContextCreate={setGl} />
      {!gl && <LoadingState />}
    </View>
  );
}
