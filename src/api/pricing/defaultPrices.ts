// Estimates of US retail prices before tax, in cents. Users are told to enter their yard's.
import { BOARD_THICKNESSES, LUMBER_SIZES } from '../lumber/sizes';
import { BOARD_MATERIALS, type BoardMaterial } from '../lumber/species';
import {
  getHardwareKey,
  HARDWARE_ITEMS,
  type HardwareItem,
  type HardwareName,
} from './hardwareItems';
import {
  getPriceClass,
  getRateKey,
  STANDARD_BOARD_WIDTH_MM,
  type StockProduct,
} from './stockProduct';

type CentsBySize = Record<string, number>;

// prettier-ignore
const CENTS_PER_FOOT: Record<BoardMaterial, CentsBySize> = {
  pt_pine: {
    '5/4': 125, '2x': 125, '1x8': 140, '2x2': 55, '2x4': 80, '2x6': 125, '2x8': 170, '2x10': 230,
    '2x12': 310, '4x4': 185, '4x6': 350, '6x6': 550, '8x8': 1300, handrail: 400,
  },
  cedar: {
    '5/4': 300, '2x': 425, '1x8': 375, '2x2': 140, '2x4': 250, '2x6': 425, '2x8': 625, '2x10': 850,
    '2x12': 1100, '4x4': 600, '4x6': 1050, '6x6': 1800, '8x8': 3600,
  },
  redwood: {
    '5/4': 400, '2x': 500, '1x8': 450, '2x2': 170, '2x4': 300, '2x6': 500, '2x8': 725, '2x10': 975,
    '2x12': 1250, '4x4': 700, '4x6': 1200, '6x6': 2100, '8x8': 4200,
  },
  // Composite is not structural, so it has no framing sizes.
  composite: { '5/4': 400, '2x': 700, '1x8': 650 },
};

const HARDWARE_CENTS: Record<HardwareName, number | CentsBySize> = {
  concrete: 675,
  form_tube_4ft: 2000,
  form_tube_8ft: 4000,
  form_tube_12ft: 6000,
  post_base: { '4x4': 1500, '4x6': 2600, '6x6': 3200, '8x8': 9500 },
  post_cap: { '4x4': 1100, '4x6': 1600, '6x6': 2000, '8x8': 6000 },
  hanger_face: { '2x6': 200, '2x8': 240, '2x10': 285, '2x12': 325 },
  hanger_concealed: 1400,
  hanger_skewed_left: 1400,
  hanger_skewed_right: 1400,
  joist_tie: 125,
  angle_bracket: 300,
  lateral_tie: 1200,
  guard_tie: 1200,
  stringer_connector: 300,
  handrail_bracket: 600,
  flashing: 1500,
  membrane: 1000,
  joist_tape: 1750,
  post_anchor: 400,
  plate_anchor: 400,
  ledger_lag: 175,
  ledger_bolt: 450,
  ledger_anchor: 400,
  framing_lag: 175,
  post_bolt: 450,
  connector_nails: 2500,
  framing_nails: 2500,
  deck_screws: 3000,
  guard_screws: 3000,
  hidden_clips: 9500,
  starter_clips: 1800,
};

function listProducts(material: BoardMaterial): StockProduct[] {
  const widthMm = STANDARD_BOARD_WIDTH_MM;
  const products: StockProduct[] = [
    ...BOARD_THICKNESSES.map((size) => ({ kind: 'decking' as const, material, size, widthMm })),
    ...LUMBER_SIZES.map((size) => ({ kind: 'lumber' as const, material, size })),
    { kind: 'handrail', material, size: 'handrail' },
  ];
  return products.filter(({ size }) => size in CENTS_PER_FOOT[material]);
}

function getDefaultHardwareCents({ name, size }: HardwareItem): number {
  const cents = HARDWARE_CENTS[name];
  return typeof cents === 'number' ? cents : cents[String(size)];
}

/** One product for each stored rate. */
export const PRICED_PRODUCTS = BOARD_MATERIALS.flatMap(listProducts);

export const DEFAULT_CENTS_PER_FOOT = Object.fromEntries(
  PRICED_PRODUCTS.map((product) => [
    getRateKey(product),
    CENTS_PER_FOOT[getPriceClass(product.material)][product.size],
  ]),
);

export const DEFAULT_HARDWARE_CENTS = Object.fromEntries(
  HARDWARE_ITEMS.map((item) => [getHardwareKey(item), getDefaultHardwareCents(item)]),
);
