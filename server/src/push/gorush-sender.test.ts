import { afterAll, beforeEach, expect, test } from 'vitest';
import { startHttpReceiver } from '../../test/http-receiver.ts';
import { createGorushSender } from './gorush-sender.ts';

const MESSAGE = {
  token: 'device-token',
  platform: 'ios',
  title: 'New invite',
  body: 'Cave du Port invited you.',
  data: { type: 'invite' },
} as const;

const gateway = await startHttpReceiver();
const sender = createGorushSender(`${gateway.url}/`, 'com.example.driver');
afterAll(gateway.close);
beforeEach(() => {
  gateway.response = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };
});

const getLatestNotifications = () => JSON.parse(gateway.requests.at(-1).body).notifications;

function respondWithFailure(error) {
  gateway.response.body = {
    counts: 1,
    logs: [{ type: 'failed-push', platform: 'ios', token: '***', error }],
  };
}

test('posts an iOS notification with the bundle id as its topic', async () => {
  expect(await sender.send(MESSAGE)).toBe('sent');
  expect(gateway.requests.at(-1).path).toBe('/api/push');
  expect(getLatestNotifications()).toEqual([
    {
      tokens: ['device-token'],
      platform: 1,
      topic: 'com.example.driver',
      title: MESSAGE.title,
      message: MESSAGE.body,
      sound: 'default',
      data: { body: { type: 'invite' } },
    },
  ]);
});

test('posts an Android notification with its channel and no topic', async () => {
  await sender.send({ ...MESSAGE, platform: 'android' });
  expect(getLatestNotifications()).toEqual([
    {
      tokens: ['device-token'],
      platform: 2,
      title: MESSAGE.title,
      message: MESSAGE.body,
      android: { priority: 'high', notification: { channel_id: 'deliveries' } },
      data: { body: '{"type":"invite"}', channelId: 'deliveries' },
    },
  ]);
});

test.each(['Unregistered', 'NotRegistered', 'Requested entity was not found.'])(
  'reports "%s" as unregistered',
  async (error) => {
    respondWithFailure(error);
    expect(await sender.send(MESSAGE)).toBe('unregistered');
  },
);

test('rejects on BadDeviceToken, without quoting the token', async () => {
  respondWithFailure('BadDeviceToken device-token');
  await expect(sender.send(MESSAGE)).rejects.toThrow('The ios push failed: BadDeviceToken [token]');
});

test('rejects on an error status', async () => {
  gateway.response.status = 502;
  await expect(sender.send(MESSAGE)).rejects.toThrow('PUSH_GATEWAY_URL responded with status 502');
});

test('rejects when the gateway skips a disabled platform', async () => {
  gateway.response.body = { counts: 0, logs: [], success: 'ok' };
  await expect(sender.send(MESSAGE)).rejects.toThrow('The gateway has ios disabled');
});
