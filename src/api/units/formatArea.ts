import { MM2_PER_SQUARE_FOOT, MM2_PER_SQUARE_METER, type UnitSystem } from './conversion';
import { formatNumber } from './formatNumber';

/** `192 ft²`, `119.3 ft²` or `17.84 m²`. */
export function formatArea(areaMm2: number, units: UnitSystem): string {
  return units === 'metric'
    ? `${formatNumber(areaMm2 / MM2_PER_SQUARE_METER, 2).replace(/\.00$/, '')} m²`
    : `${formatNumber(areaMm2 / MM2_PER_SQUARE_FOOT, 1).replace(/\.0$/, '')} ft²`;
}
