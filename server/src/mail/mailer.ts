import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

// The defaults are minutes long, and the app abandons a request after 15 seconds.
const SMTP_TIMEOUT_MS = 5_000;

export function createMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from: config.MAIL_FROM, ...email });
    },
  };
}
