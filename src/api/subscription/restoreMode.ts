import { FREE_PROJECT_LIMIT } from './products';

/** Which of a backup's projects the one-project limit lets the user restore. */
export type RestoreMode = 'all' | 'add_one' | 'replace_one' | 'none';

export function getRestoreMode(isPremium: boolean, storedProjectCount: number): RestoreMode {
  if (isPremium) return 'all';
  if (storedProjectCount < FREE_PROJECT_LIMIT) return 'add_one';
  return storedProjectCount === FREE_PROJECT_LIMIT ? 'replace_one' : 'none';
}
