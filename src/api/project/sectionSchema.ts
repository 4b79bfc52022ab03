import * as v from 'valibot';

import { MAX_VERTEX_COUNT } from '../geometry/outlineLimits';
import { GROUND_SNOW_LOADS_PSF } from '../irc/designLoad';
import { JOIST_SPACINGS_IN, LEDGER_FASTENERS, PLY_COUNTS } from '../irc/tableInputs';
import { BOARD_THICKNESSES, JOIST_SIZES, POST_SIZES } from '../lumber/sizes';
import { BOARD_MATERIALS, FRAMING_SPECIES } from '../lumber/species';
import { createLengthSchema, createNumberSchema, IdSchema } from './fieldSchemas';
import * as limits from './limits';

export const ATTACHMENTS = ['ledger', 'freestanding'] as const;
export const BEAM_STYLES = ['drop', 'flush'] as const;
export const BOARD_ANGLES_DEG = [0, 45, 90] as const;
export const BOARD_FASTENINGS = ['face_screws', 'hidden_clips'] as const;
export const GUARD_HEIGHTS_IN = [36, 42] as const;
export const GUARD_MODES = ['automatic', 'on', 'off'] as const;

const CoordinateSchema = v.pipe(v.number(), v.finite());

const RingSchema = v.pipe(
  v.array(
    v.object({
      x: CoordinateSchema,
      y: CoordinateSchema,
      edgeId: IdSchema,
      isHouseEdge: v.boolean(),
    }),
  ),
  v.maxLength(MAX_VERTEX_COUNT),
);

const DesignLoadSchema = v.variant('kind', [
  v.object({ kind: v.literal('standard') }),
  v.object({ kind: v.literal('snow'), groundSnowLoadPsf: v.picklist(GROUND_SNOW_LOADS_PSF) }),
  v.object({
    kind: v.literal('custom'),
    liveLoadPsf: createNumberSchema(limits.LIVE_LOAD_RANGE_PSF),
    deadLoadPsf: createNumberSchema(limits.DEAD_LOAD_RANGE_PSF),
  }),
]);

const StructureSchema = v.object({
  attachment: v.picklist(ATTACHMENTS),
  /** The species of the whole frame. */
  species: v.picklist(FRAMING_SPECIES),
  joistSize: v.picklist(JOIST_SIZES),
  joistSpacingIn: v.picklist(JOIST_SPACINGS_IN),
  beamSize: v.picklist(JOIST_SIZES),
  beamPlyCount: v.picklist(PLY_COUNTS),
  beamStyle: v.picklist(BEAM_STYLES),
  postSize: v.picklist(POST_SIZES),
  designLoad: DesignLoadSchema,
  ledgerFastener: v.picklist(LEDGER_FASTENERS),
  /** Null is automatic. */
  cantileverMm: v.nullable(createLengthSchema(limits.CANTILEVER_RANGE_MM)),
  /** Null is automatic. */
  footingDiameterMm: v.nullable(createLengthSchema(limits.FOOTING_DIAMETER_RANGE_MM)),
  /** Null adds no interior beams. */
  maxJoistBayMm: v.nullable(createLengthSchema(limits.JOIST_BAY_RANGE_MM)),
});

const DeckingSchema = v.object({
  boardMaterial: v.picklist(BOARD_MATERIALS),
  boardThickness: v.picklist(BOARD_THICKNESSES),
  boardWidthMm: createLengthSchema(limits.BOARD_WIDTH_RANGE_MM),
  gapMm: createLengthSchema(limits.BOARD_GAP_RANGE_MM),
  /** Measured from the house wall. */
  boardAngleDeg: v.picklist(BOARD_ANGLES_DEG),
  fastening: v.picklist(BOARD_FASTENINGS),
  hasBorder: v.boolean(),
});

const GuardSchema = v.object({
  heightIn: v.picklist(GUARD_HEIGHTS_IN),
  maxBalusterGapMm: createLengthSchema(limits.BALUSTER_GAP_RANGE_MM),
  /** An edge that is not listed is automatic. */
  modeByEdgeId: v.record(IdSchema, v.picklist(GUARD_MODES)),
});

export const SectionSchema = v.object({
  id: IdSchema,
  /** The outside of the frame. Its signed area is positive, and each hole's is negative. */
  outline: RingSchema,
  holes: v.pipe(v.array(RingSchema), v.maxLength(1)),
  /** The top of the boards above grade. */
  elevationMm: createLengthSchema(limits.HEIGHT_RANGE_MM),
  structure: StructureSchema,
  decking: DeckingSchema,
  guard: GuardSchema,
});

/** One level of a deck. */
export type Section = v.InferOutput<typeof SectionSchema>;
export type Structure = Section['structure'];
export type Decking = Section['decking'];
export type Guard = Section['guard'];
export type BeamStyle = (typeof BEAM_STYLES)[number];
export type GuardMode = (typeof GUARD_MODES)[number];
export type SectionGeometry = Pick<Section, 'outline' | 'holes'>;
