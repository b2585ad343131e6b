import { routes } from '@yacht-delivery/contract';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { openPhotoStore } from '../../src/proofs/photo-store.ts';
import { createJpeg } from '../factories.ts';
import { createScenario } from '../scenario.ts';
import { startTestServer } from '../test-server.ts';

const server = await startTestServer();
const directory = server.config.STORAGE_DIRECTORY;
afterAll(server.close);

/** Returns the error of `action` while the directory is moved away. Permissions do not stop root. */
async function getErrorWithoutStorage({ isReplacedByFile }, action) {
  await rename(directory, `${directory}-detached`);
  if (isReplacedByFile) await writeFile(directory, '');
  const error = await action().catch((error) => error);
  await rm(directory, { recursive: true, force: true });
  await rename(`${directory}-detached`, directory);
  return error;
}

async function createProof() {
  const { driver, params, submitProof, getDelivery } = await createScenario(server);
  const { proof } = await submitProof();
  const input = { params, query: { proofId: proof.id }, body: await createJpeg() };
  return { getDelivery, uploadPhoto: () => driver.api(routes.uploadProofPhoto, input) };
}

describe.each([
  ['unwritable', { isReplacedByFile: true }],
  ['missing', { isReplacedByFile: false }],
])('while the storage directory is %s', (_description, fault) => {
  test('a photo gets a retryable error and is not recorded', async () => {
    const { uploadPhoto, getDelivery } = await createProof();
    expect(await getErrorWithoutStorage(fault, uploadPhoto)).toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
    expect((await getDelivery()).proof.photoUrl).toBeNull();
  });

  test('a refused photo can be uploaded once the directory is back', async () => {
    const { uploadPhoto } = await createProof();
    await getErrorWithoutStorage(fault, uploadPhoto);
    expect((await uploadPhoto()).proof.photoUrl).not.toBeNull();
  });
});

test('a start with an unwritable directory fails and names STORAGE_DIRECTORY', async () => {
  const error = await getErrorWithoutStorage({ isReplacedByFile: true }, () =>
    openPhotoStore(directory),
  );
  expect(error.message).toContain('Cannot write to STORAGE_DIRECTORY');
});

test('a start deletes the partial file of a killed process', async () => {
  await writeFile(`${directory}/tmp/partial`, 'partial');
  await server.restart();
  expect(await readdir(`${directory}/tmp`)).toEqual([]);
});
