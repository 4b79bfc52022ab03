import { MM2_PER_SQUARE_FOOT, MM2_PER_SQUARE_METER, type UnitSystem } from '../units/conversion';
import { multiplyMoney } from '../units/multiplyMoney';

export const AREA_UNITS = ['sq_ft', 'sq_m'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const AREA_UNIT_BY_SYSTEM: Record<UnitSystem, AreaUnit> = {
  imperial: 'sq_ft',
  metric: 'sq_m',
};

export const MM2_PER_AREA_UNIT: Record<AreaUnit, number> = {
  sq_ft: MM2_PER_SQUARE_FOOT,
  sq_m: MM2_PER_SQUARE_METER,
};

/** Stored in the unit in which it was typed, so that switching units never changes a total. */
export interface LaborRate {
  cents: number;
  unit: AreaUnit;
}

/** For display only: the cost is always computed in the rate's own unit. */
export function convertLaborRateCents(rate: LaborRate, unit: AreaUnit): number {
  return multiplyMoney(rate.cents, MM2_PER_AREA_UNIT[unit] / MM2_PER_AREA_UNIT[rate.unit]);
}
