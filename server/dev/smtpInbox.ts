import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/mail/mailer.ts';

export interface SmtpInbox {
  url: string;
  emails: Email[];
  stop(): Promise<void>;
}

interface SmtpInboxOptions {
  port?: number;
  onEmail?: (email: Email) => void;
}

/** A loopback SMTP server that keeps what it receives. */
export async function startSmtpInbox({
  port = 0,
  onEmail,
}: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    // The default holds every connection for 100 ms, to detect spammers.
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((parsed) => {
        const email: Email = {
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || '',
        };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message raises an error event, which would end the process.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
