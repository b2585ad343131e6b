import { routes } from '@yacht-delivery/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { holdDeliveryLock, waitForBlockedStatements } from '../database-locks.ts';
import { createSeller } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { createDeployment, PROCESS_TEST_OPTIONS } from '../server-process.ts';
import { connectSocket } from '../socket-client.ts';

// A close frame without a code. A dropped connection gives 1006.
const NO_STATUS_CODE = 1005;

describe('SIGTERM', PROCESS_TEST_OPTIONS, () => {
  test('refuses new connections, completes a running request and exits with 0', async () => {
    const { database, startProcess } = await createDeployment();
    const server = await startProcess();
    const { delivery, submitProof } = await createScenario(server);
    const releaseLock = await holdDeliveryLock(database, delivery.id);
    const submission = submitProof();
    await waitForBlockedStatements(database, 1);

    const exitCode = server.stop('SIGTERM');
    const getHealth = () => server.createClient()(routes.getHealth, {});
    await vi.waitFor(() => expect(getHealth()).rejects.toThrow(TypeError), 15_000);
    await releaseLock();
    expect((await submission).state).toBe('delivered');
    expect(await exitCode).toBe(0);
  });

  test('closes sockets, including one whose peer does not answer', async () => {
    const server = await (await createDeployment()).startProcess();
    const { apiKey } = await createSeller(server);
    const client = await connectSocket(server.url, apiKey);
    const silentClient = await connectSocket(server.url, apiKey);
    silentClient.socket.pause();
    onTestFinished(() => silentClient.socket.terminate());

    expect(await server.stop('SIGTERM')).toBe(0);
    expect(await client.closed).toBe(NO_STATUS_CODE);
  });
});
