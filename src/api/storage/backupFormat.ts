import * as v from 'valibot';

import type { Project } from '../project/projectSchema';
import { createFailure, createSuccess, type Result } from '../result';
import type { AppSettings } from '../settings/appSettings';
import {
  parseJson,
  parseProjectRecord,
  parseRecord,
  parseSettingsRecord,
  type RecordError,
} from './records';

const BACKUP_FORMAT = 'joistwright-backup';
const BACKUP_SCHEMA_VERSION = 1;

const FormatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const EnvelopeSchema = v.object({
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  settings: v.unknown(),
  projects: v.array(v.unknown()),
});

export interface Backup {
  createdAt: string;
  settings: AppSettings;
  projects: Project[];
}

export type BackupParseError = 'not_backup' | 'truncated' | RecordError;

export function serializeBackup(backup: Backup): string {
  // The format comes first so that a truncated file is still recognized.
  return JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: BACKUP_SCHEMA_VERSION, ...backup });
}

/** Accepts a backup only if all of it is valid. */
export function parseBackup(text: string): Result<Backup, BackupParseError> {
  // `trim` also removes a byte-order mark.
  const record = parseJson(text.trim());
  if (record === undefined && text.includes(`"${BACKUP_FORMAT}"`))
    return createFailure('truncated');
  if (!v.is(FormatSchema, record)) return createFailure('not_backup');

  const envelope = parseRecord(EnvelopeSchema, record, BACKUP_SCHEMA_VERSION);
  if (!envelope.ok) return envelope;
  const settings = parseSettingsRecord(envelope.value.settings);
  if (!settings.ok) return settings;
  const projects: Project[] = [];
  for (const projectRecord of envelope.value.projects) {
    const project = parseProjectRecord(projectRecord);
    if (!project.ok) return project;
    projects.push(project.value);
  }
  return createSuccess({ createdAt: envelope.value.createdAt, settings: settings.value, projects });
}
