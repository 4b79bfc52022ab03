import type { DrawingSource } from '../../drawing/drawing';
import type { Size } from '../../drawing/viewport';
import type { Language } from '../../i18n/catalog';
import { createTranslator } from '../../i18n/translator';
import type { BusinessDetails } from '../../settings/appSettings';
import type { ExportOptions, ExportSource } from '../exportOptions';
import { COLOR_PALETTE, INK_SAVING_PALETTE, type Palette } from '../pdf/palette';
import { PAPER_SIZES_PT } from '../pdf/printJob';

/** What every document is built from. It holds no price, cost or margin. */
export interface DocumentContext extends DrawingSource {
  business: BusinessDetails;
  createdAt: string;
  language: Language;
  /** Portrait. */
  paperSizePt: Size;
  palette: Palette;
}

export function createDocumentContext(
  source: ExportSource,
  { language, paper, isInkSaving }: ExportOptions,
): DocumentContext {
  const { priceList, extraLines, ...project } = source.project;
  return {
    ...source,
    project,
    t: createTranslator(language),
    language,
    paperSizePt: PAPER_SIZES_PT[paper],
    palette: isInkSaving ? INK_SAVING_PALETTE : COLOR_PALETTE,
  };
}

export function listBusinessLines({ business, t }: DocumentContext): string[] {
  const { companyName, address, phone, email, licenseNumber } = business;
  return [
    companyName,
    address,
    phone,
    email,
    licenseNumber && t('documents.license', { licenseNumber }),
  ].filter(Boolean);
}
