import { sumBy } from '../../collections';
import { getRegionEdges, type OutlineEdge } from '../../geometry/outline';
import { getNormal } from '../../geometry/point';
import { WARNING_UTILIZATION } from '../../project/joistBay';
import type { Section } from '../../project/sectionSchema';
import { isAtMost } from '../../units/tolerance';
import { layOutBeams, type ZoneLayout } from './beams/layOutBeams';
import { STARTING_SETBACKS_MM } from './beams/setbacks';
import { createZoneFraming, type ZoneFraming } from './beams/zoneFraming';
import type { FrameSettings } from './frameSettings';
import { getLongestSpanMm } from './joists/bearings';
import { movePostsInside } from './posts/movePostsInside';
import { placePosts, type Post, type SupportedBeam } from './posts/placePosts';
import { createPlanBeams } from './posts/planBeams';
import { listJoistDirections } from './zones/joistDirections';
import { splitIntoZones, type ZoneRegion } from './zones/splitIntoZones';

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

/** Step 11. Tries each starting setback, largest first. */
function chooseSetback(
  framings: readonly ZoneFraming[],
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): SectionLayout {
  const { cantileverMm } = settings.structure;
  const layouts: SectionLayout[] = [];
  for (const setbackMm of cantileverMm === null ? STARTING_SETBACKS_MM : [cantileverMm]) {
    const hasSteppedBelow = layouts[layouts.length - 1]?.zoneLayouts.every(
      ({ greatestSetbackMm }) => greatestSetbackMm <= setbackMm,
    );
    if (hasSteppedBelow) continue;
    layouts.push(
      createLayout(
        framings.map((framing) => layOutBeams(framing, setbackMm)),
        houseEdges,
        settings,
      ),
    );
  }
  return layouts.reduce((best, layout) => (isBetterLayout(layout, best, settings) ? layout : best));
}

function chooseZoneFraming(
  region: ZoneRegion,
  houseEdges: OutlineEdge[],
  settings: FrameSettings,
): ZoneFraming {
  const framings = listJoistDirections(region).map((direction) =>
    createZoneFraming(region, direction, settings),
  );
  if (framings.length === 1) return framings[0];
  const setbackMm = settings.structure.cantileverMm ?? STARTING_SETBACKS_MM[0];
  return framings
    .map((framing) => ({
      framing,
      layout: createLayout([layOutBeams(framing, setbackMm)], houseEdges, settings),
    }))
    .reduce((best, candidate) =>
      isBetterLayout(candidate.layout, best.layout, settings) ? candidate : best,
    ).framing;
}

export function chooseLayout(section: Section, settings: FrameSettings): SectionLayout {
  const houseEdges = getRegionEdges(section).filter((edge) => edge.isHouseEdge);
  const framings = splitIntoZones(section).map((region) => {
    const framing = chooseZoneFraming(region, houseEdges, settings);
    // Boards must cross the joists, so boards at 90° turn them.
    return section.decking.boardAngleDeg === 90
      ? createZoneFraming(region, getNormal(framing.zone.axes.yAxis), settings)
      : framing;
  });
  const layout = chooseSetback(framings, houseEdges, settings);
  movePostsInside(layout.posts, section, settings);
  return layout;
}
