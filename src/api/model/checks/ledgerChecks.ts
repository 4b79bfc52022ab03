import { ACTUAL_SIZES } from '../../lumber/sizes';
import { MIN_LEDGER_SIZE } from '../framing/details/ledger';
import type { LedgerLayout } from '../framing/frame';
import type { FrameSettings } from '../framing/frameSettings';
import type { UnmarkedMember } from '../member';
import { checkLimit, createFinding, type Finding } from './finding';

function checkFasteners(
  { fastenerSpacingMm, allowableSpacingMm }: LedgerLayout,
  memberIds: string[],
  { site, structure }: FrameSettings,
): Finding {
  const details = {
    codeSection: 'R507.9.1.3',
    isEstimate: structure.designLoad.kind === 'custom',
    memberIds,
  };
  if (fastenerSpacingMm === null || allowableSpacingMm === null)
    return createFinding('ledger_fasteners', 'fail', 'outsideTable', details);
  if (site.houseWallType === 'concrete') {
    return createFinding('ledger_fasteners', 'warn', 'concrete', {
      ...details,
      isEstimate: true,
      values: { fastenerSpacingMm },
    });
  }
  return checkLimit(
    'ledger_fasteners',
    details.codeSection,
    { actualMm: fastenerSpacingMm, allowableMm: allowableSpacingMm, bound: 'maximum' },
    details,
  );
}

export function checkLedger(
  ledger: LedgerLayout,
  members: readonly UnmarkedMember[],
  settings: FrameSettings,
): Finding[] {
  const memberIds = members.map(({ id }) => id);
  const { houseWallType } = settings.site;
  const canCarryLedger = houseWallType === 'wood_band_joist' || houseWallType === 'concrete';
  return [
    checkLimit(
      'ledger_size',
      'R507.9.1.1',
      {
        actualMm: ACTUAL_SIZES[ledger.size].depthMm,
        allowableMm: ACTUAL_SIZES[MIN_LEDGER_SIZE].depthMm,
        bound: 'minimum',
      },
      { memberIds, values: { size: ledger.size } },
    ),
    createFinding('ledger_wall', canCarryLedger ? 'pass' : 'fail', houseWallType, {
      codeSection: 'R507.9.1',
      memberIds,
    }),
    checkFasteners(ledger, memberIds, settings),
  ];
}
