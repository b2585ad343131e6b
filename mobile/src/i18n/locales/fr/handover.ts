export const handover = {
  title: 'Remise',
  stepCount: '{{stepNumber}} sur {{stepCount}}',
  photo: {
    title: 'Photographiez la livraison',
    hint: 'Évitez de photographier les invités.',
    reviewTitle: 'Vérifiez la photo',
    reviewHint: 'Tout est visible, sans aucun invité.',
    image: 'Photo de la livraison',
    take: 'Prendre la photo',
    retake: 'Reprendre',
    use: 'Utiliser',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    saveFailed: {
      title: 'La photo n’a pas été enregistrée',
      message: 'Reprenez-la. En cas d’échec, libérez de l’espace.',
    },
    missing: {
      title: 'La photo n’est plus sur ce téléphone',
      message: 'Reprenez-la. Le nom et la signature sont conservés.',
    },
  },
  camera: {
    denied: {
      title: 'Autorisez l’appareil photo',
      message:
        'Une photo de la livraison fait partie de votre preuve. L’app n’utilise l’appareil photo pour rien d’autre.',
      action: 'Autoriser l’appareil photo',
    },
    failed: {
      title: 'L’appareil photo n’a pas démarré',
      message: 'Fermez toute autre app qui l’utilise, puis réessayez.',
    },
  },
  name: {
    title: 'Qui réceptionne ?',
    hint: 'Vérifiez la commande ensemble avant la signature.',
    label: 'Nom du destinataire',
    suggestion: 'Repris de la commande. Modifiez-le si une autre personne signe.',
    goods: 'Marchandise',
    continue: 'Continuer',
    errors: {
      empty: 'Saisissez le nom de la personne qui signe.',
      tooLong: 'Ce nom compte {{length}} caractères. Réduisez-le à {{maxLength}}.',
      invalid: 'Ce nom contient un caractère impossible à enregistrer. Saisissez-le de nouveau.',
    },
  },
  lines: {
    asOrdered_one: '{{formattedCount}} article conforme',
    asOrdered_other: '{{formattedCount}} articles conformes',
    partlyAsOrdered_one: '{{formattedCount}} conforme sur {{total}}',
    partlyAsOrdered_other: '{{formattedCount}} conformes sur {{total}}',
    change: 'Modifier',
    changeLabel: 'Modifier les articles livrés',
    title: 'Un écart avec la commande ?',
    hint: 'Touchez un article manquant, abîmé ou refusé.',
    signedHint: 'Toute modification efface la signature : il faudra signer de nouveau.',
    search: 'Rechercher un article',
    noMatch: 'Aucun article trouvé. Vérifiez l’orthographe.',
    quantity: '{{delivered}} sur {{ordered}}',
    done: 'Terminé',
  },
  line: {
    ordered: 'Commandé : {{quantity}}',
    quantity: 'Quantité livrée',
    decrease: 'Un de moins',
    increase: 'Un de plus',
    reason: 'Motif',
    reasons: {
      missing: 'Manquant',
      damaged: 'Abîmé',
      refused: 'Refusé',
    },
    save: 'Enregistrer',
    reset: 'Livré comme commandé',
    errors: {
      quantity: 'Saisissez un nombre entier de 0 à {{maxQuantity}}.',
      reason: 'Choisissez un motif.',
    },
  },
  signature: {
    title: 'Signer pour {{yachtName}}',
    order: '{{storeName}} · Commande {{orderRef}}',
    pad: 'Zone de signature',
    padHint: 'Tendez le téléphone au destinataire pour qu’il signe du doigt.',
    image: 'Signature',
    placeholder: 'Signez ici',
    clear: 'Effacer',
    confirm: 'Confirmer',
    errors: {
      blank: 'Faites signer le destinataire avant de confirmer.',
      tooShort: 'C’est trop court. Demandez une signature complète.',
      full: 'La zone est pleine. Confirmez, ou effacez et signez de nouveau.',
    },
  },
  saveFailed: {
    title: 'La preuve n’a pas été enregistrée',
    message:
      'La photo et la signature sont toujours là. Libérez de l’espace sur ce téléphone, puis réessayez.',
  },
  discard: {
    title: 'Quitter sans confirmer ?',
    message:
      'Rien n’a encore été envoyé. Gardez votre saisie pour finir plus tard, ou supprimez-la.',
    keep: 'Garder pour plus tard',
    discard: 'Supprimer',
    failed: 'Ce téléphone n’a pas pu supprimer le brouillon. Réessayez.',
  },
  cancelled: {
    title: 'La marchandise a-t-elle déjà été remise ?',
    message:
      '{{storeName}} a annulé cette livraison et votre position n’est plus partagée. Si l’équipage a la marchandise, votre preuve compte quand même.',
    keep: 'Oui, terminer la preuve',
    discard: 'Non, la supprimer',
  },
};
