import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getBoundsRing, getLocalPoint } from '../../geometry/localAxes';
import { getMiteredStrip, getTurnAngle } from '../../geometry/miteredStrip';
import { getDotProduct, type Point } from '../../geometry/point';
import { getBounds } from '../../geometry/polygon';
import type { Section } from '../../project/sectionSchema';
import { splitAtJoints } from '../decking/joints';
import { chooseJoints } from '../framing/chooseJoints';
import type { MemberList } from '../memberList';
import { createLevelSolid } from '../solids';

import {
  CAP_THICKNESS_MM,
  CAP_WIDTH_MM,
  getCapUndersideMm,
  getGuardStock,
} from './guardDimensions';
import type { LevelBay } from './levelBay';

/** One cap from `first` to `last`: mitered where a bay continues it, else flush with its upright. */
function getCapRing(
  first: LevelBay,
  last: LevelBay,
  allBays: readonly LevelBay[],
): readonly Point[] {
  const { axes } = first;
  const previous = allBays.find(({ end }) => end === first.start);
  const next = allBays.find(({ start }) => start === last.end);
  const bounds = {
    minX: previous ? 0 : first.start.bounds.minY,
    minY: -CAP_WIDTH_MM / 2,
    maxX: getLocalPoint(axes, last.end.railPoint).x + (next ? 0 : last.end.bounds.maxY),
    maxY: CAP_WIDTH_MM / 2,
  };
  const rings = getMiteredStrip(
    bounds,
    previous ? getTurnAngle(previous.axes.xAxis, axes.xAxis) : 0,
    next ? getTurnAngle(axes.xAxis, next.axes.xAxis) : 0,
  );
  // On a deck with room for only two posts, the guard doubles back and the miters leave nothing.
  return rings[0] ?? getBoundsRing(bounds);
}

/** A run bends where a joist has displaced its corner post. */
function splitAtBends(bays: readonly LevelBay[]): LevelBay[][] {
  const straightRows: LevelBay[][] = [];
  for (const bay of bays) {
    const row = straightRows.at(-1);
    const isInLine =
      row &&
      Math.abs(getLocalPoint(row[0].axes, bay.end.railPoint).y) < CONTACT_TOLERANCE_MM &&
      getDotProduct(row[0].axes.xAxis, bay.axes.xAxis) > 0;
    if (isInLine) row.push(bay);
    else straightRows.push([bay]);
  }
  return straightRows;
}

export function addLevelCaps(
  list: MemberList,
  section: Section,
  baysByRun: readonly LevelBay[][],
  longestStockMm: number,
): void {
  const allBays = baysByRun.flat();
  for (const bays of baysByRun.flatMap(splitAtBends)) {
    const [{ axes }] = bays;
    const ring = getCapRing(bays[0], bays[bays.length - 1], allBays);
    const { minX, maxX } = getBounds(ring);
    const candidatesMm = bays.slice(1).map(({ start }) => getLocalPoint(axes, start.railPoint).x);
    const jointXs = chooseJoints({ startMm: minX, endMm: maxX, candidatesMm, longestStockMm });
    for (const piece of splitAtJoints(ring, jointXs)) {
      const cap = createLevelSolid(axes, piece, getCapUndersideMm(section), CAP_THICKNESS_MM);
      list.addMember(getGuardStock(section, 'rail_cap'), cap);
    }
  }
}
