export const SETTINGS_KEY = 'settings';
/** Holds a copy of a settings record that could not be read, before defaults replace it. */
export const UNREADABLE_SETTINGS_KEY = 'settings:unreadable';
export const PROJECT_KEY_PREFIX = 'project:';

export function getProjectKey(projectId: string): string {
  return `${PROJECT_KEY_PREFIX}${projectId}`;
}

export function getTotalKey(projectId: string): string {
  return `total:${projectId}`;
}
