import { createManualClock } from '../../../dev/fake-clock.ts';
import { createStorageDependencies, TIMESTAMP } from '../../../test/support/sync-fixtures.ts';
import { createServerClock } from './server-clock.ts';

const SERVER_TIME_MS = Date.parse(TIMESTAMP);
const DATE_HEADER = new Date(SERVER_TIME_MS).toUTCString();

function createClockWithError(errorMs) {
  return createServerClock(
    createStorageDependencies(),
    createManualClock(SERVER_TIME_MS + errorMs),
  );
}

test('corrects a phone clock that is hours wrong', () => {
  const serverClock = createClockWithError(3 * 3_600_000);

  serverClock.recordDateHeader(DATE_HEADER);

  expect(serverClock.getTimestamp()).toBe(TIMESTAMP);
});

test('treats an offset under 30 s as zero', () => {
  const serverClock = createClockWithError(29_000);

  serverClock.recordDateHeader(DATE_HEADER);

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + 29_000);
});

test('keeps the offset when a response has no Date header', () => {
  const serverClock = createClockWithError(3_600_000);
  serverClock.recordDateHeader(DATE_HEADER);

  serverClock.recordDateHeader(null);

  expect(serverClock.getTimestamp()).toBe(TIMESTAMP);
});

test('keeps the offset when the Date header is old because the response was slow', () => {
  const serverClock = createClockWithError(60_000);

  serverClock.recordDateHeader(DATE_HEADER, SERVER_TIME_MS);

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + 60_000);
});
