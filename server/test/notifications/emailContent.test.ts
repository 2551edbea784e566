import { describe, expect, it } from 'vitest';
import { createConversation, createMessage } from '../support/chat.ts';
import { deliverEmails, deliverSubjects } from '../support/emails.ts';
import { JOB_START_TIME, createHire } from '../support/jobs.ts';
import { clock } from '../support/testServer.ts';
import { createEmployer, createWorker } from '../support/users.ts';

describe('content', () => {
  it('has the terms of the job and a link to it', async () => {
    const { worker, job } = await createHire();

    const [email] = await deliverEmails(worker);

    expect(email?.text).toMatch(/Friday, January 15\n8:00\sAM · 4 hours\n\$25 an hour/);
    expect(email?.text).toContain(`See the job: http://localhost:4000/open/jobs/${job.id}?lang=en`);
  });

  it('writes the terms in Spanish', async () => {
    const { worker } = await createHire({ worker: await createWorker({ locale: 'es' }) });

    const [email] = await deliverEmails(worker);

    expect(email?.text).toMatch(/Viernes, 15 de enero\n8:00.+ · 4 horas\n\$25 por hora/);
  });

  it('links a message to its conversation', async () => {
    const { employer, worker, conversationId } = await createConversation();
    await createMessage(employer, conversationId);

    const [email] = await deliverEmails(worker);

    expect(email?.text).toContain(`/open/conversations/${conversationId}?lang=en`);
  });

  it('translates the name of a deleted user', async () => {
    const { employer, worker } = await createHire({ worker: await createWorker({ locale: 'es' }) });
    clock.setTime(JOB_START_TIME);

    await employer.delete('/me').expect(204);

    expect(await deliverSubjects(worker)).toEqual(['Exusuario te contrató: Help with a move']);
  });

  it('has no address', async () => {
    const { worker } = await createHire({ address: '2418 N Spaulding Ave' });

    const [email] = await deliverEmails(worker);

    expect(JSON.stringify(email)).not.toContain('Spaulding');
  });

  it("translates a template title and a quick reply into the recipient's language", async () => {
    const worker = await createWorker({ locale: 'es' });
    const { employer, conversationId } = await createConversation({
      worker,
      isTemplateTitle: true,
    });
    await createMessage(employer, conversationId, {
      body: 'See you there',
      quickReplyKey: 'see_you_there',
    });

    expect(await deliverEmails(worker)).toMatchObject([
      {
        subject: 'Dana S. te envió un mensaje: Ayuda con una mudanza',
        text: expect.stringContaining('“Nos vemos allá”'),
      },
    ]);
  });

  it('keeps a title that the employer wrote', async () => {
    const worker = await createWorker({ locale: 'es' });
    await createHire({ worker, title: 'Move a piano' });

    expect(await deliverSubjects(worker)).toEqual(['Dana S. te contrató: Move a piano']);
  });

  it('shows a name that contains markup as it was typed', async () => {
    const employer = await createEmployer({ displayName: "<b>O'Neil</b> & Sons" });
    const { worker } = await createHire({ employer });

    const [email] = await deliverEmails(worker);

    expect(email?.text).toContain("<b>O'Neil</b> & Sons hired you");
    expect(email?.html).toContain('&lt;b&gt;O&#39;Neil&lt;/b&gt; &amp; Sons hired you');
    expect(email?.html).not.toContain('<b>');
  });
});
