import { MM_PER_FOOT } from '../units/conversion';
import type { Material } from './species';

/** The lengths that the user's yard sells, in feet. Neither list is empty. */
export interface StockLengthsFt {
  wood: number[];
  composite: number[];
}

export const STANDARD_STOCK_LENGTHS_FT: StockLengthsFt = {
  wood: [8, 10, 12, 14, 16, 18, 20],
  composite: [12, 16, 20],
};

export function getStockLengthsFt(stockLengthsFt: StockLengthsFt, material: Material): number[] {
  return material === 'composite' ? stockLengthsFt.composite : stockLengthsFt.wood;
}

export function getLongestStockMm(stockLengthsFt: StockLengthsFt, material: Material): number {
  return Math.max(...getStockLengthsFt(stockLengthsFt, material)) * MM_PER_FOOT;
}
