import { areaPaths, difference, FillRule, intersect, type Paths64 } from 'clipper2-ts';

import type { Rings } from './halfPlane';
import { getRings, type Region } from './polygon';

/** Clipper works on integers. */
const MICROMETERS_PER_MM = 1000;

function convertToPaths(rings: Rings): Paths64 {
  return rings.map((ring) =>
    ring.map(({ x, y }) => ({
      x: Math.round(x * MICROMETERS_PER_MM),
      y: Math.round(y * MICROMETERS_PER_MM),
    })),
  );
}

export function getOverlapAreaMm2(first: Region, second: Region): number {
  const overlap = intersect(
    convertToPaths(getRings(first)),
    convertToPaths(getRings(second)),
    FillRule.NonZero,
  );
  return areaPaths(overlap) / MICROMETERS_PER_MM ** 2;
}

/** The part of `subject` outside every ring of `cutouts`, which may overlap each other. */
export function subtractRings(subject: Rings, cutouts: Rings): Rings {
  if (cutouts.length === 0) return subject;
  return difference(convertToPaths(subject), convertToPaths(cutouts), FillRule.NonZero).map(
    (path) => path.map(({ x, y }) => ({ x: x / MICROMETERS_PER_MM, y: y / MICROMETERS_PER_MM })),
  );
}
