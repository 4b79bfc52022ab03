import type { HardwareItem } from '../../pricing/hardwareItems';

/** What one part of the deck needs of one item, in the item's measure. */
export interface Requirement extends Omit<HardwareItem, 'kind'> {
  quantity: number;
  /** Bought on top of `quantity`, for spillage or laps. */
  spareQuantity?: number;
}
