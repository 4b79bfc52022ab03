import type { Check } from '../../api/model/checks/check';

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

/** The red banner passes the check that the tab should scroll to. */
export type EditorTabParamList = Record<
  EditorTabName,
  { check: Pick<Check, 'code' | 'sectionId' | 'stairId'> } | undefined
>;
