import type { myJobs as english } from '../en/myJobs';

export const myJobs: typeof english = {
  title: 'Mis trabajos',
  statuses: { open: 'Abiertos', filled: 'Cubiertos', done: 'Terminados', cancelled: 'Cancelados' },
  hiringProgress: 'Avance de la contratación',
  hired_one: '{{hiredCount}} de {{count}} contratado',
  hired_other: '{{hiredCount}} de {{count}} contratados',
  confirmed_one: '{{confirmedCount}} de {{count}} confirmado',
  confirmed_other: '{{confirmedCount}} de {{count}} confirmados',
  applicants_one: '{{count}} solicitud',
  applicants_other: '{{count}} solicitudes',
  newApplicants_one: '{{count}} nueva',
  newApplicants_other: '{{count}} nuevas',
  expired: 'Venció sin contratar',
  removed: 'Retirado por Sunup',
  postJob: 'Publicar un trabajo',
  showFilled: 'Ver cubiertos',
  offlineNote: 'Conéctate para hacer cambios.',
  actions: {
    view_applicants: 'Solicitudes ({{applicantCount}})',
    invite: 'Invitar personas',
    edit: 'Editar',
    cancel: 'Cancelar trabajo',
    mark_done: 'Terminar trabajo',
    rate: 'Calificar',
    repost: 'Repetir',
  },
  markDone: {
    prompt: '¿Ya se hizo este trabajo?',
    title: '¿Marcar como terminado?',
    message_one:
      'Tú y la persona que contrataste podrán calificarse. No podrás reabrir el trabajo.',
    message_other:
      'Tú y las {{count}} personas que contrataste podrán calificarse. No podrás reabrir el trabajo.',
    dismiss: 'Todavía no',
  },
  cancel: {
    title: '¿Cancelar este trabajo?',
    message: 'Sale de la lista y avisamos a quienes lo solicitaron. No podrás reabrirlo.',
    hiredMessage_one:
      'La persona que contrataste pierde este trabajo y avisamos a quienes lo solicitaron. No podrás reabrirlo.',
    hiredMessage_other:
      'Las {{count}} personas que contrataste pierden este trabajo y avisamos a quienes lo solicitaron. No podrás reabrirlo.',
    dismiss: 'Mantener trabajo',
    success: 'Trabajo cancelado.',
  },
  empty: {
    noJobs: {
      title: 'Publica tu primer trabajo.',
      message: 'Empieza con una plantilla. La gente de tu zona puede solicitarlo enseguida.',
    },
    allFilled: { title: 'Ya tienes a tu equipo', message: 'Tus trabajos están en Cubiertos.' },
    open: {
      title: 'No hay trabajos abiertos',
      message: '¿Necesitas ayuda? Publicar toma menos de un minuto.',
    },
    filled: {
      title: 'No hay trabajos cubiertos',
      message: 'Un trabajo pasa aquí cuando contratas a todos los que necesitas.',
    },
    done: {
      title: 'Aún no hay trabajos terminados',
      message: 'Los que termines quedan aquí, listos para publicarse de nuevo.',
    },
    cancelled: {
      title: 'No hay trabajos cancelados',
      message: 'Aquí van los que cancelas y los que vencen sin contratar.',
    },
  },
};
