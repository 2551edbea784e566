import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  report: {
    titles: {
      job: 'Reportar este trabajo',
      user: 'Reportar a esta persona',
      message: 'Reportar este mensaje',
      rating: 'Reportar esta reseña',
    },
    question: '¿Cuál es el problema?',
    reasonRequired: 'Elige un motivo.',
    reasons: {
      not_paid: { label: 'No me pagaron', description: 'Sin pago, o menos de lo acordado' },
      scam: { label: 'Estafa', description: 'Es falso, o pide dinero o documentos' },
      unsafe: { label: 'Peligro', description: 'Trabajo o conducta peligrosa' },
      harassment: { label: 'Acoso', description: 'Amenazas, insultos o contenido sexual' },
      other: { label: 'Otra cosa', description: 'Cuéntanos abajo' },
    },
    details: 'Detalles (opcional)',
    detailsPlaceholder: '¿Qué pasó y cuándo?',
    privacy: 'No le diremos quién hizo el reporte.',
    send: 'Enviar reporte',
    sentTitle: 'Gracias por avisarnos',
    sentMessage: 'Nuestro equipo revisará tu reporte y quizá te escriba por correo para saber más.',
  },
  emergency: '¿Estás en peligro? Llama al 911 o a tu número local de emergencias.',
  block: {
    action: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    message:
      'No verán los trabajos del otro ni podrán escribirse. Las solicitudes y contrataciones entre ustedes terminan, salvo que el trabajo ya haya empezado. Aún podrás calificar y reportar.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a {{name}}',
    notice: 'Bloqueaste a esta persona. No pueden ver sus trabajos ni escribirse.',
  },
  unblock: {
    action: 'Desbloquear',
    label: 'Desbloquear a {{name}}',
    done: 'Desbloqueaste a {{name}}',
  },
  blocked: {
    title: 'Personas bloqueadas',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage: 'Para bloquear a alguien, toca ••• en su perfil, su trabajo o el chat.',
  },
  help: {
    title: 'Ayuda y seguridad',
    factsTitle: 'Antes de empezar',
    facts: {
      money: {
        label: 'Sunup no maneja dinero',
        description: 'Quien contrata paga directamente. Acuerden cómo y cuándo antes de empezar.',
      },
      checks: {
        label: 'Sunup no revisa antecedentes',
        description: 'Lee el perfil y las reseñas, y pregunta primero en el chat.',
      },
      fees: {
        label: 'Nunca pagues por un trabajo',
        description: 'Si alguien te pide una cuota, un depósito o tu código de acceso, repórtalo.',
      },
    },
    tipsTitle: 'El día del trabajo',
    tips: {
      share: {
        label: 'Avisa a alguien de confianza',
        description: 'Dile con quién estarás, dónde y a qué hora esperas terminar.',
      },
      record: {
        label: 'Déjalo por escrito',
        description: 'El trabajo y el chat muestran lo que acordaron.',
      },
      leave: {
        label: 'Siempre puedes parar',
        description:
          'Si el trabajo o la persona no te dan confianza, vete. No entregues tu identificación.',
      },
      report: {
        label: '¿No te pagaron o te trataron mal?',
        description:
          'Toca ••• en el trabajo, perfil o chat para reportar o bloquear, y dilo al calificar.',
      },
    },
    support: 'Contactar a soporte',
  },
};
