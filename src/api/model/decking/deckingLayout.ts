import type { Point } from '../../geometry/point';

/** The rows of one frame zone, inside any border. */
export interface DeckingZoneLayout {
  boardDirection: Point;
  rowCount: number;
}

export interface DeckingLayout {
  sectionId: string;
  /** The sum over the zones. */
  rowCount: number;
  /** The narrowest row that finishes the boards, at any edge. */
  lastRowWidthMm: number;
  /** In the order of the frame's zones. */
  zones: DeckingZoneLayout[];
}
