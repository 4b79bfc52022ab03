import type { Point } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import type { Footing } from '../footing';

export interface LandingPad {
  outline: Point[];
  /** The walking surface above grade. */
  topMm: number;
  thicknessMm: number;
}

export interface StairLayout {
  stairId: string;
  sectionId: string;
  riserCount: number;
  riserMm: number;
  treadMm: number;
  /** √(rise² + run²). The cut list has the real piece. */
  stringerLengthMm: number;
  /** The clear width, on the section's edge. */
  opening: Segment;
  /** The plan rectangle of the flight. */
  footprint: Point[];
  footings: Footing[];
  /** Null when the flight ends on a lower section. */
  landingPad: LandingPad | null;
}
