export const chat = {
  participants: 'Équipage et {{storeName}}',
  roles: { driver: 'Livreur', crew: 'Équipage', seller: 'Vendeur' },
  you: 'Vous',
  statuses: { sent: 'Envoyé', queued: 'En attente d’envoi', failed: 'Non envoyé' },
  discard: 'Supprimer',
  emptyTitle: 'Pas encore de message',
  notLoadedTitle: 'Messages pas encore chargés',
  notLoadedMessage_one: 'Il y a {{count, number}} message. Il s’affichera ici une fois téléchargé.',
  notLoadedMessage_other:
    'Il y a {{count, number}} messages. Ils s’afficheront ici une fois téléchargés.',
  closedEmptyTitle: 'Aucun message',
  emptyMessage: '{{storeName}} et l’équipage de {{yachtName}} lisent ce que vous écrivez ici.',
  offline: 'Vos messages partiront au retour du réseau.',
  readOnlyTitle: 'Cette discussion est fermée',
  readOnlyMessage:
    'Elle ferme 48 heures après la fin de la livraison. Vous pouvez toujours la lire.',
  unsentDraft: 'Non envoyé : {{draft}}',
  message: 'Message',
  send: 'Envoyer',
  length: '{{length, number}} / {{maxLength, number}}',
  tooLong_one: 'Trop long. Retirez {{count, number}} caractère.',
  tooLong_other: 'Trop long. Retirez {{count, number}} caractères.',
  invalidText: 'Un caractère ne peut pas être envoyé. Retirez-le, puis réessayez.',
  saveFailed:
    'Non envoyé : ce téléphone n’a pas pu l’enregistrer. Libérez de l’espace, puis réessayez.',
  quickReplies: {
    atGate: 'Je suis à l’entrée',
    atBerth: 'Je suis au poste',
    atLanding: 'Je suis au débarcadère',
    needHelp: 'Un coup de main, svp',
  },
};
