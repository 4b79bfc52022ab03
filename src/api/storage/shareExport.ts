import { buildExport } from '../export/buildExport';
import type { ExportOptions, ExportSource } from '../export/exportOptions';
import { createFailure, createSuccess, type Result } from '../result';
import type { PrintJob, Services } from '../services';
import { deleteOutputFiles, shareOutputFile, type FileShareError } from './outputFiles';

export type ExportStage = 'building' | 'printing' | 'sharing';
export type ExportError = FileShareError | 'build_failed' | 'print_timeout';

type ExportServices = Pick<Services, 'files' | 'share' | 'print'>;

const PRINT_TIMEOUT_MS = 90_000;
/** A PDF is at most about as large as its HTML plus its embedded fonts. */
const PDF_FONT_BYTES = 1_000_000;

async function printPdf(
  job: PrintJob,
  { print, files }: ExportServices,
  signal: AbortSignal,
): Promise<Result<Uint8Array, ExportError>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), PRINT_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(null));
  });
  try {
    const bytes = await Promise.race([print.printToPdf(job), timeout]);
    return bytes ? createSuccess(bytes) : createFailure('print_timeout');
  } catch {
    // A full disk has no error code, so it is inferred from the free space.
    const isDiskFull = (await files.getFreeBytes()) < job.html.length + PDF_FONT_BYTES;
    return createFailure(isDiskFull ? 'no_space' : 'build_failed');
  } finally {
    clearTimeout(timer);
  }
}

/** Builds the file and opens the share sheet. Once `signal` aborts, nothing more is written or shared. */
export async function shareExport(
  source: ExportSource,
  options: ExportOptions,
  services: ExportServices,
  { signal, onStage }: { signal: AbortSignal; onStage: (stage: ExportStage) => void },
): Promise<Result<null, ExportError>> {
  try {
    const output = await buildExport(source, options, signal);
    if (signal.aborted) return createSuccess(null);
    // Frees the space of the last export before the printer needs it.
    await deleteOutputFiles(services.files);
    if ('printJob' in output) onStage('printing');
    const content =
      'printJob' in output
        ? await printPdf(output.printJob, services, signal)
        : createSuccess(output.content);
    if (signal.aborted) return createSuccess(null);
    if (!content.ok) return content;
    onStage('sharing');
    const { fileName, mimeType } = output;
    return await shareOutputFile(
      { fileName, mimeType, content: content.value },
      fileName,
      services,
    );
  } catch {
    return createFailure('build_failed');
  }
}
