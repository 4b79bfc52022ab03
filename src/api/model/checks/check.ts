import type { Catalog } from '../../i18n/catalog';
import { isAtLeast, isAtMost } from '../../units/tolerance';

/** Each code has a `title` and its messages under `checks` in the catalogs. */
export type CheckCode = keyof Catalog['checks'];

export type CheckMessageKey = {
  [Code in CheckCode]: `checks.${Code}.${keyof Catalog['checks'][Code] & string}`;
}[CheckCode];

export type CheckStatus = 'pass' | 'warn' | 'fail';

export interface CheckComparison {
  actualMm: number;
  allowableMm: number;
  /** Whether `allowableMm` is an upper or a lower bound. */
  bound: 'maximum' | 'minimum';
}

export interface Check {
  code: CheckCode;
  status: CheckStatus;
  messageKey: CheckMessageKey;
  /** Interpolated into the message. A key ending in Mm, Lb or Psf is formatted in the user's units. */
  values: Record<string, number | string>;
  /** Null when there is nothing to measure, or the input is outside the table. */
  comparison: CheckComparison | null;
  /** Such as `R507.6` or `DCA 6`; null for trade practice. */
  codeSection: string | null;
  /** True for a custom load or a rule that is derived from the code. */
  isEstimate: boolean;
  /** The members at fault; empty on a pass. */
  memberIds: string[];
  sectionId: string;
  stairId?: string;
}

export function isWithinBound({ actualMm, allowableMm, bound }: CheckComparison): boolean {
  return bound === 'maximum' ? isAtMost(actualMm, allowableMm) : isAtLeast(actualMm, allowableMm);
}

export const STATUSES_BY_SEVERITY: readonly CheckStatus[] = ['fail', 'warn', 'pass'];

export function sortBySeverity(checks: readonly Check[]): Check[] {
  return STATUSES_BY_SEVERITY.flatMap((status) =>
    checks.filter((check) => check.status === status),
  );
}
