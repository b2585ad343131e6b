import type { Translation } from './translation.ts';

export const fr: Translation = {
  loginMail: (code, lifetimeMinutes) => ({
    subject: `${code} est votre code de connexion`,
    text:
      `Votre code de connexion Yacht Delivery Driver est ${code}.\n\n` +
      `Il est à usage unique et expire dans ${lifetimeMinutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  }),
  inviteMail: (storeName) => ({
    subject: `${storeName} vous invite à livrer ses commandes`,
    text:
      `${storeName} souhaite vous confier ses livraisons aux yachts.\n\n` +
      'Ouvrez l’application Yacht Delivery Driver, connectez-vous avec cette adresse e-mail et acceptez l’invitation.',
  }),
  push: {
    invite: (storeName) => ({
      title: 'Nouvelle invitation',
      body: `${storeName} vous invite à livrer ses commandes.`,
    }),
    delivery_assigned: (storeName) => ({
      title: 'Nouvelle livraison',
      body: `${storeName} vous a attribué une livraison.`,
    }),
    delivery_changed: (storeName) => ({
      title: 'Livraison modifiée',
      body: `Une livraison pour ${storeName} a changé. Vérifiez les détails.`,
    }),
    delivery_cancelled: (storeName) => ({
      title: 'Livraison annulée',
      body: `${storeName} a annulé une livraison.`,
    }),
    message: (storeName) => ({
      title: 'Nouveau message',
      body: `Vous avez un message au sujet d’une livraison pour ${storeName}.`,
    }),
  },
};
