export const outline = {
  too_few_vertices: 'An outline needs at least three corners.',
  too_many_vertices: 'An outline can have at most {{maxVertexCount}} corners.',
  crosses_itself: 'Outline crosses itself.',
  touches_itself: 'Outline touches itself.',
  overlapping_edges: 'Two edges of the outline overlap.',
  no_area: 'The corners are all in a line, so the outline has no area.',
  too_narrow: 'Outline is too narrow. Keep each corner at least {{minWidth}} from the other edges.',
  edge_too_short: 'Each edge must be at least {{minEdge}} long.',
  edge_too_long: 'An edge can be at most {{maxEdge}} long.',
  area_too_large: 'A project can cover at most {{maxArea}}.',
  sections_overlap: 'Two levels would overlap.',
  section_misplaced:
    'Each level must touch the level before it and stay in front of the house. Change its offset first.',
  hole_outside_outline: 'The outline must go all the way around the pool.',
  invalid_field: 'That value does not fit the rest of this deck.',
};
