import { PLY_COUNTS, type PlyCount } from '../irc/tableInputs';
import { JOIST_SIZES, POST_SIZES, type JoistSize, type PostSize } from '../lumber/sizes';

/** What a required quantity counts. */
export type Measure = 'count' | 'ft' | 'cu_ft';
/** What is bought and priced. */
export type Pack = 'piece' | 'box' | 'bag' | 'roll';

interface Packaging {
  category: 'concrete' | 'hardware' | 'fasteners';
  measure: Measure;
  pack: Pack;
  /** The contents of one pack, in `measure`. */
  packSize: number;
}

const CONNECTOR: Packaging = { category: 'hardware', measure: 'count', pack: 'piece', packSize: 1 };
const FASTENER: Packaging = { ...CONNECTOR, category: 'fasteners' };
const FORM_TUBE: Packaging = { ...CONNECTOR, category: 'concrete' };

/** Everything on the order that is not cut from stock, in the order of the purchase list. */
export const HARDWARE_PACKAGING = {
  concrete: { category: 'concrete', measure: 'cu_ft', pack: 'bag', packSize: 0.6 },
  form_tube_4ft: FORM_TUBE,
  form_tube_8ft: FORM_TUBE,
  form_tube_12ft: FORM_TUBE,
  post_base: CONNECTOR,
  post_cap: CONNECTOR,
  hanger_face: CONNECTOR,
  hanger_concealed: CONNECTOR,
  hanger_skewed_left: CONNECTOR,
  hanger_skewed_right: CONNECTOR,
  joist_tie: CONNECTOR,
  angle_bracket: CONNECTOR,
  lateral_tie: CONNECTOR,
  guard_tie: CONNECTOR,
  stringer_connector: CONNECTOR,
  handrail_bracket: CONNECTOR,
  flashing: { ...CONNECTOR, measure: 'ft', packSize: 10 },
  membrane: { ...CONNECTOR, measure: 'ft', packSize: 10 },
  joist_tape: { ...CONNECTOR, measure: 'ft', pack: 'roll', packSize: 50 },
  post_anchor: FASTENER,
  plate_anchor: FASTENER,
  ledger_lag: FASTENER,
  ledger_bolt: FASTENER,
  ledger_anchor: FASTENER,
  framing_lag: FASTENER,
  post_bolt: FASTENER,
  connector_nails: { ...FASTENER, pack: 'box', packSize: 600 },
  framing_nails: { ...FASTENER, pack: 'box', packSize: 300 },
  deck_screws: { ...FASTENER, pack: 'box', packSize: 365 },
  guard_screws: { ...FASTENER, pack: 'box', packSize: 365 },
  hidden_clips: { ...FASTENER, pack: 'box', packSize: 175 },
  starter_clips: { ...FASTENER, pack: 'box', packSize: 25 },
} satisfies Record<string, Packaging>;

export type HardwareName = keyof typeof HARDWARE_PACKAGING;

export interface HardwareItem {
  kind: 'hardware';
  name: HardwareName;
  /** The joist of a hanger, or the post of a base or cap. */
  size?: JoistSize | PostSize;
  /** The beam of a post cap. */
  plyCount?: PlyCount;
}

/** The stored key of the item's price, such as `hanger_face:2x8`. */
export function getHardwareKey({ name, size, plyCount }: Omit<HardwareItem, 'kind'>): string {
  return [name, size, plyCount].filter((part) => part !== undefined).join(':');
}

function listVariants(name: HardwareName): HardwareItem[] {
  const item: HardwareItem = { kind: 'hardware', name };
  if (name.startsWith('hanger_')) return JOIST_SIZES.map((size) => ({ ...item, size }));
  if (name === 'post_base') return POST_SIZES.map((size) => ({ ...item, size }));
  if (name === 'post_cap')
    return POST_SIZES.flatMap((size) =>
      PLY_COUNTS.map((plyCount) => ({ ...item, size, plyCount })),
    );
  return [item];
}

export const HARDWARE_ITEMS = (Object.keys(HARDWARE_PACKAGING) as HardwareName[]).flatMap(
  listVariants,
);
