import type { Translation } from './translation.ts';

export const es: Translation = {
  loginMail: (code, lifetimeMinutes) => ({
    subject: `${code} es tu código de acceso`,
    text:
      `Tu código de acceso a Yacht Delivery Driver es ${code}.\n\n` +
      `Solo sirve una vez y caduca en ${lifetimeMinutes} minutos. Si no lo has pedido, ignora este correo.`,
  }),
  inviteMail: (storeName) => ({
    subject: `${storeName} te invita a repartir sus pedidos`,
    text:
      `${storeName} quiere que entregues sus pedidos a los yates.\n\n` +
      'Abre la aplicación Yacht Delivery Driver, inicia sesión con esta dirección de correo y acepta la invitación.',
  }),
  push: {
    invite: (storeName) => ({
      title: 'Nueva invitación',
      body: `${storeName} te invita a repartir sus pedidos.`,
    }),
    delivery_assigned: (storeName) => ({
      title: 'Nueva entrega',
      body: `${storeName} te ha asignado una entrega.`,
    }),
    delivery_changed: (storeName) => ({
      title: 'Entrega modificada',
      body: `Una entrega de ${storeName} ha cambiado. Revisa los detalles.`,
    }),
    delivery_cancelled: (storeName) => ({
      title: 'Entrega cancelada',
      body: `${storeName} ha cancelado una entrega.`,
    }),
    message: (storeName) => ({
      title: 'Nuevo mensaje',
      body: `Tienes un mensaje sobre una entrega de ${storeName}.`,
    }),
  },
};
