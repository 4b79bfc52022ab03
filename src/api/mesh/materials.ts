import type { Material } from '../lumber/species';

export type MeshMaterial =
  Material | 'concrete' | 'steel' | 'siding' | 'trim' | 'glass' | 'shingles' | 'grass' | 'soil';

/** sRGB channels from 0 to 255. */
export type RgbColor = readonly [red: number, green: number, blue: number];

export const MATERIAL_COLORS: Record<MeshMaterial, RgbColor> = {
  southern_pine: [198, 170, 124],
  df_larch: [176, 132, 92],
  hem_fir: [180, 146, 108],
  spf: [204, 180, 136],
  redwood_cedar: [180, 126, 86],
  pt_pine: [212, 180, 134],
  cedar: [196, 146, 102],
  redwood: [158, 110, 82],
  composite: [132, 116, 104],
  concrete: [184, 184, 180],
  steel: [128, 136, 142],
  siding: [208, 217, 222],
  trim: [234, 236, 238],
  glass: [128, 158, 176],
  shingles: [104, 109, 114],
  grass: [150, 178, 120],
  soil: [150, 124, 96],
};
