import { MM_PER_INCH } from '../units/conversion';
import type { Design } from './design';
import { PROJECT_SCHEMA_VERSION, type Project, type Site } from './projectSchema';

export type NewProjectFields = Pick<Project, 'id' | 'name' | 'units' | 'createdAt' | 'priceList'>;

const DEFAULT_SITE: Site = {
  soilBearingPsf: 1500,
  frostDepthMm: 36 * MM_PER_INCH,
  houseWallType: 'wood_band_joist',
};

export function createProject(fields: NewProjectFields, design: Design): Project {
  return {
    schemaVersion: PROJECT_SCHEMA_VERSION,
    ...fields,
    ...design,
    updatedAt: fields.createdAt,
    clientName: '',
    siteAddress: '',
    site: DEFAULT_SITE,
    extraLines: [],
  };
}
