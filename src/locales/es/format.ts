import type { format as english } from '../en/format';

export const format: typeof english = {
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  timeRange: '{{start}} a {{end}}',
  hours_one: '{{count}} hora',
  hours_other: '{{count}} horas',
  hourlySuffix: '/h',
  perHour: 'por hora',
  perPerson: 'por persona',
  total: '{{amount}} total',
};
