import { MM_PER_INCH } from '../units/conversion';
import type { Decking, Guard, Structure } from './sectionSchema';

export const DEFAULT_ELEVATION_MM = 36 * MM_PER_INCH;

export const DEFAULT_STRUCTURE: Structure = {
  attachment: 'ledger',
  species: 'southern_pine',
  joistSize: '2x8',
  joistSpacingIn: 16,
  beamSize: '2x10',
  beamPlyCount: 2,
  beamStyle: 'drop',
  postSize: '6x6',
  designLoad: { kind: 'standard' },
  ledgerFastener: 'lag_screw',
  cantileverMm: null,
  footingDiameterMm: null,
  maxJoistBayMm: null,
};

export const DEFAULT_DECKING: Decking = {
  boardMaterial: 'pt_pine',
  boardThickness: '5/4',
  boardWidthMm: 5.5 * MM_PER_INCH,
  gapMm: MM_PER_INCH / 8,
  boardAngleDeg: 0,
  fastening: 'face_screws',
  hasBorder: false,
};

export const DEFAULT_GUARD: Guard = {
  heightIn: 36,
  maxBalusterGapMm: (3 + 15 / 16) * MM_PER_INCH,
  modeByEdgeId: {},
};
