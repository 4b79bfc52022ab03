import type { fields as english } from '../en/fields';

export const fields: typeof english = {
  automatic: 'Automático',
  automaticValue: 'Ahora es de {{value}}.',
  useAutomatic: 'Poner {{label}} en automático',
  clear: 'Borrar {{label}}',
  invalidNumber: '{{cause}} Escriba de {{min}} a {{max}}. Se mantiene {{current}}.',
  errors: {
    empty: 'Falta el valor.',
    negative: 'No puede ser negativo.',
    too_long: 'Son demasiados caracteres.',
    malformed: 'No se entiende. Escríbalo como {{example}}.',
    ambiguous_separator:
      'Ese separador puede indicar miles o decimales. Escríbalo como {{example}}.',
    zero_denominator: 'Una fracción no puede dividirse entre cero.',
    unknown_unit: 'Unidad desconocida. Use pies, pulg, m, cm o mm.',
    mixed_systems: 'No mezcle medidas imperiales y métricas.',
    out_of_range: 'Fuera de rango.',
  },
  textRequired: 'No puede quedar vacío.',
  textTooLong: 'Use {{maxLength}} caracteres o menos.',
  clearSearch: 'Borrar búsqueda',
  keys: {
    feet: 'pies',
    inches: 'pulg.',
    fraction: 'fracción',
    space: 'espacio',
    minus: 'menos',
  },
  units: 'Unidades',
  unitSystems: {
    imperial: 'Imperial',
    metric: 'Métrico',
  },
};
