import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/account-flows.ts';
import { renderDelivery, sendChatMessage } from '../support/delivery-flows.ts';
import { createAssignedDelivery, createCrew } from '../support/factories.ts';
import { subscribeToDelivery } from '../support/subscribe-to-delivery.ts';

test("8. Chat: a message appears once with the driver label, and reaches the crew's socket", async () => {
  const { seller, driver, delivery } = await createAssignedDelivery();
  const crew = await createCrew(seller, delivery);
  const frames = await subscribeToDelivery(crew.token, delivery.id);
  const getMessageFrames = () => frames.filter(({ type }) => type === 'message.created');
  const { account } = await renderDelivery({ driver, delivery });
  await account.startTrip(delivery.id);
  await pressButton('Chat');

  await sendChatMessage('At gate B');

  await waitFor(() => expect(getMessageFrames()).not.toHaveLength(0), { timeout: 2000 });
  expect(await screen.findByLabelText(/^Driver · You, At gate B, .*, Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('At gate B')).toHaveLength(1);
  expect(getMessageFrames()).toMatchObject([
    { message: { senderRole: 'driver', body: 'At gate B' } },
  ]);
});
