/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { getParentUri, joinUri } from './file-uri';
import type { FileStore } from '../services/file-types';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Creates the parent directories and deletes an existing file, which would make a copy throw. */
export function prepareTargetFile(uri: string): File {
  new Directory(getParentUri(uri)).create({ intermediates: true, idempotent: true });

  const file = new File(uri);
  deleteIfPresent(file);

  return file;
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (...pathSegments) => joinUri(Paths.document.uri, pathSegments),
  getCacheUri: (...pathSegments) => joinUri(Paths.cache.uri, pathSegments),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  resolveImageUri: async (uri) => (new File(uri).exists ? uri : null),

  async listFileNames(directoryUri) {
    // Directory.list() blocks the JavaScript thread and creates a native object for every entry.
    return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeFile: async (uri, content) => prepareTargetFile(uri).write(content),
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(prepareTargetFile(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(prepareTargetFile(targetUri)),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
};
