import type { Language } from '../i18n/catalog';
import type { DeckModel } from '../model/deckModel';
import type { Project } from '../project/projectSchema';
import type { BusinessDetails } from '../settings/appSettings';
import type { UnitSystem } from '../units/conversion';

export const PDF_KINDS = ['quote', 'permit', 'jobSite', 'cost'] as const;
const DATA_KINDS = ['dxf', 'obj', 'dae', 'cutList', 'purchaseList'] as const;
export const EXPORT_KINDS = [...PDF_KINDS, ...DATA_KINDS] as const;
export type PdfKind = (typeof PDF_KINDS)[number];
export type DataKind = (typeof DATA_KINDS)[number];
export type ExportKind = PdfKind | DataKind;

export const PAPERS = ['letter', 'a4', 'tabloid'] as const;
export type Paper = (typeof PAPERS)[number];

export interface ExportOptions {
  kind: ExportKind;
  language: Language;
  paper: Paper;
  isInkSaving: boolean;
}

export interface ExportSource {
  project: Project;
  model: DeckModel;
  business: BusinessDetails;
  /** The ISO timestamp that documents are dated with. */
  createdAt: string;
}

export function isPdfKind(kind: ExportKind): kind is PdfKind {
  return PDF_KINDS.some((pdfKind) => pdfKind === kind);
}

export function getDefaultPaper(kind: ExportKind, units: UnitSystem): Paper {
  if (kind === 'permit') return 'tabloid';
  return units === 'metric' ? 'a4' : 'letter';
}
