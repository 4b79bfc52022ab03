import { groupBy } from '../collections';
import type { Point } from '../geometry/point';
import type { DeckModel } from '../model/deckModel';
import type { Member, MemberType } from '../model/member';
import { createLayer, type DrawingLayer, type DrawingRole } from './drawing';

/** In paint order: a role and the member types that are drawn in it. */
export type LayerOrder = readonly (readonly [DrawingRole, ...MemberType[]])[];

export function createMemberLayers(
  members: readonly Member[],
  layerOrder: LayerOrder,
  getPolygon: (member: Member) => Point[],
): DrawingLayer[] {
  const membersByType = groupBy(members, ({ type }) => type);
  return layerOrder.map(([role, ...types]) =>
    createLayer(role, {
      polygons: types.flatMap((type) => membersByType.get(type) ?? []).map(getPolygon),
    }),
  );
}

export function listFailingMembers({ checks, members }: DeckModel): Member[] {
  const failingIds = new Set(
    checks.filter(({ status }) => status === 'fail').flatMap(({ memberIds }) => memberIds),
  );
  return members.filter(({ id }) => failingIds.has(id));
}
