/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services/file-types';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Creates the parent directories and deletes an existing file, which would make a copy throw. */
export function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(file);

  return file;
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (...pathSegments) => Paths.join(Paths.document, ...pathSegments),
  getCacheUri: (...pathSegments) => Paths.join(Paths.cache, ...pathSegments),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  resolveImageUri: async (uri) => (new File(uri).exists ? uri : null),

  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    const entries = directory.exists ? directory.list() : [];

    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeFile: async (uri, content) => prepareTargetFile(uri).write(content),
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(prepareTargetFile(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(prepareTargetFile(targetUri)),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
};
