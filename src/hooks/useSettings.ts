import { useStore } from 'zustand';

import type { SettingsState } from '../api/storage/settingsStore';
import { useAppContext } from './useAppContext';

export function useSettings(): SettingsState {
  return useStore(useAppContext().settingsStore);
}
