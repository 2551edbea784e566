import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  bellUnread_one: 'Notificaciones, {{count}} sin leer',
  bellUnread_other: 'Notificaciones, {{count}} sin leer',
  channelName: 'Trabajos y mensajes',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} nueva',
  unreadCount_other: '{{count}} nuevas',
  markAllRead: 'Marcar todo leído',
  age: {
    now: 'Ahora',
    minutes: '{{minuteCount}} min',
    hours: '{{hourCount}} h',
    days: '{{dayCount}} d',
  },
  empty: {
    title: 'Aún no hay novedades',
    message: 'Aquí verás las novedades de tus trabajos y solicitudes.',
  },
  settings: 'Ajustes de notificaciones',
  permission: {
    message: 'Las notificaciones están desactivadas.',
    turnOn: 'Activar',
  },
  unknownKind: 'Hay novedades en este trabajo',
  kinds: {
    application_received: '{{name}} envió una solicitud',
    application_withdrawn: '{{name}} retiró su solicitud',
    application_hired: '{{name}} te contrató',
    application_declined: 'Esta vez no te eligieron',
    hire_undone: '{{name}} te quitó de este trabajo',
    hire_withdrawn: '{{name}} ya no puede ir',
    hire_confirmed: '{{name}} confirmó que irá',
    job_cancelled: 'Este trabajo se canceló',
    job_changed: '{{name}} cambió los detalles del trabajo',
    job_expired: 'Tu trabajo venció sin contrataciones',
    rating_requested: 'Califica cómo te fue',
    invitation_received: '{{name}} te invitó',
    confirmation_requested: 'Se acerca tu trabajo con {{name}}',
    job_alert: 'Nuevo trabajo cerca de ti',
  },
};
