import type { CheckParams } from '../../hooks/useOpenCheck';

export type RootStackParamList = {
  Disclaimer: undefined;
  Projects: undefined;
  NewProject: { initialTab: 'shapes' | 'presets' };
  Editor: { projectId: string };
  Settings: undefined;
  DefaultPrices: undefined;
  BusinessDetails: undefined;
  Paywall: undefined;
};

export type EditorTabName =
  'Plan' | 'Structure' | 'Stairs' | 'Viewer' | 'Materials' | 'Cost' | 'Export';

/** The red banner passes the check whose fixes the tab should show. */
export type EditorTabParamList = Record<EditorTabName, CheckParams>;
