import { groupBy } from '../collections';
import { ANGLE_TOLERANCE_RAD } from '../geometry/angle';
import { getDirection, getDistance, getNormal, movePoint, type Point } from '../geometry/point';
import { getRings } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../lumber/sizes';
import type { Footing } from '../model/footing';
import type { Member } from '../model/member';
import { clearObstacles, createOverallDimensions } from './dimensions';
import {
  createDrawing,
  createLayer,
  type Dimension,
  type Drawing,
  type DrawingLayer,
  type DrawingSource,
} from './drawing';
import { createFrameDimensions } from './framingDimensions';
import { createFramingLabels } from './framingLabels';
import { createHouseLayer, getWallFootprint, getWallLines } from './houseWalls';
import { createMemberLayers, listFailingMembers, type LayerOrder } from './memberLayers';
import { getPlanSilhouette } from './silhouettes';

/** Posts are drawn over the beams that hide them, as is usual on a framing plan. */
const FRAME_LAYERS: LayerOrder = [
  ['brace', 'brace'],
  ['beam', 'beam'],
  ['blocking', 'blocking'],
  ['joist', 'joist', 'stringer', 'stair_header', 'stair_plate'],
  ['rim', 'rim'],
  ['ledger', 'ledger'],
  ['guard', 'guard_post'],
  ['post', 'post', 'stair_post'],
];
const FRAME_TYPES = new Set(FRAME_LAYERS.flatMap(([, ...types]) => types));

const SPLICE_MARK_HALF_LENGTH_MM = 5 * LUMBER_THICKNESS_MM;
const TIE_SYMBOL_RADIUS_MM = 85;

/** A line across the beam wherever two pieces of a ply meet end to end. */
function listSpliceMarks(members: readonly Member[]): Segment[] {
  const pieceEnds = members
    .filter(({ type }) => type === 'beam')
    .flatMap(({ startMm, endMm }) => {
      const direction = getDirection(startMm, endMm);
      return [startMm, endMm].map((point) => ({ point, direction }));
    });
  const joints = groupBy(pieceEnds, ({ point }) =>
    [point.x, point.y, point.z].map(Math.round).join(),
  );
  return [...joints.values()]
    .filter(
      (ends) =>
        ends.length === 2 &&
        getDistance(ends[0].direction, ends[1].direction) < ANGLE_TOLERANCE_RAD,
    )
    .map(([{ point, direction }]) => ({
      start: movePoint(point, getNormal(direction), -SPLICE_MARK_HALF_LENGTH_MM),
      end: movePoint(point, getNormal(direction), SPLICE_MARK_HALF_LENGTH_MM),
    }));
}

export function createDiamond({ x, y }: Point, radiusMm: number): Point[] {
  return [
    { x, y: y - radiusMm },
    { x: x + radiusMm, y },
    { x, y: y + radiusMm },
    { x: x - radiusMm, y },
  ];
}

export function createFootingLayer(footings: readonly Footing[]): DrawingLayer {
  return createLayer('footing', {
    circles: footings.map(({ centerMm, diameterMm }) => ({
      center: centerMm,
      radiusMm: diameterMm / 2,
    })),
  });
}

/** Spans, post spacing and the overall size. */
export function createFramingPlanDimensions({ project, model }: DrawingSource): Dimension[] {
  const { sections, units } = project;
  const walls = getWallLines(sections).map(getWallFootprint);
  const obstacles = [...walls, ...model.stairs.map(({ footprint }) => footprint)];
  return [
    ...createFrameDimensions(model.frames, units).map((dimension) =>
      clearObstacles(dimension, walls),
    ),
    ...createOverallDimensions(sections, units).map((dimension) =>
      clearObstacles(dimension, obstacles),
    ),
  ];
}

/** The frame and its footings from above, with the members of failing checks highlighted. */
export function drawFramingPlan(source: DrawingSource): Drawing {
  const { project, model, t } = source;
  const { sections } = project;
  const walls = getWallLines(sections).map(getWallFootprint);
  const footings = [...model.footings, ...model.stairs.flatMap((stair) => stair.footings)];
  const failingMembers = listFailingMembers(model).filter(({ type }) => FRAME_TYPES.has(type));
  const tieSymbols = model.frames
    .flatMap(({ ledger }) => ledger?.lateralTiePoints ?? [])
    .map((point) => createDiamond(point, TIE_SYMBOL_RADIUS_MM));
  const posts = model.members.filter(({ type }) => type === 'post');

  return createDrawing({
    title: t('drawing.titles.framing'),
    summary: t('drawing.summaries.framing', {
      joistCount: model.members.filter(({ type }) => type === 'joist').length,
      beamCount: model.frames.flatMap(({ beamLines }) => beamLines).length,
      footingCount: model.footings.length,
      failingCount: failingMembers.length,
    }),
    layers: [
      createHouseLayer(walls, sections),
      createFootingLayer(footings),
      ...createMemberLayers(model.members, FRAME_LAYERS, getPlanSilhouette),
      createLayer('failing', { polygons: failingMembers.map(getPlanSilhouette) }),
      createLayer('symbol', { polygons: sections.flatMap(getRings) }),
      createLayer('splice', { lines: listSpliceMarks(model.members) }),
      createLayer('lateral_tie', { polygons: tieSymbols }),
    ],
    dimensions: createFramingPlanDimensions(source),
    labels: createFramingLabels(source),
    protectedShapes: [...posts.map(getPlanSilhouette), ...tieSymbols],
  });
}
