export const common = {
  appName: 'Yacht Delivery Driver',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  notNow: 'Ahora no',
  retry: 'Reintentar',
  openSettings: 'Abrir los ajustes',
  loading: 'Cargando',
  noSignal: 'Sin cobertura',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  dayPhrase: {
    yesterday: 'ayer',
    today: 'hoy',
    tomorrow: 'mañana',
    date: 'el {{date}}',
  },
  berth: 'Amarre',
  tender: 'Auxiliar',
  requestErrors: {
    unreachable: 'Sin conexión. Comprueba la cobertura o el wifi y reinténtalo.',
    rateLimited: 'Demasiados intentos seguidos. Espera un poco y reinténtalo.',
    unexpected: 'No ha funcionado. Reinténtalo en un momento.',
  },
  crash: {
    title: 'Algo ha fallado',
    message:
      'No se ha podido mostrar esta pantalla. Tus comprobantes y mensajes siguen guardados en este teléfono.',
  },
  storageUnavailable: {
    title: 'No se pueden abrir tus datos guardados',
    message:
      'El almacenamiento del teléfono no responde. No se ha borrado nada. Libera espacio si está lleno y reinténtalo.',
  },
  notFound: {
    title: 'Este enlace no lleva a ningún sitio',
    message: 'Puede ser antiguo o estar incompleto. Tus entregas siguen donde estaban.',
    action: 'Ir a Entregas',
  },
  tabs: {
    deliveries: 'Entregas',
    stores: 'Tiendas',
    settings: 'Ajustes',
    storesLabel_zero: 'Tiendas',
    storesLabel_one: 'Tiendas, {{count}} invitación',
    storesLabel_other: 'Tiendas, {{count}} invitaciones',
    settingsLabel_zero: 'Ajustes',
    settingsLabel_one: 'Ajustes, {{count}} elemento sin enviar',
    settingsLabel_other: 'Ajustes, {{count}} elementos sin enviar',
  },
};
