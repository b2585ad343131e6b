export const notifications = {
  channelName: 'Consegne',
  tracking: {
    title: 'Posizione condivisa',
    body: 'La condivisione termina alla consegna o quando metti in pausa il viaggio.',
  },
  trip_reminder: {
    title: 'Sei ancora in viaggio?',
    body: 'Il viaggio è iniziato 2 ore fa. Consegna o mettilo in pausa per non condividere più la posizione.',
  },
  proof_reminder: {
    title: 'Una prova è in attesa di invio',
    body: 'È salvata su questo telefono. Apri l’app quando hai segnale.',
  },
  delivery_cancelled: {
    title: 'Consegna annullata',
    body: 'Il venditore ha annullato la consegna. La posizione non è più condivisa.',
  },
};
