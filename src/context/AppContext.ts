import type { i18n } from 'i18next';
import { createContext } from 'react';

import { createPendingEntry, type PendingEntry } from '../api/editor/pendingEntry';
import type { Services } from '../api/services';
import { readProjectList } from '../api/storage/projectList';
import { createProjectStore, type ProjectStore } from '../api/storage/projectStore';
import { loadSettingsStore, type SettingsStore } from '../api/storage/settingsStore';
import { createWriteQueue, type WriteQueue } from '../api/storage/writeQueue';
import { loadEntitlementStore, type EntitlementStore } from '../api/subscription/entitlementStore';

/** Never changes after start-up. Hooks subscribe to the stores that they need. */
export interface AppContextValue {
  services: Services;
  writeQueue: WriteQueue;
  settingsStore: SettingsStore;
  projectStore: ProjectStore;
  entitlementStore: EntitlementStore;
  pendingEntry: PendingEntry;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** Reads what the first screen needs, and keeps `i18nInstance` in the chosen language. */
export async function loadAppContext(
  services: Services,
  i18nInstance: i18n,
): Promise<AppContextValue> {
  const writeQueue = createWriteQueue(services.storage);
  const [settingsStore, projectList, entitlementStore] = await Promise.all([
    loadSettingsStore(services, writeQueue),
    readProjectList(services.storage),
    loadEntitlementStore(services),
  ]);

  function applyLanguage(): void {
    const { language } = settingsStore.getState().settings;
    if (language !== i18nInstance.language) void i18nInstance.changeLanguage(language);
  }
  applyLanguage();
  settingsStore.subscribe(applyLanguage);

  return {
    services,
    writeQueue,
    settingsStore,
    projectStore: createProjectStore(projectList, writeQueue),
    entitlementStore,
    pendingEntry: createPendingEntry(),
  };
}
