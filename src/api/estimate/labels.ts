// The wording of the estimate, shared by screens, documents and CSV files.
import { groupBy } from '../collections';
import type { Translator } from '../i18n/translator';
import { HARDWARE_PACKAGING } from '../pricing/hardwareItems';
import type { Item } from '../pricing/itemPrices';
import type { StockProduct } from '../pricing/stockProduct';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type UnitSystem } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';
import { formatNumber } from '../units/formatNumber';
import { isGreaterThan, isLessThan, isSameLength } from '../units/tolerance';
import type { BillLine, CutListRow, Slot, StockPattern } from './estimate';
import { KERF_MM } from './stockPlan';

const METERS_PER_FOOT = MM_PER_FOOT / MM_PER_METER;
const NOMINAL_BOARD_WIDTHS_IN = [
  { actual: 3.5, nominal: 4 },
  { actual: 5.5, nominal: 6 },
  { actual: 7.25, nominal: 8 },
];

/** `5/4x6`, or `5/4 × 5 1/4"` for a width that has no nominal name. */
function formatProductSize(product: StockProduct, units: UnitSystem): string {
  if (product.kind !== 'decking') return product.size;
  const { size, widthMm } = product;
  const thickness = size === '2x' ? '2' : size;
  const width = NOMINAL_BOARD_WIDTHS_IN.find(({ actual }) =>
    isSameLength(actual * MM_PER_INCH, widthMm),
  );
  return width
    ? `${thickness}x${width.nominal}`
    : `${thickness} × ${formatShortLength(widthMm, units)}`;
}

/** Such as `2x8 treated southern pine`. */
export function describeProduct(product: StockProduct, t: Translator, units: UnitSystem): string {
  return t(`items.product.${product.kind}`, {
    size: formatProductSize(product, units),
    material: t(`items.material.${product.material}`),
  });
}

/** Stock is sold in feet, so the metric form keeps them: `12 ft (3.658 m)`. */
export function describeStockLength(lengthFt: number, t: Translator, units: UnitSystem): string {
  const feet = t('items.measure.ft', { quantity: lengthFt });
  return units === 'metric' ? `${feet} (${formatLength(lengthFt * MM_PER_FOOT, units)})` : feet;
}

/** Such as `2x8 treated southern pine, 12 ft` or `Deck screws, box of 365`. */
export function describeItem(item: Item, t: Translator, units: UnitSystem): string {
  if (item.kind === 'stock')
    return `${describeProduct(item.product, t, units)}, ${describeStockLength(item.lengthFt, t, units)}`;
  const { name, size, plyCount } = item;
  return t(`items.hardware.${name}`, {
    size,
    plyCount,
    packSize: HARDWARE_PACKAGING[name].packSize,
  });
}

/** Such as `676`, `16.0 ft` or `0.44 m³`. */
export function describeRequiredQuantity(
  { requiredQuantity, measure }: BillLine,
  t: Translator,
  units: UnitSystem,
): string {
  if (measure === 'count') return formatNumber(requiredQuantity);
  if (units === 'imperial')
    return t(`items.measure.${measure}`, { quantity: formatNumber(requiredQuantity, 1) });
  return measure === 'ft'
    ? `${formatNumber(requiredQuantity * METERS_PER_FOOT, 1)} m`
    : `${formatNumber(requiredQuantity * METERS_PER_FOOT ** 3, 2)} m³`;
}

/** Such as `14` or `2 boxes`. */
export function describePurchaseQuantity(
  { purchaseQuantity, pack }: BillLine,
  t: Translator,
): string {
  const quantity = formatNumber(purchaseQuantity);
  return pack === 'piece'
    ? quantity
    : t(`items.pack.${pack}`, { count: purchaseQuantity, quantity });
}

/** The saw settings of a piece, such as `45° both ends`; none for square cuts at full width. */
export function describeCuts(
  { cutAnglesDeg, ripWidthMm }: CutListRow,
  t: Translator,
  units: UnitSystem,
): string[] {
  const [first, second] = cutAnglesDeg
    .map((angleDeg) => Number(angleDeg.toFixed(1)))
    .sort((firstDeg, secondDeg) => secondDeg - firstDeg);
  const notes: string[] = [];
  if (first > 0 && second === 0) notes.push(t('items.cut.oneEnd', { angle: first }));
  else if (first > 0 && second === first) notes.push(t('items.cut.bothEnds', { angle: first }));
  else if (first > 0) notes.push(t('items.cut.differentEnds', { first, second }));
  if (ripWidthMm !== null)
    notes.push(t('items.cut.rip', { width: formatShortLength(ripWidthMm, units) }));
  return notes;
}

/** Such as `3'-9 1/2" (with 6" to trim)`. */
function describeSlotLength({ lengthMm, trimMm }: Slot, t: Translator, units: UnitSystem): string {
  const length = formatLength(lengthMm, units);
  return isGreaterThan(trimMm, 0)
    ? t('items.cut.withTrim', { length, trim: formatShortLength(trimMm, units) })
    : length;
}

export function describeOffcut(
  { offcutMm }: StockPattern,
  t: Translator,
  units: UnitSystem,
): string {
  return isLessThan(offcutMm, KERF_MM)
    ? t('items.cut.noOffcut')
    : t('items.cut.offcut', { length: formatShortLength(offcutMm, units) });
}

/** The pieces of one board, such as `2 × J1`, with their lengths. */
export function describePatternCuts(
  { slots }: StockPattern,
  t: Translator,
  units: UnitSystem,
): { label: string; length: string }[] {
  return [...groupBy(slots, ({ mark }) => mark)].map(([mark, markSlots]) => ({
    label: `${markSlots.length} × ${mark}`,
    length: describeSlotLength(markSlots[0], t, units),
  }));
}
