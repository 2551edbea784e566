import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  offline: 'Sin conexión. Conéctate para cambiar estos ajustes.',
  role: {
    label: 'Usar Sunup para',
    worker: 'Trabajar',
    employer: 'Contratar',
  },
  publicProfile: 'Ver mi perfil público',
  workRecord: 'Historial de trabajo',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Los trabajos y direcciones guardados en este teléfono se quitan hasta que vuelvas a entrar.',
    unsent_one: 'Tienes {{count}} mensaje sin enviar. Si cierras sesión, se borra.',
    unsent_other: 'Tienes {{count}} mensajes sin enviar. Si cierras sesión, se borran.',
  },
  notifications: {
    title: 'Notificaciones',
    channels: 'Cómo te avisamos',
    push: 'En este teléfono',
    pushDescription: 'Avisos mientras Sunup está abierta',
    email: 'Por correo',
    emailDescription: 'Lo importante que no hayas visto en 5 minutos',
    topicsTitle: 'De qué te avisamos',
    topicsFooter: 'Siempre puedes verlo todo en la app.',
    topics: {
      messages: { label: 'Mensajes', description: 'Cuando alguien te escribe' },
      applications: {
        label: 'Solicitudes',
        description: 'Novedades, invitaciones y contrataciones',
      },
      job_updates: {
        label: 'Cambios en trabajos',
        description: 'Nuevas condiciones y cancelaciones',
      },
      reminders: {
        label: 'Recordatorios',
        description: 'El trabajo de mañana y calificaciones pendientes',
      },
    },
    on: 'Sí',
    off: 'No',
  },
  language: {
    title: 'Idioma',
    device: 'Igual que mi teléfono',
    footer: 'Nuestros correos también usan este idioma.',
  },
  privacy: {
    title: 'Privacidad y cuenta',
    visibility: 'Privacidad',
    directory: 'Que puedan encontrarme',
    directoryDescription: 'Quienes contratan cerca de tu zona pueden ver tu perfil e invitarte.',
    footer: 'Los demás ven el nombre de tu zona, nunca tu correo ni tu ubicación exacta.',
    account: 'Cuenta',
    email: 'Entraste como',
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
    geoNamesDescription: 'Lugares y códigos postales, adaptados bajo CC BY 4.0',
    inter: 'Inter',
    interDescription: 'Tipografía, bajo la SIL Open Font License',
    ionicons: 'Ionicons',
    ioniconsDescription: 'Íconos, bajo la licencia MIT',
    materialIcons: 'Material Design Icons',
    materialIconsDescription: 'Íconos de oficios, bajo la licencia Apache 2.0',
  },
};
