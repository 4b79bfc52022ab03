import { findMaxBy, groupBy } from '../collections';
import { getBoundsRing } from '../geometry/localAxes';
import { getDotProduct, getNormal, type Point } from '../geometry/point';
import { BOARD_THICKNESS_MM } from '../lumber/sizes';
import { PIER_DIAMETER_MM, type Footing } from '../model/footing';
import type { GuardRun } from '../model/guards/guardRun';
import type { Member } from '../model/member';
import type { StairLayout } from '../model/stairs/stairLayout';
import type { Section } from '../project/sectionSchema';
import { formatLength } from '../units/formatLength';
import type { Range } from '../units/range';
import { isGreaterThan } from '../units/tolerance';
import { DOWN, RIGHT } from './dimensions';
import {
  createDrawing,
  createLayer,
  type Drawing,
  type DrawingLayer,
  type DrawingSource,
} from './drawing';
import { createElevationDimensions, getExtentMm } from './elevationDimensions';
import { getWallFootprint, getWallLines } from './houseWalls';
import { createMemberLayers, type LayerOrder } from './memberLayers';
import { findNearestEdge } from './sectionEdges';
import { getSilhouette } from './silhouettes';

/** The plan direction that runs to the right on the page. The side is seen from the left. */
const PAGE_AXES = { front: RIGHT, side: DOWN };
export type ElevationSide = keyof typeof PAGE_AXES;

const WALL_ABOVE_DECK_MM = 1500;
const GROUND_MARGIN_MM = 150;

const GUARD_LAYERS: LayerOrder = [
  ['guard', 'baluster'],
  ['guard', 'rail', 'handrail'],
  ['guard', 'guard_post'],
  ['guard', 'rail_cap'],
];
const SECTION_LAYERS: LayerOrder = [
  ['brace', 'brace'],
  ['post', 'post'],
  ['beam', 'beam'],
  ...GUARD_LAYERS,
  ['ledger', 'ledger'],
  ['joist', 'joist'],
  ['rim', 'rim'],
];
const STAIR_LAYERS: LayerOrder = [
  ['post', 'stair_post'],
  ['joist', 'stair_header', 'stair_plate'],
  ['joist', 'stringer'],
  ['stair', 'riser'],
  ['stair', 'tread'],
  ...GUARD_LAYERS,
];

/** A section or a stair. Nearer parts are painted over farther ones. */
interface Part {
  footprint: readonly Point[];
  layers: DrawingLayer[];
}

function createRectangle({ min, max }: Range, bottomMm: number, topMm: number): Point[] {
  return getBoundsRing({ minX: min, minY: -topMm, maxX: max, maxY: -bottomMm });
}

function projectMembers(
  members: readonly Member[],
  layerOrder: LayerOrder,
  axis: Point,
): DrawingLayer[] {
  return createMemberLayers(members, layerOrder, (member) =>
    getSilhouette(member, (point) => ({ x: getDotProduct(point, axis), y: -point.z })),
  );
}

/** The base and its pier as one outline. */
export function getFootingProfile(footing: Footing, axis: Point): Point[] {
  const { centerMm, diameterMm, depthMm, thicknessMm, pierTopMm } = footing;
  const centerX = getDotProduct(centerMm, axis);
  const pierRadiusMm = Math.min(PIER_DIAMETER_MM, diameterMm) / 2;
  const rightSide = [
    { x: pierRadiusMm, y: -pierTopMm },
    { x: pierRadiusMm, y: depthMm - thicknessMm },
    { x: diameterMm / 2, y: depthMm - thicknessMm },
    { x: diameterMm / 2, y: depthMm },
  ];
  const leftSide = rightSide.map(({ x, y }) => ({ x: -x, y })).reverse();
  return [...rightSide, ...leftSide].map(({ x, y }) => ({ x: centerX + x, y }));
}

function isFacingViewer({ start, end }: GuardRun, axis: Point): boolean {
  return isGreaterThan(getDotProduct(start, axis), getDotProduct(end, axis));
}

/** A baluster behind a nearer guard would show between that guard's own and double them. */
function isHiddenBaluster(
  { type, startMm }: Member,
  runs: readonly GuardRun[],
  axis: Point,
): boolean {
  if (type !== 'baluster') return false;
  const ownRun = findNearestEdge(runs, startMm);
  if (ownRun && isFacingViewer(ownRun, axis)) return false;
  const x = getDotProduct(startMm, axis);
  return runs.some(
    ({ start, end }) => getDotProduct(end, axis) <= x && x <= getDotProduct(start, axis),
  );
}

function createSectionPart(
  section: Section,
  members: readonly Member[],
  runs: readonly GuardRun[],
  axis: Point,
): Part {
  const { id, outline, elevationMm, decking } = section;
  const sectionRuns = runs.filter(({ sectionId }) => sectionId === id);
  const visibleMembers = members.filter(
    (member) => member.sectionId === id && !isHiddenBaluster(member, sectionRuns, axis),
  );
  const boardBottomMm = elevationMm - BOARD_THICKNESS_MM[decking.boardThickness];
  const boards = createRectangle(getExtentMm(outline, axis), boardBottomMm, elevationMm);
  return {
    footprint: outline,
    layers: [
      ...projectMembers(visibleMembers, SECTION_LAYERS, axis),
      createLayer('deck', { polygons: [boards] }),
      createLayer('outline', { polygons: [boards] }),
    ],
  };
}

function createStairPart(
  { footprint, landingPad: pad }: StairLayout,
  members: readonly Member[],
  axis: Point,
): Part {
  const polygons = pad
    ? [createRectangle(getExtentMm(pad.outline, axis), pad.topMm - pad.thicknessMm, pad.topMm)]
    : [];
  return {
    footprint,
    layers: [createLayer('concrete', { polygons }), ...projectMembers(members, STAIR_LAYERS, axis)],
  };
}

function createPartLayers({ project, model }: DrawingSource, axis: Point): DrawingLayer[] {
  const membersByStairId = groupBy(model.members, ({ stairId }) => stairId);
  const deckMembers = membersByStairId.get(undefined) ?? [];
  function getNearnessMm({ footprint }: Part): number {
    const { min, max } = getExtentMm(footprint, getNormal(axis));
    return (min + max) / 2;
  }
  return [
    ...project.sections.map((section) =>
      createSectionPart(section, deckMembers, model.guardRuns, axis),
    ),
    ...model.stairs.map((stair) =>
      createStairPart(stair, membersByStairId.get(stair.stairId) ?? [], axis),
    ),
  ]
    .sort((first, second) => getNearnessMm(first) - getNearnessMm(second))
    .flatMap(({ layers }) => layers);
}

/** The deck from the yard or from its left, with its footings below grade. */
export function drawElevation(source: DrawingSource, side: ElevationSide): Drawing {
  const { project, model, t } = source;
  const { sections, units } = project;
  const axis = PAGE_AXES[side];
  const heightMm = Math.max(...sections.map(({ elevationMm }) => elevationMm));
  const footings = [...model.footings, ...model.stairs.flatMap((stair) => stair.footings)];
  const footingDepthMm = findMaxBy(footings, ({ depthMm }) => depthMm)?.depthMm ?? 0;
  const wallCorners = getWallLines(sections).flatMap(getWallFootprint);
  const walls =
    wallCorners.length > 0
      ? [createRectangle(getExtentMm(wallCorners, axis), 0, heightMm + WALL_ABOVE_DECK_MM)]
      : [];
  const drawing = createDrawing({
    title: t(`drawing.titles.${side}`),
    summary: t('drawing.summaries.elevation', {
      title: t(`drawing.titles.${side}`),
      height: formatLength(heightMm, units),
      depth: formatLength(footingDepthMm, units),
    }),
    layers: [
      createLayer('house', { polygons: walls }),
      createLayer('footing', {
        polygons: footings.map((footing) => getFootingProfile(footing, axis)),
      }),
      ...createPartLayers(source, axis),
    ],
    dimensions: [],
    labels: [],
  });
  const minX = drawing.bounds.minX - GROUND_MARGIN_MM;
  const maxX = drawing.bounds.maxX + GROUND_MARGIN_MM;
  const ground = createLayer('ground', {
    lines: [{ start: { x: minX, y: 0 }, end: { x: maxX, y: 0 } }],
  });
  return {
    ...drawing,
    layers: [...drawing.layers, ground],
    dimensions: createElevationDimensions(source, axis, drawing.bounds),
    bounds: { ...drawing.bounds, minX, maxX },
  };
}
