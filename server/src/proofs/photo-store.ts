import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HttpError } from '../http/http-error.ts';

const PHOTO_DIRECTORY_NAME = 'proofs';
const TEMPORARY_DIRECTORY_NAME = 'tmp';

export interface PhotoStore {
  read: (deliveryId: string) => Promise<Buffer>;
  /** Resolves only when the file is complete and on disk. */
  write: (deliveryId: string, photo: Buffer) => Promise<void>;
}

export function getPhotoPath(storageDirectory: string, deliveryId: string): string {
  return join(storageDirectory, PHOTO_DIRECTORY_NAME, `${deliveryId}.jpg`);
}

async function syncDirectory(directory: string): Promise<void> {
  await using handle = await open(directory, 'r');
  await handle.sync();
}

/** Creates no directory, because it would put the photo on the local disk if the volume is lost. */
async function writePhoto(storageDirectory: string, deliveryId: string, photo: Buffer) {
  const path = getPhotoPath(storageDirectory, deliveryId);
  const temporaryPath = join(storageDirectory, TEMPORARY_DIRECTORY_NAME, randomUUID());
  try {
    await writeFile(temporaryPath, photo, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await syncDirectory(dirname(path));
}

/** Deletes the files of killed processes. A concurrent upload that loses its file is retried. */
async function deleteTemporaryFiles(storageDirectory: string): Promise<void> {
  const directory = join(storageDirectory, TEMPORARY_DIRECTORY_NAME);
  for (const name of await readdir(directory)) await rm(join(directory, name), { force: true });
}

async function prepareStorage(storageDirectory: string): Promise<void> {
  for (const name of [PHOTO_DIRECTORY_NAME, TEMPORARY_DIRECTORY_NAME]) {
    await mkdir(join(storageDirectory, name), { recursive: true });
    await access(join(storageDirectory, name), constants.W_OK);
  }
  await syncDirectory(storageDirectory);
  await deleteTemporaryFiles(storageDirectory);
}

function throwStorageError(cause: unknown): never {
  throw new HttpError('storage_unavailable', 'Photo storage is unavailable. Retry the request.', {
    cause,
  });
}

/** Rejects with a message that names STORAGE_DIRECTORY when it is not writable. */
export async function openPhotoStore(storageDirectory: string): Promise<PhotoStore> {
  await prepareStorage(storageDirectory).catch((cause: unknown) => {
    throw new Error(`Cannot write to STORAGE_DIRECTORY: ${(cause as Error).message}`, { cause });
  });
  return {
    read: (deliveryId) =>
      readFile(getPhotoPath(storageDirectory, deliveryId)).catch(throwStorageError),
    write: (deliveryId, photo) =>
      writePhoto(storageDirectory, deliveryId, photo).catch(throwStorageError),
  };
}
