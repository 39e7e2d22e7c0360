import type { Mail, Mailer } from '../../src/integrations/mailer.ts';

/** Prints each mail instead of sending it. */
export class FakeMailer implements Mailer {
  isConfigured = true;

  async sendMail({ to, subject, text }: Mail): Promise<void> {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  }
}
