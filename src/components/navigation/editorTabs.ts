import type { ComponentType } from 'react';
import type { IconName } from '../common/Icon';
import { CostScreen } from '../cost/CostScreen';
import { ExportScreen } from '../export/ExportScreen';
import { MaterialsScreen } from '../materials/MaterialsScreen';
import { PlanScreen } from '../plan/PlanScreen';
import { StairsScreen } from '../stairs/StairsScreen';
import { StructureScreen } from '../structure/StructureScreen';
import { ViewerScreen } from '../viewer/ViewerScreen';
import type { EditorTabName } from './routes';

export interface EditorTab {
  /** Its label is `editor.tabs.<name>`. */
  name: EditorTabName;
  icon: IconName;
  component: ComponentType;
  /** Without Premium, the tab shows a lock and opens the paywall. */
  isPremium?: boolean;
}

export const EDITOR_TABS: readonly EditorTab[] = [
  { name: 'Plan', icon: 'floor-plan', component: PlanScreen },
  { name: 'Structure', icon: 'view-column-outline', component: StructureScreen },
  { name: 'Stairs', icon: 'stairs', component: StairsScreen },
  { name: 'Viewer', icon: 'cube-outline', component: ViewerScreen },
  { name: 'Materials', icon: 'clipboard-list-outline', component: MaterialsScreen },
  { name: 'Cost', icon: 'calculator-variant-outline', component: CostScreen },
  { name: 'Export', icon: 'share-variant-outline', component: ExportScreen, isPremium: true },
];
