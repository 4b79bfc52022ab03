import type { Point } from '../../../geometry/point';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import type { Range } from '../../../units/range';
import { divideRoundingUp, isAtLeast, isGreaterThan, isLessThan } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM } from '../frameSettings';
import { MAX_TAPERED_SIDE_SINE, PARALLEL_SIDE_TOLERANCE_MM } from '../zones/createZone';
import {
  getFacing,
  getSkewCosine,
  isConvexCorner,
  listCorners,
  type Zone,
  type ZoneEdge,
} from '../zones/zone';

/** An x position at which joists run across the whole zone. */
export interface JoistColumn {
  x: number;
  /** A `limit` is where a side joist would be at the zone's extreme; it has no joist. */
  kind: 'side' | 'field' | 'limit';
}

/** A narrower gap leaves no room for a hanger. */
const MIN_LAST_GAP_MM = 4 * MM_PER_INCH;

export function isTapered(side: ZoneEdge): boolean {
  return isGreaterThan(Math.abs(side.end.x - side.start.x), PARALLEL_SIDE_TOLERANCE_MM);
}

/** Adds a column unless an overlapping one, further into the deck, already serves its side. */
function addFixedColumn(columns: JoistColumn[], column: JoistColumn, inwardSign: number): void {
  const overlapping = columns.find(({ x }) =>
    isLessThan(Math.abs(x - column.x), LUMBER_THICKNESS_MM),
  );
  if (!overlapping) columns.push(column);
  else if (!isAtLeast((overlapping.x - column.x) * inwardSign, 0)) {
    addFixedColumn(
      columns,
      { ...column, x: overlapping.x + inwardSign * LUMBER_THICKNESS_MM },
      inwardSign,
    );
  }
}

function listInsideCorners(edge: ZoneEdge, zone: Zone): Point[] {
  return listCorners(edge, zone)
    .filter(([incoming, outgoing]) => !isConvexCorner(incoming, outgoing))
    .map(([incoming]) => incoming.end);
}

/**
 * The x ranges in which a joist would pass an inside corner and run between a nearly parallel edge
 * and its beam. A column at each end of a range keeps the field joists out of it.
 */
function listGrazingRanges(zone: Zone): Range[] {
  const ranges = zone.edges
    .filter((edge) => edge.role === 'beam' && getSkewCosine(edge) <= MAX_TAPERED_SIDE_SINE)
    .flatMap((edge) =>
      listInsideCorners(edge, zone).map(({ x }) => {
        const beamX = x - Math.sign(edge.direction.y) * (zone.beamInsetMm + HALF_THICKNESS_MM);
        return {
          min: Math.min(x, beamX) - HALF_THICKNESS_MM,
          max: Math.max(x, beamX) + HALF_THICKNESS_MM,
        };
      }),
    )
    .sort((first, second) => first.min - second.min);
  const mergedRanges: Range[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.min <= previous.max) previous.max = Math.max(previous.max, range.max);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** A column that serves one side may graze another that is slightly off parallel; it moves clear of it. */
function moveOffSides(column: JoistColumn, { edges }: Zone): JoistColumn {
  const side = edges.find(
    (edge) =>
      edge.role === 'side' &&
      !isTapered(edge) &&
      edge.start.x <= column.x !== edge.end.x <= column.x,
  );
  if (!side) return column;
  const x =
    side.direction.y > 0
      ? Math.max(side.start.x, side.end.x) + POSITION_TOLERANCE_MM
      : Math.min(side.start.x, side.end.x) - POSITION_TOLERANCE_MM;
  return { ...column, x };
}

function listFixedColumns(zone: Zone, spacingMm: number): JoistColumn[] {
  const columns: JoistColumn[] = [];
  for (const side of zone.edges.filter((edge) => edge.role === 'side')) {
    const inwardSign = -Math.sign(side.direction.y);
    const [outerX, innerX] = [side.start.x, side.end.x].sort(
      (first, second) => (first - second) * inwardSign,
    );
    // A tapered side has its own joist; the first straight one is a spacing from its wide end.
    const faceX = isTapered(side) ? outerX + inwardSign * spacingMm : innerX;
    addFixedColumn(
      columns,
      { x: faceX + inwardSign * HALF_THICKNESS_MM, kind: 'side' },
      inwardSign,
    );
  }
  // At a wrapped corner of the house, a field joist could land half on the ledger and half on the beam.
  for (const ledger of zone.edges.filter((edge) => edge.role === 'ledger')) {
    for (const { corner, neighborIndex, inwardSign } of [
      { corner: ledger.start, neighborIndex: ledger.previousIndex, inwardSign: getFacing(ledger) },
      { corner: ledger.end, neighborIndex: ledger.nextIndex, inwardSign: -getFacing(ledger) },
    ]) {
      const neighbor = zone.edges[neighborIndex];
      if (neighbor.kind === 'zone_boundary' && neighbor.role === 'beam')
        addFixedColumn(
          columns,
          { x: corner.x + inwardSign * HALF_THICKNESS_MM, kind: 'side' },
          inwardSign,
        );
    }
  }
  for (const { min, max } of listGrazingRanges(zone)) {
    addFixedColumn(columns, { x: min, kind: 'side' }, -1);
    addFixedColumn(columns, { x: max, kind: 'side' }, 1);
  }
  const vertexXs = zone.edges.map((edge) => edge.start.x);
  addFixedColumn(columns, { x: Math.min(...vertexXs) + HALF_THICKNESS_MM, kind: 'limit' }, 1);
  addFixedColumn(columns, { x: Math.max(...vertexXs) - HALF_THICKNESS_MM, kind: 'limit' }, -1);
  return columns
    .map((column) => moveOffSides(column, zone))
    .sort((first, second) => first.x - second.x);
}

/** Measured as a tape hooked on the first joist's outer face reads: 16, 32, 48 in. */
function listFieldXs(firstX: number, lastX: number, spacingMm: number): number[] {
  const xs = [firstX];
  const bayCount = divideRoundingUp(lastX - firstX + LUMBER_THICKNESS_MM, spacingMm);
  while (xs.length < bayCount) {
    const x = firstX - HALF_THICKNESS_MM + xs.length * spacingMm;
    xs.push(isLessThan(lastX - x, MIN_LAST_GAP_MM) ? (xs[xs.length - 1] + lastX) / 2 : x);
  }
  return xs.slice(1);
}

/** Side joists first, then the field between them, restarting the spacing at each. */
export function listJoistColumns(zone: Zone, spacingMm: number): JoistColumn[] {
  const fixedColumns = listFixedColumns(zone, spacingMm);
  return fixedColumns
    .flatMap((column, index): JoistColumn[] => {
      const nextX = fixedColumns[index + 1]?.x ?? column.x;
      return [
        column,
        ...listFieldXs(column.x, nextX, spacingMm).map((x): JoistColumn => ({ x, kind: 'field' })),
      ];
    })
    .filter((column) => column.kind !== 'limit');
}
