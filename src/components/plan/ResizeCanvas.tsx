import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AnnotationTarget } from '../../api/drawing/drawing';
import { fitDrawing } from '../../api/drawing/fitDrawing';
import { listSectionEdges } from '../../api/drawing/sectionEdges';
import { shiftViewport, type Size } from '../../api/drawing/viewport';
import type { DrawingViewName } from '../../api/drawing/views';
import {
  dragEdge,
  getStartValueMm,
  listEdgeHandles,
  type EdgeDrag,
} from '../../api/editor/edgeDrag';
import { findTappedAnnotation, findTappedEdge } from '../../api/editor/findTapTarget';
import { getIncrementMm } from '../../api/editor/increments';
import { protectHandles } from '../../api/editor/protectHandles';
import { subtractPoints, type Point } from '../../api/geometry/point';
import { getMidpoint } from '../../api/geometry/segment';
import type { Translator } from '../../api/i18n/translator';
import type { UnitSystem } from '../../api/units/conversion';
import { formatLength } from '../../api/units/formatLength';
import { isSameLength } from '../../api/units/tolerance';
import { useDragPreview } from '../../hooks/useDragPreview';
import { useDrawing } from '../../hooks/useDrawing';
import { usePlanViewport } from '../../hooks/usePlanViewport';
import { usePreviewLayout } from '../../hooks/usePreviewLayout';
import { useProject } from '../../hooks/useProject';
import { DrawingAnnotations } from '../drawing/DrawingAnnotations';
import { DrawingLayers } from '../drawing/DrawingLayers';
import { useDrawingFontSize } from '../drawing/drawingStyles';
import { DimensionDialog } from './DimensionDialog';
import { PlanCanvas } from './PlanCanvas';
import { EDGE_HANDLE_RADIUS, EdgeHandleMark } from './SceneMarks';

/** A shorter edge gets its handle when the user zooms in. */
const MIN_HANDLE_EDGE_LENGTH = 2.5 * EDGE_HANDLE_RADIUS;

function describeDrag({ handle, valueMm }: EdgeDrag, t: Translator, units: UnitSystem): string {
  if (!handle.link)
    return t(valueMm < 0 ? 'plan.movedIn' : 'plan.movedOut', {
      length: formatLength(Math.abs(valueMm), units),
    });
  return `${t(`shapes.dimensions.${handle.link.dimension.key}.label`)} ${formatLength(valueMm, units)}`;
}

interface ResizeCanvasProps {
  view: DrawingViewName;
  height: number;
}

/** One view of the deck, with the free edits: drag an edge, or tap a dimension to type it. */
export function ResizeCanvas({ view, height }: ResizeCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { sections, units } = project;
  const drawing = useDrawing(view);
  const fontSize = useDrawingFontSize();
  const [typedTarget, setTypedTarget] = useState<AnnotationTarget | null>(null);
  const planViewport = usePlanViewport(
    useCallback((size: Size) => fitDrawing(drawing, size, fontSize).viewport, [drawing, fontSize]),
    height,
  );
  const { scale } = planViewport.viewport;
  const isDeckPlan = view === 'deck';

  const handles = useMemo(
    () =>
      (isDeckPlan ? listEdgeHandles(project) : []).filter(
        ({ edge }) => edge.lengthMm * scale >= MIN_HANDLE_EDGE_LENGTH,
      ),
    [isDeckPlan, project, scale],
  );
  const dragTargets = useMemo(() => handles.map(({ edge }) => getMidpoint(edge)), [handles]);
  const { preview, dragHandlers } = useDragPreview<EdgeDrag>({
    getPreview: ({ handleIndex, origin, point }, previous) =>
      dragEdge(
        project,
        handles[handleIndex],
        subtractPoints(point, origin),
        getIncrementMm(scale, units),
        previous,
      ),
    shouldTick: () => true,
    commitPreview: ({ handle, valueMm, edit, shift }) => {
      if (isSameLength(valueMm, getStartValueMm(handle))) return;
      editProject(edit);
      if (!planViewport.isFitted)
        planViewport.setViewport(shiftViewport(planViewport.viewport, shift));
    },
  });

  const protectedDrawing = useMemo(
    () => protectHandles(drawing, dragTargets, EDGE_HANDLE_RADIUS / scale),
    [drawing, dragTargets, scale],
  );
  const layout = usePreviewLayout(
    preview ? drawing : protectedDrawing,
    preview,
    planViewport,
    fontSize,
  );
  const viewport = preview
    ? shiftViewport(planViewport.viewport, preview.shift)
    : planViewport.viewport;
  const handleEdges = preview
    ? [listSectionEdges(preview.sections)[preview.handle.edgeIndex]]
    : handles.map(({ edge }) => edge);

  function handleTap(point: Point): void {
    const edges = isDeckPlan ? listSectionEdges(sections) : [];
    setTypedTarget(
      findTappedAnnotation(layout, point, scale, edges) ?? findTappedEdge(edges, point, scale),
    );
  }

  return (
    <View style={{ height, flexGrow: 1 }}>
      <PlanCanvas
        planViewport={planViewport}
        summary={drawing.summary}
        renderScene={() => <DrawingLayers layers={layout.layers} viewport={viewport} />}
        dragTargets={dragTargets}
        dragHandlers={dragHandlers}
        onTap={handleTap}
        readout={preview && describeDrag(preview, t, units)}
      >
        <DrawingAnnotations layout={layout} viewport={viewport} isEditable />
        {handleEdges.map((edge) => (
          <EdgeHandleMark key={`${edge.sectionId} ${edge.id}`} edge={edge} viewport={viewport} />
        ))}
      </PlanCanvas>
      {typedTarget && <DimensionDialog target={typedTarget} onClose={() => setTypedTarget(null)} />}
    </View>
  );
}
