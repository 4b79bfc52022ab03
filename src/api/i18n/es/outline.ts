import type { outline as english } from '../en/outline';

export const outline: typeof english = {
  too_few_vertices: 'El contorno necesita al menos tres esquinas.',
  too_many_vertices: 'El contorno puede tener como máximo {{maxVertexCount}} esquinas.',
  crosses_itself: 'El contorno se cruza consigo mismo.',
  touches_itself: 'El contorno se toca a sí mismo.',
  overlapping_edges: 'Dos lados del contorno se superponen.',
  no_area: 'Las esquinas están en línea, así que el contorno no tiene área.',
  too_narrow:
    'El contorno es demasiado angosto. Deje cada esquina al menos a {{minWidth}} de los otros lados.',
  edge_too_short: 'Cada lado debe medir al menos {{minEdge}}.',
  edge_too_long: 'Un lado puede medir como máximo {{maxEdge}}.',
  area_too_large: 'Un proyecto puede cubrir como máximo {{maxArea}}.',
  sections_overlap: 'Dos niveles quedarían superpuestos.',
  section_misplaced:
    'Cada nivel debe tocar el anterior y quedar delante de la casa. Cambie primero su desplazamiento.',
  hole_outside_outline: 'El contorno debe rodear toda la piscina.',
  invalid_field: 'Ese valor no es compatible con el resto de la terraza.',
};
