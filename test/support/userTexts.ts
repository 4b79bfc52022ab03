/** Names that mean something else in one of the export formats. */
export const USER_TEXTS = [
  'Deck <!--',
  'Smith & Sons',
  'Peña 45°',
  'Terraza pequeña 45°',
  'Back Yard Deck',
  'Smith 3/4',
  '=1+1',
  '%%d',
  '$$',
  'Back\nyard',
  '{{a}} $t(b) ^J \\P\\',
  '😀'.repeat(60),
];
