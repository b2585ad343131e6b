import { expect, test } from 'vitest';
import { loadConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/yacht_delivery',
  JWT_SECRET: 'j'.repeat(32),
  MARKETPLACE_API_KEY: 'm'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Deliveries <no-reply@example.com>',
  STORAGE_DIRECTORY: '/var/lib/yacht-delivery',
};

test('applies the defaults', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    AUTH_RATE_LIMIT_PER_MINUTE: 60,
  });
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test('treats an empty variable as unset', () => {
  expect(loadConfig({ ...ENVIRONMENT, WEBHOOK_URL: ' ' }).WEBHOOK_URL).toBeUndefined();
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/app', 'must be a URL that starts with postgres://'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['JWT_SECRET', 'short', 'must be at least 32 characters'],
  ['MARKETPLACE_API_KEY', 'short', 'must be at least 32 characters'],
  ['SMTP_URL', 'localhost', 'must be a URL that starts with smtp:// or smtps://'],
  ['MAIL_FROM', 'Deliveries', 'must contain an email address'],
  ['TRUST_PROXY', 'true', 'must be a comma-separated list of IP addresses or CIDR ranges'],
  [
    'WEBHOOK_SECRET',
    'not base64',
    'must be at least 24 bytes in base64, with an optional whsec_ prefix',
  ],
])('names %s, and not its value, when it is "%s"', (name, value, rule) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^${name} ${rule}$`),
  );
});

test.each([
  ['PUSH_GATEWAY_URL', 'IOS_BUNDLE_ID'],
  ['WEBHOOK_URL', 'WEBHOOK_SECRET'],
])('refuses %s without %s', (name, requiredName) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: 'http://localhost:8088' })).toThrow(
    `${requiredName} is required with ${name}`,
  );
});

test('splits TRUST_PROXY into addresses', () => {
  const config = loadConfig({ ...ENVIRONMENT, TRUST_PROXY: '10.0.0.0/8, ::1' });
  expect(config.TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});

test.each(['PUSH_GATEWAY_URL', 'WEBHOOK_URL'])('refuses a password in %s', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: 'http://user:secret@localhost' })).toThrow(
    `${name} must not contain a user name or password`,
  );
});
