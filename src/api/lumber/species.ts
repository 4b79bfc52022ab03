export const FRAMING_SPECIES = [
  'southern_pine',
  'df_larch',
  'hem_fir',
  'spf',
  'redwood_cedar',
] as const;
export type FramingSpecies = (typeof FRAMING_SPECIES)[number];

export const BOARD_MATERIALS = ['pt_pine', 'cedar', 'redwood', 'composite'] as const;
export type BoardMaterial = (typeof BOARD_MATERIALS)[number];

export type Material = FramingSpecies | BoardMaterial;
