import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapView } from './map-view.tsx';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function NativeMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: View,
    Circle: View,
  };
});

jest.useFakeTimers();

const DRIVER = { lat: 43.58, lng: 7.12, accuracyM: 5 };
const MOVED_DRIVER = { lat: 43.581, lng: 7.121, accuracyM: 5 };
const MOVED_POINT = { latitude: 43.581, longitude: 7.121 };

async function renderMap() {
  mockFitToCoordinates.mockClear();
  const props = {
    ref: createRef(),
    berth: { lat: 43.5871, lng: 7.1284, label: 'B12' },
    gate: null,
    padding: { top: 100, bottom: 300 },
    colorScheme: 'light',
    onLoad: jest.fn(),
  };
  await render(<MapView {...props} driver={DRIVER} />);
  return {
    recenter: () => act(() => props.ref.current.recenter()),
    moveDriver: () => screen.rerender(<MapView {...props} driver={MOVED_DRIVER} />),
  };
}

async function renderReadyMap() {
  const map = await renderMap();
  await fireEvent(screen.getByTestId('map'), 'layout');
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockFitToCoordinates.mockClear();
  return map;
}

test('fits the frame only when the map is both ready and laid out', async () => {
  await renderMap();
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(mockFitToCoordinates).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('map'), 'layout');
  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

test('keeps a moving driver in frame', async () => {
  const { moveDriver } = await renderReadyMap();

  await moveDriver();

  expect(mockFitToCoordinates.mock.lastCall[0]).toContainEqual(MOVED_POINT);
});

test('leaves the frame alone after the user pans', async () => {
  const { moveDriver } = await renderReadyMap();

  await fireEvent(screen.getByTestId('map'), 'panDrag');
  await moveDriver();

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('follows the driver again after recenter', async () => {
  const { moveDriver, recenter } = await renderReadyMap();
  await fireEvent(screen.getByTestId('map'), 'panDrag');

  await recenter();
  await moveDriver();

  expect(mockFitToCoordinates.mock.lastCall[0]).toContainEqual(MOVED_POINT);
});

test("moves the driver's marker gradually to the new position", async () => {
  const { moveDriver } = await renderReadyMap();
  const getLatitude = () => screen.getAllByTestId('marker').at(-1).props.coordinate.latitude;

  await moveDriver();
  await act(() => jest.advanceTimersByTime(350));
  expect(getLatitude()).toBeCloseTo((DRIVER.lat + MOVED_DRIVER.lat) / 2, 4);

  await act(() => jest.advanceTimersByTime(1000));
  expect(getLatitude()).toBe(MOVED_DRIVER.lat);
});
