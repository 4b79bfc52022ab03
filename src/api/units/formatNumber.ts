/** Groups thousands with commas and uses a decimal point, the same in both languages. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const [integerPart, decimals] = value.toFixed(fractionDigitCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(?:\d{3})+$)/g, ',');
  return decimals === undefined ? groupedPart : `${groupedPart}.${decimals}`;
}
