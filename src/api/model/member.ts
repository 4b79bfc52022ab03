import type { Point3 } from '../geometry/point';
import type { BoardThickness, LumberSize } from '../lumber/sizes';
import type { Material } from '../lumber/species';
import { MM_PER_INCH } from '../units/conversion';

/** In build order, which is also the order of the cut list. */
export const MEMBER_TYPES = [
  'ledger',
  'post',
  'beam',
  'brace',
  'joist',
  'rim',
  'blocking',
  'board',
  'border',
  'stair_post',
  'stair_header',
  'stringer',
  'stair_plate',
  'riser',
  'tread',
  'guard_post',
  'rail',
  'rail_cap',
  'baluster',
  'handrail',
] as const;
export type MemberType = (typeof MEMBER_TYPES)[number];

/** Deck boards, borders and treads are sized by their nominal thickness and `boardWidthMm`. */
export type MemberSize = LumberSize | BoardThickness | 'handrail';

/** A solid: a simple planar polygon, in either winding, swept along a vector. */
export interface ExtrudedProfile {
  pointsMm: Point3[];
  extrusionMm: Point3;
}

/** One piece of lumber, before part marks are assigned. */
export interface UnmarkedMember {
  /** Unique in the model. */
  id: string;
  sectionId: string;
  /** Set on every piece of a stair, its guards and handrail included. */
  stairId?: string;
  type: MemberType;
  material: Material;
  size: MemberSize;
  /** The width of the stock, on pieces cut from decking. */
  boardWidthMm?: number;
  /** The finished width of a piece that is ripped narrower than its stock. */
  ripWidthMm?: number;
  /** The cut length, to the long points. */
  lengthMm: number;
  /** Saw angles off square at the start and the end; 0 is a square cut. Never negative. */
  cutAnglesDeg: readonly [number, number];
  /** The ends of the centerline. */
  startMm: Point3;
  endMm: Point3;
  profile: ExtrudedProfile;
}

export interface Member extends UnmarkedMember {
  /** Shared by identical pieces, such as J1. Plans, the cut list and the viewer all show it. */
  mark: string;
}

export const SQUARE_CUTS: readonly [number, number] = [0, 0];

/** A shorter block splits when it is nailed. */
export const MIN_BLOCK_LENGTH_MM = 2 * MM_PER_INCH;
