export const stores = {
  title: 'Stores',
  empty: 'No stores yet – ask a seller to invite you or request to join.',
  inviteAddress: 'Sellers can invite you at',
  offline: 'You need a connection to accept, join or leave a store.',
  loadFailed: {
    title: 'Couldn’t load your stores',
    message: 'Check your signal or Wi-Fi, then try again.',
  },
  sections: {
    invites: 'Invites',
    active: 'Your stores',
    requests: 'Requests',
  },
  status: {
    active: 'Active',
    pending: 'Pending',
    declined: 'Declined',
  },
  invited: 'Invited you {{day}}',
  sent: 'Sent {{day}}',
  answered: 'Answered {{day}}',
  openDeliveries_zero: 'Nothing to deliver',
  openDeliveries_one: '{{count}} delivery to go',
  openDeliveries_other: '{{count}} deliveries to go',
  accept: 'Accept',
  decline: 'Decline',
  acceptLabel: 'Accept {{storeName}}',
  declineLabel: 'Decline {{storeName}}',
  joined: 'You now deliver for {{storeName}}',
  declined: 'Invite declined',
  changedElsewhere: 'The seller has changed this in the meantime.',
  request: {
    title: 'Request to join',
    message: 'The seller will see your email and profile, and can then assign you deliveries.',
    field: 'Store code or seller email',
    hint: 'A store code has 8 letters and digits.',
    submit: 'Send request',
    sent: 'Request sent to {{storeName}}',
    errors: {
      invalidCode:
        'Enter the seller’s email, or a store code of 8 letters and digits. Codes never contain 0, O, 1 or I.',
      invalidEmail: 'Enter a full email address, like store@example.com.',
      store_not_found: 'No store has that code or email. Check it with the seller.',
      already_requested: 'Already requested',
      already_linked: 'Already linked',
    },
  },
  remove: {
    active: {
      title: 'Leave {{storeName}}?',
      message:
        'Its deliveries will disappear from your list. A trip you’ve started stays until it ends.',
      confirm: 'Leave store',
    },
    pending: {
      title: 'Withdraw your request?',
      message: '{{storeName}} hasn’t answered yet. You can ask again later.',
      confirm: 'Withdraw request',
    },
  },
  declinedRequest: {
    title: '{{storeName}} declined',
    message: 'You can send a new request with its store code or email.',
    remove: 'Remove from list',
    confirm: 'Request again',
  },
};
