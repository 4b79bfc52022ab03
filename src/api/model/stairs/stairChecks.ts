import type { Bounds } from '../../geometry/polygon';
import { GUARD_SPHERE_MM, isGuardRequired, STAIR_GUARD_SPHERE_MM } from '../../irc/guardLimits';
import { MM_PER_INCH } from '../../units/conversion';
import { isAtMost, isLessThan, isSameLength } from '../../units/tolerance';
import { checkLimit, createFinding, type Finding } from '../checks/finding';
import { checkBalusterGap } from '../guards/guardChecks';
import type { UnmarkedMember } from '../member';
import { getMemberIds } from '../memberList';
import type { Flight } from './flight';
import type { FlightError } from './resolveFlight';
import type { StairGuard } from './stairGuards';
import type { StringerLayout } from './stairLayout';
import * as limits from '../../irc/stairLimits';

/** A post this near behind the top riser narrows the way onto the stair. */
const OPENING_DEPTH_MM = 12 * MM_PER_INCH;

export function describeFlightError(error: FlightError): Finding {
  return error === 'no_rise'
    ? createFinding('stair_rise', 'warn', error)
    : createFinding('stair_position', 'fail', error);
}

function checkPosition({ offsetMm, stair }: Flight): Finding {
  return isSameLength(offsetMm, stair.offsetMm)
    ? createFinding('stair_position', 'pass', 'on_edge')
    : createFinding('stair_position', 'warn', 'moved', { values: { offsetMm } });
}

/**
 * A typed rise must end on the surface below. Ground can slope, so a miss on grade only warns,
 * unless the foot of the stair would itself be a fall that needs a guard.
 */
function checkTypedRise(flight: Flight, memberIds: string[]): Finding[] {
  const { bottomMm, landingSection, stair } = flight;
  if (stair.totalRiseMm === null) return [];
  const shortfallMm = bottomMm - (landingSection?.elevationMm ?? 0);
  const differenceMm = Math.abs(shortfallMm);
  const details = { codeSection: 'R311.7.5.1', values: { differenceMm }, memberIds };
  if (isAtMost(differenceMm, limits.MAX_RISER_VARIATION_MM))
    return [createFinding('stair_rise', 'pass', 'reaches', details)];
  if (landingSection) return [createFinding('stair_rise', 'fail', 'misses_level', details)];
  if (shortfallMm < 0) return [createFinding('stair_rise', 'warn', 'below_grade', details)];
  const status = isGuardRequired(shortfallMm) ? 'fail' : 'warn';
  return [createFinding('stair_rise', status, 'above_grade', details)];
}

/** At the end of an edge, the next edge's corner post can stand inside the stair's width. */
function checkClearWidth(
  { stair }: Flight,
  deckUprights: readonly Bounds[],
  memberIds: string[],
): Finding {
  let minY = 0;
  let maxY = stair.widthMm;
  for (const upright of deckUprights) {
    if (upright.minX > 0 || upright.maxX < -OPENING_DEPTH_MM) continue;
    if (upright.minY + upright.maxY < stair.widthMm) minY = Math.max(minY, upright.maxY);
    else maxY = Math.min(maxY, upright.minY);
  }
  const finding = checkLimit(
    'stair_width',
    'R311.7.1',
    { actualMm: maxY - minY, allowableMm: limits.MIN_STAIR_WIDTH_MM, bound: 'minimum' },
    { memberIds },
  );
  const isNarrowed = finding.status === 'fail' && !isSameLength(maxY - minY, stair.widthMm);
  return isNarrowed ? { ...finding, messageKey: 'checks.stair_width.narrowed' } : finding;
}

function checkSteps(
  flight: Flight,
  { throatMm }: StringerLayout,
  treadIds: string[],
  stringerIds: string[],
): Finding[] {
  return [
    checkLimit(
      'stair_tread',
      'R311.7.5.2',
      { actualMm: flight.stair.treadMm, allowableMm: limits.MIN_TREAD_MM, bound: 'minimum' },
      { memberIds: treadIds },
    ),
    checkLimit(
      'stair_nosing',
      'R311.7.5.3',
      {
        actualMm: flight.treadBoards.nosingMm,
        allowableMm: limits.MAX_NOSING_MM,
        bound: 'maximum',
      },
      { memberIds: treadIds, values: { minimumMm: limits.MIN_NOSING_MM } },
    ),
    checkLimit(
      'stair_throat',
      'DCA 6',
      { actualMm: throatMm, allowableMm: limits.MIN_STRINGER_THROAT_MM, bound: 'minimum' },
      { memberIds: stringerIds },
    ),
  ];
}

/** `deckUprights` are the footprints of the deck guard's uprights in the flight's axes. */
export function checkFlight(
  flight: Flight,
  stringer: StringerLayout | null,
  deckUprights: readonly Bounds[],
  members: readonly UnmarkedMember[],
): Finding[] {
  const treadIds = getMemberIds(members, 'tread');
  const stringerIds = getMemberIds(members, 'stringer');
  return [
    checkPosition(flight),
    ...checkTypedRise(flight, stringerIds),
    checkLimit(
      'stair_riser',
      'R311.7.5.1',
      { actualMm: flight.riserMm, allowableMm: limits.MAX_RISER_MM, bound: 'maximum' },
      { memberIds: stringerIds },
    ),
    ...(stringer ? checkSteps(flight, stringer, treadIds, stringerIds) : []),
    checkClearWidth(flight, deckUprights, treadIds),
    checkLimit(
      'stair_flight_rise',
      'R311.7.3',
      { actualMm: flight.riseMm, allowableMm: limits.MAX_FLIGHT_RISE_MM, bound: 'maximum' },
      { memberIds: stringerIds },
    ),
  ];
}

/** Where a stair's guard meets the deck's, the opening is beside the deck, so the deck's sphere applies. */
export function checkStairGuards(
  guards: readonly StairGuard[],
  members: readonly UnmarkedMember[],
): Finding[] {
  const topGapMm = Math.max(0, ...guards.map((guard) => guard.topGapMm));
  if (isLessThan(topGapMm, GUARD_SPHERE_MM))
    return checkBalusterGap(
      guards.flatMap(({ bays }) => bays),
      STAIR_GUARD_SPHERE_MM,
      members,
    );
  return [
    createFinding('guard_opening', 'fail', 'at_stair', {
      codeSection: 'R312.1.3',
      comparison: { actualMm: topGapMm, allowableMm: GUARD_SPHERE_MM, bound: 'maximum' },
      memberIds: getMemberIds(members, 'guard_post'),
    }),
  ];
}
