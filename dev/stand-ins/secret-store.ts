import { del, get, set } from 'idb-keyval';

import type { SecretStore } from '@/lib/services/types';

const API_KEY_ITEM = 'apiKey';

/** Stores the key unencrypted in IndexedDB, because a browser has no Keychain or Keystore. */
export const browserSecretStore: SecretStore = {
  getApiKey: async () => (await get<string>(API_KEY_ITEM)) ?? null,
  setApiKey: (apiKey) => set(API_KEY_ITEM, apiKey),
  deleteApiKey: () => del(API_KEY_ITEM),
};
