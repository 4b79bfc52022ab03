import { findMinBy } from '../../collections';
import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import {
  createLocalAxes,
  getLocalPoint,
  getPlanPoint,
  getPlanRectangle,
} from '../../geometry/localAxes';
import { getTurnAngle } from '../../geometry/miteredStrip';
import type { OutlineEdge } from '../../geometry/outline';
import { getDistance, movePoint, type Point } from '../../geometry/point';
import { getDistanceBetweenRings, isPointInRegion, type Bounds } from '../../geometry/polygon';
import { getDistanceToSegment, intersectLines, type Segment } from '../../geometry/segment';
import { GUARD_SPHERE_MM } from '../../irc/guardLimits';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import type { Range } from '../../units/range';
import { isLessThan } from '../../units/tolerance';
import type { JoistLayer } from '../blocking/fitBlock';
import { BALUSTER_WIDTH_MM, CAP_WIDTH_MM, POST_WIDTH_MM } from './guardDimensions';
import type { GuardedEdge } from './guardedEdges';
import { createPostLines, findFreeX, findIntermediatePosts, type PostLine } from './postLine';

/** What rails end on: a post, or a baluster that closes the end of a run. */
export interface Upright {
  type: 'guard_post' | 'baluster';
  line: PostLine;
  /** The footprint, in the axes of `line`. */
  bounds: Bounds;
  center: Point;
  /** Where the centerlines of the rails meet. It is off center at an angled corner. */
  railPoint: Point;
}

export interface RunLayout {
  edge: OutlineEdge;
  span: Range;
  line: PostLine;
  uprights: Upright[];
}

/** Rails that meet this far from a post's center still land on it. */
const MAX_RAIL_ECCENTRICITY_MM = 1.25 * MM_PER_INCH;
/** Posts at least this far apart are clear of each other at any angle. */
const MIN_POST_DISTANCE_MM = POST_WIDTH_MM * Math.SQRT2;
/** At a slight bend, post lines that meet farther away than this are treated as parallel. */
const MAX_CORNER_DISTANCE_MM = 12 * MM_PER_INCH;
const MIN_INSIDE_CORNER_ANGLE = Math.PI / 6;

/** From the edge to the center of a run's last baluster, with room for the others outside the rails. */
const END_BALUSTER_INSET_MM = 1.5 * BALUSTER_WIDTH_MM;

function createUpright(line: PostLine, x: number, type: Upright['type'] = 'guard_post'): Upright {
  const halfMm = (type === 'guard_post' ? POST_WIDTH_MM : BALUSTER_WIDTH_MM) / 2;
  const center = getPlanPoint(line.axes, x, 0);
  const bounds = { minX: x - halfMm, minY: -halfMm, maxX: x + halfMm, maxY: halfMm };
  return { type, line, bounds, center, railPoint: center };
}

function getLineSegment({ axes }: PostLine): Segment {
  return { start: axes.origin, end: getPlanPoint(axes, MAX_CORNER_DISTANCE_MM, 0) };
}

/** One post for two runs, flat against whichever edge lets it stand nearer to the corner. */
function createCornerPost(first: PostLine, second: PostLine): Upright {
  const intersection = intersectLines(getLineSegment(first), getLineSegment(second));
  const turnAngle = getTurnAngle(first.axes.xAxis, second.axes.xAxis);
  const isSharp = Math.abs(turnAngle) > Math.PI / 2;
  const corner =
    intersection &&
    (isSharp || getDistance(intersection, second.axes.origin) < MAX_CORNER_DISTANCE_MM)
      ? intersection
      : second.axes.origin;
  const getCornerX = (line: PostLine): number => getLocalPoint(line.axes, corner).x;
  const findPost = (isLimited: boolean): Upright | undefined => {
    const candidates = [first, second].flatMap((line) => {
      const cornerX = getCornerX(line);
      const limits =
        line === first
          ? { min: cornerX - MAX_RAIL_ECCENTRICITY_MM, max: Infinity }
          : { min: -Infinity, max: cornerX + MAX_RAIL_ECCENTRICITY_MM };
      const x = findFreeX(line, cornerX, isLimited ? limits : undefined);
      return x === undefined ? [] : [createUpright(line, x)];
    });
    return findMinBy(candidates, ({ center }) => Math.round(getDistance(center, corner)));
  };
  // Short of an inside corner, the post would take the other run's rails outside the deck.
  const post =
    findPost(turnAngle < -MIN_INSIDE_CORNER_ANGLE) ??
    findPost(false) ??
    createUpright(second, getCornerX(second));
  const isOnCorner = getDistance(post.center, corner) <= MAX_RAIL_ECCENTRICITY_MM;
  return isOnCorner ? { ...post, railPoint: corner } : post;
}

/** How far short of an acute corner a run stops, so that its cap stays over the deck. */
function getCornerSetbackMm(line: PostLine, first: OutlineEdge, second: OutlineEdge): number {
  const turnAngle = getTurnAngle(first.direction, second.direction);
  if (turnAngle <= Math.PI / 2) return 0;
  const capEdgeMm = line.framing.thicknessMm + (POST_WIDTH_MM + CAP_WIDTH_MM) / 2;
  return -capEdgeMm / Math.tan(turnAngle);
}

/** `inward` is 1 at the start of a run and -1 at its end. */
function createEndPost(line: PostLine, endX: number, inward: 1 | -1): Upright {
  const targetX = endX + (inward * POST_WIDTH_MM) / 2;
  const limits = inward === 1 ? { min: targetX, max: Infinity } : { min: -Infinity, max: targetX };
  return createUpright(
    line,
    findFreeX(line, targetX, limits) ?? findFreeX(line, targetX) ?? targetX,
  );
}

export function getUprightRing({ line, bounds }: Upright): Point[] {
  return getPlanRectangle(line.axes, bounds);
}

/** What a run that ends at `x` must come within a sphere of: the house, the corner, or a stair's guard. */
function getRunLimit(line: PostLine, x: number, edge: OutlineEdge, neighbor: OutlineEdge): Point[] {
  const point = movePoint(edge.start, edge.direction, x);
  if (getDistanceToSegment(point, neighbor) > CONTACT_TOLERANCE_MM)
    return [point, getPlanPoint(line.axes, x, 0)];
  return neighbor.isHouseEdge ? [neighbor.start, neighbor.end] : [point];
}

/**
 * The baluster that closes a run whose end post leaves a gap to `limit`. It is in line with the
 * posts, or near the edge where the run must turn out to reach a corner.
 */
function createEndBalusters(
  section: Section,
  line: PostLine,
  post: Upright,
  x: number,
  limit: readonly Point[],
): Upright[] {
  const closesGap = (upright: Upright): boolean =>
    isLessThan(getDistanceBetweenRings(getUprightRing(upright), limit), GUARD_SPHERE_MM);
  if (closesGap(post)) return [];

  const edgeY = END_BALUSTER_INSET_MM - POST_WIDTH_MM / 2 - line.framing.thicknessMm;
  const edgeLine = {
    ...line,
    axes: createLocalAxes(getPlanPoint(line.axes, 0, edgeY), line.axes.xAxis),
  };
  return [line, edgeLine]
    .map((candidate) => createUpright(candidate, x, 'baluster'))
    .filter((baluster) => closesGap(baluster) && isPointInRegion(baluster.center, section))
    .slice(0, 1);
}

function isCornerShared(first: GuardedEdge, second: GuardedEdge): boolean {
  return (
    first.spans.some(({ max }) => max > first.edge.lengthMm - CONTACT_TOLERANCE_MM) &&
    second.spans.some(({ min }) => min < CONTACT_TOLERANCE_MM)
  );
}

/** Places the uprights of every run around one ring of a section. */
export function layOutUprights(layer: JoistLayer, ring: readonly GuardedEdge[]): RunLayout[] {
  const linesByEdge = ring.map(({ edge, spans }) =>
    spans.length > 0 ? createPostLines(layer, edge) : [],
  );
  const lines = linesByEdge.map((edgeLines) => edgeLines.at(0));
  const endPosts: Upright[] = [];
  function sharePost(post: Upright): Upright {
    const existing = endPosts.find(
      ({ center }) => getDistance(center, post.center) < MIN_POST_DISTANCE_MM,
    );
    if (!existing) endPosts.push(post);
    return existing ?? post;
  }

  return ring.flatMap((current, index) => {
    const line = lines[index];
    if (!line) return [];
    const { edge, spans } = current;
    const previousIndex = (index + ring.length - 1) % ring.length;
    const nextIndex = (index + 1) % ring.length;
    const previousLine = isCornerShared(ring[previousIndex], current) ? lines[previousIndex] : null;
    const nextLine = isCornerShared(current, ring[nextIndex]) ? lines[nextIndex] : null;
    const minX = getCornerSetbackMm(line, ring[previousIndex].edge, edge);
    const maxX = edge.lengthMm - getCornerSetbackMm(line, edge, ring[nextIndex].edge);

    return spans.flatMap((span, spanIndex) => {
      const startLine = spanIndex === 0 ? previousLine : null;
      const endLine = spanIndex === spans.length - 1 ? nextLine : null;
      const startX = Math.max(span.min, minX);
      const endX = Math.min(span.max, maxX);
      if (!startLine && !endLine && isLessThan(endX - startX, GUARD_SPHERE_MM)) return [];

      const first = sharePost(
        startLine ? createCornerPost(startLine, line) : createEndPost(line, startX, 1),
      );
      const last = sharePost(
        endLine ? createCornerPost(line, endLine) : createEndPost(line, endX, -1),
      );
      const intermediatePosts = findIntermediatePosts(linesByEdge[index], {
        min: getLocalPoint(line.axes, first.center).x,
        max: getLocalPoint(line.axes, last.center).x,
      });
      const uprights = [
        ...(startLine
          ? []
          : createEndBalusters(
              layer.section,
              line,
              first,
              startX + BALUSTER_WIDTH_MM / 2,
              getRunLimit(line, span.min, edge, ring[previousIndex].edge),
            )),
        first,
        ...intermediatePosts.map((post) => createUpright(post.line, post.x)),
        ...(last === first ? [] : [last]),
        ...(endLine
          ? []
          : createEndBalusters(
              layer.section,
              line,
              last,
              endX - BALUSTER_WIDTH_MM / 2,
              getRunLimit(line, span.max, edge, ring[nextIndex].edge),
            )),
      ];
      return [{ edge, span, line, uprights }];
    });
  });
}
