export const trip = {
  sharing: {
    sharing: 'Compartiendo ubicación',
    foreground_only: 'Compartiendo ubicación',
    waiting_for_gps: 'Esperando al GPS',
    offline: 'Sin red, guardando posición',
    approximate: 'Sin ubicación exacta',
    services_disabled: 'Ubicación no compartida',
    denied: 'Ubicación no compartida',
    untracked: 'Ubicación no compartida',
    stopped: 'Ya no se comparte',
  },
  lastSync: 'Sincronizado {{time}}',
  notSynced: 'Aún sin sincronizar',
  notices: {
    denied: {
      title: 'La tripulación no te ve llegar',
      message: 'Permite la ubicación o sigue sin ella.',
      action: 'Permitir ubicación',
    },
    services_disabled: {
      title: 'La ubicación está desactivada',
      message: 'Actívala para que la tripulación te vea llegar.',
      action: 'Activar ubicación',
    },
    approximate: {
      title: 'La tripulación no te ve llegar',
      message: 'Activa la ubicación exacta para esta app.',
    },
    foreground_only: {
      title: 'La tripulación verá cortes',
      message: 'Mantén la app abierta mientras conduces.',
    },
    untracked: {
      title: 'Este teléfono no comparte el trayecto',
      message: 'Empezó en otro teléfono o antes de iniciar sesión.',
      action: 'Reanudar en este teléfono',
    },
    longTrip: {
      title: '¿Sigues en camino?',
      message:
        'Inicio del trayecto: {{time}}. Si ya terminó, entrega el pedido o pausa el trayecto.',
    },
    tender: {
      title: 'Espera a la auxiliar en el embarcadero',
    },
  },
  map: {
    gate: 'Acceso',
    you: 'Tú',
    recenter: 'Centrar el mapa',
    noPosition: 'Aún sin posición',
    unavailable: {
      offline: 'Sin red no hay mapa',
      timeout: 'El mapa no se ha cargado',
      unsupported: 'No hay mapa en este teléfono',
    },
  },
  directions: {
    north: { short: 'N', long: 'norte' },
    northEast: { short: 'NE', long: 'noreste' },
    east: { short: 'E', long: 'este' },
    southEast: { short: 'SE', long: 'sureste' },
    south: { short: 'S', long: 'sur' },
    southWest: { short: 'SO', long: 'suroeste' },
    west: { short: 'O', long: 'oeste' },
    northWest: { short: 'NO', long: 'noroeste' },
  },
  distance: {
    berth: 'amarre al {{direction}}',
    tender: 'auxiliar al {{direction}}',
  },
  panel: {
    collapse: 'Ver más mapa',
    expand: 'Ver acciones del trayecto',
    dueBy: 'Límite: {{time}}',
    wasDue: 'Vencía: {{time}}',
    arrived: 'Llegada {{time}}',
    details: 'Pedido y detalles',
  },
  actions: {
    chat: 'Chat',
    chatUnread: 'Chat, sin leer: {{unreadCount}}',
    navigate: 'Navegar',
    gateCard: 'Pase',
    sendEta: 'Llegada',
    eta: 'Hacia {{time}}',
    call: 'Llamar',
    handOver: 'Entregar',
    pause: 'Pausar trayecto',
    reportFailure: 'No pude entregar',
  },
  cancelled: {
    title: 'Entrega cancelada',
    message: '{{storeName}} ha cancelado este pedido. Tu ubicación ya no se comparte.',
    leave: 'Volver a las entregas',
    recordProof: 'Ya lo he entregado',
  },
  navigate: {
    title: 'Elige una app de mapas',
    berth: 'Ir al amarre {{berth}}',
    tender: 'Ir al embarcadero {{berth}}',
    gate: 'Ir al acceso',
    gateHint: 'La entrada por carretera',
    gateWithApp: 'Ir al acceso con {{appName}}',
    failed: 'Esa app no se ha abierto. Prueba la otra o dirígete a {{coordinates}}.',
  },
  disclosure: {
    title: 'Deja que la tripulación te vea llegar',
    message:
      'Esta app recoge tu ubicación para mostrar tu avance durante un trayecto, incluso cerrada o sin usar.',
    audience: 'Solo la ven la tripulación y el vendedor de esta entrega.',
    duration: 'Se detiene al entregar o pausar.',
    instruction: {
      ios: 'Después, elige «Permitir siempre».',
      android: 'Después, elige «Permitir siempre».',
    },
    accept: 'Continuar',
  },
  whileUsing: {
    title: 'La tripulación verá cortes',
    message:
      'La ubicación solo se permite mientras usas la app, así que puede dejar de actualizarse si bloqueas el teléfono o abres una app de mapas.',
    start: 'Empezar trayecto',
  },
  secondTrip: {
    title: 'Ya tienes un trayecto en curso',
    message:
      'Termínalo o ponlo en pausa antes de ir a {{next}}. Al pausarlo dejas de compartir tu ubicación con {{current}}.',
    since: 'En camino desde {{time}}',
    finish: 'Terminar el trayecto actual',
    pause: 'Pausarlo y empezar este',
  },
  pause: {
    title: '¿Pausar este trayecto?',
    message:
      'Dejarás de compartir tu ubicación con {{yachtName}}. Puedes volver a empezar cuando quieras.',
    cancel: 'Seguir',
  },
  eta: {
    title: '¿Cuándo llegas?',
    message: 'Con un toque avisas a la tripulación y al vendedor.',
    offlineMessage:
      'Sin red. La tripulación y el vendedor lo recibirán cuando vuelvas a tener conexión.',
    unit: 'min',
    option: 'En {{minutes}} minutos',
  },
  failure: {
    title: '¿Qué ha pasado?',
    message:
      'La tripulación y el vendedor verán el motivo. Dejas de compartir y puedes reintentarlo luego.',
    reasons: {
      recipient_absent: 'Nadie a bordo',
      yacht_absent: 'El yate no está en el amarre',
      access_denied: 'Acceso denegado',
      goods_refused: 'Mercancía rechazada',
      other: 'Otro',
    },
    note: 'Nota',
    optionalNote: 'Nota (opcional)',
    submit: 'Terminar trayecto',
    errors: {
      reasonMissing: 'Elige un motivo.',
      empty: 'Cuenta en pocas palabras qué ha pasado.',
      tooLong: 'Esta nota tiene {{length}} caracteres. Acórtala a {{maxLength}}.',
      invalid: 'Esta nota tiene un carácter que no se puede guardar. Vuelve a escribirla.',
    },
  },
  saveFailed: {
    start: 'El trayecto no ha empezado',
    pause: 'El trayecto sigue en curso',
    eta: 'No se ha enviado tu hora de llegada',
    message: 'Este teléfono no ha podido guardar el cambio. Libera espacio y vuelve a intentarlo.',
    dismiss: 'Aceptar',
  },
};
