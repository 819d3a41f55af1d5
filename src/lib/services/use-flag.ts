import { useSyncExternalStore } from 'react';

import { useServices } from './context';
import type { FlagKey } from './types';

/** Reads a flag and re-renders when it changes. */
export function useFlag(key: FlagKey): string | null {
  const { flagStore } = useServices();

  return useSyncExternalStore(flagStore.subscribe, () => flagStore.getFlag(key));
}
