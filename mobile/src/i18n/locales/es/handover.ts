export const handover = {
  title: 'Entrega',
  stepCount: '{{stepNumber}} de {{stepCount}}',
  photo: {
    title: 'Fotografía la mercancía',
    hint: 'Que no salgan los invitados.',
    reviewTitle: 'Revisa la foto',
    reviewHint: 'Todo a la vista y sin invitados.',
    image: 'Foto de la mercancía',
    take: 'Hacer foto',
    retake: 'Repetir',
    use: 'Usar foto',
    torchOn: 'Encender la linterna',
    torchOff: 'Apagar la linterna',
    saveFailed: {
      title: 'La foto no se ha guardado',
      message: 'Vuelve a hacerla. Si falla, libera espacio.',
    },
    missing: {
      title: 'La foto ya no está en este teléfono',
      message: 'Vuelve a hacerla. El nombre y la firma están guardados.',
    },
  },
  camera: {
    denied: {
      title: 'Permite la cámara',
      message:
        'La foto de la mercancía forma parte de tu prueba de entrega. La app no usa la cámara para nada más.',
      action: 'Permitir cámara',
    },
    failed: {
      title: 'La cámara no se ha iniciado',
      message: 'Cierra cualquier otra app que la esté usando y vuelve a intentarlo.',
    },
  },
  name: {
    title: '¿Quién lo recibe?',
    hint: 'Revisad juntos la mercancía antes de firmar.',
    label: 'Nombre de quien recibe',
    suggestion: 'Viene del pedido. Cámbialo si firma otra persona.',
    continue: 'Continuar',
    errors: {
      empty: 'Escribe el nombre de quien firma.',
      tooLong: 'Este nombre tiene {{length}} caracteres. Acórtalo a {{maxLength}}.',
      invalid: 'Este nombre tiene un carácter que no se puede guardar. Vuelve a escribirlo.',
    },
  },
  lines: {
    asOrdered_one: '{{formattedCount}} artículo según el pedido',
    asOrdered_other: '{{formattedCount}} artículos según el pedido',
    noneAsOrdered: 'No coincide con el pedido',
    change: 'Cambiar',
    changeLabel: 'Cambiar los artículos entregados',
    title: '¿Algo no coincide?',
    hint: 'Toca el artículo que falte, esté dañado o se rechace.',
    signedHint: 'Un cambio borra la firma, así que habrá que firmar de nuevo.',
    search: 'Buscar artículos',
    noMatch: 'Ningún artículo coincide. Revisa la ortografía.',
    quantity: '{{delivered}} de {{ordered}}',
    done: 'Listo',
  },
  line: {
    ordered: 'Pedido: {{quantity}}',
    quantity: 'Cantidad entregada',
    decrease: 'Uno menos',
    increase: 'Uno más',
    reason: 'Motivo',
    reasons: {
      missing: 'Falta',
      damaged: 'Dañado',
      refused: 'Rechazado',
    },
    save: 'Guardar',
    reset: 'Entregado según el pedido',
    errors: {
      quantity: 'Escribe un número entero de 0 a {{maxQuantity}}.',
      reason: 'Elige un motivo.',
    },
  },
  signature: {
    title: 'Firma por {{yachtName}}',
    order: '{{storeName}} · Pedido {{orderRef}}',
    pad: 'Zona de firma',
    padHint: 'Pasa el teléfono a quien recibe para que firme con el dedo.',
    image: 'Firma',
    placeholder: 'Firma aquí',
    clear: 'Borrar',
    confirm: 'Confirmar',
    errors: {
      blank: 'Pide la firma antes de confirmar.',
      tooShort: 'Es demasiado corta. Pide una firma completa.',
      full: 'No cabe más. Confirma, o borra y firma de nuevo.',
    },
  },
  saveFailed: {
    title: 'La prueba no se ha guardado',
    message:
      'La foto y la firma siguen aquí. Libera espacio en este teléfono y vuelve a intentarlo.',
  },
  discard: {
    title: '¿Salir sin confirmar?',
    message: 'Aún no se ha enviado nada. Guarda lo registrado para terminar luego, o descártalo.',
    keep: 'Guardar para luego',
    discard: 'Descartar',
    failed: 'Este teléfono no ha podido borrar el borrador. Vuelve a intentarlo.',
  },
  cancelled: {
    title: '¿Ya has entregado la mercancía?',
    message:
      '{{storeName}} ha cancelado esta entrega y tu ubicación ya no se comparte. Si la tripulación tiene la mercancía, tu prueba sigue valiendo.',
    keep: 'Sí, terminar la prueba',
    discard: 'No, descartarla',
  },
};
