import { MM_PER_INCH, type UnitSystem } from '../units/conversion';

const INCREMENTS_MM: Record<UnitSystem, readonly number[]> = {
  imperial: [1, 3, 6, 12, 24, 60, 120].map((inches) => inches * MM_PER_INCH),
  metric: [10, 50, 100, 250, 500, 1000, 2000, 5000],
};

/** The shortest move that a finger can make reliably. */
const MIN_INCREMENT_PT = 7;

/** The round length that drags step by. Zooming in makes it finer. */
export function getIncrementMm(scale: number, units: UnitSystem): number {
  const incrementsMm = INCREMENTS_MM[units];
  return (
    incrementsMm.find((incrementMm) => incrementMm * scale >= MIN_INCREMENT_PT) ??
    incrementsMm[incrementsMm.length - 1]
  );
}

export function roundToIncrement(lengthMm: number, incrementMm: number): number {
  return Math.round(lengthMm / incrementMm) * incrementMm;
}
