import { useRef, useState } from 'react';

import type { Drag } from '../api/editor/gestureReducer';
import type { Project } from '../api/project/projectSchema';
import { useProject } from './useProject';
import { useServices } from './useServices';

export interface DragHandlers {
  onDrag: (drag: Drag) => void;
  onDrop: () => void;
  onCancel: () => void;
}

interface DragTool<Preview> {
  getPreview: (drag: Drag, previous: Preview | null) => Preview | null;
  /** Whether the step deserves a haptic tick. */
  shouldTick: (preview: Preview, previous: Preview | null) => boolean;
  /** Called once, on release, so that a gesture is one undo step. */
  commitPreview: (preview: Preview) => void;
}

interface DragStep<Preview> {
  project: Project;
  preview: Preview | null;
}

/** Holds what a drag would do, until it is released or canceled. */
export function useDragPreview<Preview>(tool: DragTool<Preview>): {
  preview: Preview | null;
  dragHandlers: DragHandlers;
} {
  const { haptics } = useServices();
  const { project } = useProject();
  const [renderedStep, setRenderedStep] = useState<DragStep<Preview> | null>(null);
  // A quick tap is released before its first step renders.
  const latestStepRef = useRef(renderedStep);

  /** A preview is void once the project changes under it, as it does on undo with another finger. */
  function getCurrentPreview(step: DragStep<Preview> | null): Preview | null {
    return step?.project === project ? step.preview : null;
  }

  function setPreview(preview: Preview | null): void {
    latestStepRef.current = { project, preview };
    setRenderedStep(latestStepRef.current);
  }

  function handleDrag(drag: Drag): void {
    const previous = getCurrentPreview(latestStepRef.current);
    const preview = tool.getPreview(drag, previous);
    if (preview === previous) return;
    if (preview && tool.shouldTick(preview, previous)) haptics.playTick();
    setPreview(preview);
  }

  function handleDrop(): void {
    const preview = getCurrentPreview(latestStepRef.current);
    setPreview(null);
    if (preview) tool.commitPreview(preview);
  }

  return {
    preview: getCurrentPreview(renderedStep),
    dragHandlers: { onDrag: handleDrag, onDrop: handleDrop, onCancel: () => setPreview(null) },
  };
}
