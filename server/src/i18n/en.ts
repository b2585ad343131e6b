import type { Translation } from './translation.ts';

export const en: Translation = {
  loginMail: (code, lifetimeMinutes) => ({
    subject: `${code} is your login code`,
    text:
      `Your Yacht Delivery Driver login code is ${code}.\n\n` +
      `It works once and expires in ${lifetimeMinutes} minutes. If you didn’t ask for it, you can ignore this email.`,
  }),
  inviteMail: (storeName) => ({
    subject: `${storeName} invited you to deliver for them`,
    text:
      `${storeName} would like you to deliver their orders to yachts.\n\n` +
      'Open the Yacht Delivery Driver app, sign in with this email address and accept the invite under Stores.',
  }),
  push: {
    invite: (storeName) => ({
      title: 'New invite',
      body: `${storeName} invited you to deliver for them.`,
    }),
    delivery_assigned: (storeName) => ({
      title: 'New delivery',
      body: `${storeName} assigned you a delivery.`,
    }),
    delivery_changed: (storeName) => ({
      title: 'Delivery changed',
      body: `A delivery for ${storeName} has changed. Check the details.`,
    }),
    delivery_cancelled: (storeName) => ({
      title: 'Delivery cancelled',
      body: `${storeName} cancelled a delivery.`,
    }),
    message: (storeName) => ({
      title: 'New message',
      body: `You have a message about a delivery for ${storeName}.`,
    }),
  },
};
