import type { frameChecks as english } from '../en/frameChecks';

export const frameChecks: typeof english = {
  joist_span: {
    title: 'Claro de las viguetas',
    pass: 'El claro más largo de las viguetas está dentro de la tabla.',
    warn: 'El claro de las viguetas es de {{actualMm}}, más del 95% del permitido de {{allowableMm}}. La terraza puede vibrar.',
    fail: 'El claro de las viguetas es de {{actualMm}}, pero solo se permite {{allowableMm}}.',
  },
  joist_cantilever: {
    title: 'Voladizo de las viguetas',
    pass: 'Dentro de un cuarto del claro contiguo y del límite de la tabla.',
    warn: 'El voladizo de las viguetas es de {{actualMm}}, más del 95% del permitido de {{allowableMm}}.',
    fail: 'El voladizo de las viguetas es de {{actualMm}}, pero su claro contiguo permite {{allowableMm}}.',
    doesNotFit: 'Un voladizo de {{cantileverMm}} no cabe en este contorno.',
  },
  beam_span: {
    title: 'Claro de la viga',
    pass: 'Los postes están lo bastante cerca para esta viga.',
    warn: 'Una viga tiene un claro de {{actualMm}}, más del 95% del permitido de {{allowableMm}}.',
    fail: 'Una viga tiene un claro de {{actualMm}}, pero solo se permite {{allowableMm}}.',
    outsideTable:
      'Una viga carga más terraza de la que cubre la tabla del código. Agregue vigas o pida a un ingeniero que la calcule.',
  },
  beam_cantilever: {
    title: 'Voladizo de la viga',
    pass: 'Dentro de un cuarto del claro contiguo.',
    warn: 'Una viga tiene un voladizo de {{actualMm}}, más del 95% del permitido de {{allowableMm}}.',
    fail: 'Una viga tiene un voladizo de {{actualMm}}, pero solo se permite {{allowableMm}}.',
  },
  beam_bearing: {
    title: 'Apoyo de la viga',
    fail: 'La viga mide {{actualMm}} de ancho, pero sus postes miden solo {{allowableMm}}. Use postes más grandes.',
  },
  flush_beam_depth: {
    title: 'Altura de la viga al ras',
    within: 'La viga al ras es al menos tan alta como sus viguetas.',
    beyond: 'Una viga al ras debe ser al menos tan alta como las viguetas que cuelgan de ella.',
  },
  post_height: {
    title: 'Altura de los postes',
    within: 'Los postes están dentro de la tabla para su carga.',
    beyond: 'Los postes miden {{actualMm}}, pero esta medida permite {{allowableMm}} con su carga.',
    outsideTable:
      'Un poste carga más de lo que la tabla del código permite para su medida. Use postes más grandes o más vigas, o pida a un ingeniero que lo calcule.',
  },
  footing_size: {
    title: 'Tamaño de las zapatas',
    within: 'La zapata crítica carga {{loadLb}} sobre un suelo de {{soilBearingPsf}}.',
    beyond:
      'Una zapata carga {{loadLb}} y debe tener {{allowableMm}} de diámetro. Con {{actualMm}} el suelo soporta {{capacityLb}}.',
    outsideTable:
      'Una zapata carga {{loadLb}}, más de lo que cubre la tabla del código. Agregue vigas o pida a un ingeniero que la calcule.',
  },
  ledger_size: {
    title: 'Larguero de pared (ledger)',
    within: 'El larguero de pared es de {{size}}.',
    beyond: 'El larguero de pared debe ser al menos de 2x8.',
  },
  ledger_wall: {
    title: 'Pared de la casa',
    wood_band_joist:
      'Una vigueta de borde de madera puede sostener el larguero. Confirme en obra que está en buen estado.',
    concrete: 'El concreto macizo puede sostener el larguero.',
    masonry_veneer:
      'Un revestimiento de ladrillo o piedra no puede sostener el larguero. Haga la terraza independiente.',
    hollow_masonry: 'El bloque hueco no puede sostener el larguero. Haga la terraza independiente.',
    overhang:
      'Un piso en voladizo o una ventana salediza no puede sostener el larguero. Haga la terraza independiente.',
  },
  ledger_fasteners: {
    title: 'Fijación del larguero',
    within: 'Coloque las fijaciones a {{actualMm}} de centro a centro, alternadas en dos filas.',
    beyond: 'Las fijaciones pueden estar como máximo a {{allowableMm}}.',
    concrete:
      'La tabla del código solo cubre madera. Los anclajes se cuentan a {{fastenerSpacingMm}}; siga la separación del fabricante.',
    outsideTable:
      'Las viguetas cargan el larguero más de lo que cubre la tabla del código. Agregue una viga o pida a un ingeniero que diseñe la conexión.',
  },
  ground_clearance: {
    title: 'Distancia al terreno',
    within: 'La estructura queda separada del terreno.',
    beyond:
      'La estructura queda muy cerca del terreno. Excave {{excavationMm}} bajo la terraza o súbala.',
  },
  post_spacing: {
    title: 'Postes muy juntos',
    warn: 'Dos postes están a solo {{actualMm}}. Haga una zapata calculada para ambos o simplifique el contorno en ese punto.',
  },
  post_to_house: {
    title: 'Poste cerca de la casa',
    warn: 'Un poste está a solo {{actualMm}} de la casa. Su zapata debe bajar hasta suelo firme junto al cimiento.',
  },
  roof_load: {
    title: 'Carga del techo',
    warn: 'Solo se revisa el piso. R507 no cubre cargas de techo: pida a un ingeniero que calcule los postes y las zapatas para el techo.',
  },
  special_order: {
    title: 'Pedido especial',
    warn: 'Algunas piezas no se pueden empalmar y superan los largos de su maderería, hasta {{longestMm}}. Aparecen como pedido especial.',
  },
};
