import type { Check } from '../../api/model/checks/check';
import { REMEDIES_BY_CHECK } from '../../api/suggestions/remediesByCheck';

export function hasFailure(checks: readonly Check[]): boolean {
  return checks.some(({ status }) => status === 'fail');
}

/** False for a pass, and for a problem that no input can change. */
export function hasRemedies({ status, code }: Check): boolean {
  return status !== 'pass' && REMEDIES_BY_CHECK[code].length > 0;
}
