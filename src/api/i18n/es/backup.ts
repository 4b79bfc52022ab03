import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Respaldo',
  intro:
    'Los proyectos solo se guardan en este dispositivo y no entran en su respaldo en la nube. Guárdelos en un archivo, con sus precios y ajustes.',
  create: 'Respaldar en un archivo',
  open: 'Restaurar desde un archivo',
  shareTitle: 'Guarde su respaldo de Joistwright',
  summary_one: 'Respaldo del {{date}}: {{count}} proyecto',
  summary_other: 'Respaldo del {{date}}: {{count}} proyectos',
  modes: {
    all: 'Los proyectos de este dispositivo se conservan. Si el respaldo trae otra versión de alguno, tendrá las dos.',
    add_one: 'El plan gratuito admite un proyecto. Elija cuál restaurar.',
    replace_one:
      'El plan gratuito admite un proyecto, así que el que elija reemplazará al de este dispositivo.',
    none: 'Para agregar más proyectos se requiere Premium.',
  },
  project: 'Proyecto que desea restaurar',
  includeSettings: 'Ajustes y precios predeterminados',
  includeSettingsHint: 'Reemplazan los de este dispositivo',
  restoreOne: 'Restaurar este proyecto',
  restoreAll: 'Restaurar todos',
  restoreSettings: 'Restaurar ajustes',
  replaceTitle: '¿Reemplazar “{{name}}”?',
  replaceMessage: 'Se eliminará, y “{{name}}” del respaldo ocupará su lugar. No se puede deshacer.',
  restored_zero: 'Restauración terminada. No se agregaron proyectos.',
  restored_one: 'Se restauró {{count}} proyecto.',
  restored_other: 'Se restauraron {{count}} proyectos.',
  incomplete_one: '{{count}} proyecto ilegible no está en el respaldo.',
  incomplete_other: '{{count}} proyectos ilegibles no están en el respaldo.',
  errors: {
    no_space: 'No hay espacio suficiente para guardar el archivo.',
    write_failed: 'No se pudo guardar el archivo. Vuelva a intentarlo.',
    share_failed: 'No se pudo compartir el archivo. Vuelva a intentarlo.',
    read_failed: 'No se pudo abrir ese archivo. No se cambió nada.',
    not_backup: 'Ese archivo no es un respaldo de Joistwright. No se cambió nada.',
    truncated:
      'Ese respaldo está incompleto o fue alterado. Vuelva a copiarlo o descargarlo. No se cambió nada.',
    corrupt: 'Ese respaldo tiene datos dañados. No se cambió nada.',
    newer_version:
      'Ese respaldo es de una versión más reciente de Joistwright. Actualice la app para restaurarlo.',
    too_large:
      'Ese archivo supera el límite de {{maxMegabytes}} MB para un respaldo. No se cambió nada.',
    no_space_to_restore:
      'Ese respaldo no cabe en el espacio libre de este dispositivo. No se cambió nada.',
    restore_failed:
      'No se pudieron guardar los proyectos. Puede que no quede espacio. No se cambió nada.',
  },
};
