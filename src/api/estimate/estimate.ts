import type { MemberType } from '../model/member';
import type { Measure, Pack } from '../pricing/hardwareItems';
import type { ExtraLine } from '../pricing/extraLine';
import type { Item } from '../pricing/itemPrices';
import type { LaborRate } from '../pricing/laborRate';
import type { StockProduct } from '../pricing/stockProduct';
import type { Currency } from '../units/formatMoney';

/** All the pieces that share a part mark. */
export interface CutListRow {
  mark: string;
  memberType: MemberType;
  product: StockProduct;
  lengthMm: number;
  cutAnglesDeg: readonly [number, number];
  ripWidthMm: number | null;
  /** One per piece. */
  memberIds: string[];
}

export interface CutListGroup {
  memberType: MemberType;
  rows: CutListRow[];
}

/** The place of one piece on a purchased board. */
export interface Slot {
  mark: string;
  /** The piece's length plus `trimMm`. */
  lengthMm: number;
  /** Extra length on posts and stringers, which are finished on site. */
  trimMm: number;
}

/** Purchased boards that are all cut the same way. */
export interface StockPattern {
  stockLengthFt: number;
  boardCount: number;
  slots: Slot[];
  /** What is left of one board after the last kerf. */
  offcutMm: number;
  /** True for a length beyond the yard's longest. */
  isSpecialOrder: boolean;
}

export interface StockPlan {
  product: StockProduct;
  patterns: StockPattern[];
}

export const CATEGORIES = ['lumber', 'decking', 'concrete', 'hardware', 'fasteners'] as const;
export type Category = (typeof CATEGORIES)[number];

/** A line of the purchase list. It has no price, so client documents can list it. */
export interface BillLine {
  id: string;
  category: Category;
  item: Item;
  /** In `measure`, without spares. */
  requiredQuantity: number;
  measure: Measure;
  /** In whole `pack`s, spares included. */
  purchaseQuantity: number;
  pack: Pack;
  isSpecialOrder: boolean;
}

export interface CostLine extends BillLine {
  unitPriceCents: number;
  amountCents: number;
}

export interface CostCategory {
  category: Category;
  lines: CostLine[];
  amountCents: number;
}

export interface Cost {
  currency: Currency;
  /** Only those that have lines. */
  categories: CostCategory[];
  materialsCents: number;
  salesTaxPercent: number;
  salesTaxCents: number;
  laborRate: LaborRate;
  /** In the unit of `laborRate`, to two decimals, so that the line can be checked by hand. */
  laborArea: number;
  laborCents: number;
  extraLines: ExtraLine[];
  extrasCents: number;
  subtotalCents: number;
  marginPercent: number;
  marginCents: number;
  totalCents: number;
  /** Per square foot or square meter, by the project's units. */
  totalPerAreaCents: number;
}

export interface Estimate {
  cutList: CutListGroup[];
  stockPlans: StockPlan[];
  /** In the order of `CATEGORIES`. */
  billOfMaterials: BillLine[];
  cost: Cost;
}
