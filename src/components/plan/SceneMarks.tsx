// The editor's own marks on the plan. Render each inside an `Svg`.
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { listGridLines } from '../../api/drawing/outlinePlan';
import type { SectionEdge } from '../../api/drawing/sectionEdges';
import { getCirclesPath, getSegmentsPath } from '../../api/drawing/svgPath';
import { getScreenPoint, type Viewport } from '../../api/drawing/viewport';
import { getIncrementMm } from '../../api/editor/increments';
import { SNAP_DISTANCE_PT, type Snap } from '../../api/editor/snapping';
import { DEGREES_PER_RADIAN } from '../../api/geometry/angle';
import type { Point } from '../../api/geometry/point';
import { getMidpoint } from '../../api/geometry/segment';
import type { UnitSystem } from '../../api/units/conversion';
import type { PlanViewport } from '../../hooks/usePlanViewport';
import { useColors } from '../common/theme';
import type { ShapeStyle } from '../drawing/drawingStyles';
import { ShapePath } from '../drawing/ShapePath';

const GRID_STYLE: ShapeStyle = { stroke: 'border', strokeWidth: 0.5 };
const GUIDE_STYLE: ShapeStyle = { stroke: 'primary', strokeWidth: 1, dashes: [2, 3] };
const VERTEX_VARIANTS = {
  plain: { radius: 5.5, style: { fill: 'surface', stroke: 'primary', strokeWidth: 2 } },
  active: { radius: 8, style: { fill: 'primary', stroke: 'surface', strokeWidth: 2 } },
  target: { radius: SNAP_DISTANCE_PT, style: { fill: 'primary', opacity: 0.25 } },
} satisfies Record<string, { radius: number; style: ShapeStyle }>;

export const EDGE_HANDLE_RADIUS = 10;
/** Two arrowheads that point along the x axis, away from the origin. */
const EDGE_HANDLE_ARROWS_PATH = 'M2 -3.5L6.5 0L2 3.5ZM-2 -3.5L-6.5 0L-2 3.5Z';

interface MarkProps {
  viewport: Viewport;
}

/** Graph paper with one line for each increment. */
export function Grid({
  planViewport,
  units,
  viewport,
}: MarkProps & { planViewport: PlanViewport; units: UnitSystem }): ReactElement {
  const spacingMm = getIncrementMm(planViewport.viewport.scale, units);
  const lines = listGridLines(planViewport.renderedBounds, spacingMm);
  return <ShapePath path={getSegmentsPath(lines)} style={GRID_STYLE} viewport={viewport} />;
}

interface VertexMarksProps extends MarkProps {
  points: readonly Point[];
  variant?: keyof typeof VERTEX_VARIANTS;
}

export function VertexMarks({
  points,
  variant = 'plain',
  viewport,
}: VertexMarksProps): ReactElement {
  const { radius, style } = VERTEX_VARIANTS[variant];
  const circles = points.map((center) => ({ center, radiusMm: radius / viewport.scale }));
  return <ShapePath path={getCirclesPath(circles)} style={style} viewport={viewport} />;
}

export function SnapMarks({ snap, viewport }: MarkProps & { snap: Snap }): ReactElement {
  return (
    <>
      <ShapePath path={getSegmentsPath(snap.guides)} style={GUIDE_STYLE} viewport={viewport} />
      <VertexMarks points={[snap.point]} variant="active" viewport={viewport} />
    </>
  );
}

export function EdgeHandleMark({
  edge,
  viewport,
}: MarkProps & { edge: SectionEdge }): ReactElement {
  const { primary, onPrimary, surface } = useColors();
  const { x, y } = getScreenPoint(viewport, getMidpoint(edge));
  const angleDeg = Math.atan2(edge.outwardNormal.y, edge.outwardNormal.x) * DEGREES_PER_RADIAN;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
      <Circle r={EDGE_HANDLE_RADIUS} fill={primary} stroke={surface} strokeWidth={1.5} />
      <Path d={EDGE_HANDLE_ARROWS_PATH} fill={onPrimary} />
    </G>
  );
}
