import { groupBy, sumBy } from '../../collections';
import { getRegionEdges, type OutlineEdge } from '../../geometry/outline';
import { getNormal, type Point } from '../../geometry/point';
import { getBounds } from '../../geometry/polygon';
import { getMidpoint } from '../../geometry/segment';
import { WARNING_UTILIZATION } from '../../project/joistBay';
import type { Section } from '../../project/sectionSchema';
import { isAtMost } from '../../units/tolerance';
import { layOutBeams, type ZoneLayout } from './beams/layOutBeams';
import { STARTING_SETBACKS_MM } from './beams/setbacks';
import { createZoneFraming, type ZoneFraming } from './beams/zoneFraming';
import { POSITION_TOLERANCE_MM, type FrameSettings } from './frameSettings';
import { getLongestSpanMm } from './joists/bearings';
import { movePostsInside } from './posts/movePostsInside';
import { placePosts, type Post, type SupportedBeam } from './posts/placePosts';
import { createPlanBeams } from './posts/planBeams';
import { createZone } from './zones/createZone';
import { listJoistDirections } from './zones/joistDirections';
import { splitIntoZones, type ZoneRegion } from './zones/splitIntoZones';
import type { Zone } from './zones/zone';

/** The centerlines of a section's frame. */
export interface SectionLayout {
  zoneLayouts: ZoneLayout[];
  beams: SupportedBeam[];
  posts: Post[];
  houseEdges: OutlineEdge[];
}

function createLayout(
  zoneLayouts: ZoneLayout[],
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): SectionLayout {
  const beams = placePosts(createPlanBeams(zoneLayouts, settings), houseEdges, settings);
  return {
    zoneLayouts,
    beams,
    posts: [...new Set(beams.flatMap((beam) => beam.posts))],
    houseEdges,
  };
}

/** Compared in order, lower first: spans that fail, spans that warn, then posts and beams. */
function getRanking(
  { zoneLayouts, beams, posts }: SectionLayout,
  settings: FrameSettings,
): number[] {
  const longestSpansMm = zoneLayouts.map(({ supportedJoists }) =>
    Math.max(...supportedJoists.map(getLongestSpanMm)),
  );
  const countZonesOver = (limitMm: number): number =>
    sumBy(longestSpansMm, (spanMm) => Number(!isAtMost(spanMm, limitMm)));
  return [
    countZonesOver(settings.allowableJoistSpanMm) +
      Number(beams.some((beam) => beam.allowableSpanMm === null)),
    countZonesOver(settings.allowableJoistSpanMm * WARNING_UTILIZATION),
    posts.length + beams.length,
  ];
}

/** A tie goes to `incumbent`. */
function isBetterLayout(
  challenger: SectionLayout,
  incumbent: SectionLayout,
  settings: FrameSettings,
): boolean {
  const incumbentRanking = getRanking(incumbent, settings);
  const differences = getRanking(challenger, settings).map(
    (value, index) => value - incumbentRanking[index],
  );
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** A zone with its layout at the first setback, as if it were the whole section. */
interface ZoneCandidate {
  framing: ZoneFraming;
  layout: SectionLayout;
}

function listStartingSetbacksMm({ structure }: FrameSettings): number[] {
  return structure.cantileverMm === null ? STARTING_SETBACKS_MM : [structure.cantileverMm];
}

function createCandidate(
  zone: Zone,
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): ZoneCandidate {
  const framing = createZoneFraming(zone, settings);
  const zoneLayout = layOutBeams(framing, listStartingSetbacksMm(settings)[0]);
  return { framing, layout: createLayout([zoneLayout], houseEdges, settings) };
}

/** Step 11. Tries each starting setback, largest first. */
function chooseSetback(
  candidates: readonly ZoneCandidate[],
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): SectionLayout {
  let layout =
    candidates.length === 1
      ? candidates[0].layout
      : createLayout(
          candidates.flatMap((candidate) => candidate.layout.zoneLayouts),
          houseEdges,
          settings,
        );
  let bestLayout = layout;
  for (const setbackMm of listStartingSetbacksMm(settings).slice(1)) {
    const hasSteppedBelow = layout.zoneLayouts.every(
      ({ greatestSetbackMm }) => greatestSetbackMm <= setbackMm,
    );
    if (hasSteppedBelow) continue;
    layout = createLayout(
      candidates.map(({ framing }) => layOutBeams(framing, setbackMm)),
      houseEdges,
      settings,
    );
    if (isBetterLayout(layout, bestLayout, settings)) bestLayout = layout;
  }
  return bestLayout;
}

/** Equal for zones that differ only in position, as a regular polygon's do in each joist direction. */
function getShapeKey({ edges }: Zone): string {
  const { minX, minY } = getBounds(edges.map(({ start }) => start));
  return edges
    .map(({ start, kind }) => `${Math.round(start.x - minX)} ${Math.round(start.y - minY)} ${kind}`)
    .sort()
    .join();
}

function chooseCandidate(
  region: ZoneRegion,
  section: Section,
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): ZoneCandidate {
  const zones = listJoistDirections(region).map((direction) =>
    createZone(region, direction, settings),
  );
  const best = [...groupBy(zones, getShapeKey).values()]
    .map(([zone]) => createCandidate(zone, houseEdges, settings))
    .reduce((incumbent, candidate) =>
      isBetterLayout(candidate.layout, incumbent.layout, settings) ? candidate : incumbent,
    );
  if (section.decking.boardAngleDeg !== 90) return best;

  // Boards must cross the joists, so boards at 90° turn them.
  const turnedZone = createZone(region, getNormal(best.framing.zone.axes.yAxis), settings);
  return createCandidate(turnedZone, houseEdges, settings);
}

/** As a plan is read: from the house outward, then left to right. */
function compareReadingOrder(first: Point, second: Point): number {
  return Math.abs(first.y - second.y) > POSITION_TOLERANCE_MM
    ? first.y - second.y
    : first.x - second.x;
}

export function chooseLayout(section: Section, settings: FrameSettings): SectionLayout {
  const houseEdges = getRegionEdges(section).filter((edge) => edge.isHouseEdge);
  const candidates = splitIntoZones(section).map((region) =>
    chooseCandidate(region, section, houseEdges, settings),
  );
  const layout = chooseSetback(candidates, houseEdges, settings);
  movePostsInside(layout.posts, section, settings);
  layout.posts.sort((first, second) => compareReadingOrder(first.center, second.center));
  layout.beams.sort((first, second) =>
    compareReadingOrder(getMidpoint(first), getMidpoint(second)),
  );
  return layout;
}
