import {
  createLocalAxes,
  getLocalRing,
  getPlanRectangle,
  type LocalAxes,
} from '../../geometry/localAxes';
import { getDirection } from '../../geometry/point';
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
import type { Upright } from './layOutUprights';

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

/** The cut that fits a rail to the face of `upright` that looks along `facing` times the x axis. */
function getRailCut(axes: LocalAxes, upright: Upright, facing: 1 | -1): BandCut {
  const ring = getLocalRing(axes, getPlanRectangle(upright.line.axes, upright.bounds));
  const index = ring.findIndex(
    (point, pointIndex) =>
      facing * point.y <= 0 && facing * ring[(pointIndex + 1) % ring.length].y > 0,
  );
  const start = ring[index];
  const end = ring[(index + 1) % ring.length];
  const xPerY = (end.x - start.x) / (end.y - start.y);
  return {
    atMinY: start.x + (-HALF_RAIL_MM - start.y) * xPerY,
    atMaxY: start.x + (HALF_RAIL_MM - start.y) * xPerY,
  };
}

/** Adds a bay's rails and balusters. Null when its uprights are too close to take any. */
export function addLevelBay(
  list: MemberList,
  section: Section,
  { start, end, axes }: LevelBay,
): GuardBay | null {
  const startCut = getRailCut(axes, start, 1);
  const endCut = getRailCut(axes, end, -1);
  const openingMm = endCut.atMinY - startCut.atMinY;
  if (Math.min(openingMm, endCut.atMaxY - startCut.atMaxY) < MIN_BAY_OPENING_MM) return null;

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

  const bay = layOutBalusters(openingMm, section.guard.maxBalusterGapMm);
  const balusterStock = getGuardStock(section, 'baluster');
  for (const markMm of bay.balusterMarksMm) {
    const minX = startCut.atMinY + markMm;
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
