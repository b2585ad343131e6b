import { expect, test } from 'vitest';
import { createLogger, LoggableError } from './logger.ts';

function logError(error) {
  const lines: string[] = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join('');
}

test('omits the message and detail of a library error and of its cause', () => {
  const cause = Object.assign(new Error('invalid input\n    at driver@example.com'), {
    detail: 'Key (email)=(driver@example.com) already exists',
  });
  expect(logError(new Error('driver@example.com was refused', { cause }))).not.toContain(
    'driver@example.com',
  );
});

test('keeps the code and stack frames of a library error', () => {
  const { err } = JSON.parse(logError(Object.assign(new Error('refused'), { code: '23505' })));
  expect(err).toMatchObject({ code: '23505', stack: expect.stringContaining('logger.test.ts') });
});

test('keeps the message of a LoggableError', () => {
  expect(JSON.parse(logError(new LoggableError('status 502'))).err.message).toBe('status 502');
});
