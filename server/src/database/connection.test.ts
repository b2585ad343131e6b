import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl, replaceDatabaseName } from '../../dev/database-admin.ts';
import { createLogger } from '../logger.ts';
import { createPool, isTransientDatabaseError } from './connection.ts';

test('PostgreSQL ends a transaction that is idle for a minute', async () => {
  const pool = await createPool(replaceDatabaseName(getDatabaseUrl(), 'postgres'), createLogger());
  onTestFinished(() => pool.end());
  const { rows } = await pool.query('show idle_in_transaction_session_timeout');
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});

test.each([
  ['57P01', true],
  ['40P01', true],
  ['ENOTFOUND', true],
  ['EHOSTUNREACH', true],
  ['23505', false],
])('isTransientDatabaseError with code %s is %s', (code, expected) => {
  expect(isTransientDatabaseError({ code, message: '' })).toBe(expected);
});
