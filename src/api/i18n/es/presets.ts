import type { presets as english } from '../en/presets';

export const presets: typeof english = {
  backyard: 'Clásica de patio',
  platform: 'Plataforma baja',
  second_story: 'Segundo piso',
  dining_l: 'Comedor en L',
  overlook_t: 'Mirador en T',
  courtyard_u: 'Patio en U',
  terraced: 'Dos niveles',
  garden_octagon: 'Octágono de jardín',
  clipped_corners: 'Esquinas cortadas',
  corner_wrap: 'En la esquina',
  pool_surround: 'Borde de piscina',
  patio_wrap: 'Borde de patio',
  gazebo_floor: 'Piso de gazebo',
  angled_view: 'Vista en ángulo',
};
