import type { workRecord as english } from '../en/workRecord';

export const workRecord: typeof english = {
  title: 'Historial laboral',
  note: 'Las horas y el pago son los acordados. Sunup no ve ni maneja los pagos.',
  jobs_one: 'Trabajo',
  jobs_other: 'Trabajos',
  hours_one: 'Hora',
  hours_other: 'Horas',
  agreedPay: 'Pago acordado',
  agreed: 'acordado',
  agreedAtRate: 'acordado a {{rate}}',
  endedEarly: 'El empleador lo interrumpió después de empezar. No cuenta en los totales.',
  empty: {
    title: 'Tu historial empieza con tu primer trabajo',
    message: 'Aquí se guardan tus trabajos terminados, con las horas y el pago que acordaste.',
    action: 'Buscar trabajos',
  },
  share: {
    button: 'Compartir',
    buttonLabel: 'Compartir {{subject}}',
    heading: 'Historial laboral en Sunup: {{name}}',
    employer: 'Empleador: {{name}}',
    pay: 'Pago acordado: {{amount}}',
    totals_one: 'Total acordado: {{count}} trabajo, {{hours}}, {{amount}}',
    totals_other: 'Total acordado: {{count}} trabajos, {{hours}}, {{amount}}',
  },
};
