import { createLocalAxes, getLocalRing, type LocalAxes } from '../../../geometry/localAxes';
import { getDirection, getDistance, type Point } from '../../../geometry/point';
import { getRings } from '../../../geometry/polygon';
import { getDistanceToSegment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtMost } from '../../../units/tolerance';
import type { FrameSettings } from '../frameSettings';
import type { ZoneRegion } from './splitIntoZones';
import {
  getFacing,
  getSkewCosine,
  isConvexCorner,
  isSteep,
  type EdgeRole,
  type Zone,
  type ZoneEdge,
} from './zone';

/** A side that drifts no more than this across the joists is framed as parallel to them. */
export const PARALLEL_SIDE_TOLERANCE_MM = MM_PER_INCH / 2;
/** Just under cos 45°, so that a wall at exactly 45° gets a ledger. */
const MIN_LEDGER_SKEW_COSINE = 0.707;
/** A side joist may lean up to about 15° from the others. */
export const MAX_TAPERED_SIDE_SINE = 0.26;
/** Two beams with this share of a width as their inset stay clear of each other. */
const MAX_INSET_SHARE_OF_WIDTH = 1 / 4;

function getBasicRole(edge: Omit<ZoneEdge, 'role'>, settings: FrameSettings): EdgeRole {
  if (isAtMost(Math.abs(edge.end.x - edge.start.x), PARALLEL_SIDE_TOLERANCE_MM)) return 'side';
  const isLedger =
    edge.kind === 'house' &&
    settings.isLedgerAllowed &&
    getSkewCosine(edge) >= MIN_LEDGER_SKEW_COSINE;
  return isLedger ? 'ledger' : 'beam';
}

function createEdges(region: ZoneRegion, axes: LocalAxes, settings: FrameSettings): ZoneEdge[] {
  const edges: ZoneEdge[] = [];
  for (const ring of getRings(region)) {
    const firstIndex = edges.length;
    const points = getLocalRing(axes, ring);
    for (const [index, start] of points.entries()) {
      const end = points[(index + 1) % ring.length];
      const edge = {
        start,
        end,
        kind: ring[index].edgeKind,
        direction: getDirection(start, end),
        lengthMm: getDistance(start, end),
        previousIndex: firstIndex + ((index + ring.length - 1) % ring.length),
        nextIndex: firstIndex + ((index + 1) % ring.length),
      };
      edges.push({ ...edge, role: getBasicRole(edge, settings) });
    }
  }
  return edges;
}

/** An edge within one spacing of parallel needs no beam if a joist along it finds a bearing at each end. */
function isTaperedSide(
  edge: ZoneEdge,
  edges: readonly ZoneEdge[],
  settings: FrameSettings,
): boolean {
  const previous = edges[edge.previousIndex];
  const next = edges[edge.nextIndex];
  return (
    isAtMost(Math.abs(edge.end.x - edge.start.x), settings.joistSpacingMm - LUMBER_THICKNESS_MM) &&
    getSkewCosine(edge) <= MAX_TAPERED_SIDE_SINE &&
    isConvexCorner(previous, edge) &&
    isConvexCorner(edge, next) &&
    getFacing(previous) * getFacing(next) < 0 &&
    !isSteep(previous) &&
    !isSteep(next)
  );
}

function getNarrowestWidthMm(edges: readonly ZoneEdge[]): number {
  let widthMm = Infinity;
  for (const edge of edges) {
    for (const other of edges) {
      if (other === edge || other === edges[edge.nextIndex]) continue;
      widthMm = Math.min(widthMm, getDistanceToSegment(edge.end, other));
    }
  }
  return widthMm;
}

/** A flush beam replaces the rim. A drop beam moves in until its posts are inside and the joists cross it. */
function getPreferredBeamInsetMm({ beamStyle, beamWidthMm, postWidthMm }: FrameSettings): number {
  return beamStyle === 'flush'
    ? beamWidthMm / 2
    : Math.max(postWidthMm / 2, 1.5 * LUMBER_THICKNESS_MM);
}

/** Step 3. Rotates the region into zone coordinates and classifies its edges. */
export function createZone(
  region: ZoneRegion,
  joistDirection: Point,
  settings: FrameSettings,
): Zone {
  const axes = createLocalAxes({ x: 0, y: 0 }, { x: joistDirection.y, y: -joistDirection.x });
  const basicEdges = createEdges(region, axes, settings);
  const edges = basicEdges.map((edge): ZoneEdge =>
    isTaperedSide(edge, basicEdges, settings) ? { ...edge, role: 'side' } : edge,
  );
  const narrowestWidthMm = getNarrowestWidthMm(edges);
  const beamInsetMm = Math.min(
    getPreferredBeamInsetMm(settings),
    narrowestWidthMm * MAX_INSET_SHARE_OF_WIDTH,
  );
  return { planRegion: region, axes, edges, narrowestWidthMm, beamInsetMm };
}
