/** The first id of the form `prefix-1`, `prefix-2`, ... that is not in `usedIds`. */
export function createLocalId(prefix: string, usedIds: readonly string[]): string {
  let serialNumber = 1;
  while (usedIds.includes(`${prefix}-${serialNumber}`)) serialNumber++;
  return `${prefix}-${serialNumber}`;
}
