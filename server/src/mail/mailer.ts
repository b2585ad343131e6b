import { createTransport } from 'nodemailer';

// Short, because a driver waits for the login code's request.
const SMTP_TIMEOUT_MS = 8000;

export interface MailContent {
  subject: string;
  text: string;
}

export interface Mailer {
  send: (to: string, content: MailContent) => Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: async (to, content) => {
      await transport.sendMail({ from, to, ...content });
    },
  };
}
