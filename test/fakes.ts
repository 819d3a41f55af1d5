import { createKeyValueFileStore } from '@dev/stand-ins/key-value-file-store';

export function createMemoryFileStore(files = new Map<string, Uint8Array>(), rootUri?: string) {
  const storage = {
    getBytes: async (uri) => files.get(uri),
    setBytes: async (uri, bytes) => void files.set(uri, bytes),
    deleteUris: async (uris) => uris.forEach((uri) => files.delete(uri)),
    listUris: async () => [...files.keys()],
  };

  return { ...createKeyValueFileStore(storage, rootUri), files };
}

export function createMemoryFlagStore() {
  const flags = new Map<string, string>();
  const listeners = new Set<() => void>();

  return {
    getFlag: (key) => flags.get(key) ?? null,

    setFlag(key, value) {
      flags.set(key, value);
      listeners.forEach((listener) => listener());
    },

    deleteFlag(key) {
      flags.delete(key);
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createMemorySecretStore() {
  let storedApiKey: string | null = null;

  return {
    getApiKey: async () => storedApiKey,

    async setApiKey(apiKey) {
      storedApiKey = apiKey;
    },

    async deleteApiKey() {
      storedApiKey = null;
    },
  };
}
