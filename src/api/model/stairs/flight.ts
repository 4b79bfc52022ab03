import type { LocalAxes } from '../../geometry/localAxes';
import type { OutlineEdge } from '../../geometry/outline';
import type { Stair } from '../../project/projectSchema';
import type { Section } from '../../project/sectionSchema';
import type { TreadBoards } from './treadBoards';

export const SIDE_NAMES = ['start', 'end'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

export interface FlightSide {
  name: SideName;
  /** From the top of the flight; null against the house or the deck, where the side is not open. */
  dropMm: number | null;
  hasGuard: boolean;
  hasHandrail: boolean;
  /** True under a guard, and on an open side whose handrail has nothing else to hang from. */
  hasPosts: boolean;
}

/** A stair's position and steps, before any piece is cut. */
export interface FlightGeometry {
  stair: Stair;
  section: Section;
  edge: OutlineEdge;
  /** x runs out from the deck's edge, and the clear width spans y from 0 to `stair.widthMm`. */
  axes: LocalAxes;
  offsetMm: number;
  riseMm: number;
  runMm: number;
  riserCount: number;
  riserMm: number;
  /** The fall per unit of run. */
  slope: number;
  /** The foot of the flight above grade. */
  bottomMm: number;
  /** Null when the flight ends on grade. */
  landingSection: Section | null;
  treadBoards: TreadBoards;
}

export interface Flight extends FlightGeometry {
  sides: FlightSide[];
}
