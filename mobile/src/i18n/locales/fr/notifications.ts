export const notifications = {
  channelName: 'Livraisons',
  tracking: {
    title: 'Position partagée',
    body: 'Le partage s’arrête à la remise ou quand vous mettez le trajet en pause.',
  },
  trip_reminder: {
    title: 'Toujours en route ?',
    body: 'Votre trajet a commencé il y a 2 heures. Faites la remise ou mettez-le en pause pour ne plus partager votre position.',
  },
  proof_reminder: {
    title: 'Une preuve attend d’être envoyée',
    body: 'Elle est enregistrée sur ce téléphone. Ouvrez l’app quand vous aurez du réseau.',
  },
  delivery_cancelled: {
    title: 'Livraison annulée',
    body: 'Le vendeur a annulé votre livraison. Votre position n’est plus partagée.',
  },
};
