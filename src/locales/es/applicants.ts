import type { applicants as english } from '../en/applicants';

export const applicants: typeof english = {
  title: 'Solicitudes',
  sections: { hired: 'Contratados', waiting: 'Esperan tu respuesta', notHired: 'No contratados' },
  statuses: {
    applied: 'Envió solicitud',
    hired: 'En tu equipo',
    confirmed: 'Confirmó',
    unconfirmed: 'Por confirmar',
    done: 'Terminó',
    declined: 'Solicitud rechazada',
    withdrawn: 'Se retiró',
    cancelled: 'Trabajo cancelado',
    ended_early: 'Interrumpido',
  },
  filledNotice: 'Cubierto: no verás más solicitudes. Al acabar, márcalo terminado.',
  confirmationHint_one: 'Ya tiene la dirección. Te avisamos cuando confirme.',
  confirmationHint_other: 'Ya tienen la dirección. Te avisamos cuando confirmen.',
  new: 'Solicitud nueva',
  scheduleConflict: 'Tiene otro trabajo a esa hora',
  viewProfile: 'Ver perfil',
  message: 'Enviar mensaje a {{name}}',
  messageAction: 'Mensaje',
  crewMessage: {
    title: 'Escribir a todos',
    placeholder: '¿Qué deben saber todos?',
    hint: 'Cada persona lo recibe en su chat contigo.',
    send: 'Enviar a {{workerCount}} personas',
    sending: 'Tu mensaje va en camino.',
    queued: 'Lo enviaremos cuando tengas conexión.',
  },
  call: 'Llamar',
  moreOptions: 'Más opciones para {{name}}',
  hire: {
    action: 'Contratar',
    namedAction: 'Contratar a {{name}}',
    title: '¿Contratar a {{name}}?',
    message:
      'Verá la dirección exacta, tus indicaciones para llegar y tu teléfono, si lo agregaste.',
    conflictMessage:
      'Ya tiene otro trabajo a esa hora, así que pregúntale primero. Al contratar, verá la dirección exacta y tu teléfono, si lo agregaste.',
    dismiss: 'Todavía no',
  },
  decline: {
    action: 'Rechazar',
    namedAction: 'Rechazar a {{name}}',
    title: '¿Rechazar a {{name}}?',
    message: 'Le avisaremos. No podrá volver a solicitar este trabajo.',
    dismiss: 'Mantener solicitud',
  },
  undo_hire: {
    action: 'Deshacer contratación',
    title: '¿Deshacer la contratación de {{name}}?',
    message:
      'Pierde el trabajo y le avisaremos. Si el trabajo ya empezó, todavía podrán calificarse.',
    dismiss: 'Volver',
  },
  empty: {
    title: 'Aún no hay solicitudes',
    message: 'Te avisamos cuando alguien lo solicite.',
    closedTitle: 'Este trabajo no tiene solicitudes',
  },
};
