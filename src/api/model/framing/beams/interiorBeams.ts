import { findMinBy } from '../../../collections';
import { MM_PER_INCH } from '../../../units/conversion';
import {
  divideRoundingUp,
  isAtLeast,
  isAtMost,
  isGreaterThan,
  isSameLength,
} from '../../../units/tolerance';
import {
  findCrossingMm,
  insertBearing,
  supportJoist,
  type SupportedJoist,
} from '../joists/bearings';
import { getJoistX, getJoistY, type Joist } from '../joists/joist';
import { createInteriorRow, MIN_ROW_DISTANCE_MM } from './interiorRow';
import { addAndJoinBeam } from './joinBeams';
import type { ZoneBeam } from './zoneBeam';
import type { ZoneFraming } from './zoneFraming';

interface Bay {
  joist: Joist;
  startMm: number;
  lengthMm: number;
}

/** How far from an equal division a row moves to end at another beam's post. */
const MAX_ROW_SHIFT_MM = 24 * MM_PER_INCH;

function findLongestBay(supportedJoists: readonly SupportedJoist[], maxBayMm: number): Bay | null {
  let longest: Bay | null = null;
  let longestMm = maxBayMm;
  for (const { joist, bearings } of supportedJoists) {
    for (let index = 1; index < bearings.length; index++) {
      const startMm = bearings[index - 1].distanceMm;
      const lengthMm = bearings[index].distanceMm - startMm;
      if (!isGreaterThan(lengthMm, longestMm)) continue;
      longest = { joist, startMm, lengthMm };
      longestMm = lengthMm;
    }
  }
  return longest;
}

/** In line with a beam if that needs no extra row, else at a nearby beam end, else at the equal division. */
function chooseRowY(
  { joist, startMm, lengthMm }: Bay,
  beams: readonly ZoneBeam[],
  maxBayMm: number,
): number {
  const partCount = divideRoundingUp(lengthMm, maxBayMm);
  const equalY = getJoistY(joist, startMm + lengthMm / partCount);
  const needsNoExtraRow = (y: number): boolean => {
    const beforeMm = (y - getJoistY(joist, startMm)) / joist.direction.y;
    const afterMm = lengthMm - beforeMm;
    return (
      isAtLeast(Math.min(beforeMm, afterMm), 2 * MIN_ROW_DISTANCE_MM) &&
      divideRoundingUp(beforeMm, maxBayMm) + divideRoundingUp(afterMm, maxBayMm) <= partCount
    );
  };
  const getShiftMm = (y: number): number => Math.abs(y - equalY);
  const alignedYs = beams
    .filter(({ start, end }) => isSameLength(start.y, end.y))
    .map(({ start }) => start.y);
  const beamEndYs = beams
    .flatMap(({ start, end }) => [start.y, end.y])
    .filter((y) => isAtMost(getShiftMm(y), MAX_ROW_SHIFT_MM));
  return (
    findMinBy(alignedYs.filter(needsNoExtraRow), getShiftMm) ??
    findMinBy(beamEndYs.filter(needsNoExtraRow), getShiftMm) ??
    equalY
  );
}

/** Step 6. Adds rows of beams until no joist bay exceeds `maxJoistBayMm`, if that is set. */
export function addInteriorBeams(edgeBeams: ZoneBeam[], framing: ZoneFraming): ZoneBeam[] {
  const maxBayMm = framing.settings.structure.maxJoistBayMm;
  if (maxBayMm === null) return edgeBeams;

  let beams = edgeBeams;
  const supportedJoists = framing.joists.map((joist) => supportJoist(joist, edgeBeams));
  for (
    let bay = findLongestBay(supportedJoists, maxBayMm);
    bay;
    bay = findLongestBay(supportedJoists, maxBayMm)
  ) {
    const y = chooseRowY(bay, beams, maxBayMm);
    const row = createInteriorRow(
      { x: getJoistX(bay.joist, y), y },
      { ...framing, beams, supportedJoists, maxBayMm },
    );
    beams = addAndJoinBeam(beams, row, framing.zone);
    const beam = beams[beams.length - 1];
    for (const { joist, bearings } of supportedJoists) {
      const distanceMm = findCrossingMm(joist, beam);
      if (distanceMm !== null) insertBearing(bearings, { distanceMm, beam });
    }
  }
  return beams;
}
