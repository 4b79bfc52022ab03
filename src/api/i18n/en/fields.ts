export const fields = {
  automatic: 'Automatic',
  automaticValue: 'Currently {{value}}.',
  useAutomatic: 'Set {{label}} to automatic',
  clear: 'Clear {{label}}',
  invalidNumber: '{{cause}} Enter {{min}} to {{max}}. Still using {{current}}.',
  errors: {
    empty: 'This needs a value.',
    negative: 'This cannot be negative.',
    too_long: 'That is too many characters.',
    malformed: 'Not understood. Write it like {{example}}.',
    ambiguous_separator:
      'That separator could mean thousands or decimals. Write it like {{example}}.',
    zero_denominator: 'A fraction cannot be over zero.',
    unknown_unit: 'Unknown unit. Use ft, in, m, cm or mm.',
    mixed_systems: 'Use imperial or metric, not both.',
    out_of_range: 'Out of range.',
  },
  textRequired: 'This cannot be empty.',
  textTooLong: 'Use {{maxLength}} characters or fewer.',
  clearSearch: 'Clear search',
  keys: {
    feet: 'feet',
    inches: 'inches',
    fraction: 'fraction',
    space: 'space',
    minus: 'minus',
  },
  units: 'Units',
  unitSystems: {
    imperial: 'Imperial',
    metric: 'Metric',
  },
};
