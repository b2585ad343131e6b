import { routes } from '@yacht-delivery/contract';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../../test/factories.ts';
import { startTestServer } from '../../test/test-server.ts';
import { OffsetClock } from '../offset-clock.ts';
import { DEMO_DRIVER_EMAIL } from './demo-data.ts';
import { seedDemoData } from './seed-demo-data.ts';

const clock = new OffsetClock();
const server = await startTestServer({ clock });
afterAll(server.close);

test('a second run leaves one demo day, with no open trip', async () => {
  const dependencies = { server, clock, config: server.config, smtpCapture: server.smtp };
  await seedDemoData(dependencies);
  await seedDemoData(dependencies);
  const driver = await signIn(server, DEMO_DRIVER_EMAIL);
  const { links, deliveries } = await driver.api(routes.getSnapshot, {});
  expect(links.map(({ status }) => status)).toEqual([
    'active',
    'active',
    'active',
    'pending',
    'pending',
  ]);
  expect(deliveries.map(({ state }) => state)).toEqual([
    ...Array(2).fill('delivered'),
    ...Array(5).fill('assigned'),
  ]);
});
