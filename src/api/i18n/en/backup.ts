export const backup = {
  title: 'Backup',
  intro:
    'Projects are kept only on this device and are not part of its cloud backup. Save them, with your prices and settings, to a file.',
  create: 'Back up to a file',
  open: 'Restore from a file',
  shareTitle: 'Save your Joistwright backup',
  summary_one: 'Backup of {{date}}: {{count}} project',
  summary_other: 'Backup of {{date}}: {{count}} projects',
  modes: {
    all: 'The projects on this device stay. Where the backup has a different version of one, you keep both.',
    add_one: 'The free plan holds one project. Choose the one to restore.',
    replace_one:
      'The free plan holds one project, so the one you choose replaces the one on this device.',
    none: 'Adding more projects needs Premium.',
  },
  project: 'Project to restore',
  includeSettings: 'Settings and default prices',
  includeSettingsHint: 'Replace the ones on this device',
  restoreOne: 'Restore this project',
  restoreAll: 'Restore all',
  restoreSettings: 'Restore settings',
  replaceTitle: 'Replace “{{name}}”?',
  replaceMessage:
    'It will be deleted, and “{{name}}” from the backup will take its place. This cannot be undone.',
  restored_zero: 'Restore finished. No projects were added.',
  restored_one: 'Restored {{count}} project.',
  restored_other: 'Restored {{count}} projects.',
  incomplete_one: '{{count}} unreadable project is not in the backup.',
  incomplete_other: '{{count}} unreadable projects are not in the backup.',
  errors: {
    no_space: 'Not enough space to save the file.',
    write_failed: 'The file could not be saved. Try again.',
    share_failed: 'The file could not be shared. Try again.',
    read_failed: 'That file could not be opened. Nothing was changed.',
    not_backup: 'That file is not a Joistwright backup. Nothing was changed.',
    truncated:
      'That backup is incomplete or was altered. Copy or download it again. Nothing was changed.',
    corrupt: 'That backup has damaged data. Nothing was changed.',
    newer_version: 'That backup is from a newer Joistwright. Update the app to restore it.',
    too_large: 'That file is over the {{maxMegabytes}} MB limit for a backup. Nothing was changed.',
    no_space_to_restore:
      'That backup is too large for the free space on this device. Nothing was changed.',
    restore_failed: 'The projects could not be stored. Storage may be full. Nothing was changed.',
  },
};
