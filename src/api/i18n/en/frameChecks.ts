export const frameChecks = {
  joist_span: {
    title: 'Joist span',
    pass: 'The longest joist span is within the table.',
    warn: 'The joists span {{actualMm}}, over 95% of the {{allowableMm}} allowed. The deck may feel bouncy.',
    fail: 'The joists span {{actualMm}}, but only {{allowableMm}} is allowed.',
  },
  joist_cantilever: {
    title: 'Joist cantilever',
    pass: 'Within a quarter of the back span and the table limit.',
    warn: 'The joists overhang {{actualMm}}, over 95% of the {{allowableMm}} allowed.',
    fail: 'The joists overhang {{actualMm}}, but their back span allows {{allowableMm}}.',
    doesNotFit: 'A {{cantileverMm}} cantilever does not fit this outline.',
  },
  beam_span: {
    title: 'Beam span',
    pass: 'The posts are close enough for this beam.',
    warn: 'A beam spans {{actualMm}}, over 95% of the {{allowableMm}} allowed.',
    fail: 'A beam spans {{actualMm}}, but only {{allowableMm}} is allowed.',
    outsideTable:
      'A beam carries more deck than the code table covers. Add beams, or have an engineer size it.',
  },
  beam_cantilever: {
    title: 'Beam cantilever',
    pass: 'Within a quarter of the span next to it.',
    warn: 'A beam overhangs {{actualMm}}, over 95% of the {{allowableMm}} allowed.',
    fail: 'A beam overhangs {{actualMm}}, but only {{allowableMm}} is allowed.',
  },
  beam_bearing: {
    title: 'Beam bearing',
    fail: 'The beam is {{actualMm}} wide, but its posts are only {{allowableMm}}. Use larger posts.',
  },
  flush_beam_depth: {
    title: 'Flush beam depth',
    within: 'The flush beam is at least as deep as its joists.',
    beyond: 'A flush beam must be at least as deep as the joists that hang from it.',
  },
  post_height: {
    title: 'Post height',
    within: 'The posts are within the table for their load.',
    beyond: 'The posts are {{actualMm}} high, but this size allows {{allowableMm}} under its load.',
    outsideTable:
      'A post carries more than the code table allows for its size. Use larger posts or more beams, or have an engineer size it.',
  },
  footing_size: {
    title: 'Footing size',
    within: 'The governing footing carries {{loadLb}} on {{soilBearingPsf}} soil.',
    beyond:
      'A footing carries {{loadLb}} and must be {{allowableMm}} across. At {{actualMm}} the soil bears {{capacityLb}}.',
    outsideTable:
      'A footing carries {{loadLb}}, more than the code table covers. Add beams, or have an engineer size it.',
  },
  ledger_size: {
    title: 'Ledger size',
    within: 'The ledger is a {{size}}.',
    beyond: 'The ledger must be at least a 2x8.',
  },
  ledger_wall: {
    title: 'House wall',
    wood_band_joist: 'A wood band joist can carry a ledger. Confirm on site that it is sound.',
    concrete: 'Solid concrete can carry a ledger.',
    masonry_veneer: 'Brick or stone veneer cannot carry a ledger. Make the deck freestanding.',
    hollow_masonry: 'Hollow block cannot carry a ledger. Make the deck freestanding.',
    overhang:
      'An overhanging floor or bay window cannot carry a ledger. Make the deck freestanding.',
  },
  ledger_fasteners: {
    title: 'Ledger fastener spacing',
    within: 'Space the fasteners {{actualMm}} on center, staggered in two rows.',
    beyond: 'The fasteners can be at most {{allowableMm}} apart.',
    concrete:
      'The code table covers wood only. Anchors are counted at {{fastenerSpacingMm}}; follow their maker’s spacing.',
    outsideTable:
      'The joists load the ledger more than the code table covers. Add a beam, or have an engineer design the connection.',
  },
  ground_clearance: {
    title: 'Ground clearance',
    within: 'The frame clears the ground.',
    beyond:
      'The frame is too close to the ground. Dig out {{excavationMm}} under the deck, or raise it.',
  },
  post_spacing: {
    title: 'Crowded posts',
    warn: 'Two posts are only {{actualMm}} apart. Pour one footing sized for both, or simplify the outline there.',
  },
  post_to_house: {
    title: 'Post near the house',
    warn: 'A post is only {{actualMm}} from the house. Its footing must go down to undisturbed soil beside the foundation.',
  },
  roof_load: {
    title: 'Roof load',
    warn: 'Only the floor is checked. R507 does not cover roof loads: have an engineer size the posts and footings for the roof.',
  },
  special_order: {
    title: 'Special order',
    warn: 'Some pieces cannot be jointed and are longer than your yard’s stock, up to {{longestMm}}. They are listed as special orders.',
  },
};
