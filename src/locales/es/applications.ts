import type { applications as english } from '../en/applications';

export const applications: typeof english = {
  title: 'Mi agenda',
  groups: {
    hired: 'Te contrataron',
    invited: 'Invitaciones',
    waiting: 'Esperando respuesta',
    done: 'Terminados',
    closed: 'Cerrados',
  },
  empty: {
    title: 'Aún no tienes solicitudes',
    message: 'Solicita un trabajo con un toque y síguelo aquí.',
    action: 'Buscar trabajos',
  },
  hired: {
    confirm: 'Ahí estaré',
    confirmed: 'Confirmaste que irás',
    confirmOffline: 'Conéctate para confirmar que irás.',
    directions: 'Cómo llegar',
    messageEmployer: 'Enviar mensaje a {{name}}',
  },
  invitation: {
    invitedBy: '{{name}} te invitó',
    apply: 'Solicitar',
    dismiss: 'No, gracias',
    applied: 'Enviada',
    appliedToast: 'Solicitud enviada a {{name}}',
  },
};
