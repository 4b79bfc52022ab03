import { groupBy, sumBy } from '../collections';
import { getUnitPriceCents } from '../pricing/itemPrices';
import { AREA_UNIT_BY_SYSTEM, MM2_PER_AREA_UNIT } from '../pricing/laborRate';
import type { PriceList } from '../pricing/priceList';
import type { Project } from '../project/projectSchema';
import { getPercentOfMoney, multiplyMoney } from '../units/multiplyMoney';
import type { BillLine, Cost, CostLine } from './estimate';

const LABOR_AREA_DECIMAL_COUNT = 2;

function priceLine(priceList: PriceList, line: BillLine): CostLine {
  const unitPriceCents = getUnitPriceCents(priceList, line.item);
  return { ...line, unitPriceCents, amountCents: unitPriceCents * line.purchaseQuantity };
}

function sumAmounts(lines: readonly { amountCents: number }[]): number {
  return sumBy(lines, ({ amountCents }) => amountCents);
}

/** Each line is rounded half up, the lines are added, and the margin is rounded once. */
export function calculateCost(
  { priceList, extraLines, units }: Pick<Project, 'priceList' | 'extraLines' | 'units'>,
  billOfMaterials: readonly BillLine[],
  areaMm2: number,
): Cost {
  const { currency, laborRate, marginPercent, salesTaxPercent } = priceList;
  const costLines = billOfMaterials.map((line) => priceLine(priceList, line));
  const categories = [...groupBy(costLines, ({ category }) => category)].map(
    ([category, lines]) => ({ category, lines, amountCents: sumAmounts(lines) }),
  );
  const materialsCents = sumAmounts(categories);
  const salesTaxCents = getPercentOfMoney(materialsCents, salesTaxPercent);
  const exactLaborArea = areaMm2 / MM2_PER_AREA_UNIT[laborRate.unit];
  const laborArea = Number(exactLaborArea.toFixed(LABOR_AREA_DECIMAL_COUNT));
  const laborCents = multiplyMoney(laborRate.cents, laborArea);
  const extrasCents = sumAmounts(extraLines);
  const subtotalCents = materialsCents + salesTaxCents + laborCents + extrasCents;
  const marginCents = getPercentOfMoney(subtotalCents, marginPercent);
  const totalCents = subtotalCents + marginCents;
  const displayArea = areaMm2 / MM2_PER_AREA_UNIT[AREA_UNIT_BY_SYSTEM[units]];
  return {
    currency,
    categories,
    materialsCents,
    salesTaxPercent,
    salesTaxCents,
    laborRate,
    laborArea,
    laborCents,
    extraLines,
    extrasCents,
    subtotalCents,
    marginPercent,
    marginCents,
    totalCents,
    totalPerAreaCents: Math.round(totalCents / displayArea),
  };
}
