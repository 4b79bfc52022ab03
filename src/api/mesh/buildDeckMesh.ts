import { CONTACT_TOLERANCE_MM } from '../geometry/halfPlane';
import type { Point3 } from '../geometry/point';
import { ACTUAL_SIZES } from '../lumber/sizes';
import type { DeckModel } from '../model/deckModel';
import { PIER_DIAMETER_MM, POST_BASE_HEIGHT_MM, type Footing } from '../model/footing';
import type { ExtrudedProfile, Member } from '../model/member';
import type { LandingPad } from '../model/stairs/stairLayout';
import { isGreaterThan } from '../units/tolerance';
import { buildMesh } from './buildMesh';
import { DECK_LAYERS, LAYER_BY_MEMBER_TYPE, type DeckLayer } from './layers';
import type { DeckPart, Mesh } from './mesh';
import { createCylinderShape, createUprightShape, type SolidDefinition } from './solidShape';
import {
  addScaledVector,
  convertPlanPoint,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from './vector3';

type DeckSolid = SolidDefinition<DeckLayer>;

function convertModelPoint(point: Point3): Vector3 {
  return convertPlanPoint(point, point.z);
}

/** A repeated corner would make a face with no normal. */
function isDistinctCorner({ x, y, z }: Point3, index: number, ring: readonly Point3[]): boolean {
  const next = ring[(index + 1) % ring.length];
  return Math.hypot(next.x - x, next.y - y, next.z - z) > CONTACT_TOLERANCE_MM;
}

function createProfileShape(profile: ExtrudedProfile, grainAxis: Point3): DeckSolid['shape'] {
  const startRingMm = profile.pointsMm.filter(isDistinctCorner).map(convertModelPoint);
  const extrusionMm = convertModelPoint(profile.extrusionMm);
  return {
    startRingMm,
    endRingMm: startRingMm.map((corner) => addScaledVector(corner, extrusionMm, 1)),
    grainDirection: normalizeVector(convertModelPoint(grainAxis)),
  };
}

function defineMemberSolid(member: Member): DeckSolid {
  const { type, material, profile, startMm, endMm } = member;
  return {
    layer: LAYER_BY_MEMBER_TYPE[type],
    material,
    part: { kind: 'member', member },
    shape: createProfileShape(profile, subtractVectors(endMm, startMm)),
  };
}

function defineBracketSolid(profile: ExtrudedProfile): DeckSolid {
  return {
    layer: 'guards',
    material: 'steel',
    shape: createProfileShape(profile, profile.extrusionMm),
  };
}

/** The concrete base, the pier, and the steel standoff that keeps the wood off the pier. */
function defineFootingSolids(footing: Footing): DeckSolid[] {
  const { centerMm, diameterMm, depthMm, thicknessMm, pierTopMm, postSize } = footing;
  const part: DeckPart = { kind: 'footing', footing };
  const baseTopMm = thicknessMm - depthMm;
  const cylinders = [
    { material: 'concrete', widthMm: diameterMm, bottomMm: -depthMm, topMm: baseTopMm },
    { material: 'concrete', widthMm: PIER_DIAMETER_MM, bottomMm: baseTopMm, topMm: pierTopMm },
    {
      material: 'steel',
      widthMm: ACTUAL_SIZES[postSize].thicknessMm,
      bottomMm: pierTopMm,
      topMm: pierTopMm + POST_BASE_HEIGHT_MM,
    },
  ] as const;
  return cylinders
    .filter(({ bottomMm, topMm }) => isGreaterThan(topMm, bottomMm))
    .map(({ material, widthMm, bottomMm, topMm }) => ({
      layer: 'footings',
      material,
      part,
      shape: createCylinderShape(centerMm, widthMm, bottomMm, topMm),
    }));
}

function definePadSolid(pad: LandingPad): DeckSolid {
  return {
    layer: 'footings',
    material: 'concrete',
    part: { kind: 'landing_pad', pad },
    shape: createUprightShape(pad.outline, pad.topMm - pad.thicknessMm, pad.topMm),
  };
}

/** Every member, handrail bracket, footing and landing pad, in its true size and position. */
export function listDeckSolids({ members, footings, stairs }: DeckModel): DeckSolid[] {
  return [
    ...members.map(defineMemberSolid),
    ...stairs.flatMap((stair) => stair.handrailBrackets).map(defineBracketSolid),
    ...[...footings, ...stairs.flatMap((stair) => stair.footings)].flatMap(defineFootingSolids),
    ...stairs.flatMap(({ landingPad }) => (landingPad ? [definePadSolid(landingPad)] : [])),
  ];
}

export function buildDeckMesh(model: DeckModel): Mesh {
  return buildMesh(DECK_LAYERS, listDeckSolids(model));
}
