export const trip = {
  sharing: {
    sharing: 'Position partagée',
    foreground_only: 'Position partagée',
    waiting_for_gps: 'En attente du GPS',
    offline: 'Hors ligne, position gardée',
    approximate: 'Position exacte désactivée',
    services_disabled: 'Position non partagée',
    denied: 'Position non partagée',
    untracked: 'Position non partagée',
    stopped: 'Partage arrêté',
  },
  lastSync: 'Synchronisé à {{time}}',
  notSynced: 'Pas encore synchronisé',
  notices: {
    denied: {
      title: 'L’équipage ne vous voit pas arriver',
      message: 'Autorisez la position, ou continuez sans.',
      action: 'Autoriser la position',
    },
    services_disabled: {
      title: 'La localisation est désactivée',
      message: 'Activez-la pour que l’équipage vous voie arriver.',
      action: 'Activer la localisation',
    },
    approximate: {
      title: 'L’équipage ne vous voit pas arriver',
      message: 'Activez la position exacte pour cette app.',
    },
    foreground_only: {
      title: 'L’équipage verra des coupures',
      message: 'Gardez l’app ouverte pendant le trajet.',
    },
    untracked: {
      title: 'Ce téléphone ne partage pas le trajet',
      message: 'Il a commencé sur un autre téléphone, ou avant votre connexion.',
      action: 'Reprendre sur ce téléphone',
    },
    longTrip: {
      title: 'Toujours en route ?',
      message:
        'Ce trajet a commencé à {{time}}. S’il est fini, faites la remise ou mettez-le en pause.',
    },
    tender: {
      title: 'Retrouvez l’annexe au débarcadère',
    },
  },
  map: {
    gate: 'Entrée',
    you: 'Vous',
    recenter: 'Recentrer la carte',
    noPosition: 'Pas encore de position',
    unavailable: {
      offline: 'Pas de carte sans réseau',
      timeout: 'La carte ne s’est pas chargée',
      unsupported: 'Pas de carte sur ce téléphone',
    },
  },
  directions: {
    north: { short: 'N', long: 'nord' },
    northEast: { short: 'NE', long: 'nord-est' },
    east: { short: 'E', long: 'est' },
    southEast: { short: 'SE', long: 'sud-est' },
    south: { short: 'S', long: 'sud' },
    southWest: { short: 'SO', long: 'sud-ouest' },
    west: { short: 'O', long: 'ouest' },
    northWest: { short: 'NO', long: 'nord-ouest' },
  },
  distance: {
    berth: 'poste · {{direction}}',
    tender: 'annexe · {{direction}}',
  },
  panel: {
    collapse: 'Agrandir la carte',
    expand: 'Afficher les actions du trajet',
    dueBy: 'Avant {{time}}',
    wasDue: 'Prévu à {{time}}',
    arrived: 'Arrivée {{time}}',
    details: 'Commande et détails',
  },
  actions: {
    chat: 'Discussion',
    chatUnread: 'Discussion, non lus : {{unreadCount}}',
    navigate: 'Itinéraire',
    gateCard: 'Badge',
    sendEta: 'Arrivée',
    eta: 'Vers {{time}}',
    call: 'Appeler',
    handOver: 'Faire la remise',
    pause: 'Mettre en pause',
    reportFailure: 'Non livré',
  },
  cancelled: {
    title: 'Livraison annulée',
    message: '{{storeName}} a annulé cette commande. Votre position n’est plus partagée.',
    leave: 'Retour aux livraisons',
    recordProof: 'J’ai déjà fait la remise',
  },
  navigate: {
    title: 'Choisir une app de navigation',
    berth: 'Aller au poste {{berth}}',
    tender: 'Aller au débarcadère {{berth}}',
    gate: 'Aller à l’entrée',
    gateHint: 'L’accès par la route',
    gateWithApp: 'Aller à l’entrée avec {{appName}}',
    failed: 'Cette app ne s’est pas ouverte. Essayez l’autre, ou rendez-vous à {{coordinates}}.',
  },
  disclosure: {
    title: 'Laissez l’équipage vous voir arriver',
    message:
      'Cette app recueille votre position pour montrer votre avancée pendant un trajet, même quand elle est fermée ou inutilisée.',
    audience: 'Seuls l’équipage et le vendeur de cette livraison la voient.',
    duration: 'Le partage s’arrête à la remise ou en pause.',
    instruction: {
      ios: 'Choisissez ensuite « Toujours autoriser ».',
      android: 'Choisissez ensuite « Toujours autoriser ».',
    },
    accept: 'Continuer',
  },
  whileUsing: {
    title: 'L’équipage verra des coupures',
    message:
      'La position n’est autorisée que lorsque l’app est active. Elle peut se figer si vous verrouillez le téléphone ou ouvrez une app de navigation.',
    start: 'Démarrer le trajet',
  },
  secondTrip: {
    title: 'Vous êtes déjà en route',
    message:
      'Terminez ce trajet ou mettez-le en pause avant de partir vers {{next}}. La pause arrête le partage de votre position avec {{current}}.',
    since: 'En route depuis {{time}}',
    finish: 'Terminer le trajet en cours',
    pause: 'Le suspendre et partir',
  },
  pause: {
    title: 'Mettre le trajet en pause ?',
    message:
      'Votre position ne sera plus partagée avec {{yachtName}}. Vous pourrez repartir à tout moment.',
    cancel: 'Continuer le trajet',
  },
  eta: {
    title: 'Quand arrivez-vous ?',
    message: 'Un seul geste prévient l’équipage et le vendeur.',
    offlineMessage: 'Pas de réseau. L’équipage et le vendeur seront prévenus au retour du réseau.',
    unit: 'min',
    option: 'Dans {{minutes}} minutes',
  },
  failure: {
    title: 'Que s’est-il passé ?',
    message:
      'L’équipage et le vendeur verront le motif. Le partage s’arrête et vous pourrez réessayer.',
    reasons: {
      recipient_absent: 'Personne à bord',
      yacht_absent: 'Yacht absent du poste',
      access_denied: 'Accès refusé',
      goods_refused: 'Marchandise refusée',
      other: 'Autre',
    },
    note: 'Note',
    optionalNote: 'Note (facultative)',
    submit: 'Terminer le trajet',
    errors: {
      reasonMissing: 'Choisissez un motif.',
      empty: 'Décrivez en quelques mots ce qui s’est passé.',
      tooLong: 'Cette note compte {{length}} caractères. Réduisez-la à {{maxLength}}.',
      invalid:
        'Cette note contient un caractère impossible à enregistrer. Saisissez-la de nouveau.',
    },
  },
  saveFailed: {
    start: 'Le trajet n’a pas démarré',
    pause: 'Le trajet est toujours en cours',
    eta: 'Votre heure d’arrivée n’est pas partie',
    message:
      'Ce téléphone n’a pas pu enregistrer le changement. Libérez de l’espace, puis réessayez.',
    dismiss: 'OK',
  },
};
