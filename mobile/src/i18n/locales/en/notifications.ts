export const notifications = {
  channelName: 'Deliveries',
  tracking: {
    title: 'Sharing your location',
    body: 'Sharing stops when you hand over or pause the trip.',
  },
  trip_reminder: {
    title: 'Still on your way?',
    body: 'Your trip started 2 hours ago. Hand over or pause it to stop sharing your location.',
  },
  proof_reminder: {
    title: 'A proof is waiting to send',
    body: 'It’s saved on this phone. Open the app when you have signal.',
  },
  delivery_cancelled: {
    title: 'Delivery cancelled',
    body: 'The seller cancelled your delivery. Location sharing has stopped.',
  },
};
