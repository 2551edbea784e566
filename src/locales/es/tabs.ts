import type { tabs as english } from '../en/tabs';

export const tabs: typeof english = {
  Jobs: 'Trabajos',
  Map: 'Mapa',
  MyApplications: 'Mi agenda',
  MyJobs: 'Trabajos',
  Workers: 'Personal',
  PostJob: 'Publicar',
  Messages: 'Mensajes',
  Profile: 'Perfil',
};
