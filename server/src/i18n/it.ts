import type { Translation } from './translation.ts';

export const it: Translation = {
  loginMail: (code, lifetimeMinutes) => ({
    subject: `${code} è il tuo codice di accesso`,
    text:
      `Il tuo codice di accesso a Yacht Delivery Driver è ${code}.\n\n` +
      `Vale una sola volta e scade tra ${lifetimeMinutes} minuti. Se non l’hai richiesto, ignora questa email.`,
  }),
  inviteMail: (storeName) => ({
    subject: `${storeName} ti invita a consegnare i suoi ordini`,
    text:
      `${storeName} vorrebbe affidarti le sue consegne agli yacht.\n\n` +
      'Apri l’app Yacht Delivery Driver, accedi con questo indirizzo email e accetta l’invito.',
  }),
  push: {
    invite: (storeName) => ({
      title: 'Nuovo invito',
      body: `${storeName} ti invita a consegnare i suoi ordini.`,
    }),
    delivery_assigned: (storeName) => ({
      title: 'Nuova consegna',
      body: `${storeName} ti ha assegnato una consegna.`,
    }),
    delivery_changed: (storeName) => ({
      title: 'Consegna modificata',
      body: `Una consegna per ${storeName} è cambiata. Controlla i dettagli.`,
    }),
    delivery_cancelled: (storeName) => ({
      title: 'Consegna annullata',
      body: `${storeName} ha annullato una consegna.`,
    }),
    message: (storeName) => ({
      title: 'Nuovo messaggio',
      body: `Hai un messaggio su una consegna per ${storeName}.`,
    }),
  },
};
