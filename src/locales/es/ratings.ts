import type { ratings as english } from '../en/ratings';

export const ratings: typeof english = {
  question: { worker: '¿Cómo fue trabajar para {{name}}?', employer: '¿Cómo trabajó {{name}}?' },
  step: '{{stepNumber}} de {{stepCount}}',
  starLabels: {
    none: 'Toca una estrella',
    bad: 'Muy mal',
    poor: 'Mal',
    okay: 'Regular',
    good: 'Bien',
    excellent: 'Excelente',
  },
  starsRequired: 'Elige de 1 a 5 estrellas.',
  paidAsAgreed: '¿Te pagaron lo acordado?',
  yes: 'Sí',
  no: 'No',
  comment: 'Comentario (opcional)',
  commentPlaceholder: {
    worker: '¿Qué deberían saber otros trabajadores?',
    employer: '¿Qué deberían saber otros empleadores?',
  },
  publicationHint:
    'La calificación es definitiva. Tu reseña aparece cuando ambos califiquen o a los 14 días.',
  send: 'Enviar calificación',
  skip: 'Omitir',
  sent: 'Gracias, enviamos tu calificación.',
  prompt: {
    crewQuestion: '¿Cómo trabajaron las {{rateeCount}} personas?',
    rate: 'Calificar',
    dismiss: 'Después',
    dismissed: 'Puedes calificar desde el trabajo hasta el {{date}}.',
  },
  empty: {
    title: 'No queda nada por calificar',
    message: 'Ya calificaste en este trabajo o pasaron los 14 días para hacerlo.',
  },
};
