import type { documentDetails as english } from '../en/documentDetails';

export const documentDetails: typeof english = {
  titles: {
    ledger: 'Larguero de pared (ledger)',
    ledgerPattern: 'Fijación del larguero',
    footing: 'Zapata, poste y viga',
    guardPost: 'Poste de baranda',
    guardBay: 'Aberturas de la baranda',
  },
  levelTitle_one: '{{title}}, nivel {{numbers}}',
  levelTitle_other: '{{title}}, niveles {{numbers}}',
  joists: 'Viguetas de {{size}} a {{spacing}} de centro a centro',
  beams: {
    drop_one: 'Viga de una pieza de {{size}}, bajo las viguetas',
    drop_other: 'Viga de {{count}} piezas de {{size}}, bajo las viguetas',
    flush_one: 'Viga al ras, de una pieza de {{size}}',
    flush_other: 'Viga al ras, de {{count}} piezas de {{size}}',
  },
  posts: 'Postes de {{size}}, de {{length}} de largo',
  bracedPosts: '{{posts}}, con riostras de {{size}} en {{footingMarks}}',
  noPosts: 'Sin postes: la viga se apoya en una base metálica anclada al pilar',
  postCap: 'Conector de poste a viga. La viga se apoya en el poste (R507.5.2)',
  postBase: 'Base de poste elevada, con perno de anclaje',
  joistTie: 'Amarre metálico en cada vigueta',
  hanger: 'Soporte de {{size}} en cada vigueta',
  pier: {
    aboveGrade:
      'Pilar de concreto de {{diameter}} de diámetro, que sobresale {{height}} del terreno',
    belowGrade:
      'Pilar de concreto de {{diameter}} de diámetro, que termina {{height}} bajo el terreno actual',
  },
  footing_one:
    'Zapata de concreto de {{diameter}} de diámetro y {{thickness}} de espesor, con el fondo a {{depth}} bajo el terreno, sobre suelo no removido',
  footing_other:
    '{{count}} zapatas de concreto de {{diameter}} de diámetro y {{thickness}} de espesor, con el fondo a {{depth}} bajo el terreno',
  ledger: 'Larguero de {{size}}.',
  flashing:
    'Tapajuntas anticorrosivo sobre membrana, traslapado detrás del revestimiento. Sin revestimiento detrás del larguero (R507.2.4)',
  fasteners: {
    lag_screw:
      'Tirafondos de 1/2" con arandela cada {{spacing}}, alternados. La punta atraviesa la vigueta de borde de la casa; tablero de pared de hasta 1/2"',
    bolt: 'Pernos pasantes de 1/2" con arandelas cada {{spacing}}, alternados; tablero de pared de hasta 1/2"',
    bolt_thick_sheathing:
      'Pernos pasantes de 1/2" con arandelas cada {{spacing}}, alternados; tablero de pared de hasta 1"',
  },
  concreteAnchors:
    'Anclas para concreto de 1/2", con la separación y el empotramiento que indique su fabricante',
  engineeredFasteners: 'La tabla del código no cubre esta conexión. Debe diseñarla un ingeniero',
  fastenerPlacement:
    'Dos sujetadores en cada extremo de cada pieza, a una distancia de {{minEnd}} a {{maxEnd}}. Separación entre filas de {{minRows}} a {{maxRows}}. Al menos a {{top}} del borde superior del larguero y {{bottom}} del inferior; a {{bandTop}} del borde superior de la vigueta de la casa y {{bandBottom}} del inferior (R507.9.1.3)',
  lateralTies:
    '{{tieCount}} conectores de tensión de {{load}} entre las viguetas y la casa, instalados como indique su fabricante (R507.9.2)',
  guardLoad: 'La parte superior de la baranda debe resistir {{load}} (R301.5)',
  guardPost:
    'Poste de 4x4 por dentro de la vigueta de borde, sin muescas, a no más de {{spacing}} entre centros',
  guardTie: 'Conector de tensión del perno superior a una vigueta o al bloqueo',
  guardBolts: '2 pernos pasantes de 1/2" con arandelas, a través de la estructura de {{size}}',
  rails: 'Remate de 2x6 sobre travesaños superior e inferior de 2x4',
  balusters:
    'Balaustres de 2x2, separación máxima de {{gap}}. No debe pasar una esfera de {{sphere}} (R312.1.3)',
  bottomGap: '{{gap}} bajo el travesaño inferior',
  flight_one: 'Un escalón de {{riser}}, ancho libre de {{width}}',
  flight_other:
    '{{count}} contrahuellas de {{riser}}, huellas de {{tread}} con saliente de {{nosing}}, ancho libre de {{width}}',
  stringers:
    '{{stringerCount}} zancas (largueros de escalera) de 2x12 con garganta de {{throat}}, colgadas con conectores metálicos',
  handrail:
    'Pasamanos fácil de agarrar, de {{min}} a {{max}} sobre el borde de las huellas, con los extremos vueltos hacia el poste (R311.7.8)',
  stairGuard:
    'Baranda: no debe pasar una esfera de {{sphere}} entre balaustres, ni una de {{triangle}} bajo el travesaño (R312.1.3)',
  stairPosts: 'Postes de {{size}}',
  landingPad: 'Descanso de concreto de {{width}} por {{length}}, de {{thickness}} de espesor',
};
