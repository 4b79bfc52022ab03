import type { Rings } from '../../geometry/halfPlane';
import { getRings } from '../../geometry/polygon';
import type { StairLayout } from '../../model/stairs/stairLayout';
import type { Section } from '../../project/sectionSchema';
import { getBoxCenter, getBoxRadius, type Box } from '../box';
import { buildMesh } from '../buildMesh';
import { CONTEXT_LAYERS, type ContextLayer } from '../layers';
import type { Mesh } from '../mesh';
import { createCylinderShape, type SolidDefinition } from '../solidShape';
import { defineHouseSolids } from './houseSolids';
import { findHouseWalls } from './houseWalls';
import { layOutWings } from './houseWings';

/** Just under grade, so that the top of a landing pad is not in the same plane. */
const GROUND_TOP_MM = -20;
const SOIL_TOP_MM = GROUND_TOP_MM - 1;
const GROUND_TO_DECK_RADIUS_RATIO = 1.5;
const GROUND_MARGIN_MM = 3500;
const SOIL_TO_FOOTING_DEPTH_RATIO = 2.5;

function defineGroundSolids(deckBoundsMm: Box): SolidDefinition<ContextLayer>[] {
  const { x, z } = getBoxCenter(deckBoundsMm);
  const center = { x, y: z };
  const diameterMm =
    2 * (getBoxRadius(deckBoundsMm) * GROUND_TO_DECK_RADIUS_RATIO + GROUND_MARGIN_MM);
  const soilBottomMm = deckBoundsMm.min.y * SOIL_TO_FOOTING_DEPTH_RATIO;
  return [
    {
      layer: 'ground',
      material: 'grass',
      shape: createCylinderShape(center, diameterMm, SOIL_TOP_MM, GROUND_TOP_MM),
    },
    {
      layer: 'soil',
      material: 'soil',
      shape: createCylinderShape(center, diameterMm, soilBottomMm, SOIL_TOP_MM),
    },
  ];
}

/** The ground, and a house behind the house edges, if there are any. */
export function buildContextMesh(
  sections: readonly Section[],
  stairs: readonly StairLayout[],
  deckBoundsMm: Box,
): Mesh<ContextLayer> {
  const obstacles: Rings[] = [
    ...sections.map((section) => getRings(section)),
    ...stairs.map(({ footprint }) => [footprint]),
    ...stairs.flatMap(({ landingPad }) => (landingPad ? [[landingPad.outline]] : [])),
  ];
  const wings = layOutWings(findHouseWalls(sections), obstacles);
  return buildMesh(CONTEXT_LAYERS, [
    ...defineGroundSolids(deckBoundsMm),
    ...defineHouseSolids(wings, GROUND_TOP_MM),
  ]);
}
