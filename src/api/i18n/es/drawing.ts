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
};
