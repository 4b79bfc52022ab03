import { findMaxBy } from '../../collections';
import { getLocalPoint, getPlanRectangle, type LocalAxes } from '../../geometry/localAxes';
import { getMidpoint, getSegmentLength } from '../../geometry/segment';
import type { ContextLayer } from '../layers';
import { createUprightShape, type SolidDefinition } from '../solidShape';
import type { HouseWing } from './houseWings';

interface Opening {
  widthMm: number;
  /** Above the floor. */
  sillMm: number;
}

const PATIO_DOOR: Opening = { widthMm: 1800, sillMm: 20 };
const WINDOW: Opening = { widthMm: 1050, sillMm: 1100 };
const HEAD_HEIGHT_MM = 2150;
const MIN_SPACING_MM = 1800;
const MAX_WINDOWS_PER_SIDE = 4;
const FRAME_WIDTH_MM = 90;
const FRAME_PROJECTION_MM = 20;
const GLASS_PROJECTION_MM = 32;

/** A frame with two panes. */
function defineOpening(
  axes: LocalAxes,
  { widthMm, sillMm }: Opening,
  centerX: number,
  floorMm: number,
): SolidDefinition<ContextLayer>[] {
  const minX = centerX - widthMm / 2;
  const maxX = centerX + widthMm / 2;
  const pane = { material: 'glass', maxY: GLASS_PROJECTION_MM, insetMm: FRAME_WIDTH_MM } as const;
  const panels = [
    { material: 'trim', maxY: FRAME_PROJECTION_MM, insetMm: 0, minX, maxX },
    { ...pane, minX: minX + FRAME_WIDTH_MM, maxX: centerX - FRAME_WIDTH_MM / 2 },
    { ...pane, minX: centerX + FRAME_WIDTH_MM / 2, maxX: maxX - FRAME_WIDTH_MM },
  ] as const;
  return panels.map(({ material, insetMm, ...bounds }) => ({
    layer: 'house',
    material,
    shape: createUprightShape(
      getPlanRectangle(axes, { ...bounds, minY: 0 }),
      floorMm + sillMm + insetMm,
      floorMm + HEAD_HEIGHT_MM - insetMm,
    ),
  }));
}

/** A door or a window at the middle of the wall's highest deck edge, and windows on both sides. */
export function defineOpenings(
  { wall, axes }: HouseWing,
  hasDoor: boolean,
): SolidDefinition<ContextLayer>[] {
  const edge = findMaxBy(wall.edges, ({ elevationMm }) => elevationMm) ?? wall.edges[0];
  const edgeLengthMm = getSegmentLength(edge);
  if (edgeLengthMm < WINDOW.widthMm) return [];
  const centerX = getLocalPoint(axes, getMidpoint(edge)).x;
  const windowXs = [WINDOW.widthMm / 2, getSegmentLength(wall) - WINDOW.widthMm / 2].flatMap(
    (limitX) => {
      const lengthMm = Math.abs(limitX - centerX);
      const count = Math.min(Math.floor(lengthMm / MIN_SPACING_MM), MAX_WINDOWS_PER_SIDE);
      const stepMm =
        Math.sign(limitX - centerX) * Math.max(MIN_SPACING_MM, lengthMm / (count + 1 / 2));
      return Array.from({ length: count }, (_, index) => centerX + (index + 1) * stepMm);
    },
  );
  const centerOpening = hasDoor && edgeLengthMm > PATIO_DOOR.widthMm ? PATIO_DOOR : WINDOW;
  return [
    ...defineOpening(axes, centerOpening, centerX, edge.elevationMm),
    ...windowXs.flatMap((x) => defineOpening(axes, WINDOW, x, edge.elevationMm)),
  ];
}
