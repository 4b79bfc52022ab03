import type { CheckCode } from '../model/checks/check';
import type { Remedy } from './remedy';
import * as frame from './frameRemedies';
import * as surface from './surfaceRemedies';

const STAIR_PLACEMENT_REMEDIES = [
  surface.moveStairAlongEdge,
  surface.resetStairWidth,
  surface.moveStairToOtherEdge,
];

/**
 * What to try for each check, least disruptive first. A list is empty where the model sizes the
 * part itself, or where the check's message says what to do on site.
 */
export const REMEDIES_BY_CHECK: Record<CheckCode, Remedy[]> = {
  joist_span: [
    frame.resetCantilever,
    frame.deepenJoists,
    frame.reduceJoistSpacing,
    frame.addBeams,
    frame.deepenJoistsAndAddBeams,
  ],
  joist_cantilever: [frame.resetCantilever, frame.deepenJoists],
  beam_span: [frame.resetCantilever, frame.addBeams],
  beam_cantilever: [frame.resetCantilever],
  beam_bearing: [frame.enlargePosts],
  flush_beam_depth: [frame.deepenBeams, frame.selectDropBeam, frame.reduceJoistDepth],
  post_height: [frame.enlargePosts, frame.addBeams],
  footing_size: [frame.resetFootingDiameter, frame.addBeams],
  ledger_size: [],
  ledger_wall: [frame.makeFreestanding],
  ledger_fasteners: [frame.addBeams, frame.makeFreestanding],
  ground_clearance: [frame.reduceBeamDepth, frame.raiseDeck],
  post_spacing: [frame.resetCantilever, frame.deepenJoistsAndAddBeams],
  post_to_house: [frame.resetCantilever, frame.selectDropBeam, frame.attachLedger],
  roof_load: [],
  special_order: [frame.addBeams],
  decking_span: [frame.reduceJoistSpacing, surface.thickenBoards, surface.straightenBoards],
  decking_last_row: [surface.changeBoardGap],
  guard_required: [surface.restoreGuards],
  guard_level_gap: [],
  guard_opening: [surface.resetBalusterGap, ...STAIR_PLACEMENT_REMEDIES],
  guard_rim_depth: [frame.deepenJoists, frame.deepenBeams],
  guard_post_spacing: [],
  stair_position: STAIR_PLACEMENT_REMEDIES,
  stair_clearance: STAIR_PLACEMENT_REMEDIES,
  stair_landing: STAIR_PLACEMENT_REMEDIES,
  stair_rise: [surface.resetStairRise],
  stair_riser: [],
  stair_tread: [surface.resetTread],
  stair_nosing: [],
  stair_width: [surface.resetStairWidth, surface.moveStairAlongEdge, surface.widenStair],
  stair_throat: [surface.resetTread],
  stair_flight_rise: [surface.resetStairRise],
};
