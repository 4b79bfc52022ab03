import type { cost as english } from '../en/cost';

export const cost: typeof english = {
  total: 'Total',
  totalPerArea: '{{amount}} por {{unit}} · {{area}}',
  areaUnit: { sq_ft: 'ft²', sq_m: 'm²' },
  materials: 'Materiales',
  labor: 'Mano de obra',
  laborRate: 'Mano de obra por {{unit}}',
  salesTax: 'Impuesto de ventas',
  salesTaxHint: 'Solo sobre materiales',
  subtotal: 'Subtotal',
  margin: 'Margen (sumado al costo)',
  priceOf: 'Precio de {{item}}',
  noPrice: 'Sin precio',
  zeroPrices_one: 'Falta el precio de {{first}}, así que el total es demasiado bajo.',
  zeroPrices_other:
    'Faltan {{count}} precios, así que el total es demasiado bajo. Primero: {{first}}.',
  zeroLabor: 'El total no incluye mano de obra',
  unitPrices: 'Precios unitarios',
  unitPricesNote:
    'Los precios iniciales son estimados de EE. UU.; escriba los de su maderería. El pedido usa los largos que cuestan menos con sus precios.',
  otherLengths: 'Precios de otros largos',
  ratePerFoot: 'Precio por pie',
  rateHint: 'Fija todos los largos, con {{surcharge}} más para 18 y 20 pies.',
  deckingRateHint:
    'Para tablas de {{width}}; otros anchos cuestan en proporción. Fija todos los largos, con {{surcharge}} más para 18 y 20 pies.',
  extras: {
    title: 'Costos adicionales',
    empty: 'Agregue un permiso, demolición, entrega o cualquier otro costo.',
    add: 'Agregar un costo',
    edit: 'Editar costo',
    remove: 'Quitar {{label}}',
    description: 'Descripción',
    amount: 'Importe',
    invalidAmount: '{{cause}} Escriba de {{min}} a {{max}}.',
    limit:
      'Un proyecto puede tener {{maxCount}} costos adicionales. Combine algunos para agregar otro.',
  },
  yard: {
    title: 'Su maderería',
    currency: 'Moneda',
    currencyHint: 'Solo cambia el símbolo. Los precios no se convierten.',
    wood: 'Largos de madera disponibles',
    composite: 'Largos de material compuesto disponibles',
    lastLength: 'Conserve al menos un largo.',
  },
  currencies: {
    USD: 'Dólar estadounidense',
    CAD: 'Dólar canadiense',
    MXN: 'Peso mexicano',
    EUR: 'Euro',
    GBP: 'Libra esterlina',
    AUD: 'Dólar australiano',
    NZD: 'Dólar neozelandés',
  },
  defaults: {
    note: 'Los proyectos nuevos empiezan con estos precios. Los existentes conservan los suyos.',
    rates: 'Mano de obra, impuesto y margen',
    treated: 'Madera y entablado tratados',
    apply: 'Usar mis precios predeterminados',
    applyMessage:
      'Los precios, la mano de obra, el impuesto, el margen, la moneda y los largos de este proyecto se reemplazarán por los de Ajustes.',
    save: 'Guardar como predeterminados',
    saveMessage:
      'Los valores de Ajustes se reemplazarán por los precios, la mano de obra, el impuesto, el margen, la moneda y los largos de este proyecto. Los demás proyectos no cambiarán.',
    inUse: 'Los precios de este proyecto coinciden con los predeterminados.',
  },
};
