export const common = {
  appName: 'Yacht Delivery Driver',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  notNow: 'Plus tard',
  retry: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  loading: 'Chargement',
  noSignal: 'Pas de réseau',
  yesterday: 'Hier',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  dayPhrase: {
    yesterday: 'hier',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    date: 'le {{date}}',
  },
  berth: 'Poste',
  tender: 'Annexe',
  requestErrors: {
    unreachable: 'Pas de connexion. Vérifiez votre réseau ou votre Wi-Fi, puis réessayez.',
    rateLimited: 'Trop d’essais en peu de temps. Patientez un peu, puis réessayez.',
    unexpected: 'Cela n’a pas fonctionné. Réessayez dans un instant.',
  },
  crash: {
    title: 'Une erreur est survenue',
    message:
      'Cet écran n’a pas pu s’afficher. Vos preuves et messages sont conservés sur ce téléphone.',
  },
  storageUnavailable: {
    title: 'Données enregistrées inaccessibles',
    message:
      'Le stockage du téléphone ne répond pas. Rien n’a été supprimé. Libérez de l’espace s’il est plein, puis réessayez.',
  },
  notFound: {
    title: 'Ce lien ne mène nulle part',
    message: 'Il est peut-être ancien ou incomplet. Vos livraisons sont toujours là.',
    action: 'Voir les livraisons',
  },
  tabs: {
    deliveries: 'Livraisons',
    stores: 'Boutiques',
    settings: 'Réglages',
    storesLabel_zero: 'Boutiques',
    storesLabel_one: 'Boutiques, {{count}} invitation',
    storesLabel_other: 'Boutiques, {{count}} invitations',
    settingsLabel_zero: 'Réglages',
    settingsLabel_one: 'Réglages, {{count}} élément non envoyé',
    settingsLabel_other: 'Réglages, {{count}} éléments non envoyés',
  },
};
