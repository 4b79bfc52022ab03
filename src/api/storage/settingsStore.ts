import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { createDefaultSettings, type AppSettings } from '../settings/appSettings';
import { parseJson, parseSettingsRecord, serializeSettings } from './records';
import { SETTINGS_KEY, UNREADABLE_SETTINGS_KEY } from './storageKeys';
import type { WriteQueue } from './writeQueue';

type SettingsChanges = Partial<AppSettings>;

export interface SettingsState {
  settings: AppSettings;
  /** True when the stored settings could not be read at start-up, so defaults took their place. */
  wereSettingsReset: boolean;
  /** Pass a function to change part of a nested value: one tap can commit two changes. */
  updateSettings: (changes: SettingsChanges | ((settings: AppSettings) => SettingsChanges)) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(
  { storage, locale }: Pick<Services, 'storage' | 'locale'>,
  writeQueue: WriteQueue,
): Promise<SettingsStore> {
  const { enqueueWrite } = writeQueue.getState();
  const recordText = await storage.getItem(SETTINGS_KEY);
  const stored = parseSettingsRecord(parseJson(recordText));
  const wereSettingsReset = recordText !== null && !stored.ok;
  if (wereSettingsReset) enqueueWrite(UNREADABLE_SETTINGS_KEY, recordText);

  return createStore<SettingsState>((set, get) => ({
    settings: stored.ok ? stored.value : createDefaultSettings(locale),
    wereSettingsReset,
    updateSettings: (changes) => {
      const current = get().settings;
      const settings = {
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      };
      enqueueWrite(SETTINGS_KEY, serializeSettings(settings));
      set({ settings });
    },
  }));
}
