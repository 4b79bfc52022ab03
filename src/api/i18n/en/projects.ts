export const projects = {
  title: 'Projects',
  newProject: 'New project',
  create: 'Create project',
  name: 'Project name',
  defaultName_one: 'My deck',
  defaultName_other: 'Deck {{count}}',
  emptyTitle: 'No projects yet',
  emptyMessage:
    'Pick a shape and type your measurements to get code checks, a cut list and a price.',
  search: 'Search projects',
  noMatchesTitle: 'No matching projects',
  noMatchesMessage: 'Try part of a project name or a client name.',
  edited: 'Edited {{date}}',
  manage: 'Options for {{name}}',
  rename: 'Rename',
  duplicate: 'Duplicate',
  copySuffix: ' (copy)',
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'It will be removed from this device. This cannot be undone.',
  unreadableTitle: 'Unreadable project',
  unreadable: {
    corrupt:
      'Its data is damaged and has been left as it is. If you have a backup, restore it in Settings.',
    newer_version: 'It was saved by a newer Joistwright. Update the app to open it.',
  },
};
