import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  filters: { all: 'Todos', unread: 'No leídos' },
  empty: {
    title: 'Aún no tienes mensajes',
    worker: 'Solicita un trabajo y podrás hablar aquí con quien lo publicó.',
    employer: 'Cuando alguien solicite tu trabajo, podrán hablar aquí.',
    thread:
      'Acuerden aquí la hora, las herramientas y el pago. Nunca pagues por conseguir un trabajo.',
    findJobs: 'Buscar trabajos',
    postJob: 'Publicar un trabajo',
    unreadTitle: 'Estás al día',
    showAll: 'Ver todos los mensajes',
  },
  preview: {
    own: 'Tú: {{text}}',
    pending: 'Enviando: {{text}}',
    failed: 'No se envió: {{text}}',
  },
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  viewProfile: 'Ver el perfil de {{name}}',
  status: { pending: 'Enviando', failed: 'No se envió', sent: 'Enviado', read: 'Leído' },
  removed: 'Este mensaje fue eliminado.',
  offline: 'Sin conexión. Tus mensajes saldrán cuando vuelva.',
  refreshFailed: 'No pudimos buscar mensajes nuevos.',
  olderFailed: 'No pudimos cargar los mensajes anteriores.',
  readOnly: 'Ya no puedes enviar mensajes en este chat.',
  composer: {
    label: 'Mensaje',
    send: 'Enviar',
    counter: '{{length}} / {{max}}',
    tooLong: 'Demasiado largo: {{length}} / {{max}}',
  },
  actions: {
    title: 'Opciones del mensaje',
    report: 'Reportar este mensaje',
    delete: 'Eliminar este mensaje',
  },
  quickReplies: {
    on_my_way: 'Voy en camino',
    arrived: 'Ya llegué',
    running_late: 'Voy con retraso',
    thank_you: 'Gracias',
    are_you_available: '¿Sigues disponible?',
    see_you_there: 'Nos vemos allá',
    where_are_you: '¿Dónde estás?',
    message_on_arrival: 'Escríbeme cuando llegues',
  },
};
