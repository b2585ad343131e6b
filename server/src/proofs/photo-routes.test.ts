import { LIMITS, routes } from '@yacht-delivery/contract';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { createJpeg } from '../../test/factories.ts';
import { createScenario } from '../../test/scenario.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const jpeg = await createJpeg();
afterAll(server.close);

async function createProof() {
  const scenario = await createScenario(server);
  const { driver, crew, params } = scenario;
  const id = randomUUID();
  await scenario.submitProof({ id });
  return {
    params,
    uploadPhoto: (body, proofId = id) =>
      driver.api(routes.uploadProofPhoto, { params, query: { proofId }, body }),
    getPhoto: () => crew.api(routes.getProofPhoto, { params }),
  };
}

test('stores the photo at proofs/{deliveryId}.jpg and serves it', async () => {
  const { params, uploadPhoto, getPhoto } = await createProof();
  const { proof } = await uploadPhoto(jpeg);
  const file = await readFile(`${server.config.STORAGE_DIRECTORY}/proofs/${params.id}.jpg`);
  expect(proof.photoUrl).toBe(`/deliveries/${params.id}/proof/photo`);
  expect(await getPhoto()).toEqual(new Uint8Array(file));
});

test('a repeated upload succeeds and keeps the first photo', async () => {
  const { uploadPhoto, getPhoto } = await createProof();
  const delivery = await uploadPhoto(jpeg);
  const firstPhoto = await getPhoto();
  expect(await uploadPhoto(await createJpeg(32, 32))).toEqual(delivery);
  expect(await getPhoto()).toEqual(firstPhoto);
});

test('answers a photo for another proofId with proof_exists', async () => {
  const { uploadPhoto } = await createProof();
  await expect(uploadPhoto(jpeg, randomUUID())).rejects.toMatchObject({
    status: 409,
    code: 'proof_exists',
  });
});

test('answers a photo without its proof with not_found', async () => {
  const { driver, params } = await createScenario(server);
  const input = { params, query: { proofId: randomUUID() }, body: jpeg };
  await expect(driver.api(routes.uploadProofPhoto, input)).rejects.toMatchObject({ status: 404 });
});

test('answers not_found until the photo arrives', async () => {
  await expect((await createProof()).getPhoto()).rejects.toMatchObject({ status: 404 });
});

test('refuses a photo of 1,000,000 bytes', async () => {
  const { uploadPhoto } = await createProof();
  await expect(uploadPhoto(new Uint8Array(LIMITS.maxPhotoBytes + 1))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
