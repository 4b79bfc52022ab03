import type { OutlineEdge } from '../../../geometry/outline';
import { getDistance, movePoint, type Point } from '../../../geometry/point';
import { getDistanceToSegment, getProjectionFraction } from '../../../geometry/segment';
import { getMaxEffectiveJoistSpanMm } from '../../../irc/beamSpans';
import { WARNING_UTILIZATION } from '../../../project/joistBay';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtLeast } from '../../../units/tolerance';
import type { FrameSettings } from '../frameSettings';
import { getSkewCosine } from '../zones/zone';
import { findJunctions, type Junction } from './junctions';
import { getBeamSpanLimitMm, type PlanBeam } from './planBeams';
import { choosePostDistancesMm, OVERHANGS_MM } from './postSpacing';

/** A support point of one or more beams, in plan coordinates. On a low deck it is only a pier. */
export interface Post {
  center: Point;
  /** Along its beam. The wide side of an oblong post lies across it. */
  direction: Point;
}

export interface SupportedBeam extends PlanBeam {
  /** At least two, in order along the beam. */
  posts: Post[];
  postDistancesMm: number[];
}

/** Closer than this, a footing undermines or bears on the house's own. */
export const MIN_POST_TO_HOUSE_MM = 10 * MM_PER_INCH;
const MIN_OVERHANG_AT_HOUSE_MM = 18 * MM_PER_INCH;

export function getDistanceToHouseMm(point: Point, houseEdges: readonly OutlineEdge[]): number {
  let distanceMm = Infinity;
  for (const edge of houseEdges)
    distanceMm = Math.min(distanceMm, getDistanceToSegment(point, edge));
  return distanceMm;
}

function createHouseClearanceTest(
  beam: PlanBeam,
  houseEdges: readonly OutlineEdge[],
): (distanceMm: number) => boolean {
  const [startOverhangMm, endOverhangMm] = [beam.start, beam.end].map((end) =>
    getDistanceToHouseMm(end, houseEdges) < MIN_POST_TO_HOUSE_MM ? MIN_OVERHANG_AT_HOUSE_MM : 0,
  );
  return (distanceMm) =>
    isAtLeast(distanceMm, startOverhangMm) &&
    isAtLeast(beam.lengthMm - distanceMm, endOverhangMm) &&
    isAtLeast(
      getDistanceToHouseMm(movePoint(beam.start, beam.direction, distanceMm), houseEdges),
      MIN_POST_TO_HOUSE_MM,
    );
}

/** A beam outside the table fails its check; its posts are drawn at the table's last column. */
function getMaxBayMm(beam: PlanBeam, settings: FrameSettings): number {
  const spanMm =
    beam.allowableSpanMm ??
    getBeamSpanLimitMm(getMaxEffectiveJoistSpanMm(settings.structure.designLoad), settings) ??
    beam.lengthMm;
  return spanMm * WARNING_UTILIZATION;
}

/** A beam that runs past the post comes first, so that an oblong post leaves the other a ledge to bear on. */
function choosePostDirection({ center, beams }: Junction, { postWidthMm }: FrameSettings): Point {
  const getRank = ({ start, end, zoneBeam }: PlanBeam): number => {
    const runsPast = Math.min(getDistance(center, start), getDistance(center, end)) > postWidthMm;
    return Number(runsPast) + getSkewCosine(zoneBeam);
  };
  return [...beams].reduce((best, beam) => (getRank(beam) > getRank(best) ? beam : best)).direction;
}

/** Step 10. One shared post where beams meet; between those, the fewest equal bays. */
export function placePosts(
  beams: readonly PlanBeam[],
  houseEdges: readonly OutlineEdge[],
  settings: FrameSettings,
): SupportedBeam[] {
  const junctions = findJunctions(beams, settings).map((junction) => ({
    beams: junction.beams,
    post: {
      center: junction.center,
      direction: choosePostDirection(junction, settings),
    },
  }));
  return beams.map((beam) => {
    const { start, direction, lengthMm } = beam;
    const sharedPostByDistance = new Map(
      junctions
        .filter((junction) => junction.beams.has(beam))
        .map(({ post }) => [getProjectionFraction(post.center, beam) * lengthMm, post]),
    );
    const postDistancesMm = choosePostDistancesMm({
      lengthMm,
      maxBayMm: getMaxBayMm(beam, settings),
      junctionsMm: [...sharedPostByDistance.keys()].sort((first, second) => first - second),
      postWidthMm: settings.postWidthMm,
      overhangsMm: settings.hasCornerPosts ? [] : OVERHANGS_MM,
      isClearOfHouse: createHouseClearanceTest(beam, houseEdges),
    });
    const posts = postDistancesMm.map(
      (distanceMm) =>
        sharedPostByDistance.get(distanceMm) ?? {
          center: movePoint(start, direction, distanceMm),
          direction,
        },
    );
    return { ...beam, posts, postDistancesMm };
  });
}
