import {
  createPoint3,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
  movePoint,
  type Point,
} from '../../../geometry/point';
import { ACTUAL_SIZES, HALF_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtLeast, isGreaterThan } from '../../../units/tolerance';
import { POST_BOTTOM_MM } from '../../footing';
import type { UnmarkedMember } from '../../member';
import { castRay } from '../beams/beamClearance';
import type { SectionLayout } from '../chooseLayout';
import type { FrameSettings } from '../frameSettings';
import type { Post, SupportedBeam } from '../posts/placePosts';
import { convertToZone, isSteep, type Zone } from '../zones/zone';

/** A 45° knee brace in plan coordinates, rising from the face of a post. */
export interface Brace {
  post: Post;
  direction: Point;
  /** Its run and rise along the lower edge. */
  reachMm: number;
  topMm: number;
  /** Set when it runs along the joists and ends under a block between them. */
  blockedZone: Zone | null;
}

/** DCA 6, Figure 10. */
const MAX_UNBRACED_POST_MM = 24 * MM_PER_INCH;
const BRACE_REACH_MM = 24 * MM_PER_INCH;
const MIN_BRACE_REACH_MM = 12 * MM_PER_INCH;
const BRACE_SIZE = '2x4';
/** The length of a 45° cut across the brace. */
const CUT_LENGTH_MM = ACTUAL_SIZES[BRACE_SIZE].depthMm * Math.SQRT2;

function createBraceAlongBeam(post: Post, nextPost: Post, settings: FrameSettings): Brace {
  const clearBayMm = getDistance(post.center, nextPost.center) - settings.postWidthMm;
  return {
    post,
    direction: getDirection(post.center, nextPost.center),
    reachMm: Math.min(BRACE_REACH_MM, clearBayMm / 2),
    topMm: settings.beamBottomMm,
    blockedZone: null,
  };
}

/** Points to the side of the beam that has more deck. */
function createBraceAlongJoists(
  post: Post,
  { zone }: SupportedBeam,
  settings: FrameSettings,
): Brace {
  const origin = convertToZone(post.center, zone);
  const [forwardMm, backwardMm] = [1, -1].map(
    (y) => castRay(origin, { x: 0, y }, zone.edges)?.distanceMm ?? 0,
  );
  const sign = forwardMm >= backwardMm ? 1 : -1;
  return {
    post,
    direction: { x: sign * zone.axes.yAxis.x, y: sign * zone.axes.yAxis.y },
    reachMm: Math.min(BRACE_REACH_MM, Math.max(forwardMm, backwardMm) / 3),
    topMm: settings.joistBottomMm,
    blockedZone: zone,
  };
}

/** Braces each beam's end posts along the beam, and also along the joists when no ledger holds the frame. */
export function layOutBraces(
  { beams }: SectionLayout,
  hasLedger: boolean,
  settings: FrameSettings,
): Brace[] {
  if (!isGreaterThan(settings.beamBottomMm - POST_BOTTOM_MM, MAX_UNBRACED_POST_MM)) return [];
  const braces: Brace[] = [];
  const crossBracedPosts = new Set<Post>();
  for (const beam of beams) {
    for (const [post, nextPost] of [beam.posts, [...beam.posts].reverse()]) {
      braces.push(createBraceAlongBeam(post, nextPost, settings));
      // The brace along a steep beam already runs nearly along the joists.
      if (hasLedger || isSteep(beam.zoneBeam) || crossBracedPosts.has(post)) continue;
      crossBracedPosts.add(post);
      braces.push(createBraceAlongJoists(post, beam, settings));
    }
  }
  return braces.filter(({ reachMm }) => isAtLeast(reachMm, MIN_BRACE_REACH_MM));
}

/** The nearest point to the post at which the brace clears it. A post may be oblong, or turned to another beam. */
function getBraceFoot({ post, direction }: Brace, { structure }: FrameSettings): Point {
  const { thicknessMm, depthMm } = ACTUAL_SIZES[structure.postSize];
  const cosine = Math.abs(getDotProduct(post.direction, direction));
  const sine = Math.abs(getCrossProduct(post.direction, direction));
  const distanceMm = Math.min(
    (thicknessMm / 2 + HALF_THICKNESS_MM * sine) / cosine,
    (depthMm / 2 + HALF_THICKNESS_MM * cosine) / sine,
    (thicknessMm * cosine + depthMm * sine) / 2,
  );
  return movePoint(post.center, direction, distanceMm);
}

/** The middle of the brace's top cut. */
export function getBraceTop(brace: Brace, settings: FrameSettings): Point {
  return movePoint(
    getBraceFoot(brace, settings),
    brace.direction,
    brace.reachMm - CUT_LENGTH_MM / 2,
  );
}

export function createBraceMember(
  brace: Brace,
  id: string,
  settings: FrameSettings,
): UnmarkedMember {
  const { direction, reachMm, topMm } = brace;
  const { thicknessMm } = ACTUAL_SIZES[BRACE_SIZE];
  const normal = getNormal(direction);
  const postFace = getBraceFoot(brace, settings);
  const origin = movePoint(postFace, normal, -thicknessMm / 2);
  return {
    id,
    sectionId: settings.sectionId,
    type: 'brace',
    material: settings.structure.species,
    size: BRACE_SIZE,
    lengthMm: reachMm * Math.SQRT2,
    cutAnglesDeg: [45, 45],
    startMm: createPoint3(postFace, topMm - reachMm + CUT_LENGTH_MM / 2),
    endMm: createPoint3(getBraceTop(brace, settings), topMm),
    profile: {
      pointsMm: [
        createPoint3(origin, topMm - reachMm),
        createPoint3(movePoint(origin, direction, reachMm), topMm),
        createPoint3(movePoint(origin, direction, reachMm - CUT_LENGTH_MM), topMm),
        createPoint3(origin, topMm - reachMm + CUT_LENGTH_MM),
      ],
      extrusionMm: { x: normal.x * thicknessMm, y: normal.y * thicknessMm, z: 0 },
    },
  };
}
