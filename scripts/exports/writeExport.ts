import { unzipSync } from 'fflate';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { buildExport } from '../../src/api/export/buildExport';
import type { ExportOptions, ExportSource } from '../../src/api/export/exportOptions';
import type { PrintJob } from '../../src/api/services';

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
