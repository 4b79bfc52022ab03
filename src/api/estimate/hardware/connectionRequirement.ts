import type { Connection } from '../../model/connection';
import type { Requirement } from './requirement';

const NAILS_PER_JOIST_END = 3;

const LEDGER_FASTENER_NAMES = {
  lag_screw: 'ledger_lag',
  bolt: 'ledger_bolt',
  bolt_thick_sheathing: 'ledger_bolt',
  concrete_anchor: 'ledger_anchor',
} as const;

const NAMES_BY_KIND = {
  joist_tie: 'joist_tie',
  rim_corner: 'angle_bracket',
  lateral_tie: 'lateral_tie',
  deck_screw: 'deck_screws',
  hidden_clip: 'hidden_clips',
  starter_clip: 'starter_clips',
  handrail_bracket: 'handrail_bracket',
} as const;

export function getConnectionRequirement(connection: Connection): Requirement {
  const quantity = connection.count;
  switch (connection.kind) {
    case 'joist_hanger':
      return { name: `hanger_${connection.style}`, size: connection.joistSize, quantity };
    case 'post_cap':
      return {
        name: 'post_cap',
        size: connection.postSize,
        plyCount: connection.plyCount,
        quantity,
      };
    case 'ledger_fastener':
      return { name: LEDGER_FASTENER_NAMES[connection.fastener], quantity };
    case 'joist_to_rim':
      return { name: 'framing_nails', quantity: quantity * NAILS_PER_JOIST_END };
    default:
      return { name: NAMES_BY_KIND[connection.kind], quantity };
  }
}
