import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  offline: 'Sin conexión. Conéctate para hacer cambios.',
  role: {
    label: 'Usar Sunup para',
    worker: 'Trabajar',
    employer: 'Contratar',
  },
  publicProfile: 'Ver mi perfil público',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Los trabajos y direcciones guardados en este teléfono se quitan hasta que vuelvas a entrar.',
    anyUnsent: 'Si tienes mensajes sin enviar, se borran al cerrar sesión.',
    unsent_one: 'Tienes {{count}} mensaje sin enviar. Si cierras sesión, se borra.',
    unsent_other: 'Tienes {{count}} mensajes sin enviar. Si cierras sesión, se borran.',
  },
  notifications: {
    title: 'Notificaciones',
    channels: 'Cómo te avisamos',
    push: 'En tu teléfono',
    pushDescription: 'Con la app abierta',
    email: 'Por correo',
    emailDescription: 'Lo importante que no hayas visto en 5 minutos',
    topicsTitle: 'De qué te avisamos',
    topicsFooter: 'Siempre puedes verlo todo en la app.',
    topics: {
      messages: { label: 'Mensajes', description: 'Cuando alguien te escribe' },
      applications: {
        label: 'Solicitudes',
        description: 'Solicitantes, invitaciones y contrataciones',
      },
      job_updates: {
        label: 'Cambios en trabajos',
        description: 'Nuevas condiciones y cancelaciones',
      },
      reminders: {
        label: 'Recordatorios',
        description: 'Trabajos y calificaciones',
      },
    },
    on: 'Activas',
    off: 'Inactivas',
  },
  language: {
    title: 'Idioma',
    device: 'Igual que mi teléfono',
    footer: 'Nuestros correos también usan este idioma.',
  },
  privacy: {
    title: 'Privacidad y cuenta',
    directory: 'Aparecer en búsquedas',
    directoryDescription: 'Quienes contratan cerca podrán invitarte a trabajar.',
    footer: 'Los demás ven el nombre de tu zona, nunca tu correo ni tu ubicación exacta.',
    account: 'Cuenta',
    email: 'Tu correo',
  },
  deleteAccount: {
    action: 'Eliminar cuenta',
    explanation: 'Qué pasa si eliminas tu cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se borra tu perfil, se cancelan tus trabajos abiertos y próximos, y se retiran tus solicitudes. Tus calificaciones y mensajes quedan a nombre de "Exusuario". No se puede deshacer.',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta fue eliminada.',
  },
  about: {
    title: 'Acerca de Sunup',
    version: 'Versión {{version}}',
    terms: 'Términos de uso',
    privacy: 'Política de privacidad',
    credits: 'Créditos',
    geoNames: 'GeoNames',
    geoNamesDescription: 'Lugares, adaptados bajo CC\u00A0BY\u00A04.0',
    inter: 'Inter',
    interDescription: 'Tipografía, bajo la licencia SIL Open Font',
    ionicons: 'Ionicons',
    ioniconsDescription: 'Íconos, bajo la licencia MIT',
    materialIcons: 'Material Design Icons',
    materialIconsDescription: 'Íconos de oficios, bajo la licencia Apache 2.0',
  },
};
