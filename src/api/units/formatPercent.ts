export function formatPercent(percent: number): string {
  return `${percent}%`;
}
