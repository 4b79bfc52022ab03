import { sumBy } from '../../../collections';
import type { Point } from '../../../geometry/point';
import { getLedgerFastenerSpacingMm } from '../../../irc/ledgerFasteners';
import type { JoistSize } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { divideRoundingDown, divideRoundingUp } from '../../../units/tolerance';
import type { Connection } from '../../connection';
import type { UnmarkedMember } from '../../member';
import type { SectionLayout } from '../chooseLayout';
import type { LedgerLayout } from '../frame';
import type { FrameSettings } from '../frameSettings';
import { getCantilevers } from '../joists/bearings';
import { convertSegmentToPlan, convertToPlan } from '../zones/zone';

/** R507.9.1.1. */
export const MIN_LEDGER_SIZE = '2x8';
/** R507.9.2: four 750 lb tension devices. */
export const LATERAL_TIE_COUNT = 4;
/** Each piece has a pair of fasteners 4 in from each end, and single ones at the spacing between. */
export const FASTENER_END_DISTANCE_MM = 4 * MM_PER_INCH;
const EXTRA_END_FASTENER_COUNT = 3;
/** Prices a ledger whose joist span is outside the table, and whose check therefore fails. */
const UNTABULATED_SPACING_MM = 6 * MM_PER_INCH;

export function getLedgerSize({ structure }: FrameSettings): JoistSize {
  return structure.joistSize === '2x6' ? MIN_LEDGER_SIZE : structure.joistSize;
}

function listHungJoistEnds({ zoneLayouts }: SectionLayout): { point: Point; spanMm: number }[] {
  return zoneLayouts.flatMap(({ zone, supportedJoists }) =>
    supportedJoists.flatMap((supported) => {
      const { joist } = supported;
      return getCantilevers(supported)
        .filter(({ edge }) => edge.role === 'ledger')
        .map(({ edge, backSpanMm }) => ({
          point: convertToPlan(edge === joist.startEdge ? joist.start : joist.end, zone),
          spanMm: backSpanMm,
        }));
    }),
  );
}

/** On the first joist inside each end, and evenly between. */
function pickLateralTiePoints(joistEnds: readonly Point[]): Point[] {
  if (joistEnds.length <= LATERAL_TIE_COUNT + 1) return joistEnds.slice(0, LATERAL_TIE_COUNT);
  const indexStep = (joistEnds.length - 3) / (LATERAL_TIE_COUNT - 1);
  return Array.from(
    { length: LATERAL_TIE_COUNT },
    (_, index) => joistEnds[1 + Math.round(index * indexStep)],
  );
}

/** Null on a freestanding frame. */
export function layOutLedger(layout: SectionLayout, settings: FrameSettings): LedgerLayout | null {
  const lines = layout.zoneLayouts.flatMap(({ zone }) =>
    zone.edges
      .filter(({ role }) => role === 'ledger')
      .map((edge) => convertSegmentToPlan(edge, zone)),
  );
  if (lines.length === 0) return null;

  const joistEnds = listHungJoistEnds(layout);
  const allowableSpacingMm = getLedgerFastenerSpacingMm({
    fastener: settings.structure.ledgerFastener,
    joistSpanMm: Math.max(0, ...joistEnds.map(({ spanMm }) => spanMm)),
    designLoad: settings.structure.designLoad,
  });
  return {
    size: getLedgerSize(settings),
    lines,
    allowableSpacingMm,
    fastenerSpacingMm:
      allowableSpacingMm === null
        ? null
        : divideRoundingDown(allowableSpacingMm, MM_PER_INCH) * MM_PER_INCH,
    lateralTiePoints: pickLateralTiePoints(joistEnds.map(({ point }) => point)),
  };
}

export function countLedgerConnections(
  ledger: LedgerLayout,
  pieces: readonly UnmarkedMember[],
  { site, structure }: FrameSettings,
): Connection[] {
  const spacingMm = ledger.fastenerSpacingMm ?? UNTABULATED_SPACING_MM;
  const countFasteners = ({ lengthMm }: UnmarkedMember): number =>
    divideRoundingUp(lengthMm - 2 * FASTENER_END_DISTANCE_MM, spacingMm) + EXTRA_END_FASTENER_COUNT;
  return [
    {
      kind: 'ledger_fastener',
      fastener: site.houseWallType === 'concrete' ? 'concrete_anchor' : structure.ledgerFastener,
      count: sumBy(pieces, countFasteners),
    },
    { kind: 'lateral_tie', count: LATERAL_TIE_COUNT },
  ];
}
