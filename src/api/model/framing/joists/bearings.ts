import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { WARNING_UTILIZATION } from '../../../project/joistBay';
import { isAtMost } from '../../../units/tolerance';
import type { ZoneBeam } from '../beams/zoneBeam';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import { getSkewCosine, type ZoneEdge } from '../zones/zone';
import type { Joist, JoistLine } from './joist';

/** Where a joist is supported: the center of a beam, or the face of a ledger. */
export interface Bearing {
  /** From the joist's start. */
  distanceMm: number;
  /** Null at a ledger. */
  beam: ZoneBeam | null;
}

export interface SupportedJoist {
  joist: Joist;
  /** In order along the joist. */
  bearings: Bearing[];
}

export interface Cantilever {
  /** From the beam's center to the outline; 0 where the support is at the edge. */
  lengthMm: number;
  backSpanMm: number;
  edge: ZoneEdge;
  /** The beam crosses under the rim itself, so a joist that is cut to the rim would barely reach it. */
  isBeamUnderRim: boolean;
}

/** How much of a joist's line the ledger at `edge` takes up; 0 at any other edge. */
function getLedgerDeductionMm(edge: ZoneEdge): number {
  return edge.role === 'ledger' ? LUMBER_THICKNESS_MM / getSkewCosine(edge) : 0;
}

/** The distance from the joist's start to the beam; null when they do not cross, or cross behind a ledger's face. */
export function findCrossingMm(joist: JoistLine, beam: ZoneBeam): number | null {
  const { start, direction } = joist;
  const distanceMm =
    ((beam.start.y - start.y) * beam.direction.x - (beam.start.x - start.x) * beam.direction.y) /
    (direction.y * beam.direction.x - direction.x * beam.direction.y);
  const x = start.x + direction.x * distanceMm;
  const isOnBeam =
    x >= beam.start.x - POSITION_TOLERANCE_MM && x <= beam.end.x + POSITION_TOLERANCE_MM;
  if (!isOnBeam) return null;
  const isOnJoist =
    distanceMm >= getLedgerDeductionMm(joist.startEdge) &&
    distanceMm <= joist.lengthMm - getLedgerDeductionMm(joist.endEdge);
  return isOnJoist ? distanceMm : null;
}

/** A joist over the joint between two beams bears once. */
export function insertBearing(bearings: Bearing[], bearing: Bearing): void {
  let index = bearings.length;
  while (index > 0 && bearings[index - 1].distanceMm > bearing.distanceMm - POSITION_TOLERANCE_MM)
    index--;
  const isDuplicate =
    index < bearings.length &&
    bearings[index].distanceMm < bearing.distanceMm + POSITION_TOLERANCE_MM;
  if (!isDuplicate) bearings.splice(index, 0, bearing);
}

export function findBearings(joist: JoistLine, beams: readonly ZoneBeam[]): Bearing[] {
  const { startEdge, endEdge, lengthMm } = joist;
  const bearings: Bearing[] = [];
  if (startEdge.role === 'ledger') {
    bearings.push({ distanceMm: getLedgerDeductionMm(startEdge), beam: null });
  }
  if (endEdge.role === 'ledger') {
    insertBearing(bearings, {
      distanceMm: lengthMm - getLedgerDeductionMm(endEdge),
      beam: null,
    });
  }
  const minX = Math.min(joist.start.x, joist.end.x) - POSITION_TOLERANCE_MM;
  const maxX = Math.max(joist.start.x, joist.end.x) + POSITION_TOLERANCE_MM;
  for (const beam of beams) {
    if (beam.start.x > maxX || beam.end.x < minX) continue;
    const distanceMm = findCrossingMm(joist, beam);
    if (distanceMm !== null) insertBearing(bearings, { distanceMm, beam });
  }
  return bearings;
}

export function supportJoist(joist: Joist, beams: readonly ZoneBeam[]): SupportedJoist {
  return { joist, bearings: findBearings(joist, beams) };
}

export function getLongestSpanMm({ bearings }: SupportedJoist): number {
  let longestMm = 0;
  for (let index = 1; index < bearings.length; index++) {
    longestMm = Math.max(longestMm, bearings[index].distanceMm - bearings[index - 1].distanceMm);
  }
  return longestMm;
}

function createCantilever(
  outer: Bearing,
  inner: Bearing,
  tailMm: number,
  insetMm: number,
  edge: ZoneEdge,
): Cantilever {
  const isAtEdge = outer.beam === null || tailMm <= insetMm + POSITION_TOLERANCE_MM;
  return {
    lengthMm: isAtEdge ? 0 : tailMm,
    backSpanMm: Math.abs(inner.distanceMm - outer.distanceMm),
    edge,
    isBeamUnderRim: outer.beam !== null && tailMm < insetMm - POSITION_TOLERANCE_MM,
  };
}

/** The cantilevers at the start and the end of a joist that has at least two bearings. */
export function getCantilevers({ joist, bearings }: SupportedJoist): [Cantilever, Cantilever] {
  const first = bearings[0];
  const last = bearings[bearings.length - 1];
  return [
    createCantilever(first, bearings[1], first.distanceMm, joist.startInsetMm, joist.startEdge),
    createCantilever(
      last,
      bearings[bearings.length - 2],
      joist.lengthMm - last.distanceMm,
      joist.endInsetMm,
      joist.endEdge,
    ),
  ];
}

/** Whether an automatic layout may use the cantilever, which then neither warns nor fails. */
export function isCantileverAcceptable(
  { lengthMm, backSpanMm, edge, isBeamUnderRim }: Cantilever,
  joist: Joist,
  settings: FrameSettings,
): boolean {
  if (lengthMm === 0) return !isBeamUnderRim || joist.cornerEdges.includes(edge);
  const limitMm = settings.getAllowableCantileverMm(backSpanMm) * WARNING_UTILIZATION;
  return isAtMost(lengthMm, Math.min(limitMm, settings.structure.cantileverMm ?? Infinity));
}

export function hasAcceptableCantilevers(
  supported: SupportedJoist,
  settings: FrameSettings,
): boolean {
  return (
    supported.bearings.length >= 2 &&
    getCantilevers(supported).every((cantilever) =>
      isCantileverAcceptable(cantilever, supported.joist, settings),
    )
  );
}

/** R507.6.1. To get its bearing, the joist runs to the outline and the rim butts into its side. */
export function passesRim(supported: SupportedJoist, edge: ZoneEdge): boolean {
  return (
    supported.joist.cornerEdges.includes(edge) &&
    getCantilevers(supported).some(
      (cantilever) => cantilever.edge === edge && cantilever.isBeamUnderRim,
    )
  );
}
