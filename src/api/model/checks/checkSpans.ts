import { findMaxBy } from '../../collections';
import { WARNING_UTILIZATION } from '../../project/joistBay';
import { isAtMost, isSameLength } from '../../units/tolerance';
import type { UnmarkedMember } from '../member';
import type { CheckStatus } from './check';
import { createFinding, type Finding } from './finding';

/** One span or cantilever, with the members that it belongs to. */
export interface SpanMeasurement {
  actualMm: number;
  allowableMm: number;
  members: readonly UnmarkedMember[];
}

type SpanCode = 'joist_span' | 'joist_cantilever' | 'beam_span' | 'beam_cantilever';

export function listMemberIds(owners: readonly { members: readonly UnmarkedMember[] }[]): string[] {
  return [...new Set(owners.flatMap(({ members }) => members.map(({ id }) => id)))];
}

function getSpanStatus({ actualMm, allowableMm }: SpanMeasurement): CheckStatus {
  if (isAtMost(actualMm, allowableMm * WARNING_UTILIZATION)) return 'pass';
  return isAtMost(actualMm, allowableMm) ? 'warn' : 'fail';
}

function getUtilization({ actualMm, allowableMm }: SpanMeasurement): number {
  return isSameLength(actualMm, 0) ? 0 : actualMm / allowableMm;
}

/** Reports the most utilized measurement and every member with its status; nothing when there are none. */
export function checkSpans(
  code: SpanCode,
  measurements: readonly SpanMeasurement[],
  details: Pick<Finding, 'codeSection' | 'isEstimate'>,
): Finding[] {
  const governing = findMaxBy(measurements, getUtilization);
  if (!governing) return [];
  const status = getSpanStatus(governing);
  const { actualMm, allowableMm } = governing;
  const faulty =
    status === 'pass'
      ? []
      : measurements.filter((measurement) => getSpanStatus(measurement) === status);
  return [
    createFinding(code, status, status, {
      ...details,
      comparison: { actualMm, allowableMm, bound: 'maximum' },
      memberIds: listMemberIds(faulty),
    }),
  ];
}
