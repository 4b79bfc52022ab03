import { findMaxBy } from '../collections';
import { ANGLE_TOLERANCE_RAD } from '../geometry/angle';
import { getCrossProduct, type Point } from '../geometry/point';
import { getBounds, getRings, getRingSegments, isPointInRegion } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import type { StairLayout } from '../model/stairs/stairLayout';
import type { Section } from '../project/sectionSchema';
import { formatArea } from '../units/formatArea';
import { formatLength } from '../units/formatLength';
import { clearObstacles, createEdgeDimensions, createOverallDimensions } from './dimensions';
import {
  createDrawing,
  createLayer,
  type Dimension,
  type Drawing,
  type DrawingSource,
  type Label,
} from './drawing';
import { createHouseLabels, createHouseLayer, getWallFootprint, getWallLines } from './houseWalls';
import { createMemberLayers, type LayerOrder } from './memberLayers';
import { getPlanSilhouette } from './silhouettes';
import { createStairLabel, createStairLayers, createStairWidthDimension } from './stairSymbols';

const GUARD_LAYERS: LayerOrder = [
  ['guard', 'rail_cap', 'handrail'],
  ['guard_post', 'guard_post'],
];

/** Where a level's label is tried, across its bounds. The center is first, so it wins a tie. */
const LABEL_FRACTIONS = [0.5, 0.3, 0.7, 0.12, 0.88];

/** A point on the section that is well away from its edges and from stairs. */
function findOpenPoint(section: Section, stairs: readonly StairLayout[]): Point {
  const { minX, minY, maxX, maxY } = getBounds(section.outline);
  const segments = [...getRings(section), ...stairs.map(({ footprint }) => footprint)].flatMap(
    getRingSegments,
  );
  const candidates = LABEL_FRACTIONS.flatMap((xFraction) =>
    LABEL_FRACTIONS.map((yFraction) => ({
      x: minX + (maxX - minX) * xFraction,
      y: minY + (maxY - minY) * yFraction,
    })),
  ).filter((point) => isPointInRegion(point, section));
  const getClearanceMm = (point: Point): number =>
    Math.round(Math.min(...segments.map((segment) => getDistanceToSegment(point, segment))));
  return findMaxBy(candidates, getClearanceMm) ?? section.outline[0];
}

function createLevelLabels({ project, model, t }: DrawingSource): Label[] {
  return project.sections.map((section, index) => ({
    text: t(project.sections.length > 1 ? 'drawing.levelHeight' : 'drawing.height', {
      number: index + 1,
      height: formatLength(section.elevationMm, project.units),
    }),
    anchor: findOpenPoint(section, model.stairs),
    target: { kind: 'height', sectionId: section.id },
  }));
}

function isSameMeasurement(first: Dimension, second: Dimension): boolean {
  return (
    first.text === second.text &&
    Math.abs(getCrossProduct(first.normal, second.normal)) < ANGLE_TOLERANCE_RAD
  );
}

/** The finished deck from above. */
export function drawDeckPlan(source: DrawingSource): Drawing {
  const { project, model, t } = source;
  const { sections, units } = project;
  const rings = sections.flatMap(getRings);
  const wallLines = getWallLines(sections);
  const walls = wallLines.map(getWallFootprint);
  const obstacles = [
    ...walls,
    ...model.stairs.map(({ footprint, landingPad }) => [
      ...footprint,
      ...(landingPad?.outline ?? []),
    ]),
  ];
  const edgeDimensions = createEdgeDimensions(sections, units);
  const [width, depth] = createOverallDimensions(sections, units);
  const overallDimensions = [width, depth].filter(
    (overall) => !edgeDimensions.some((dimension) => isSameMeasurement(dimension, overall)),
  );
  return createDrawing({
    title: t('drawing.titles.deck'),
    summary: t('drawing.summaries.deck', {
      shape: t(`shapes.types.${project.shape.type}`),
      width: width.text,
      depth: depth.text,
      area: formatArea(model.areaMm2, units),
    }),
    layers: [
      createHouseLayer(walls, sections),
      createLayer('deck', { polygons: rings }),
      createLayer('board', {
        polygons: model.members
          .filter(({ type }) => type === 'board' || type === 'border')
          .map(getPlanSilhouette),
        pitchMm: Math.min(...sections.map(({ decking }) => decking.boardWidthMm)),
      }),
      ...createStairLayers(model.stairs),
      createLayer('outline', { polygons: rings }),
      ...createMemberLayers(model.members, GUARD_LAYERS, getPlanSilhouette),
    ],
    dimensions: [
      ...model.stairs.map((stair) => createStairWidthDimension(stair, units)),
      ...[...edgeDimensions, ...overallDimensions].map((dimension) =>
        clearObstacles(dimension, obstacles),
      ),
    ],
    labels: [
      ...createLevelLabels(source),
      ...model.stairs.map((stair) => createStairLabel(stair, t)),
      ...createHouseLabels(wallLines, t),
    ],
  });
}
