import { unzipSync } from 'fflate';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { buildExport } from '../../src/api/export/buildExport';
import {
  EXPORT_KINDS,
  PDF_KINDS,
  type ExportOptions,
  type ExportSource,
} from '../../src/api/export/exportOptions';
import { createTranslator } from '../../src/api/i18n/translator';
import type { PresetId } from '../../src/api/project/presets';
import type { Project } from '../../src/api/project/projectSchema';
import type { PrintJob } from '../../src/api/services';
import { createExportOptions } from '../../test/support/createExportSource';
import { createTestProject } from '../../test/support/createTestProject';

/** Chromium stands in for the phone's print service. */
async function printToPdf(page: Page, { html }: PrintJob): Promise<Uint8Array> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** Writes one export to `directory`, unzipped, and returns the paths of its files. */
export async function writeExport(
  page: Page,
  directory: string,
  source: ExportSource,
  options: ExportOptions,
): Promise<string[]> {
  const output = await buildExport(source, options);
  const content = 'printJob' in output ? await printToPdf(page, output.printJob) : output.content;
  const fileName = options.isInkSaving
    ? output.fileName.replace(/\.pdf$/, '-ink-saving.pdf')
    : output.fileName;
  const isArchive = output.mimeType === 'application/zip' && typeof content !== 'string';
  await mkdir(directory, { recursive: true });
  return Promise.all(
    Object.entries(isArchive ? unzipSync(content) : { [fileName]: content }).map(
      async ([name, data]) => {
        await writeFile(join(directory, name), data);
        return join(directory, name);
      },
    ),
  );
}

/** Every kind of export, and each PDF once more in ink-saving. */
export function listAllExportOptions(changes: Partial<ExportOptions> = {}): ExportOptions[] {
  return [
    ...EXPORT_KINDS.map((kind) => createExportOptions(kind, changes)),
    ...PDF_KINDS.map((kind) => createExportOptions(kind, { ...changes, isInkSaving: true })),
  ];
}

export function createSampleProject(presetId: PresetId): Project {
  return {
    ...createTestProject({ presetId }),
    name: createTranslator('en')(`presets.${presetId}`),
    clientName: 'Dana Whitfield',
    siteAddress: '27 Alder Lane, Springfield, OR 97478',
  };
}
