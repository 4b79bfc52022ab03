import { strToU8 } from 'fflate';

import { createFailure, createSuccess, type Result } from '../result';
import type { FileService, Services } from '../services';

export type FileWriteError = 'no_space' | 'write_failed';
export type FileShareError = FileWriteError | 'share_failed';

export interface OutputFile {
  fileName: string;
  content: string | Uint8Array;
  mimeType: string;
}

/** Writes a file for sharing and returns its URI. A failure leaves no partial file. */
export async function writeOutputFile(
  files: FileService,
  fileName: string,
  content: string | Uint8Array,
): Promise<Result<string, FileWriteError>> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;

  // A full disk has no error code, so it is inferred from the free space.
  async function isDiskFull(): Promise<boolean> {
    return (await files.getFreeBytes()) < bytes.length;
  }

  if (await isDiskFull()) return createFailure('no_space');
  try {
    return createSuccess(await files.writeFile(fileName, bytes));
  } catch {
    const error = (await isDiskFull()) ? 'no_space' : 'write_failed';
    await files.deleteFile(fileName);
    return createFailure(error);
  }
}

/** Call before writing new files, not after sharing: the receiving app may still be reading. */
export async function deleteOutputFiles(files: FileService): Promise<void> {
  for (const fileName of await files.listFileNames()) await files.deleteFile(fileName);
}

/** Replaces the earlier output files with this one and opens the share sheet. */
export async function shareOutputFile(
  { fileName, content, mimeType }: OutputFile,
  dialogTitle: string,
  { files, share }: Pick<Services, 'files' | 'share'>,
): Promise<Result<null, FileShareError>> {
  try {
    await deleteOutputFiles(files);
    const uri = await writeOutputFile(files, fileName, content);
    if (!uri.ok) return uri;
    await share.shareFile(uri.value, { mimeType, dialogTitle });
    return createSuccess(null);
  } catch {
    return createFailure('share_failed');
  }
}
