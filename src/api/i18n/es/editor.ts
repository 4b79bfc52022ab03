import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  undo: 'Deshacer',
  redo: 'Rehacer',
  runningTotal: 'Total actual: {{total}}',
  failedChecks_one: '1 revisión no cumple: {{title}}',
  failedChecks_other: '{{count}} revisiones no cumplen. Primera: {{title}}',
  noTotal: 'Sin total',
  viewCheck: 'Ver',
  tabs: {
    Plan: 'Plano',
    Structure: 'Estructura',
    Stairs: 'Escaleras\ny barandas',
    Viewer: '3D',
    Materials: 'Materiales',
    Cost: 'Costo',
    Export: 'Exportar',
  },
};
