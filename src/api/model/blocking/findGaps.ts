import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getLocalRing, type LocalAxes } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import type { Range } from '../../units/range';
import { findNearbyMembers, type FramingIndex } from './framingIndex';

/** A straight cut across a band, as its x on each of the band's two sides. */
export interface BandCut {
  atMinY: number;
  atMaxY: number;
}

/** An x range over which the band's whole width is free. A cut is null at an end of the band. */
export interface Gap extends Range {
  startCut: BandCut | null;
  endCut: BandCut | null;
}

interface Obstruction extends Range {
  nearCut: BandCut;
  farCut: BandCut;
}

/** A face that crosses the whole band is followed by the cut; any other is met square. */
function findCut(faces: readonly BandCut[], x: number): BandCut {
  for (const face of faces) if (face.atMinY === x || face.atMaxY === x) return face;
  return { atMinY: x, atMaxY: x };
}

function findObstruction(ring: readonly Point[], band: Bounds): Obstruction | null {
  const minY = band.minY + CONTACT_TOLERANCE_MM;
  const maxY = band.maxY - CONTACT_TOLERANCE_MM;
  let min = Infinity;
  let max = -Infinity;
  const faces: BandCut[] = [];
  let previous = ring[ring.length - 1];
  for (const point of ring) {
    const low = previous.y < point.y ? previous : point;
    const high = low === point ? previous : point;
    previous = point;
    if (high.y <= minY || low.y >= maxY) continue;
    const xPerY = (high.x - low.x) / (high.y - low.y);
    const atMinY = low.y < band.minY ? low.x + (band.minY - low.y) * xPerY : low.x;
    const atMaxY = high.y > band.maxY ? high.x - (high.y - band.maxY) * xPerY : high.x;
    min = Math.min(min, atMinY, atMaxY);
    max = Math.max(max, atMinY, atMaxY);
    if (low.y <= minY && high.y >= maxY) faces.push({ atMinY, atMaxY });
  }
  if (max <= band.minX || min >= band.maxX) return null;
  return { min, max, nearCut: findCut(faces, min), farCut: findCut(faces, max) };
}

/** The one cut that clears two members which stand side by side across the band. */
function mergeCuts(first: BandCut, second: BandCut, chooseX: typeof Math.min): BandCut {
  return {
    atMinY: chooseX(first.atMinY, second.atMinY),
    atMaxY: chooseX(first.atMaxY, second.atMaxY),
  };
}

/** The free stretches of a band that runs along the local x axis, in order. */
export function findGaps(index: FramingIndex, axes: LocalAxes, band: Bounds): Gap[] {
  const obstructions: Obstruction[] = [];
  for (const member of findNearbyMembers(index, axes, band)) {
    const obstruction = findObstruction(getLocalRing(axes, member.profile.pointsMm), band);
    if (obstruction) obstructions.push(obstruction);
  }
  obstructions.sort((first, second) => first.min - second.min);

  const gaps: Gap[] = [];
  let min = band.minX;
  let startCut: BandCut | null = null;
  for (let obstructionIndex = 0; obstructionIndex < obstructions.length; obstructionIndex++) {
    const obstruction = obstructions[obstructionIndex];
    if (obstruction.min > min + CONTACT_TOLERANCE_MM) {
      let endCut = obstruction.nearCut;
      for (
        let nextIndex = obstructionIndex + 1;
        obstructions[nextIndex]?.min < obstruction.max;
        nextIndex++
      ) {
        endCut = mergeCuts(endCut, obstructions[nextIndex].nearCut, Math.min);
      }
      gaps.push({ min, max: obstruction.min, startCut, endCut });
    }
    min = Math.max(min, obstruction.max);
    startCut = mergeCuts(startCut ?? obstruction.farCut, obstruction.farCut, Math.max);
  }
  if (band.maxX > min + CONTACT_TOLERANCE_MM)
    gaps.push({ min, max: band.maxX, startCut, endCut: null });
  return gaps;
}
