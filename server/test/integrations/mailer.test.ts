import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMailer, mailerConfigSchema } from '../../src/integrations/mailer.ts';
import { anonymousClient } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';

async function startSmtpServer(): Promise<{ smtpUrl: string; messages: string[] }> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      messages.push(await readText(stream));
      acceptMessage();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return { smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, messages };
}

it('delivers a reset code over SMTP', async () => {
  const { smtpUrl, messages } = await startSmtpServer();
  const smtpMailer = createMailer({ SMTP_URL: smtpUrl, MAIL_FROM: 'no-reply@hoodpin.test' });
  vi.spyOn(dependencies.mailer, 'sendMail').mockImplementation(smtpMailer.sendMail);
  const email = 'maya@example.com';
  await anonymousClient.post('/auth/register', { email, password: 'correct horse' });

  await anonymousClient.post('/auth/password-reset', { email }).expect(204);

  await vi.waitUntil(() => messages.length > 0, { timeout: 10_000 });
  expect(messages[0]).toContain('From: no-reply@hoodpin.test');
  expect(messages[0]).toContain('To: maya@example.com');
  expect(messages[0]).toMatch(/reset code is \d{6}\b/);
});

it('requires MAIL_FROM with SMTP_URL', () => {
  const { error } = mailerConfigSchema.safeParse({ SMTP_URL: 'smtp://127.0.0.1:2525' });

  expect(error?.issues).toMatchObject([{ path: ['MAIL_FROM'] }]);
});
