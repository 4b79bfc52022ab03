import { findMaxBy } from '../../collections';
import { getPlanRectangle } from '../../geometry/localAxes';
import { getSegmentLength } from '../../geometry/segment';
import type { ContextLayer } from '../layers';
import { createUprightShape, type SolidDefinition, type SolidShape } from '../solidShape';
import { defineOpenings } from './houseOpenings';
import { expandBounds, type HouseWing } from './houseWings';

const STORY_HEIGHT_MM = 2650;
const MAX_FOUNDATION_HEIGHT_MM = 300;
const EAVE_OVERHANG_MM = 250;
const FASCIA_HEIGHT_MM = 140;
const ROOF_SLOPE = 6 / 12;
const RIDGE_WIDTH_MM = 40;

function createHipRoofShape(
  { axes, bounds }: HouseWing,
  bottomMm: number,
  overhangMm: number,
): SolidShape {
  const eaves = expandBounds(bounds, overhangMm);
  const runMm = (Math.min(eaves.maxX - eaves.minX, eaves.maxY - eaves.minY) - RIDGE_WIDTH_MM) / 2;
  return createUprightShape(
    getPlanRectangle(axes, eaves),
    bottomMm,
    bottomMm + runMm * ROOF_SLOPE,
    getPlanRectangle(axes, expandBounds(eaves, -runMm)),
  );
}

/** A generic house whose floor is level with the highest section against it. */
export function defineHouseSolids(
  wings: readonly HouseWing[],
  groundMm: number,
): SolidDefinition<ContextLayer>[] {
  const floorMm = Math.max(
    ...wings.flatMap(({ wall }) => wall.edges.map(({ elevationMm }) => elevationMm)),
  );
  const foundationTopMm = Math.min(floorMm, MAX_FOUNDATION_HEIGHT_MM);
  const wallTopMm = floorMm + STORY_HEIGHT_MM;
  const fasciaTopMm = wallTopMm + FASCIA_HEIGHT_MM;
  const doorWing = findMaxBy(wings, ({ wall }) => getSegmentLength(wall));

  return wings.flatMap((wing): SolidDefinition<ContextLayer>[] => {
    const footprint = getPlanRectangle(wing.axes, wing.bounds);
    const eaves = getPlanRectangle(wing.axes, expandBounds(wing.bounds, EAVE_OVERHANG_MM));
    return [
      {
        layer: 'house',
        material: 'concrete',
        shape: createUprightShape(footprint, groundMm, foundationTopMm),
      },
      {
        layer: 'house',
        material: 'siding',
        shape: createUprightShape(footprint, foundationTopMm, wallTopMm),
      },
      ...defineOpenings(wing, wing === doorWing),
      // Shows from above, where the roof layer is hidden because its eaves would cover the ledger.
      { layer: 'house', material: 'shingles', shape: createHipRoofShape(wing, wallTopMm, 0) },
      { layer: 'roof', material: 'trim', shape: createUprightShape(eaves, wallTopMm, fasciaTopMm) },
      {
        layer: 'roof',
        material: 'shingles',
        shape: createHipRoofShape(wing, fasciaTopMm, EAVE_OVERHANG_MM),
      },
    ];
  });
}
