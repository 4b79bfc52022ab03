import { useMemo } from 'react';

import type { Drawing } from '../api/drawing/drawing';
import { layOutDrawing, type DrawingLayout } from '../api/drawing/layout';
import { drawDraggedOutlines } from '../api/drawing/outlinePlan';
import type { OutlinePreview } from '../api/editor/outlinePreview';
import { getBoundsRing } from '../api/geometry/localAxes';
import { isPointInRing } from '../api/geometry/polygon';
import type { PlanViewport } from './usePlanViewport';
import { useProject } from './useProject';

/** The layout of `drawing`, or during a drag that of the bare outlines and their changing lengths. */
export function usePreviewLayout(
  drawing: Drawing,
  preview: OutlinePreview | null,
  { viewport, renderedBounds }: PlanViewport,
  fontSize: number,
): DrawingLayout {
  const { sections, units } = useProject().project;
  const previewSections = preview?.sections;
  const fontSizeMm = fontSize / viewport.scale;
  return useMemo(() => {
    // A large frame has thousands of labels, and only those in view are worth placing.
    const renderedRing = getBoundsRing(renderedBounds);
    const content = previewSections
      ? drawDraggedOutlines(previewSections, sections, units)
      : { labels: drawing.labels.filter(({ anchor }) => isPointInRing(anchor, renderedRing)) };
    return layOutDrawing({ ...drawing, ...content }, fontSizeMm);
  }, [drawing, previewSections, sections, units, renderedBounds, fontSizeMm]);
}
