import { LIMITS } from '@yacht-delivery/contract';
import type { CompressionOptions, PhotoFiles } from '../src/device/storage.ts';
import type { BackingStore } from './backing-store.ts';
import { runAsync } from './run-async.ts';

type Bytes = Uint8Array<ArrayBuffer>;

/** `input` returns the source file itself. `oversized` exceeds the server's byte limit. */
type CompressionOutcome = 'input' | 'oversized' | 'failure';

export interface FakePhotoFilesOptions {
  /** The document directory's files, by relative path. */
  store?: BackingStore<Bytes>;
  /** Returns a URI that the host can display, such as a blob or data URL. */
  createDisplayUri?: (bytes: Bytes) => string;
  /** Re-encodes a JPEG. The default returns the same bytes. */
  compressBytes?: (bytes: Bytes, options: CompressionOptions) => Promise<Bytes>;
}

export interface FakePhotoFiles extends PhotoFiles {
  store: BackingStore<Bytes>;
  compressionLog: CompressionOptions[];
  /** Stores a camera's output and returns its temporary URI. */
  createTemporary: (bytes: Bytes) => string;
  listTemporaryUris: () => string[];
  /** Deletes every temporary file, as the system can. */
  purgeTemporary: () => void;
  /** Changes the result of `getUri`, as an iOS update does. */
  setDocumentDirectory: (directoryUri: string) => void;
  /** Sets the outcomes of the next `compress` calls, in order. */
  queueCompressionOutcomes: (...outcomes: CompressionOutcome[]) => void;
  setFailingReads: (isFailing: boolean) => void;
  setFailingWrites: (isFailing: boolean) => void;
}

function padBeyondLimit(bytes: Bytes): Bytes {
  const padded = new Uint8Array(Math.max(bytes.length, LIMITS.maxPhotoBytes + 1));
  padded.set(bytes);
  return padded;
}

export function createFakePhotoFiles({
  store = new Map<string, Bytes>(),
  createDisplayUri,
  compressBytes = (bytes) => Promise.resolve(bytes),
}: FakePhotoFilesOptions = {}): FakePhotoFiles {
  const temporaryFiles = new Map<string, Bytes>();
  const displayUris = new Map<string, string>();
  const compressionOutcomes: CompressionOutcome[] = [];
  const compressionLog: CompressionOptions[] = [];
  const faults = { isReadFailing: false, isWriteFailing: false };
  let documentDirectoryUri = 'file:///documents';
  let temporaryFileCount = 0;

  function createTemporary(bytes: Bytes) {
    const fileName = `${++temporaryFileCount}.jpg`;
    // The fragment distinguishes data URLs with equal bytes.
    const uri = createDisplayUri
      ? `${createDisplayUri(bytes)}#${fileName}`
      : `file:///cache/${fileName}`;
    temporaryFiles.set(uri, bytes);
    return uri;
  }

  function readTemporary(uri: string) {
    const bytes = temporaryFiles.get(uri);
    if (!bytes) throw new Error(`No temporary file at uri "${uri}"`);
    return bytes;
  }

  function writeDocument(path: string, bytes: Bytes) {
    if (faults.isWriteFailing) throw new Error(`File write failed for path "${path}"`);
    store.set(path, bytes);
    displayUris.delete(path);
  }

  function deleteDocument(path: string) {
    store.delete(path);
    displayUris.delete(path);
  }

  return {
    async compress(uri, options) {
      compressionLog.push(options);
      const source = readTemporary(uri);
      const outcome = compressionOutcomes.shift();
      if (outcome === 'failure') throw new Error(`Compression failed for uri "${uri}"`);
      if (outcome === 'input') return { uri, sizeBytes: source.length };
      const bytes =
        outcome === 'oversized' ? padBeyondLimit(source) : await compressBytes(source, options);
      return { uri: createTemporary(bytes), sizeBytes: bytes.length };
    },
    deleteTemporary: (uri) => runAsync(() => void temporaryFiles.delete(uri)),
    moveToDocuments: (uri, path) =>
      runAsync(() => {
        writeDocument(path, readTemporary(uri));
        temporaryFiles.delete(uri);
      }),
    writeBytes: (path, bytes) => runAsync(() => writeDocument(path, bytes)),
    readBytes: (path) =>
      runAsync(() => {
        if (faults.isReadFailing) throw new Error(`File read failed for path "${path}"`);
        return store.get(path) ?? null;
      }),
    deleteFile: (path) => runAsync(() => deleteDocument(path)),
    deleteDirectory: (path) =>
      runAsync(() => {
        const prefix = path.endsWith('/') ? path : `${path}/`;
        [...store.keys()].filter((key) => key.startsWith(prefix)).forEach(deleteDocument);
      }),
    getUri(path) {
      if (createDisplayUri && !displayUris.has(path)) {
        const bytes = store.get(path);
        if (bytes) displayUris.set(path, createDisplayUri(bytes));
      }
      return displayUris.get(path) ?? `${documentDirectoryUri}/${path}`;
    },

    store,
    compressionLog,
    createTemporary,
    listTemporaryUris: () => [...temporaryFiles.keys()],
    purgeTemporary: () => temporaryFiles.clear(),
    setDocumentDirectory(directoryUri) {
      documentDirectoryUri = directoryUri;
    },
    queueCompressionOutcomes: (...outcomes) => void compressionOutcomes.push(...outcomes),
    setFailingReads(isFailing) {
      faults.isReadFailing = isFailing;
    },
    setFailingWrites(isFailing) {
      faults.isWriteFailing = isFailing;
    },
  };
}
