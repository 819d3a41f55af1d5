import { createMMKV } from 'react-native-mmkv';

import type { FlagStore } from '../services/types';

const storage = createMMKV({ id: 'flags' });

export const deviceFlagStore: FlagStore = {
  getFlag: (key) => storage.getString(key) ?? null,
  setFlag: (key, value) => storage.set(key, value),
  deleteFlag: (key) => storage.remove(key),

  subscribe(onChange) {
    const listener = storage.addOnValueChangedListener(onChange);
    return () => listener.remove();
  },
};
