import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getPlanRectangle, type LocalAxes } from '../../geometry/localAxes';
import { getBounds, type Bounds } from '../../geometry/polygon';
import type { Range } from '../../units/range';
import type { UnmarkedMember } from '../member';

/** A spatial hash of members whose profile is their plan footprint. */
export type FramingIndex = Map<number, { member: UnmarkedMember; bounds: Bounds }[]>;

const CELL_SIZE_MM = 1200;
/** More cells than fit across any valid project. */
const CELLS_PER_ROW = 8192;

function getCellKeys({ minX, minY, maxX, maxY }: Bounds): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(minY / CELL_SIZE_MM); row * CELL_SIZE_MM <= maxY; row++) {
    for (let column = Math.floor(minX / CELL_SIZE_MM); column * CELL_SIZE_MM <= maxX; column++) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

export function addToIndex(index: FramingIndex, member: UnmarkedMember): void {
  const entry = { member, bounds: getBounds(member.profile.pointsMm) };
  for (const key of getCellKeys(entry.bounds)) {
    const cell = index.get(key);
    if (cell) cell.push(entry);
    else index.set(key, [entry]);
  }
}

/** Indexes the level and plumb members that reach into the range of heights. */
export function createFramingIndex(
  members: readonly UnmarkedMember[],
  heightsMm: Range,
): FramingIndex {
  const index: FramingIndex = new Map();
  for (const member of members) {
    const { pointsMm, extrusionMm } = member.profile;
    const bottomMm = pointsMm[0].z;
    const overlapMm =
      Math.min(bottomMm + extrusionMm.z, heightsMm.max) - Math.max(bottomMm, heightsMm.min);
    if (overlapMm > CONTACT_TOLERANCE_MM) addToIndex(index, member);
  }
  return index;
}

/** Every member that overlaps the local rectangle, and some that are only near it. */
export function findNearbyMembers(
  index: FramingIndex,
  axes: LocalAxes,
  localBounds: Bounds,
): Set<UnmarkedMember> {
  const members = new Set<UnmarkedMember>();
  const planBounds = getBounds(getPlanRectangle(axes, localBounds));
  const { minX, minY, maxX, maxY } = planBounds;
  for (const key of getCellKeys(planBounds)) {
    for (const { member, bounds } of index.get(key) ?? []) {
      if (bounds.minX < maxX && bounds.maxX > minX && bounds.minY < maxY && bounds.maxY > minY)
        members.add(member);
    }
  }
  return members;
}
