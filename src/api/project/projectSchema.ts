import * as v from 'valibot';

import { SOIL_BEARINGS_PSF } from '../irc/tableInputs';
import { ExtraLinesSchema } from '../pricing/extraLine';
import { PriceListSchema } from '../pricing/priceList';
import { UNIT_SYSTEMS } from '../units/conversion';
import { createLengthSchema, createTextSchema, IdSchema } from './fieldSchemas';
import * as limits from './limits';
import { SectionSchema } from './sectionSchema';
import { ShapeSchema } from './shapeSchema';

export const PROJECT_SCHEMA_VERSION = 1;

export const HOUSE_WALL_TYPES = [
  'wood_band_joist',
  'concrete',
  'masonry_veneer',
  'hollow_masonry',
  'overhang',
] as const;
export type HouseWallType = (typeof HOUSE_WALL_TYPES)[number];

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const StairSchema = v.object({
  id: IdSchema,
  sectionId: IdSchema,
  /** May name an edge that an edit removed; the model then flags the stair. */
  edgeId: IdSchema,
  /** From the start of the edge to the near side of the clear width. */
  offsetMm: createLengthSchema(limits.STAIR_OFFSET_RANGE_MM),
  widthMm: createLengthSchema(limits.STAIR_WIDTH_RANGE_MM),
  treadMm: createLengthSchema(limits.TREAD_RANGE_MM),
  /** Null follows the drop to the surface below. */
  totalRiseMm: v.nullable(createLengthSchema(limits.HEIGHT_RANGE_MM)),
});

const SiteSchema = v.object({
  soilBearingPsf: v.picklist(SOIL_BEARINGS_PSF),
  frostDepthMm: createLengthSchema(limits.FROST_DEPTH_RANGE_MM),
  houseWallType: v.picklist(HOUSE_WALL_TYPES),
});

/** Checks each field. `parseProject` also checks the geometry. */
export const ProjectSchema = v.object({
  schemaVersion: v.literal(PROJECT_SCHEMA_VERSION),
  id: IdSchema,
  name: createTextSchema({ min: 1, max: limits.MAX_NAME_LENGTH }),
  clientName: createTextSchema({ min: 0, max: limits.MAX_NAME_LENGTH }),
  siteAddress: createTextSchema({ min: 0, max: limits.MAX_ADDRESS_LENGTH }),
  units: v.picklist(UNIT_SYSTEMS),
  presetId: v.nullable(IdSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  shape: ShapeSchema,
  sections: v.pipe(v.array(SectionSchema), v.nonEmpty(), v.maxLength(limits.MAX_SECTION_COUNT)),
  stairs: v.pipe(v.array(StairSchema), v.maxLength(limits.MAX_STAIR_COUNT)),
  site: SiteSchema,
  priceList: PriceListSchema,
  extraLines: ExtraLinesSchema,
});

export type Project = v.InferOutput<typeof ProjectSchema>;
export type Stair = v.InferOutput<typeof StairSchema>;
export type Site = v.InferOutput<typeof SiteSchema>;
