import type { MemberType } from '../model/member';

export const DECK_LAYERS = ['framing', 'boards', 'guards', 'posts', 'footings'] as const;
export type DeckLayer = (typeof DECK_LAYERS)[number];

/** The deck's surroundings, which nobody builds or buys. */
export const CONTEXT_LAYERS = ['soil', 'ground', 'house', 'roof'] as const;
export type ContextLayer = (typeof CONTEXT_LAYERS)[number];

export const LAYER_BY_MEMBER_TYPE: Record<MemberType, DeckLayer> = {
  ledger: 'framing',
  post: 'posts',
  beam: 'framing',
  brace: 'framing',
  joist: 'framing',
  rim: 'framing',
  blocking: 'framing',
  board: 'boards',
  border: 'boards',
  stair_post: 'posts',
  stair_header: 'framing',
  stringer: 'framing',
  stair_plate: 'framing',
  riser: 'boards',
  tread: 'boards',
  guard_post: 'guards',
  rail: 'guards',
  rail_cap: 'guards',
  baluster: 'guards',
  handrail: 'guards',
};
