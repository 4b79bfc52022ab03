import {
  createLocalAxes,
  getBoundsRing,
  getLocalPoint,
  getLocalRing,
  type LocalAxes,
} from '../geometry/localAxes';
import { getDirection, getDotProduct, getNormal, movePoint, type Point } from '../geometry/point';
import { getBounds } from '../geometry/polygon';
import { ACTUAL_SIZES, BOARD_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../lumber/sizes';
import { PIER_DIAMETER_MM } from '../model/footing';
import type { Member } from '../model/member';
import type { StairLayout } from '../model/stairs/stairLayout';
import { getSection } from '../project/getSection';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH, type UnitSystem } from '../units/conversion';
import { formatShortLength } from '../units/formatLength';
import { createDimension, DOWN, LEFT, RIGHT, UP } from './dimensions';
import {
  createDrawing,
  createLayer,
  type Dimension,
  type Drawing,
  type DrawingLayer,
  type DrawingSource,
  type Label,
} from './drawing';
import { createMemberLayers, listFailingMembers, type LayerOrder } from './memberLayers';
import { getSilhouette } from './silhouettes';

const PROFILE_LAYERS: LayerOrder = [
  ['post', 'stair_post'],
  ['joist', 'stringer'],
  ['beam', 'stair_header', 'stair_plate'],
  ['stair', 'riser'],
  ['stair', 'tread'],
];
const PROFILE_TYPES = new Set(PROFILE_LAYERS.flatMap(([, ...types]) => types));

/** How much of the deck behind the flight, and of the landing beyond it, is drawn. */
const CONTEXT_LENGTH_MM = 10 * MM_PER_INCH;
const DRAWN_PIER_DEPTH_MM = 4 * MM_PER_INCH;
/** A taller flight is drawn smaller, so its label needs more room in model millimeters. */
const LABEL_OFFSET_PER_RISE = 0.11;

/** x runs down the flight from the deck's edge. */
export function getProfileAxes({ opening }: StairLayout): LocalAxes {
  return createLocalAxes(opening.start, getNormal(getDirection(opening.end, opening.start)));
}

/** `getSilhouette` takes a linear projection, so the origin is moved afterward. */
export function getSideSilhouette(member: Member, { origin, xAxis }: LocalAxes): Point[] {
  const silhouette = getSilhouette(member, (point) => ({
    x: getDotProduct(point, xAxis),
    y: -point.z,
  }));
  return silhouette.map((point) => movePoint(point, LEFT, getDotProduct(origin, xAxis)));
}

function createBoardLayer(
  { elevationMm, decking }: Section,
  minX: number,
  maxX: number,
): DrawingLayer {
  const maxY = BOARD_THICKNESS_MM[decking.boardThickness] - elevationMm;
  return createLayer('stair', {
    polygons: [getBoundsRing({ minX, minY: -elevationMm, maxX, maxY })],
  });
}

function createDeckEdgeLayers(section: Section): DrawingLayer[] {
  const minY = BOARD_THICKNESS_MM[section.decking.boardThickness] - section.elevationMm;
  const maxY = minY + ACTUAL_SIZES[section.structure.joistSize].depthMm;
  return [
    createLayer('joist', {
      polygons: [getBoundsRing({ minX: -CONTEXT_LENGTH_MM, minY, maxX: 0, maxY })],
    }),
    createLayer('rim', {
      polygons: [getBoundsRing({ minX: -LUMBER_THICKNESS_MM, minY, maxX: 0, maxY })],
    }),
    createBoardLayer(section, -CONTEXT_LENGTH_MM, 0),
  ];
}

function createPierLayer({ footings }: StairLayout, axes: LocalAxes): DrawingLayer {
  return createLayer('concrete', {
    polygons: footings.map(({ centerMm, pierTopMm }) => {
      const minX = getLocalPoint(axes, centerMm).x - PIER_DIAMETER_MM / 2;
      return getBoundsRing({
        minX,
        minY: -pierTopMm,
        maxX: minX + PIER_DIAMETER_MM,
        maxY: Math.max(0, -pierTopMm) + DRAWN_PIER_DEPTH_MM,
      });
    }),
  });
}

/** The lower level's boards, or the ground and the concrete pad. */
function createLandingLayers(
  project: DrawingSource['project'],
  stair: StairLayout,
  axes: LocalAxes,
): DrawingLayer[] {
  const { landingSectionId, landingPad: pad } = stair;
  const maxX = stair.totalRunMm + CONTEXT_LENGTH_MM;
  if (landingSectionId !== null)
    return [createBoardLayer(getSection(project, landingSectionId), 0, maxX)];
  const padBounds = pad && {
    minX: getBounds(getLocalRing(axes, pad.outline)).minX,
    minY: -pad.topMm,
    maxX,
    maxY: pad.thicknessMm - pad.topMm,
  };
  return [
    createLayer('concrete', { polygons: padBounds ? [getBoundsRing(padBounds)] : [] }),
    createLayer('ground', {
      lines: [{ start: { x: -CONTEXT_LENGTH_MM, y: 0 }, end: { x: maxX, y: 0 } }],
    }),
  ];
}

function createProfileDimensions(stair: StairLayout, units: UnitSystem): Dimension[] {
  const { totalRiseMm, totalRunMm, riserMm, treadMm, nosingMm, bottomMm, landingPad } = stair;
  const footY = -bottomMm;
  const topY = footY - totalRiseMm;
  const createText = (lengthMm: number): Pick<Dimension, 'text'> => ({
    text: formatShortLength(lengthMm, units),
  });
  const totalRise = createDimension(
    { x: -CONTEXT_LENGTH_MM, y: topY },
    { x: -CONTEXT_LENGTH_MM, y: footY },
    LEFT,
    units,
    createText(totalRiseMm),
  );
  if (stair.treadCount === 0) return [totalRise];

  const foot = { x: totalRunMm, y: footY };
  // R311.7.5.2 measures a tread from nosing to nosing.
  const topNosing = { x: nosingMm, y: topY };
  const nextNosing = { x: nosingMm + treadMm, y: topY + riserMm };
  return [
    createDimension(
      { x: totalRunMm + nosingMm, y: footY - riserMm },
      foot,
      RIGHT,
      units,
      createText(riserMm),
    ),
    createDimension(topNosing, nextNosing, UP, units, createText(treadMm)),
    totalRise,
    createDimension({ x: 0, y: footY }, foot, DOWN, units, {
      ...createText(totalRunMm),
      clearanceMm: landingPad?.thicknessMm ?? 0,
    }),
  ];
}

/** The stringers' mark, count and size, along the slope and clear of the nosings. */
function createStringerLabel(
  { t }: DrawingSource,
  stair: StairLayout,
  stringers: readonly Member[],
): Label {
  const { totalRiseMm, totalRunMm, riserMm, treadMm, bottomMm } = stair;
  const [{ mark, size }] = stringers;
  const direction = getDirection({ x: 0, y: 0 }, { x: treadMm, y: riserMm });
  const nosingLineMiddle = { x: totalRunMm / 2, y: -bottomMm - (totalRiseMm + riserMm) / 2 };
  return {
    text: t('stairs.profile.stringers', { mark, size, stringerCount: stringers.length }),
    anchor: movePoint(nosingLineMiddle, getNormal(direction), -LABEL_OFFSET_PER_RISE * totalRiseMm),
    direction,
  };
}

/** One flight from the side, descending to the right, without its guards. */
export function drawStairProfile(source: DrawingSource, stair: StairLayout): Drawing {
  const { project, model, t } = source;
  const { units } = project;
  const { stairId } = stair;
  const axes = getProfileAxes(stair);
  const isDrawn = (member: Member): boolean =>
    member.stairId === stairId && PROFILE_TYPES.has(member.type);
  const getPolygon = (member: Member): Point[] => getSideSilhouette(member, axes);
  const members = model.members.filter(isDrawn);
  const stringers = members.filter(({ type }) => type === 'stringer');
  return createDrawing({
    title: t('stairs.profile.title', {
      number: project.stairs.findIndex(({ id }) => id === stairId) + 1,
    }),
    summary: t('stairs.profile.summary', {
      count: stair.riserCount,
      riser: formatShortLength(stair.riserMm, units),
      rise: formatShortLength(stair.totalRiseMm, units),
      run: formatShortLength(stair.totalRunMm, units),
    }),
    layers: [
      createPierLayer(stair, axes),
      ...createLandingLayers(project, stair, axes),
      ...createDeckEdgeLayers(getSection(project, stair.sectionId)),
      ...createMemberLayers(members, PROFILE_LAYERS, getPolygon),
      createLayer('failing', {
        polygons: listFailingMembers(model).filter(isDrawn).map(getPolygon),
      }),
    ],
    dimensions: createProfileDimensions(stair, units),
    labels: stringers.length > 0 ? [createStringerLabel(source, stair, stringers)] : [],
  });
}
