import type { Check, CheckStatus } from '../../api/model/checks/check';
import { REMEDIES_BY_CHECK } from '../../api/suggestions/remediesByCheck';

export const STATUSES_BY_SEVERITY: readonly CheckStatus[] = ['fail', 'warn', 'pass'];

export function sortBySeverity(checks: readonly Check[]): Check[] {
  return STATUSES_BY_SEVERITY.flatMap((status) =>
    checks.filter((check) => check.status === status),
  );
}

export function hasFailure(checks: readonly Check[]): boolean {
  return checks.some(({ status }) => status === 'fail');
}

/** False for a pass, and for a problem that no input can change. */
export function hasRemedies({ status, code }: Check): boolean {
  return status !== 'pass' && REMEDIES_BY_CHECK[code].length > 0;
}
