export const stores = {
  title: 'Tiendas',
  empty: 'Aún no hay tiendas – pide a un vendedor que te invite o solicita unirte.',
  inviteAddress: 'Los vendedores pueden invitarte en',
  offline: 'Necesitas conexión para aceptar, unirte o dejar una tienda.',
  loadFailed: {
    title: 'No se pueden cargar tus tiendas',
    message: 'Comprueba la cobertura o el wifi y reinténtalo.',
  },
  sections: {
    invites: 'Invitaciones',
    active: 'Tus tiendas',
    requests: 'Solicitudes',
  },
  status: {
    active: 'Activa',
    pending: 'Pendiente',
    declined: 'Rechazada',
  },
  invited: 'Te invitó {{day}}',
  sent: 'Enviada {{day}}',
  answered: 'Respondió {{day}}',
  openDeliveries_zero: 'Nada que entregar',
  openDeliveries_one: '{{count}} entrega pendiente',
  openDeliveries_other: '{{count}} entregas pendientes',
  accept: 'Aceptar',
  decline: 'Rechazar',
  acceptLabel: 'Aceptar {{storeName}}',
  declineLabel: 'Rechazar {{storeName}}',
  joined: 'Ya repartes para {{storeName}}',
  declined: 'Invitación rechazada',
  changedElsewhere: 'El vendedor lo ha cambiado mientras tanto.',
  request: {
    title: 'Solicitar unirme',
    message: 'El vendedor verá tu correo y tu perfil, y podrá asignarte entregas.',
    field: 'Código de tienda o correo del vendedor',
    hint: 'El código de tienda tiene 8 letras y números.',
    submit: 'Enviar solicitud',
    sent: 'Solicitud enviada a {{storeName}}',
    errors: {
      invalidCode:
        'Escribe el correo del vendedor o un código de 8 letras y números. Nunca lleva 0, O, 1 ni I.',
      invalidEmail: 'Escribe un correo completo, como tienda@ejemplo.com.',
      store_not_found: 'Ninguna tienda tiene ese código o correo. Confírmalo con el vendedor.',
      already_requested: 'Ya solicitado',
      already_linked: 'Ya vinculado',
    },
  },
  remove: {
    active: {
      title: '¿Dejar {{storeName}}?',
      message:
        'Sus entregas desaparecerán de tu lista. Un trayecto iniciado se mantiene hasta que termine.',
      confirm: 'Dejar la tienda',
    },
    pending: {
      title: '¿Retirar tu solicitud?',
      message: '{{storeName}} aún no ha respondido. Podrás volver a solicitarlo.',
      confirm: 'Retirar solicitud',
    },
  },
  declinedRequest: {
    title: '{{storeName}} la ha rechazado',
    message: 'Puedes enviar otra solicitud con su código o su correo.',
    remove: 'Quitar de la lista',
    confirm: 'Volver a solicitar',
  },
};
