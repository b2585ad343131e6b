/** Only a single-key write is atomic. Any call can reject, and a value must stay under 2 MB. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Rejects while the keychain is locked. Its values can survive an uninstall. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

interface TemporaryPhoto {
  uri: string;
  sizeBytes: number;
}

export interface CompressionOptions {
  maxEdgePx: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/**
 * A `uri` is an absolute, temporary location. A `path` is relative to the document directory,
 * because that directory's absolute location changes when iOS updates the app.
 */
export interface PhotoFiles {
  /** Never enlarges. The result's `uri` can equal the input `uri`. */
  compress: (uri: string, options: CompressionOptions) => Promise<TemporaryPhoto>;
  /** Resolves when the file is already absent too. */
  deleteTemporary: (uri: string) => Promise<void>;
  /** Creates the parent directory of `path`. */
  moveToDocuments: (uri: string, path: string) => Promise<void>;
  /** Creates the parent directory of `path`. */
  writeBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Resolves to null when the file does not exist, and rejects when it cannot be read. */
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** Resolves when the file is already absent too. */
  deleteFile: (path: string) => Promise<void>;
  /** Resolves when the directory is already absent too. */
  deleteDirectory: (path: string) => Promise<void>;
  /** The current absolute location of `path`, for an `Image` source. */
  getUri: (path: string) => string;
}
