import type { MailContent } from '../mail/mailer.ts';
import type { PushJob } from '../push/send-push.ts';

export interface Translation {
  loginMail: (code: string, lifetimeMinutes: number) => MailContent;
  inviteMail: (storeName: string) => MailContent;
  /** A push names no yacht, berth or message body, because it shows on a locked screen. */
  push: Record<PushJob['data']['type'], (storeName: string) => { title: string; body: string }>;
}
