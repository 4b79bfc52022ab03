import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearObstacles } from '../../api/drawing/dimensions';
import { createLayer } from '../../api/drawing/drawing';
import { createHouseLabels, getWallFootprint } from '../../api/drawing/houseWalls';
import { layOutAnnotations } from '../../api/drawing/layout';
import { createPathDimensions } from '../../api/drawing/outlinePlan';
import { getPolygonsPath, getSegmentsPath } from '../../api/drawing/svgPath';
import { createViewport, getFitScale, type Size, type Viewport } from '../../api/drawing/viewport';
import {
  addDraftPoint,
  canCloseDraft,
  getDraftSnapTargets,
  getDraftSurroundings,
  getEdgeAngleDeg,
  type OutlineDraft,
} from '../../api/editor/outlineDraft';
import { isNewSnap, snapPoint, type Snap } from '../../api/editor/snapping';
import { getDistance, type Point } from '../../api/geometry/point';
import { getBounds, getRingSegments } from '../../api/geometry/polygon';
import type { Segment } from '../../api/geometry/segment';
import type { Section } from '../../api/project/sectionSchema';
import { MM_PER_FOOT } from '../../api/units/conversion';
import { formatLength } from '../../api/units/formatLength';
import { useDragPreview } from '../../hooks/useDragPreview';
import { usePlanViewport } from '../../hooks/usePlanViewport';
import { useProject } from '../../hooks/useProject';
import { DrawingAnnotations } from '../drawing/DrawingAnnotations';
import { DrawingLayers } from '../drawing/DrawingLayers';
import { useDrawingFontSize, type ShapeStyle } from '../drawing/drawingStyles';
import { ShapePath } from '../drawing/ShapePath';
import { PlanCanvas } from './PlanCanvas';
import { Grid, SnapMarks, VertexMarks } from './SceneMarks';

/** The canvas opens on the present deck, with room for one of at least 26 ft each way. */
const MIN_AREA_SIZE_MM = 26 * MM_PER_FOOT;
const SIDE_MARGIN_MM = 3 * MM_PER_FOOT;
const BACK_MARGIN_MM = 6 * MM_PER_FOOT;

const AREA_STYLE: ShapeStyle = { fill: 'accentSoft', opacity: 0.7 };
const EDGE_STYLE: ShapeStyle = { stroke: 'accent', strokeWidth: 2.5, dashes: [8, 4] };
const FAULT_STYLE: ShapeStyle = { stroke: 'fail', strokeWidth: 4 };

function fitDrawingArea(sections: readonly Section[], size: Size): Viewport {
  const { minX, minY, maxX, maxY } = getBounds(sections.flatMap(({ outline }) => outline));
  const area = {
    minX: minX - SIDE_MARGIN_MM,
    minY: minY - BACK_MARGIN_MM,
    maxX: Math.max(maxX, minX + MIN_AREA_SIZE_MM) + SIDE_MARGIN_MM,
    maxY: Math.max(maxY, minY + MIN_AREA_SIZE_MM) + SIDE_MARGIN_MM,
  };
  return createViewport(
    { x: (area.minX + area.maxX) / 2, y: area.minY },
    { x: size.width / 2, y: 0 },
    getFitScale(area, size),
  );
}

interface DraftCanvasProps {
  sectionId: string;
  draft: OutlineDraft;
  faultyEdges: readonly Segment[];
  onAddPoint: (point: Point) => void;
}

/** Shows the outline being drawn. A touch places the next vertex, and lifting the finger adds it. */
export function DraftCanvas({
  sectionId,
  draft,
  faultyEdges,
  onAddPoint,
}: DraftCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const { sections, units } = project;
  const fontSize = useDrawingFontSize();
  const planViewport = usePlanViewport(
    useCallback((size: Size) => fitDrawingArea(sections, size), [sections]),
  );
  const { scale } = planViewport.viewport;
  const surroundings = useMemo(
    () => getDraftSurroundings(project, sectionId),
    [project, sectionId],
  );
  const { preview, dragHandlers } = useDragPreview<{ snap: Snap; fingerPoint: Point }>({
    getPreview: ({ point }) => ({
      snap: snapPoint(point, getDraftSnapTargets(draft, surroundings), scale, units),
      fingerPoint: point,
    }),
    shouldTick: ({ snap }, previous) => isNewSnap(snap, previous?.snap),
    commitPreview: ({ snap }) => onAddPoint(snap.point),
  });

  const { points, isClosed } = preview ? addDraftPoint(draft, preview.snap.point) : draft;
  const edgesPath = getSegmentsPath(getRingSegments(points).slice(0, isClosed ? undefined : -1));
  const layout = useMemo(() => {
    const walls = surroundings.wallLines.map(getWallFootprint);
    const dimensions = createPathDimensions(draft.points, draft.isClosed, units).map((dimension) =>
      clearObstacles(dimension, walls),
    );
    // Once drawing has begun, the wall's label could hide a vertex.
    const labels = draft.points.length === 0 ? createHouseLabels(surroundings.wallLines, t) : [];
    return layOutAnnotations({ dimensions, labels }, fontSize / scale);
  }, [draft, surroundings, units, t, fontSize, scale]);
  const layers = useMemo(
    () => [
      createLayer('house', { polygons: surroundings.wallLines.map(getWallFootprint) }),
      createLayer('outline', { polygons: surroundings.rings }),
    ],
    [surroundings],
  );
  const lastPoint = draft.points.at(-1);
  const readout =
    preview &&
    lastPoint &&
    t('plan.draw.readout', {
      length: formatLength(getDistance(lastPoint, preview.snap.point), units),
      angle: getEdgeAngleDeg(lastPoint, preview.snap.point),
    });

  function renderScene(viewport: Viewport): ReactElement {
    return (
      <>
        <Grid planViewport={planViewport} units={units} viewport={viewport} />
        <DrawingLayers layers={layers} viewport={viewport} />
        {isClosed && (
          <ShapePath path={getPolygonsPath([points])} style={AREA_STYLE} viewport={viewport} />
        )}
        <ShapePath path={edgesPath} style={EDGE_STYLE} viewport={viewport} />
        <ShapePath path={getSegmentsPath(faultyEdges)} style={FAULT_STYLE} viewport={viewport} />
        {canCloseDraft(draft) && (
          <VertexMarks points={[points[0]]} variant="target" viewport={viewport} />
        )}
        <VertexMarks points={draft.points} viewport={viewport} />
        {preview && <SnapMarks snap={preview.snap} viewport={viewport} />}
      </>
    );
  }

  return (
    <PlanCanvas
      planViewport={planViewport}
      summary={t('plan.draw.summary', { count: draft.points.length })}
      renderScene={renderScene}
      dragTargets={draft.isClosed ? [] : 'anywhere'}
      dragHandlers={dragHandlers}
      magnifierFocus={preview}
      readout={readout}
    >
      <DrawingAnnotations layout={layout} viewport={planViewport.viewport} />
    </PlanCanvas>
  );
}
