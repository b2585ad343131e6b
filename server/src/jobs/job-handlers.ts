import type { Config } from '../config.ts';
import type { Database } from '../database/connection.ts';
import type { RunTransaction } from '../database/transaction.ts';
import { sendInviteMail } from '../links/invite-mail.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { PushSender } from '../push/push-sender.ts';
import { sendPush } from '../push/send-push.ts';
import type { Clock } from '../time.ts';
import { endTimedOutTrips } from '../trips/end-trip.ts';
import { createWebhookSender } from '../webhooks/webhook-sender.ts';
import { deleteExpiredRows } from './delete-expired-rows.ts';
import type { JobHandlers } from './job-queue.ts';

interface JobDependencies {
  config: Pick<Config, 'WEBHOOK_URL' | 'WEBHOOK_SECRET'>;
  clock: Clock;
  database: Database;
  runTransaction: RunTransaction;
  mailer: Mailer;
  pushSender: PushSender | undefined;
}

export function createJobHandlers(dependencies: JobDependencies): JobHandlers {
  const { config, clock, database, runTransaction, mailer, pushSender } = dependencies;
  return {
    'send-push': pushSender && ((job) => sendPush(database, pushSender, job)),
    'send-invite-mail': ({ linkId }) => sendInviteMail(database, mailer, linkId),
    'send-webhook':
      config.WEBHOOK_URL && config.WEBHOOK_SECRET
        ? createWebhookSender(config.WEBHOOK_URL, config.WEBHOOK_SECRET, clock)
        : undefined,
    'end-timed-out-trips': () => endTimedOutTrips(runTransaction),
    'delete-expired-rows': () => runTransaction(deleteExpiredRows),
  };
}
