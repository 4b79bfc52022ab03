import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Size } from '../api/drawing/viewport';
import type { SceneContent } from '../api/mesh/buildSceneContent';
import type { CameraPose } from '../api/mesh/camera/cameraPose';
import { createCameraStore, type CameraStore } from '../api/mesh/camera/cameraStore';
import { fitCamera } from '../api/mesh/camera/fitCamera';
import { fitPreset } from '../api/mesh/camera/fitPreset';
import { getPresetDirection, type ViewPresetId } from '../api/mesh/camera/viewPresets';
import type { MeshSolid } from '../api/mesh/mesh';
import { useLayoutSize, type LayoutSize } from './useLayoutSize';

interface ViewerCamera extends LayoutSize {
  cameraStore: CameraStore;
  /** False until the first layout gives `size` its real value. */
  isMeasured: boolean;
  showPreset: (presetId: ViewPresetId) => void;
  /** Fits the visible solids, from the current direction. */
  zoomToFit: () => void;
}

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

/** The camera returns to `presetId` when the deck or the size of the view changes. */
export function useViewerCamera(
  content: SceneContent,
  visibleSolids: readonly MeshSolid[],
  presetId: ViewPresetId,
): ViewerCamera {
  const isMotionReduced = useReducedMotion();
  const { size, onLayout } = useLayoutSize(UNMEASURED_SIZE);
  const [cameraStore] = useState(() =>
    createCameraStore(
      fitCamera(getPresetDirection(presetId, content), [content.deckMesh.boundsMm], size),
    ),
  );
  const getPresetId = useEffectEvent(() => presetId);

  useEffect(() => {
    const { moveCamera, stopAnimation } = cameraStore.getState();
    if (size !== UNMEASURED_SIZE) moveCamera(() => fitPreset(getPresetId(), content, size));
    return stopAnimation;
  }, [cameraStore, content, size]);

  function showPose(pose: CameraPose): void {
    const { moveCamera, animateCamera } = cameraStore.getState();
    if (isMotionReduced) moveCamera(() => pose);
    else animateCamera(pose);
  }

  return {
    cameraStore,
    size,
    isMeasured: size !== UNMEASURED_SIZE,
    onLayout,
    showPreset: (newPresetId) => showPose(fitPreset(newPresetId, content, size)),
    zoomToFit: () => {
      const boxes = visibleSolids.map(({ boundsMm }) => boundsMm);
      if (boxes.length > 0) showPose(fitCamera(cameraStore.getState().pose, boxes, size));
    },
  };
}
