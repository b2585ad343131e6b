export const notifications = {
  channelName: 'Entregas',
  tracking: {
    title: 'Compartiendo tu ubicación',
    body: 'Dejará de compartirse al entregar o al pausar el trayecto.',
  },
  trip_reminder: {
    title: '¿Sigues en camino?',
    body: 'Tu trayecto empezó hace 2 horas. Entrega o páusalo para dejar de compartir tu ubicación.',
  },
  proof_reminder: {
    title: 'Hay un comprobante por enviar',
    body: 'Está guardado en este teléfono. Abre la app cuando tengas cobertura.',
  },
  delivery_cancelled: {
    title: 'Entrega cancelada',
    body: 'El vendedor ha cancelado tu entrega. Tu ubicación ya no se comparte.',
  },
};
