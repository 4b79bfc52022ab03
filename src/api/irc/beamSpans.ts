import type { JoistSize } from '../lumber/sizes';
import type { FramingSpecies } from '../lumber/species';
import { MM_PER_FOOT } from '../units/conversion';
import { getLoadRatio, getSpanFactor, getTableLoadPsf, type DesignLoad } from './designLoad';
import { interpolateRow } from './interpolateRow';
import { SPECIES_GROUPS, type PlyCount } from './tableInputs';
import { BEAM_SPAN_TABLE, EFFECTIVE_JOIST_SPAN_COLUMNS_FT } from './tables/beamSpanTable';
import { readCellMm } from './tables/lengthTable';

const COLUMNS_MM = EFFECTIVE_JOIST_SPAN_COLUMNS_FT.map((spanFt) => spanFt * MM_PER_FOOT);

/** The tables assume a joist span with a quarter-span cantilever, which loads the beam with 3/4 of it. */
export const EFFECTIVE_SPAN_PER_CARRIED_WIDTH = 4 / 3;

/** A member continuous over two equal spans loads its middle support 25% more than simple spans do. */
export const CONTINUITY_FACTOR = 1.25;

export interface BeamSpanQuery {
  species: FramingSpecies;
  size: JoistSize;
  plyCount: PlyCount;
  effectiveJoistSpanMm: number;
  designLoad: DesignLoad;
}

/** R507.5. Null outside the table. */
export function getAllowableBeamSpanMm({
  species,
  size,
  plyCount,
  effectiveJoistSpanMm,
  designLoad,
}: BeamSpanQuery): number | null {
  const rows = BEAM_SPAN_TABLE[getTableLoadPsf(designLoad)][SPECIES_GROUPS[species]];
  const cellsMm = rows[`${plyCount}-${size}`].map(readCellMm);
  const tableSpanMm = interpolateRow(COLUMNS_MM, cellsMm, effectiveJoistSpanMm);
  // The span factor alone overstates a heavily loaded beam, where shear governs.
  const scaledSpanMm = interpolateRow(
    COLUMNS_MM,
    cellsMm,
    effectiveJoistSpanMm * getLoadRatio(designLoad),
  );
  if (tableSpanMm === null || scaledSpanMm === null) return null;
  return Math.min(tableSpanMm * getSpanFactor(designLoad), scaledSpanMm);
}

/** The greatest effective joist span for which the table has an answer. */
export function getMaxEffectiveJoistSpanMm(designLoad: DesignLoad): number {
  return COLUMNS_MM[COLUMNS_MM.length - 1] / getLoadRatio(designLoad);
}
