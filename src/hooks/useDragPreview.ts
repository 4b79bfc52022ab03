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
  /** The drag is void once the project differs from this, as it does on undo with another finger. */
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

  function setStep(step: DragStep<Preview> | null): void {
    latestStepRef.current = step;
    setRenderedStep(step);
  }

  function handleDrag(drag: Drag): void {
    const step = latestStepRef.current ?? { project, preview: null };
    if (step.project !== project) return;
    const preview = tool.getPreview(drag, step.preview);
    if (preview === step.preview) return;
    if (preview && tool.shouldTick(preview, step.preview)) haptics.playTick();
    setStep({ project, preview });
  }

  function handleDrop(): void {
    const step = latestStepRef.current;
    setStep(null);
    if (step?.project === project && step.preview) tool.commitPreview(step.preview);
  }

  return {
    preview: renderedStep?.project === project ? renderedStep.preview : null,
    dragHandlers: { onDrag: handleDrag, onDrop: handleDrop, onCancel: () => setStep(null) },
  };
}
