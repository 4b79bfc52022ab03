import { MM_PER_INCH } from '../units/conversion';
import { getLoadRatio, getTableLoadPsf, type DesignLoad } from './designLoad';
import { interpolateRow } from './interpolateRow';
import type { SoilBearingPsf } from './tableInputs';
import { FOOTING_AREA_COLUMNS_SQFT, FOOTING_SIZE_TABLE } from './tables/footingSizeTable';

export interface FootingSizeQuery {
  tributaryAreaSqft: number;
  soilBearingPsf: SoilBearingPsf;
  designLoad: DesignLoad;
}

export interface FootingSize {
  diameterMm: number;
  thicknessMm: number;
}

/** R507.3.1. Null outside the table. */
export function getMinFootingSize({
  tributaryAreaSqft,
  soilBearingPsf,
  designLoad,
}: FootingSizeQuery): FootingSize | null {
  const rows = FOOTING_SIZE_TABLE[getTableLoadPsf(designLoad)][soilBearingPsf];
  const areaSqft = tributaryAreaSqft * getLoadRatio(designLoad);
  const diameterIn = interpolateRow(FOOTING_AREA_COLUMNS_SQFT, rows.diameterIn, areaSqft);
  const thicknessIn = interpolateRow(FOOTING_AREA_COLUMNS_SQFT, rows.thicknessIn, areaSqft);
  if (diameterIn === null || thicknessIn === null) return null;
  return { diameterMm: diameterIn * MM_PER_INCH, thicknessMm: thicknessIn * MM_PER_INCH };
}
