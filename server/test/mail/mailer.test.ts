import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMailer } from '../../src/mail/mailer.ts';

it('rejects after 10 seconds although no single step has timed out', async () => {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = createMailer({
    SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    MAIL_FROM: 'no-reply@sunup.example',
  });
  // The timeout of a step is the socket's own, which fake timers do not advance.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const delivery = mailer.sendEmail({ to: 'maria@example.com', subject: '', text: '', html: '' });
  const [socket] = (await once(listener, 'connection')) as [Socket];
  onTestFinished(() => {
    vi.useRealTimers();
    socket.destroy();
    listener.close();
  });
  socket.write('220 Ready\r\n');
  await once(socket, 'data');

  vi.advanceTimersByTime(10_000);

  await expect(delivery).rejects.toThrow('SMTP delivery exceeded 10000 ms');
});
