import { createFailure, createSuccess, type Result } from '../result';
import type { Services } from '../services';
import { parseBackup, serializeBackup, type Backup, type BackupParseError } from './backupFormat';
import { shareOutputFile, type FileShareError } from './outputFiles';

/** The size of Android's project database, which no backup can exceed. */
export const MAX_BACKUP_MEGABYTES = 64;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export type BackupShareError = FileShareError;
export type BackupReadError =
  BackupParseError | 'too_large' | 'no_space_to_restore' | 'read_failed';

function getBackupFileName(createdAt: string): string {
  const date = new Date(createdAt);
  const localDate = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `Joistwright-backup-${localDate}.json`;
}

export function shareBackup(
  backup: Backup,
  dialogTitle: string,
  services: Pick<Services, 'files' | 'share'>,
): Promise<Result<null, BackupShareError>> {
  const fileName = getBackupFileName(backup.createdAt);
  const file = { fileName, content: serializeBackup(backup), mimeType: 'application/json' };
  return shareOutputFile(file, dialogTitle, services);
}

/** Succeeds with null when the user cancels the picker. */
export async function pickBackup({
  filePicker,
  files,
}: Pick<Services, 'filePicker' | 'files'>): Promise<Result<Backup | null, BackupReadError>> {
  try {
    const file = await filePicker.pickFile();
    if (!file) return createSuccess(null);
    if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE)
      return createFailure('too_large');
    if (file.sizeBytes > (await files.getFreeBytes())) return createFailure('no_space_to_restore');
    return parseBackup(await file.readText());
  } catch {
    return createFailure('read_failed');
  }
}
