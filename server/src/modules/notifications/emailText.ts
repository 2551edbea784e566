import type { Category, Locale } from '../../http/schemas.ts';
import type { QuickReplyKey } from '../chat/schemas.ts';
import type { JobSummary } from '../jobs/schemas.ts';
// The text that emails share with the app's screens. A test in the app keeps the two equal.
import appText from './appText.json' with { type: 'json' };
import type { EmailedKind } from './deliveryRules.ts';

interface EmailText {
  languageTag: string;
  headings: Record<EmailedKind | 'message_received', (name: string) => string>;
  bodies: Record<EmailedKind, string>;
  templateTitles: Record<Category, string>;
  quickReplies: Record<QuickReplyKey, string>;
  payTypes: Record<JobSummary['payType'], string>;
  formerUser: string;
  openJob: string;
  openChat: string;
  footer: string;
}

const english: EmailText = {
  ...appText.en,
  languageTag: 'en-US',
  headings: {
    message_received: (name) => `${name} sent you a message`,
    application_received: (name) => `${name} applied`,
    application_hired: (name) => `${name} hired you`,
    hire_undone: (name) => `${name} took you off this job`,
    hire_withdrawn: (name) => `${name} can't come anymore`,
    job_cancelled: () => 'This job was cancelled',
    job_changed: (name) => `${name} changed the job details`,
    invitation_received: (name) => `${name} invited you to a job`,
  },
  bodies: {
    application_received:
      'Someone wants the job you posted. See their profile, chat and hire in Sunup.',
    application_hired: 'The job is yours. Open Sunup to see the address.',
    hire_undone: "You're no longer hired for this job, so there's no need to go.",
    hire_withdrawn: "You're one worker short. Open Sunup to hire or invite someone else.",
    job_cancelled: "This job won't take place, so there's no need to go.",
    job_changed: 'Check that the day, time, pay and place still work for you.',
    invitation_received: "If you'd like this job, you can apply with one tap.",
  },
  payTypes: { hourly: 'an hour', fixed: 'for the job' },
  openJob: 'See the job',
  openChat: 'Reply in Sunup',
  footer:
    "We email you when there's something you haven't seen in Sunup. You can turn this off in the app, under Profile, Notifications.",
};

const spanish: EmailText = {
  ...appText.es,
  languageTag: 'es-US',
  headings: {
    message_received: (name) => `${name} te envió un mensaje`,
    application_received: (name) => `${name} envió una solicitud`,
    application_hired: (name) => `${name} te contrató`,
    hire_undone: (name) => `${name} te quitó de este trabajo`,
    hire_withdrawn: (name) => `${name} ya no puede ir`,
    job_cancelled: () => 'Este trabajo se canceló',
    job_changed: (name) => `${name} cambió los detalles del trabajo`,
    invitation_received: (name) => `${name} te invitó a un trabajo`,
  },
  bodies: {
    application_received:
      'A alguien le interesa el trabajo que publicaste. Revisa su perfil, conversa y contrata en Sunup.',
    application_hired: 'El trabajo es tuyo. Abre Sunup para ver la dirección.',
    hire_undone: 'Ya no tienes este trabajo, así que no hace falta que vayas.',
    hire_withdrawn: 'Te falta una persona. Abre Sunup para contratar o invitar a alguien más.',
    job_cancelled: 'Este trabajo ya no se hará, así que no hace falta que vayas.',
    job_changed: 'Revisa si el día, la hora, el pago y el lugar todavía te convienen.',
    invitation_received: 'Si te interesa, puedes solicitarlo con un toque.',
  },
  payTypes: { hourly: 'por hora', fixed: 'por el trabajo' },
  openJob: 'Ver el trabajo',
  openChat: 'Responder en Sunup',
  footer:
    'Te escribimos cuando hay algo que no has visto en Sunup. Puedes desactivarlo en la app, en Perfil, Notificaciones.',
};

export const EMAIL_TEXT: Record<Locale, EmailText> = { en: english, es: spanish };
