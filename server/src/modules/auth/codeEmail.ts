import { buildEmail } from '../../mail/layout.ts';
import type { Email } from '../../mail/mailer.ts';
import type { CodeRequest } from './schemas.ts';

export const CODE_LIFETIME_MINUTES = 10;

export type CodePurpose = 'sign_in' | 'delete_account';

const TEXT = {
  en: {
    sign_in: {
      subject: (code: string) => `${code} is your Sunup code`,
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the Sunup app.',
    },
    delete_account: {
      subject: (code: string) => `${code} is your code to delete your Sunup account`,
      heading: 'Delete your account?',
      instruction:
        'Enter this code on the page where you asked for it. Deleting your account cannot be undone.',
    },
    validity: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    footer: 'If you did not ask for this code, you can ignore this email.',
  },
  es: {
    sign_in: {
      subject: (code: string) => `${code} es tu código de Sunup`,
      heading: 'Tu código para entrar',
      instruction: 'Escribe este código en la app de Sunup.',
    },
    delete_account: {
      subject: (code: string) => `${code} es tu código para eliminar tu cuenta de Sunup`,
      heading: '¿Eliminar tu cuenta?',
      instruction:
        'Escribe este código en la página donde lo pediste. Si eliminas tu cuenta, no podrás recuperarla.',
    },
    validity: `Sirve una sola vez y vence en ${CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
    footer: 'Si no pediste este código, puedes ignorar este correo.',
  },
};

interface CodeEmailInput extends CodeRequest {
  purpose: CodePurpose;
  code: string;
}

export function buildCodeEmail({ email, locale, purpose, code }: CodeEmailInput): Email {
  const { validity, footer } = TEXT[locale];
  const { subject, heading, instruction } = TEXT[locale][purpose];
  return buildEmail({
    to: email,
    locale,
    subject: subject(code),
    heading,
    paragraphs: [instruction, validity],
    code,
    footer,
  });
}
