import { findMaxBy, findMinBy } from '../../collections';
import { DEGREES_PER_RADIAN } from '../../geometry/angle';
import { getDirection, getDotProduct, getNormal } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import type { DeckLayer } from '../layers';
import { PERSPECTIVE_FIELD_OF_VIEW_DEG, type ViewDirection } from './cameraPose';

export const VIEW_PRESET_IDS = ['isometric', 'top', 'front', 'side', 'understructure'] as const;
export type ViewPresetId = (typeof VIEW_PRESET_IDS)[number];

interface ViewPreset extends Omit<ViewDirection, 'azimuthDeg'> {
  /** The candidates, most preferred first. */
  azimuthsDeg: readonly number[];
  hiddenLayers: readonly DeckLayer[];
  isContextVisible: boolean;
}

/** Both run in the direction of their section's outline. */
export interface ViewFeatures {
  houseWalls: readonly Segment[];
  stairOpenings: readonly Segment[];
}

const FLAT_VIEW = { fieldOfViewDeg: 2, hiddenLayers: [], isContextVisible: true };
const CORNER_VIEW = {
  azimuthsDeg: [38, -38, 142, -142],
  fieldOfViewDeg: PERSPECTIVE_FIELD_OF_VIEW_DEG,
};

export const VIEW_PRESETS: Record<ViewPresetId, ViewPreset> = {
  isometric: { ...CORNER_VIEW, elevationDeg: 30, hiddenLayers: [], isContextVisible: true },
  top: { ...FLAT_VIEW, azimuthsDeg: [0], elevationDeg: 90 },
  front: { ...FLAT_VIEW, azimuthsDeg: [0], elevationDeg: 0 },
  side: { ...FLAT_VIEW, azimuthsDeg: [90, -90], elevationDeg: 0 },
  understructure: {
    ...CORNER_VIEW,
    elevationDeg: -42,
    hiddenLayers: ['guards'],
    isContextVisible: false,
  },
};

/** One wall in the way outweighs every stair. */
const WALL_WEIGHT = 100;
const MIN_FACING_COSINE = 0.01;

/** How many of the outline's `edges` are on the side of the deck that is nearer to the camera. */
function countNearEdges(edges: readonly Segment[], azimuthDeg: number): number {
  const azimuthRad = azimuthDeg / DEGREES_PER_RADIAN;
  const forward = { x: -Math.sin(azimuthRad), y: -Math.cos(azimuthRad) };
  return edges.filter(
    ({ start, end }) =>
      getDotProduct(getNormal(getDirection(start, end)), forward) > MIN_FACING_COSINE,
  ).length;
}

/**
 * Looks from the side where the house is behind the deck and the stairs are in front of it. From
 * below it looks from the opposite side, where no landing pad hides the frame.
 */
export function getPresetDirection(
  presetId: ViewPresetId,
  { houseWalls, stairOpenings }: ViewFeatures,
): ViewDirection {
  const { azimuthsDeg, elevationDeg, fieldOfViewDeg } = VIEW_PRESETS[presetId];
  const scoreAzimuth = (azimuthDeg: number): number =>
    countNearEdges(stairOpenings, azimuthDeg) -
    WALL_WEIGHT * countNearEdges(houseWalls, azimuthDeg);
  const findBestBy = elevationDeg < 0 ? findMinBy : findMaxBy;
  return {
    azimuthDeg: findBestBy(azimuthsDeg, scoreAzimuth) ?? azimuthsDeg[0],
    elevationDeg,
    fieldOfViewDeg,
  };
}
