import { strToU8, zipSync } from 'fflate';
import { buildEstimate } from '../estimate/buildEstimate';
import type { Estimate } from '../estimate/estimate';
import { buildDeckMesh } from '../mesh/buildDeckMesh';
import type { PrintJob } from '../services';
import { serializeDae } from './cad/dae';
import { serializeDxf } from './cad/dxf';
import { serializeObj } from './cad/obj';
import { serializeCutList, serializePurchaseList } from './csv';
import { renderCostBreakdown } from './documents/costBreakdown';
import { createDocumentContext, type DocumentContext } from './documents/documentContext';
import { renderJobSitePack } from './documents/jobSitePack';
import { renderPermitSet } from './documents/permitSet';
import { createOffer, renderQuote } from './documents/quote';
import {
  isPdfKind,
  type DataKind,
  type ExportKind,
  type ExportOptions,
  type ExportSource,
  type PdfKind,
} from './exportOptions';
import { createFileStem } from './userText';

const PDF_TYPE = { extension: 'pdf', mimeType: 'application/pdf' };
const CSV_TYPE = { extension: 'csv', mimeType: 'text/csv' };
const FILE_TYPES: Record<ExportKind, { extension: string; mimeType: string }> = {
  quote: PDF_TYPE,
  permit: PDF_TYPE,
  jobSite: PDF_TYPE,
  cost: PDF_TYPE,
  dxf: { extension: 'dxf', mimeType: 'application/dxf' },
  obj: { extension: 'zip', mimeType: 'application/zip' },
  dae: { extension: 'dae', mimeType: 'model/vnd.collada+xml' },
  cutList: CSV_TYPE,
  purchaseList: CSV_TYPE,
};

/** A finished file, or the job that prints it. */
type ExportOutput = { fileName: string; mimeType: string } & (
  { content: string | Uint8Array } | { printJob: PrintJob }
);

async function buildPrintJob(
  kind: PdfKind,
  context: DocumentContext,
  getEstimate: () => Promise<Estimate>,
): Promise<PrintJob> {
  switch (kind) {
    case 'quote':
      return renderQuote(context, createOffer(await getEstimate()));
    case 'permit':
      return renderPermitSet(context);
    case 'jobSite':
      return renderJobSitePack(context, await getEstimate());
    case 'cost':
      return renderCostBreakdown(context, (await getEstimate()).cost);
  }
}

/** The share sheet takes one file. Entries are stored, as deflating takes seconds without a JIT. */
function createArchive(textByFileName: Record<string, string>): Uint8Array {
  const entries = Object.entries(textByFileName).map(([name, text]) => [name, strToU8(text)]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

async function buildContent(
  kind: DataKind,
  context: DocumentContext,
  getEstimate: () => Promise<Estimate>,
  fileStem: string,
): Promise<string | Uint8Array> {
  const { project, model, createdAt } = context;
  switch (kind) {
    case 'dxf':
      return serializeDxf(context);
    case 'obj':
      return createArchive(serializeObj(buildDeckMesh(model), project.name, fileStem));
    case 'dae':
      return serializeDae(buildDeckMesh(model), project.name, createdAt);
    case 'cutList':
      return serializeCutList(context, (await getEstimate()).cutList);
    case 'purchaseList':
      return serializePurchaseList(context, (await getEstimate()).billOfMaterials);
  }
}

/** Rejects when `signal` aborts while the cutting plan is being optimized. */
export async function buildExport(
  source: ExportSource,
  options: ExportOptions,
  signal?: AbortSignal,
): Promise<ExportOutput> {
  const { kind } = options;
  const context = createDocumentContext(source, options);
  const getEstimate = (): Promise<Estimate> => buildEstimate(source.project, source.model, signal);
  const { extension, mimeType } = FILE_TYPES[kind];
  const fileStem = createFileStem(source.project.name, context.t(`exports.kinds.${kind}.title`));
  const file = { fileName: `${fileStem}.${extension}`, mimeType };
  return isPdfKind(kind)
    ? { ...file, printJob: await buildPrintJob(kind, context, getEstimate) }
    : { ...file, content: await buildContent(kind, context, getEstimate, fileStem) };
}
