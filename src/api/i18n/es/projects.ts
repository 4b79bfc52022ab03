import type { projects as english } from '../en/projects';

export const projects: typeof english = {
  title: 'Proyectos',
  newProject: 'Nuevo proyecto',
  create: 'Crear proyecto',
  name: 'Nombre del proyecto',
  defaultName_one: 'Mi terraza',
  defaultName_other: 'Terraza {{count}}',
  emptyTitle: 'Aún no hay proyectos',
  emptyMessage:
    'Elija una forma y escriba sus medidas para obtener la revisión del código, la lista de cortes y el precio.',
  search: 'Buscar proyectos',
  noMatchesTitle: 'Ningún proyecto coincide',
  noMatchesMessage: 'Pruebe con parte del nombre del proyecto o del cliente.',
  edited: 'Editado el {{date}}',
  manage: 'Opciones de {{name}}',
  rename: 'Cambiar nombre',
  duplicate: 'Duplicar',
  copySuffix: ' (copia)',
  delete: 'Eliminar',
  deleteTitle: '¿Eliminar “{{name}}”?',
  deleteMessage: 'Se eliminará de este dispositivo. No se puede deshacer.',
  unreadableTitle: 'Proyecto ilegible',
  unreadable: {
    corrupt:
      'Sus datos están dañados y se dejaron como estaban. Si tiene un respaldo, restáurelo en Ajustes.',
    newer_version:
      'Se guardó con una versión más reciente de Joistwright. Actualice la app para abrirlo.',
  },
};
