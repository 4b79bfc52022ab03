import { DEGREES_PER_RADIAN } from '../../../geometry/angle';
import { createLocalAxes } from '../../../geometry/localAxes';
import { getTurnAngle } from '../../../geometry/miteredStrip';
import {
  getCrossProduct,
  getDotProduct,
  getNormal,
  movePoint,
  subtractPoints,
  type Point,
} from '../../../geometry/point';
import { ACTUAL_SIZES, HALF_THICKNESS_MM, type JoistSize } from '../../../lumber/sizes';
import { isSameLength } from '../../../units/tolerance';
import type { MemberType, UnmarkedMember } from '../../member';
import { getModelPoint } from '../../solids';
import { chooseJoints, type JointRequest } from '../chooseJoints';
import type { FrameSettings } from '../frameSettings';
import { convertToPlan, type Zone } from '../zones/zone';

/** An infinite line with a unit direction. */
export interface Line {
  start: Point;
  direction: Point;
}

/** A saw cut across a piece. */
export interface PieceEnd {
  /** Where the cut crosses the piece's axis, from the start of that axis. */
  distanceMm: number;
  /** How much further along the cut is on the face toward the axis's normal; 0 is square. */
  bevelMm: number;
}

/** A length of 2x lumber standing on edge, seen in plan. */
export interface Piece {
  axis: Line;
  start: PieceEnd;
  end: PieceEnd;
}

export interface PieceRole {
  id: string;
  type: MemberType;
  size: JoistSize;
  topMm: number;
}

/** A cut more than 70° off square leaves a feather edge, so such ends are cut square instead. */
const MIN_CUT_SINE = Math.cos(70 / DEGREES_PER_RADIAN);

export function offsetLine({ start, direction }: Line, distanceMm: number): Line {
  return { start: movePoint(start, getNormal(direction), distanceMm), direction };
}

export function getDistanceAlong({ start, direction }: Line, point: Point): number {
  return getDotProduct(subtractPoints(point, start), direction);
}

/** Positive on the side that the line's normal points to. */
export function getOffsetFrom({ start, direction }: Line, point: Point): number {
  return getCrossProduct(direction, subtractPoints(point, start));
}

export function canCutAlong(axis: Line, cut: Line): boolean {
  return Math.abs(getCrossProduct(axis.direction, cut.direction)) >= MIN_CUT_SINE;
}

export function cutSquare(distanceMm: number): PieceEnd {
  return { distanceMm, bevelMm: 0 };
}

/** `cut` must not be parallel to `axis`. */
export function cutAlong(axis: Line, cut: Line): PieceEnd {
  const sine = getCrossProduct(axis.direction, cut.direction);
  return {
    distanceMm: getCrossProduct(subtractPoints(cut.start, axis.start), cut.direction) / sine,
    bevelMm: (HALF_THICKNESS_MM * getDotProduct(axis.direction, cut.direction)) / sine,
  };
}

/** The line that halves the joint where a piece arriving along `incoming` leaves along `outgoing`. */
export function getMiterLine(corner: Point, incoming: Point, outgoing: Point): Line {
  const angle = Math.atan2(incoming.y, incoming.x) + getTurnAngle(incoming, outgoing) / 2;
  return { start: corner, direction: { x: -Math.sin(angle), y: Math.cos(angle) } };
}

/** The one straight cut that clears all of `cuts`. `outwardSign` is -1 at the start and 1 at the end. */
export function combineCuts(cuts: readonly PieceEnd[], outwardSign: number): PieceEnd {
  const getInnermost = outwardSign > 0 ? Math.min : Math.max;
  const normalFaceMm = getInnermost(...cuts.map((cut) => cut.distanceMm + cut.bevelMm));
  const oppositeFaceMm = getInnermost(...cuts.map((cut) => cut.distanceMm - cut.bevelMm));
  return {
    distanceMm: (normalFaceMm + oppositeFaceMm) / 2,
    bevelMm: (normalFaceMm - oppositeFaceMm) / 2,
  };
}

export function getShortFaceMm({ start, end }: Piece): number {
  return end.distanceMm - start.distanceMm - Math.abs(end.bevelMm - start.bevelMm);
}

/** Butt-joints a piece that is longer than the stock. */
export function splitPiece(
  { axis, start, end }: Piece,
  request: Omit<JointRequest, 'startMm' | 'endMm'>,
): Piece[] {
  const jointsMm = chooseJoints({
    ...request,
    startMm: start.distanceMm - Math.abs(start.bevelMm),
    endMm: end.distanceMm + Math.abs(end.bevelMm),
  });
  const cuts = [start, ...jointsMm.map(cutSquare), end];
  return cuts.slice(1).map((cut, index) => ({ axis, start: cuts[index], end: cut }));
}

export function convertPieceToPlan(piece: Piece, zone: Zone): Piece {
  const axis = {
    start: convertToPlan(piece.axis.start, zone),
    direction: convertToPlan(piece.axis.direction, zone),
  };
  return { axis, start: piece.start, end: piece.end };
}

function getCutAngleDeg({ bevelMm }: PieceEnd): number {
  return isSameLength(bevelMm, 0)
    ? 0
    : Math.atan(Math.abs(bevelMm) / HALF_THICKNESS_MM) * DEGREES_PER_RADIAN;
}

/** `piece` is in plan coordinates. */
export function createPieceMember(
  { axis, start, end }: Piece,
  { id, type, size, topMm }: PieceRole,
  settings: FrameSettings,
): UnmarkedMember {
  const { depthMm } = ACTUAL_SIZES[size];
  const axes = createLocalAxes(axis.start, axis.direction);
  const bottomMm = topMm - depthMm;
  const pointsMm = [
    getModelPoint(axes, start.distanceMm - start.bevelMm, -HALF_THICKNESS_MM, bottomMm),
    getModelPoint(axes, end.distanceMm - end.bevelMm, -HALF_THICKNESS_MM, bottomMm),
    getModelPoint(axes, end.distanceMm + end.bevelMm, HALF_THICKNESS_MM, bottomMm),
    getModelPoint(axes, start.distanceMm + start.bevelMm, HALF_THICKNESS_MM, bottomMm),
  ];
  return {
    id,
    sectionId: settings.sectionId,
    type,
    material: settings.structure.species,
    size,
    lengthMm: end.distanceMm - start.distanceMm + Math.abs(start.bevelMm) + Math.abs(end.bevelMm),
    cutAnglesDeg: [getCutAngleDeg(start), getCutAngleDeg(end)],
    startMm: getModelPoint(axes, start.distanceMm, 0, topMm - depthMm / 2),
    endMm: getModelPoint(axes, end.distanceMm, 0, topMm - depthMm / 2),
    profile: { pointsMm, extrusionMm: { x: 0, y: 0, z: depthMm } },
  };
}
