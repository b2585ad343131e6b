export const trip = {
  sharing: {
    sharing: 'Posizione condivisa',
    foreground_only: 'Posizione condivisa',
    waiting_for_gps: 'In attesa del GPS',
    offline: 'Offline, posizione salvata',
    approximate: 'Posizione esatta disattivata',
    services_disabled: 'Posizione non condivisa',
    denied: 'Posizione non condivisa',
    untracked: 'Posizione non condivisa',
    stopped: 'Condivisione interrotta',
  },
  lastSync: 'Sincronizzato {{time}}',
  notSynced: 'Non ancora sincronizzato',
  notices: {
    denied: {
      title: 'L’equipaggio non ti vede arrivare',
      message: 'Consenti la posizione o prosegui senza.',
      action: 'Consenti posizione',
    },
    services_disabled: {
      title: 'La localizzazione è disattivata',
      message: 'Attivala perché l’equipaggio ti veda arrivare.',
      action: 'Attiva la localizzazione',
    },
    approximate: {
      title: 'L’equipaggio non ti vede arrivare',
      message: 'Attiva la posizione esatta per questa app.',
    },
    foreground_only: {
      title: 'L’equipaggio vedrà interruzioni',
      message: 'Tieni l’app aperta mentre guidi.',
    },
    untracked: {
      title: 'Questo telefono non condivide il viaggio',
      message: 'È iniziato su un altro telefono o prima dell’accesso.',
      action: 'Riprendi su questo telefono',
    },
    longTrip: {
      title: 'Ancora in viaggio?',
      message: 'Inizio del viaggio: {{time}}. Se è finito, consegna o mettilo in pausa.',
    },
    tender: {
      title: 'Incontra il tender al punto di sbarco',
    },
  },
  map: {
    gate: 'Ingresso',
    you: 'Tu',
    recenter: 'Centra la mappa',
    noPosition: 'Nessuna posizione',
    unavailable: {
      offline: 'Senza rete niente mappa',
      timeout: 'La mappa non si è caricata',
      unsupported: 'Nessuna mappa su questo telefono',
    },
  },
  directions: {
    north: { short: 'N', long: 'nord' },
    northEast: { short: 'NE', long: 'nord-est' },
    east: { short: 'E', long: 'est' },
    southEast: { short: 'SE', long: 'sud-est' },
    south: { short: 'S', long: 'sud' },
    southWest: { short: 'SO', long: 'sud-ovest' },
    west: { short: 'O', long: 'ovest' },
    northWest: { short: 'NO', long: 'nord-ovest' },
  },
  distance: {
    berth: 'posto a {{direction}}',
    tender: 'tender a {{direction}}',
  },
  panel: {
    collapse: 'Mostra più mappa',
    expand: 'Mostra le azioni del viaggio',
    dueBy: 'Entro: {{time}}',
    wasDue: 'Scadeva: {{time}}',
    arrived: 'Arrivo {{time}}',
    details: 'Ordine e dettagli',
  },
  actions: {
    chat: 'Chat',
    chatUnread: 'Chat, non letti: {{unreadCount}}',
    navigate: 'Naviga',
    gateCard: 'Pass',
    sendEta: 'Arrivo',
    eta: 'Verso {{time}}',
    call: 'Chiama',
    handOver: 'Consegna',
    pause: 'Metti in pausa',
    reportFailure: 'Consegna fallita',
  },
  cancelled: {
    title: 'Consegna annullata',
    message: '{{storeName}} ha annullato questo ordine. La tua posizione non è più condivisa.',
    leave: 'Torna alle consegne',
    recordProof: 'Ho già consegnato',
  },
  navigate: {
    title: 'Scegli un’app di mappe',
    berth: 'Vai al posto {{berth}}',
    tender: 'Vai al punto di sbarco {{berth}}',
    gate: 'Vai all’ingresso',
    gateHint: 'L’accesso dalla strada',
    gateWithApp: 'Vai all’ingresso con {{appName}}',
    failed: 'L’app non si è aperta. Prova l’altra o dirigiti a {{coordinates}}.',
  },
  disclosure: {
    title: 'Fatti vedere dall’equipaggio',
    message:
      'Questa app raccoglie la tua posizione per mostrare dove sei durante un viaggio, anche quando è chiusa o non in uso.',
    audience: 'La vedono solo l’equipaggio e il venditore di questa consegna.',
    duration: 'Si ferma quando consegni o metti in pausa.',
    instruction: {
      ios: 'Poi scegli «Consenti sempre».',
      android: 'Poi scegli «Consenti sempre».',
    },
    accept: 'Continua',
  },
  whileUsing: {
    title: 'L’equipaggio vedrà interruzioni',
    message:
      'La posizione è consentita solo mentre usi l’app, quindi può non aggiornarsi se blocchi il telefono o apri un’app di mappe.',
    start: 'Inizia il viaggio',
  },
  secondTrip: {
    title: 'Hai già un viaggio in corso',
    message:
      'Terminalo o mettilo in pausa prima di andare da {{next}}. In pausa la tua posizione non è più condivisa con {{current}}.',
    since: 'In viaggio dalle {{time}}',
    finish: 'Termina il viaggio in corso',
    pause: 'Sospendilo e inizia questo',
  },
  pause: {
    title: 'Mettere in pausa il viaggio?',
    message:
      'La tua posizione non sarà più condivisa con {{yachtName}}. Puoi ripartire quando vuoi.',
    cancel: 'Prosegui',
  },
  eta: {
    title: 'Quando arrivi?',
    message: 'Con un tocco avvisi equipaggio e venditore.',
    offlineMessage: 'Nessuna rete. Equipaggio e venditore lo riceveranno quando torni online.',
    unit: 'min',
    option: 'Tra {{minutes}} minuti',
  },
  failure: {
    title: 'Che cosa è successo?',
    message:
      'Equipaggio e venditore vedranno il motivo. La condivisione si ferma e potrai riprovare.',
    reasons: {
      recipient_absent: 'Nessuno a bordo',
      yacht_absent: 'Yacht non al suo posto',
      access_denied: 'Accesso negato',
      goods_refused: 'Merce rifiutata',
      other: 'Altro',
    },
    note: 'Nota',
    optionalNote: 'Nota (facoltativa)',
    submit: 'Termina il viaggio',
    errors: {
      reasonMissing: 'Scegli un motivo.',
      empty: 'Scrivi in breve che cosa è successo.',
      tooLong: 'Questa nota ha {{length}} caratteri. Riducila a {{maxLength}}.',
      invalid: 'Questa nota ha un carattere che non si può salvare. Riscrivila.',
    },
  },
  saveFailed: {
    start: 'Il viaggio non è iniziato',
    pause: 'Il viaggio è ancora in corso',
    eta: 'L’orario di arrivo non è stato inviato',
    message: 'Questo telefono non ha potuto salvare la modifica. Libera spazio e riprova.',
    dismiss: 'OK',
  },
};
