import type { surfaceChecks as english } from '../en/surfaceChecks';

export const surfaceChecks: typeof english = {
  decking_span: {
    title: 'Claro del entablado',
    within: 'Las viguetas están a {{actualMm}}; estas tablas admiten un claro de {{allowableMm}}.',
    beyond:
      'Las viguetas están a {{actualMm}}, pero estas tablas solo admiten un claro de {{allowableMm}}. Acerque las viguetas o use tablas más gruesas.',
    composite_within:
      'Las viguetas están a {{actualMm}}, dentro del límite de {{allowableMm}} para madera. Confírmelo con el fabricante del material compuesto.',
    composite_beyond:
      'Las viguetas están a {{actualMm}}, más que el límite de {{allowableMm}} para madera, que también se usa para material compuesto. Acerque las viguetas y siga las instrucciones del fabricante.',
  },
  decking_last_row: {
    title: 'Última hilera de tablas',
    within: 'La última hilera mide {{actualMm}} de ancho.',
    beyond:
      'La última hilera mediría solo {{actualMm}} de ancho, y una tabla de menos de {{allowableMm}} se raja. Cambie la separación entre tablas.',
  },
  guard_required: {
    title: 'Barandas obligatorias',
    provided:
      'El desnivel es de {{dropMm}}. Todo lado abierto de más de {{limitMm}} tiene baranda.',
    missing:
      'La baranda está desactivada en un lado con un desnivel de {{dropMm}}. Es obligatoria si el desnivel supera {{limitMm}}.',
  },
  guard_level_gap: {
    title: 'Abertura entre niveles',
    open: 'Hay una abertura de {{gapMm}} de alto bajo el nivel superior, sobre un desnivel de {{dropMm}}. Ciérrela con tablas, que no están en la lista de materiales.',
  },
  guard_opening: {
    title: 'Separación de balaustres',
    within:
      'La mayor separación es de {{actualMm}}, así que no pasa una esfera de {{allowableMm}}.',
    beyond:
      'Una separación de {{actualMm}} deja pasar una esfera de {{allowableMm}}. Elija una separación máxima menor.',
    at_stair:
      'Hay un hueco de {{actualMm}} entre la baranda de la escalera y la de la terraza. Mueva la escalera o cierre el hueco a menos de {{allowableMm}}.',
  },
  guard_rim_depth: {
    title: 'Apoyo de los postes de baranda',
    within: 'Los postes de la baranda van empernados a una pieza de {{actualMm}} de alto.',
    beyond:
      'Los postes de la baranda irían empernados a una pieza de solo {{actualMm}} de alto; necesitan {{allowableMm}}. Use viguetas de 2x8 o mayores.',
  },
  guard_post_spacing: {
    title: 'Separación de postes de baranda',
    within: 'Los postes de la baranda están como máximo a {{actualMm}}.',
    beyond:
      'Las viguetas solo dejan lugar para postes de baranda a {{actualMm}}, más que el límite de {{allowableMm}}. Agregue allí un poste por fuera de la vigueta de borde.',
  },
  stair_position: {
    title: 'Posición de la escalera',
    on_edge: 'La escalera cabe en su lado.',
    moved:
      'La escalera sobrepasaría el final de su lado, así que queda a {{offsetMm}} de la esquina.',
    edge_missing:
      'El lado donde estaba esta escalera ya no existe. Elija otro lado o quite la escalera.',
    house_edge:
      'El lado de esta escalera está contra la casa. Elija otro lado o quite la escalera.',
    edge_too_short: 'La escalera es más ancha que su lado. Hágala más angosta o elija otro lado.',
  },
  stair_clearance: {
    title: 'Espacio para la escalera',
    clear: 'Nada obstruye la escalera.',
    house: 'La escalera choca con la casa. Muévala.',
    deck: 'La escalera o su baranda choca con la terraza. Muévala.',
    stair: 'La escalera se superpone con otra o con su baranda. Mueva una de las dos.',
    pier: 'Un pilar de concreto estorba a la escalera o a su losa. Mueva la escalera o ajústela al pilar en la obra.',
    guard: 'La escalera choca con la baranda del nivel inferior. Muévala.',
  },
  stair_rise: {
    title: 'Altura total',
    reaches: 'La altura que ingresó llega a la superficie de abajo.',
    no_rise: 'Aquí no hay desnivel, así que no se construye la escalera.',
    misses_level:
      'La altura que ingresó difiere en {{differenceMm}} de la del nivel inferior. Use la altura automática.',
    above_grade:
      'La escalera termina {{differenceMm}} por encima del terreno junto a la terraza. Use la altura automática, salvo que el terreno suba esa medida en el descanso.',
    below_grade:
      'La escalera termina {{differenceMm}} por debajo del terreno junto a la terraza. Use la altura automática, salvo que el terreno baje esa medida en el descanso.',
  },
  stair_riser: {
    title: 'Altura de contrahuella',
    within: 'Las contrahuellas miden {{actualMm}}; el límite es {{allowableMm}}.',
    beyond: 'Las contrahuellas miden {{actualMm}}, más que el límite de {{allowableMm}}.',
  },
  stair_tread: {
    title: 'Profundidad de huella',
    within: 'Las huellas miden {{actualMm}}; el mínimo es {{allowableMm}}.',
    beyond: 'Las huellas miden solo {{actualMm}}. Hágalas de al menos {{allowableMm}}.',
  },
  stair_nosing: {
    title: 'Saliente de la huella',
    within: 'Las huellas sobresalen {{actualMm}}, entre {{minimumMm}} y {{allowableMm}}.',
    beyond: 'Las huellas sobresalen {{actualMm}}; debe ser de {{minimumMm}} a {{allowableMm}}.',
  },
  stair_width: {
    title: 'Ancho de la escalera',
    within: 'El ancho libre es de {{actualMm}}; el mínimo es {{allowableMm}}.',
    beyond: 'El ancho libre es de solo {{actualMm}}. Hágalo de al menos {{allowableMm}}.',
    narrowed:
      'Un poste de la baranda reduce la escalera a {{actualMm}}; el mínimo es {{allowableMm}}. Aleje la escalera de la esquina o hágala más ancha.',
  },
  stair_throat: {
    title: 'Garganta de la zanca',
    within: 'Las muescas dejan {{actualMm}} de cada zanca; el mínimo es {{allowableMm}}.',
    beyond:
      'Las muescas dejan solo {{actualMm}} de cada zanca, menos de {{allowableMm}}. Use huellas menos profundas.',
  },
  stair_flight_rise: {
    title: 'Altura del tramo',
    within: 'El tramo sube {{actualMm}}; el límite es {{allowableMm}}.',
    beyond:
      'El tramo sube {{actualMm}}. Con más de {{allowableMm}} necesita un descanso intermedio, como un nivel inferior.',
  },
  stair_landing: {
    title: 'Descanso de la escalera',
    clear: 'Hay un descanso libre de {{depthMm}} al pie de la escalera.',
    blocked:
      'La escalera necesita un descanso libre de {{depthMm}} al pie, y algo lo obstruye. Mueva la escalera.',
    off_level:
      'La escalera y su descanso de {{depthMm}} no caben por completo en el nivel inferior. Mueva la escalera o agrande ese nivel.',
  },
};
