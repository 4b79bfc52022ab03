import { useMemo } from 'react';

import type { Drawing } from '../api/drawing/drawing';
import { layOutDrawing, type DrawingLayout } from '../api/drawing/layout';
import { drawDraggedOutlines } from '../api/drawing/outlinePlan';
import type { OutlinePreview } from '../api/editor/outlinePreview';
import { useProject } from './useProject';

/** The layout of `drawing`, or during a drag that of the bare outlines and their changing lengths. */
export function usePreviewLayout(
  drawing: Drawing,
  preview: OutlinePreview | null,
  fontSizeMm: number,
): DrawingLayout {
  const { sections, units } = useProject().project;
  const previewSections = preview?.sections;
  return useMemo(() => {
    const outlines = previewSections && drawDraggedOutlines(previewSections, sections, units);
    return layOutDrawing({ ...drawing, ...outlines }, fontSizeMm);
  }, [drawing, previewSections, sections, units, fontSizeMm]);
}
