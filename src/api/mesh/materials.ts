import type { Material } from '../lumber/species';

export type MeshMaterial =
  Material | 'concrete' | 'steel' | 'siding' | 'trim' | 'glass' | 'shingles' | 'grass' | 'soil';

/** sRGB channels from 0 to 255. */
export type RgbColor = readonly [red: number, green: number, blue: number];

export const MATERIAL_COLORS: Record<MeshMaterial, RgbColor> = {
  southern_pine: [190, 163, 112],
  df_larch: [176, 132, 92],
  hem_fir: [180, 146, 108],
  spf: [204, 180, 136],
  redwood_cedar: [180, 126, 86],
  pt_pine: [208, 176, 124],
  cedar: [200, 142, 90],
  redwood: [164, 104, 74],
  composite: [132, 116, 104],
  concrete: [176, 175, 170],
  steel: [128, 136, 142],
  siding: [206, 214, 216],
  trim: [250, 250, 247],
  glass: [112, 142, 160],
  shingles: [104, 109, 114],
  grass: [156, 180, 124],
  soil: [150, 124, 96],
};
