import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { createLocalAxes, getLocalRing, type LocalAxes } from '../../geometry/localAxes';
import { getDirection, type Point } from '../../geometry/point';
import { getBounds } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import type { BandCut } from '../blocking/findGaps';
import type { MemberList } from '../memberList';
import { createLevelSolid, createPlumbSolid } from '../solids';
import { layOutBalusters } from './balusterLayout';
import {
  BALUSTER_WIDTH_MM,
  getCapUndersideMm,
  getGuardStock,
  MIN_BAY_OPENING_MM,
  RAIL_DEPTH_MM,
  RAIL_THICKNESS_MM,
} from './guardDimensions';
import type { GuardBay } from './guardRun';
import { getUprightRing, type Upright } from './layOutUprights';

/** Two consecutive uprights. The x axis runs from one to the other, and the deck is on the +y side. */
export interface LevelBay {
  start: Upright;
  end: Upright;
  axes: LocalAxes;
}

/** Under the 4 in sphere, and the depth of a 2x4 offcut that props the rail while it is fixed. */
const BOTTOM_RAIL_CLEARANCE_MM = 3.5 * MM_PER_INCH;
const HALF_RAIL_MM = RAIL_THICKNESS_MM / 2;

export function getLevelBays(uprights: readonly Upright[]): LevelBay[] {
  return uprights.slice(1).map((end, index) => {
    const start = uprights[index];
    const direction = getDirection(start.railPoint, end.railPoint);
    return { start, end, axes: createLocalAxes(start.railPoint, direction) };
  });
}

/** The side of `ring` that the line at `y` crosses, and that looks along `facing` times the x axis. */
function findFace(ring: readonly Point[], y: number, facing: 1 | -1): Segment {
  const index = ring.findIndex(
    (point, pointIndex) =>
      facing * (point.y - y) <= 0 && facing * (ring[(pointIndex + 1) % ring.length].y - y) > 0,
  );
  return { start: ring[index], end: ring[(index + 1) % ring.length] };
}

function getFaceX({ start, end }: Segment, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/** The cut that fits a rail to `upright`, and the x at which the opening for balusters ends. */
function fitToUpright(
  axes: LocalAxes,
  upright: Upright,
  facing: 1 | -1,
): BandCut & { openingX: number } {
  const ring = getLocalRing(axes, getUprightRing(upright));
  const railFace = findFace(ring, 0, facing);
  // On a post that is turned to another edge, the balusters can meet a different face than the rail.
  const balusterY = Math.max(-HALF_RAIL_MM, getBounds(ring).minY + CONTACT_TOLERANCE_MM);
  return {
    atMinY: getFaceX(railFace, -HALF_RAIL_MM),
    atMaxY: getFaceX(railFace, HALF_RAIL_MM),
    openingX: getFaceX(findFace(ring, balusterY, facing), balusterY),
  };
}

/** Adds a bay's rails and balusters. Null when its uprights are too close to take any. */
export function addLevelBay(
  list: MemberList,
  section: Section,
  { start, end, axes }: LevelBay,
): GuardBay | null {
  const startCut = fitToUpright(axes, start, 1);
  const endCut = fitToUpright(axes, end, -1);
  const shortFaceMm = Math.min(endCut.atMinY - startCut.atMinY, endCut.atMaxY - startCut.atMaxY);
  if (shortFaceMm < MIN_BAY_OPENING_MM) return null;

  const heightsMm = {
    min: section.elevationMm + BOTTOM_RAIL_CLEARANCE_MM,
    max: getCapUndersideMm(section),
  };
  const railRing = [
    { x: startCut.atMinY, y: -HALF_RAIL_MM },
    { x: endCut.atMinY, y: -HALF_RAIL_MM },
    { x: endCut.atMaxY, y: HALF_RAIL_MM },
    { x: startCut.atMaxY, y: HALF_RAIL_MM },
  ];
  for (const bottomMm of [heightsMm.min, heightsMm.max - RAIL_DEPTH_MM]) {
    const rail = createLevelSolid(axes, railRing, bottomMm, RAIL_DEPTH_MM);
    list.addMember(getGuardStock(section, 'rail'), rail);
  }

  const bay = layOutBalusters(endCut.openingX - startCut.openingX, section.guard.maxBalusterGapMm);
  const balusterStock = getGuardStock(section, 'baluster');
  for (const markMm of bay.balusterMarksMm) {
    const minX = startCut.openingX + markMm;
    const bounds = {
      minX,
      minY: -HALF_RAIL_MM - BALUSTER_WIDTH_MM,
      maxX: minX + BALUSTER_WIDTH_MM,
      maxY: -HALF_RAIL_MM,
    };
    list.addMember(balusterStock, createPlumbSolid(axes, bounds, heightsMm));
  }
  return bay;
}
