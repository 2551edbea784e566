import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Sunup',
  tagline: 'Trabajo por día y buena ayuda, cerca\u00A0de\u00A0casa.',
  languageName: 'Español',
  pages: { terms: 'Términos', privacy: 'Privacidad', support: 'Ayuda' },
  step: '{{stepNumber}} de {{stepCount}}',
  signIn: {
    emailLabel: 'Correo',
    emailPlaceholder: 'tu@ejemplo.com',
    requestCode: 'Enviarme un código',
    or: 'o',
    apple: 'Continuar con Apple',
    google: 'Continuar con Google',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Enviamos un código de 6\u00A0dígitos a',
    label: 'Código de 6 dígitos',
    verifying: 'Verificando tu código',
    resendIn: 'Enviar otro código en 0:{{seconds}}',
    resend: 'Enviar otro código',
    spamHint: '¿No llegó? Búscalo en spam.',
    resent: 'Te enviamos otro código.',
  },
  role: {
    title: '¿Qué buscas?',
    subtitle: 'Puedes cambiarlo en tu perfil.',
    worker: {
      title: 'Quiero trabajar',
      description: 'Solicita trabajos cercanos con un toque.',
    },
    employer: { title: 'Necesito ayuda', description: 'Publica un trabajo y contrata desde hoy.' },
    both: { title: 'Las dos cosas', description: 'Trabaja unos días y contrata otros.' },
  },
  details: {
    title: 'Cuéntanos de ti',
    subtitle: 'Así sabrán a quién esperar.',
    termsLabel: 'Tengo 18 años o más',
    termsDescription: 'y acepto los términos y la política de privacidad.',
    termsRequired: 'Marca la casilla para continuar.',
  },
  area: {
    title: '¿Cuál es tu zona?',
    subtitle: 'Verás lo que te queda cerca.',
    homeRequired: 'Elige tu zona.',
    location: 'Te pediremos tu ubicación',
    workerLocation: 'Si aceptas, verás trabajos donde estés. Si no, los de tu zona.',
    employerLocation: 'Es opcional. Sirve para marcar el lugar de un trabajo con un toque.',
    finish: 'Empezar',
  },
  leaveWarning: 'Tu cuenta aún no está lista y no se guardará lo que escribiste.',
};
