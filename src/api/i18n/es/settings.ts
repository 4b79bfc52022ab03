import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  language: 'Idioma',
  languages: {
    en: 'English',
    es: 'Español',
  },
  unitsHint: 'Para proyectos nuevos. Las de cada proyecto se cambian en su pestaña Plano.',
  quotesTitle: 'Cotizaciones y documentos',
  defaultPrices: 'Precios predeterminados',
  defaultPricesHint: 'Se copian a cada proyecto nuevo',
  businessDetails: 'Datos del negocio',
  businessDetailsHint: 'Se imprimen en sus documentos',
  businessDetailsIntro:
    'Se imprimen en sus cotizaciones y planos. Deje en blanco los que no necesite.',
  business: {
    companyName: 'Nombre de la empresa',
    phone: 'Teléfono',
    email: 'Correo electrónico',
    address: 'Dirección',
    licenseNumber: 'Número de licencia',
  },
  inkSaving: 'PDF con ahorro de tinta',
  inkSavingHint: 'Líneas negras y sin rellenos, por defecto',
  subscription: 'Suscripción',
  freePlan: 'Plan gratuito: un proyecto, con todas las revisiones, materiales y costos.',
  premiumUntil: 'Premium está activo. Se renueva o termina el {{date}}.',
  premiumUnconfirmed:
    'Conéctese a internet para confirmar su suscripción Premium. Todos sus proyectos siguen aquí.',
  getPremium: 'Obtener Premium',
  manageSubscription: 'Administrar suscripción',
  disclaimerTitle: 'Antes de construir',
  disclaimer:
    'Los resultados son estimaciones, no cálculos estructurales certificados. Consulte a un ingeniero con licencia y al inspector de construcción local antes de construir.',
  codeEdition:
    'Las revisiones siguen la sección R507 del Código Residencial Internacional (IRC) de 2021. Su código local, el suelo y la carga de nieve pueden exigir más.',
  acceptDisclaimer: 'Entiendo',
  wereReset:
    'No se pudieron leer sus ajustes y precios predeterminados, así que se restablecieron. Sus proyectos no se ven afectados.',
  privacyTitle: 'Privacidad',
  privacy:
    'Joistwright no recopila datos. Sus proyectos y precios se quedan en este dispositivo, a menos que usted los comparta. Internet solo se usa para las suscripciones con su tienda de apps.',
};
