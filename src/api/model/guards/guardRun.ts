import type { Segment } from '../../geometry/segment';

/** A continuous length of level guard along one edge. */
export interface GuardRun extends Segment {
  sectionId: string;
  edgeId: string;
}
