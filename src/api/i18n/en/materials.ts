export const materials = {
  view: 'List to show',
  views: { cutList: 'Cut list', diagrams: 'Diagrams', purchase: 'Purchase' },
  notes: {
    cutList: 'Marks match the framing plan. Lengths are to the long points.',
    diagrams: 'How to cut each board you buy, with {{kerf}} for each saw cut.',
    purchase:
      '“Buy” is in whole packs and includes spares: 4% decking, 1 joist in 20, and 10% concrete and tape.',
  },
  pieces_one: '{{count}} piece',
  pieces_other: '{{count}} pieces',
  boards_one: '{{count}} board',
  boards_other: '{{count}} boards',
  needed: 'Needed',
  buy: 'Buy',
  diagramSummary: 'A board of {{stockLength}} cut into {{cuts}}. {{offcut}}.',
  specialOrderNotice:
    'Some pieces are longer than your yard’s longest stock. Ask the yard for their price and lead time.',
};
