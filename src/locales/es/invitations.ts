import type { invitations as english } from '../en/invitations';

export const invitations: typeof english = {
  title: 'Invitar personas',
  hiredBefore: 'Ya trabajaron contigo',
  nearby: 'Cerca de este trabajo',
  invite: 'Invitar',
  invited: 'Enviada',
  inviteWorker: 'Invitar a {{name}}',
  inviteTo: 'Invitar a {{title}}',
  inviteToJob: 'Invitar a un trabajo',
  chooseJob: 'Elige un trabajo. Podrá solicitarlo con un toque.',
  postNewJob: 'O elige un trabajo nuevo:',
  noOpenJobs:
    'No tienes trabajos abiertos. Elige el tipo de trabajo y enviaremos la invitación cuando lo publiques.',
  sent: '{{name}} ya tiene tu invitación.',
  empty: {
    title: 'Aún no hay a quién invitar',
    message: 'La gente de la zona igual puede solicitarlo.',
  },
};
