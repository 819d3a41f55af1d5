import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStore } from '../services/types';

const API_KEY_ITEM = 'receiptReaderApiKey';

export const deviceSecretStore: SecretStore = {
  getApiKey: () => getItemAsync(API_KEY_ITEM),
  setApiKey: (apiKey) =>
    setItemAsync(API_KEY_ITEM, apiKey, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteApiKey: () => deleteItemAsync(API_KEY_ITEM),
};
