import { routes } from '@yacht-delivery/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { holdLock, waitForBlockedStatements } from '../database-locks.ts';
import { createJpeg } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { createDeployment, PROCESS_TEST_OPTIONS } from '../server-process.ts';
import { startUploadLoad } from './upload-load.ts';

describe('SIGKILL', PROCESS_TEST_OPTIONS, () => {
  test('during uploads loses nothing that was acknowledged', async () => {
    const { database, startProcess } = await createDeployment();
    const server = await startProcess();
    const load = await startUploadLoad(server);
    await server.stop('SIGKILL');
    expect(await load.errors).toEqual(Array(3).fill(expect.any(TypeError)));
    await server.restart();
    await load.expectAcknowledgedUploads(database);
  });

  test("between a photo's file write and its commit leaves the upload repeatable", async () => {
    const { database, startProcess } = await createDeployment();
    const server = await startProcess();
    const { driver, params, submitProof, getDelivery } = await createScenario(server);
    const { proof } = await submitProof();
    const input = { params, query: { proofId: proof.id }, body: await createJpeg() };

    const releaseLock = await holdLock(database, sql`select from proofs for update`);
    const upload = driver.api(routes.uploadProofPhoto, input).catch((error) => error);
    await waitForBlockedStatements(database, 1);
    await server.stop('SIGKILL');
    await Promise.all([upload, releaseLock(), server.restart()]);

    expect((await getDelivery()).proof.photoUrl).toBeNull();
    await driver.api(routes.uploadProofPhoto, input);
    expect(await driver.api(routes.getProofPhoto, { params })).not.toHaveLength(0);
  });
});
