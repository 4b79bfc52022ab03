export const documentDetails = {
  titles: {
    ledger: 'Ledger at the house',
    ledgerPattern: 'Ledger fastener pattern',
    footing: 'Footing, post and beam',
    guardPost: 'Railing (guard) post',
    guardBay: 'Railing (guard) openings',
  },
  levelTitle_one: '{{title}}, level {{numbers}}',
  levelTitle_other: '{{title}}, levels {{numbers}}',
  joists: '{{size}} joists at {{spacing}} on center',
  beams: {
    drop_one: 'Single {{size}} drop beam',
    drop_other: '{{count}}-ply {{size}} drop beam',
    flush_one: 'Single {{size}} flush beam',
    flush_other: '{{count}}-ply {{size}} flush beam',
  },
  posts: '{{size}} posts, {{length}} long',
  bracedPosts: '{{posts}}, with {{size}} knee braces at {{footingMarks}}',
  noPosts: 'No posts: the beam sits in a metal base that is anchored to the pier',
  postCap: 'Metal post cap. The beam bears on the post (R507.5.2)',
  postBase: 'Standoff post base with an anchor bolt',
  joistTie: 'Metal tie at each joist',
  hanger: '{{size}} hanger at each joist',
  pier: {
    aboveGrade: 'Concrete pier, {{diameter}} diameter, top {{height}} above grade',
    belowGrade: 'Concrete pier, {{diameter}} diameter, top {{height}} below the existing grade',
  },
  footing_one:
    'Concrete footing, {{diameter}} diameter by {{thickness}} thick, bottom {{depth}} below grade on undisturbed soil',
  footing_other:
    '{{count}} concrete footings, {{diameter}} diameter by {{thickness}} thick, bottom {{depth}} below grade',
  ledger: '{{size}} ledger.',
  flashing:
    'Corrosion-resistant flashing over membrane, lapped behind the wall covering. No siding behind the ledger (R507.2.4)',
  fasteners: {
    lag_screw:
      '1/2" lag screws with washers at {{spacing}} on center, staggered. Tips pass through the band joist; sheathing up to 1/2"',
    bolt: '1/2" through bolts with washers at {{spacing}} on center, staggered; sheathing up to 1/2"',
    bolt_thick_sheathing:
      '1/2" through bolts with washers at {{spacing}} on center, staggered; sheathing up to 1"',
  },
  concreteAnchors: '1/2" concrete anchors, spaced and embedded as their maker specifies',
  engineeredFasteners: 'The code table does not cover this connection. An engineer must design it',
  fastenerPlacement:
    'Two fasteners {{minEnd}} to {{maxEnd}} from each end of a piece. Rows {{minRows}} to {{maxRows}} apart. At least {{top}} from the ledger’s top and {{bottom}} from its bottom; {{bandTop}} from the band joist’s top and {{bandBottom}} from its bottom (R507.9.1.3)',
  lateralTies:
    '({{tieCount}}) {{load}} tension ties from the joists to the house, installed as their maker specifies (R507.9.2)',
  guardLoad: 'The top of the railing must resist {{load}} (R301.5)',
  guardPost: '4x4 post inside the rim, not notched, at most {{spacing}} on center',
  guardTie: 'Tension tie from the upper bolt to a joist or blocking',
  guardBolts: '(2) 1/2" through bolts with washers, through the {{size}} frame',
  rails: '2x6 cap on 2x4 top and bottom rails',
  balusters: '2x2 balusters, widest gap {{gap}}. A {{sphere}} sphere must not pass (R312.1.3)',
  bottomGap: '{{gap}} under the bottom rail',
  flight_one: 'One step of {{riser}}, {{width}} clear width',
  flight_other:
    '{{count}} risers at {{riser}}, {{tread}} treads with {{nosing}} nosing, {{width}} clear width',
  stringers:
    '({{stringerCount}}) 2x12 stringers with a {{throat}} throat, each hung with a metal connector',
  handrail:
    'Graspable handrail, {{min}} to {{max}} above the nosings, with its ends returned (R311.7.8)',
  stairGuard:
    'Railing: a {{sphere}} sphere must not pass between balusters, nor a {{triangle}} sphere under the rail (R312.1.3)',
  stairPosts: '{{size}} posts',
  landingPad: 'Concrete landing, {{width}} by {{length}}, {{thickness}} thick',
};
