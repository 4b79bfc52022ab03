import type { LedgerFastener, PlyCount } from '../irc/tableInputs';
import type { JoistSize, PostSize } from '../lumber/sizes';

export type HangerStyle = 'face' | 'concealed' | 'skewed_left' | 'skewed_right';

/**
 * A count of joints that need hardware and that depend on how members meet. Hardware that follows
 * from a member alone, such as the bolts of a guard post, is counted by the estimate.
 */
export type Connection = { count: number } & (
  | { kind: 'joist_hanger'; style: HangerStyle; joistSize: JoistSize }
  | { kind: 'joist_tie' }
  /** A joist end that is nailed through a rim. */
  | { kind: 'joist_to_rim' }
  | { kind: 'rim_corner' }
  | { kind: 'post_cap'; postSize: PostSize; plyCount: PlyCount }
  | { kind: 'ledger_fastener'; fastener: LedgerFastener | 'concrete_anchor' }
  | { kind: 'lateral_tie' }
  /** Face screws of boards, borders, treads and risers. */
  | { kind: 'deck_screw' }
  | { kind: 'hidden_clip' }
  | { kind: 'starter_clip' }
  | { kind: 'handrail_bracket' }
);
