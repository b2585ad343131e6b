export const stores = {
  title: 'Boutiques',
  empty: 'Aucune boutique – demandez une invitation à un vendeur ou envoyez une demande.',
  inviteAddress: 'Les vendeurs peuvent vous inviter à',
  offline: 'Il faut une connexion pour accepter, rejoindre ou quitter une boutique.',
  loadFailed: {
    title: 'Chargement impossible',
    message: 'Vérifiez votre réseau ou votre Wi-Fi, puis réessayez.',
  },
  sections: {
    invites: 'Invitations',
    active: 'Vos boutiques',
    requests: 'Demandes',
  },
  status: {
    active: 'Active',
    pending: 'En attente',
    declined: 'Refusée',
  },
  invited: 'Reçue {{day}}',
  sent: 'Envoyée {{day}}',
  answered: 'Réponse {{day}}',
  openDeliveries_zero: 'Rien à livrer',
  openDeliveries_one: '{{count}} livraison à faire',
  openDeliveries_other: '{{count}} livraisons à faire',
  accept: 'Accepter',
  decline: 'Refuser',
  acceptLabel: 'Accepter {{storeName}}',
  declineLabel: 'Refuser {{storeName}}',
  joined: 'Vous livrez désormais pour {{storeName}}',
  declined: 'Invitation refusée',
  changedElsewhere: 'Le vendeur a modifié cela entre-temps.',
  request: {
    title: 'Demander à rejoindre',
    message:
      'Le vendeur verra votre e-mail et votre profil, puis pourra vous confier des livraisons.',
    field: 'Code boutique ou e-mail du vendeur',
    hint: 'Un code boutique compte 8 lettres et chiffres.',
    submit: 'Envoyer la demande',
    sent: 'Demande envoyée à {{storeName}}',
    errors: {
      invalidCode:
        'Saisissez l’e-mail du vendeur ou un code de 8 lettres et chiffres. Un code ne contient jamais 0, O, 1 ni I.',
      invalidEmail: 'Saisissez une adresse complète, comme boutique@exemple.com.',
      store_not_found: 'Aucune boutique ne correspond. Vérifiez auprès du vendeur.',
      already_requested: 'Demande déjà envoyée',
      already_linked: 'Boutique déjà liée',
    },
  },
  remove: {
    active: {
      title: 'Quitter {{storeName}} ?',
      message:
        'Ses livraisons disparaîtront de votre liste. Un trajet en cours reste jusqu’à sa fin.',
      confirm: 'Quitter la boutique',
    },
    pending: {
      title: 'Retirer votre demande ?',
      message: '{{storeName}} n’a pas encore répondu. Vous pourrez redemander plus tard.',
      confirm: 'Retirer la demande',
    },
  },
  declinedRequest: {
    title: '{{storeName}} a refusé',
    message: 'Vous pouvez envoyer une nouvelle demande avec son code ou son e-mail.',
    remove: 'Retirer de la liste',
    confirm: 'Redemander',
  },
};
