import { addPoints, getDirection, getNormal, subtractPoints } from '../geometry/point';
import { getRings } from '../geometry/polygon';
import type { Section } from '../project/sectionSchema';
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

function createFootingLabels(footings: readonly MarkedFooting[]): Label[] {
  return footings.map(({ mark, centerMm, diameterMm }) => ({
    text: mark,
    anchor: centerMm,
    standoffMm: diameterMm / 2,
  }));
}

function createDatumLabels({ start, end, startMark, endMark }: Baseline): Label[] {
  const direction = getDirection(start, end);
  const inward = getNormal(direction);
  return [
    { text: startMark, anchor: start, preferredSide: addPoints(inward, direction) },
    { text: endMark, anchor: end, preferredSide: subtractPoints(inward, direction) },
  ].map((label) => ({ ...label, standoffMm: DATUM_RADIUS_MM }));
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
    dimensions: createFramingPlanDimensions(source),
    labels: [
      ...baselines.flatMap(createDatumLabels),
      ...createFootingLabels(footings),
      ...createCornerLabels(sections),
    ],
    protectedShapes: footings.map(({ centerMm, diameterMm }) =>
      createDiamond(centerMm, diameterMm / 2),
    ),
  });
}
