import type { workers as english } from '../en/workers';

export const workers: typeof english = {
  title: 'Personal',
  jobCount_one: '{{count}}\u00a0trabajo',
  jobCount_other: '{{count}}\u00a0trabajos',
  experience_one: '{{count}} año de oficio',
  experience_other: '{{count}} años de oficio',
  area: { title: 'Dónde buscar', place: 'Cerca de', submit: 'Ver trabajadores' },
  empty: {
    title: 'No hay trabajadores aquí',
    message: 'Amplía la búsqueda.',
    widen: 'Buscar hasta {{radiusKm}} km',
    clearSkills: 'Ver todos los oficios',
    changeArea: 'Cambiar de zona',
  },
};
