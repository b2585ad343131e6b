import { Directory, File, Paths } from 'expo-file-system';
import { Image as ImageCompressor } from 'react-native-compressor';
import type { PhotoFiles } from '../storage.ts';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDocumentFile(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The library deletes synchronously. The executor turns its exception into a rejection. */
function deleteIfPresent(entry: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) entry.delete();
    resolve();
  });
}

export const photoFiles: PhotoFiles = {
  async compress(uri, { maxEdgePx, quality }) {
    // `manual` enlarges a small image, and `auto` does not.
    const resultUri = await ImageCompressor.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
      quality,
      output: 'jpg',
    });
    return { uri: resultUri, sizeBytes: new File(resultUri).size };
  },
  deleteTemporary: (uri) => deleteIfPresent(new File(uri)),
  async moveToDocuments(uri, path) {
    await new File(uri).move(prepareDocumentFile(path), { overwrite: true });
  },
  async writeBytes(path, bytes) {
    await prepareDocumentFile(path).write(bytes);
  },
  async readBytes(path) {
    const file = getDocumentFile(path);
    return file.exists ? await file.bytes() : null;
  },
  deleteFile: (path) => deleteIfPresent(getDocumentFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
  getUri: (path) => getDocumentFile(path).uri,
};
