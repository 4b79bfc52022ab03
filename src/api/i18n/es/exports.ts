import type { exports as english } from '../en/exports';

export const exports: typeof english = {
  document: 'Documento',
  kinds: {
    quote: {
      title: 'Cotización',
      hint: 'Planos, alcance, un solo total y firmas. Nombra los costos adicionales; no muestra costos ni margen.',
    },
    permit: {
      title: 'Planos para el permiso',
      hint: 'Planos a escala, detalles y revisiones. Sin precios.',
    },
    jobSite: {
      title: 'Paquete de obra',
      hint: 'Trazo de zapatas, marcas de cinta, cortes y compras.',
    },
    cost: { title: 'Desglose de costos', hint: 'Todos los precios y su margen, para su archivo.' },
    dxf: { title: 'Planos DXF', hint: 'Plantas y elevaciones con medidas, por capas.' },
    obj: { title: 'Modelo OBJ', hint: 'El modelo 3D y su archivo MTL, en un ZIP.' },
    dae: { title: 'Modelo DAE', hint: 'El modelo 3D en un solo archivo COLLADA.' },
    cutList: { title: 'Lista de cortes', hint: 'Todas las piezas, en una hoja de cálculo CSV.' },
    purchaseList: {
      title: 'Lista de compras',
      hint: 'El pedido de materiales, en una hoja de cálculo CSV. Sin precios.',
    },
  },
  fileType: 'Tipo de archivo',
  groups: { pdf: 'PDF', cad: 'CAD', csv: 'CSV' },
  options: 'Opciones',
  ink: 'Impresión',
  inks: { normal: 'Normal', saving: 'Ahorro de tinta' },
  paper: 'Papel',
  papers: { letter: 'Carta', a4: 'A4', tabloid: '11 × 17' },
  language: 'Idioma del documento',
  client: 'Cliente y obra',
  clientName: 'Nombre del cliente',
  siteAddress: 'Dirección de la obra',
  share: 'Exportar y compartir',
  stages: { building: 'Preparando…', printing: 'Creando el PDF…', sharing: 'Guardando…' },
  errors: {
    build_failed: 'No se pudo crear el archivo. Vuelva a intentarlo.',
    print_timeout: 'El PDF tardó demasiado. Vuelva a intentarlo.',
  },
};
