import type { Catalog } from '../../i18n/catalog';
import type { MemberOwner } from '../memberList';
import { isWithinBound, type Check, type CheckCode, type CheckComparison } from './check';

type CheckDetails = Partial<
  Pick<Check, 'values' | 'comparison' | 'codeSection' | 'isEstimate' | 'memberIds'>
>;

/** A check that is not yet assigned to a section or a stair. */
export type Finding = Omit<Check, keyof MemberOwner>;

export function createFinding<Code extends CheckCode>(
  code: Code,
  status: Check['status'],
  message: keyof Catalog['checks'][Code] & string,
  details: CheckDetails = {},
): Finding {
  return {
    code,
    status,
    messageKey: `checks.${code}.${message}` as Check['messageKey'],
    values: details.values ?? {},
    comparison: details.comparison ?? null,
    codeSection: details.codeSection ?? null,
    isEstimate: details.isEstimate ?? false,
    memberIds: status === 'pass' ? [] : (details.memberIds ?? []),
  };
}

/** The codes whose messages are `within` and `beyond`. */
type LimitCode = {
  [Code in CheckCode]: Catalog['checks'][Code] extends { within: string; beyond: string }
    ? Code
    : never;
}[CheckCode];

/** DCA 6 and trade practice are guidance, so their limits warn. The code's limits fail. */
export function checkLimit(
  code: LimitCode,
  codeSection: string | null,
  comparison: CheckComparison,
  details: CheckDetails = {},
): Finding {
  const allDetails = { ...details, codeSection, comparison };
  if (isWithinBound(comparison)) return createFinding(code, 'pass', 'within', allDetails);
  const isGuidance = codeSection === null || codeSection === 'DCA 6';
  return createFinding(code, isGuidance ? 'warn' : 'fail', 'beyond', allDetails);
}

export function assignFindings(findings: readonly Finding[], owner: MemberOwner): Check[] {
  return findings.map((finding) => ({ ...finding, ...owner }));
}
