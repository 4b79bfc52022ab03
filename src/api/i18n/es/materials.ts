import type { materials as english } from '../en/materials';

export const materials: typeof english = {
  view: 'Lista que se muestra',
  views: { cutList: 'Cortes', diagrams: 'Diagramas', purchase: 'Compras' },
  notes: {
    cutList: 'Las marcas son las del plano de estructura. Los largos se miden a las puntas largas.',
    diagrams: 'Cómo cortar cada tabla que compre, con {{kerf}} por cada corte de sierra.',
    purchase:
      '“Comprar” va en paquetes completos e incluye repuestos: 4% del entablado, 1 vigueta de cada 20 y 10% del concreto y la cinta.',
  },
  pieces_one: '{{count}} pieza',
  pieces_other: '{{count}} piezas',
  boards_one: '{{count}} tabla',
  boards_other: '{{count}} tablas',
  needed: 'Necesario',
  buy: 'Comprar',
  diagramSummary: 'Una tabla de {{stockLength}} cortada en {{cuts}}. {{offcut}}.',
  specialOrderNotice:
    'Algunas piezas superan el largo máximo de su maderería. Pregunte por su precio y plazo de entrega.',
};
