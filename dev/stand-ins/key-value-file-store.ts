import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/lib/services/file-types';

const FREE_BYTES = 8 * 1024 ** 3;

export type ByteStorage = {
  getBytes: (uri: string) => Promise<Uint8Array | undefined>;
  setBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  deleteUris: (uris: string[]) => Promise<void>;
  listUris: () => Promise<string[]>;
};

export type KeyValueFileStore = FileStore & {
  /** Lists files recursively, as paths relative to `directoryUri`. */
  listFilePaths: (directoryUri: string) => Promise<string[]>;
};

/** A file store that keys each file by its URI. A directory is only a URI prefix. */
export function createKeyValueFileStore(
  storage: ByteStorage,
  rootUri: string = 'file:///app',
): KeyValueFileStore {
  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = await storage.getBytes(uri);
    if (bytes === undefined) {
      throw new Error(`File not found: uri=${uri}`);
    }

    return bytes;
  }

  async function listFilePaths(directoryUri: string): Promise<string[]> {
    const prefix = `${directoryUri}/`;
    const uris = await storage.listUris();

    return uris.filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
  }

  async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await storage.setBytes(targetUri, await readBytes(sourceUri));
  }

  return {
    readBytes,
    listFilePaths,
    copyFile,
    getDocumentUri: (...pathSegments) => [rootUri, 'documents', ...pathSegments].join('/'),
    getCacheUri: (...pathSegments) => [rootUri, 'cache', ...pathSegments].join('/'),
    getFreeBytes: () => Promise.resolve(FREE_BYTES),
    getFileSize: async (uri) => (await storage.getBytes(uri))?.length ?? null,
    resolveImageUri: async (uri) => ((await storage.getBytes(uri)) ? uri : null),
    readBase64: async (uri) => fromByteArray(await readBytes(uri)),
    deleteFile: (uri) => storage.deleteUris([uri]),

    async listFileNames(directoryUri) {
      const paths = await listFilePaths(directoryUri);
      return paths.filter((path) => !path.includes('/'));
    },

    async writeFile(uri, content) {
      await storage.setBytes(
        uri,
        typeof content === 'string' ? new TextEncoder().encode(content) : content,
      );
    },

    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await storage.deleteUris([sourceUri]);
    },

    async deleteDirectory(uri) {
      const paths = await listFilePaths(uri);
      await storage.deleteUris(paths.map((path) => `${uri}/${path}`));
    },
  };
}
