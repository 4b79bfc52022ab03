import {
  getDefaultPaper,
  type ExportKind,
  type ExportOptions,
  type ExportSource,
} from '../../src/api/export/exportOptions';
import { buildDeckModel } from '../../src/api/model/buildDeckModel';
import type { Project } from '../../src/api/project/projectSchema';
import type { BusinessDetails } from '../../src/api/settings/appSettings';

export const SAMPLE_BUSINESS: BusinessDetails = {
  companyName: 'Cedar Ridge Decks',
  address: '410 Mill Street, Springfield, OR 97477',
  phone: '(541) 555-0142',
  email: 'office@cedarridge.example',
  licenseNumber: '204871',
};

export function createExportSource(project: Project, business = SAMPLE_BUSINESS): ExportSource {
  return { project, model: buildDeckModel(project), business, createdAt: project.createdAt };
}

/** What the Export screen offers for `kind` by default, in English. */
export function createExportOptions(
  kind: ExportKind,
  changes: Partial<ExportOptions> = {},
): ExportOptions {
  return {
    kind,
    language: 'en',
    paper: getDefaultPaper(kind, 'imperial'),
    isInkSaving: false,
    ...changes,
  };
}
