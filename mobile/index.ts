import './src/device/native/polyfills.ts';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app.tsx';
import { buildSettings } from './src/device/native/build-settings.ts';
import { createNativeDevice } from './src/device/native/create-native-device.ts';
import { defineLocationTask } from './src/device/native/location.ts';
import { createRuntime } from './src/sync/create-runtime.ts';

// A background launch runs this module and renders nothing, so the runtime starts outside React.
const device = createNativeDevice(buildSettings);
const runtime = createRuntime({ device, apiUrl: buildSettings.apiUrl });
defineLocationTask({ onFixes: runtime.handleLocationFixes, onError: device.reportError });
runtime.start().catch(device.reportError);

SplashScreen.preventAutoHideAsync().catch(device.reportError);
registerRootComponent(() => createElement(App, { device, runtime, onReady: SplashScreen.hide }));
