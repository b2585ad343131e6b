import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Device } from '../views.ts';
import { camera, CameraView } from './camera.tsx';
import { location } from './location.ts';
import { MapView } from './map-view.tsx';
import { network } from './network.ts';
import { notifications } from './notifications.ts';
import { photoFiles } from './photo-files.ts';
import { keyValueStorage, secureStorage } from './storage.ts';
import { appState, clock, haptics, localization, reportError, urlOpener } from './system.ts';

export function createNativeDevice({ hasAndroidMapsKey }: { hasAndroidMapsKey: boolean }): Device {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    clock,
    createUuid: randomUUID,
    location,
    camera,
    photoFiles,
    keyValueStorage,
    secureStorage,
    network,
    appState,
    notifications,
    urlOpener,
    haptics,
    localization,
    reportError,
    CameraView,
    MapView: platform === 'ios' || hasAndroidMapsKey ? MapView : null,
  };
}
