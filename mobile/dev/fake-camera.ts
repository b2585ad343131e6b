import type { CameraAccess, PermissionStatus } from '../src/device/system.ts';
import { createFakePermission, type FakePermission } from './fake-permission.ts';
import { runAsync } from './run-async.ts';

export interface FakeCamera extends CameraAccess {
  permission: FakePermission;
}

export function createFakeCamera(initialStatus: PermissionStatus): FakeCamera {
  const permission = createFakePermission(initialStatus);
  return {
    permission,
    getPermission: () => runAsync(permission.getStatus),
    requestPermission: permission.request,
  };
}
