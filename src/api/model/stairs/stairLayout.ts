import type { Point } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import type { Footing } from '../footing';
import type { GuardBay } from '../guards/guardRun';
import type { ExtrudedProfile } from '../member';

export interface LandingPad {
  outline: Point[];
  /** The walking surface above grade. */
  topMm: number;
  thicknessMm: number;
}

/** Cumulative tape marks of one step. They are unrounded, so each is rounded on its own for display. */
export interface StepMark {
  /** The finished top of the step above the landing. */
  riseMm: number;
  /** The face of its riser, from the face of the bottom riser. */
  runMm: number;
  /** Along the stringer's top edge: the diagonals of this step and all below it. */
  diagonalMm: number;
}

export interface StringerLayout {
  count: number;
  /** The real piece, to the long points. */
  cutLengthMm: number;
  throatMm: number;
  /** The bottom rise as cut: one riser less the tread's thickness. */
  bottomRiseMm: number;
  /** The side view: x runs out from the deck's edge and y is the height above grade. */
  profile: Point[];
}

export interface StairGuardLayout {
  /** The end of `opening` that the guard is on. */
  side: 'start' | 'end';
  /** From the top of the flight down. */
  bays: GuardBay[];
}

/** A stair with no rise or no usable edge has checks but no layout. */
export interface StairLayout {
  stairId: string;
  sectionId: string;
  edgeId: string;
  /** Less than the stored offset when the edge has become too short for that. */
  offsetMm: number;
  widthMm: number;
  totalRiseMm: number;
  totalRunMm: number;
  /** The foot of the flight above grade. */
  bottomMm: number;
  /** Null when the flight ends on grade. */
  landingSectionId: string | null;
  treadCount: number;
  nosingMm: number;
  riserCount: number;
  riserMm: number;
  treadMm: number;
  /** √(rise² + run²). The cut list has the real piece. */
  stringerLengthMm: number;
  /** The clear width, on the section's edge. */
  opening: Segment;
  /** The plan rectangle of the flight. */
  footprint: Point[];
  /** One per riser, from the bottom up. */
  stepMarks: StepMark[];
  /** Null for a single riser, which has no treads. */
  stringer: StringerLayout | null;
  guards: StairGuardLayout[];
  hasHandrail: boolean;
  handrailBrackets: ExtrudedProfile[];
  footings: Footing[];
  /** Null when the flight ends on a lower section. */
  landingPad: LandingPad | null;
}
