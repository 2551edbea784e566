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
const STEP_TIMEOUT_MS = 5_000;
const TOTAL_TIMEOUT_MS = 10_000;

/** nodemailer bounds each step of a delivery, but not their sum. */
function limitTotalTime(delivery: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`SMTP delivery exceeded ${TOTAL_TIMEOUT_MS} ms`)),
      TOTAL_TIMEOUT_MS,
    );
    delivery.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await limitTotalTime(transport.sendMail({ from: config.MAIL_FROM, ...email }));
    },
  };
}
