import { fireEvent, screen } from '@testing-library/react-native';
import { findRow } from '../support/delivery-flows.ts';
import { createAssignedDelivery } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

test('4. Detail fields: shows the yacht, berth, access notes and every order line', async () => {
  const { driver } = await createAssignedDelivery();
  await renderApp({ driver });

  await fireEvent.press(await findRow('Aurora'));

  expect(await screen.findByText('North gate, code 4471.')).toBeOnTheScreen();
  expect(screen.getByText('Aurora')).toBeOnTheScreen();
  expect(screen.getByText('B12')).toBeOnTheScreen();
  expect(screen.getByText('3 kg').parent).toHaveTextContent('3 kgWild sea bassKeep on ice');
  expect(screen.getByText('6 btl').parent).toHaveTextContent('6 btlProvence rosé');
});
