import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'Joistwright Premium',
  headline: 'Lleve cada obra del boceto a la cotización',
  features: {
    exports: 'Planos y cotizaciones en PDF, y archivos DXF, OBJ y DAE',
    projects: 'Proyectos ilimitados: duplique, renombre y elimine',
    drawing: 'Trazo libre y edición de esquinas',
    camera: 'Controles de cámara y capturas 3D',
  },
  loadingPlans: 'Consultando precios…',
  periods: {
    monthly: 'Mensual',
    annual: 'Anual',
  },
  prices: {
    monthly: '{{priceText}} / mes',
    annual: '{{priceText}} / año',
  },
  trial: {
    day_one: '{{count}} día gratis',
    day_other: '{{count}} días gratis',
    week_one: '{{count}} semana gratis',
    week_other: '{{count}} semanas gratis',
    month_one: '{{count}} mes gratis',
    month_other: '{{count}} meses gratis',
    year_one: '{{count}} año gratis',
    year_other: '{{count}} años gratis',
  },
  buy: 'Comprar',
  restore: 'Restaurar compras',
  renewalTerms:
    'Ambos planes dan el mismo acceso. Se cobra a su cuenta de la tienda al comprar o al terminar la prueba gratis. El plan se renueva al precio indicado, salvo que lo cancele en su cuenta de la tienda al menos 24 horas antes de que termine el período. Si Premium termina, usted conserva todos sus proyectos.',
  privacyPolicy: 'Política de privacidad',
  termsOfUse: 'Términos de uso',
  activeTitle: 'Premium está activo',
  activeMessage: 'Todas las herramientas están disponibles. Gracias.',
  restored: 'Se restauró su suscripción.',
  nothingToRestore: 'Esta cuenta de la tienda no tiene una suscripción activa.',
  restoreOffline: 'Conéctese a internet para restaurar sus compras.',
  restoreFailed: 'La tienda no terminó de restaurar. Vuelva a intentarlo.',
  errors: {
    offline: 'Conéctese a internet para suscribirse.',
    unavailable:
      'La tienda no está disponible por ahora. Revise su conexión y su cuenta de la tienda.',
    timeout: 'La tienda tarda en responder. Si la compra se completa, Premium se activará solo.',
    refused: 'La tienda rechazó la compra.',
    cancelled: 'Compra cancelada.',
    pending: 'Su compra está pendiente. Premium se activará cuando la tienda la confirme.',
  },
};
