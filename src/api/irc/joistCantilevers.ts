import type { JoistSize } from '../lumber/sizes';
import type { FramingSpecies } from '../lumber/species';
import { MM_PER_FOOT } from '../units/conversion';
import { getSpanFactor, getTableLoadPsf, type DesignLoad } from './designLoad';
import { interpolateRow } from './interpolateRow';
import { SPECIES_GROUPS } from './tableInputs';
import { BACK_SPAN_COLUMNS_FT, JOIST_CANTILEVER_TABLE } from './tables/joistCantileverTable';
import { readCellMm } from './tables/lengthTable';

/** R507.5 and R507.6: a cantilever is at most a quarter of the adjacent span. */
export const MAX_CANTILEVER_RATIO = 1 / 4;

const BACK_SPAN_COLUMNS_MM = BACK_SPAN_COLUMNS_FT.map((spanFt) => spanFt * MM_PER_FOOT);

export interface JoistCantileverQuery {
  species: FramingSpecies;
  size: JoistSize;
  designLoad: DesignLoad;
}

/** Maps a back span to the allowable cantilever; 0 where the table permits none. */
export type CantileverLookup = (backSpanMm: number) => number;

/** R507.6. The row is read once, because a layout looks up every joist of every candidate. */
export function createCantileverLookup({
  species,
  size,
  designLoad,
}: JoistCantileverQuery): CantileverLookup {
  const row = JOIST_CANTILEVER_TABLE[getTableLoadPsf(designLoad)][SPECIES_GROUPS[species]][size];
  const cellsMm = row.map((cell) => readCellMm(cell) * getSpanFactor(designLoad));
  return (backSpanMm) =>
    Math.min(
      backSpanMm * MAX_CANTILEVER_RATIO,
      interpolateRow(BACK_SPAN_COLUMNS_MM, cellsMm, backSpanMm) ?? 0,
    );
}
