import type { places as english } from '../en/places';

export const places: typeof english = {
  searchLabel: 'Buscar un lugar',
  placeholder: 'Ciudad o código postal',
  hint: 'Escribe una ciudad, un barrio o un código postal.',
  noResults: 'No encontramos ese lugar. Prueba con una ciudad cercana o un código postal.',
};
