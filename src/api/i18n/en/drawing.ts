export const drawing = {
  titles: {
    deck: 'Deck plan',
    framing: 'Framing plan',
    footing: 'Footing plan',
    front: 'Front elevation',
    side: 'Side elevation',
  },
  summaries: {
    deck: 'Deck plan: {{shape}}, {{width}} wide by {{depth}} deep, {{area}}.',
    framing:
      'Framing plan. Joists: {{joistCount}}. Beams: {{beamCount}}. Footings: {{footingCount}}. Pieces that fail a check: {{failingCount}}.',
    elevation: '{{title}}: the deck is {{height}} high and its footings are {{depth}} deep.',
  },
  house: 'House',
  height: '{{height}} high',
  levelHeight: 'Level {{number}}: {{height}}',
  risers_one: '1 riser',
  risers_other: '{{count}} risers',
  joists: '{{mark}} {{size}} @ {{spacing}} o.c.',
  beam: '{{mark}} ({{plyCount}}) {{size}}',
  ledger: '{{mark}} {{size}} ledger',
  lateralTie: 'Lateral tie',
};
