import { groupBy, sumBy } from '../../collections';
import type { DeckModel } from '../../model/deckModel';
import {
  getHardwareKey,
  HARDWARE_ITEMS,
  HARDWARE_PACKAGING,
  type HardwareItem,
  type HardwareName,
} from '../../pricing/hardwareItems';
import type { Project } from '../../project/projectSchema';
import type { BillLine, CutListGroup } from '../estimate';
import { getConnectionRequirement } from './connectionRequirement';
import { getFootingRequirements } from './footingRequirements';
import { getFrameRequirements } from './frameRequirements';
import { getMemberRequirements } from './memberRequirements';
import type { Requirement } from './requirement';

/** Typical counts, not those of one maker. */
const NAILS_PER_CONNECTOR: Partial<Record<HardwareName, number>> = {
  hanger_face: 10,
  hanger_concealed: 10,
  hanger_skewed_left: 10,
  hanger_skewed_right: 10,
  joist_tie: 10,
  angle_bracket: 10,
  stringer_connector: 10,
  post_cap: 16,
  post_base: 12,
};

/** Keeps floating-point error in a sum from adding a pack. */
const PACK_TOLERANCE = 1e-9;

function createLine(item: HardwareItem, requirements: readonly Requirement[]): BillLine {
  const { category, measure, pack, packSize } = HARDWARE_PACKAGING[item.name];
  const requiredQuantity = sumBy(requirements, ({ quantity }) => quantity);
  const spareQuantity = sumBy(requirements, (requirement) => requirement.spareQuantity ?? 0);
  return {
    id: getHardwareKey(item),
    category,
    item,
    requiredQuantity,
    measure,
    purchaseQuantity: Math.ceil((requiredQuantity + spareQuantity) / packSize - PACK_TOLERANCE),
    pack,
    isSpecialOrder: false,
  };
}

/** Sums each item over the project, adds its spare, and then rounds up to whole packs once. */
export function createHardwareLines(
  project: Project,
  model: DeckModel,
  cutList: readonly CutListGroup[],
): BillLine[] {
  const requirements = [
    ...getFootingRequirements(model),
    ...getFrameRequirements(project, model.frames),
    ...model.connections.map(getConnectionRequirement),
    ...cutList.flatMap(getMemberRequirements),
  ];
  requirements.push({
    name: 'connector_nails',
    quantity: sumBy(
      requirements,
      ({ name, quantity }) => quantity * (NAILS_PER_CONNECTOR[name] ?? 0),
    ),
  });
  const requirementsByKey = groupBy(requirements, getHardwareKey);
  return HARDWARE_ITEMS.map((item) =>
    createLine(item, requirementsByKey.get(getHardwareKey(item)) ?? []),
  ).filter(({ requiredQuantity }) => requiredQuantity > 0);
}
