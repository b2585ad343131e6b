export const settings = {
  title: 'Réglages',
  outbox: {
    allSent: 'Tout est envoyé',
    nothingWaiting: 'Rien n’attend sur ce téléphone',
    waiting_one: '{{count, number}} élément à envoyer',
    waiting_other: '{{count, number}} éléments à envoyer',
    proof_one: '{{count, number}} preuve',
    proof_other: '{{count, number}} preuves',
    message_one: '{{count, number}} message',
    message_other: '{{count, number}} messages',
    stateChange_one: '{{count, number}} suivi de trajet',
    stateChange_other: '{{count, number}} suivis de trajet',
    ping_one: '{{count, number}} position',
    ping_other: '{{count, number}} positions',
    unreadable_one: '{{count, number}} élément illisible',
    unreadable_other: '{{count, number}} éléments illisibles',
    sendNow: 'Envoyer maintenant',
    stillWaiting:
      'Envoi impossible pour l’instant. Tout est conservé sur ce téléphone et partira automatiquement.',
  },
  failed: {
    proof: 'Preuve non envoyée',
    message: 'Message non envoyé',
    discard: 'Supprimer',
    discardProofTitle: 'Supprimer cette preuve ?',
    discardProofMessage:
      'Ce téléphone détient la seule copie de ce qui n’a pas été envoyé. Elle sera irrécupérable.',
    discardProof: 'Supprimer la preuve',
    reasons: {
      chatClosed: 'Cette discussion est fermée.',
      otherProof: 'Cette livraison a déjà une autre preuve. Prévenez le vendeur.',
      noAccess: 'Vous n’avez plus accès à cette livraison.',
      badPhoto: 'La photo est illisible. Prévenez le vendeur.',
      other: 'L’envoi a été refusé. L’élément reste sur ce téléphone.',
    },
  },
  permissions: {
    location: 'Position',
    notifications: 'Notifications',
    camera: 'Appareil photo',
    status: {
      on: 'Activé',
      always: 'Toujours',
      whileUsing: 'Si app active',
      approximate: 'Approximative',
      notAsked: 'À régler',
      off: 'Activer',
    },
    hints: {
      whileUsing:
        'L’équipage verra des coupures. Choisissez « Toujours » pour partager pendant le guidage.',
      approximate: 'Activez la position exacte, sinon l’équipage ne vous voit pas.',
      serviceOff: 'La localisation est désactivée sur ce téléphone.',
    },
  },
  language: {
    title: 'Langue',
    followPhone: 'Comme le téléphone',
  },
  profile: {
    title: 'Votre profil',
    prompt: 'Nom, téléphone et plaque',
    visibility:
      'Les équipages et les vendeurs voient ces informations, et votre laissez-passer les présente à la sécurité du port. L’équipage ne voit jamais votre e-mail.',
    displayName: 'Nom',
    phone: 'Téléphone',
    phoneHint: 'Avec l’indicatif, comme +33 6 12 34 56 78.',
    numberPlate: 'Plaque d’immatriculation',
    save: 'Enregistrer',
    saved: 'Profil enregistré',
    saveFailed: 'Profil non enregistré',
    errors: {
      tooLong: '{{maxLength}} caractères au maximum.',
      invalidText: 'Un caractère ne peut pas être enregistré. Saisissez à nouveau.',
      invalidPhone: 'Saisissez le numéro complet avec l’indicatif, comme +33 6 12 34 56 78.',
    },
    discardTitle: 'Abandonner les modifications ?',
    discard: 'Abandonner',
    keepEditing: 'Continuer à modifier',
  },
  unsentGuard: {
    title: 'Tout n’est pas envoyé',
    signOut: 'La déconnexion efface définitivement ces éléments. Envoyez-les d’abord.',
    deleteAccount:
      'La suppression du compte efface définitivement ces éléments. Envoyez-les d’abord.',
    erase: 'Continuer sans envoyer',
    lossTitle: 'Ceci sera perdu',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos livraisons et discussions sont retirées de ce téléphone jusqu’à votre prochaine connexion.',
    confirm: 'Se déconnecter',
    confirmLoss: 'Effacer et se déconnecter',
    trip: 'Votre trajet vers {{yachtName}} sera mis en pause',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Vos livraisons en cours sont annulées, vous quittez toutes les boutiques, et votre profil et vos positions sont supprimés. Les vendeurs gardent leurs preuves et discussions. C’est irréversible.',
    confirm: 'Supprimer mon compte',
    confirmLoss: 'Effacer et supprimer le compte',
    trip: 'Votre trajet vers {{yachtName}} prendra fin',
  },
};
