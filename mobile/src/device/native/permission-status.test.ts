import { toPermissionStatus } from './permission-status.ts';

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', (status, canAskAgain, expected) => {
  expect(toPermissionStatus({ status, canAskAgain, granted: status === 'granted' })).toBe(expected);
});
