import { useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { fetch, WebSocket } from 'undici';
import { createFakeDevice, type FakeDeviceOptions } from '../../dev/create-fake-device.ts';
import type { CameraViewProps, MapViewProps } from '../../src/device/views.ts';
import { createJpegBytes } from './jpeg.ts';

export interface TestDeviceOptions extends Partial<FakeDeviceOptions> {
  /** `stalled` never calls `onLoad`, and `absent` is Android without a Maps key. */
  map?: 'working' | 'stalled' | 'absent';
  camera?: 'working' | 'failing';
}

/** Its host view has the test id `camera-view` and carries `isTorchOn`. */
function createCameraView(photoFiles, isWorking: boolean) {
  return function TestCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => photoFiles.createTemporary(createJpegBytes()),
    }));
    const reportStatus = isWorking ? onReady : onError;
    useEffect(() => void reportStatus(), [reportStatus]);
    return <View testID="camera-view" isTorchOn={isTorchOn} />;
  };
}

/** Its host view has the test id `map-view` and carries the map's props. */
function createMapView(recenterMap, isWorking: boolean) {
  return function TestMapView({ ref, onLoad, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ recenter: recenterMap }));
    useEffect(() => {
      if (isWorking) onLoad();
    }, [onLoad]);
    return <View testID="map-view" {...props} />;
  };
}

/** The fake Device of the Jest project's platform, with every permission granted by default. */
export function createTestDevice({
  map = 'working',
  camera = 'working',
  ...options
}: TestDeviceOptions = {}) {
  const services = createFakeDevice({
    platform: Platform.OS,
    fetch,
    WebSocket,
    permissionStatus: 'granted',
    ...options,
  });
  const recenterMap = jest.fn();
  return {
    ...services,
    CameraView: createCameraView(services.photoFiles, camera === 'working'),
    MapView: map === 'absent' ? null : createMapView(recenterMap, map === 'working'),
    recenterMap,
  };
}
