import { routes } from '@yacht-delivery/contract';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import type { Database } from '../../src/database/connection.ts';
import { buildDelivery, buildPing, buildProof, createJpeg, type ApiTarget } from '../factories.ts';
import { createScenario } from '../scenario.ts';

const MIN_ACKNOWLEDGED_COUNT = 3;

/** Uploads pings, messages, proofs and photos in parallel. Each loop stops at its first error. */
export async function startUploadLoad(server: ApiTarget) {
  const { clock } = server;
  const scenario = await createScenario(server);
  const { driver, seller } = scenario;
  const photo = await createJpeg(1600, 1200);
  const acknowledgedIds = { pings: [], messages: [], proofs: [], photos: [] };
  await scenario.startTrip();

  async function uploadPings() {
    const pings = Array.from({ length: 20 }, () => buildPing(clock));
    expect((await scenario.uploadPings(...pings)).rejectedPings).toEqual([]);
    acknowledgedIds.pings.push(...pings.map(({ id }) => id));
  }

  async function uploadMessage() {
    acknowledgedIds.messages.push((await scenario.sendMessage(driver)).id);
  }

  async function uploadProof() {
    const body = buildDelivery(clock, driver.id);
    const params = { id: (await seller.api(routes.createDelivery, { body })).id };
    const proof = buildProof(clock);
    await driver.api(routes.submitProof, { params, body: proof });
    acknowledgedIds.proofs.push(proof.id);
    await driver.api(routes.uploadProofPhoto, {
      params,
      query: { proofId: proof.id },
      body: photo,
    });
    acknowledgedIds.photos.push(params.id);
  }

  async function repeatUntilError(upload: () => Promise<void>): Promise<unknown> {
    try {
      for (;;) await upload();
    } catch (error) {
      return error;
    }
  }

  const errors = Promise.all([uploadPings, uploadMessage, uploadProof].map(repeatUntilError));
  await vi.waitUntil(
    () => Object.values(acknowledgedIds).every((ids) => ids.length >= MIN_ACKNOWLEDGED_COUNT),
    60_000,
  );

  async function expectAcknowledgedUploads(database: Database) {
    const { pings: locationPings, messages, proofs, photos } = acknowledgedIds;
    for (const [table, ids] of Object.entries({ locationPings, messages, proofs })) {
      const rows = await database.selectFrom(table).select('id').execute();
      expect(new Set(ids).difference(new Set(rows.map(({ id }) => id)))).toEqual(new Set());
    }
    for (const id of photos) {
      const storedPhoto = await seller.api(routes.getProofPhoto, { params: { id } });
      expect((await sharp(storedPhoto).raw().toBuffer()).length).toBe(1600 * 1200 * 3);
    }
  }

  return { ...scenario, errors, expectAcknowledgedUploads };
}
