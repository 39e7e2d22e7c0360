import { createTransport } from 'nodemailer';
import { z } from 'zod';

export const mailerConfigSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().min(1).optional(),
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'is required with SMTP_URL',
  });

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False without SMTP_URL. sendMail then rejects. */
  readonly isConfigured: boolean;
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: z.output<typeof mailerConfigSchema>): Mailer {
  const transport = SMTP_URL ? createTransport(SMTP_URL) : undefined;
  return {
    isConfigured: transport !== undefined,
    async sendMail(mail) {
      if (!transport) {
        throw new Error('sendMail was called without SMTP_URL');
      }
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
