import type { ComponentType, Ref } from 'react';
import type { DeviceServices } from './device.ts';
import type { Coordinates } from './location.ts';

export interface CameraHandle {
  /** Valid only after `onReady`. Resolves to the temporary URI of an uncompressed JPEG. */
  takePhoto: () => Promise<string>;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface MapHandle {
  /** Fits the driver, the berth and the gate inside the padding, and follows them again. */
  recenter: () => void;
}

export interface MapPin extends Coordinates {
  label: string;
}

/** The view fills its parent, and keeps every point in frame until the user pans it. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  berth: MapPin;
  gate: MapPin | null;
  driver: (Coordinates & { accuracyM: number }) | null;
  /** The points that the screen's own controls cover at the top and the bottom. */
  padding: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  /** Never called when the map fails to load: the platforms have no failure event. */
  onLoad: () => void;
  /** The user moved the map, which then stops following until `recenter`. */
  onPan?: () => void;
}

export interface Device extends DeviceServices {
  CameraView: ComponentType<CameraViewProps>;
  /** Null on Android without a Maps key, where mounting the map crashes the app. */
  MapView: ComponentType<MapViewProps> | null;
}
