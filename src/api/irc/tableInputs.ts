import type { FramingSpecies } from '../lumber/species';

export const JOIST_SPACINGS_IN = [12, 16, 24] as const;
export type JoistSpacingIn = (typeof JOIST_SPACINGS_IN)[number];

export const PLY_COUNTS = [1, 2, 3] as const;
export type PlyCount = (typeof PLY_COUNTS)[number];

/** The columns of Table R507.3.1. The last one serves every stronger soil. */
export const SOIL_BEARINGS_PSF = [1500, 2000, 3000] as const;
export type SoilBearingPsf = (typeof SOIL_BEARINGS_PSF)[number];

/** The 1/2 in fasteners of Table R507.9.1.3(1). Sheathing is up to 1/2 in; thick is up to 1 in. */
export const LEDGER_FASTENERS = ['lag_screw', 'bolt', 'bolt_thick_sheathing'] as const;
export type LedgerFastener = (typeof LEDGER_FASTENERS)[number];

export type SpeciesGroup = 'southern_pine' | 'df_larch_hem_fir_spf' | 'redwood_cedar';

export const SPECIES_GROUPS: Record<FramingSpecies, SpeciesGroup> = {
  southern_pine: 'southern_pine',
  df_larch: 'df_larch_hem_fir_spf',
  hem_fir: 'df_larch_hem_fir_spf',
  spf: 'df_larch_hem_fir_spf',
  redwood_cedar: 'redwood_cedar',
};
