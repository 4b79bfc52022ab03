import type { Point } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';

/** The balusters between two posts. */
export interface GuardBay {
  /** The level distance between the posts' faces. */
  openingMm: number;
  balusterCount: number;
  /** The level clear gap, which is the same throughout the bay. */
  gapMm: number;
  /**
   * Cumulative, unrounded tape marks along the rail, from the first post's face to the near side of
   * each baluster. On a stair they follow the slope.
   */
  balusterMarksMm: number[];
}

/** A continuous length of level guard along one edge. The segment lies on the edge. */
export interface GuardRun extends Segment {
  sectionId: string;
  edgeId: string;
  /** The top of the cap above the boards. */
  heightMm: number;
  /** From `start` to `end`. A corner post is listed in both of its runs. */
  postCenters: Point[];
  bays: GuardBay[];
}
