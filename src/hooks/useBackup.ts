import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../api/project/projectSchema';
import type { AppSettings } from '../api/settings/appSettings';
import {
  pickBackup,
  shareBackup,
  type BackupReadError,
  type BackupShareError,
} from '../api/storage/backupFiles';
import type { Backup } from '../api/storage/backupFormat';
import { selectProjectsToMerge } from '../api/storage/mergeProjects';
import { useAppContext } from './useAppContext';

export type BackupOutcome =
  | { kind: 'failed'; error: BackupReadError | BackupShareError | 'restore_failed' }
  | { kind: 'restored'; projectCount: number }
  | { kind: 'incomplete'; projectCount: number };

export interface RestoreSelection {
  projects: readonly Project[];
  /** The project on the device that the user agreed to replace. */
  replacedId?: string;
  settings?: AppSettings;
}

type BackupOperation = 'backup' | 'restore';

interface BackupControls {
  runningOperation: BackupOperation | null;
  outcome: BackupOutcome | null;
  /** A valid backup that is waiting for the user's selection. */
  pickedBackup: Backup | null;
  createBackup: () => void;
  openBackup: () => void;
  restoreSelection: (selection: RestoreSelection) => void;
  cancelRestore: () => void;
}

export function useBackup(): BackupControls {
  const { t } = useTranslation();
  const { services, projectStore, settingsStore } = useAppContext();
  const [runningOperation, setRunningOperation] = useState<BackupOperation | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);

  function runOperation(
    name: BackupOperation,
    operation: () => Promise<BackupOutcome | null>,
  ): void {
    setOutcome(null);
    setPickedBackup(null);
    setRunningOperation(name);
    // Deferred, so that the spinner is drawn before every project is validated.
    setTimeout(() => {
      void operation()
        .then(setOutcome)
        .finally(() => setRunningOperation(null));
    });
  }

  async function writeBackup(): Promise<BackupOutcome | null> {
    const { entries, readProject } = projectStore.getState();
    const backup: Backup = {
      createdAt: services.clock.getDate().toISOString(),
      settings: settingsStore.getState().settings,
      projects: entries.flatMap(({ id }) => readProject(id) ?? []),
    };
    const result = await shareBackup(backup, t('backup.shareTitle'), services);
    if (!result.ok) return { kind: 'failed', error: result.error };
    const projectCount = projectStore.getState().unreadableEntries.length;
    return projectCount > 0 ? { kind: 'incomplete', projectCount } : null;
  }

  async function readBackup(): Promise<BackupOutcome | null> {
    const result = await pickBackup(services);
    if (!result.ok) return { kind: 'failed', error: result.error };
    setPickedBackup(result.value);
    return null;
  }

  async function importSelection(selection: RestoreSelection): Promise<BackupOutcome> {
    const { entries, unreadableEntries, importProjects } = projectStore.getState();
    const { replacedId, settings } = selection;
    const keptList = { entries: entries.filter(({ id }) => id !== replacedId), unreadableEntries };
    const projects = selectProjectsToMerge(selection.projects, keptList, services.ids);
    if (!(await importProjects(projects, replacedId)))
      return { kind: 'failed', error: 'restore_failed' };
    if (settings)
      settingsStore.getState().updateSettings({ ...settings, hasAcceptedDisclaimer: true });
    return { kind: 'restored', projectCount: projects.length };
  }

  return {
    runningOperation,
    outcome,
    pickedBackup,
    createBackup: () => runOperation('backup', writeBackup),
    openBackup: () => runOperation('restore', readBackup),
    restoreSelection: (selection) => runOperation('restore', () => importSelection(selection)),
    cancelRestore: () => setPickedBackup(null),
  };
}
