import type { PostSize } from '../lumber/sizes';
import type { FramingSpecies } from '../lumber/species';
import { getLoadRatio, getTableLoadPsf, type DesignLoad } from './designLoad';
import { interpolateRow } from './interpolateRow';
import { SPECIES_GROUPS } from './tableInputs';
import { readCellMm } from './tables/lengthTable';
import { POST_AREA_COLUMNS_SQFT, POST_HEIGHT_TABLE } from './tables/postHeightTable';

export interface PostHeightQuery {
  species: FramingSpecies;
  size: PostSize;
  tributaryAreaSqft: number;
  designLoad: DesignLoad;
}

/** R507.4. Null outside the table, and where it does not permit the size. */
export function getAllowablePostHeightMm({
  species,
  size,
  tributaryAreaSqft,
  designLoad,
}: PostHeightQuery): number | null {
  const row = POST_HEIGHT_TABLE[getTableLoadPsf(designLoad)][SPECIES_GROUPS[species]][size];
  return interpolateRow(
    POST_AREA_COLUMNS_SQFT,
    row.map(readCellMm),
    tributaryAreaSqft * getLoadRatio(designLoad),
  );
}
