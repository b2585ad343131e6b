import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { toTimestamp } from '../src/time.ts';
import type { CapturedMail } from './dev-route-definitions.ts';

export interface SmtpCapture {
  url: string;
  /** Oldest first. */
  mails: CapturedMail[];
  /** While true, every recipient is refused. */
  isRefusing: boolean;
  getLatestLoginCode: (email: string) => string;
  close: () => Promise<void>;
}

/** An SMTP server on loopback that keeps the mail that it receives. */
export async function startSmtpCapture(): Promise<SmtpCapture> {
  const mails: CapturedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => {
      done(capture.isRefusing ? new Error(`Mailbox ${address} is unavailable`) : null);
    },
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const loginCode = /^\d{6}\b/.exec(subject)?.[0] ?? null;
        for (const { address } of envelope.rcptTo) {
          mails.push({
            to: address,
            subject,
            text,
            loginCode,
            receivedAt: toTimestamp(Date.now()),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  server.on('error', (error) => console.error(`SMTP capture: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const capture: SmtpCapture = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    isRefusing: false,
    getLatestLoginCode: (email) => {
      const loginCode = mails.findLast((mail) => mail.to === email && mail.loginCode)?.loginCode;
      if (!loginCode) throw new Error(`No login code was sent to ${email}`);
      return loginCode;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return capture;
}
