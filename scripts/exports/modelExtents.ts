import { listMarkedFootings } from '../../src/api/drawing/siteLayout';
import { addPoints, movePoint } from '../../src/api/geometry/point';
import { getBoundingBox } from '../../src/api/mesh/box';
import { convertPlanPoint } from '../../src/api/mesh/vector3';
import type { DeckModel } from '../../src/api/model/deckModel';
import { PIER_DIAMETER_MM } from '../../src/api/model/footing';
import { MM_PER_METER } from '../../src/api/units/conversion';

/** The corners of the model's bounding box in meters, y up. It does not use the exported mesh. */
export function getModelExtentsM(model: DeckModel): number[] {
  const { min, max } = getBoundingBox([
    ...model.members.flatMap(({ profile: { pointsMm, extrusionMm } }) =>
      pointsMm.flatMap((point) => [
        convertPlanPoint(point, point.z),
        convertPlanPoint(addPoints(point, extrusionMm), point.z + extrusionMm.z),
      ]),
    ),
    ...listMarkedFootings(model).flatMap(({ centerMm, diameterMm, depthMm }) =>
      [-0.5, 0.5].map((side) =>
        convertPlanPoint(
          movePoint(centerMm, { x: side, y: side }, Math.max(diameterMm, PIER_DIAMETER_MM)),
          -depthMm,
        ),
      ),
    ),
    ...model.stairs
      .flatMap(({ landingPad }) => landingPad?.outline ?? [])
      .map((point) => convertPlanPoint(point, 0)),
  ]);
  return [min, max].flatMap(({ x, y, z }) => [x, y, z]).map((lengthMm) => lengthMm / MM_PER_METER);
}
