import type { drawing as english } from '../en/drawing';

export const drawing: typeof english = {
  titles: {
    deck: 'Plano de la terraza',
    framing: 'Plano de la estructura',
    footing: 'Plano de zapatas',
    front: 'Elevación frontal',
    side: 'Elevación lateral',
  },
  summaries: {
    deck: 'Plano de la terraza: {{shape}}, {{width}} de ancho por {{depth}} de fondo, {{area}}.',
    framing:
      'Plano de la estructura. Viguetas: {{joistCount}}. Vigas: {{beamCount}}. Zapatas: {{footingCount}}. Piezas que no cumplen: {{failingCount}}.',
    elevation:
      '{{title}}: la terraza tiene {{height}} de altura y sus zapatas, {{depth}} de profundidad.',
  },
  house: 'Casa',
  height: 'Altura {{height}}',
  levelHeight: 'Nivel {{number}}: {{height}}',
  risers_one: '1 contrahuella',
  risers_other: '{{count}} contrahuellas',
  joists: '{{mark}} {{size}} @ {{spacing}} c/c',
  beam: '{{mark}} ({{plyCount}}) {{size}}',
  ledger: '{{mark}} larguero {{size}}',
  lateralTie: 'Conector lateral',
  details: {
    titles: {
      ledger: 'Larguero de pared (ledger)',
      ledgerPattern: 'Fijación del larguero',
      footing: 'Zapata, poste y viga',
      guardPost: 'Poste de baranda',
      guardBay: 'Aberturas de la baranda',
    },
    levelTitle_one: '{{title}} · Nivel {{numbers}}',
    levelTitle_other: '{{title}} · Niveles {{numbers}}',
    joists: 'Viguetas de {{size}} a {{spacing}} de centro a centro',
    beams: {
      drop: 'Viga de ({{plyCount}}) {{size}} bajo las viguetas',
      flush: 'Viga de ({{plyCount}}) {{size}} al ras',
    },
    posts: 'Postes de {{size}}, de {{length}} de largo',
    bracedPosts: '{{posts}}, con riostras de {{size}} donde las muestra el plano de la estructura',
    noPosts: 'Sin postes: la viga se apoya en una base metálica anclada al pilar',
    postCap: 'Conector de poste a viga. La viga se apoya en el poste (R507.5.2)',
    postBase: 'Base de poste elevada, con perno de anclaje',
    joistTie: 'Amarre metálico en cada vigueta',
    hanger: 'Soporte de {{size}} en cada vigueta',
    pier: 'Pilar de concreto de {{diameter}} de diámetro',
    footing_one:
      'Zapata de concreto de {{diameter}} de diámetro y {{thickness}} de espesor, con el fondo a {{depth}} bajo el terreno, sobre suelo no removido',
    footing_other:
      '{{count}} zapatas de concreto de {{diameter}} de diámetro y {{thickness}} de espesor, a {{depth}} bajo el terreno',
    ledger: 'Larguero de {{size}}.',
    flashing:
      'Tapajuntas anticorrosivo sobre membrana, traslapado detrás del revestimiento. Sin revestimiento detrás del larguero (R507.2.4)',
    fasteners: {
      lag_screw:
        'Tirafondos de 1/2" con arandela cada {{spacing}}, alternados. La punta atraviesa la vigueta de borde; tablero de hasta 1/2"',
      bolt: 'Pernos pasantes de 1/2" con arandelas cada {{spacing}}, alternados; tablero de hasta 1/2"',
      bolt_thick_sheathing:
        'Pernos pasantes de 1/2" con arandelas cada {{spacing}}, alternados; tablero de hasta 1"',
    },
    concreteAnchors:
      'Anclas para concreto de 1/2", con la separación y el empotramiento que indique su fabricante',
    engineeredFasteners: 'La tabla del código no cubre esta conexión. Debe diseñarla un ingeniero',
    fastenerPlacement:
      'Dos sujetadores a entre {{minEnd}} y {{maxEnd}} de cada extremo de una pieza. Filas separadas de {{minRows}} a {{maxRows}}. Al menos a {{top}} del borde superior del larguero y {{bottom}} del inferior; a {{bandTop}} del borde superior de la vigueta de la casa y {{bandBottom}} del inferior (R507.9.1.3)',
    lateralTies:
      '({{tieCount}}) conectores de tensión de {{load}} de las viguetas a la casa, instalados según su fabricante (R507.9.2)',
    guardLoad: 'La parte superior de la baranda debe resistir {{load}} (R301.5)',
    guardPost:
      'Poste de 4x4 por dentro de la vigueta de borde, sin muescas, a no más de {{spacing}} entre centros',
    guardTie: 'Conector de tensión del perno superior a una vigueta o al bloqueo',
    guardBolts: '(2) pernos pasantes de 1/2" con arandelas, a través de la estructura de {{size}}',
    rails: 'Remate de 2x6 sobre travesaños superior e inferior de 2x4',
    balusters:
      'Balaustres de 2x2, separación máxima de {{gap}}. No debe pasar una esfera de {{sphere}} (R312.1.3)',
    bottomGap: '{{gap}} bajo el travesaño inferior',
    flight_one: 'Un escalón de {{riser}}, ancho libre de {{width}}',
    flight_other:
      '{{count}} contrahuellas de {{riser}}, huellas de {{tread}} con nariz de {{nosing}}, ancho libre de {{width}}',
    stringers:
      '({{stringerCount}}) zancas (largueros de escalera) de 2x12 con garganta de {{throat}}, colgadas del cabezal con conectores',
    handrail:
      'Pasamanos fácil de agarrar, de {{min}} a {{max}} sobre las narices, con extremos rematados (R311.7.8)',
    stairGuard:
      'Baranda: no debe pasar una esfera de {{sphere}} entre balaustres, ni una de {{triangle}} bajo el travesaño (R312.1.3)',
    stairPosts: 'Postes de {{size}}.',
    landingPad: 'Descanso de concreto de {{width}} por {{length}}, de {{thickness}} de espesor',
  },
};
