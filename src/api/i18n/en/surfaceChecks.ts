export const surfaceChecks = {
  decking_span: {
    title: 'Decking span',
    within: 'Joists are {{actualMm}} apart; these boards can span {{allowableMm}}.',
    beyond:
      'Joists are {{actualMm}} apart, but these boards can span only {{allowableMm}}. Use closer joists or thicker boards.',
    composite_within:
      'Joists are {{actualMm}} apart, within the {{allowableMm}} limit for wood. Confirm it with the maker of your composite boards.',
    composite_beyond:
      'Joists are {{actualMm}} apart, over the {{allowableMm}} limit for wood that is also used for composite. Use closer joists, and follow the maker’s instructions.',
  },
  decking_last_row: {
    title: 'Last row of boards',
    within: 'The last row is {{actualMm}} wide.',
    beyond:
      'The last row would be only {{actualMm}} wide, and a board under {{allowableMm}} splits. Change the gap between boards.',
  },
  guard_required: {
    title: 'Railings required',
    provided: 'The drop is {{dropMm}}. Every open side over {{limitMm}} has a railing.',
    missing:
      'The railing is off on an edge with a drop of {{dropMm}}. Any drop over {{limitMm}} needs one.',
  },
  guard_level_gap: {
    title: 'Gap between levels',
    open: 'There is an opening {{gapMm}} high under the upper level, above a drop of {{dropMm}}. Close it with skirt boards, which are not in the materials list.',
  },
  guard_opening: {
    title: 'Baluster spacing',
    within: 'The widest gap is {{actualMm}}, so a {{allowableMm}} sphere cannot pass.',
    beyond:
      'A gap of {{actualMm}} lets a {{allowableMm}} sphere pass. Choose a smaller maximum gap.',
    at_stair:
      'There is a gap of {{actualMm}} between the stair’s railing and the deck’s. Move the stair, or close the gap to under {{allowableMm}}.',
  },
  guard_rim_depth: {
    title: 'Railing post support',
    within: 'Railing posts are bolted to framing {{actualMm}} deep.',
    beyond:
      'Railing posts would be bolted to framing only {{actualMm}} deep; they need {{allowableMm}}. Use 2x8 or deeper joists.',
  },
  guard_post_spacing: {
    title: 'Railing post spacing',
    within: 'Railing posts are at most {{actualMm}} apart.',
    beyond:
      'Joists leave room for railing posts only {{actualMm}} apart, over the {{allowableMm}} limit. Add a post outside the rim there.',
  },
  stair_position: {
    title: 'Stair position',
    on_edge: 'The stair fits on its edge.',
    moved: 'The stair would run past the end of its edge, so it sits {{offsetMm}} from the corner.',
    edge_missing: 'The edge this stair was on is gone. Choose another edge or remove the stair.',
    house_edge: 'This stair’s edge is against the house. Choose another edge or remove the stair.',
    edge_too_short: 'The stair is wider than its edge. Make it narrower or choose another edge.',
  },
  stair_clearance: {
    title: 'Room for the stair',
    clear: 'Nothing is in the way of the stair.',
    house: 'The stair runs into the house. Move it.',
    deck: 'The stair or its railing runs into the deck. Move it.',
    stair: 'The stair overlaps another stair or its railing. Move one of them.',
    pier: 'A concrete pier stands in the way of the stair or its landing pad. Move the stair, or fit it around the pier on site.',
    guard: 'The stair runs into the railing of the lower level. Move it.',
  },
  stair_rise: {
    title: 'Total rise',
    reaches: 'The rise you entered reaches the surface below.',
    no_rise: 'There is no rise here, so no stair is built.',
    misses_level:
      'The rise you entered misses the lower level by {{differenceMm}}. Use the automatic rise.',
    above_grade:
      'The stair ends {{differenceMm}} above the ground at the deck. Use the automatic rise unless the ground is that much higher at the landing.',
    below_grade:
      'The stair ends {{differenceMm}} below the ground at the deck. Use the automatic rise unless the ground is that much lower at the landing.',
  },
  stair_riser: {
    title: 'Riser height',
    within: 'Risers are {{actualMm}}; the limit is {{allowableMm}}.',
    beyond: 'Risers are {{actualMm}}, over the {{allowableMm}} limit.',
  },
  stair_tread: {
    title: 'Tread depth',
    within: 'Treads are {{actualMm}} deep; the minimum is {{allowableMm}}.',
    beyond: 'Treads are only {{actualMm}} deep. Make them at least {{allowableMm}}.',
  },
  stair_nosing: {
    title: 'Tread nosing',
    within: 'Treads overhang {{actualMm}}, between {{minimumMm}} and {{allowableMm}}.',
    beyond: 'Treads overhang {{actualMm}}; it must be {{minimumMm}} to {{allowableMm}}.',
  },
  stair_width: {
    title: 'Stair width',
    within: 'The clear width is {{actualMm}}; the minimum is {{allowableMm}}.',
    beyond: 'The clear width is only {{actualMm}}. Make it at least {{allowableMm}}.',
    narrowed:
      'A railing post narrows the stair to {{actualMm}}; the minimum is {{allowableMm}}. Move the stair away from the corner or widen it.',
  },
  stair_throat: {
    title: 'Stringer throat',
    within: 'The notches leave {{actualMm}} of each stringer; the minimum is {{allowableMm}}.',
    beyond:
      'The notches leave only {{actualMm}} of each stringer, under {{allowableMm}}. Use shallower treads.',
  },
  stair_flight_rise: {
    title: 'Flight height',
    within: 'The flight rises {{actualMm}}; the limit is {{allowableMm}}.',
    beyond:
      'The flight rises {{actualMm}}. Above {{allowableMm}} it needs a landing partway down, such as a lower level.',
  },
  stair_landing: {
    title: 'Stair landing',
    clear: 'There is a clear landing of {{depthMm}} at the foot of the stair.',
    blocked:
      'The stair needs {{depthMm}} of clear landing at its foot, and something is in the way. Move the stair.',
    off_level:
      'The stair and its {{depthMm}} landing do not fit wholly on the lower level. Move the stair or enlarge that level.',
  },
};
