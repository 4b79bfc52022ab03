import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createDrawing, type AnnotationTarget } from '../../api/drawing/drawing';
import { fitDrawing } from '../../api/drawing/fitDrawing';
import { drawOutlines } from '../../api/drawing/outlinePlan';
import type { SectionEdge } from '../../api/drawing/sectionEdges';
import { getSegmentsPath } from '../../api/drawing/svgPath';
import type { Size, Viewport } from '../../api/drawing/viewport';
import {
  findTappedAnnotation,
  findTappedEdge,
  findTappedVertex,
  type OutlineSelection,
} from '../../api/editor/findTapTarget';
import { isNewSnap } from '../../api/editor/snapping';
import { dragVertex, type VertexDrag } from '../../api/editor/vertexDrag';
import { getDistance, subtractPoints, type Point } from '../../api/geometry/point';
import { isGreaterThan } from '../../api/units/tolerance';
import { useDragPreview } from '../../hooks/useDragPreview';
import { usePlanViewport } from '../../hooks/usePlanViewport';
import { usePreviewLayout } from '../../hooks/usePreviewLayout';
import { useProject } from '../../hooks/useProject';
import { DrawingAnnotations } from '../drawing/DrawingAnnotations';
import { DrawingLayers } from '../drawing/DrawingLayers';
import { SELECTED_EDGE_STYLE, useDrawingFontSize } from '../drawing/drawingStyles';
import { ShapePath } from '../drawing/ShapePath';
import { DimensionDialog } from './DimensionDialog';
import type { MagnifierFocus } from './Magnifier';
import { PlanCanvas } from './PlanCanvas';
import { Grid, SnapMarks, VertexMarks } from './SceneMarks';

interface VertexCanvasProps {
  edges: readonly SectionEdge[];
  selectedEdge?: SectionEdge;
  selectedVertex?: Point;
  onSelect: (selection: OutlineSelection | null) => void;
}

/** The outlines with a handle on each vertex. */
export function VertexCanvas({
  edges,
  selectedEdge,
  selectedVertex,
  onSelect,
}: VertexCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { sections, units } = project;
  const drawing = useMemo(
    () =>
      createDrawing({
        ...drawOutlines(sections, units),
        title: t('plan.editCorners'),
        summary: t('plan.corners.summary', { cornerCount: edges.length }),
      }),
    [sections, units, edges, t],
  );
  const [typedTarget, setTypedTarget] = useState<AnnotationTarget | null>(null);
  const fontSize = useDrawingFontSize();
  const planViewport = usePlanViewport(
    useCallback((size: Size) => fitDrawing(drawing, size, fontSize).viewport, [drawing, fontSize]),
  );
  const { scale } = planViewport.viewport;
  const vertices = useMemo(() => edges.map(({ start }) => start), [edges]);

  const { preview, dragHandlers } = useDragPreview<VertexDrag & MagnifierFocus>({
    getPreview: ({ handleIndex, origin, point }, previous) => {
      const step = dragVertex(
        project,
        edges[handleIndex],
        subtractPoints(point, origin),
        scale,
        previous,
      );
      return step && { ...step, fingerPoint: point };
    },
    shouldTick: ({ snap }, previous) => isNewSnap(snap, previous?.snap),
    commitPreview: ({ edge, snap, edit }) => {
      // The view stays still between corner edits, so that the next corner is where the user saw it.
      planViewport.setViewport(planViewport.viewport);
      onSelect({ kind: 'vertex', sectionId: edge.sectionId, edgeId: edge.id });
      if (isGreaterThan(getDistance(edge.start, snap.point), 0)) editProject(edit);
    },
  });
  const layout = usePreviewLayout(drawing, preview, planViewport, fontSize);

  function handleTap(point: Point): void {
    const vertex = findTappedVertex(edges, point, scale);
    const annotation = vertex ? null : findTappedAnnotation(layout, point, scale, edges);
    if (annotation) setTypedTarget(annotation);
    else onSelect(vertex ?? findTappedEdge(edges, point, scale));
  }

  function renderScene(viewport: Viewport): ReactElement {
    return (
      <>
        <Grid planViewport={planViewport} units={units} viewport={viewport} />
        <DrawingLayers layers={layout.layers} viewport={viewport} />
        {preview ? (
          <SnapMarks snap={preview.snap} viewport={viewport} />
        ) : (
          <>
            {selectedEdge && (
              <ShapePath
                path={getSegmentsPath([selectedEdge])}
                style={SELECTED_EDGE_STYLE}
                viewport={viewport}
              />
            )}
            <VertexMarks points={vertices} viewport={viewport} />
            {selectedVertex && (
              <VertexMarks points={[selectedVertex]} variant="active" viewport={viewport} />
            )}
          </>
        )}
      </>
    );
  }

  return (
    <>
      <PlanCanvas
        planViewport={planViewport}
        summary={drawing.summary}
        renderScene={renderScene}
        dragTargets={vertices}
        dragHandlers={dragHandlers}
        onTap={handleTap}
        magnifierFocus={preview}
      >
        <DrawingAnnotations layout={layout} viewport={planViewport.viewport} isEditable />
      </PlanCanvas>
      {typedTarget && <DimensionDialog target={typedTarget} onClose={() => setTypedTarget(null)} />}
    </>
  );
}
