import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { createLocalAxes, getLocalPoint } from '../../geometry/localAxes';
import type { OutlineEdge } from '../../geometry/outline';
import { ACTUAL_SIZES, LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import { MM_PER_INCH } from '../../units/conversion';
import { isLessThan } from '../../units/tolerance';
import type { JoistLayer } from './fitBlock';
import { findNearbyMembers } from './framingIndex';

/** The rim, side joist or flush beam along an edge. */
export interface EdgeFraming {
  /** From the outline to the first face with room for a guard post behind it. */
  thicknessMm: number;
  /** The depth of the outermost member. */
  depthMm: number;
  memberIds: string[];
}

const SEARCH_DEPTH_MM = 12 * MM_PER_INCH;

export function findEdgeFraming({ section, index }: JoistLayer, edge: OutlineEdge): EdgeFraming {
  const axes = createLocalAxes(edge.start, edge.direction);
  const middleX = edge.lengthMm / 2;
  const bounds = {
    minX: middleX - LUMBER_THICKNESS_MM,
    minY: 0,
    maxX: middleX + SEARCH_DEPTH_MM / 2,
    maxY: SEARCH_DEPTH_MM,
  };
  const plies = [...findNearbyMembers(index, axes, bounds)]
    .map((member) => ({
      member,
      start: getLocalPoint(axes, member.startMm),
      end: getLocalPoint(axes, member.endMm),
    }))
    .filter(
      ({ member, start, end }) =>
        member.type !== 'guard_post' &&
        start.y > 0 &&
        Math.abs(start.y - end.y) < CONTACT_TOLERANCE_MM &&
        Math.min(start.x, end.x) < bounds.maxX &&
        Math.max(start.x, end.x) > bounds.minX,
    )
    .sort((first, second) => first.start.y - second.start.y);

  let thicknessMm = LUMBER_THICKNESS_MM;
  const memberIds: string[] = [];
  for (const { member, start } of plies) {
    const clearanceMm = start.y - LUMBER_THICKNESS_MM / 2 - thicknessMm;
    if (!isLessThan(clearanceMm, ACTUAL_SIZES['4x4'].thicknessMm)) break;
    thicknessMm = start.y + LUMBER_THICKNESS_MM / 2;
    memberIds.push(member.id);
  }
  const depthMm =
    memberIds.length > 0
      ? plies[0].member.profile.extrusionMm.z
      : ACTUAL_SIZES[section.structure.joistSize].depthMm;
  return { thicknessMm, depthMm, memberIds };
}
