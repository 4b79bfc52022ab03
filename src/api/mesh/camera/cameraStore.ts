import { createStore, type StoreApi } from 'zustand/vanilla';

import { interpolatePoses } from './cameraMoves';
import type { CameraPose } from './cameraPose';

interface CameraState {
  pose: CameraPose;
  /** Ends any animation. */
  moveCamera: (getPose: (pose: CameraPose) => CameraPose) => void;
  animateCamera: (endPose: CameraPose) => void;
  stopAnimation: () => void;
}

/** The renderer subscribes to it directly, so that moving the camera causes no React render. */
export type CameraStore = StoreApi<CameraState>;

const ANIMATION_DURATION_MS = 450;

function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

export function createCameraStore(initialPose: CameraPose): CameraStore {
  let frameId: number | null = null;

  function stopAnimation(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
  }

  return createStore((setState, getState) => ({
    pose: initialPose,
    stopAnimation,
    moveCamera: (getPose) => {
      stopAnimation();
      setState({ pose: getPose(getState().pose) });
    },
    animateCamera: (endPose) => {
      stopAnimation();
      const startPose = getState().pose;
      const startMs = performance.now();
      function advanceAnimation(): void {
        const fraction = Math.min((performance.now() - startMs) / ANIMATION_DURATION_MS, 1);
        setState({ pose: interpolatePoses(startPose, endPose, easeInOut(fraction)) });
        frameId = fraction < 1 ? requestAnimationFrame(advanceAnimation) : null;
      }
      frameId = requestAnimationFrame(advanceAnimation);
    },
  }));
}
