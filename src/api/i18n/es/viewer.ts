import type { viewer as english } from '../en/viewer';

export const viewer: typeof english = {
  summary: 'Modelo 3D de la terraza. Vista: {{view}}. Capas visibles: {{layers}}.',
  noLayers: 'ninguna',
  allLayersHidden: 'Todas las capas están ocultas. Toque una arriba para mostrarla.',
  layerBar: 'Capas',
  layers: {
    framing: 'Estructura',
    boards: 'Tablas',
    guards: 'Barandas',
    posts: 'Postes',
    footings: 'Zapatas',
  },
  viewBar: 'Vista',
  views: {
    isometric: 'Isométrica',
    top: 'Planta',
    front: 'Frente',
    side: 'Lateral',
    understructure: 'Desde abajo',
  },
  cameraToolbar: 'Cámara',
  zoomToFit: 'Ajustar a la pantalla',
  lockAxis: 'Bloquear eje: {{mode}}',
  orbitModes: { free: 'Desactivado', azimuth: 'Solo girar', elevation: 'Solo inclinar' },
  screenshot: 'Compartir una captura',
  failedCheck: 'No cumple: {{title}}',
  footing: 'Zapata · {{diameter}} de diámetro',
  landingPad: 'Losa de descanso de concreto',
  thickness: '{{thickness}} de espesor',
  depth: 'fondo a {{depth}} bajo el terreno',
  unavailableTitle: 'La vista 3D no está disponible',
  unavailableMessage:
    'Este dispositivo no pudo iniciar sus gráficos 3D. Su proyecto está a salvo y las demás pestañas siguen funcionando.',
};
