import { multiplyMoney } from '../units/multiplyMoney';
import { getHardwareKey, type HardwareItem } from './hardwareItems';
import type { PriceList } from './priceList';
import {
  getPiecePriceKey,
  getProductId,
  getRateKey,
  STANDARD_BOARD_WIDTH_MM,
  type StockItem,
  type StockProduct,
} from './stockProduct';

/** Anything that has a unit price. */
export type Item = StockItem | HardwareItem;

/** Mutates an Immer draft of a price list: a project's or the defaults in Settings. */
export type PriceListEdit = (draft: PriceList) => void;

const MAX_REGULAR_LENGTH_FT = 16;
const MAX_LONG_LENGTH_FT = 20;

export function getItemId(item: Item): string {
  return item.kind === 'stock'
    ? `${getProductId(item.product)}/${item.lengthFt}`
    : getHardwareKey(item);
}

function getSurchargePercent({ surchargePercent }: PriceList, lengthFt: number): number {
  if (lengthFt <= MAX_REGULAR_LENGTH_FT) return 0;
  return lengthFt <= MAX_LONG_LENGTH_FT ? surchargePercent.long : surchargePercent.oversize;
}

function getPriceFromRateCents(priceList: PriceList, { product, lengthFt }: StockItem): number {
  const widthFactor = product.kind === 'decking' ? product.widthMm / STANDARD_BOARD_WIDTH_MM : 1;
  const lengthFactor = 1 + getSurchargePercent(priceList, lengthFt) / 100;
  const centsPerFoot = priceList.centsPerFoot[getRateKey(product)];
  return multiplyMoney(centsPerFoot, lengthFt * widthFactor * lengthFactor);
}

export function getUnitPriceCents(priceList: PriceList, item: Item): number {
  if (item.kind === 'hardware') return priceList.hardwareCents[getHardwareKey(item)];
  const typedCents = priceList.pieceCents[getPiecePriceKey(item.product)]?.[item.lengthFt];
  return typedCents ?? getPriceFromRateCents(priceList, item);
}

export function setUnitPrice(item: Item, cents: number): PriceListEdit {
  return (draft) => {
    if (item.kind === 'hardware') {
      draft.hardwareCents[getHardwareKey(item)] = cents;
    } else {
      const key = getPiecePriceKey(item.product);
      draft.pieceCents[key] = { ...draft.pieceCents[key], [item.lengthFt]: cents };
    }
  };
}

/** Reprices every length of `product`, those with a typed price included. */
export function setRatePerFoot(product: StockProduct, centsPerFoot: number): PriceListEdit {
  return (draft) => {
    draft.centsPerFoot[getRateKey(product)] = centsPerFoot;
    delete draft.pieceCents[getPiecePriceKey(product)];
  };
}

export function updatePriceList(changes: Partial<PriceList>): PriceListEdit {
  return (draft) => {
    Object.assign(draft, changes);
  };
}
