import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas de trabajo',
  headline: 'Entérate primero',
  intro: 'Te avisaremos cuando publiquen un trabajo cerca de {{homeLabel}}, tu zona.',
  dailyLimit: 'Máximo 5 alertas al día',
  quietHours: 'Tu teléfono no suena de 9\u00a0p.m.\u00a0a\u00a06\u00a0a.m.',
  isOn: 'Alertas activadas',
  turnOn: 'Activar alertas',
  turnOff: 'Desactivar',
  saved: 'Las alertas están activadas.',
  turnedOff: 'Las alertas están desactivadas.',
};
