import { screen } from '@testing-library/react-native';
import {
  drawStroke,
  layOutSignaturePad,
  openSignatureStep,
  renderTrip,
} from '../support/trip-flows.ts';

function listElements(root) {
  return [
    root,
    ...root.children.filter((child) => typeof child !== 'string').flatMap(listElements),
  ];
}

test('a signature stroke re-renders only the pad', async () => {
  const { account, delivery, device } = await renderTrip();
  // Offline, so that no response updates the screen during the stroke.
  device.network.setAirplaneMode(true);
  await openSignatureStep();
  await layOutSignaturePad();
  const padElements = new Set(listElements(screen.getByTestId('signature-pad')));
  // A host element receives a new props object exactly when it renders.
  const initialProps = new Map(
    listElements(screen.root).map((element) => [element, element.props]),
  );

  await drawStroke();

  const rendered = [...initialProps.keys()].filter(
    (element) => element.props !== initialProps.get(element),
  );
  expect(account.drafts.get().get(delivery.id).signature.strokes).toHaveLength(1);
  expect(rendered.filter((element) => padElements.has(element)).length).toBeGreaterThan(0);
  expect(rendered.filter((element) => !padElements.has(element)).length).toBe(0);
});
