import * as v from 'valibot';

import { PriceListSchema } from '../pricing/priceList';
import { PROJECT_SCHEMA_VERSION, ProjectSchema } from '../project/projectSchema';
import { SectionSchema } from '../project/sectionSchema';
import { SHAPE_TYPES } from '../project/shapeSchema';
import type { Result } from '../result';
import { parseRecord, type RecordError } from './records';

const ProjectSummarySchema = v.object({
  ...v.pick(ProjectSchema, ['schemaVersion', 'id', 'name', 'clientName', 'units', 'updatedAt'])
    .entries,
  shape: v.object({ type: v.picklist(SHAPE_TYPES) }),
  sections: v.pipe(v.array(v.pick(SectionSchema, ['outline', 'holes'])), v.nonEmpty()),
  priceList: v.pick(PriceListSchema, ['currency']),
});

/** The fields of a project that its card shows. Listing validates only these. */
export type ProjectSummary = v.InferOutput<typeof ProjectSummarySchema>;

export function parseProjectSummary(record: unknown): Result<ProjectSummary, RecordError> {
  return parseRecord(ProjectSummarySchema, record, PROJECT_SCHEMA_VERSION);
}
