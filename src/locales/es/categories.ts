import type { categories as english } from '../en/categories';

export const categories: typeof english = {
  landscaping: 'Jardinería',
  moving: 'Mudanzas',
  cleaning: 'Limpieza',
  construction: 'Construcción',
  painting: 'Pintura',
  hauling: 'Acarreo',
  loading: 'Carga',
  general_labor: 'Trabajo general',
};
