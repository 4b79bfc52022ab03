import type { BoardThickness, LumberSize } from '../lumber/sizes';
import type { BoardMaterial, Material } from '../lumber/species';
import { MM_PER_INCH } from '../units/conversion';

/** One cross-section of one material, which the yard sells in several lengths. */
export type StockProduct = { material: Material } & (
  | { kind: 'lumber'; size: LumberSize }
  | { kind: 'decking'; size: BoardThickness; widthMm: number }
  | { kind: 'handrail'; size: 'handrail' }
);

/** One length of a product: what is bought and priced. */
export interface StockItem {
  kind: 'stock';
  product: StockProduct;
  lengthFt: number;
}

/** The width of a nominal 6 in board, for which decking rates are stored. */
export const STANDARD_BOARD_WIDTH_MM = 5.5 * MM_PER_INCH;

/** A yard stocks the treated species of its region, so those species share their prices. */
const PRICE_CLASSES: Record<Material, BoardMaterial> = {
  southern_pine: 'pt_pine',
  df_larch: 'pt_pine',
  hem_fir: 'pt_pine',
  spf: 'pt_pine',
  pt_pine: 'pt_pine',
  redwood_cedar: 'cedar',
  cedar: 'cedar',
  redwood: 'redwood',
  composite: 'composite',
};

export function getPriceClass(material: Material): BoardMaterial {
  return PRICE_CLASSES[material];
}

/** The stored key of the product's rate per foot, which every board width shares. */
export function getRateKey({ kind, material, size }: StockProduct): string {
  return kind === 'handrail' ? size : `${PRICE_CLASSES[material]}:${size}`;
}

/** The stored key of the product's prices per piece. */
export function getPiecePriceKey(product: StockProduct): string {
  const rateKey = getRateKey(product);
  return product.kind === 'decking' ? `${rateKey}:${Math.round(product.widthMm)}` : rateKey;
}

/** Equal for products whose pieces can be cut from the same board. */
export function getProductId(product: StockProduct): string {
  return `${product.material}/${getPiecePriceKey(product)}`;
}
