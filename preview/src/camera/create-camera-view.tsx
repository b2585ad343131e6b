import { useImperativeHandle } from 'react';
import type { FakePhotoFiles } from '../../../mobile/dev/fake-photo-files.ts';
import type { CameraViewProps } from '../../../mobile/src/device/views.ts';
import { encodeJpeg } from './jpeg.ts';
import { SCENE_SIZE, SCENE_URL } from './quay-scene.ts';

const SENSOR_OPTIONS = { maxEdgePx: SCENE_SIZE.height, quality: 0.95 };

export function createCameraView(photoFiles: FakePhotoFiles, isWorking: () => boolean) {
  return function FakeCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        photoFiles.createTemporary(await encodeJpeg(SCENE_URL, SENSOR_OPTIONS)),
    }));
    return (
      <img
        src={SCENE_URL}
        alt=""
        draggable={false}
        className="viewfinder"
        data-torch={isTorchOn}
        onLoad={() => (isWorking() ? onReady() : onError())}
      />
    );
  };
}
