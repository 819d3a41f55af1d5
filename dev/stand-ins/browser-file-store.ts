import { delMany, get, keys, set } from 'idb-keyval';

import { createKeyValueFileStore, type KeyValueFileStore } from './key-value-file-store';

/** In a browser, the pickers and the image manipulator return blob or data URLs instead of files. */
const BROWSER_URL_PATTERN = /^(blob|data):/;

async function getBytes(uri: string): Promise<Uint8Array | undefined> {
  if (BROWSER_URL_PATTERN.test(uri)) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  return get<Uint8Array>(uri);
}

export function createObjectUrl(bytes: Uint8Array, mimeType: string): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
}

/** Keeps files in IndexedDB, so that they survive a reload as the database does. */
export function createBrowserFileStore(): KeyValueFileStore {
  return {
    ...createKeyValueFileStore({ getBytes, setBytes: set, deleteUris: delMany, listUris: keys }),

    async resolveImageUri(uri) {
      const bytes = await getBytes(uri);
      return bytes ? createObjectUrl(bytes, 'image/jpeg') : null;
    },
  };
}
