import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas de trabajo',
  headline: 'Entérate primero',
  intro: 'Te avisaremos cuando publiquen un trabajo cerca de {{homeLabel}}, tu zona.',
  anyCategory: 'Si no eliges ninguno, te avisamos de todos.',
  limits: 'Máximo 5 alertas al día.\nNinguna en tu teléfono de 9\u00a0p.m. a 6\u00a0a.m.',
  isOn: 'Alertas activadas',
  turnOn: 'Activar alertas',
  turnOff: 'Desactivar',
  saved: 'Las alertas están activadas.',
  turnedOff: 'Las alertas están desactivadas.',
};
