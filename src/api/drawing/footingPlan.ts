import {
  addPoints,
  getDirection,
  getDistance,
  getNormal,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { getBounds, getRings } from '../geometry/polygon';
import { getDistanceToSegment, intersectLines, type Segment } from '../geometry/segment';
import type { FrameLayout } from '../model/framing/frame';
import type { Section } from '../project/sectionSchema';
import { isAtMost } from '../units/tolerance';
import {
  createDrawing,
  createLayer,
  type Drawing,
  type DrawingSource,
  type Label,
} from './drawing';
import { createDiamond, createFootingLayer, createFramingPlanDimensions } from './framingPlan';
import { createHouseLayer, getWallFootprint, getWallLines } from './houseWalls';
import { createMemberLayers } from './memberLayers';
import { getPlanSilhouette } from './silhouettes';
import {
  listBaselines,
  listMarkedCorners,
  listMarkedFootings,
  type Baseline,
  type MarkedFooting,
} from './siteLayout';
import { createPadLayer } from './stairSymbols';

const DATUM_RADIUS_MM = 45;
/** More than a ledger's thickness, or than a post's offset from its beam's centerline. */
const MAX_SITE_LINE_OFFSET_MM = 100;

function createCornerLabels(sections: readonly Section[]): Label[] {
  return listMarkedCorners(sections).map(({ mark, point, outward }) => ({
    text: mark,
    anchor: point,
    standoffMm: 0,
    preferredSide: outward,
  }));
}

/** Names the corners that schedules and tape marks refer to. */
export function addCornerLabels(plan: Drawing, sections: readonly Section[]): Drawing {
  return { ...plan, labels: [...plan.labels, ...createCornerLabels(sections)] };
}

/** The deck's marks are set toward its middle and the stairs' away from it, to keep them apart. */
function createFootingLabels(
  { project, model }: DrawingSource,
  footings: readonly MarkedFooting[],
): Label[] {
  const { minX, minY, maxX, maxY } = getBounds(project.sections.flatMap(({ outline }) => outline));
  return footings.map(({ mark, centerMm, diameterMm }, index) => {
    const sign = index < model.footings.length ? 1 : -1;
    const preferredSide = {
      x: isAtMost(centerMm.x, (minX + maxX) / 2) ? sign : -sign,
      y: isAtMost(centerMm.y, (minY + maxY) / 2) ? sign : -sign,
    };
    return { text: mark, anchor: centerMm, standoffMm: diameterMm / 2, preferredSide };
  });
}

function createDatumLabels({ start, end, startMark, endMark, isLedger }: Baseline): Label[] {
  const direction = getDirection(start, end);
  // Behind a ledger is the house, and inside a freestanding frame's corners are its footings.
  const side = getNormal(isLedger ? direction : getDirection(end, start));
  return [
    { text: startMark, anchor: start, preferredSide: addPoints(side, direction) },
    { text: endMark, anchor: end, preferredSide: subtractPoints(side, direction) },
  ].map((label) => ({ ...label, standoffMm: DATUM_RADIUS_MM }));
}

/**
 * A joist spans from the ledger's face to a beam's center, but a footing is set out from the wall
 * to its own center, which can be inside an edge beam's.
 */
function alignBaysWithSite(frame: FrameLayout): FrameLayout {
  const bearings = [
    ...(frame.ledger?.lines ?? []).map((line) => ({ line, siteLine: line })),
    ...frame.beamLines.map((line) => ({
      line,
      siteLine: { start: line.postCenters[0], end: line.postCenters[line.postCenters.length - 1] },
    })),
  ];
  function alignPoint(point: Point, bay: Segment): Point {
    const isNear = (distanceMm: number): boolean => distanceMm < MAX_SITE_LINE_OFFSET_MM;
    return (
      bearings
        .filter(({ line }) => isNear(getDistanceToSegment(point, line)))
        .map(({ siteLine }) => intersectLines(bay, siteLine))
        .find((crossing) => crossing && isNear(getDistance(crossing, point))) ?? point
    );
  }
  const zones = frame.zones.map((zone) => ({
    ...zone,
    governingJoistBays: zone.governingJoistBays.map((bay) => ({
      start: alignPoint(bay.start, bay),
      end: alignPoint(bay.end, bay),
    })),
  }));
  return { ...frame, zones };
}

/** The footings and posts from above, with the baselines and corners that locate them. */
export function drawFootingPlan(source: DrawingSource): Drawing {
  const { project, model, t } = source;
  const { sections } = project;
  const footings = listMarkedFootings(model);
  const baselines = listBaselines(source);
  return createDrawing({
    title: t('drawing.titles.footing'),
    summary: t('drawing.titles.footing'),
    layers: [
      createHouseLayer(getWallLines(sections).map(getWallFootprint), sections),
      createPadLayer(model.stairs),
      createFootingLayer(footings),
      createLayer('symbol', {
        polygons: [
          ...sections.flatMap(getRings),
          ...model.stairs.map(({ footprint }) => footprint),
        ],
        lines: model.frames.flatMap(({ beamLines }) => beamLines),
      }),
      ...createMemberLayers(model.members, [['post', 'post', 'stair_post']], getPlanSilhouette),
      createLayer('datum', {
        lines: baselines,
        circles: baselines
          .flatMap(({ start, end }) => [start, end])
          .map((center) => ({ center, radiusMm: DATUM_RADIUS_MM })),
      }),
    ],
    dimensions: createFramingPlanDimensions({
      ...source,
      model: { ...model, frames: model.frames.map(alignBaysWithSite) },
    }),
    labels: [
      ...baselines.flatMap(createDatumLabels),
      ...createFootingLabels(source, footings),
      ...createCornerLabels(sections),
    ],
    protectedShapes: footings.map(({ centerMm, diameterMm }) =>
      createDiamond(centerMm, diameterMm / 2),
    ),
  });
}
