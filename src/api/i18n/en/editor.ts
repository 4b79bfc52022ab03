export const editor = {
  undo: 'Undo',
  redo: 'Redo',
  runningTotal: 'Running total: {{total}}',
  failedChecks_one: '1 check fails: {{title}}',
  failedChecks_other: '{{count}} checks fail. First: {{title}}',
  noTotal: 'No total',
  viewCheck: 'View',
  tabs: {
    Plan: 'Plan',
    Structure: 'Structure',
    Stairs: 'Stairs\n& Rails',
    Viewer: '3D',
    Materials: 'Materials',
    Cost: 'Cost',
    Export: 'Export',
  },
};
