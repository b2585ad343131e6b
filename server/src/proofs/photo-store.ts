import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HttpError } from '../http/http-error.ts';

export interface PhotoStore {
  read: (deliveryId: string) => Promise<Buffer>;
  /** Resolves only when the file is complete and on disk. */
  write: (deliveryId: string, photo: Buffer) => Promise<void>;
}

export function getPhotoPath(storageDirectory: string, deliveryId: string): string {
  return join(storageDirectory, 'proofs', `${deliveryId}.jpg`);
}

async function syncDirectory(directory: string): Promise<void> {
  await using handle = await open(directory, 'r');
  await handle.sync();
}

async function writeDurably(path: string, content: Buffer): Promise<void> {
  const directory = dirname(path);
  const isNewDirectory = (await mkdir(directory, { recursive: true })) !== undefined;
  if (isNewDirectory) await syncDirectory(dirname(directory));
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await syncDirectory(directory);
}

function throwStorageError(cause: unknown): never {
  throw new HttpError('storage_unavailable', 'Photo storage is unavailable. Retry the request.', {
    cause,
  });
}

export function createPhotoStore(storageDirectory: string): PhotoStore {
  return {
    read: (deliveryId) =>
      readFile(getPhotoPath(storageDirectory, deliveryId)).catch(throwStorageError),
    write: (deliveryId, photo) =>
      writeDurably(getPhotoPath(storageDirectory, deliveryId), photo).catch(throwStorageError),
  };
}
