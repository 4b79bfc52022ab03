import { areaPaths, FillRule, intersect, type Paths64 } from 'clipper2-ts';

import { getRings, type Region } from './polygon';

/** Clipper works on integers. */
const MICROMETERS_PER_MM = 1000;

function convertToPaths(region: Region): Paths64 {
  return getRings(region).map((ring) =>
    ring.map(({ x, y }) => ({
      x: Math.round(x * MICROMETERS_PER_MM),
      y: Math.round(y * MICROMETERS_PER_MM),
    })),
  );
}

export function getOverlapAreaMm2(first: Region, second: Region): number {
  const overlap = intersect(convertToPaths(first), convertToPaths(second), FillRule.NonZero);
  return areaPaths(overlap) / MICROMETERS_PER_MM ** 2;
}
