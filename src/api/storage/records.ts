import * as v from 'valibot';

import { PROJECT_SCHEMA_VERSION, type Project } from '../project/projectSchema';
import { parseProject } from '../project/validateProject';
import { createFailure, createSuccess, type Result } from '../result';
import {
  AppSettingsSchema,
  SETTINGS_SCHEMA_VERSION,
  type AppSettings,
} from '../settings/appSettings';

export type RecordError = 'corrupt' | 'newer_version';

const VersionedSchema = v.object({ schemaVersion: v.number() });

/** Returns undefined for missing or invalid JSON, which every schema then refuses. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** The cause of a record's failed validation. */
function getRecordError(record: unknown, supportedVersion: number): RecordError {
  const isNewer = v.is(VersionedSchema, record) && record.schemaVersion > supportedVersion;
  return isNewer ? 'newer_version' : 'corrupt';
}

export function parseRecord<T>(
  schema: v.GenericSchema<unknown, T>,
  record: unknown,
  supportedVersion: number,
): Result<T, RecordError> {
  const result = v.safeParse(schema, record, { abortEarly: true });
  return result.success
    ? createSuccess(result.output)
    : createFailure(getRecordError(record, supportedVersion));
}

export function parseProjectRecord(record: unknown): Result<Project, RecordError> {
  const result = parseProject(record);
  return result.ok ? result : createFailure(getRecordError(record, PROJECT_SCHEMA_VERSION));
}

export function parseSettingsRecord(record: unknown): Result<AppSettings, RecordError> {
  return parseRecord(AppSettingsSchema, record, SETTINGS_SCHEMA_VERSION);
}

/** Throws for an invalid project, because JSON would silently turn a NaN into null. */
export function serializeProject(project: Project): string {
  const result = parseProject(project);
  if (!result.ok) throw new RangeError(`project ${project.id} is invalid: ${result.error.code}`);
  return JSON.stringify(result.value);
}

export function serializeSettings(settings: AppSettings): string {
  return JSON.stringify(v.parse(AppSettingsSchema, settings));
}
