import type { JoistSize } from '../lumber/sizes';
import type { FramingSpecies } from '../lumber/species';
import { getSpanFactor, getTableLoadPsf, type DesignLoad } from './designLoad';
import { JOIST_SPACINGS_IN, SPECIES_GROUPS, type JoistSpacingIn } from './tableInputs';
import { JOIST_SPAN_TABLE } from './tables/joistSpanTable';
import { readCellMm } from './tables/lengthTable';

export interface JoistSpanQuery {
  species: FramingSpecies;
  size: JoistSize;
  spacingIn: JoistSpacingIn;
  designLoad: DesignLoad;
}

/** R507.6. */
export function getAllowableJoistSpanMm({
  species,
  size,
  spacingIn,
  designLoad,
}: JoistSpanQuery): number {
  const row = JOIST_SPAN_TABLE[getTableLoadPsf(designLoad)][SPECIES_GROUPS[species]][size];
  return readCellMm(row[JOIST_SPACINGS_IN.indexOf(spacingIn)]) * getSpanFactor(designLoad);
}
