import type { UnitSystem } from './conversion';
import { formatNumber } from './formatNumber';

const KILONEWTONS_PER_POUND = 0.0044482216;
export const KILOPASCALS_PER_PSF = 0.047880259;

/** `2,400 lb` or `10.7 kN`. */
export function formatLoad(loadLb: number, units: UnitSystem): string {
  return units === 'metric'
    ? `${formatNumber(loadLb * KILONEWTONS_PER_POUND, 1)} kN`
    : `${formatNumber(loadLb)} lb`;
}

/** `1,500 psf` or `71.82 kPa`. */
export function formatPressure(pressurePsf: number, units: UnitSystem): string {
  return units === 'metric'
    ? `${formatNumber(pressurePsf * KILOPASCALS_PER_PSF, 2)} kPa`
    : `${formatNumber(pressurePsf)} psf`;
}
