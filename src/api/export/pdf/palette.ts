const WHITE = '#fff';
const BLACK = '#000';

export const COLOR_PALETTE = {
  isInkSaving: false,
  text: '#1b211e',
  textSecondary: '#56605b',
  primary: '#1f5c4a',
  accent: '#a4501e',
  fail: '#b3261e',
  rule: '#c9cec9',
  onBand: WHITE,
  paperFill: WHITE,
  bandFill: '#1f5c4a',
  softFill: '#dcebe4',
  stripeFill: '#f4f1eb',
  lumberFill: '#f3dfc8',
  beamFill: '#d39a68',
  concreteFill: '#e0e1de',
  solidFill: '#39423e',
  failFill: '#f6cfcb',
};

export type Palette = typeof COLOR_PALETTE;
export type PaletteColor = Exclude<keyof Palette, 'isInkSaving'>;

/** White takes no ink, and still hides the lines behind a shape. */
export const INK_SAVING_PALETTE: Palette = {
  isInkSaving: true,
  text: BLACK,
  textSecondary: BLACK,
  primary: BLACK,
  accent: BLACK,
  fail: BLACK,
  rule: BLACK,
  onBand: BLACK,
  paperFill: WHITE,
  bandFill: WHITE,
  softFill: WHITE,
  stripeFill: WHITE,
  lumberFill: WHITE,
  beamFill: WHITE,
  concreteFill: WHITE,
  solidFill: WHITE,
  failFill: WHITE,
};
